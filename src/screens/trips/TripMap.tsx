import { Group } from '@/components/layout/Group';
import { MAP_FRAME, MapFrame } from '@/components/places/MapFrame';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useHostViews } from '@/hooks/useCore';
import { useGo } from '@/hooks/useGo';
import { cornersOf } from '@/rules/geo';
import { groupMarker, groupOfOne, joinOverlapping } from '@/rules/map/clusters';
import {
  cameraFitting,
  isFullyZoomed,
  MAX_ZOOM,
  PIN_ROOM,
} from '@/rules/map/viewport';
import type { TripInFull } from '@/services/trips/readTrips';
import { usePalette } from '@/theme';

const MAX_PINS = 60;

export function TripMap({
  places,
  title,
}: Pick<TripInFull, 'places' | 'title'>) {
  const { MapSurface } = useHostViews();
  const go = useGo();
  const whole = cameraFitting(places, MAP_FRAME);
  const { handle, viewport, fit, onCameraChange } = useMapCamera(PIN_ROOM, {
    size: MAP_FRAME,
    camera: whole,
  });
  const { zoom } = viewport?.camera ?? whole;
  const groups = joinOverlapping(
    [...places]
      .sort((a, b) => (b.meanRating ?? 0) - (a.meanRating ?? 0))
      .slice(0, MAX_PINS)
      .map(groupOfOne),
    zoom,
  );

  function press(placeId: string) {
    const group = groups.find(each => each.placeId === placeId);
    return group && group.count > 1 && !isFullyZoomed(zoom)
      ? fit(cornersOf(group), { maxZoom: MAX_ZOOM })
      : go('Place', { placeId });
  }

  return (
    <Group
      title="Where you ate"
      aside={places.length > MAX_PINS ? `The best ${MAX_PINS} places` : null}>
      <MapFrame>
        <MapSurface
          ref={handle}
          interactive
          label={`Map of ${title}`}
          dark={usePalette().dark}
          initialCamera={whole}
          markers={groups.map(groupMarker)}
          onCameraChange={onCameraChange}
          onMarkerPress={press}
        />
      </MapFrame>
    </Group>
  );
}
