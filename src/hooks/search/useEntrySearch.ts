import { useRef, useState } from 'react';
import type { Core } from '@/services/core';
import { PAGE_SIZE, searchEntries } from '@/services/search/searchEntries';
import { journalRevisionAtom } from '@/store/atoms/journal';
import type { EntryResults, EntrySearch } from '@/types/search';
import { useCoreQuery } from '../useQuery';

/** The results so far, a page at a time. */
export function useEntrySearch(search: EntrySearch) {
  const key = JSON.stringify(search);
  const [reach, setReach] = useState({ key, count: PAGE_SIZE });
  const latest = useRef<{ version: string; results: EntryResults }>(null);
  if (reach.key !== key) {
    setReach({ key, count: PAGE_SIZE });
  }

  async function load(
    { journal, store }: Core,
    wanted: EntrySearch,
    count: number,
  ) {
    const version = `${store.get(journalRevisionAtom)} ${key}`;
    const earlier =
      latest.current?.version === version ? latest.current.results : undefined;
    const results = await searchEntries(journal, wanted, count, earlier);
    latest.current = { version, results };
    return { ...results, key };
  }

  const query = useCoreQuery(load, search, reach.count);

  function loadMore() {
    if (query.data?.hasMore && !query.outdated) {
      setReach({ key, count: reach.count + PAGE_SIZE });
    }
  }

  return { ...query, loadMore };
}
