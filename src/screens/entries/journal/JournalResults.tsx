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

const FIRST_PLACES = 3;

export function JournalResults(props: JournalResultsProps) {
  const { results, places, narrowed, byDistance } = useJournalSearch();
  const correction = results.data?.correction;

  const header = (
    <Column>
      {narrowed ? (
        <FoundPlaces
          places={places}
          alone={results.data?.entries.length === 0}
        />
      ) : (
        <DraftShelf />
      )}
      {correction ? (
        <Notice icon="search" text={`Showing results for “${correction}”`} />
      ) : null}
    </Column>
  );
  const noMatches = places.length ? null : <NoMatches />;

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

function FoundPlaces({ places, alone }: { places: Place[]; alone: boolean }) {
  const navigation = useNavigation();
  const [expanded, setExpanded] = useState(false);
  const all = alone || expanded;
  return (
    <>
      <PlaceRows
        places={all ? places : places.slice(0, FIRST_PLACES)}
        onPress={place => navigation.navigate('Place', { placeId: place.id })}
      />
      {!all && places.length > FIRST_PLACES && (
        <ActionButton
          kind="text"
          text="More places"
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}
