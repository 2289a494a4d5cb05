import type { DistanceUnit } from './geo';

export type Appearance = 'system' | 'light' | 'dark';

export interface Preferences {
  appearance: Appearance;
  distanceUnit: DistanceUnit;
  watchRadiusKm: number;
  journalLayout: 'list' | 'grid';
  hideCalories: boolean;
  lastCurrency: string | null;
  syncEnabled: boolean;
  photosOnWifiOnly: boolean;
  lastSyncAt: number | null;
}
