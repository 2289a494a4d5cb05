import { HOUR, MINUTE } from '@/constants/time';
import { countFailedAttempt, queuedChanges } from '@/db/outbox';
import { readCursor } from '@/db/sync/cursor';
import { hasPhotosNotInCloud } from '@/db/sync/photoStates';
import { readSyncState, updateSyncState } from '@/db/sync/state';
import { afterFailure } from '@/rules/sync/retry';
import { networkAtom } from '@/store/atoms/network';
import type { SyncProblem, SyncStore } from '@/types/sync';
import type { Core } from '../core';
import { updatePreferences } from '../preferences';
import { movePhotos } from './photos/movePhotos';
import { mayMovePhotos } from './photos/transfers';
import { isSyncOn, reportStatus, runnerOf } from './runner';
import { problemOf, SyncError, worstOf } from './syncError';
import { createSyncStore } from './syncStore';

const CHANGES_PER_PUSH = 10_000;
const LOOK_FOR_PHOTOS = 2 * MINUTE;

/** Nothing is read from another account either, since that would mix two journals. */
export async function checkAccount(core: Core): Promise<void> {
  const account = await core.device.cloud.account();
  reportStatus(core, { account });
  if (!account) {
    throw new SyncError('signedOut');
  }
  const known = (await readSyncState(core.journal)).account;
  if (known !== null && known !== account.id) {
    throw new SyncError('accountChanged');
  }
  if (!core.store.get(networkAtom).online) {
    throw new SyncError('offline');
  }
  if (known === null) {
    await updateSyncState(core.journal, { account: account.id });
  }
}

async function pushAll(
  core: Core,
  store: SyncStore,
): Promise<SyncProblem | null> {
  const changes = await queuedChanges(core.journal, CHANGES_PER_PUSH);
  return worstOf(
    await store.push(changes),
    changes.length === CHANGES_PER_PUSH ? await pushAll(core, store) : null,
  );
}

async function exchange(core: Core): Promise<SyncProblem | null> {
  const store = createSyncStore(core);
  await checkAccount(core);
  const problem = worstOf(
    await store.pull(await readCursor(core.journal)),
    // A cloud that refuses uploads can still give photos.
    await pushAll(core, store).catch(problemOf),
  );
  if (!problem) {
    await updatePreferences(core, { lastSyncAt: core.device.clock.now() });
  }
  reportStatus(core, { problem });
  return worstOf(problem, await movePhotos(core));
}

/** Gives the time of the next try, which is kept in the journal so that it outlives the app. */
const planRetry = ({ device, journal }: Core, failed: boolean) =>
  journal.transaction(async db => {
    const state = await readSyncState(db);
    const next = failed
      ? afterFailure(state, device.clock.now())
      : { failures: 0, retryAt: null };
    if (next && next.failures !== state.failures) {
      await updateSyncState(db, next);
    }
    if (next && failed) {
      await countFailedAttempt(db);
    }
    return (next ?? state).retryAt;
  });

/** Records can arrive before the other device has sent their photos. That is no failure. */
async function nextLookForPhotos(core: Core): Promise<number | null> {
  const awaited =
    mayMovePhotos(core) && (await hasPhotosNotInCloud(core.journal));
  return awaited ? core.device.clock.now() + LOOK_FOR_PHOTOS : null;
}

async function syncOnce(core: Core) {
  reportStatus(core, { running: true });
  const problem = await exchange(core).catch(problemOf);
  const retryAt = await planRetry(core, !!problem)
    .then(planned => planned ?? nextLookForPhotos(core))
    .catch(() => core.device.clock.now() + HOUR);
  reportStatus(core, { running: false, photoProgress: null, problem, retryAt });
}

/**
 * Syncs once the sync under way has ended. Calls made meanwhile share that one run.
 * It never rejects: the outcome is in the status atom.
 */
export function syncNow(core: Core): Promise<void> {
  const runner = runnerOf(core);
  runner.next ??= runner.inTurn(async () => {
    runner.next = null;
    if (isSyncOn(core)) {
      await syncOnce(core);
    }
  });
  return runner.next;
}
