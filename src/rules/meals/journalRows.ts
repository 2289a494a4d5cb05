import type { EntrySummary, Meal } from '@/types/journal';
import type { MonthCount } from '../timeline/months';

/** One row of the Journal. `EntryList` draws each kind. */
export type JournalRow = { id: string } & (
  | { kind: 'dish'; entry: EntrySummary }
  | { kind: 'meal'; meal: Meal }
  | ({ kind: 'month' } & MonthCount)
);

export const dishRow = (entry: EntrySummary): JournalRow => ({
  kind: 'dish',
  id: entry.id,
  entry,
});

/** A meal of one dish is just that dish. */
export const mealRow = (meal: Meal): JournalRow =>
  meal.dishes.length > 1
    ? { kind: 'meal', id: meal.id, meal }
    : dishRow(meal.dishes[0]);
