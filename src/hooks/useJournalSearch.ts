import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { IS_WISH, searchPlaces } from '@/db/places';
import type { Sql } from '@/db/sql';
import { countFilters, NO_FILTER } from '@/rules/entryFilter';
import { positionAtom } from '@/store/atoms/location';
import { entryFilterAtom, searchTextAtom } from '@/store/atoms/search';
import type { EntryFilter } from '@/types/search';
import { useEntrySearch } from './useEntrySearch';
import { useJournalQuery } from './useQuery';

const MAX_WISHES = 50;

/** Places to try have no rating or date, so only text and tags find them. */
async function matchingWishes(db: Sql, text: string, filter: EntryFilter) {
  const { tagKeys } = filter;
  const applies =
    (text.trim() || tagKeys.length) && countFilters(filter) === tagKeys.length;
  return applies
    ? searchPlaces(db, { text, tagKeys, among: IS_WISH, limit: MAX_WISHES })
    : [];
}

export function useJournalSearch() {
  const text = useAtomValue(searchTextAtom);
  const filter = useAtomValue(entryFilterAtom);
  const position = useAtomValue(positionAtom);
  const origin =
    filter.order === 'distance' && position
      ? { lat: position.lat, lng: position.lng }
      : null;
  return {
    results: useEntrySearch({ ...filter, text, origin }),
    wishes: useJournalQuery(matchingWishes, text, filter).data ?? [],
    narrowed: text.trim() !== '' || countFilters(filter) > 0,
    byDistance: !!origin,
  };
}

/** Gives a function that opens the Journal with just that filter. */
export function useShowEntries() {
  const store = useStore();
  const navigation = useNavigation();
  return (filter: Partial<EntryFilter> = {}) => {
    store.set(searchTextAtom, '');
    store.set(entryFilterAtom, { ...NO_FILTER, ...filter });
    navigation.navigate('Tabs', { screen: 'Journal' }, { pop: true });
  };
}
