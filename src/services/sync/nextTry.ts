import { countFailedAttempt } from '@/db/sync/outbox';
import { readCursor } from '@/db/sync/cursor';
import { hasPhotosNotInCloud } from '@/db/sync/photoStates';
import { readSyncState, updateSyncState } from '@/db/sync/state';
import { afterFailure, nextLookAt, NO_FAILURES } from '@/rules/sync/retry';
import type { SyncStatus } from '@/types/sync';
import type { Core } from '../core';
import { mayMovePhotos } from './photos/transfers';
import { runnerOf } from './runner';

type Plan = Pick<SyncStatus, 'retryAt' | 'failingSince'>;

async function finishedBatches({ journal }: Core) {
  const cursor = await readCursor(journal);
  return cursor
    .filter(({ state }) => state !== 'reading')
    .map(({ name }) => name);
}

/** Gives a way to ask whether a batch or a photo has moved since. */
export async function watchProgress(core: Core) {
  const known = new Set(await finishedBatches(core));
  const { photosMoved } = runnerOf(core);
  return async () =>
    (await finishedBatches(core)).some(name => !known.has(name)) ||
    runnerOf(core).photosMoved > photosMoved;
}

/** The plan is kept in the journal, so that it outlives the app. Progress starts it again. */
const planRetry = ({ device, journal }: Core, progress: boolean) =>
  journal.transaction(async (db): Promise<Plan> => {
    const now = device.clock.now();
    const state = await readSyncState(db);
    const next = afterFailure(progress ? NO_FAILURES : state, now);
    const failingSince = Math.min(state.failingSince ?? now, now);
    if (next) {
      await updateSyncState(db, { ...next, failingSince });
      await countFailedAttempt(db);
    }
    return { retryAt: (next ?? state).retryAt, failingSince };
  });

export async function planNextTry(
  core: Core,
  failed: boolean,
  madeProgress: () => Promise<boolean>,
): Promise<Plan> {
  const { device, journal } = core;
  const runner = runnerOf(core);
  const now = device.clock.now();
  const progress = await madeProgress();
  runner.progressAt = progress ? now : (runner.progressAt ?? now);
  if (failed) {
    return planRetry(core, progress);
  }
  if ((await readSyncState(journal)).failures) {
    await updateSyncState(journal, { ...NO_FAILURES, failingSince: null });
  }
  // Records can arrive before the other device has sent their photos. That is no failure.
  const awaited = mayMovePhotos(core) && (await hasPhotosNotInCloud(journal));
  const retryAt = awaited ? nextLookAt(runner.progressAt, now) : null;
  return { retryAt, failingSince: null };
}
