import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Later } from '@/components/layout/Later';
import { useHostViews } from '@/hooks/useCore';
import { placeMarker } from '@/rules/map/clusters';
import { cameraAt } from '@/rules/map/viewport';
import { CORNER, usePalette } from '@/theme';
import type { Place } from '@/types/journal';
import type { MapMarker } from '@/types/map';

const markerOf = (place: Place): MapMarker =>
  place.hasPin
    ? placeMarker(place)
    : { ...placeMarker(place), look: { kind: 'chosen' } };

export function MiniMap({ place, style }: { place: Place; style?: ViewStyle }) {
  const { MapSurface } = useHostViews();
  return (
    <View style={style ?? styles.frame}>
      <Later>
        <MapSurface
          key={`${place.lat} ${place.lng}`}
          label={`Map showing ${place.name}`}
          interactive={false}
          dark={usePalette().dark}
          initialCamera={cameraAt(place)}
          markers={[markerOf(place)]}
        />
      </Later>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 140, borderRadius: CORNER.tile, overflow: 'hidden' },
});
