import type { Point } from './geo';
import type { Photo, PlaceChoice } from './journal';
import type { PhotoSource } from './photos';
import type { PositionFix } from './platform';
import type { CaloriesSource, MealTime, Rating } from './records';

/** Who set a value. A photo may replace a default; nothing replaces the user's choice. */
export type SetBy = 'default' | 'photo' | 'user';

export interface EntryValues {
  dishName: string;
  rating: Rating | null;
  notes: string;
  tagNames: string[];
  companions: string[];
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
  /** `table` is the time of another dish of the meal. */
  timeSetBy: SetBy | 'table';
  placeSetBy: SetBy;
  /** Whether the user has seen the saved places under a new pin, and wants the pin. */
  pinConfirmed: boolean;
  /** While it holds, the company is that of the meal that the dish joins. */
  keepsCompany: boolean;
  /** When a new entry was begun, and where the phone was. */
  begun: MealTime;
  fix: PositionFix | null;
  /** In the order that their photos were added. */
  clues: PhotoClue[];
  arriving: Arrivals | null;
  /** Suggested calories and the name that they were for, once that has been retyped. */
  estimate: Pick<EntryValues, 'dishName' | 'calories'> | null;
}

/** The form in the editor. It may change at any moment, so read it again after waiting. */
export interface OpenForm {
  read(): EntryForm;
  change(changes: Partial<EntryForm>): void;
}

/** Photos on their way into the form. */
export interface Arrivals {
  source: PhotoSource;
  /** Names in the cache's `picked` folder; null while the picker or camera is open. */
  files: string[] | null;
}

export interface PhotoClue extends Omit<PhotoOrigin, 'fingerprint'> {
  photoId: string;
}

/** What a new dish takes from the last one of the meal that it joins. */
export type Table = Pick<
  EntryValues,
  'dishName' | 'currency' | 'companions' | 'tagNames'
> & { isUnnamed: boolean };

/** A dish's time and place and, if this phone logged it lately, where the phone then was. */
export interface Sitting {
  eatenAt: number;
  place: Point & { id: string };
  fix: Omit<PositionFix, 'takenAt'> | null;
}

/**
 * `open` is in the editor now, so one found at launch was interrupted.
 * `kept` waits in the Journal, and `roll` in "Add from photos".
 */
export type DraftState = 'open' | 'kept' | 'roll';

/** A place's or tip's form, with what it takes to open it. */
export type PlaceFormTarget =
  | { kind: 'edit' | 'note'; placeId: string }
  | { kind: 'wish'; place: PlaceChoice }
  | { kind: 'tip'; tipId: string | null };

/** What is typed in such a form. Only one is open at a time. */
export interface PlaceDraft {
  target: PlaceFormTarget;
  values: { tagNames: string[]; original?: { tagNames: string[] } | null };
  /** By name key, the ids that its tags had when it was stored. */
  tagIds?: Record<string, string>;
}

/** What a picked original says about itself. */
export interface PhotoOrigin {
  time: MealTime | null;
  position: Point | null;
  fingerprint: string;
}
