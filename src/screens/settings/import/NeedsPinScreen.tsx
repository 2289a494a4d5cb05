import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { WaitingPlaceItem } from '@/components/import/WaitingPlaceItem';
import { Page } from '@/components/layout/Page';
import { RowList } from '@/components/layout/RowList';
import { AppText } from '@/components/ui/AppText';
import { useCore } from '@/hooks/useCore';
import {
  useWaitingActions,
  useWaitingPlaces,
} from '@/hooks/import/useWaitingPlaces';
import { GAP } from '@/theme';
import type { WaitingPlace } from '@/types/imports';
import type { ScreenProps } from '@/types/routes';

const PAGE = 50;

export function NeedsPinScreen({ navigation }: ScreenProps<'NeedsPin'>) {
  const [limit, setLimit] = useState(PAGE);
  const query = useWaitingPlaces(limit);
  const places = query.data;
  const { pin, discard } = useWaitingActions();
  const { clock } = useCore().device;
  const row = (place: WaitingPlace) => (
    <WaitingPlaceItem
      waiting={place}
      offsetAt={clock.utcOffsetAt}
      onPin={() => pin(place)}
      onDiscard={() => discard(place)}
    />
  );
  return (
    <Page title="Needs a pin" scroll={false} onBack={navigation.goBack}>
      {!places && <Pending query={query} />}
      {places?.length === 0 && (
        <BlankState
          icon="check"
          title="Nothing left to pin"
          message="Imported places wait here when their file doesn’t say where they are."
          action={{ text: 'Done', onPress: navigation.goBack }}
        />
      )}
      {!!places?.length && (
        <RowList
          items={places}
          keyOf={place => place.placeKey}
          header={
            <AppText kind="detail" ink="muted" style={styles.intro}>
              These came with no position and no clear match. Tap one to find it
              or drop a pin. They wait here until you do.
            </AppText>
          }
          row={row}
          onEndReached={() => setLimit(places.length + PAGE)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: GAP.sm, paddingBottom: GAP.md },
});
