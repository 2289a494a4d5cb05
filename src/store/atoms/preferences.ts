import { atom } from 'jotai/vanilla';
import { WATCH_RADIUS_KM } from '@/constants/limits';
import type { Preferences } from '@/types/preferences';

export const preferencesAtom = atom<Preferences>({
  appearance: 'system',
  distanceUnit: 'km',
  watchRadiusKm: WATCH_RADIUS_KM.initial,
  journalLayout: 'list',
  hideCalories: false,
  showYearAgo: true,
  yearAgoDismissedOn: null,
  showLocationNotice: true,
  lastCurrency: null,
  lockJournal: false,
  syncEnabled: true,
  syncUndecided: false,
  cloud: null,
  leftovers: [],
  photosOnWifiOnly: false,
  lastSyncAt: null,
});
