import type { Point } from './geo';
import type { Photo, PlaceChoice } from './journal';
import type { CaloriesSource, MealTime, Rating } from './records';

/** Who set a value. A photo may replace a default; nothing replaces the user's choice. */
export type SetBy = 'default' | 'photo' | 'user';

export interface EntryValues {
  dishName: string;
  rating: Rating | null;
  notes: string;
  tagNames: string[];
  price: string;
  /** Null follows the place's country. */
  currency: string | null;
  calories: string;
  caloriesSource: CaloriesSource;
  time: MealTime;
  place: PlaceChoice | null;
  photos: Photo[];
}

/** An entry as the editor holds it and a draft stores it. */
export interface EntryForm extends EntryValues {
  /** Of the entry, and of its draft. */
  id: string;
  /** What an edit began from. Null for a new entry. */
  original: EntryValues | null;
  tagText: string;
  timeSetBy: SetBy;
  placeSetBy: SetBy;
}

/**
 * `open` is in the editor now, so one found at launch was interrupted.
 * `kept` waits in the Journal, and `trip` in "Add from photos".
 */
export type DraftState = 'open' | 'kept' | 'trip';

/** What a picked original says about itself. */
export interface PhotoOrigin {
  time: MealTime | null;
  position: Point | null;
  fingerprint: string;
}
