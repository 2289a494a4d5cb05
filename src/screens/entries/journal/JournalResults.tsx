import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { BlankState } from '@/components/feedback/BlankState';
import { Notice } from '@/components/feedback/Notice';
import { Pending } from '@/components/feedback/Pending';
import { Column } from '@/components/layout/Stack';
import { useJournalSearch, useShowEntries } from '@/hooks/useJournalSearch';
import { useMeals } from '@/hooks/useMeals';
import { dishRow, mealRow } from '@/rules/meals/journalRows';
import { entryFilterAtom } from '@/store/atoms/search';
import { EntryList, type EntryListProps } from '../EntryList';
import { DraftShelf } from './DraftShelf';
import { EmptyJournal } from './EmptyJournal';
import { FoundPlaces } from './FoundPlaces';
import { SearchSummary } from './SearchSummary';
import { SyncNotice } from './SyncNotice';

interface JournalResultsProps extends Pick<
  EntryListProps,
  'grid' | 'columns' | 'openId' | 'selection' | 'onOpen'
> {
  onSelectAll(): void;
}

export function JournalResults(props: JournalResultsProps) {
  const { results, places, correction, narrowed, byDistance } =
    useJournalSearch();
  const meals = useMeals();
  const { order } = useAtomValue(entryFilterAtom);
  const byMeal = !narrowed && !props.grid && !byDistance && order !== 'rating';
  const source = byMeal ? meals : results;
  const entries = results.data?.entries;
  const rows = useMemo(
    () => (byMeal ? meals.data?.map(mealRow) : entries?.map(dishRow)),
    [byMeal, meals.data, entries],
  );
  if (!rows) {
    return <Pending query={source} />;
  }

  const header = (
    <Column>
      {correction ? (
        <Notice icon="search" text={`Showing results for “${correction}”`} />
      ) : null}
      {narrowed ? (
        <FoundPlaces
          places={places}
          alone={results.data?.entries.length === 0}
        />
      ) : (
        <>
          {rows.length > 0 && <SyncNotice />}
          <DraftShelf />
        </>
      )}
      {narrowed && results.data && rows.length > 0 && (
        <SearchSummary
          results={results.data}
          onSelectAll={props.selection?.chosen ? undefined : props.onSelectAll}
        />
      )}
    </Column>
  );
  const noMatches = places.length ? null : <NoMatches />;

  return (
    <EntryList
      {...props}
      rows={rows}
      subject={byMeal ? 'meals' : results.data?.key}
      onEndReached={source.loadMore}
      showDistance={byDistance}
      header={header}
      empty={
        narrowed || source.outdated ? (
          noMatches
        ) : (
          <EmptyJournal title="Your journal is empty" />
        )
      }
    />
  );
}

function NoMatches() {
  const showEntries = useShowEntries();
  return (
    <BlankState
      icon="search"
      title="No matches"
      message="Try fewer words or filters."
      action={{ text: 'Clear search', kind: 'outlined', onPress: showEntries }}
    />
  );
}
