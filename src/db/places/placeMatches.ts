import { boundsAround } from '@/rules/geo';
import type { Point } from '@/types/geo';
import type { Place } from '@/types/journal';
import { HAS_PIN, inBounds, nearestFirst, selectPlaces } from './places';
import { fieldSql } from '../recordColumns';
import { allOf, clause, containing, LIST, listOf, type Sql } from '../sql';

const LATEST_FIRST = clause('coalesce(lastEatenAt, createdAt) DESC');

const orderFrom = (near: Point | null) =>
  near ? nearestFirst(near) : LATEST_FIRST;

/** Open, pinned places around a point, or the latest when there is no point. */
export const openPlacesAround = (
  db: Sql,
  near: Point | null,
  metres: number,
  limit: number,
): Promise<Place[]> =>
  selectPlaces(
    db,
    allOf([
      HAS_PIN,
      clause('NOT closed'),
      near && inBounds(boundsAround(near, metres)),
    ]),
    orderFrom(near),
    limit,
  );

export const placesWithWords = (
  db: Sql,
  near: Point | null,
  words: string[],
  limit: number,
): Promise<Place[]> =>
  selectPlaces(
    db,
    allOf([HAS_PIN, ...words.map(word => containing('searchText', word))]),
    orderFrom(near),
    limit,
  );

/** Every place within about `metres` of any of the points. */
export function placesAroundAny(
  db: Sql,
  points: readonly Point[],
  metres: number,
): Promise<Place[]> {
  const areas = points.map(point => inBounds(boundsAround(point, metres)));
  return selectPlaces(db, {
    sql: areas.map(area => `(${area.sql})`).join(' OR ') || 'FALSE',
    params: areas.flatMap(area => area.params),
  });
}

/** The place that each venue was saved as or merged into, by `externalId`. */
export async function placesOfVenues(
  db: Sql,
  externalIds: string[],
): Promise<Map<string, Place>> {
  const links = await db.all<{ externalId: string; id: string }>(
    `SELECT ${fieldSql('place', 'externalId')} AS externalId, place_redirects.targetId AS id
     FROM place_redirects CROSS JOIN records ON records.id = place_redirects.id AND type = 'place'
     WHERE externalId IN ${LIST}
     UNION ALL SELECT externalId, id FROM places WHERE externalId IN ${LIST}`,
    [listOf(externalIds), listOf(externalIds)],
  );
  const ids = listOf(links.map(link => link.id));
  const places = await selectPlaces(db, clause(`id IN ${LIST}`, ids));
  return new Map(
    places.flatMap(place =>
      links
        .filter(link => link.id === place.id)
        .map(link => [link.externalId, place] as const),
    ),
  );
}
