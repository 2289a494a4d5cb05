import type { ImportCounts } from '@/types/importHistory';
import { countFigure, FigureStrip } from '../ui/FigureStrip';

export function ImportTiles({ counts }: { counts: ImportCounts }) {
  const tiles: Parameters<typeof countFigure>[] = [
    [counts.entries, 'entry', 'entries'],
    [counts.wishes, 'place to try', 'places to try'],
    [counts.waiting, 'not on the map', 'not on the map'],
    [counts.changed, 'changed', 'changed'],
  ];
  // Four in a row are too many for a small phone.
  const shown = counts.changed
    ? tiles.filter(([count]) => count)
    : tiles.slice(0, -1);
  return <FigureStrip figures={shown.map(tile => countFigure(...tile))} />;
}
