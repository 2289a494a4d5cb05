import type { MealTime } from './records';

/** What a damaged file held that could not be read. */
export interface Loss {
  entries: number;
  places: number;
  photos: number;
  drafts: number;
  /** Records of any other kind. Some may have been deleted ones. */
  details: number;
}

export interface Salvage {
  /** Entries that were read whole. */
  whole: number;
  /** Entries of which only the dish, stars, time and place were left. */
  partial: number;
  partialIds: string[];
  lost: Loss;
  /** The file's list of its records was damaged as well as the records. */
  mayBeMore: boolean;
}

export type RecoveryReport = { seen: boolean } & (
  ({ cause: 'damaged' } & Salvage) | { cause: 'missing' | 'strayPhotos' }
);

export interface RecoveryStanding {
  report: RecoveryReport;
  entries: number;
  /** Of the partial entries, the latest that no backup, sync or edit has made good. */
  toCheck: (MealTime & { id: string; dishName: string })[];
  /** Photo files that no entry or draft has. */
  strayPhotos: number;
  damagedBytes: number;
}
