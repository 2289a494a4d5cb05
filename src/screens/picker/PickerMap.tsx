import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Corner } from '@/components/layout/Corner';
import { Glyph } from '@/components/ui/Glyph';
import { IconButton } from '@/components/ui/IconButton';
import type { PickerState } from '@/hooks/picker/usePicker';
import { useHostViews } from '@/hooks/useCore';
import { useFindUser, useFix } from '@/hooks/usePosition';
import { placeMarker } from '@/rules/map/clusters';
import { isSameSpot } from '@/rules/places/samePlace';
import { cameraAt } from '@/rules/map/viewport';
import { usePalette } from '@/theme';
import type { Point } from '@/types/geo';
import type { MapMarker } from '@/types/map';
import type { PlaceSuggestion } from '@/types/venues';

interface PickerMapProps {
  picker: PickerState;
  onChoose(place: PlaceSuggestion): void;
}

const droppedMarker = ({ lat, lng }: Point): MapMarker => ({
  id: 'dropped',
  lat,
  lng,
  look: { kind: 'chosen' },
  label: 'Dropped pin',
  draggable: true,
});

const savedMarkers = (suggestions: PlaceSuggestion[]) =>
  suggestions.flatMap(({ saved }) => (saved?.hasPin ? placeMarker(saved) : []));

export function PickerMap({ picker, onChoose }: PickerMapProps) {
  const { MapSurface } = useHostViews();
  const position = useFix();
  const findUser = useFindUser();
  const { map, pin, dropPin } = picker;
  const { handle } = map;
  const { suggestions } = picker.results;
  const isOnUser = position && isSameSpot(position, map.camera);
  const markers = useMemo(
    () => (pin ? [droppedMarker(pin)] : savedMarkers(suggestions)),
    [pin, suggestions],
  );

  function pressMarker(id: string) {
    const place = suggestions.find(({ placeId }) => placeId === id);
    if (place) {
      onChoose(place);
    }
  }

  async function goToUser() {
    const fix = await findUser();
    if (fix && pin) {
      picker.goToPin(fix);
    } else if (fix) {
      map.moveTo(cameraAt(fix));
    }
  }

  return (
    <>
      <MapSurface
        ref={handle}
        label="Map for choosing a place"
        interactive
        dark={usePalette().dark}
        initialCamera={map.camera}
        markers={markers}
        userPosition={position}
        onCameraChange={map.onCameraChange}
        onPress={dropPin}
        onLongPress={dropPin}
        onMarkerPress={pressMarker}
        onMarkerDragEnd={(_, point) => dropPin(point)}
      />
      {!pin && !isOnUser && (
        <View style={styles.middle}>
          <Glyph name="crosshair" size={24} ink="muted" />
        </View>
      )}
      <Corner>
        <IconButton
          icon="navigation"
          look="floating"
          label="My location"
          onPress={goToUser}
        />
      </Corner>
    </>
  );
}

const styles = StyleSheet.create({
  middle: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
