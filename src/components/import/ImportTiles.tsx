import type { ImportCounts } from '@/types/imports';
import { StatTiles } from '../ui/StatTiles';

const tile = (count: number, one: string, many: string) => ({
  value: count.toLocaleString('en-GB'),
  caption: count === 1 ? one : many,
});

export function ImportTiles({ counts }: { counts: ImportCounts }) {
  return (
    <StatTiles
      tinted
      stats={[
        tile(counts.entries, 'Entry', 'Entries'),
        tile(counts.wishes, 'Place to try', 'Places to try'),
        tile(counts.waiting, 'Needs a pin', 'Need a pin'),
      ]}
    />
  );
}
