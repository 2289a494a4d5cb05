import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { IS_WISH, ownTagged, searchPlaces } from '@/db/places';
import type { Sql } from '@/db/sql';
import { countFilters, NO_FILTER } from '@/rules/entryFilter';
import { positionAtom } from '@/store/atoms/location';
import { entryFilterAtom, searchTextAtom } from '@/store/atoms/search';
import type { EntryFilter } from '@/types/search';
import { useEntrySearch } from './useEntrySearch';
import { useJournalQuery } from './useQuery';

const MAX_PLACES = 50;

/** The places that no entry would show: those to try, and those tagged themselves. */
async function matchingPlaces(db: Sql, text: string, filter: EntryFilter) {
  const { tagKeys } = filter;
  const applies =
    (text.trim() || tagKeys.length) && countFilters(filter) === tagKeys.length;
  return applies
    ? searchPlaces(db, {
        text,
        tagKeys,
        among: tagKeys.length ? ownTagged(tagKeys) : IS_WISH,
        limit: MAX_PLACES,
      })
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
    places: useJournalQuery(matchingPlaces, text, filter).data ?? [],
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
