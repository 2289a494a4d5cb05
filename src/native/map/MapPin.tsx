import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { pinFrame, pinName } from '@/theme/pinArt';
import type { MapMarker, MapSurfaceProps } from '@/types/map';
import { PIN_IMAGES } from '../../../assets/pins';
import { toLatLng, toPoint } from './coordinates';

interface MapPinProps extends Pick<
  MapSurfaceProps,
  'onMarkerPress' | 'onMarkerDragEnd'
> {
  marker: MapMarker;
  /** Screen readers speak a marker's title, but a title also pops up on every tap. */
  spoken: boolean;
}

export function MapPin({
  marker,
  spoken,
  onMarkerPress,
  onMarkerDragEnd,
}: MapPinProps) {
  const { id, look, label, selected, draggable } = marker;
  const picture = PIN_IMAGES[pinName(look, selected)];
  return (
    <Marker
      // On iOS `image` becomes a view, which stays blank when its changes are not tracked.
      {...(Platform.OS === 'ios' ? { icon: picture } : { image: picture })}
      tracksViewChanges={false}
      coordinate={toLatLng(marker)}
      anchor={pinFrame(look, selected).anchor}
      title={spoken ? label : undefined}
      zIndex={selected || draggable ? 1 : 0}
      draggable={draggable}
      stopPropagation
      onPress={() => onMarkerPress?.(id)}
      onDragEnd={event =>
        onMarkerDragEnd?.(id, toPoint(event.nativeEvent.coordinate))
      }
    />
  );
}
