import { SECOND } from '@/constants/time';
import { networkAtom } from '@/store/atoms/network';
import { syncStatusAtom } from '@/store/atoms/sync';
import type { Unsubscribe } from '@/types/platform';
import type { Core } from '../core';
import { whenQuiet } from '../whenQuiet';
import { syncNow } from './engine';
import { runnerOf } from './runner';

const AFTER_A_CHANGE = 2 * SECOND;

/** Syncs now, soon after each change, on return, on reconnection and when a retry is due. */
export function startSync(core: Core): Unsubscribe {
  const { device, journal, store } = core;
  const sync = () => syncNow(core);
  const soon = whenQuiet(device, AFTER_A_CHANGE, sync);
  let retry: ReturnType<typeof setTimeout> | undefined;
  let network = store.get(networkAtom);

  const subscriptions = [
    journal.subscribe(change => change.queued && soon.request()),
    device.cloud.subscribe?.(soon.request),
    device.onForeground(sync),
    store.sub(networkAtom, () => {
      const { online, wifi } = network;
      network = store.get(networkAtom);
      if (online !== network.online || wifi !== network.wifi) {
        sync();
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

  runnerOf(core).stopped = false;
  sync();
  return () => {
    runnerOf(core).stopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe?.());
    soon.stop();
    clearTimeout(retry);
  };
}
