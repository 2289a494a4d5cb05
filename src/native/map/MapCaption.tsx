import { useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { type MapMarker, Marker } from 'react-native-maps';
import { CAPTION } from '@/rules/map/captions';
import { DARK, LIGHT } from '@/theme/palettes';
import type { Point } from '@/types/geo';
import { toLatLng } from './coordinates';

interface MapCaptionProps {
  point: Point;
  text: string;
  width: number;
  dark: boolean;
  /** On the point itself, rather than under a pin there. */
  centred?: boolean;
  onPress(): void;
}

const UNDER_THE_PIN = { x: 0.5, y: 0 };
const ON_THE_POINT = { x: 0.5, y: 0.5 };

/** A pin's name. The map keeps a picture of the view, taken again once it has been laid out. */
export function MapCaption({
  point,
  text,
  width,
  dark,
  centred,
  onPress,
}: MapCaptionProps) {
  const marker = useRef<MapMarker>(null);
  const { text: color, page: textShadowColor } = dark ? DARK : LIGHT;
  return (
    <Marker
      ref={marker}
      tracksViewChanges={false}
      coordinate={toLatLng(point)}
      anchor={centred ? ON_THE_POINT : UNDER_THE_PIN}
      stopPropagation
      onPress={onPress}>
      <View
        aria-hidden
        collapsable={false}
        onLayout={() => requestAnimationFrame(() => marker.current?.redraw())}
        style={{ width, height: CAPTION.height }}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.name, { color, textShadowColor }]}>
          {text}
        </Text>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  name: {
    fontSize: CAPTION.fontSize,
    lineHeight: CAPTION.height,
    fontWeight: '600',
    textAlign: 'center',
    // iOS draws no shadow without an offset.
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 3,
  },
});
