import { useAtomValue } from 'jotai';
import { useRef, useState } from 'react';
import { mealPage } from '@/db/meals';
import { endOfMonth, listMonths } from '@/db/timeline';
import type { Core } from '@/services/core';
import { journalRevisionAtom } from '@/store/atoms/journal';
import { timelineMonthAtom } from '@/store/atoms/timeline';
import type { Meal } from '@/types/journal';
import { useCoreQuery, useJournalQuery } from '../useQuery';

const PAGE = 24;

export const useMonths = () => useJournalQuery(listMonths);

/** The meals so far, back from the chosen month. Scrolling reads only the next page. */
export function useTimeline() {
  const month = useAtomValue(timelineMonthAtom);
  const [reach, setReach] = useState({ month, count: PAGE });
  const latest = useRef<{ version: string; meals: Meal[] }>(null);
  if (reach.month !== month) {
    setReach({ month, count: PAGE });
  }

  async function load({ journal, store }: Core, wanted: typeof reach) {
    const version = `${store.get(journalRevisionAtom)} ${wanted.month}`;
    // The last is read again, so that even an empty page listens to all the tables behind a meal.
    const kept =
      latest.current?.version === version
        ? latest.current.meals.slice(0, wanted.count).slice(0, -1)
        : [];
    const start = wanted.month
      ? await endOfMonth(journal, wanted.month)
      : undefined;
    const [months, page] = await Promise.all([
      listMonths(journal),
      mealPage(journal, wanted.count - kept.length, kept.at(-1) ?? start),
    ]);
    const meals = kept.concat(page);
    latest.current = { version, meals };
    return { meals, months, upTo: start ? wanted.month : null };
  }

  const query = useCoreQuery(load, reach);

  function loadMore() {
    if (query.data?.meals.length === reach.count && !query.outdated) {
      setReach({ month, count: reach.count + PAGE });
    }
  }

  return { ...query, loadMore };
}
