import { waitingMeals } from '@/db/import/waitingMeals';
import { shortened } from '@/rules/import/cellText';
import { rowFacts } from '@/rules/import/rowFacts';
import { countryAt } from '@/rules/places/borders';
import { customsOf } from '@/services/import/meals';
import type { Tip } from '@/types/tips';
import { useCore } from '../useCore';
import { useJournalQuery } from '../useQuery';

const SHOWN = { meals: 30, notes: 200 };

/** The first of the meals that wait on a tip, as its screen lists them. */
export function useWaitingMeals(tip: Tip) {
  const customs = customsOf(useCore());
  const near = tip.near && { ...tip.near, countryCode: countryAt(tip.near) };
  return useJournalQuery(waitingMeals, tip.id, SHOWN.meals).data?.map(meal => {
    const row = { ...meal, dish: null, isEaten: true };
    const facts = rowFacts({ row, place: null, near }, customs);
    return {
      id: meal.id,
      title: meal.dishName,
      facts: `${facts}\n${shortened(meal.notes, SHOWN.notes)}`.trim(),
    };
  });
}
