import { rollDishes } from '@/db/roll/dishes';
import { centralPosition, photosOf } from '@/rules/roll/grouping';
import { placeAroundThen } from '@/rules/roll/places';
import { dishWhen, inWords } from '@/rules/roll/wording';
import {
  giveOwnMeal,
  moveMeals,
  placeMeal,
  retimeMeal,
} from '@/services/roll/editMeals';
import { positionAtom } from '@/store/atoms/location';
import type { PlaceChoice } from '@/types/journal';
import type { RollDish, RollMeal } from '@/types/roll';
import { counted } from '@/utils/text';
import { usePlacePicker } from '../places/usePlacePicker';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { NOT_KEPT } from './useDishActions';

const LISTED_MEALS = 3;

const offerOf = (place: PlaceChoice, meals: RollMeal[]) => ({
  title: `Also at ${place.name}?`,
  message: `${counted(meals.length, 'other meal was', 'other meals were')} photographed at the same spot${
    meals.length > LISTED_MEALS
      ? ''
      : `, on ${inWords(meals.map(({ lead }) => dishWhen(lead)))}`
  }.`,
  verb: 'Use this place',
});

/** What the dishes of a meal share. Each verb stores its change at once. */
export function useMealActions(meal: RollMeal) {
  const core = useCore();
  const { attempt, confirm } = useFeedback();
  const pickPlace = usePlacePicker();

  async function choosePlace(only?: RollDish) {
    const { lead } = meal;
    const choice = await pickPlace({
      title: 'Where was it?',
      near:
        centralPosition(only?.photos ?? photosOf(meal)) ??
        lead.place ??
        placeAroundThen(lead, await rollDishes(core.journal)) ??
        core.store.get(positionAtom),
      current: lead.place,
    });
    if (!choice) {
      return;
    }
    const mealId = only ? await giveOwnMeal(core, only.id) : meal.id;
    const { place, alsoThere } = await placeMeal(core, mealId, choice);
    const others = alsoThere.filter(({ id }) => id !== meal.id);
    if (others.length && (await confirm(offerOf(place, others)))) {
      await moveMeals(
        core,
        others.map(({ id }) => id),
        place,
      );
    }
  }

  return {
    /** With `only`, that dish leaves the meal for the place chosen. */
    choosePlace: (only?: RollDish) =>
      attempt(NOT_KEPT, () => choosePlace(only)),
    acceptPlace: (place: PlaceChoice) =>
      attempt(NOT_KEPT, () => moveMeals(core, [meal.id], place)),
    setTime: (reading: string) =>
      attempt(NOT_KEPT, () => retimeMeal(core, meal.id, reading)),
  };
}
