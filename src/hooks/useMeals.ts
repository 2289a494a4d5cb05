import { useRef, useState } from 'react';
import { mealAt, mealPage } from '@/db/meals';
import type { Core } from '@/services/core';
import { journalRevisionAtom } from '@/store/atoms/journal';
import type { Entry, Meal } from '@/types/journal';
import { useCoreQuery, useJournalQuery } from './useQuery';

const PAGE = 16;

/** The journal's meals so far, latest first. Scrolling reads only the next page. */
export function useMeals() {
  const [count, setCount] = useState(PAGE);
  const latest = useRef<{ revision: number; meals: Meal[] }>(null);

  async function load({ journal, store }: Core, wanted: number) {
    const revision = store.get(journalRevisionAtom);
    // The last is read again, so that even an empty page listens to all the tables behind a meal.
    const kept =
      latest.current?.revision === revision
        ? latest.current.meals.slice(0, -1)
        : [];
    const meals = kept.concat(
      await mealPage(journal, wanted - kept.length, kept.at(-1)),
    );
    latest.current = { revision, meals };
    return meals;
  }

  const query = useCoreQuery(load, count);

  function loadMore() {
    if (query.data?.length === count) {
      setCount(count + PAGE);
    }
  }

  return { ...query, loadMore };
}

export const useMealOf = (entry: Entry) =>
  useJournalQuery(mealAt, entry.place.id, entry.eatenAt).data;
