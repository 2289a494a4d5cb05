import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { DishSuggestion, FoodGuess } from '@/types/food';
import type { MealTime } from '@/types/records';
import type { Roll, RollDish, RollMeal, RollPhoto } from '@/types/roll';
import { fitsLength, singleLine } from '@/utils/text';
import { isConfident, plausibleGuesses } from '../food/foodGuess';
import { blankForm } from '../editor/entryForm';
import { renamedDish, suggestedCalories } from '../editor/estimate';
import { isFutureMeal } from '../meals/mealTime';
import { oldestFirst } from './grouping';

/** A dish in a meal of its own. `now` is only where the date picker starts for undated photos. */
export function dishOfPhotos(
  ids: Pick<RollDish, 'id' | 'mealId'>,
  photos: RollPhoto[],
  now: MealTime,
): RollDish {
  const time = oldestFirst(photos)[0]?.time;
  return {
    ...blankForm(ids.id, time ?? now),
    mealId: ids.mealId,
    timeSetBy: time ? 'photo' : 'default',
    photos,
    dishSetBy: 'default',
    guesses: [],
    seenCalories: '',
    skipped: false,
  };
}

/** Puts a dish into the meal of another, with whatever the user corrected there. */
export function seatedWith(other: RollDish, dish: RollDish): RollDish {
  const { mealId, place, placeSetBy } = other;
  const { time, timeSetBy } =
    other.timeSetBy === 'user' || !isDated(dish) ? other : dish;
  return { ...dish, mealId, place, placeSetBy, time, timeSetBy };
}

export const isDated = (dish: RollDish) => dish.timeSetBy !== 'default';

/** What a dish needs before it can be saved, in words. */
export function stillNeeded(dish: RollDish, now: number): string[] {
  const name = singleLine(dish.dishName);
  return [
    !name && 'a name',
    !fitsLength(name, MAX_NAME_LENGTH) && 'a shorter name',
    !dish.place && 'a place',
    !isDated(dish) && 'a date',
    isFutureMeal(dish.time, now) && 'an earlier date',
    !dish.rating && 'a rating',
  ].filter(need => need !== false);
}

export const isReady = (dish: RollDish, now: number): boolean =>
  !dish.skipped && !stillNeeded(dish, now).length;

/** A meal that is still being read waits, or the next shot of a saved plate would be a second entry. */
export const dishesToSave = (
  { dishes, growingIds }: Pick<Roll, 'dishes' | 'growingIds'>,
  now: number,
) =>
  dishes.filter(
    dish => isReady(dish, now) && !growingIds.includes(dish.mealId),
  );

/** What a meal's own stars rate: its unrated dishes if it has several, or else all of them. */
export function ratedTogether(meal: RollMeal) {
  const wanted = meal.dishes.filter(dish => !dish.skipped);
  const unrated = wanted.filter(dish => !dish.rating);
  const dishes = unrated.length > 1 ? unrated : wanted;
  const [rating = null, ...others] = new Set(dishes.map(dish => dish.rating));
  const which = dishes.length < wanted.length ? 'the other' : 'all';
  return dishes.length > 1
    ? {
        dishes,
        label: `Rate ${which} ${dishes.length}`,
        rating: others.length ? null : rating,
      }
    : null;
}

const suggesting = ({ dish, kcal }: DishSuggestion) => ({
  dishName: dish,
  ...suggestedCalories(kcal),
});

const UNNAMED = suggesting({ dish: '', kcal: null });

/** A sure guess names the dish, unless the user has. Null is a model that failed. */
export const withGuess = (
  dish: RollDish,
  guess: FoodGuess | null,
): RollDish => ({
  ...dish,
  guesses: (guess ? plausibleGuesses(guess) : []).map(one => ({
    dish: one.dish,
    kcal: one.kcal,
  })),
  ...(dish.dishSetBy !== 'user' && {
    dishSetBy: 'photo',
    ...(guess && isConfident(guess) ? suggesting(guess) : UNNAMED),
  }),
});

export const withChosenGuess = (
  dish: RollDish,
  guess: DishSuggestion,
): RollDish => ({ ...dish, ...suggesting(guess), dishSetBy: 'user' });

export const withTypedName = (dish: RollDish, name: string): RollDish => ({
  ...dish,
  ...renamedDish(dish, name),
  dishSetBy: 'user',
});

/** A suggestion goes when the photo that it was made from does. */
export function withPhotos(dish: RollDish, photos: RollPhoto[]): RollDish {
  const keepsName =
    dish.dishSetBy === 'user' || photos[0]?.id === dish.photos[0]?.id;
  return keepsName
    ? { ...dish, photos }
    : { ...dish, ...UNNAMED, dishSetBy: 'default', guesses: [], photos };
}

export const hasUnseenCalories = (dish: RollDish): boolean =>
  !dish.skipped && !!dish.calories && dish.calories !== dish.seenCalories;

export const withoutCalories = (dish: RollDish): RollDish => ({
  ...dish,
  ...suggestedCalories(null),
});
