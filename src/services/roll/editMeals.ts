import {
  dishesOfMeal,
  placesOfOtherMeals,
  putDishes,
  rollDishes,
} from '@/db/roll/dishes';
import { movedTo } from '@/rules/meals/mealTime';
import { isDroppedPin } from '@/rules/places/placeIdentity';
import { mealsOf } from '@/rules/roll/grouping';
import { mayHaveBeenAt } from '@/rules/roll/places';
import { findSamePlace } from '@/rules/places/samePlace';
import { offsetAtPlace } from '@/rules/places/timeZones';
import { reviewQueueAtom } from '@/store/atoms/roll';
import type { PlaceChoice } from '@/types/journal';
import type { RollDish, RollMeal } from '@/types/roll';
import type { Core } from '../core';
import { changeDish } from './editDishes';

/** Changes every dish of these meals, as they are now stored. */
const changeMeals = (
  core: Core,
  mealIds: readonly string[],
  change: (dish: RollDish, meal: RollMeal) => RollDish,
) =>
  core.store.get(reviewQueueAtom)(() =>
    core.journal.write(async writer => {
      for (const id of mealIds) {
        for (const meal of mealsOf(await dishesOfMeal(writer, id))) {
          await putDishes(
            writer,
            meal.dishes.map(dish => change(dish, meal)),
          );
        }
      }
    }),
  );

/** The meal starts at `reading`, and its dishes keep the pauses between them. */
export const retimeMeal = (core: Core, mealId: string, reading: string) =>
  changeMeals(core, [mealId], (dish, { lead }) => {
    const zone = offsetAtPlace(core.device.clock, lead.place);
    const { eatenAt, utcOffset } = movedTo(lead.time, reading, zone);
    const pause = dish.time.eatenAt - lead.time.eatenAt;
    const time = { eatenAt: eatenAt + pause, utcOffset };
    return { ...dish, time, timeSetBy: 'user' };
  });

export const moveMeals = (
  core: Core,
  mealIds: readonly string[],
  place: PlaceChoice,
) =>
  changeMeals(core, mealIds, dish => ({ ...dish, place, placeSetBy: 'user' }));

/**
 * Gives a meal the place that the user chose. A pin named as another meal's place is that place.
 * Gives it back with the meals that may have been there too.
 */
export async function placeMeal(
  core: Core,
  mealId: string,
  choice: PlaceChoice,
) {
  const others = await placesOfOtherMeals(core.journal, mealId);
  const named = others.filter(other => other.name);
  const place =
    (choice.name && isDroppedPin(choice) && findSamePlace(choice, named)) ||
    choice;
  await moveMeals(core, [mealId], place);
  const meals = mealsOf(await rollDishes(core.journal));
  return {
    place,
    alsoThere: meals.filter(
      meal => !meal.lead.skipped && mayHaveBeenAt(meal, place),
    ),
  };
}

/** Takes a dish out of its meal, and gives the id of its new one. */
export async function giveOwnMeal(core: Core, dishId: string) {
  const mealId = core.device.newId();
  await changeDish(core, dishId, dish => ({ ...dish, mealId }));
  return mealId;
}
