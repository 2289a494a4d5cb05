import type { TimedDish } from '@/rules/meals/redate';
import type {
  DeletedEntry,
  Entry,
  EntrySummary,
  TagKind,
} from '@/types/journal';
import { PHOTO_JSON, photoFrom } from './photos/covers';
import { photosOfEntries } from './photos/photos';
import { findPlace } from './places/places';
import { fieldSql } from './recordColumns';
import { readRecord } from './records';
import { type Clause, clause, LIST, listOf, type Sql } from './sql';
import { tagsOfEntries } from './tags';

const SUMMARY = `entries.id, dishName, rating, eatenAt, utcOffset, priceAmount, currency, loggedAt AS createdAt,
  placeId, name, latinName, city, lat, lng,
  (SELECT ${PHOTO_JSON} FROM photos WHERE entryId = entries.id ORDER BY position, id) AS cover,
  (SELECT json_group_array(json_array(searchText, kind, key, name, color))
   FROM entry_tags CROSS JOIN tags ON key = tagKey WHERE entryId = entries.id) AS links`;

type SummaryRow = Omit<EntrySummary, 'place' | 'cover' | 'tags' | 'people'> &
  Omit<EntrySummary['place'], 'id'> & {
    placeId: string;
    cover: string | null;
    links: string;
    more: string | null;
  };

type Link = [
  order: string,
  kind: string,
  key: string,
  name: string,
  color: string,
];

function summaryOf(row: SummaryRow): EntrySummary {
  const links = (JSON.parse(row.links) as Link[]).sort((one, other) =>
    one[0] < other[0] ? -1 : 1,
  );
  const ofKind = (kind: TagKind) =>
    links
      .filter(link => link[1] === kind)
      .map(([, , key, name, color]) => ({ key, name, color }));
  const { id, dishName, rating, eatenAt, utcOffset, createdAt } = row;
  const { priceAmount, currency, name, latinName, city, lat, lng } = row;
  return {
    id,
    dishName,
    rating,
    eatenAt,
    utcOffset,
    createdAt,
    priceAmount,
    currency,
    place: { id: row.placeId, name, latinName, city, lat, lng },
    cover: photoFrom(row.cover),
    tags: ofKind('tag'),
    people: ofKind('person'),
  };
}

export async function findEntry(db: Sql, id: string): Promise<Entry | null> {
  const [record, place, photos, tagsOf] = await Promise.all([
    readRecord(db, 'entry', id),
    findPlace(
      db,
      clause("SELECT ownerId FROM records WHERE id = ? AND type = 'entry'", id),
    ),
    photosOfEntries(db, [id]),
    tagsOfEntries(db, [id]),
  ]);
  return record && !record.deleted && place
    ? { ...record, place, photos, ...tagsOf(id) }
    : null;
}

/**
 * What lists show of the `entries` in `from`, in its order and in one statement. `more` is SQL
 * for anything else of an entry or its place.
 */
export async function selectSummaries(
  db: Sql,
  from: Clause,
  more = clause('NULL'),
) {
  const rows = await db.all<SummaryRow>(
    `SELECT ${SUMMARY}, ${more.sql} AS more FROM ${from.sql} CROSS JOIN places ON places.id = placeId`,
    [...more.params, ...from.params],
  );
  return rows.map(row => ({ entry: summaryOf(row), more: row.more }));
}

/** What lists show of these entries, in the order given. */
export async function entrySummaries(
  db: Sql,
  ids: readonly string[],
): Promise<EntrySummary[]> {
  const from = clause(
    'json_each(?) wanted CROSS JOIN entries ON entries.id = wanted.value',
    listOf(ids),
  );
  return ids.length
    ? (await selectSummaries(db, from)).map(row => row.entry)
    : [];
}

export const entryTimes = (db: Sql, ids: readonly string[]) =>
  db.all<TimedDish>(
    `SELECT entries.id, eatenAt, utcOffset, placeId, lat, lng
     FROM entries CROSS JOIN places ON places.id = placeId WHERE entries.id IN ${LIST}`,
    [listOf(ids)],
  );

export const countEntries = (db: Sql): Promise<number> =>
  db.count("SELECT sum(entryCount) FROM year_totals WHERE kind = 'rating'");

/** Null unless the place has exactly one. */
export const onlyEntryAt = (db: Sql, placeId: string) =>
  db.get<Pick<EntrySummary, 'id' | 'dishName'>>(
    `SELECT entries.id, dishName FROM places CROSS JOIN entries ON placeId = places.id
     WHERE places.id = ? AND entryCount = 1`,
    [placeId],
  );

const RESTORABLE = `records entry INDEXED BY records_by_deletion
  WHERE entry.deletedAt IS NOT NULL AND entry.type = 'entry' AND entry.ownerId IS NOT NULL`;

const ofItsPlace = (field: string) => `(
  SELECT body ->> '${field}' FROM records WHERE type = 'place' AND id = coalesce(
    (SELECT targetId FROM place_redirects WHERE place_redirects.id = entry.ownerId), entry.ownerId))`;

/** Deleted entries that still have their content, latest deletion first. */
export const deletedEntries = (db: Sql, limit: number) =>
  db.all<DeletedEntry>(
    `SELECT entry.id, entry.deletedAt, entry.body ->> 'dishName' AS dishName,
       entry.body ->> 'eatenAt' AS eatenAt, ${fieldSql('entry', 'utcOffset')} AS utcOffset,
       ${ofItsPlace('name')} AS placeName, ${ofItsPlace('latinName')} AS latinName
     FROM ${RESTORABLE} ORDER BY entry.deletedAt DESC, eatenAt DESC LIMIT ?`,
    [limit],
  );

/** One sync may bring many deletions at once, so their stamps tell them apart. */
const OCCASION = "deletedAt || ' ' || updatedAt";

/** The latest occasions on which several of those were deleted. */
export const deletedTogether = (db: Sql, limit: number) =>
  db.all<{ occasion: string; deletedAt: number; count: number }>(
    `SELECT ${OCCASION} AS occasion, deletedAt, count(*) AS count FROM ${RESTORABLE}
     GROUP BY deletedAt, updatedAt HAVING count > 1 ORDER BY deletedAt DESC LIMIT ?`,
    [limit],
  );

export const dishesDeletedAt = (db: Sql, placeIds: readonly string[]) =>
  db.all<{ id: string; dishName: string; placeId: string }>(
    `SELECT id, body ->> 'dishName' AS dishName, ownerId AS placeId FROM records INDEXED BY records_by_owner
     WHERE ownerId IN ${LIST} AND ownerId IS NOT NULL AND type = 'entry' AND deleted`,
    [listOf(placeIds)],
  );

export const entryIdsDeletedOn = (db: Sql, occasion: string) =>
  db.column<string>(`SELECT id FROM ${RESTORABLE} AND ${OCCASION} = ?`, [
    occasion,
  ]);
