import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { SearchField } from '@/components/forms/SearchField';
import { Page } from '@/components/layout/Page';
import { SplitView } from '@/components/layout/SplitView';
import { ButtonRow } from '@/components/layout/Stack';
import { usePicker } from '@/hooks/picker/usePicker';
import { usePinSurroundings } from '@/hooks/picker/usePinSurroundings';
import { pinChoice } from '@/rules/places/placeIdentity';
import { GAP, useIsWide } from '@/theme';
import type { Point } from '@/types/geo';
import type { PlaceChoice } from '@/types/journal';
import type { MapCamera } from '@/types/map';
import type { PlaceRequest } from '@/types/venues';
import { WishSheet } from '../places/WishSheet';
import { PickerList } from './PickerList';
import { PickerMap } from './PickerMap';
import { PinPanel } from './PinPanel';

interface PickerPageProps {
  request: PlaceRequest;
  start: MapCamera;
  onFinish(choice: PlaceChoice | null): void;
}

const MAX_LINK_LENGTH = 2000;

export function PickerPage({ request, start, onFinish }: PickerPageProps) {
  const { title, current, pinOnly } = request;
  const picker = usePicker(request, start);
  const { pin } = picker;
  const around = usePinSurroundings(pin);
  const offers = pinOnly ? [] : around.offers;
  const wide = useIsWide();
  const [wish, setWish] = useState<PlaceChoice | null>(null);
  const choose = pinOnly ? picker.goToPin : onFinish;

  const keepPin = ({ lat, lng }: Point) =>
    onFinish(
      pinOnly && current
        ? { ...current, lat, lng }
        : pinChoice({ lat, lng }, picker.pinName.trim()),
    );

  const search = !pin && (
    <View style={styles.search}>
      <SearchField
        label="Search places"
        placeholder="Name, city or map link"
        maxLength={MAX_LINK_LENGTH}
        value={picker.query}
        onChangeText={picker.type}
        onSubmitEditing={picker.submit}
      />
    </View>
  );

  const map = <PickerMap picker={picker} onChoose={choose} />;

  const panel = pin ? (
    <PinPanel
      picker={picker}
      area={around.area}
      offers={offers}
      named={!pinOnly}
      onChoose={onFinish}
    />
  ) : (
    <PickerList
      picker={picker}
      onChoose={choose}
      onWish={pinOnly ? undefined : setWish}
    />
  );

  const footer = pin ? (
    <ButtonRow>
      <ActionButton
        kind="quiet"
        text="Search"
        grow={1}
        onPress={picker.liftPin}
      />
      <ActionButton
        text={offers.length ? 'New place' : 'Use this pin'}
        grow={2}
        disabled={around.checking || !!picker.pinNameError || !picker.map.near}
        onPress={() => keepPin(pin)}
      />
    </ButtonRow>
  ) : (
    <ActionButton
      icon="map-pin"
      text="Drop pin here"
      onPress={picker.dropPinHere}
    />
  );

  return (
    <Page
      title={title}
      scroll={false}
      footer={footer}
      onBack={() => onFinish(null)}>
      {wide ? (
        <SplitView
          side={
            <>
              {search}
              {panel}
            </>
          }
          main={map}
        />
      ) : (
        <>
          {search}
          <View style={styles.map}>{map}</View>
          <View style={pin ? styles.pinPanel : styles.list}>{panel}</View>
        </>
      )}
      {wish && <WishSheet place={wish} onClose={() => setWish(null)} />}
    </Page>
  );
}

// The map takes only spare room, so it is the part that gives way to the keyboard.
const styles = StyleSheet.create({
  search: { paddingHorizontal: GAP.md, paddingBottom: 12 },
  map: { flex: 1, overflow: 'hidden' },
  list: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  pinPanel: { flexShrink: 1, maxHeight: 280 },
});
