import { Circle } from 'react-native-maps';
import { AREA_RING_OPACITY, AREA_RINGS } from '@/rules/insights/ratedAreas';
import { PIN_COLORS } from '@/theme/pinArt';
import type { MapArea } from '@/types/map';
import { toLatLng } from './coordinates';
import { MapCaption } from './MapCaption';

interface RatedAreaProps {
  area: MapArea;
  dark: boolean;
  onPress(): void;
}

export function RatedArea({ area, dark, onPress }: RatedAreaProps) {
  return (
    <>
      {AREA_RINGS.map(share => (
        <Circle
          key={share}
          center={toLatLng(area)}
          radius={share * area.radius}
          fillColor={PIN_COLORS[area.tone].fill + AREA_RING_OPACITY}
          strokeColor="transparent"
        />
      ))}
      <MapCaption
        key={`${dark} ${area.text}`}
        centred
        point={area}
        text={area.text}
        width={44}
        dark={dark}
        onPress={onPress}
      />
    </>
  );
}
