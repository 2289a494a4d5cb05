import type { ImportCounts } from '@/types/importHistory';
import { countStat, StatTiles } from '../ui/StatTiles';

export function ImportTiles({ counts }: { counts: ImportCounts }) {
  const tiles: Parameters<typeof countStat>[] = [
    [counts.entries, 'Entry', 'Entries'],
    [counts.wishes, 'Place to try', 'Places to try'],
    [counts.waiting, 'Not on the map', 'Not on the map'],
    [counts.changed, 'Changed', 'Changed'],
  ];
  // Four in a row are too many for a small phone.
  const shown = counts.changed
    ? tiles.filter(([count]) => count)
    : tiles.slice(0, -1);
  return <StatTiles tinted stats={shown.map(tile => countStat(...tile))} />;
}
