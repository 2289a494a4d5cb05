import type { Point } from './geo';
import type { Photo, PlaceChoice } from './journal';
import type { CaloriesSource, MealTime, Rating } from './records';

/** Who set a value. A photo may replace a default; nothing replaces the user's choice. */
export type SetBy = 'default' | 'photo' | 'user';

/** An entry as the editor holds it and a draft stores it. */
export interface EntryForm {
  /** Of the entry, and of its draft. */
  id: string;
  isEdit: boolean;
  dishName: string;
  rating: Rating | null;
  notes: string;
  tagNames: string[];
  tagText: string;
  price: string;
  /** Null follows the place's country. */
  currency: string | null;
  calories: string;
  caloriesSource: CaloriesSource;
  time: MealTime;
  timeSetBy: SetBy;
  place: PlaceChoice | null;
  placeSetBy: SetBy;
  photos: Photo[];
  startingPhotoIds: string[];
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
