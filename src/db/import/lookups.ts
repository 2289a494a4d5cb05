import type { Bounds } from '@/types/geo';
import type { AnyRecord, JournalRecord } from '@/types/records';
import { IS_KEPT, selectPlaces } from '../places/places';
import { fieldSql } from '../recordColumns';
import { forReading } from '../records';
import { clause, LIST, listOf, type Sql } from '../sql';

export const allPlaceIds = (db: Sql) =>
  db.column<string>('SELECT id FROM places');

export interface PlaceLeads {
  ids?: string[];
  nameKeys?: string[];
  externalIds?: string[];
  areas?: Bounds[];
}

/** The ids of the places that any of these leads to. */
export const placeIdsFrom = (
  db: Sql,
  { ids = [], nameKeys = [], externalIds = [], areas = [] }: PlaceLeads,
) =>
  db.column<string>(
    `WITH area (south, north, west, east) AS MATERIALIZED (
       SELECT value ->> 'south', value ->> 'north', value ->> 'west', value ->> 'east' FROM json_each(?))
     SELECT id FROM area CROSS JOIN places
     WHERE lat BETWEEN south AND north AND iif(west <= east, lng BETWEEN west AND east, lng >= west OR lng <= east)
     UNION SELECT id FROM places WHERE id IN ${LIST}
     UNION SELECT id FROM places WHERE nameKey IN ${LIST}
     UNION SELECT id FROM places WHERE externalId IN ${LIST} AND externalId IS NOT NULL`,
    [JSON.stringify(areas), ...[ids, nameKeys, externalIds].map(listOf)],
  );

export const placesWithIds = (db: Sql, ids: Iterable<string>) =>
  selectPlaces(db, clause(`id IN ${LIST}`, listOf(ids)), clause('id'));

/** The tags of these places, and of their entries. */
export const tagKeysAt = (db: Sql, placeIds: Iterable<string>) =>
  db.all<{ placeId: string; tagKey: string }>(
    `SELECT placeId, nameKey AS tagKey FROM place_tags CROSS JOIN tags ON key = place_tags.tagKey
     WHERE placeId IN ${LIST}`,
    [listOf(placeIds)],
  );

export interface LoggedMeal {
  placeId: string;
  dishKey: string;
  day: string;
  rating: number;
  priceAmount: number | null;
  notes: string;
}

export const entryIdsAt = (db: Sql, placeIds: Iterable<string>) =>
  db.column<string>(`SELECT id FROM entries WHERE placeId IN ${LIST}`, [
    listOf(placeIds),
  ]);

export const loggedMeals = (db: Sql, ids: Iterable<string>) =>
  db.all<LoggedMeal & { id: string }>(
    `SELECT entries.id, placeId, dishKey, day, rating, ${fieldSql('entry', 'notes')} AS notes, priceAmount
     FROM entries CROSS JOIN records ON records.id = entries.id AND type = 'entry'
     WHERE entries.id IN ${LIST}`,
    [listOf(ids)],
  );

/** The entries with these ids, or else the meals that wait under them on a tip. */
export async function mealsWithIds(db: Sql, ids: Iterable<string>) {
  const bodies = await db.column<string>(
    `SELECT body FROM json_each(?) wanted CROSS JOIN records ON records.id = wanted.value
     WHERE NOT deleted AND (+records.type = 'entry'
       OR +records.type = 'waitingMeal' AND EXISTS (SELECT 1 FROM tips WHERE tips.id = ownerId))
     ORDER BY +records.type DESC`,
    [listOf(ids)],
  );
  const records = bodies.map(body => JSON.parse(body) as AnyRecord);
  return new Map<string, JournalRecord<'entry' | 'waitingMeal'>>(
    records.map(record => [
      record.id,
      forReading<'entry' | 'waitingMeal'>(record),
    ]),
  );
}

export interface Piece {
  type: string;
  id: string;
  ownerId: string;
  tagId: string | null;
  updatedAt: number;
  deleted: number;
}

/** The tag links and photos of these entries, places or tips, removed ones included. */
export const piecesOf = (db: Sql, ownerIds: Iterable<string>) =>
  db.all<Piece>(
    `SELECT records.type, records.id, ownerId, targetId AS tagId, updatedAt, deleted
     FROM json_each(?) owner CROSS JOIN records
       ON records.id > value || ':' AND records.id < value || ';' AND ownerId = value
     UNION ALL
     SELECT type, records.id, ownerId, NULL, updatedAt, deleted
     FROM entries CROSS JOIN records INDEXED BY records_by_owner
       ON ownerId = entries.id AND type = 'photo'
     WHERE entries.id IN ${LIST}`,
    [listOf(ownerIds), listOf(ownerIds)],
  );

/** Nothing is left at them, and they are no end of a merge. */
export const emptyPlaces = (db: Sql, ids: Iterable<string>) =>
  db.column<string>(
    `SELECT id FROM places WHERE id IN ${LIST} AND NOT (${IS_KEPT.sql})
       AND id NOT IN (SELECT targetId FROM place_redirects)`,
    [listOf(ids)],
  );

export const unusedTags = (db: Sql, ids: Iterable<string>) =>
  db.column<string>(
    `SELECT id FROM tag_aliases WHERE id IN ${LIST}
       AND NOT EXISTS (SELECT 1 FROM place_tags WHERE tagKey = tag_aliases.tagKey)
       AND NOT EXISTS (SELECT 1 FROM tip_tags WHERE tagId = tag_aliases.id)`,
    [listOf(ids)],
  );
