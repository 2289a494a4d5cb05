import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { usePinCorners } from '@/hooks/map/usePins';
import type { PinFilter } from '@/types/pins';
import type { CityArea } from '@/types/places';
import { PinMap } from './PinMap';

interface CityMapProps {
  filter: PinFilter & { city: CityArea };
  onOpen(placeId: string): void;
}

/** The pins of one city's list. It fills its parent. */
export function CityMap({ filter, onOpen }: CityMapProps) {
  const map = useMapCamera();
  const corners = usePinCorners(filter).data;
  const fit = useEffectEvent(
    () =>
      corners &&
      map.fit(corners.length ? corners : [filter.city], { animated: false }),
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
