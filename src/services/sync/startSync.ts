import { SECOND } from '@/constants/time';
import { hasRecords } from '@/db/sync/counts';
import { networkAtom } from '@/store/atoms/network';
import { launchSyncDoneAtom, syncStatusAtom } from '@/store/atoms/sync';
import type { Unsubscribe } from '@/types/platform';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import { hasSavedPreferences, updatePreferences } from '../preferences';
import { whenQuiet } from '../whenQuiet';
import { restartSync, syncNow } from './engine';
import { chosenCloud, isSyncOn, reportStatus, runnerOf } from './runner';

const AFTER_A_CHANGE = 2 * SECOND;

/**
 * A new journal syncs unless told not to. One that has come without its settings, as from
 * a phone's backup, may have been kept off the cloud on purpose.
 */
async function recordChoice(core: Core) {
  if (!(await hasSavedPreferences(core))) {
    const syncUndecided = await hasRecords(core.journal);
    await updatePreferences(core, {
      syncUndecided,
      syncEnabled: !syncUndecided,
    });
  }
}

/** With sync off nothing else looks the account up, and the user may want to sign out of it. */
async function showAccount(core: Core) {
  const cloud = chosenCloud(core);
  if (cloud.signOut && !isSyncOn(core)) {
    reportStatus(core, { account: await cloud.account(null) });
  }
}

/** Syncs now, soon after each change, on return, on reconnection and when a retry is due. */
export function startSync(core: Core): Unsubscribe {
  const { device, journal, store } = core;
  const runner = runnerOf(core);
  const sync = () => syncNow(core);
  const soon = whenQuiet(device, AFTER_A_CHANGE, sync);
  let retry: ReturnType<typeof setTimeout> | undefined;
  let network = store.get(networkAtom);

  const subscriptions = [
    journal.subscribe(change => change.queued && soon.request()),
    device.cloud.subscribe?.(
      () => chosenCloud(core) === device.cloud && soon.request(),
    ),
    device.onForeground(sync),
    store.sub(networkAtom, () => {
      const { online, wifi } = network;
      network = store.get(networkAtom);
      if (online !== network.online || wifi !== network.wifi) {
        void restartSync(core);
      }
    }),
    store.sub(syncStatusAtom, () => {
      const { running, retryAt } = store.get(syncStatusAtom);
      clearTimeout(retry);
      if (!running && retryAt !== null) {
        retry = setTimeout(sync, retryAt - device.clock.now());
      }
    }),
  ];

  runner.stopped = false;
  runner
    .errand(() => recordChoice(core))
    .then(() => showAccount(core))
    .catch(logged('sync.start'));
  void sync().finally(() => store.set(launchSyncDoneAtom, true));
  return () => {
    runner.stopped = true;
    runner.turn?.end();
    subscriptions.forEach(unsubscribe => unsubscribe?.());
    soon.stop();
    clearTimeout(retry);
  };
}
