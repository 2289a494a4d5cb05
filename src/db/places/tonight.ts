import { boundsAround } from '@/rules/geo';
import { GOOD_MEAN } from '@/rules/places/verdicts';
import { meanRating } from '@/rules/rating';
import {
  type Candidate,
  MAX_PICKS,
  type RatedCuisine,
  REACH_METRES,
} from '@/rules/places/tonight';
import type { Point } from '@/types/geo';
import { inBounds, IS_WISH, nearestPlaces, placeTagged } from './places';
import { allOf, clause, type Sql } from '../sql';

const LIKED = clause(
  `entryCount > 0 AND 20 * ratingSum >= ${20 * GOOD_MEAN - 1} * entryCount
   OR isFavorite AND (entryCount > 0 OR wantToTry)`,
);

// `IS TRUE` makes SQLite go by position, and not through every place to try.
const OTHER_WISH = clause(`(${IS_WISH.sql}) IS TRUE AND NOT isFavorite`);

/** Every liked place in reach. Of the other places to try only the nearest can win, so only those are read. */
export async function candidatesAround(
  db: Sql,
  from: Point,
  tagKeys: readonly string[],
): Promise<Candidate[]> {
  const open = allOf([
    clause('NOT closed AND NOT isHome'),
    placeTagged(tagKeys),
  ]);
  const where = allOf([
    inBounds(boundsAround(from, REACH_METRES)),
    LIKED,
    open,
  ]);
  const [liked, wishes] = await Promise.all([
    db.all<Candidate & { ratingSum: number; entryCount: number }>(
      `SELECT id, lat, lng, ratingSum, entryCount, lastEatenAt, isFavorite FROM places WHERE ${where.sql}`,
      where.params,
    ),
    nearestPlaces(db, from, allOf([OTHER_WISH, open]), MAX_PICKS),
  ]);
  return [
    ...liked.map(place => ({
      ...place,
      meanRating: meanRating(place.ratingSum, place.entryCount),
    })),
    ...wishes,
  ];
}

/** How the user rates each cuisine, going by their dishes' names. */
export async function dishCuisines(db: Sql): Promise<RatedCuisine[]> {
  const rows = await db.all<{
    name: string;
    entryCount: number;
    ratingSum: number;
  }>(
    `SELECT name, sum(entryCount) AS entryCount, sum(ratingSum) AS ratingSum
     FROM classes CROSS JOIN year_totals USING (kind, key) WHERE kind = 'cuisine' GROUP BY key`,
  );
  return rows.map(row => ({
    ...row,
    mean: meanRating(row.ratingSum, row.entryCount),
  }));
}
