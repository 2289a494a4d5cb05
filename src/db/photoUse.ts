import { DRAFT_PHOTO_IDS } from './drafts';
import { listOf, type Sql } from './sql';

/** Those of the photos that no record or draft has. */
export const unusedPhotoIds = (db: Sql, ids: Iterable<string>) =>
  db.column<string>(
    `SELECT value FROM json_each(?)
     WHERE value NOT IN (SELECT id FROM photo_files) AND value NOT IN (${DRAFT_PHOTO_IDS})`,
    [listOf(ids)],
  );
