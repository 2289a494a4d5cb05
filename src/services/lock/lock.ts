import { MINUTE } from '@/constants/time';
import { lockedAtom, ownerPresentAtom } from '@/store/atoms/lock';
import { preferencesAtom } from '@/store/atoms/preferences';
import { ExplainedError } from '@/utils/errors';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import { updatePreferences } from '../preferences';
import { isOnOuting } from './outings';

type Host = Pick<Core, 'device' | 'store'>;

/** After this long the user may have gone on from the camera, and put the phone down. */
const LONGEST_OUTING = 5 * MINUTE;

/** A device with no passcode has no way to ask, and must not lock its owner out. */
const isOwner = async ({ device: { lock } }: Host, reason: string) =>
  !(await lock.hasPasscode()) || lock.verify(reason);

/** It never rejects: after a failure the journal stays locked, and the user can try again. */
export async function unlock(host: Host): Promise<void> {
  if (await isOwner(host, 'Unlock your journal').catch(logged('lock.verify'))) {
    host.store.set(ownerPresentAtom, true);
  }
}

/** Asks first either way, so that nobody turns on a lock that they cannot open. */
export async function setLock(host: Host, lockJournal: boolean): Promise<void> {
  if (lockJournal && !(await host.device.lock.hasPasscode())) {
    throw new ExplainedError('Set a passcode in this device’s Settings first.');
  }
  if (await isOwner(host, `Turn the lock ${lockJournal ? 'on' : 'off'}`)) {
    host.store.set(ownerPresentAtom, true);
    await updatePreferences(host, { lockJournal });
  }
}

/** Locks as the app leaves the screen, and asks once on each launch and return. Start it before the settings load. */
export function startLock(host: Host): void {
  const { device, store } = host;
  let left: { at: number; onOuting: boolean } | null = null;
  let isOn = false;
  const askIfLocked = () => store.get(lockedAtom) && unlock(host);

  store.sub(preferencesAtom, () => {
    if (store.get(preferencesAtom).lockJournal !== isOn) {
      isOn = !isOn;
      device.lock.hideInSwitcher(isOn).catch(logged('lock.hide'));
      askIfLocked();
    }
  });
  device.onBackground(() => {
    left = { at: device.clock.uptime(), onOuting: isOnOuting(device) };
    if (!left.onOuting) {
      store.set(ownerPresentAtom, false);
    }
  });
  device.onForeground(() => {
    if (
      left &&
      (!left.onOuting || device.clock.uptime() - left.at > LONGEST_OUTING)
    ) {
      store.set(ownerPresentAtom, false);
      askIfLocked();
    }
    left = null;
  });
}
