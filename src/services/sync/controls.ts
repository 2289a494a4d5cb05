import { readCursor } from '@/db/sync/cursor';
import { damagedPhotos } from '@/db/sync/photoStates';
import { forgetSyncState, updateSyncState } from '@/db/sync/state';
import { describeProblem } from '@/rules/sync/problemText';
import type { SyncProgress } from '@/types/sync';
import { ExplainedError } from '@/utils/errors';
import type { Core } from '../core';
import { updatePreferences } from '../preferences';
import { checkAccount, syncNow } from './engine';
import { downloadPhotos } from './photos/movePhotos';
import { surveyPhotos } from './photos/survey';
import { mayMovePhotos, type TransferOptions } from './photos/transfers';
import { reportStatus, runnerOf } from './runner';
import { problemOf } from './syncError';

/** Runs `work` on this journal's own account between syncs, and explains a failure. */
function withCloud(core: Core, outcome: string, work: () => Promise<unknown>) {
  return runnerOf(core).inTurn(async () => {
    try {
      await checkAccount(core);
      await work();
    } catch (error) {
      const { title } = describeProblem(problemOf(error), core.device.cloud);
      throw new ExplainedError(`${title}, so ${outcome}.`);
    }
  });
}

async function startAfresh(core: Core) {
  await core.journal.write(forgetSyncState);
  await updatePreferences(core, { lastSyncAt: null });
  reportStatus(core, { problem: null });
}

export async function signInAndSync(core: Core): Promise<void> {
  // In turn, so that no sync has its account changed under it.
  await runnerOf(core).inTurn(async () => core.device.cloud.signIn?.());
  await syncNow(core);
}

export async function turnSyncOn(core: Core): Promise<void> {
  await updatePreferences(core, { syncEnabled: true });
  await syncNow(core);
}

/** Resolves once a sync under way has ended. */
export async function turnSyncOff(core: Core): Promise<void> {
  await updatePreferences(core, { syncEnabled: false });
  await runnerOf(core).inTurn(async () =>
    reportStatus(core, { problem: null, progress: null, retryAt: null }),
  );
}

export async function keepPhotosToWifi(core: Core, photosOnWifiOnly: boolean) {
  await updatePreferences(core, { photosOnWifiOnly });
  await syncNow(core);
}

/** The user's yes to a changed account or an emptied cloud. */
export async function uploadJournal(core: Core): Promise<void> {
  await runnerOf(core).inTurn(() => startAfresh(core));
  await syncNow(core);
}

/** A device that has what those files held finds them missing, and uploads it again. */
export async function removeDamagedFiles(core: Core): Promise<void> {
  const { journal, device } = core;
  const { batches, photos } = device.cloud;
  await withCloud(core, 'the files could not be removed', async () => {
    const damaged = (await readCursor(journal))
      .filter(batch => batch.state === 'damaged')
      .map(batch => batch.name);
    const files = await batches.list();
    for (const file of files.filter(({ name }) => damaged.includes(name))) {
      await batches.remove(file.id);
    }
    for (const photo of await damagedPhotos(journal)) {
      await photos.remove(photo.cloudAssetId);
    }
    await updateSyncState(journal, { photosCheckedAt: null });
  });
  await syncNow(core);
}

/** Fetches what it can within the user's settings. Whatever stays missing has no `localUri`. */
export async function fetchMissingPhotos(
  core: Core,
  options: TransferOptions = {},
): Promise<void> {
  if (mayMovePhotos(core)) {
    await withCloud(core, 'photos could not be fetched', async () => {
      await surveyPhotos(core);
      await downloadPhotos(core, options);
    }).catch(() => undefined);
  }
}

/** Turns sync off and deletes every file. This device's journal stays as it is. */
export async function eraseCloudCopy(
  core: Core,
  onProgress?: (progress: SyncProgress) => void,
): Promise<void> {
  const { batches, photos } = core.device.cloud;
  const removed = new Set<string>();
  // Batches go first: another device that finds none stops and asks before uploading.
  const remaining = async () =>
    [
      ...(await batches.list()).map(({ id }) => ({ id, from: batches })),
      ...(await photos.list()).map(({ id }) => ({ id, from: photos })),
    ].filter(({ id }) => !removed.has(id));

  await turnSyncOff(core);
  await withCloud(core, 'the cloud copy is not fully erased', async () => {
    let files = await remaining();
    await startAfresh(core);
    // Listings lag, so it goes on until one shows nothing new.
    for (; files.length; files = await remaining()) {
      const total = removed.size + files.length;
      for (const { id, from } of files) {
        await from.remove(id);
        onProgress?.({ done: removed.add(id).size, total });
      }
    }
  });
}
