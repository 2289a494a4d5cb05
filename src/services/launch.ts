import { createStore } from 'jotai/vanilla';
import { DAY, SECOND } from '@/constants/time';
import { forgetOldSittings } from '@/db/sittings';
import type { Device } from '@/types/platform';
import { logError, logged } from '@/utils/log';
import { clearArchiveFiles } from './archive/workspace';
import { type Core, openCore } from './core';
import { locate } from './location';
import { sweepOrphanPhotos } from './photos/sweep';
import { startProblemLog } from './problemLog';
import { purgeExpired } from './purge';
import { startSync } from './sync/startSync';
import { clearStalePicks } from './roll/picks';
import { startWatchFeed } from './watch/feed';

const TIDY_DELAY = 5 * SECOND;

/** Tidies soon after launch, and at most daily after that. A failure waits for the next time. */
function startTidying(core: Core): void {
  const { clock, onForeground } = core.device;
  let due = 0;
  function tidy() {
    if (clock.now() >= due) {
      due = clock.now() + DAY;
      setTimeout(() => {
        purgeExpired(core).catch(logged('tidy.purge'));
        forgetOldSittings(core.journal, clock.now()).catch(
          logged('tidy.sittings'),
        );
        sweepOrphanPhotos(core).catch(logged('tidy.photos'));
      }, TIDY_DELAY);
    }
  }
  clearArchiveFiles(core.device).catch(logged('tidy.archive'));
  clearStalePicks(core).catch(logged('tidy.picks'));
  tidy();
  onForeground(tidy);
}

function startBackgroundWork(core: Core): Core {
  const updateLocation = () => locate(core, { ask: false });
  void updateLocation();
  core.device.onForeground(updateLocation);
  startSync(core);
  startWatchFeed(core);
  startTidying(core);
  return core;
}

function createLauncher(device: Device) {
  const store = createStore();
  startProblemLog({ device, store });
  let opening: Promise<Core> | null = null;
  function open() {
    opening ??= openCore(device, store).then(startBackgroundWork, error => {
      opening = null;
      logError('launch.open', error);
      throw error;
    });
    return opening;
  }
  return { store, open };
}

const launchers = new WeakMap<Device, ReturnType<typeof createLauncher>>();

/** One for each device, because Android mounts the app again when it remakes its activity. */
export function launcherOf(device: Device) {
  const launcher = launchers.get(device) ?? createLauncher(device);
  launchers.set(device, launcher);
  return launcher;
}
