import type { SyncCounts, Unsynced } from '@/types/sync';
import { countPending } from '../outbox';
import type { Sql } from '../sql';
import { DAMAGED_IN_CLOUD, NOT_HERE, NOT_IN_CLOUD } from './photoStates';

/** Changes count until the cloud confirms their upload, not just until they are handed over. */
export const countUnsynced = async (db: Sql): Promise<Unsynced> => ({
  changes:
    (await countPending(db)) +
    (await db.count(
      'SELECT sum(pendingCount) FROM sync_batches WHERE homeCount',
    )),
  photos: await db.count(
    `SELECT count(*) FROM ${NOT_IN_CLOUD} AND localUri IS NOT NULL`,
  ),
});

export const syncCounts = async (db: Sql): Promise<SyncCounts> => ({
  ...(await countUnsynced(db)),
  missingPhotos: await db.count(`SELECT count(*) FROM ${NOT_HERE}`),
  damagedFiles: await db.count(
    `SELECT (SELECT count(*) FROM sync_batches WHERE state = 'damaged') +
       (SELECT count(*) FROM ${DAMAGED_IN_CLOUD})`,
  ),
});
