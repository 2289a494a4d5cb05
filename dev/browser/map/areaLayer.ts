import L from 'leaflet';
import { AREA_RING_OPACITY, AREA_RINGS } from '@/rules/insights/ratedAreas';
import { PIN_COLORS } from '@/theme/pinArt';
import type { MapArea } from '@/types/map';
import { inView } from './pinLayer';

export function areaLayer(
  map: L.Map,
  areas: readonly MapArea[],
  onPress: (id: string) => void,
) {
  return L.layerGroup(
    areas.flatMap(area => {
      const centre = inView(map, area);
      const button = L.DomUtil.create('button', 'area-mean');
      button.textContent = area.text;
      button.ariaLabel = area.label;
      button.onclick = () => onPress(area.id);
      const icon = L.divIcon({
        className: '',
        html: button,
        iconSize: [44, 44],
      });
      return [
        ...AREA_RINGS.map(share =>
          L.circle(centre, {
            radius: share * area.radius,
            stroke: false,
            fillColor: PIN_COLORS[area.tone].fill + AREA_RING_OPACITY,
            fillOpacity: 1,
            interactive: false,
          }),
        ),
        L.marker(centre, { icon, keyboard: false }),
      ];
    }),
  );
}
