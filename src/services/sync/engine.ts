import { HOUR } from '@/constants/time';
import { queuedChanges } from '@/db/sync/outbox';
import { readCursor } from '@/db/sync/cursor';
import { networkAtom } from '@/store/atoms/network';
import { syncStatusAtom } from '@/store/atoms/sync';
import type { SyncProblem, SyncStore } from '@/types/sync';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import { updatePreferences } from '../preferences';
import { checkAccount } from './account';
import { planNextTry, watchProgress } from './nextTry';
import { movePhotos } from './photos/movePhotos';
import { isSyncOn, reportStatus, runnerOf } from './runner';
import { asProblem, worstOf } from './syncError';
import { createSyncStore } from './syncStore';

const CHANGES_PER_PUSH = 10_000;

/** These are over once the account is reached, however long the rest takes. */
const OUT_OF_REACH: (SyncProblem | null)[] = [
  'offline',
  'signedOut',
  'accountChanged',
];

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

export async function exchangeRecords(core: Core): Promise<SyncProblem | null> {
  const store = createSyncStore(core);
  await checkAccount(core);
  if (OUT_OF_REACH.includes(core.store.get(syncStatusAtom).problem)) {
    reportStatus(core, { problem: null });
  }
  const problem = worstOf(
    await store.pull(await readCursor(core.journal)),
    // A cloud that refuses uploads can still give photos.
    await pushAll(core, store).catch(asProblem('sync.push')),
  );
  if (!problem) {
    await updatePreferences(core, { lastSyncAt: core.device.clock.now() });
  }
  reportStatus(core, { problem });
  return problem;
}

/** Rejects only when its turn is ended. */
async function syncOnce(core: Core) {
  const { device, store } = core;
  let madeProgress = async () => false;
  async function exchange() {
    madeProgress = await watchProgress(core);
    return worstOf(await exchangeRecords(core), await movePhotos(core));
  }

  reportStatus(core, { running: true });
  const outcome = await exchange().catch(asProblem('sync.run'));
  const lostNetwork =
    outcome === 'unavailable' && !store.get(networkAtom).online;
  const problem = lostNetwork ? 'offline' : outcome;
  const plan = await planNextTry(core, !!problem, madeProgress).catch(
    logged('sync.plan', { retryAt: device.clock.now() + HOUR }),
  );
  reportStatus(core, { running: false, photoProgress: null, problem, ...plan });
}

/** False when it gave way, and has to run again. */
async function takeTurn(core: Core): Promise<boolean> {
  const runner = runnerOf(core);
  runner.next = null;
  if (runner.waiting.errand || !isSyncOn(core)) {
    return !isSyncOn(core);
  }
  const [{ status }] = await Promise.allSettled([syncOnce(core)]);
  if (status === 'rejected') {
    reportStatus(core, { running: false, photoProgress: null });
  }
  return status === 'fulfilled';
}

/**
 * Syncs once the sync under way has ended. Calls made meanwhile share that one run.
 * It never rejects: the outcome is in the status atom.
 */
export function syncNow(core: Core): Promise<void> {
  const runner = runnerOf(core);
  runner.next ??= runner
    .sync(() => takeTurn(core))
    .then(finished => (finished ? undefined : syncNow(core)));
  return runner.next;
}

/** For when the sync under way may be waiting on a connection that is gone. */
export function restartSync(core: Core): Promise<void> {
  const { turn } = runnerOf(core);
  if (turn?.kind === 'sync') {
    turn.end();
  }
  return syncNow(core);
}
