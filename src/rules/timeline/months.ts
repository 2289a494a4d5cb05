import type { Meal } from '@/types/journal';
import type { MealTime } from '@/types/records';
import { groupedBy } from '@/utils/collections';
import { dishRow, type JournalRow, mealRow } from '../meals/journalRows';
import { localDay } from '../meals/mealTime';

/** A month, as `YYYY-MM`, and how many entries have their own date in it. */
export interface MonthCount {
  month: string;
  entryCount: number;
}

const monthOf = (time: MealTime) => localDay(time).slice(0, 7);

export const lastDayOf = (month: string): string =>
  new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0))
    .toISOString()
    .slice(0, 10);

export const monthsOfYear = (year: string): string[] =>
  Array.from(
    { length: 12 },
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`,
  );

/** 29 February looks back to the 28th. */
export const yearBefore = (day: string): string =>
  `${Number(day.slice(0, 4)) - 1}${day.slice(4).replace('02-29', '02-28')}`;

/**
 * Meals, or for the grid their dishes, under one heading for each month up to `upTo`.
 * A meal that ran past the end of a month stays whole, under the month in which it began.
 */
export function timelineRows(
  meals: readonly Meal[],
  counts: readonly MonthCount[],
  { asDishes, upTo }: { asDishes?: boolean; upTo: string | null },
): JournalRow[] {
  const dated = asDishes
    ? meals
        .flatMap(meal => [...meal.dishes].reverse())
        .map(dish => ({ month: monthOf(dish), row: dishRow(dish) }))
    : meals.map(meal => ({
        month: monthOf(meal.dishes[0]),
        row: mealRow(meal),
      }));
  // Across the date line, a later meal can be in an earlier month.
  const byMonth = groupedBy(dated, ({ month }) => month);
  return counts.flatMap(count => {
    const rows =
      (!upTo || count.month <= upTo) &&
      byMonth.get(count.month)?.map(({ row }) => row);
    return rows
      ? [{ kind: 'month' as const, id: count.month, ...count }, ...rows]
      : [];
  });
}
