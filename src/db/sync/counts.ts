import type { SyncCounts, Unsynced } from '@/types/sync';
import { countPending, IS_SUBJECT } from './outbox';
import type { Sql } from '../sql';
import { DAMAGED_IN_CLOUD, NOT_HERE, NOT_IN_CLOUD } from './photoStates';
import { readSyncState } from './state';

/**
 * Changes count until the cloud confirms their upload, not just until they are handed
 * over. While the cloud is found to be emptied, the whole journal counts.
 */
export async function countUnsynced(db: Sql): Promise<Unsynced> {
  if ((await readSyncState(db)).missingSince !== null) {
    return {
      changes: await db.count(
        `SELECT count(*) FROM records WHERE ${IS_SUBJECT}`,
      ),
      photos: await db.count(
        'SELECT count(localUri) FROM photos CROSS JOIN photo_files USING (id)',
      ),
    };
  }
  const onTheirWay = await db.count(
    'SELECT sum(pendingCount) FROM sync_batches WHERE homeCount',
  );
  return {
    changes: (await countPending(db)) + onTheirWay,
    photos: await db.count(
      `SELECT count(*) FROM ${NOT_IN_CLOUD} AND localUri IS NOT NULL`,
    ),
  };
}

export const syncCounts = async (db: Sql): Promise<SyncCounts> => ({
  ...(await countUnsynced(db)),
  missingPhotos: await db.count(`SELECT count(*) FROM ${NOT_HERE}`),
  photosToFetch: await db.count(
    `SELECT count(*) FROM ${NOT_HERE} AND syncState = 'synced'
       AND (SELECT missingSince IS NULL FROM sync_state)`,
  ),
  damagedFiles: await db.count(
    `SELECT (SELECT count(*) FROM sync_batches WHERE state = 'damaged') +
       (SELECT count(*) FROM ${DAMAGED_IN_CLOUD})`,
  ),
});

export const hasRecords = async (db: Sql): Promise<boolean> =>
  (await db.count('SELECT EXISTS (SELECT 1 FROM records)')) > 0;
