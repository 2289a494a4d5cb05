import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BlankState } from '@/components/feedback/BlankState';
import { Notice } from '@/components/feedback/Notice';
import { ActionButton } from '@/components/forms/ActionButton';
import { Column } from '@/components/layout/Stack';
import { useJournalSearch, useShowEntries } from '@/hooks/useJournalSearch';
import type { Place } from '@/types/journal';
import { PlaceRows } from '../../places/PlaceRows';
import { EntryList } from '../EntryList';
import { DraftShelf } from './DraftShelf';
import { EmptyJournal } from './EmptyJournal';

interface JournalResultsProps {
  grid: boolean;
  columns: number;
  selectedId?: string;
  onOpen(entryId: string): void;
}

const FIRST_WISHES = 3;

export function JournalResults(props: JournalResultsProps) {
  const { results, wishes, narrowed, byDistance } = useJournalSearch();
  const correction = results.data?.correction;

  const header = (
    <Column>
      {narrowed ? <Wishes places={wishes} /> : <DraftShelf />}
      {correction ? (
        <Notice icon="search" text={`Showing results for “${correction}”`} />
      ) : null}
    </Column>
  );
  const noMatches = wishes.length ? null : <NoMatches />;

  return (
    <EntryList
      {...props}
      results={results}
      showDistance={byDistance}
      header={header}
      empty={
        narrowed || results.outdated ? (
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

function Wishes({ places }: { places: Place[] }) {
  const navigation = useNavigation();
  const [all, setAll] = useState(false);
  return (
    <>
      <PlaceRows
        places={all ? places : places.slice(0, FIRST_WISHES)}
        onPress={place => navigation.navigate('Place', { placeId: place.id })}
      />
      {!all && places.length > FIRST_WISHES && (
        <ActionButton
          kind="text"
          text="More places to try"
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}
