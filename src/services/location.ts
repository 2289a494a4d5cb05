import { SECOND } from '@/constants/time';
import { isRealPosition } from '@/rules/geo';
import { locationAccessAtom, positionAtom } from '@/store/atoms/location';
import type { PositionFix } from '@/types/platform';
import { withTimeout } from '@/utils/async';
import { logError, logged } from '@/utils/log';
import type { Core } from './core';

const FIX_TIMEOUT = 15 * SECOND;

/**
 * Brings the location atoms up to date: the last known position at once, then a
 * fresh one. Gives the newest fix, and never rejects. `ask` allows the system prompt.
 */
export async function locate(
  { device: { location }, store }: Core,
  { ask }: { ask: boolean },
): Promise<PositionFix | null> {
  const keepNewer = (fix: PositionFix | null) => {
    const known = store.get(positionAtom);
    if (fix && isRealPosition(fix) && fix.takenAt >= (known?.takenAt ?? 0)) {
      store.set(positionAtom, fix);
    }
  };
  try {
    let access = await location.access();
    if (access === 'undetermined' && ask) {
      access = await location.requestAccess();
    }
    store.set(locationAccessAtom, access);
    if (access === 'granted') {
      location.lastKnown().then(keepNewer, logged('location.lastKnown'));
      keepNewer(await withTimeout(location.current(), FIX_TIMEOUT));
    } else {
      store.set(positionAtom, null);
    }
  } catch (error) {
    // No fix is an ordinary state, and every screen works without one.
    logError('location.fix', error);
  }
  return store.get(positionAtom);
}
