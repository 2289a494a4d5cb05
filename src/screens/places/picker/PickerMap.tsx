import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Corner } from '@/components/layout/Corner';
import { Glyph } from '@/components/ui/Glyph';
import { IconButton } from '@/components/ui/IconButton';
import type { PickerState } from '@/hooks/picker/usePicker';
import { useHostViews } from '@/hooks/useCore';
import { useFeedback } from '@/hooks/useFeedback';
import { usePosition } from '@/hooks/usePosition';
import { placeMarker } from '@/rules/clusters';
import { cameraAt } from '@/rules/viewport';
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
  suggestions.flatMap(({ saved }) =>
    saved?.entryCount || saved?.wantToTry ? placeMarker(saved) : [],
  );

export function PickerMap({ picker, onChoose }: PickerMapProps) {
  const { MapSurface } = useHostViews();
  const { position, refresh } = usePosition();
  const { toast } = useFeedback();
  const { map, pin, dropPin } = picker;
  const { suggestions } = picker.results;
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
    const fix = await refresh();
    if (!fix) {
      toast({ tone: 'warning', text: 'Your location is not available.' });
    } else if (pin) {
      picker.goToPin(fix);
    } else {
      map.moveTo(cameraAt(fix));
    }
  }

  return (
    <>
      <MapSurface
        ref={map.handle}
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
      {!pin && (
        <View style={styles.middle}>
          <Glyph name="crosshair" size={32} ink="muted" />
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
