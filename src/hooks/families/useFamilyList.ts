import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';
import { listFamilies } from '@/services/families/listFamilies';
import { journalViewAtom, searchTextAtom } from '@/store/atoms/search';
import { useJournalQuery } from '../useQuery';

const PAGE_SIZE = 18;

export function useFamilyList() {
  const text = useAtomValue(searchTextAtom);
  const setView = useSetAtom(journalViewAtom);
  const [reach, setReach] = useState({ text, count: PAGE_SIZE });
  const count = reach.text === text ? reach.count : PAGE_SIZE;
  const query = useJournalQuery(listFamilies, text, count);
  return {
    query,
    text,
    searchEntries: () => setView('entries'),
    loadMore() {
      if (query.data?.families.length === count) {
        setReach({ text, count: count * 2 });
      }
    },
  };
}
