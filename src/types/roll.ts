import type { EntryForm, PhotoOrigin, SetBy } from './drafts';
import type { Photo } from './journal';

/** It keeps its own time and position, for when its meal is split. */
export type RollPhoto = Photo & Pick<PhotoOrigin, 'time' | 'position'>;

/** A draft made by "Add from photos". While `timeSetBy` is `default` it has no date. */
export interface RollMeal extends EntryForm {
  photos: RollPhoto[];
  /** `photo` once the cover has been looked at, even if that gave no name. */
  dishSetBy: SetBy;
  /** A skipped meal can be brought back until the roll is saved. */
  skipped: boolean;
}

/** What became of a picked photo. A `known` one is already in the journal or a draft. */
export type PickFate =
  'waiting' | 'added' | 'known' | 'unreadable' | 'surplus' | 'cancelled';

export type PickTally = Partial<Record<PickFate, number>>;

export interface Roll {
  meals: RollMeal[];
  tally: PickTally;
}
