import type { Holdings } from '@/types/archive';
import { countStat, StatTiles } from '../ui/StatTiles';

export function HoldingTiles({ holdings }: { holdings: Holdings }) {
  return (
    <StatTiles
      stats={[
        countStat(holdings.entries, 'Entry', 'Entries'),
        countStat(holdings.places, 'Place', 'Places'),
        countStat(holdings.photos, 'Photo', 'Photos'),
      ]}
    />
  );
}
