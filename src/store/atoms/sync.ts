import { atom } from 'jotai/vanilla';
import type { SyncStatus } from '@/types/sync';
import { networkAtom } from './network';
import { preferencesAtom } from './preferences';

export const syncStatusAtom = atom<SyncStatus>({
  running: false,
  problem: null,
  progress: null,
  photoProgress: null,
  retryAt: null,
  account: null,
});

export const syncQuestionAtom = atom(get => {
  const { problem } = get(syncStatusAtom);
  return problem === 'accountChanged' || problem === 'cloudEmptied'
    ? problem
    : null;
});

export const waitingForWifiAtom = atom(
  get => get(preferencesAtom).photosOnWifiOnly && !get(networkAtom).wifi,
);
