import { useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { onScreen } from '@/rules/map/viewport';
import { pinFrame, pinName } from '@/theme/pinArt';
import type { Size } from '@/types/geo';
import type { MapCamera, MapMarker, MapSurfaceProps } from '@/types/map';
import { PIN_IMAGES } from '../../../assets/pins';

interface EarlyPinsProps extends Pick<
  MapSurfaceProps,
  'markers' | 'onMarkerPress'
> {
  camera: MapCamera;
}

/**
 * The pins, drawn over a map that is not ready. The library draws none before then, and on
 * iOS it waits for tiles, which a first launch with no connection may never get.
 */
export function EarlyPins({ markers, camera, onMarkerPress }: EarlyPinsProps) {
  const [size, setSize] = useState<Size | null>(null);

  function pin(marker: MapMarker, within: Size) {
    const { id, label, look, selected } = marker;
    const { anchor, width, height } = pinFrame(look, selected);
    const { x, y } = onScreen({ camera, size: within }, marker);
    const spot = { left: x - anchor.x * width, top: y - anchor.y * height };
    const picture = (
      <Image
        source={PIN_IMAGES[pinName(look, selected)]}
        style={{ width, height }}
      />
    );
    return (
      <View key={id} style={[styles.pin, spot]}>
        {onMarkerPress ? (
          <Pressable
            role="button"
            aria-label={label}
            onPress={() => onMarkerPress(id)}>
            {picture}
          </Pressable>
        ) : (
          picture
        )}
      </View>
    );
  }

  return (
    <View
      style={styles.layer}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      {size && markers.map(marker => pin(marker, size))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  pin: { position: 'absolute' },
});
