import type { SyncCounts, Unsynced } from '@/types/sync';
import { countPending, IS_SUBJECT } from '../outbox';
import type { Sql } from '../sql';
import { DAMAGED_IN_CLOUD, NOT_HERE, NOT_IN_CLOUD } from './photoStates';
import { isCloudEmptied, readSyncState } from './state';

/**
 * Changes count until the cloud confirms their upload, not just until they are handed
 * over. While the cloud is found to be emptied, the whole journal counts.
 */
export async function countUnsynced(db: Sql): Promise<Unsynced> {
  if (isCloudEmptied(await readSyncState(db))) {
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
  damagedFiles: await db.count(
    `SELECT (SELECT count(*) FROM sync_batches WHERE state = 'damaged') +
       (SELECT count(*) FROM ${DAMAGED_IN_CLOUD})`,
  ),
});
