import { countFilters } from '@/rules/search/entryFilter';
import { lastDayOf } from '@/rules/timeline/months';
import { matchingEntryIds } from '@/services/search/searchEntries';
import { entryFilterAtom, searchTextAtom } from '@/store/atoms/search';
import { timelineMonthAtom } from '@/store/atoms/timeline';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import type { Selection } from './useSelection';

/** Gives a function that ticks every entry that the Journal lists, loaded or not. */
export function useSelectResults({ select }: Pick<Selection, 'select'>) {
  const { journal, store } = useCore();
  const { attempt } = useFeedback();

  function shownSearch() {
    const filter = store.get(entryFilterAtom);
    const text = store.get(searchTextAtom);
    const month = store.get(timelineMonthAtom);
    const jumped =
      month && !text.trim() && !countFilters(filter) && filter.order === 'date';
    return { ...filter, text, ...(jumped && { toDay: lastDayOf(month) }) };
  }

  return () =>
    attempt('The entries could not be selected.', async () =>
      select(await matchingEntryIds(journal, shownSearch())),
    );
}
