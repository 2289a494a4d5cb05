import { useState } from 'react';
import { movedTo } from '@/rules/mealTime';
import { centralPosition } from '@/rules/roll/grouping';
import { withDish, withPhotos } from '@/rules/roll/meals';
import { suggestDishNames } from '@/services/entries/dishNames';
import { changeMeal, joinMeals, splitMeal } from '@/services/roll/editMeals';
import type { Point } from '@/types/geo';
import type { Rating } from '@/types/records';
import type { RollMeal, RollPhoto } from '@/types/roll';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { usePlacePicker } from '../places/usePlacePicker';
import { useJournalQuery } from '../useQuery';

const NOT_KEPT = 'That change could not be kept.';

/** Each verb stores its change at once, and says whether it could. */
export function useMealActions(meal: RollMeal) {
  const core = useCore();
  const { attempt } = useFeedback();
  const pickPlace = usePlacePicker();

  const change = (edit: (stored: RollMeal) => RollMeal) =>
    attempt(NOT_KEPT, () => changeMeal(core, meal.id, edit));
  const set = (fields: Partial<RollMeal>) =>
    change(stored => ({ ...stored, ...fields }));

  return {
    skip: (skipped: boolean) => set({ skipped }),
    rename: (dish: string) =>
      change(stored => withDish(stored, 'user', { dish, kcal: null })),
    setTime: (reading: string) =>
      set({
        time: movedTo(meal.time, reading, core.device.clock.utcOffsetAt),
        timeSetBy: 'user',
      }),
    /** The picker looks around `elsewhere` when the meal has no position of its own. */
    async choosePlace(elsewhere: Point | null) {
      const place = await pickPlace({
        title: 'Where was it?',
        near: centralPosition(meal.photos) ?? meal.place ?? elsewhere,
        current: meal.place,
      });
      return !!place && set({ place, placeSetBy: 'user' });
    },
    makeCover: (cover: RollPhoto) =>
      change(stored =>
        withPhotos(stored, [
          cover,
          ...stored.photos.filter(({ id }) => id !== cover.id),
        ]),
      ),
    split: (photoIds: string[][], options?: { skipped: boolean }) =>
      attempt(NOT_KEPT, () => splitMeal(core, meal.id, photoIds, options)),
    join: (first: RollMeal, second: RollMeal) =>
      attempt(NOT_KEPT, () => joinMeals(core, first.id, second.id)),
  };
}

/** Stars fill at the tap, because the write may be waiting behind photos. */
export function useMealRatings(stored: RollMeal[]) {
  const core = useCore();
  const { attempt } = useFeedback();
  const [tapped, setTapped] = useState<Record<string, Rating | null>>({});

  async function rate(id: string, rating: Rating) {
    setTapped(others => ({ ...others, [id]: rating }));
    const store = () => changeMeal(core, id, meal => ({ ...meal, rating }));
    if (!(await attempt(NOT_KEPT, store))) {
      setTapped(others => ({ ...others, [id]: null }));
    }
  }

  const meals = stored.map(meal => ({
    ...meal,
    rating: tapped[meal.id] ?? meal.rating,
  }));
  return { meals, rate };
}

export const useDishCompletions = (meal: RollMeal, typed: string) =>
  useJournalQuery(suggestDishNames, typed, meal.place?.placeId ?? null).data ??
  [];
