import { MAX_ROLL_PHOTOS } from '@/constants/roll';
import type { PickTally, RollMeal } from '@/types/roll';
import { kcalLabel, mealClockLabel, mealDateLabel } from '@/utils/format';
import { counted, dotted } from '@/utils/text';
import { isDated, stillNeeded } from './meals';

const photosWere = (count: number) =>
  counted(count, 'photo was', 'photos were');

/** Accounts for every picked photo that is in no meal. Blank when there is none. */
export function leftOutReport(tally: PickTally): string {
  const { known, unreadable, surplus, cancelled } = tally;
  return [
    known && `${photosWere(known)} already in your journal or drafts.`,
    unreadable && `${counted(unreadable, 'photo')} could not be read.`,
    surplus &&
      `You can add up to ${MAX_ROLL_PHOTOS} at once, so ${photosWere(surplus)} left out.`,
    cancelled && `You cancelled, so ${photosWere(cancelled)} not added.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export const mealTitle = (meal: RollMeal): string =>
  meal.dishName.trim() || 'Unnamed dish';

export const mealWhen = (meal: RollMeal): string | null =>
  isDated(meal)
    ? `${mealDateLabel(meal.time)}, ${mealClockLabel(meal.time)}`
    : null;

export const mealWhere = ({ place, placeSetBy }: RollMeal): string | null =>
  place &&
  (place.name ||
    (placeSetBy === 'user' ? 'Dropped pin' : 'Pin from the photo'));

/** Says where the dish's name came from, unless the user typed it. */
export function dishNote({ dishSetBy, dishName, calories }: RollMeal) {
  if (dishSetBy === 'photo') {
    return dishName
      ? dotted('Suggested', calories && `about ${kcalLabel(Number(calories))}`)
      : 'Not sure what this is';
  }
  return dishSetBy === 'default' ? 'Looking for a suggestion…' : null;
}

/** Why a rated meal would not be saved. Empty stars speak for themselves. */
export function needsNote(meal: RollMeal): string | null {
  const needs = stillNeeded(meal).join(', ');
  return meal.rating && needs
    ? `Still needs ${needs.replace(/, (?!.*,)/, ' and ')}.`
    : null;
}
