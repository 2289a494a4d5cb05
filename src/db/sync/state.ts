import type { Backoff } from '@/rules/sync/retry';
import type { SqlRow } from '@/types/sql';
import { queueAgain } from './outbox';
import { clause, type Sql } from '../sql';
import type { Writer } from '../writer';

interface SyncState extends Backoff {
  /** The account that this journal syncs with, once it has reached one. */
  account: string | null;
  /** Set while the cloud is found to be erased, or to list little of the journal. */
  missingSince: number | null;
  /** How many records the cloud held when files began to be missed, or the cursor was lost. */
  expectedRecords: number | null;
  failingSince: number | null;
  photosCheckedAt: number | null;
}

export const readSyncState = async (db: Sql) =>
  (await db.get('SELECT * FROM sync_state')) as SyncState;

export function updateSyncState(db: Sql, changes: Partial<SyncState>) {
  const columns = Object.keys(changes).map(column => `${column} = ?`);
  return db.run(
    `UPDATE sync_state SET ${columns.join()}`,
    Object.values(changes),
  );
}

/** Leaves the journal as if it had never synced, with everything still to send. */
export async function forgetSyncState(writer: Writer): Promise<void> {
  await writer.run('DELETE FROM sync_homes');
  await writer.run('DELETE FROM sync_batches');
  await writer.run('UPDATE sync_signs SET answered = TRUE');
  await writer.run('DELETE FROM sync_state');
  await writer.run('INSERT INTO sync_state DEFAULT VALUES');
  await writer.run(
    "UPDATE photo_files SET cloudAssetId = NULL, syncState = 'local'",
  );
  await queueAgain(writer, clause('TRUE'), { now: writer.now, lost: true });
}

/** After a repair, from the old file's rows: enough to still ask about another account or an erased cloud. */
export function recallCloud(
  db: Sql,
  [state]: readonly SqlRow[],
  cursor: readonly SqlRow[],
) {
  const counts = cursor
    .map(batch => batch.homeCount)
    .filter(Number.isSafeInteger);
  return updateSyncState(db, {
    account: typeof state?.account === 'string' ? state.account : null,
    expectedRecords:
      counts.reduce<number>((sum, count) => sum + Number(count), 0) || null,
  });
}
