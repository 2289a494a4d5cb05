import { useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type LatLng } from 'react-native-maps';
import { ScrollHoldContext } from '@/components/layout/PageScroll';
import { DARK, LIGHT } from '@/theme/palettes';
import type { Point } from '@/types/geo';
import type { MapSurfaceProps } from '@/types/map';
import { toPoint } from './coordinates';
import { EarlyPins } from './EarlyPins';
import { MapCaption } from './MapCaption';
import { MapPin } from './MapPin';
import { DARK_MAP, LIGHT_MAP } from './mapStyles';
import { RatedArea } from './RatedArea';
import { useNativeCamera } from './useNativeCamera';
import { useScreenFocus } from './useScreenFocus';
import { useScreenReader } from './useScreenReader';

const withPoint =
  (listener?: (point: Point) => void) =>
  (event: { nativeEvent: { coordinate: LatLng } }) =>
    listener?.(toPoint(event.nativeEvent.coordinate));

export function MapSurface(props: MapSurfaceProps) {
  const { label, markers, areas, userPosition, dark, interactive } = props;
  const focused = useScreenFocus();
  const { key, frame, earlyCamera, holdStill, cameraProps } = useNativeCamera(
    props,
    focused,
  );
  const holdScroll = useContext(ScrollHoldContext);
  const spoken = useScreenReader() && interactive;
  const { tile } = dark ? DARK : LIGHT;

  function pressMarker(id: string) {
    // iOS ignores `moveOnMarkerPress`, and starts to centre the pin.
    if (Platform.OS === 'ios') {
      holdStill();
    }
    props.onMarkerPress?.(id);
  }

  return (
    <View
      ref={frame}
      style={[StyleSheet.absoluteFill, { backgroundColor: tile }]}
      pointerEvents={interactive ? 'auto' : 'none'}
      accessible={!interactive}
      role={interactive ? undefined : 'img'}
      aria-label={label}
      onTouchStart={() => holdScroll?.(true)}
      onTouchEnd={() => holdScroll?.(false)}
      onTouchCancel={() => holdScroll?.(false)}>
      <MapView
        key={key}
        {...cameraProps}
        // iOS takes the loading colour from here.
        style={[StyleSheet.absoluteFill, { backgroundColor: tile }]}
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
        showsUserLocation={!!userPosition && focused}
        onPress={withPoint(props.onPress)}
        // A tap on one of Google's place names is not reported as a press.
        onPoiClick={withPoint(props.onPress)}
        onLongPress={withPoint(props.onLongPress)}>
        {areas?.map(area => (
          <RatedArea
            key={area.id}
            area={area}
            dark={dark}
            onPress={() => props.onAreaPress?.(area.id)}
          />
        ))}
        {markers.map(marker => (
          <MapPin
            key={marker.id}
            marker={marker}
            spoken={spoken}
            onMarkerPress={pressMarker}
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
                onPress={() => pressMarker(id)}
              />
            ),
        )}
      </MapView>
      {earlyCamera && (
        <EarlyPins
          markers={markers}
          camera={earlyCamera}
          onMarkerPress={props.onMarkerPress}
        />
      )}
    </View>
  );
}
