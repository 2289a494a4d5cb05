import { readCursor, rememberBatch } from '@/db/sync/cursor';
import { damagedPhotos } from '@/db/sync/photoStates';
import { forgetSyncState, updateSyncState } from '@/db/sync/state';
import { cloudsOf } from '@/rules/sync/clouds';
import { problemAndOutcome } from '@/rules/sync/problemText';
import { IDLE_STATUS } from '@/store/atoms/sync';
import type { Cloud } from '@/types/cloud';
import { errorCode, ExplainedError } from '@/utils/errors';
import type { Core } from '../core';
import { updatePreferences } from '../preferences';
import { checkAccount } from './account';
import { restartSync, syncNow } from './engine';
import { forgetLeftover } from './leftovers';
import { fetchPhoto } from './photos/download';
import { fetchBatch } from './readBatches';
import {
  callCloud,
  chosenCloud,
  cloudFiles,
  reportStatus,
  runnerOf,
} from './runner';
import { problemOf } from './syncError';

/** For `catch`: names the problem and what came of it, as in "You are offline, so nothing was erased." */
export const explainAs =
  (cloud: Cloud, outcome: string) =>
  (cause: unknown): never => {
    if (errorCode(cause) === 'cancelled') {
      throw cause;
    }
    const message = problemAndOutcome(problemOf(cause), cloud, outcome);
    throw new ExplainedError(message, { cause });
  };

/** Leaves the journal as if it had never synced. It needs the turn. */
export async function startAfresh(core: Core): Promise<void> {
  await core.journal.write(forgetSyncState);
  await updatePreferences(core, { lastSyncAt: null });
  reportStatus(core, IDLE_STATUS);
}

export const chooseSync = (core: Core, syncEnabled: boolean) =>
  updatePreferences(core, { syncEnabled, syncUndecided: false });

export async function turnSyncOn(core: Core): Promise<void> {
  await forgetLeftover(core, chosenCloud(core).kind);
  await chooseSync(core, true);
  await syncNow(core);
}

/** Resolves once a sync under way has stopped, which does not wait for the cloud. */
export async function turnSyncOff(core: Core): Promise<void> {
  await chooseSync(core, false);
  await runnerOf(core).errand(async () => reportStatus(core, IDLE_STATUS));
}

export async function signInAndSync(core: Core): Promise<void> {
  // In turn, so that no sync has its account changed under it.
  await runnerOf(core).errand(async () => {
    const cloud = chosenCloud(core);
    await callCloud(core, async () => cloud.signIn?.());
    reportStatus(core, {
      account: await callCloud(core, () => cloud.account(null)),
    });
  });
  await syncNow(core);
}

/** The journal still remembers its account, so it asks before going to another. */
export async function signOut(core: Core): Promise<void> {
  await turnSyncOff(core);
  await Promise.all(cloudsOf(core.device).map(cloud => cloud.signOut?.()));
  reportStatus(core, { account: null });
}

export async function keepPhotosToWifi(core: Core, photosOnWifiOnly: boolean) {
  await updatePreferences(core, { photosOnWifiOnly });
  await restartSync(core);
}

/** The user's yes to a changed account, an emptied cloud or one that the journal has left. */
export async function uploadJournal(core: Core): Promise<void> {
  await runnerOf(core).errand(() => startAfresh(core));
  await syncNow(core);
}

/** Each is fetched once more, and stays if it turns out to be sound. */
async function removeIfStillDamaged(core: Core) {
  const { journal } = core;
  const { batches, photos } = cloudFiles(core);
  await checkAccount(core);
  await updateSyncState(journal, { photosCheckedAt: null });
  const cursor = await readCursor(journal);
  const files = await batches.list();
  for (const known of cursor.filter(batch => batch.state === 'damaged')) {
    for (const file of files.filter(({ name }) => name === known.name)) {
      if ((await fetchBatch(core, file))?.damaged) {
        await batches.remove(file.id);
      } else {
        await rememberBatch(journal, { ...known, state: 'reading' });
      }
    }
  }
  for (const photo of await damagedPhotos(journal)) {
    if ((await fetchPhoto(core, photos, photo)) === 'damaged') {
      await photos.remove(photo.cloudAssetId);
    }
  }
}

/** A device that has what those files held finds them missing, and uploads it again. */
export async function removeDamagedFiles(core: Core): Promise<void> {
  await runnerOf(core)
    .errand(() => removeIfStillDamaged(core))
    .catch(explainAs(chosenCloud(core), 'the files could not be removed'));
  await syncNow(core);
}
