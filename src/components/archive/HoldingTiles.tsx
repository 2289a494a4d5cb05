import type { Holdings } from '@/types/archive';
import { StatTiles } from '../ui/StatTiles';

const stat = (count: number, one: string, many: string) => ({
  value: count.toLocaleString('en-GB'),
  caption: count === 1 ? one : many,
});

export function HoldingTiles({ holdings }: { holdings: Holdings }) {
  return (
    <StatTiles
      stats={[
        stat(holdings.entries, 'Entry', 'Entries'),
        stat(holdings.places, 'Place', 'Places'),
        stat(holdings.photos, 'Photo', 'Photos'),
      ]}
    />
  );
}
