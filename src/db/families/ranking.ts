import { boundsAround } from '@/rules/geo';
import type { Answer, RankingArea } from '@/types/families';
import type { Rating } from '@/types/records';
import { inBounds } from '../places/places';
import { inCity } from '../search/clues';
import { allOf, type Clause, clause, LIST, listOf, type Sql } from '../sql';
import { inClass } from './classes';

const NEAR_METRES = 5000;

export interface RatedId {
  id: string;
  rating: Rating;
}

const BEST_FIRST = 'rating DESC, eatenAt DESC, entries.id DESC';

/** The answers that bear on a family, newest first, also through entries that have left it. */
export async function verdictsAbout(db: Sql, family: string) {
  const member = inClass('family', family);
  const rows = await db.all<Answer & RatedId>(
    `WITH RECURSIVE linked (id, rating) AS (
       SELECT entries.id, entries.rating FROM verdicts
       CROSS JOIN entries ON entries.id IN (betterId, worseId) AND +entries.rating = verdicts.rating
       WHERE +${member.sql}
       UNION
       SELECT iif(betterId = linked.id, worseId, betterId), linked.rating FROM linked
       CROSS JOIN verdicts ON (betterId = linked.id OR worseId = linked.id)
         AND verdicts.rating = linked.rating)
     SELECT verdicts.id, verdicts.rating, betterId, worseId, tied FROM linked
     CROSS JOIN verdicts ON betterId = linked.id AND verdicts.rating = linked.rating
     ORDER BY createdAt DESC, verdicts.id`,
    member.params,
  );
  return rows.map(row => ({ ...row, tied: !!row.tied }));
}

function inArea(area: RankingArea): Clause | null {
  const place =
    area &&
    ('city' in area
      ? inCity(area.city)
      : inBounds(boundsAround(area.near, NEAR_METRES)));
  return (
    place &&
    clause(
      `EXISTS (SELECT 1 FROM places WHERE places.id = placeId AND ${place.sql})`,
      ...place.params,
    )
  );
}

interface Members {
  family: string;
  area?: RankingArea;
  rating?: Rating;
}

/** Those of `ids` that are members, and the first `limit` others: by stars, then newest first. */
export function membersWith(
  db: Sql,
  { family, area, rating }: Members,
  ids: Iterable<string>,
  limit: number,
) {
  const { sql, params } = allOf([
    inClass('family', family),
    area && inArea(area),
    rating && clause('rating = ?', rating),
  ]);
  const members = `SELECT id, rating, eatenAt FROM entries INDEXED BY entries_by_family WHERE ${sql}`;
  const list = listOf(ids);
  return db.all<RatedId>(
    `SELECT id, rating FROM (
       ${members} AND ? != '[]' AND id IN ${LIST}
       UNION ALL
       SELECT * FROM (${members} AND id NOT IN ${LIST} ORDER BY ${BEST_FIRST} LIMIT ?)
     ) entries ORDER BY ${BEST_FIRST}`,
    [...params, list, list, ...params, list, limit],
  );
}

export function countByRating(db: Sql, family: string) {
  const { sql, params } = inClass('family', family);
  return db.all<{ rating: Rating; count: number }>(
    `SELECT rating, count(*) AS count FROM entries INDEXED BY entries_by_family WHERE ${sql} GROUP BY rating`,
    params,
  );
}

export async function countMembers(db: Sql, family: string, area: RankingArea) {
  const { sql, params } = allOf([inClass('family', family), inArea(area)]);
  const counts = await db.get<{ entryCount: number; placeCount: number }>(
    `SELECT count(*) AS entryCount, count(DISTINCT placeId) AS placeCount
     FROM entries INDEXED BY entries_by_family WHERE ${sql}`,
    params,
  );
  return counts ?? { entryCount: 0, placeCount: 0 };
}

/** Where a family was eaten, most often first. */
export function citiesOf(db: Sql, family: string) {
  const { sql, params } = inClass('family', family);
  return db.column<string>(
    `SELECT metro FROM entries INDEXED BY entries_by_family CROSS JOIN places ON places.id = placeId
     WHERE ${sql} AND metro IS NOT NULL GROUP BY metro ORDER BY count(*) DESC, metro`,
    params,
  );
}

export const familyOfEntry = (db: Sql, entryId: string) =>
  db.get<{
    family: string;
    cuisine: string | null;
    rating: Rating;
    byNameOnly: number;
  }>(
    `SELECT family, rating, (SELECT name FROM classes WHERE kind = 'cuisine' AND key = cuisine) AS cuisine,
       family = dishKey AND NOT EXISTS (SELECT 1 FROM classes WHERE kind = 'family' AND key = family) AS byNameOnly
     FROM entries WHERE id = ?`,
    [entryId],
  );

/** Those of the places that nobody needs directions to. */
export const closedOrHome = (db: Sql, placeIds: string[]) =>
  db.all<{ id: string; closed: number }>(
    `SELECT id, closed FROM places WHERE id IN ${LIST} AND (closed OR isHome)`,
    [listOf(placeIds)],
  );
