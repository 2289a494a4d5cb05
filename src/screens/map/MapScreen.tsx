import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Corner } from '@/components/layout/Corner';
import { Inert } from '@/components/layout/Inert';
import { Page } from '@/components/layout/Page';
import { SplitView } from '@/components/layout/SplitView';
import { inheritFocus } from '@/components/modals/useFocusReturn';
import { notePress } from '@/components/ui/lastPressed';
import { useHomeMap } from '@/hooks/map/useHomeMap';
import { useReadPin } from '@/hooks/map/usePins';
import { cameraAt, viewBounds } from '@/rules/map/viewport';
import { pinChoice } from '@/rules/places/placeIdentity';
import { mapByAreaAtom, NO_PIN_FILTER, pinFilterAtom } from '@/store/atoms/map';
import { useHasLargeText, useIsWide } from '@/theme';
import type { Point } from '@/types/geo';
import type { PlaceChoice } from '@/types/journal';
import type { Pin } from '@/types/pins';
import type { PlaceSuggestion } from '@/types/venues';
import { AddEntryButton } from '../entries/AddEntryButton';
import { WishSheet } from '../places/WishSheet';
import { AreaPlaces } from './AreaPlaces';
import { MapMenu } from './MapMenu';
import { MapOverlay } from './MapOverlay';
import { MapSearch } from './MapSearch';
import { MyLocationButton } from './MyLocationButton';
import { PinMap } from './PinMap';
import { PinSheet } from './PinSheet';
import { VenueSheet } from './VenueSheet';

const FOUND_ZOOM = 17;
const WISH_SHEET_HEIGHT = 520;

export function MapScreen() {
  const map = useHomeMap();
  const filter = useAtomValue(pinFilterAtom);
  const byArea = useAtomValue(mapByAreaAtom);
  const readPin = useReadPin();
  const wide = useIsWide();
  const large = useHasLargeText();
  const [selected, setSelected] = useState<Pin & { venue?: PlaceSuggestion }>();
  const [wish, setWish] = useState<PlaceChoice | null>(null);
  const [searching, setSearching] = useState(false);
  const deselect = useCallback(() => setSelected(undefined), []);
  useFocusEffect(useCallback(() => deselect, [deselect]));

  async function open(pin: NonNullable<typeof selected>, zoom?: number) {
    await readPin(pin.id);
    setSearching(false);
    setSelected(pin);
    map.showAboveSheet(pin, zoom);
  }

  function dropWish(point: Point) {
    notePress(() => map.handle.current?.focus());
    deselect();
    setWish(pinChoice(point));
    map.showAboveSheet(point, undefined, WISH_SHEET_HEIGHT);
  }

  function closeSheet() {
    map.handle.current?.focus(selected?.id);
    deselect();
  }

  const inView = map.viewport && {
    bounds: viewBounds(map.viewport),
    filter,
    onOpen: open,
  };

  const dropped = wish
    ? { ...wish, id: 'dropped', name: 'New pin' }
    : undefined;

  const main = (
    <View style={StyleSheet.absoluteFill} {...map.frame}>
      <Inert when={searching}>
        {map.viewport && (
          <PinMap
            map={map}
            viewport={map.viewport}
            filter={filter}
            selected={selected ?? dropped}
            byArea={byArea && !selected}
            onOpen={open}
            onPress={deselect}
            onLongPress={dropWish}
          />
        )}
        <MapOverlay map={map} quiet={!!selected} />
        {!selected && (
          <Corner>
            <MyLocationButton onFound={fix => map.moveTo(cameraAt(fix))} />
            <AddEntryButton />
          </Corner>
        )}
        {selected?.venue && (
          <VenueSheet
            venue={selected.venue}
            onWish={setWish}
            onClose={closeSheet}
          />
        )}
        <PinSheet
          placeId={selected?.venue ? undefined : selected?.id}
          onClose={closeSheet}
        />
      </Inert>
      <MapSearch
        map={map}
        active={searching}
        hidden={large && !!selected && !wide}
        onActive={setSearching}
        menu={<MapMenu area={wide ? null : inView} />}
        onLeave={deselect}
        onPlace={pin => {
          map.applyFilter(NO_PIN_FILTER);
          open(pin, FOUND_ZOOM);
        }}
      />
      {wish && (
        <WishSheet
          place={wish}
          onClose={() => setWish(null)}
          onSaved={() => {
            inheritFocus(() => map.handle.current?.focus());
            deselect();
          }}
        />
      )}
    </View>
  );

  return (
    <SplitView
      side={
        wide && (
          <Page title="In this area">
            {inView && <AreaPlaces {...inView} />}
          </Page>
        )
      }
      main={main}
    />
  );
}
