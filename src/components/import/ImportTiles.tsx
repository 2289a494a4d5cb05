import type { ImportCounts } from '@/types/imports';
import { countStat, StatTiles } from '../ui/StatTiles';

export function ImportTiles({ counts }: { counts: ImportCounts }) {
  return (
    <StatTiles
      tinted
      stats={[
        countStat(counts.entries, 'Entry', 'Entries'),
        countStat(counts.wishes, 'Place to try', 'Places to try'),
        countStat(counts.waiting, 'Needs a pin', 'Need a pin'),
      ]}
    />
  );
}
