import { atom } from 'jotai/vanilla';
import type { CloudKind } from '@/types/cloud';
import type { SyncQuestion, SyncStatus } from '@/types/sync';
import { networkAtom } from './network';
import { preferencesAtom } from './preferences';

export const IDLE_STATUS: Omit<SyncStatus, 'account'> = {
  running: false,
  problem: null,
  progress: null,
  photoProgress: null,
  retryAt: null,
  failingSince: null,
};

export const syncStatusAtom = atom<SyncStatus>({
  ...IDLE_STATUS,
  account: null,
});

/** False until the sync that follows launch has ended. */
export const launchSyncDoneAtom = atom(false);

export const syncProblemAtom = atom(get => get(syncStatusAtom).problem);
export const syncAccountAtom = atom(get => get(syncStatusAtom).account);

/** Set to ask for a switch to that cloud. */
export const wantedCloudAtom = atom<CloudKind | null>(null);

export const syncQuestionAtom = atom(
  (get): SyncQuestion | 'undecided' | null => {
    const problem = get(syncProblemAtom);
    if (get(preferencesAtom).syncUndecided) {
      return 'undecided';
    }
    return problem === 'accountChanged' ||
      problem === 'cloudEmptied' ||
      problem === 'moved'
      ? problem
      : null;
  },
);

export const waitingForWifiAtom = atom(
  get => get(preferencesAtom).photosOnWifiOnly && !get(networkAtom).wifi,
);
