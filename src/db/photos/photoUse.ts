import { DRAFT_PHOTO_IDS } from '../editor/drafts';
import { LIST, listOf, type Sql } from '../sql';

/** Those of the photos that no record or draft has. */
export const unusedPhotoIds = (db: Sql, ids: Iterable<string>) =>
  db.column<string>(
    `SELECT value FROM json_each(?)
     WHERE value NOT IN (SELECT id FROM photo_files) AND value NOT IN (${DRAFT_PHOTO_IDS})`,
    [listOf(ids)],
  );

/** Photos that a draft has and no record does. */
export const unsavedPhotoIds = (db: Sql) =>
  db.column<string>(
    `${DRAFT_PHOTO_IDS} WHERE NOT EXISTS (
       SELECT 1 FROM records WHERE records.id = photo.value ->> 'id' AND records.type = 'photo')`,
  );

/** Files that are kept although the journal has lost their record, or its entry. */
export const strayPhotoIds = (db: Sql) =>
  db.column<string>(
    `SELECT id FROM photo_files file
     WHERE localUri IS NOT NULL AND id NOT IN (${DRAFT_PHOTO_IDS}) AND NOT EXISTS (
       SELECT 1 FROM records part WHERE part.id = file.id AND part.type = 'photo'
         AND (deleted OR EXISTS (SELECT 1 FROM records WHERE id = part.ownerId AND type = 'entry')))`,
  );

export const forgetPhotoFiles = (db: Sql, ids: readonly string[]) =>
  db.run(`DELETE FROM photo_files WHERE id IN ${LIST}`, [listOf(ids)]);
