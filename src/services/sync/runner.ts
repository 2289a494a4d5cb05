import type { Journal } from '@/db/journal';
import { preferencesAtom } from '@/store/atoms/preferences';
import { syncStatusAtom } from '@/store/atoms/sync';
import type { SyncStatus } from '@/types/sync';
import { createQueue } from '@/utils/async';
import type { Core } from '../core';

function createRunner() {
  const queue = createQueue();
  const runner = {
    stopped: false,
    /** Tasks that are waiting for their turn. */
    waiting: 0,
    /** The sync among them. */
    next: null as Promise<void> | null,
    /** Photos that a screen has lately tried to show, the latest first. */
    wantedPhotos: [] as string[],
    /** All work with the cloud takes turns. */
    inTurn<T>(task: () => Promise<T>): Promise<T> {
      runner.waiting += 1;
      return queue(() => {
        runner.waiting -= 1;
        return task();
      });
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

/** Long work asks this between files, so that turning sync off takes effect at once. */
export const isSyncOn = (core: Core): boolean =>
  core.store.get(preferencesAtom).syncEnabled && !runnerOf(core).stopped;

export const reportStatus = ({ store }: Core, changes: Partial<SyncStatus>) =>
  store.set(syncStatusAtom, status => ({ ...status, ...changes }));
