import type { CloudKind, LeftoverCopy } from './cloud';
import type { DistanceUnit } from './geo';

export type Appearance = 'system' | 'light' | 'dark';

export interface Preferences {
  appearance: Appearance;
  distanceUnit: DistanceUnit;
  watchRadiusKm: number;
  journalLayout: 'list' | 'grid';
  hideCalories: boolean;
  showYearAgo: boolean;
  yearAgoDismissedOn: string | null;
  showLocationNotice: boolean;
  lastCurrency: string | null;
  lockJournal: boolean;
  syncEnabled: boolean;
  /** The journal came without its settings, so sync is off until the user says. */
  syncUndecided: boolean;
  /** Null for the platform's own. */
  cloud: CloudKind | null;
  leftovers: LeftoverCopy[];
  photosOnWifiOnly: boolean;
  lastSyncAt: number | null;
}
