import type { EntryForm } from '@/types/drafts';
import { dishKey } from '../search/searchText';

type Estimated = Pick<
  EntryForm,
  'dishName' | 'calories' | 'caloriesSource' | 'estimate'
>;

/** Fills the calories with a suggestion, or clears them. */
export const suggestedCalories = (
  kcal: number | null,
): Omit<Estimated, 'dishName'> => ({
  calories: String(kcal ?? ''),
  caloriesSource: kcal === null ? 'none' : 'suggested',
  estimate: null,
});

/** Suggested calories belong to the name that they were suggested for, and come back with it. */
export function renamedDish(
  form: Estimated,
  dishName: string,
): Partial<Estimated> {
  if (form.caloriesSource !== 'suggested') {
    return { dishName };
  }
  const estimate = form.estimate ?? {
    dishName: form.dishName,
    calories: form.calories,
  };
  const same = dishKey(dishName.trim()) === dishKey(estimate.dishName.trim());
  return { dishName, estimate, calories: same ? estimate.calories : '' };
}
