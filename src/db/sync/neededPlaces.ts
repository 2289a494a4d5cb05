import { listOf, type Sql } from '../sql';

/** Those of `ids` that are missing or deleted although a live entry or merge leads to them. */
export const neededPlaceIds = (db: Sql, ids: Iterable<string>) =>
  db.column<string>(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (
         SELECT 1 FROM records WHERE records.id = value AND records.type = 'place' AND NOT deleted)
       AND (EXISTS (
         SELECT 1 FROM records WHERE ownerId = value AND records.type = 'entry' AND NOT deleted)
       OR EXISTS (
         SELECT 1 FROM records WHERE targetId = value AND records.type = 'place' AND NOT deleted))`,
    [listOf(ids)],
  );
