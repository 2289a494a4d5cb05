import type { Bounds } from '@/types/geo';
import type { HeatCell } from '@/types/pins';
import type { Rating } from '@/types/records';
import { inBounds, selectPlaces } from './places';
import { clause, type Sql } from './sql';

const VISITED = clause('visitCount > 0');

export const entriesByRating = (db: Sql) =>
  db.all<{ rating: Rating; entryCount: number; ratingSum: number }>(
    'SELECT * FROM rating_totals',
  );

export const countVisitedPlaces = (db: Sql) =>
  db.count(`SELECT count(*) FROM places WHERE ${VISITED.sql}`);

export const mostVisitedPlaces = (db: Sql, limit: number) =>
  selectPlaces(
    db,
    clause(`${VISITED.sql} AND NOT isHome`),
    clause('visitCount DESC, lastEatenAt DESC'),
    limit,
  );

/** The part of an area that has entries. */
export function visitedExtent(db: Sql, bounds: Bounds) {
  const where = inBounds(bounds);
  return db.get<Bounds>(
    `SELECT min(lat) AS south, max(lat) AS north, min(lng) AS west, max(lng) AS east
     FROM places WHERE entryCount > 0 AND ${where.sql}`,
    where.params,
  );
}

/** Rating totals for the squares, `cell` grid steps wide, that have entries. */
export function heatCells(db: Sql, bounds: Bounds, cell: number) {
  const where = inBounds(bounds);
  return db.all<HeatCell>(
    `SELECT mapX / ? AS across, mapY / ? AS down,
       sum(ratingSum) AS ratingSum, sum(entryCount) AS entryCount
     FROM places WHERE entryCount > 0 AND ${where.sql} GROUP BY 1, 2`,
    [cell, cell, ...where.params],
  );
}
