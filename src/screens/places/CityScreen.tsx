import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SplitView } from '@/components/layout/SplitView';
import { ChipWrap, Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { cityMapSize } from '@/hooks/map/cityMap';
import { useShowOnMap } from '@/hooks/map/useShowOnMap';
import { usePlaceList } from '@/hooks/places/usePlaceList';
import { useSelection } from '@/hooks/selection/useSelection';
import { useGo } from '@/hooks/useGo';
import { cityTitle } from '@/rules/places/cities';
import { NOT_ON_THE_MAP } from '@/rules/tips/tips';
import { CORNER, useIsWide } from '@/theme';
import type { ScreenProps } from '@/types/routes';
import { CityMap } from '../map/CityMap';
import { PlaceListPage } from './list/PlaceListPage';

/** One city's list and map, or the tips that have no city yet. */
export function CityScreen({ navigation, route }: ScreenProps<'City'>) {
  const go = useGo();
  const [choices, setChoices] = useState(route.params);
  const list = usePlaceList(choices);
  const selection = useSelection();
  const showOnMap = useShowOnMap();
  const wide = useIsWide();
  const paddingBottom = useSafeAreaInsets().bottom;
  const { city } = choices;
  const open = (placeId: string) => go('Place', { placeId }, 'push');
  const size = cityMapSize(useWindowDimensions());
  const map = city && (
    <CityMap filter={{ ...choices, city }} size={size} onOpen={open} />
  );

  const header = city ? (
    <Column gap="xs">
      {size && <View style={[styles.map, { height: size.height }]}>{map}</View>}
      <ChipWrap>
        {city.name ? (
          <Chip
            icon="moon"
            text="Tonight"
            onPress={() =>
              go('Tonight', {
                from: { kind: 'city', ...city },
              })
            }
          />
        ) : null}
        {!wide && (
          <Chip
            icon="maximize-2"
            text="Full map"
            onPress={() => showOnMap({ ...choices, city })}
          />
        )}
        <Chip icon="check-circle" text="Select" onPress={selection.select} />
      </ChipWrap>
    </Column>
  ) : (
    <AppText kind="detail" ink="muted">
      These have no position yet, and none is pinned at a guess. Open one to put
      it on the map.
    </AppText>
  );

  return (
    <Column fill style={{ paddingBottom }}>
      <SplitView
        side={
          <PlaceListPage
            bar={{
              title: city ? cityTitle(city) : NOT_ON_THE_MAP,
              onBack: navigation.goBack,
              right: !!list.query.data?.rows.length && (
                <IconButton
                  icon="share"
                  label="Export this list"
                  onPress={list.exportList}
                />
              ),
            }}
            choices={choices}
            list={list}
            selection={selection}
            header={header}
            onChange={setChoices}
            onOpen={open}
          />
        }
        main={wide && map}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: CORNER.card, overflow: 'hidden' },
});
