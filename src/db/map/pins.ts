import { cornersOf } from '@/rules/geo';
import type { Bounds, Point } from '@/types/geo';
import type { PinFilter, PinGroup } from '@/types/pins';
import {
  BY_CITY,
  citiesMatching,
  placesMatching,
  storedCells,
} from '../places/placeLists';
import {
  HAS_PIN,
  inBounds,
  IS_WISH,
  nearestPlaces,
  selectPlaces,
} from '../places/places';
import { allOf, clause, type Sql } from '../sql';

const pinned = (filter: PinFilter, bounds?: Bounds) =>
  allOf([
    bounds && inBounds(bounds),
    filter.shelf === 'favourite' && HAS_PIN,
    placesMatching(filter),
  ]);

const sourceIn = ({ city }: PinFilter, bounds?: Bounds) =>
  bounds && !city ? 'places INDEXED BY places_by_position' : BY_CITY;

/** The pins in `bounds`, grouped by squares that are `cell` grid steps wide. */
export async function pinGroups(
  db: Sql,
  filter: PinFilter,
  bounds: Bounds,
  cell: number,
) {
  const where = pinned(filter, bounds);
  const groups = await db.all<PinGroup>(
    `SELECT count, cells.lat, cells.lng, south, north, west, east, id AS placeId, name,
       bestRating, isFavorite, closed
     FROM (
       SELECT count(*) AS count, min(rowid) AS sample, avg(lat) AS lat, avg(lng) AS lng,
         min(lat) AS south, max(lat) AS north, min(lng) AS west, max(lng) AS east
       FROM ${sourceIn(filter, bounds)} WHERE ${where.sql} GROUP BY (mapX / ? << 32) + mapY / ?
     ) cells CROSS JOIN places ON places.rowid = sample`,
    [...where.params, cell, cell],
  );
  return groups.map(group => ({
    ...group,
    isFavorite: !!group.isFavorite,
    closed: !!group.closed,
  }));
}

/** Two corners that hold all the pins of a filter with a city, or none if it has no pins. */
export async function pinCorners(db: Sql, filter: PinFilter): Promise<Point[]> {
  const where = pinned(filter);
  const bounds = await db.get<Bounds & { count: number }>(
    `SELECT count(*) AS count, min(lat) AS south, max(lat) AS north, min(lng) AS west, max(lng) AS east
     FROM ${BY_CITY} WHERE ${where.sql}`,
    where.params,
  );
  return bounds?.count ? cornersOf(bounds) : [];
}

export function countPins(db: Sql, filter: PinFilter, bounds?: Bounds) {
  const where = pinned(filter, bounds);
  const stored = !bounds && storedCells(filter);
  return stored
    ? db.count(`SELECT sum(count) FROM (${stored.sql})`)
    : db.count(
        `SELECT count(*) FROM ${sourceIn(filter, bounds)} WHERE ${where.sql}`,
        where.params,
      );
}

export function citiesOutside(db: Sql, filter: PinFilter, bounds: Bounds) {
  const inside = inBounds(bounds);
  return citiesMatching(
    db,
    allOf([pinned(filter), clause(`NOT (${inside.sql})`, ...inside.params)]),
  );
}

export const bestPinsIn = (
  db: Sql,
  filter: PinFilter,
  bounds: Bounds,
  limit: number,
) =>
  selectPlaces(
    db,
    pinned(filter, bounds),
    clause('1.0 * ratingSum / entryCount DESC, entryCount DESC, name'),
    limit,
  );

export const pinsNearest = (
  db: Sql,
  filter: PinFilter,
  point: Point,
  limit: number,
) => nearestPlaces(db, point, pinned(filter), limit);

/** Where the latest entry was eaten, or failing that any place to try. */
export async function latestPin(db: Sql) {
  const latest = clause(
    'id = (SELECT placeId FROM entries ORDER BY eatenAt DESC LIMIT 1)',
  );
  const [place] = await selectPlaces(db, latest);
  return (
    place ?? (await selectPlaces(db, IS_WISH, clause('createdAt DESC'), 1))[0]
  );
}

export async function pinKinds(db: Sql) {
  const row = await db.get<{ rated: number; wishes: number }>(
    `SELECT EXISTS (SELECT 1 FROM entries) AS rated,
       EXISTS (SELECT 1 FROM places WHERE ${IS_WISH.sql}) AS wishes`,
  );
  return { hasRated: !!row?.rated, hasWishes: !!row?.wishes };
}
