import type { Holdings } from '@/types/archive';
import { countFigure, FigureStrip } from '../ui/FigureStrip';

export function HoldingTiles({ holdings }: { holdings: Holdings }) {
  return (
    <FigureStrip
      figures={[
        countFigure(holdings.entries, 'entry', 'entries'),
        countFigure(holdings.places, 'place'),
        countFigure(holdings.photos, 'photo'),
      ]}
    />
  );
}
