import { SECOND } from '@/constants/time';
import { missingPhotoIds } from '@/db/sync/photoStates';
import { photoIdOfCloudName } from '@/rules/sync/fileNames';
import type { Cloud } from '@/types/cloud';
import type { Job } from '@/types/job';
import { stopIfCancelled } from '@/utils/async';
import { logError } from '@/utils/log';
import type { Core } from '../../core';
import { checkAccount } from '../account';
import { chosenCloud, cloudFiles, runnerOf } from '../runner';
import { SyncError } from '../syncError';
import { fetchPhoto } from './download';
import { runDownloads } from './movePhotos';
import { mayMovePhotos, type Transfers } from './transfers';

const FETCHING = 'Fetching photos from the cloud';
const PATIENCE = 30 * SECOND;

/** Fetches every photo that this device lacks and the cloud has, or rejects. */
export async function fetchAllPhotos(core: Core, cloud: Cloud, job: Job) {
  const missing = new Set(await missingPhotoIds(core.journal));
  if (!missing.size) {
    return;
  }
  job.onProgress?.(0, FETCHING);
  const { photos } = cloudFiles(core, cloud);
  const transfers: Transfers = new Map();
  for (const { id: cloudAssetId, name } of await photos.list()) {
    const id = photoIdOfCloudName(name);
    if (id && missing.has(id)) {
      transfers.set(id, async () => {
        const outcome = await fetchPhoto(core, photos, { id, cloudAssetId });
        return outcome === 'absent' ? 'waiting' : null;
      });
    }
  }
  const problem = await runDownloads(core, transfers, {
    onProgress: ({ done, total }) => job.onProgress?.(done / total, FETCHING),
  });
  if (problem) {
    throw new SyncError(problem);
  }
}

/**
 * For an export: fetches what it can within the user's settings, and gives up on a cloud that
 * stalls. Whatever stays missing has no `localUri`.
 */
export async function fetchMissingPhotos(core: Core, job: Job = {}) {
  if (!mayMovePhotos(core) || !(await missingPhotoIds(core.journal)).length) {
    return;
  }
  const runner = runnerOf(core);
  let stall: ReturnType<typeof setTimeout> | undefined;
  const onProgress: Job['onProgress'] = (...progress) => {
    clearTimeout(stall);
    stall = setTimeout(() => runner.turn?.end(), PATIENCE);
    job.onProgress?.(...progress);
  };
  try {
    await runner.errand(async () => {
      onProgress(0, FETCHING);
      await checkAccount(core);
      await fetchAllPhotos(core, chosenCloud(core), { onProgress });
    }, job.signal);
  } catch (error) {
    stopIfCancelled(job.signal);
    logError('sync.fetchForExport', error);
  } finally {
    clearTimeout(stall);
  }
}
