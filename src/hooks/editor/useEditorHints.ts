import { useWatch } from 'react-hook-form';
import { dishesAt } from '@/db/editor/dishes';
import type { Core } from '@/services/core';
import { currencyOfForm } from '@/services/editor/currency';
import { suggestDishNames } from '@/services/editor/dishNames';
import { placeOfRecentDish, tableOf } from '@/services/editor/table';
import { caloriesFor } from '@/services/food/dishTable';
import type { EntryForm, Table } from '@/types/drafts';
import { useCoreQuery, useJournalQuery } from '../useQuery';

const REMEMBERED_DISHES = 3;

/** With `compute`, a copy of the same value renders nothing. */
export const useFormValue = <Name extends keyof EntryForm>(name: Name) =>
  useWatch<EntryForm, Name, EntryForm, EntryForm[Name]>({
    name,
    compute: value => value as EntryForm[Name],
  });

export const usePlaceId = () =>
  useWatch<EntryForm, 'place', EntryForm, string | null>({
    name: 'place',
    compute: place => place?.placeId ?? null,
  });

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
    time: useFormValue('time'),
  };
  return useCoreQuery(currencyOfForm, values).data ?? null;
}

const estimateOf = async (_: Core, name: string) =>
  name ? caloriesFor(name) : null;

/** The dish table's figure for the name as typed. */
export function useCalorieEstimate(): number | null {
  const dish = useFormValue('dishName').trim();
  const query = useCoreQuery(estimateOf, dish);
  return query.outdated ? null : (query.data ?? null);
}

/** The meal that a new dish joins. `known` stands in until that has been read. */
export function useTable(known: Table | null = null): Table | null {
  const place = useFormValue('place');
  const { data } = useJournalQuery(tableOf, {
    place: useFormValue('original') || !place?.placeId ? null : place,
    time: useFormValue('time'),
  });
  return data === undefined ? known : data;
}

/** Where the last dish was, if it was recent enough for this one to join it. */
export const useLastTable = () =>
  useJournalQuery(placeOfRecentDish, useFormValue('time').eatenAt).data ?? null;
