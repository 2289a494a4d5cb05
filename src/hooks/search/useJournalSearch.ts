import {
  CommonActions,
  TabActions,
  useNavigation,
} from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { countFilters, NO_FILTER } from '@/rules/search/entryFilter';
import { findInJournal } from '@/services/search/findInJournal';
import { roughPositionAtom } from '@/store/atoms/location';
import {
  entryFilterAtom,
  journalViewAtom,
  searchTextAtom,
} from '@/store/atoms/search';
import { timelineMonthAtom } from '@/store/atoms/timeline';
import type { EntryFilter } from '@/types/search';
import { usePagedQuery } from '../usePagedQuery';

/** Null while the Journal simply lists everything by date. */
export function useJournalSearch() {
  const text = useAtomValue(searchTextAtom);
  const filter = useAtomValue(entryFilterAtom);
  const position = useAtomValue(roughPositionAtom);
  const origin = filter.order === 'distance' ? position : null;
  const isNeeded =
    text.trim() || countFilters(filter) || origin || filter.order === 'rating';
  const query = usePagedQuery(
    findInJournal,
    isNeeded ? { ...filter, text, origin } : null,
  );
  return isNeeded ? query : null;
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
    navigation.dispatch(
      navigation.getState()?.type === 'tab'
        ? TabActions.jumpTo('Journal')
        : CommonActions.navigate('Tabs', { screen: 'Journal' }, { pop: true }),
    );
  };
}
