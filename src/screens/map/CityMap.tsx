import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { usePinCorners } from '@/hooks/map/usePins';
import { cameraFitting, PIN_ROOM } from '@/rules/map/viewport';
import type { Size } from '@/types/geo';
import type { PinFilter } from '@/types/pins';
import type { CityArea } from '@/types/places';
import { PinMap } from './PinMap';

interface CityMapProps {
  filter: PinFilter & { city: CityArea };
  /** Its size, where that is known. Its pins are then read while it is laid out. */
  size?: Size;
  onOpen(placeId: string): void;
}

/** The pins of one city's list. It fills its parent. */
export function CityMap({ filter, size, onOpen }: CityMapProps) {
  const corners = usePinCorners(filter).data;
  const points = corners?.length === 0 ? [filter.city] : corners;
  const map = useMapCamera(
    PIN_ROOM,
    size && points && { size, camera: cameraFitting(points, size) },
  );
  const fit = useEffectEvent(
    () => points && map.fit(points, { animated: false }),
  );
  const [extent, measured] = [JSON.stringify(corners), !!map.size];
  useEffect(() => fit(), [extent, measured]);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={map.onLayout}>
      {map.viewport && (
        <PinMap
          map={map}
          viewport={map.viewport}
          filter={filter}
          onOpen={place => onOpen(place.id)}
        />
      )}
    </View>
  );
}
