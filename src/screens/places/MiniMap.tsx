import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHostViews } from '@/hooks/useCore';
import { placeMarker } from '@/rules/map/clusters';
import { hasPin } from '@/rules/venues/savedVenues';
import { cameraAt } from '@/rules/map/viewport';
import { CORNER, usePalette } from '@/theme';
import type { Place } from '@/types/journal';
import type { MapMarker } from '@/types/map';

const markerOf = (place: Place): MapMarker =>
  hasPin(place)
    ? placeMarker(place)
    : { ...placeMarker(place), look: { kind: 'chosen' } };

export function MiniMap({ place }: { place: Place }) {
  const { MapSurface } = useHostViews();
  return (
    <View style={styles.frame}>
      <MapSurface
        key={`${place.lat} ${place.lng}`}
        label={`Map showing ${place.name}`}
        interactive={false}
        dark={usePalette().dark}
        initialCamera={cameraAt(place)}
        markers={useMemo(() => [markerOf(place)], [place])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 140, borderRadius: CORNER.tile, overflow: 'hidden' },
});
