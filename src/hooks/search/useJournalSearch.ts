import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { countFilters, NO_FILTER } from '@/rules/search/entryFilter';
import { findPlaces, findTips } from '@/services/search/findPlaces';
import { positionAtom } from '@/store/atoms/location';
import {
  entryFilterAtom,
  journalViewAtom,
  searchTextAtom,
} from '@/store/atoms/search';
import { timelineMonthAtom } from '@/store/atoms/timeline';
import type { EntryFilter } from '@/types/search';
import { useEntrySearch } from './useEntrySearch';
import { useJournalQuery } from '../useQuery';

export function useJournalSearch() {
  const text = useAtomValue(searchTextAtom);
  const filter = useAtomValue(entryFilterAtom);
  const position = useAtomValue(positionAtom);
  const origin =
    filter.order === 'distance' && position
      ? { lat: position.lat, lng: position.lng }
      : null;
  const results = useEntrySearch({ ...filter, text, origin });
  const { reading, entries = [] } = results.data ?? {};
  const words = reading?.text ?? '';
  const places = [
    ...(useJournalQuery(findPlaces, words, filter).data ?? []),
    ...(useJournalQuery(findTips, words, filter).data ?? []),
  ];
  const found = entries.length + places.length > 0;
  return {
    results,
    places,
    /** What was searched for instead, when the text as typed matched nothing. */
    correction: reading?.corrected && found ? reading.text : null,
    narrowed: text.trim() !== '' || countFilters(filter) > 0,
    byDistance: !!origin,
  };
}

/** Gives a function that opens the Journal with just that filter. */
export function useShowEntries() {
  const store = useStore();
  const navigation = useNavigation();
  return (filter: Partial<EntryFilter> = {}) => {
    store.set(journalViewAtom, 'entries');
    store.set(searchTextAtom, '');
    store.set(timelineMonthAtom, null);
    store.set(entryFilterAtom, { ...NO_FILTER, ...filter });
    navigation.navigate('Tabs', { screen: 'Journal' }, { pop: true });
  };
}
