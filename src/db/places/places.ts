import { boundsAround, metresBetween, unitVector } from '@/rules/geo';
import { meanRating } from '@/rules/rating';
import type { Bounds, Point } from '@/types/geo';
import type { Place } from '@/types/journal';
import { allOf, type Clause, clause, LIST, listOf, type Sql } from '../sql';
import { FAVOURITE, PLACE_COLUMNS } from '../views/places';
import { fewWithWords, withWords } from './placeWords';

/** A place has a pin while it has entries or is one to try. */
export const HAS_PIN = clause('entryCount > 0 OR wantToTry');

/** While a place to try has entries, it shows as an ordinary place. */
export const IS_WISH = clause('visitCount = 0 AND wantToTry');

export const COUNTS_AS_FAVOURITE = clause(FAVOURITE);

/** Something leads to it, or it says something itself. No other place is exported, found or spared by the purge. */
export const IS_KEPT = clause(
  'entryCount > 0 OR worthKeeping OR EXISTS (SELECT 1 FROM place_tags WHERE placeId = places.id)',
);

const COLUMNS = `id, ${PLACE_COLUMNS.names}, metro, district, borough, entryCount, visitCount, ratingSum, bestRating,
  lastEatenAt, (${HAS_PIN.sql}) AS hasPin, (${IS_WISH.sql}) AS isWish,
  (${COUNTS_AS_FAVOURITE.sql}) AS countsAsFavourite`;

export function inBounds({ south, north, west, east }: Bounds): Clause {
  const joint = west <= east ? 'AND' : 'OR';
  const sql = `lat BETWEEN ? AND ? AND (lng >= ? ${joint} lng <= ?)`;
  return clause(sql, south, north, west, east);
}

const placeHas = (tagKey: string, how = 'TRUE') =>
  clause(
    `EXISTS (SELECT 1 FROM place_tags WHERE placeId = places.id AND tagKey = ? AND ${how})`,
    tagKey,
  );

const OWNERS = '(SELECT placeId FROM place_tags WHERE tagKey = ? AND own = 1)';

/** The entry has the tag, or its place has it itself. */
export const entryTagged = (tagKey: string): Clause =>
  clause(
    `EXISTS (SELECT 1 FROM entry_tags WHERE entryId = entries.id AND tagKey = ?)
     OR EXISTS ${OWNERS} AND entries.placeId IN ${OWNERS}`,
    tagKey,
    tagKey,
    tagKey,
  );

/** The place has all the tags itself, or has an entry that the Journal would list for them. */
export function placeTagged(tagKeys: readonly string[]): Clause {
  const own = allOf(tagKeys.map(key => placeHas(key, 'own')));
  const entry = allOf(tagKeys.map(entryTagged));
  return allOf([
    ...tagKeys.map(key => placeHas(key)),
    tagKeys.length > 1 &&
      clause(
        `${own.sql} OR EXISTS (SELECT 1 FROM entries WHERE placeId = places.id AND ${entry.sql})`,
        ...own.params,
        ...entry.params,
      ),
  ]);
}

export const withRowids = (rowids: number[]): Clause =>
  clause(`places.rowid IN ${LIST}`, listOf(rowids));

/** Pinned, with one of the tags on the place itself. */
export const ownTagged = (tagKeys: string[]): Clause =>
  allOf([
    HAS_PIN,
    clause(
      `id IN (SELECT placeId FROM place_tags WHERE tagKey IN ${LIST} AND own = 1)`,
      listOf(tagKeys),
    ),
  ]);

export const nearestFirst = (point: Point): Clause =>
  clause('x * ? + y * ? + z * ? DESC, places.id', ...unitVector(point));

export async function selectPlaces(
  db: Sql,
  where: Clause,
  order = clause('name'),
  limit = -1,
): Promise<Place[]> {
  const rows = await db.all<Place & { ratingSum: number }>(
    `SELECT ${COLUMNS} FROM places WHERE ${where.sql} ORDER BY ${order.sql} LIMIT ?`,
    [...where.params, ...order.params, limit],
  );
  return rows.map(({ ratingSum, ...row }) => ({
    ...PLACE_COLUMNS.fromRow(row),
    hasPin: !!row.hasPin,
    isWish: !!row.isWish,
    countsAsFavourite: !!row.countsAsFavourite,
    meanRating: meanRating(ratingSum, row.entryCount),
  }));
}

/** The place with this id, which may be SQL for one, or the place that it was merged into. */
export async function findPlace(
  db: Sql,
  id: string | Clause,
): Promise<Place | null> {
  const { sql, params } = typeof id === 'string' ? clause('?', id) : id;
  const shownAs = `(SELECT targetId FROM place_redirects WHERE id = (${sql}))`;
  const where = clause(
    `id = coalesce(${shownAs}, (${sql}))`,
    ...params,
    ...params,
  );
  return (await selectPlaces(db, where))[0] ?? null;
}

/** Saved places within `metres`, nearest first, with or without a pin. */
export async function placesNear(
  db: Sql,
  point: Point,
  metres: number,
  limit: number,
  among?: Clause,
): Promise<Place[]> {
  const where = allOf([inBounds(boundsAround(point, metres)), among]);
  const places = await selectPlaces(db, where, nearestFirst(point), limit);
  return places.filter(place => metresBetween(point, place) <= metres);
}

const WIDENING_METRES = [1000, 5000];

/** Looks close by first, so that a large journal is seldom read whole. */
export async function nearestPlaces(
  db: Sql,
  point: Point,
  among: Clause,
  limit: number,
) {
  for (const metres of WIDENING_METRES) {
    const places = await placesNear(db, point, metres, limit, among);
    if (places.length === limit) {
      return places;
    }
  }
  return selectPlaces(db, among, nearestFirst(point), limit);
}

interface PlaceQuery {
  text: string;
  tagKeys?: string[];
  among: Clause;
  /** Whether none of those has an entry. */
  uneaten?: boolean;
  near?: Point;
  limit: number;
}

export async function searchPlaces(
  db: Sql,
  { text, tagKeys = [], among, uneaten, near, limit }: PlaceQuery,
) {
  const where = allOf([
    among,
    withWords(text, { amongFew: true }),
    placeTagged(tagKeys),
  ]);
  const few = await fewWithWords(db, text, { among, uneaten });
  if (few) {
    // `IS TRUE` makes SQLite go by the rowids.
    const those = allOf([
      withRowids(few),
      { ...where, sql: `(${where.sql}) IS TRUE` },
    ]);
    return few.length
      ? selectPlaces(db, those, near && nearestFirst(near), limit)
      : [];
  }
  return near
    ? nearestPlaces(db, near, where, limit)
    : selectPlaces(db, where, undefined, limit);
}
