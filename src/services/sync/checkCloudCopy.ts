import { updateSyncState } from '@/db/sync/state';
import type { CloudVerdict } from '@/types/sync';
import type { Core } from '../core';
import { exchangeRecords } from './engine';
import { surveyPhotos } from './photos/survey';
import { isSyncOn, runnerOf } from './runner';
import { asProblem } from './syncError';

async function compareWithCloud(core: Core) {
  const problem = await exchangeRecords(core);
  await updateSyncState(core.journal, { photosCheckedAt: null });
  await surveyPhotos(core);
  return problem;
}

/** Looks at the cloud now, since it may have been emptied after the last sync. */
export async function checkCloudCopy(
  core: Core,
  signal?: AbortSignal,
): Promise<CloudVerdict> {
  if (!isSyncOn(core)) {
    return 'syncOff';
  }
  const problem = await runnerOf(core)
    .errand(() => compareWithCloud(core), signal)
    .catch(asProblem('sync.check'));
  if (problem === 'missing' || problem === 'cloudEmptied') {
    return 'missing';
  }
  return problem ? 'unchecked' : 'checked';
}
