import { subjectIdOf, TAGGED_TYPES } from '@/rules/archive/references';
import { RECORD_TYPES, referencesOf } from '@/rules/records/registry';
import { keyOf } from '@/rules/versions';
import type { Entry, Place } from '@/types/journal';
import type { AnyRecord, RecordKey, RecordType } from '@/types/records';
import { groupedBy } from '@/utils/collections';
import { isKeptSql } from '../kept';
import { photosOfEntries } from '../photos/photos';
import { HAS_PIN, IS_KEPT, selectPlaces } from '../places/places';
import { forReading, recordsWhere } from '../records';
import { clause, LIST, listOf, type Sql } from '../sql';
import { tagsOfEntries } from '../tags';
import { selectTips, tagsOfTips } from '../tips';
import type { Writer } from '../writer';

// Taking a tag off is an edit of its owner, so that is the one deletion a backup carries.
const isRemovedLink = (owner: RecordType) => `type = '${owner}Tag' AND deleted
  AND substr(id, instr(id, ':') + 1) IN (SELECT id FROM tag_aliases)
  AND EXISTS (SELECT 1 FROM records owner
    WHERE owner.id = substr(records.id, 1, instr(records.id, ':') - 1)
      AND owner.type = '${owner}' AND ${isKeptSql(owner, 'owner')})`;

/** The rows of `records` that a backup holds, in the order that it lists them. */
export const backupRows = (db: Sql): Promise<number[]> =>
  db.column(
    `SELECT rowid FROM records WHERE CASE type
       ${RECORD_TYPES.map(type => `WHEN '${type}' THEN ${isKeptSql(type)}`).join(' ')}
       ELSE NOT deleted END
       OR ${TAGGED_TYPES.map(isRemovedLink).join(' OR ')}
     ORDER BY type, id`,
  );

/** `json` fails on a record that the disk has damaged, so that none goes into a backup. */
export const recordBodiesAt = (db: Sql, rows: readonly number[]) =>
  db.all<{ body: string; deleted: number }>(
    `SELECT json(body) AS body, deleted FROM json_each(?) wanted
     CROSS JOIN records ON records.rowid = wanted.value ORDER BY wanted.key`,
    [listOf(rows)],
  );

export const entryIdsByDate = (db: Sql): Promise<string[]> =>
  db.column('SELECT id FROM entries ORDER BY eatenAt, id');

/** Whole entries, in the order given. */
export async function entriesInFull(
  db: Sql,
  ids: readonly string[],
): Promise<Entry[]> {
  const rows = await db.all<{ body: string; placeId: string }>(
    `SELECT body, placeId FROM json_each(?) wanted
     CROSS JOIN entries ON entries.id = wanted.value
     CROSS JOIN records ON records.id = entries.id AND records.type = 'entry'
     ORDER BY wanted.key`,
    [listOf(ids)],
  );
  const placeIds = listOf(rows.map(row => row.placeId));
  const places = groupedBy(
    await selectPlaces(db, clause(`id IN ${LIST}`, placeIds)),
    place => place.id,
  );
  const photos = groupedBy(await photosOfEntries(db, ids), row => row.entryId);
  const tagsOf = await tagsOfEntries(db, ids);
  return rows.flatMap(({ body, placeId }) => {
    const entry = forReading<'entry'>(JSON.parse(body));
    return (places.get(placeId) ?? []).map(place => ({
      ...entry,
      place,
      photos: photos.get(entry.id) ?? [],
      ...tagsOf(entry.id),
    }));
  });
}

/** As a restore counts them, which includes those that are kept only for a note. */
export const countKeptPlaces = (db: Sql): Promise<number> =>
  db.count(`SELECT count(*) FROM places WHERE ${IS_KEPT.sql}`);

export const pinnedPlaceIds = (db: Sql): Promise<string[]> =>
  db.column(`SELECT id FROM places WHERE ${HAS_PIN.sql} ORDER BY name, id`);

/** Places by name, each with its own tags and those of its entries. */
export async function placesWithTagNames(
  db: Sql,
  ids: readonly string[],
): Promise<(Place & { tagNames: string[] })[]> {
  const list = listOf(ids);
  const [tags, places] = await Promise.all([
    db.all<{ placeId: string; name: string }>(
      `SELECT placeId, name FROM place_tags CROSS JOIN tags ON key = tagKey
       WHERE placeId IN ${LIST} AND kind = 'tag' ORDER BY searchText`,
      [list],
    ),
    selectPlaces(db, clause(`id IN ${LIST}`, list), clause('name, id')),
  ]);
  const byPlace = groupedBy(tags, tag => tag.placeId);
  return places.map(place => ({
    ...place,
    tagNames: byPlace.get(place.id)?.map(tag => tag.name) ?? [],
  }));
}

export async function tipsWithTagNames(db: Sql, ids: readonly string[]) {
  const tags = groupedBy(await tagsOfTips(db, ids), tag => tag.tipId);
  const tips = await selectTips(db, clause(`id IN ${LIST}`, listOf(ids)));
  return tips.map(tip => ({
    ...tip,
    tagNames: tags.get(tip.id)?.map(tag => tag.name) ?? [],
  }));
}

export const shownPhotoIds = (db: Sql): Promise<string[]> =>
  db.column('SELECT id FROM photos ORDER BY id');

/** The photos, shown or deleted, that are noted as having a file on this device. */
export const registeredPhotoIds = (db: Sql): Promise<string[]> =>
  db.column('SELECT id FROM photo_files WHERE localUri IS NOT NULL');

/** The stored deletions with these ids, by `keyOf`. */
export async function storedDeletions(db: Sql, keys: readonly RecordKey[]) {
  const ids = listOf(keys.map(key => key.id));
  const found = await recordsWhere(
    db,
    clause(`id IN ${LIST} AND deleted`, ids),
  );
  return new Map(found.map(record => [keyOf(record), record]));
}

/** In "N pending", the places and tags that this write has queued are part of the entries that have them. */
export async function countWithTheirEntries(
  writer: Writer,
  stored: readonly AnyRecord[],
) {
  const ids = stored.flatMap(record =>
    referencesOf(record)
      .map(({ id }) => id)
      .filter(id => id !== subjectIdOf(record)),
  );
  // The range takes in a place's tag links, whose ids are its own, a colon and the tag's.
  await writer.run(
    `UPDATE outbox SET subject = NULL WHERE rowid IN (
       SELECT outbox.rowid FROM json_each(?) CROSS JOIN outbox
         ON entityId >= value AND entityId < value || ';'
       WHERE subject = value AND changedAt = ?)`,
    [listOf(new Set(ids)), writer.now],
  );
}
