import { atom } from 'jotai/vanilla';
import type { SyncStatus } from '@/types/sync';

export const syncStatusAtom = atom<SyncStatus>({
  activity: 'idle',
  problem: null,
  progress: null,
  retryAt: null,
  account: null,
});

/** Photos on screen that have no file yet. Sync fetches these first. */
export const wantedPhotosAtom = atom<readonly string[]>([]);
