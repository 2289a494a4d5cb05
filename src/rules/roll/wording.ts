import { MAX_ROLL_PHOTOS } from '@/constants/roll';
import type { PickTally, RollDish } from '@/types/roll';
import { kcalLabel, mealClockLabel, mealDateLabel } from '@/rules/labels';
import { counted, countedEntries, dotted, grouped } from '@/utils/text';
import { isDated, stillNeeded } from './dishes';

const photosWere = (count: number) =>
  counted(count, 'photo was', 'photos were');

/** "a, b and c", without the blanks. */
export function inWords(items: readonly (string | null | false)[]): string {
  const words = items.filter(Boolean);
  return [words.slice(0, -1).join(', '), words.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

/** Accounts for every picked photo that is neither in a dish nor set aside. Blank when there is none. */
export function leftOutReport(tally: PickTally): string {
  const { known, unreadable, surplus, cancelled } = tally;
  return [
    known && `${photosWere(known)} already here or in your journal.`,
    unreadable && `${counted(unreadable, 'photo')} could not be read.`,
    surplus &&
      `You can review up to ${grouped(MAX_ROLL_PHOTOS)} at once, so ${photosWere(surplus)} left out. Save these, then pick the rest.`,
    cancelled && `You stopped, so ${photosWere(cancelled)} not added.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function saveLabel(ready: number, wanted: number): string {
  if (ready < wanted) {
    return `Save ${grouped(ready)} of ${grouped(wanted)}`;
  }
  return ready ? `Save ${countedEntries(ready)}` : 'Finish';
}

export const dishTitle = (dish: RollDish): string =>
  dish.dishName.trim() || 'Unnamed dish';

export const dishWhen = (dish: RollDish): string | null =>
  isDated(dish)
    ? `${mealDateLabel(dish.time)}, ${mealClockLabel(dish.time)}`
    : null;

export const estimateLabel = ({ calories }: RollDish): string =>
  calories && `${kcalLabel(Number(calories))} (estimate)`;

/** Says where the dish's name came from, unless the user chose it, and gives its estimate. */
export function dishNote(dish: RollDish, hideCalories: boolean): string {
  if (dish.dishSetBy === 'default') {
    return 'Looking for a suggestion…';
  }
  return dotted(
    dish.dishSetBy === 'photo' &&
      (dish.dishName ? 'Suggested' : 'Not sure what this is'),
    !hideCalories && estimateLabel(dish),
  );
}

/** Why a rated dish would not be saved. Empty stars speak for themselves. */
export function needsNote(dish: RollDish, now: number): string | null {
  const needs = inWords(stillNeeded(dish, now));
  return dish.rating && needs ? `Still needs ${needs}.` : null;
}
