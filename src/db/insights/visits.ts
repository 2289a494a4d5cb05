import { unitVector } from '@/rules/geo';
import type { Bounds, Point } from '@/types/geo';
import type { RatedCell, Totals, Year } from '@/types/insights';
import type { Place } from '@/types/journal';
import { inBounds } from '../places/places';
import { allOf, type Clause, clause, type Sql } from '../sql';

const PLACE =
  'id, name, latinName, city, metro, countryCode, isHome, lat, lng, x, y, z, mapX, mapY';

/** The places eaten at in a year, with that year's totals. */
const visited = (year: Year) =>
  year
    ? clause(
        `(SELECT ${PLACE}, counted.entryCount, counted.ratingSum, counted.visitCount, counted.entryCount AS tieBreak
          FROM place_years counted CROSS JOIN places ON id = placeId WHERE year = ?)`,
        year,
      )
    : clause(
        `(SELECT ${PLACE}, entryCount, ratingSum, visitCount, lastEatenAt AS tieBreak
          FROM places WHERE entryCount > 0)`,
      );

export type VisitedPlace = Totals &
  Point &
  Pick<Place, 'id' | 'name' | 'latinName' | 'city' | 'visitCount'>;

function selectVisited(
  db: Sql,
  year: Year,
  where: Clause,
  order: Clause,
  limit: number,
) {
  const from = visited(year);
  return db.all<VisitedPlace>(
    `SELECT id, name, latinName, city, lat, lng, entryCount, ratingSum, visitCount FROM ${from.sql}
     WHERE ${where.sql} ORDER BY ${order.sql} LIMIT ?`,
    [...from.params, ...where.params, ...order.params, limit],
  );
}

const BY_VISITS = clause('visitCount DESC, tieBreak DESC');

export const countVisitedPlaces = (db: Sql, year: Year) =>
  year
    ? db.count('SELECT count(*) FROM place_years WHERE year = ?', [year])
    : db.count('SELECT count(*) FROM places WHERE visitCount > 0');

export const mostVisitedPlaces = (db: Sql, year: Year, limit: number) =>
  selectVisited(db, year, clause('NOT isHome'), BY_VISITS, limit);

/** Home counts here. Blank names stand for places whose town or country is not known. */
export const busiestPlacesIn = (
  db: Sql,
  year: Year,
  { metro, countryCode }: { metro: string; countryCode: string },
  limit: number,
) =>
  selectVisited(
    db,
    year,
    clause(
      "coalesce(metro, '') = ? AND coalesce(countryCode, '') = ?",
      metro,
      countryCode,
    ),
    BY_VISITS,
    limit,
  );

export const furthestPlace = async (db: Sql, year: Year, from: Point) =>
  (
    await selectVisited(
      db,
      year,
      allOf([]),
      clause('x * ? + y * ? + z * ?', ...unitVector(from)),
      1,
    )
  )[0];

/** The rating totals of each square, `steps` wide, that has entries, at the middle of its places. */
export function ratedCells(db: Sql, year: Year, bounds: Bounds, steps: number) {
  const from = visited(year);
  const where = inBounds(bounds);
  return db.all<RatedCell>(
    `SELECT mapX / ? AS across, mapY / ? AS down, ? AS steps, avg(lat) AS lat, avg(lng) AS lng,
       sum(ratingSum) AS ratingSum, sum(entryCount) AS entryCount
     FROM ${from.sql} WHERE ${where.sql} GROUP BY 1, 2`,
    [steps, steps, steps, ...from.params, ...where.params],
  );
}
