import { useSetAtom } from 'jotai';
import { memo } from 'react';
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

/** The timeline, which stays until a search has something to put in its place. */
export const JournalResults = memo(function Results(
  props: JournalResultsProps,
) {
  const { grid, selection, onOpen, onSelectAll } = props;
  const search = useJournalSearch();
  const timeline = useTimeline();
  const yearAgo = useYearAgo();
  const setChoosingMonth = useSetAtom(choosingMonthAtom);
  const found = search?.data ?? null;
  const source = search && (found || search.failed) ? search : timeline;
  const { meals, months, upTo = null } = timeline.data ?? {};
  const rows = found
    ? found.entries.map(dishRow)
    : meals && months && timelineRows(meals, months, { asDishes: grid, upTo });
  // The card would push the first rows down if it came after them.
  if (!rows || source.failed || yearAgo.loading) {
    return <Pending query={source} />;
  }

  const header = found?.narrowed ? (
    <Column>
      {found.correction ? (
        <Notice
          icon="search"
          text={`Showing results for “${found.correction}”`}
        />
      ) : null}
      <FoundPlaces found={found} />
      {rows.length > 0 && (
        <SearchSummary
          results={found}
          onSelectAll={selection?.chosen ? undefined : onSelectAll}
        />
      )}
    </Column>
  ) : (
    <Column>
      {rows.length > 0 && <SyncNotice />}
      <DraftShelf />
      {!found && !upTo && yearAgo.dish && (
        <YearAgoCard
          dish={yearAgo.dish}
          onOpen={onOpen}
          onDismiss={yearAgo.dismiss}
        />
      )}
    </Column>
  );
  const noMatches = found?.places.length ? null : <NoMatches />;

  return (
    <>
      {!found && months && upTo && <LaterMonths months={months} shown={upTo} />}
      <EntryList
        {...props}
        rows={rows}
        subject={JSON.stringify(found?.search ?? upTo)}
        onMonthPress={() => setChoosingMonth(true)}
        onEndReached={source.loadMore}
        showDistance={!!found?.search.origin}
        header={header}
        empty={
          found?.narrowed ? (
            noMatches
          ) : (
            <EmptyJournal title="Your journal is empty" />
          )
        }
      />
      <MonthSheet />
    </>
  );
});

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
