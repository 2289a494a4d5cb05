import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import { SECOND } from '@/constants/time';
import type { WatchLink } from '@/types/watch';
import { pause } from '@/utils/async';

const ACTIVATION_CHECKS = 5;

/**
 * The library activates the session when it loads and never says when that is done.
 * Until then it reports no watch app, and a context sent to it is lost.
 */
async function waitForActivation() {
  for (let check = 0; check < ACTIVATION_CHECKS; check++) {
    if (await getIsWatchAppInstalled()) {
      return;
    }
    await pause(SECOND);
  }
}

export function createApplePublisher(): WatchLink['publish'] {
  let latest: string | null = null;

  async function send() {
    if (await getIsWatchAppInstalled()) {
      updateApplicationContext({ list: latest });
    }
  }

  return async payload => {
    const isFirst = latest === null;
    latest = payload;
    if (isFirst) {
      watchEvents.on('installed', send);
      watchEvents.on('reachability', send);
      await waitForActivation();
    }
    await send();
  };
}
