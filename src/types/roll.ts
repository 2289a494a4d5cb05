import type { EntryForm, PhotoOrigin, SetBy } from './drafts';
import type { DishSuggestion } from './food';
import type { Photo } from './journal';

/** It keeps its own time and position, for when its dish is split. */
export type RollPhoto = Photo & Pick<PhotoOrigin, 'time' | 'position'>;

/** A draft made by "Add from photos". While `timeSetBy` is `default` it has no date. */
export interface RollDish extends EntryForm {
  /** The dishes of a meal share their place, and move in time together. */
  mealId: string;
  photos: RollPhoto[];
  timeSetBy: SetBy;
  /** `photo` once the cover has been looked at, even if that gave no name. */
  dishSetBy: SetBy;
  /** For the cover, best first. */
  guesses: DishSuggestion[];
  /** The estimate that was last on screen. No other is saved. */
  seenCalories: string;
  /** A skipped dish can be brought back until the roll is saved. */
  skipped: boolean;
}

export interface RollMeal {
  id: string;
  /** In the order that they were photographed. */
  dishes: RollDish[];
  /** The first that is not skipped, which stands for the meal's place and time. */
  lead: RollDish;
}

/**
 * What became of a picked photo. A `known` one is already in the journal or a
 * draft. One that is `aside` showed no food, and can be brought back.
 */
export type PickFate =
  | 'waiting'
  | 'added'
  | 'aside'
  | 'known'
  | 'unreadable'
  | 'surplus'
  | 'cancelled';

export type PickTally = Partial<Record<PickFate, number>>;

export interface Roll {
  dishes: RollDish[];
  tally: PickTally;
  /** Meals to which a photo that is still waiting may belong. */
  growingIds: string[];
  /** For every entry of the roll. */
  tagNames: string[];
}
