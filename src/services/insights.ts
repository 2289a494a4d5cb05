import {
  countVisitedPlaces,
  entriesByRating,
  heatCells,
  mostVisitedPlaces,
  visitedExtent,
} from '@/db/insights';
import type { Sql } from '@/db/sql';
import { listTags } from '@/db/tags';
import { boundsAround } from '@/rules/geo';
import { fromWorld, GRID_BITS } from '@/rules/map/mercator';
import { meanRating, RATINGS } from '@/rules/rating';
import { gridSteps, viewBounds } from '@/rules/map/viewport';
import type { Viewport } from '@/types/pins';

const TOP = 5;
const CITY_METRES = 8000;
const HEAT_CELL = 32;

export async function readInsights(db: Sql) {
  const [totals, placeCount, mostVisited, tags] = await Promise.all([
    entriesByRating(db),
    countVisitedPlaces(db),
    mostVisitedPlaces(db, TOP),
    listTags(db),
  ]);
  const entryCount = totals.reduce((sum, row) => sum + row.entryCount, 0);
  const ratingSum = totals.reduce((sum, row) => sum + row.ratingSum, 0);
  return {
    entryCount,
    placeCount,
    mostVisited,
    homeArea:
      mostVisited[0] &&
      (await visitedExtent(db, boundsAround(mostVisited[0], CITY_METRES))),
    mean: meanRating(ratingSum, entryCount) ?? 0,
    topTags: tags
      .filter(tag => tag.entryCount > 0)
      .map(tag => ({
        ...tag,
        mean: meanRating(tag.ratingSum, tag.entryCount) ?? 0,
      }))
      .sort((a, b) => b.mean - a.mean || b.entryCount - a.entryCount)
      .slice(0, TOP),
    distribution: [...RATINGS].reverse().map(rating => ({
      rating,
      count: totals.find(row => row.rating === rating)?.entryCount ?? 0,
    })),
  };
}

export type Insights = Awaited<ReturnType<typeof readInsights>>;

/** The mean rating of each square in view. How many entries it has makes no difference. */
export async function ratedAreas(db: Sql, viewport: Viewport) {
  const steps = gridSteps(HEAT_CELL, Math.round(viewport.camera.zoom));
  const side = steps / 2 ** GRID_BITS;
  const cells = await heatCells(db, viewBounds(viewport, 2 * HEAT_CELL), steps);
  return cells.map(({ across, down, ratingSum, entryCount }) => {
    const { lat: north, lng: west } = fromWorld({
      x: across * side,
      y: down * side,
    });
    const { lat: south, lng: east } = fromWorld({
      x: (across + 1) * side,
      y: (down + 1) * side,
    });
    const mean = meanRating(ratingSum, entryCount) ?? 0;
    return { id: [steps, across, down].join(), north, west, south, east, mean };
  });
}
