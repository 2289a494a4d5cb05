import type { EntrySummary } from '@/types/journal';
import type { MealTime } from '@/types/records';
import { groupedBy, uniqueBy } from '@/utils/collections';
import { priceLabel } from '@/rules/labels';
import { listed } from '@/utils/text';
import { wallClock } from './mealTime';

/** Each lasts from its hour until the one before it in the list. */
const OCCASIONS: [hour: number, name: string][] = [
  [18, 'Dinner'],
  [16, 'Afternoon'],
  [11, 'Lunch'],
  [5, 'Breakfast'],
];

export function occasionOf(time: MealTime): string {
  const hour = Number(wallClock(time).slice(11, 13));
  return OCCASIONS.find(([from]) => hour >= from)?.[1] ?? 'Late night';
}

/** "Ana", "Ana and Rui", "Ana, Rui and Eva", "Ana, Rui and 2 others". */
export function companyLabel(names: readonly string[]): string {
  const shown =
    names.length > 3
      ? [...names.slice(0, 2), `${names.length - 2} others`]
      : names;
  return listed(shown);
}

export const companyAt = (dishes: readonly EntrySummary[]): string =>
  companyLabel(
    uniqueBy(
      dishes.flatMap(dish => dish.people),
      person => person.key,
    ).map(person => person.name),
  );

/** "€41.50", or "€12.00 + US$5.00": different currencies are never added up. `note` says if prices are missing. */
export function mealTotal({
  dishes,
}: {
  dishes: readonly Pick<EntrySummary, 'priceAmount' | 'currency'>[];
}) {
  const priced = dishes.filter(dish => dish.priceAmount !== null);
  const paid = priced.filter(dish => dish.priceAmount);
  const sums = [...groupedBy(paid, dish => dish.currency)].map(
    ([currency, group]) =>
      priceLabel(
        group.reduce((sum, dish) => sum + (dish.priceAmount ?? 0), 0),
        currency,
      ),
  );
  return priced.length
    ? {
        text: sums.join(' + ') || priceLabel(0, null),
        note:
          priced.length < dishes.length
            ? `for ${priced.length} of ${dishes.length}`
            : null,
      }
    : null;
}
