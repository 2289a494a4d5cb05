import { StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Polygon } from 'react-native-maps';
import { DARK, LIGHT } from '@/theme/palettes';
import type { Point } from '@/types/geo';
import type { MapSurfaceProps } from '@/types/map';
import { toCorners, toPoint } from './coordinates';
import { MapCaption } from './MapCaption';
import { MapPin } from './MapPin';
import { DARK_MAP, LIGHT_MAP } from './mapStyles';
import { useNativeCamera } from './useNativeCamera';
import { useScreenReader } from './useScreenReader';

const withPoint =
  (listener?: (point: Point) => void) =>
  (event: { nativeEvent: { coordinate: LatLng } }) =>
    listener?.(toPoint(event.nativeEvent.coordinate));

export function MapSurface(props: MapSurfaceProps) {
  const { label, markers, areas, userPosition, dark, interactive } = props;
  const { key, cameraProps } = useNativeCamera(props);
  const spoken = useScreenReader() && interactive;
  const { tile } = dark ? DARK : LIGHT;

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: tile }]}
      pointerEvents={interactive ? 'auto' : 'none'}
      accessible={!interactive}
      role={interactive ? undefined : 'img'}
      aria-label={label}>
      <MapView
        key={key}
        {...cameraProps}
        style={StyleSheet.absoluteFill}
        provider="google"
        // Android reads this only once, so the dark look comes from the style, which stays live.
        userInterfaceStyle="light"
        customMapStyle={dark ? DARK_MAP : LIGHT_MAP}
        loadingBackgroundColor={tile}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        showsUserLocation={!!userPosition}
        onPress={withPoint(props.onPress)}
        // A tap on one of Google's place names is not reported as a press.
        onPoiClick={withPoint(props.onPress)}
        onLongPress={withPoint(props.onLongPress)}>
        {areas?.map(area => (
          <Polygon
            key={area.id}
            coordinates={toCorners(area)}
            fillColor={area.color}
            strokeColor={area.color}
            tappable={false}
          />
        ))}
        {markers.map(marker => (
          <MapPin
            key={marker.id}
            marker={marker}
            spoken={spoken}
            onMarkerPress={props.onMarkerPress}
            onMarkerDragEnd={props.onMarkerDragEnd}
          />
        ))}
        {markers.map(
          ({ id, caption, ...point }) =>
            caption && (
              <MapCaption
                // A marker's view is drawn once, so other words or ink need another marker.
                key={`${id} ${dark} ${caption.text}`}
                {...caption}
                point={point}
                dark={dark}
                onPress={() => props.onMarkerPress?.(id)}
              />
            ),
        )}
      </MapView>
    </View>
  );
}
