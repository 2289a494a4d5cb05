import { HOUR } from '@/constants/time';
import type { MealTime } from '@/types/records';
import { groupedBy } from '@/utils/collections';

/** A meal is the entries at one place with less than this between them. It is never stored. */
export const MEAL_GAP = 3 * HOUR;

export const withinOneMeal = (
  a: Pick<MealTime, 'eatenAt'>,
  b: Pick<MealTime, 'eatenAt'>,
): boolean => Math.abs(a.eatenAt - b.eatenAt) < MEAL_GAP;

/** Parts dishes into their meals, each in the order eaten. Dishes of one moment keep their order. */
export function mealsOf<Dish extends MealTime>(
  dishes: readonly Dish[],
  placeIdOf: (dish: Dish) => string,
): [Dish, ...Dish[]][] {
  const meals: [Dish, ...Dish[]][] = [];
  for (const atPlace of groupedBy(dishes, placeIdOf).values()) {
    let previous: Dish | undefined;
    for (const dish of atPlace.sort((a, b) => a.eatenAt - b.eatenAt)) {
      if (previous && withinOneMeal(previous, dish)) {
        meals.at(-1)?.push(dish);
      } else {
        meals.push([dish]);
      }
      previous = dish;
    }
  }
  return meals;
}
