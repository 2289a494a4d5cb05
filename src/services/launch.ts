import { createStore } from 'jotai/vanilla';
import { DAY, SECOND } from '@/constants/time';
import { forgetOldSittings } from '@/db/editor/sittings';
import { hasRecords } from '@/db/sync/counts';
import { firstScreenDrawnAtom } from '@/store/atoms/launch';
import type { Device } from '@/types/platform';
import { logError, logged } from '@/utils/log';
import { followRegion } from '@/utils/region';
import { clearArchiveFiles } from './archive/workspace';
import type { Core } from './core';
import { locate } from './location';
import { startLock, unlock } from './lock/lock';
import { countingOutings } from './lock/outings';
import { sweepOrphanPhotos } from './photos/sweep';
import { startFindingTowns } from './places/towns';
import { startProblemLog } from './problemLog';
import { purgeExpired } from './purge';
import { claimPhotoFolder } from './recovery/photoFolder';
import { openRepaired, watchForDamage } from './recovery/repair';
import { startSync } from './sync/startSync';
import { clearStalePicks } from './roll/picks';
import { keepFiltersOnTags } from './tags/followTags';
import { startWatchFeed } from './watch/feed';

const LONGEST_LAUNCH = 2 * SECOND;
const TIDY_DELAY = 5 * SECOND;

/** Tidies soon after launch, and purges at most daily after that. A failure waits for the next time. */
function startTidying(core: Core): void {
  const { clock, onForeground } = core.device;
  let due = 0;
  function purgeIfDue() {
    if (clock.uptime() >= due) {
      due = clock.uptime() + DAY;
      setTimeout(() => {
        purgeExpired(core).catch(logged('tidy.purge'));
        forgetOldSittings(core.journal, clock.now()).catch(
          logged('tidy.sittings'),
        );
      }, TIDY_DELAY);
    }
  }
  clearArchiveFiles(core.device).catch(logged('tidy.archive'));
  clearStalePicks(core).catch(logged('tidy.picks'));
  setTimeout(
    () => sweepOrphanPhotos(core).catch(logged('tidy.photos')),
    TIDY_DELAY,
  );
  purgeIfDue();
  onForeground(purgeIfDue);
}

function afterFirstScreen({ store, journal }: Core, work: () => void) {
  const stop = store.sub(firstScreenDrawnAtom, () => {
    stop();
    work();
  });
  const stopWaiting = () => store.set(firstScreenDrawnAtom, true);
  setTimeout(stopWaiting, LONGEST_LAUNCH);
  // An empty journal's first screen depends on this work.
  hasRecords(journal.reader(new Set())).then(
    has => has || stopWaiting(),
    stopWaiting,
  );
}

function startBackgroundWork(core: Core): Core {
  const updateLocation = () => locate(core, { ask: false });
  void updateLocation();
  core.device.onForeground(updateLocation);
  watchForDamage(core);
  afterFirstScreen(core, () => {
    // Sync comes second, or it would fill a missing journal before that was noticed.
    void claimPhotoFolder(core)
      .catch(logged('launch.photoFolder'))
      .then(() => startSync(core));
    startWatchFeed(core);
    startFindingTowns(core);
  });
  keepFiltersOnTags(core);
  startTidying(core);
  return core;
}

function createLauncher(host: Device) {
  const device = countingOutings(host);
  const store = createStore();
  followRegion(device.region.formats);
  startLock({ device, store });
  startProblemLog({ device, store });
  let opening: Promise<Core> | null = null;
  function open() {
    opening ??= openRepaired({ device, store }).then(
      startBackgroundWork,
      error => {
        opening = null;
        logError('launch.open', error);
        throw error;
      },
    );
    return opening;
  }
  // The journal opens while the app mounts. A failure is logged, and `useLaunch` meets it again.
  open().catch(() => undefined);
  return { store, open, unlock: () => unlock({ device, store }) };
}

const launchers = new WeakMap<Device, ReturnType<typeof createLauncher>>();

/** One for each device, because Android mounts the app again when it remakes its activity. */
export function launcherOf(device: Device) {
  const launcher = launchers.get(device) ?? createLauncher(device);
  launchers.set(device, launcher);
  return launcher;
}
