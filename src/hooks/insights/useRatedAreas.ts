import { useMemo } from 'react';
import { busiestPlacesIn, ratedCells } from '@/db/insights/visits';
import type { Sql } from '@/db/sql';
import { AREA_CELL, areaOfCell } from '@/rules/insights/ratedAreas';
import { gridSteps, viewBounds } from '@/rules/map/viewport';
import type { Year } from '@/types/insights';
import type { Viewport } from '@/types/pins';
import { useJournalQuery } from '../useQuery';
import { useOpenFigure } from './useInsights';

const cellsInView = async (db: Sql, year: Year, viewport: Viewport | null) =>
  viewport
    ? ratedCells(
        db,
        year,
        viewBounds(viewport, 2 * AREA_CELL),
        gridSteps(AREA_CELL, Math.round(viewport.camera.zoom)),
      )
    : undefined;

/** The map's props for showing the mean rating of each area in view. With no viewport there are none. */
export function useRatedAreas(viewport: Viewport | null, year: Year = null) {
  const open = useOpenFigure(year);
  const cells = useJournalQuery(cellsInView, year, viewport).data;
  const areas = useMemo(() => cells?.map(areaOfCell), [cells]);
  return {
    areas,
    onAreaPress: (id: string) =>
      open('This area', {
        cell: cells?.find((_, index) => areas?.[index]?.id === id),
      }),
  };
}

/** Enough of a city's places to frame it by. */
export const useCityPoints = (
  year: Year,
  city: { metro: string; countryCode: string },
) => useJournalQuery(busiestPlacesIn, year, city, 12).data;
