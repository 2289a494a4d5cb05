import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { RowList } from '@/components/layout/RowList';
import { ChipWrap } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { PhotoCard } from '@/components/ui/PhotoCard';
import { useTripList } from '@/hooks/trips/useTrips';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { searchTextAtom } from '@/store/atoms/search';
import type { TripDays } from '@/types/trips';
import { daysLabel } from '@/rules/insights/wording';
import { countedDishes, dotted } from '@/utils/text';

export function TripList({ onOpen }: { onOpen(trip: TripDays): void }) {
  const text = useAtomValue(searchTextAtom);
  const [dismissed, setDismissed] = useState(false);
  const query = useTripList(text, dismissed);
  const { full } = usePhotoUris();
  if (!query.data) {
    return <Pending query={query} />;
  }
  const { trips, dismissedCount } = query.data;
  if (dismissed && !dismissedCount) {
    setDismissed(false);
  }
  return (
    <RowList
      items={trips}
      listKey={text + dismissed}
      keyOf={trip => trip.fromDay}
      header={
        dismissedCount ? (
          <ChipWrap>
            <Chip
              icon="eye-off"
              text={`${dismissedCount} dismissed`}
              selected={dismissed}
              onPress={() => setDismissed(!dismissed)}
            />
          </ChipWrap>
        ) : undefined
      }
      empty={
        text.trim() ? (
          <BlankState
            icon="search"
            title="No matches"
            message="Try a city, a country or a year."
          />
        ) : (
          <BlankState
            icon="compass"
            title={dismissedCount ? 'No other trips' : 'No trips yet'}
            message="Log meals on two or more days away from home, and they gather here by themselves."
          />
        )
      }
      row={({ fromDay, toDay, title, cover, entryCount }) => (
        <PhotoCard
          uri={full(cover)}
          title={title}
          caption={dotted(daysLabel(fromDay, toDay), countedDishes(entryCount))}
          style={[styles.card, cover && styles.withPhoto]}
          onPress={() => onOpen({ fromDay, toDay })}
        />
      )}
      onEndReached={query.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 6 },
  withPhoto: { minHeight: 168 },
});
