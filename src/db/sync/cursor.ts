import type { RecordKey } from '@/types/records';
import type { KnownBatch, SyncCursor } from '@/types/sync';
import { type Clause, clause, LIST, listOf, type Sql } from '../sql';
import { KEYS, keysOf } from './keys';

export const readCursor = (db: Sql): Promise<SyncCursor> =>
  db.all<KnownBatch>('SELECT * FROM sync_batches');

/** A stray file is left out, so that its name cannot use up the generations. */
export async function highestBatchName(db: Sql) {
  const [name] = await db.column<string | null>(
    "SELECT max(name) FROM sync_batches WHERE state <> 'damaged' OR homeCount",
  );
  return name ?? null;
}

export const rememberBatch = (db: Sql, batch: Omit<KnownBatch, 'homeCount'>) =>
  db.run(
    `INSERT INTO sync_batches VALUES (?, ?, ?, ?, ?, ?, 0) ON CONFLICT DO UPDATE SET
       (state, size, seenAt, recordCount, pendingCount) = (excluded.state, excluded.size,
        excluded.seenAt, excluded.recordCount, excluded.pendingCount)`,
    [
      batch.name,
      batch.state,
      batch.size,
      batch.seenAt,
      batch.recordCount,
      batch.pendingCount,
    ],
  );

/** These batches are no longer on their way up: they arrived, or are given up for lost. */
export const settleBatches = (db: Sql, names: readonly string[]) =>
  db.run(
    `UPDATE sync_batches SET state = 'read', pendingCount = 0
     WHERE state = 'written' AND name IN ${LIST}`,
    [listOf(names)],
  );

export const forgetBatches = (db: Sql, names: readonly string[]) =>
  db.run(`DELETE FROM sync_batches WHERE name IN ${LIST}`, [listOf(names)]);

const INSERT_HOMES = `
  INSERT INTO sync_homes (id, type, batch) SELECT *, ? FROM ${KEYS} WHERE TRUE
  ON CONFLICT DO UPDATE`;

/** For a batch that holds a greater version of these records than any before it. */
export const moveHomes = (db: Sql, keys: readonly RecordKey[], batch: string) =>
  db.run(`${INSERT_HOMES} SET batch = excluded.batch`, [batch, keysOf(keys)]);

/** Of files with the same version every device picks the greatest name, so none deletes another's pick. */
export const offerHome = (db: Sql, keys: readonly RecordKey[], batch: string) =>
  db.run(
    `${INSERT_HOMES} SET batch = max(batch, excluded.batch), alsoIn = min(batch, excluded.batch)`,
    [batch, keysOf(keys)],
  );

/** For a batch with other versions of these records, which shows that the cloud has not lost them. */
export const noteAlsoIn = (
  db: Sql,
  keys: readonly RecordKey[],
  batch: string,
) =>
  db.run(
    `UPDATE sync_homes SET alsoIn = max(ifnull(alsoIn, ''), ?)
     WHERE (id, type) IN (SELECT id, type FROM ${KEYS})`,
    [batch, keysOf(keys)],
  );

/** Drops the queued changes that lost, and first uploads that the cloud turns out to have. */
export const dropNeedlessChanges = (
  db: Sql,
  beaten: readonly RecordKey[],
  matched: readonly RecordKey[],
) =>
  db.run(
    `DELETE FROM outbox WHERE rowid IN (
       SELECT outbox.rowid FROM (
         SELECT * FROM ${KEYS} UNION ALL
         SELECT id, type FROM ${KEYS} LEFT JOIN sync_homes USING (id, type) WHERE batch IS NULL
       ) needless CROSS JOIN outbox ON entityId = needless.id AND entityType = needless.type)`,
    [keysOf(beaten), keysOf(matched)],
  );

export const homedIn = (names: readonly string[]): Clause =>
  clause(
    `(id, type) IN (SELECT id, type FROM sync_homes WHERE batch IN ${LIST})`,
    listOf(names),
  );

/** The records of these homes that none of the listed batches is known to hold. */
export const countRecordsGone = (
  db: Sql,
  homes: readonly string[],
  listed: Iterable<string>,
) =>
  db.count(
    `SELECT count(*) FROM sync_homes
     WHERE batch IN ${LIST} AND ifnull(alsoIn, '') NOT IN ${LIST}`,
    [listOf(homes), listOf(listed)],
  );
