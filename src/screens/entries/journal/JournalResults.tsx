import { useAtomValue, useSetAtom } from 'jotai';
import { useMemo } from 'react';
import { BlankState } from '@/components/feedback/BlankState';
import { Notice } from '@/components/feedback/Notice';
import { Pending } from '@/components/feedback/Pending';
import { Column } from '@/components/layout/Stack';
import { useTimeline } from '@/hooks/timeline/useTimeline';
import { useYearAgo } from '@/hooks/timeline/useYearAgo';
import {
  useJournalSearch,
  useShowEntries,
} from '@/hooks/search/useJournalSearch';
import { dishRow } from '@/rules/meals/journalRows';
import { timelineRows } from '@/rules/timeline/months';
import { entryFilterAtom } from '@/store/atoms/search';
import { choosingMonthAtom } from '@/store/atoms/timeline';
import { EntryList, type EntryListProps } from '../EntryList';
import { LaterMonths, MonthSheet } from '../../timeline/MonthJump';
import { YearAgoCard } from '../../timeline/YearAgoCard';
import { DraftShelf } from './DraftShelf';
import { EmptyJournal } from './EmptyJournal';
import { FoundPlaces } from '../../search/FoundPlaces';
import { SearchSummary } from '../../search/SearchSummary';
import { SyncNotice } from '../../sync/SyncNotice';

interface JournalResultsProps extends Pick<
  EntryListProps,
  'grid' | 'columns' | 'openId' | 'selection' | 'onOpen'
> {
  onSelectAll(): void;
}

export function JournalResults(props: JournalResultsProps) {
  const { results, places, correction, narrowed, byDistance } =
    useJournalSearch();
  const timeline = useTimeline();
  const yearAgo = useYearAgo();
  const setChoosingMonth = useSetAtom(choosingMonthAtom);
  const { order } = useAtomValue(entryFilterAtom);
  const byMonth = !narrowed && !byDistance && order !== 'rating';
  const source = byMonth ? timeline : results;
  const entries = results.data?.entries;
  const { meals, months, upTo = null } = timeline.data ?? {};
  const rows = useMemo(
    () =>
      byMonth
        ? meals &&
          months &&
          timelineRows(meals, months, { asDishes: props.grid, upTo })
        : entries?.map(dishRow),
    [byMonth, meals, months, upTo, props.grid, entries],
  );
  // The card would push the first rows down if it came after them.
  if (!rows || yearAgo.loading) {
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
          {byMonth && !upTo && yearAgo.dish && (
            <YearAgoCard
              dish={yearAgo.dish}
              onOpen={props.onOpen}
              onDismiss={yearAgo.dismiss}
            />
          )}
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
    <>
      {byMonth && months && upTo && (
        <LaterMonths months={months} shown={upTo} />
      )}
      <EntryList
        {...props}
        rows={rows}
        subject={byMonth ? `up to ${upTo}` : results.data?.key}
        onMonthPress={() => setChoosingMonth(true)}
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
      <MonthSheet />
    </>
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
