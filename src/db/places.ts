import { boundsAround, metresBetween, unitVector } from '@/rules/geo';
import { meanRating } from '@/rules/rating';
import type { Bounds, Point } from '@/types/geo';
import type { Place } from '@/types/journal';
import { foldedWords } from '@/utils/fold';
import {
  allOf,
  type Clause,
  clause,
  containing,
  LIST,
  listOf,
  type Sql,
} from './sql';

type Flag = 'isFavorite' | 'wantToTry' | 'closed';
type PlaceRow = Omit<Place, Flag | 'meanRating'> &
  Record<Flag | 'ratingSum', number>;

/** A place has a pin while it has entries or is on the wish list. */
export const HAS_PIN = clause('entryCount > 0 OR wantToTry');
export const IS_WISH = clause('visitCount = 0 AND wantToTry');

export function inBounds({ south, north, west, east }: Bounds): Clause {
  const joint = west <= east ? 'AND' : 'OR';
  const sql = `lat BETWEEN ? AND ? AND (lng >= ? ${joint} lng <= ?)`;
  return clause(sql, south, north, west, east);
}

/** The place itself or one of its entries has the tag. */
export const placeTagged = (tagKey: string): Clause =>
  clause(
    'EXISTS (SELECT 1 FROM place_tags WHERE placeId = places.id AND tagKey = ?)',
    tagKey,
  );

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
  const rows = await db.all<PlaceRow>(
    `SELECT id, name, lat, lng, address, externalId, category, city, countryCode, notes,
       isFavorite, wantToTry, closed, createdAt, entryCount, visitCount, ratingSum,
       bestRating, lastEatenAt
     FROM places WHERE ${where.sql} ORDER BY ${order.sql} LIMIT ?`,
    [...where.params, ...order.params, limit],
  );
  return rows.map(({ ratingSum, ...row }) => ({
    ...row,
    isFavorite: !!row.isFavorite,
    wantToTry: !!row.wantToTry,
    closed: !!row.closed,
    meanRating: meanRating(ratingSum, row.entryCount),
  }));
}

/** The place with this id, or the one that it was merged into. */
export async function findPlace(db: Sql, id: string): Promise<Place | null> {
  const shownAs = '(SELECT targetId FROM place_redirects WHERE id = ?)';
  const where = clause(`id = coalesce(${shownAs}, ?)`, id, id);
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
  near?: Point;
  limit: number;
}

export function searchPlaces(
  db: Sql,
  { text, tagKeys = [], among, near, limit }: PlaceQuery,
) {
  const words = foldedWords(text).map(word => {
    const own = containing('places.searchText', word);
    const tag = containing('tags.searchText', word);
    return clause(
      `${own.sql} OR EXISTS (SELECT 1 FROM place_tags CROSS JOIN tags ON key = tagKey
         WHERE placeId = places.id AND ${tag.sql})`,
      ...own.params,
      ...tag.params,
    );
  });
  const where = allOf([among, ...words, ...tagKeys.map(placeTagged)]);
  return near
    ? nearestPlaces(db, near, where, limit)
    : selectPlaces(db, where, undefined, limit);
}
