import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { type CityFilter, cityMapReading } from '@/hooks/map/cityMap';
import { useQuery } from '@/hooks/useQuery';
import { cameraFitting, PIN_ROOM } from '@/rules/map/viewport';
import type { Size } from '@/types/geo';
import { PinMap } from './PinMap';

interface CityMapProps {
  filter: CityFilter;
  /** Where this is known, it opens with its pins. */
  size?: Size;
  onOpen(placeId: string): void;
}

/** The pins of one city's list. It fills its parent. */
export function CityMap({ filter, size, onOpen }: CityMapProps) {
  const points = useQuery(cityMapReading(filter)).data;
  const map = useMapCamera(
    PIN_ROOM,
    size && points && { size, camera: cameraFitting(points, size) },
  );
  const fit = useEffectEvent(
    () => points && map.fit(points, { animated: false }),
  );
  const [extent, measured] = [JSON.stringify(points), !!map.size];
  useEffect(() => fit(), [extent, measured]);
  return (
    <View style={StyleSheet.absoluteFill} {...map.frame}>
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
