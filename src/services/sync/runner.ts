import type { Journal } from '@/db/journal';
import { cloudOfKind } from '@/rules/sync/clouds';
import { preferencesAtom } from '@/store/atoms/preferences';
import { syncStatusAtom } from '@/store/atoms/sync';
import type { Cloud, CloudFiles } from '@/types/cloud';
import type { SyncStatus } from '@/types/sync';
import { createQueue, stopIfCancelled, unlessCancelled } from '@/utils/async';
import type { Core } from '../core';

/** All work with the cloud takes turns. */
function createRunner() {
  const queue = createQueue();

  function take<T>(
    kind: 'sync' | 'errand',
    task: () => Promise<T>,
    signal?: AbortSignal,
  ): Promise<T> {
    runner.waiting[kind] += 1;
    return queue(async () => {
      runner.waiting[kind] -= 1;
      stopIfCancelled(signal);
      const controller = new AbortController();
      const end = () => controller.abort();
      runner.turn = { kind, end, signal: controller.signal };
      signal?.addEventListener('abort', end);
      try {
        return await task();
      } finally {
        runner.turn = null;
        signal?.removeEventListener('abort', end);
      }
    });
  }

  const runner = {
    stopped: false,
    waiting: { sync: 0, errand: 0 },
    /** Ending a turn cancels its calls to the cloud, at once. */
    turn: null as { kind: string; signal: AbortSignal; end(): void } | null,
    /** The sync that is waiting for its turn. */
    next: null as Promise<void> | null,
    /** When a sync last moved anything, or else the first one ran. */
    progressAt: null as number | null,
    photosMoved: 0,
    /** Photos that a screen has lately tried to show, the latest first. */
    wantedPhotos: [] as string[],
    sync: <T>(task: () => Promise<T>) => take('sync', task),
    /** For what the user waits for. It ends the turn under way, which may be hanging. */
    errand<T>(task: () => Promise<T>, signal?: AbortSignal): Promise<T> {
      runner.turn?.end();
      return take('errand', task, signal);
    },
  };
  return runner;
}

const runners = new WeakMap<Journal, ReturnType<typeof createRunner>>();

export function runnerOf({ journal }: Core) {
  const runner = runners.get(journal) ?? createRunner();
  runners.set(journal, runner);
  return runner;
}

export const chosenCloud = ({ device, store }: Core): Cloud =>
  cloudOfKind(device, store.get(preferencesAtom).cloud);

/** Calls the cloud, and stops waiting for it when the turn is ended. */
export async function callCloud<T>(
  core: Core,
  call: (signal?: AbortSignal) => Promise<T>,
): Promise<T> {
  const signal = runnerOf(core).turn?.signal;
  stopIfCancelled(signal);
  return unlessCancelled(call(signal), signal);
}

/** A cloud's files, each call made through `callCloud`. */
export function cloudFiles(
  core: Core,
  { batches, photos } = chosenCloud(core),
): CloudFiles {
  const verbsOf = (store: CloudFiles['batches' | 'photos']) => ({
    list: (names?: readonly string[]) =>
      callCloud(core, signal => store.list(names, signal)),
    write: (name: string, content: string) =>
      callCloud(core, signal => store.write(name, content, signal)),
    remove: (id: string) => callCloud(core, signal => store.remove(id, signal)),
  });
  return {
    batches: {
      ...verbsOf(batches),
      read: id => callCloud(core, signal => batches.read(id, signal)),
    },
    photos: {
      ...verbsOf(photos),
      read: (id, uri) =>
        callCloud(core, signal => photos.read(id, uri, signal)),
      dropMirrors: ids =>
        callCloud(core, async () => photos.dropMirrors?.(ids)),
    },
  };
}

export const isSyncOn = (core: Core): boolean =>
  core.store.get(preferencesAtom).syncEnabled && !runnerOf(core).stopped;

export const reportStatus = ({ store }: Core, changes: Partial<SyncStatus>) =>
  store.set(syncStatusAtom, status => ({ ...status, ...changes }));
