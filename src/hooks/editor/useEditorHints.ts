import { useWatch } from 'react-hook-form';
import { dishesAt } from '@/db/dishes';
import { currencyOfForm } from '@/services/entries/currency';
import { suggestDishNames } from '@/services/entries/dishNames';
import { caloriesFor } from '@/services/food/dishTable';
import type { EntryForm } from '@/types/drafts';
import { useCoreQuery, useJournalQuery } from '../useQuery';

const REMEMBERED_DISHES = 3;

export const useFormValue = <Name extends keyof EntryForm>(name: Name) =>
  useWatch<EntryForm, Name>({ name });

const usePlaceId = () => useFormValue('place')?.placeId ?? null;

export function useDishNames(): string[] {
  const name = useFormValue('dishName');
  const typed = name === useFormValue('original')?.dishName ? '' : name;
  return useJournalQuery(suggestDishNames, typed, usePlaceId()).data ?? [];
}

export const useDishesHadHere = () =>
  useJournalQuery(dishesAt, usePlaceId(), '', REMEMBERED_DISHES).data ?? [];

export function useCurrency(): string | null {
  const values = {
    currency: useFormValue('currency'),
    place: useFormValue('place'),
  };
  return useCoreQuery(currencyOfForm, values).data ?? null;
}

/** The dish table's figure for the name as typed. */
export function useCalorieEstimate(): number | null {
  const dish = useFormValue('dishName').trim();
  const query = useCoreQuery(
    async (_core, name) => (name ? caloriesFor(name) : null),
    dish,
  );
  return query.outdated ? null : (query.data ?? null);
}
