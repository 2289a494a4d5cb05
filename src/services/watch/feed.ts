import { atom } from 'jotai/vanilla';
import { SECOND } from '@/constants/time';
import { metresBetween } from '@/rules/geo';
import { positionAtom } from '@/store/atoms/location';
import { preferencesAtom } from '@/store/atoms/preferences';
import type { Point } from '@/types/geo';
import type { Device, Unsubscribe } from '@/types/platform';
import type { WatchList, WatchPlace } from '@/types/watch';
import { createQueue } from '@/utils/async';
import { logError } from '@/utils/log';
import type { Core } from '../core';
import { locate } from '../location';
import { whenQuiet } from '../whenQuiet';
import { choosePlaces } from './choosePlaces';

const VERSION_KEY = 'watchListVersion';
/** The screens load first, and a burst of changes makes one list. */
const QUIET_TIME = SECOND;
const TRAVEL_METRES = 250;

const watchSettingsAtom = atom(get => {
  const { watchRadiusKm, distanceUnit } = get(preferencesAtom);
  return `${watchRadiusKm} ${distanceUnit}`;
});

/** A time, so that a new phone outranks the old one; never lower, even if the clock goes back. */
async function nextVersion({ settings, clock }: Device): Promise<number> {
  const previous = Number(await settings.getItem(VERSION_KEY)) || 0;
  const version = Math.max(clock.now(), previous + 1);
  await settings.setItem(VERSION_KEY, String(version));
  return version;
}

/** An order that does not depend on the phone's position, so moving alone sends nothing. */
const byName = (a: WatchPlace, b: WatchPlace) =>
  Number(a.name > b.name) - Number(a.name < b.name) ||
  a.lat - b.lat ||
  a.lng - b.lng;

/** Keeps the watch's list of favourites up to date until it is stopped. */
export function startWatchFeed(core: Core): Unsubscribe {
  const { device, journal, store } = core;
  const inTurn = createQueue();
  let sent: string | null = null;
  let failed = false;
  let stopped = false;
  /** Whether the list depends on where the phone is, because some favourites were left off. */
  let following = false;
  let chosenAt: Point | null = null;

  async function publish() {
    chosenAt = store.get(positionAtom);
    const { places, allFit } = await choosePlaces(core, chosenAt);
    if (!allFit && !following) {
      void locate(core, { ask: false });
    }
    following = !allFit;
    followPhone();

    const { watchRadiusKm: radiusKm, distanceUnit: unit } =
      store.get(preferencesAtom);
    const content = { radiusKm, unit, places: places.sort(byName) };
    const text = JSON.stringify(content);
    if (text !== sent) {
      const version = await nextVersion(device);
      const list: WatchList = { format: 1, version, ...content };
      // A send that fails may still have arrived, so the last list no longer counts.
      sent = null;
      await device.watch.publish(JSON.stringify(list));
      sent = text;
    }
  }

  const soon = whenQuiet(device, QUIET_TIME, () =>
    inTurn(publish).catch(error => {
      logError('watch.publish', error);
      failed = true;
    }),
  );

  function schedule() {
    failed = false;
    soon.request();
  }

  function followPhone() {
    const position = store.get(positionAtom);
    const moved =
      position &&
      (!chosenAt || metresBetween(chosenAt, position) >= TRAVEL_METRES);
    if (following && moved && !stopped) {
      schedule();
    }
  }

  const subscriptions = [
    journal.subscribe(schedule),
    store.sub(watchSettingsAtom, schedule),
    store.sub(positionAtom, followPhone),
    device.onForeground(() => {
      if (following) {
        void locate(core, { ask: false });
      }
      if (failed) {
        schedule();
      }
    }),
  ];
  schedule();

  return () => {
    stopped = true;
    soon.stop();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
