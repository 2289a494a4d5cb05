import type { ImportCounts } from '@/types/importHistory';
import { countStat, StatTiles } from '../ui/StatTiles';

export function ImportTiles({ counts }: { counts: ImportCounts }) {
  return (
    <StatTiles
      tinted
      stats={[
        countStat(counts.entries, 'Entry', 'Entries'),
        countStat(counts.wishes, 'Place to try', 'Places to try'),
        countStat(counts.waiting, 'Not on the map', 'Not on the map'),
        ...(counts.changed
          ? [countStat(counts.changed, 'Changed', 'Changed')]
          : []),
      ]}
    />
  );
}
