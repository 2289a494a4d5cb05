import { LOOK_LENGTH } from '@/rules/food/likeness';
import type { Look } from '@/types/food';
import { LOOK_COLUMNS } from '../schema/looks';
import { LIST, listOf, runForRows, type Sql } from '../sql';

/** Only an entry's first photo is taken to show its dish. */
const IS_COVER = `photos.id = (SELECT id FROM photos first
  WHERE first.entryId = photos.entryId ORDER BY position, id LIMIT 1)`;

const LOOK = LOOK_COLUMNS.join(" || ',' || ");
const lookOf = (text: string): Look => text.split(',').map(Number);

const LIKENESS = `(${LOOK_COLUMNS.map(name => `${name} * ?`).join(' + ')}) / ${LOOK_LENGTH ** 2}.0`;

export const putLook = (
  db: Sql,
  photoId: string,
  seen: { look: Look; showsFood: boolean; sureDish: string | null },
) =>
  runForRows(db, 'INSERT OR REPLACE INTO photo_looks VALUES ?', [
    [photoId, Number(seen.showsFood), seen.sureDish, ...seen.look],
  ]);

export const removeLooks = (db: Sql, photoIds: Iterable<string>) =>
  db.run(`DELETE FROM photo_looks WHERE photoId IN ${LIST}`, [
    listOf(photoIds),
  ]);

export async function looksOfPhotos(db: Sql, photoIds: Iterable<string>) {
  const rows = await db.all<{ photoId: string; look: string }>(
    `SELECT photoId, ${LOOK} AS look FROM photo_looks WHERE photoId IN ${LIST}`,
    [listOf(photoIds)],
  );
  return new Map(rows.map(row => [row.photoId, lookOf(row.look)]));
}

/** The first photo of an entry, with what is known of it. `look` is null until it has been studied. */
export async function coverOfEntry(db: Sql, entryId: string) {
  const row = await db.get<{
    photoId: string;
    localUri: string | null;
    showsFood: number | null;
    sureDish: string | null;
    look: string | null;
  }>(
    `SELECT photos.id AS photoId, localUri, showsFood, sureDish, ${LOOK} AS look
     FROM photos LEFT JOIN photo_files ON photo_files.id = photos.id
     LEFT JOIN photo_looks ON photo_looks.photoId = photos.id
     WHERE entryId = ? AND ${IS_COVER}`,
    [entryId],
  );
  return row && { ...row, look: row.look === null ? null : lookOf(row.look) };
}

const UNSTUDIED = `FROM photos
  CROSS JOIN photo_files ON photo_files.id = photos.id AND localUri IS NOT NULL
  WHERE photos.id NOT IN (SELECT photoId FROM photo_looks) AND ${IS_COVER}`;

export const countUnstudied = (db: Sql) =>
  db.count(`SELECT count(*) ${UNSTUDIED}`);

/** Entries whose first photo is on this device and has not been studied, newest first. */
export const unstudiedEntryIds = (db: Sql) =>
  db.column<string>(
    `SELECT entryId ${UNSTUDIED}
     ORDER BY (SELECT eatenAt FROM entries WHERE entries.id = entryId) DESC`,
  );

export interface AlikeEntry {
  entryId: string;
  photoId: string;
  dishKey: string;
  likeness: number;
}

interface AlikeSearch {
  from: number;
  limit: number;
  /** Gives only the most alike entry of each dish. */
  byDish?: boolean;
  placeId?: string | null;
}

/** Most alike first. SQLite does the sums, off the JavaScript thread. */
export const entriesLookingLike = (
  db: Sql,
  look: Look,
  { from, limit, byDish, placeId = null }: AlikeSearch,
) =>
  db.all<AlikeEntry>(
    `WITH alike AS MATERIALIZED (SELECT photoId, ${LIKENESS} AS score FROM photo_looks WHERE showsFood
       ${placeId ? 'AND photoId IN (SELECT photos.id FROM entries JOIN photos ON entryId = entries.id WHERE placeId = ?)' : ''})
     SELECT entryId, photoId, dishKey, max(score) AS likeness
     FROM alike CROSS JOIN photos ON photos.id = photoId CROSS JOIN entries ON entries.id = entryId
     WHERE score >= ? AND ${IS_COVER}
     GROUP BY ${byDish ? 'dishKey' : 'entryId'} ORDER BY likeness DESC LIMIT ?`,
    [...look, ...(placeId ? [placeId] : []), from, limit],
  );

/** A dish's newest entries that have a studied photo, anywhere or at one place. */
export async function latestLooksOfDish(
  db: Sql,
  dishKey: string,
  placeId: string | null,
  limit: number,
) {
  const rows = await db.all<{
    dishName: string;
    kcal: number | null;
    look: string;
  }>(
    `SELECT dishName, ${LOOK} AS look,
       (SELECT body ->> 'caloriesEstimate' FROM records WHERE type = 'entry' AND id = entryId) AS kcal
     FROM (SELECT entryId, dishName, eatenAt, photoId FROM entries
       CROSS JOIN photos ON entryId = entries.id CROSS JOIN photo_looks ON photoId = photos.id
       WHERE dishKey = ? AND placeId = coalesce(?, placeId) AND showsFood AND ${IS_COVER}
       ORDER BY eatenAt DESC LIMIT ?)
     CROSS JOIN photo_looks USING (photoId) ORDER BY eatenAt DESC`,
    [dishKey, placeId, limit],
  );
  return rows.map(row => ({ ...row, look: lookOf(row.look) }));
}
