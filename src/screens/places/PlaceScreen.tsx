import { useCallback } from 'react';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { Page } from '@/components/layout/Page';
import { ButtonRow, ReadingColumn } from '@/components/layout/Stack';
import { useEntrySearch } from '@/hooks/useEntrySearch';
import { usePlace } from '@/hooks/places/usePlace';
import { NO_FILTER } from '@/rules/entryFilter';
import { dishRow } from '@/rules/meals/journalRows';
import type { ScreenProps } from '@/types/routes';
import { EntryList } from '../entries/EntryList';
import { DirectionsButton } from './DirectionsButton';
import { PlaceMenu } from './PlaceMenu';
import { PlaceSummary } from './PlaceSummary';

export function PlaceScreen({ navigation, route }: ScreenProps<'Place'>) {
  const query = usePlace(route.params.placeId);
  const { place, tags = [] } = query.data ?? {};
  const placeId = place?.id ?? route.params.placeId;
  const dishes = useEntrySearch({
    ...NO_FILTER,
    order: 'rating',
    text: '',
    placeId,
  });
  const openEntry = useCallback(
    (entryId: string) => navigation.push('EntryDetail', { entryId }),
    [navigation],
  );

  const footer = place && (
    <ButtonRow>
      <ActionButton
        kind="outlined"
        icon="plus"
        text="Add a dish"
        grow={1}
        onPress={() => navigation.push('EntryEditor', { placeId })}
      />
      <DirectionsButton place={place} />
    </ButtonRow>
  );

  return (
    <Page
      title="Place"
      scroll={false}
      onBack={navigation.goBack}
      right={
        place && (
          <PlaceMenu place={place} tags={tags} onGone={navigation.goBack} />
        )
      }
      footer={footer}>
      {query.data === undefined && <Pending query={query} />}
      {query.data === null && (
        <BlankState
          icon="map-pin"
          title="This place is no longer in your journal"
          message="It was removed on another device."
        />
      )}
      {place && (
        <ReadingColumn>
          <EntryList
            hidePlace
            rows={dishes.data?.entries.map(dishRow) ?? []}
            onEndReached={dishes.loadMore}
            header={<PlaceSummary place={place} tags={tags} />}
            onOpen={openEntry}
          />
        </ReadingColumn>
      )}
    </Page>
  );
}
