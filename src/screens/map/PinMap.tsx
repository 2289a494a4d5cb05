import { useMemo } from 'react';
import { useHostViews } from '@/hooks/useCore';
import type { useMapCamera } from '@/hooks/map/useMapCamera';
import { usePinGroups } from '@/hooks/map/usePins';
import { usePosition } from '@/hooks/usePosition';
import { namedMarkers } from '@/rules/map/captions';
import { cornersOf, metresBetween } from '@/rules/geo';
import { cameraFitting, MAX_ZOOM } from '@/rules/map/viewport';
import { usePalette } from '@/theme';
import type { Bounds, Point } from '@/types/geo';
import type { Viewport } from '@/types/pins';

interface PinMapProps {
  map: ReturnType<typeof useMapCamera>;
  viewport: Viewport;
  selectedId?: string;
  onOpenPlace(placeId: string): void;
  /** For places too close together for any zoom to part. */
  onOpenSpot(bounds: Bounds): void;
  onLongPress(point: Point): void;
}

const ONE_SPOT_METRES = 25;

export function PinMap({
  map,
  viewport,
  selectedId,
  onOpenPlace,
  onOpenSpot,
  onLongPress,
}: PinMapProps) {
  const { MapSurface } = useHostViews();
  const groups = usePinGroups(viewport).data;

  const markers = useMemo(
    () => namedMarkers(groups ?? [], viewport, selectedId),
    [groups, viewport, selectedId],
  );

  function press(id: string) {
    const group = groups?.find(({ placeId }) => placeId === id);
    if (!group || group.count === 1) {
      return onOpenPlace(id);
    }
    const corners = cornersOf(group);
    return metresBetween(...corners) < ONE_SPOT_METRES ||
      viewport.camera.zoom > MAX_ZOOM - 0.5
      ? onOpenSpot(group)
      : map.moveTo(cameraFitting(corners, viewport.size, MAX_ZOOM));
  }

  return (
    <MapSurface
      ref={map.handle}
      label="Map of your places"
      interactive
      dark={usePalette().dark}
      initialCamera={viewport.camera}
      markers={markers}
      userPosition={usePosition().position}
      onCameraChange={map.onCameraChange}
      onMarkerPress={press}
      onLongPress={onLongPress}
    />
  );
}
