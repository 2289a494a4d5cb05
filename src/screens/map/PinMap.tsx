import { useMemo, useState } from 'react';
import { Sheet } from '@/components/modals/Sheet';
import { notePress } from '@/components/ui/lastPressed';
import type { MapCameraState } from '@/hooks/map/useMapCamera';
import { useRatedAreas } from '@/hooks/insights/useRatedAreas';
import { useHostViews } from '@/hooks/useCore';
import { useRoughPosition } from '@/hooks/usePosition';
import { usePinGroups } from '@/hooks/map/usePins';
import { cornersOf, metresBetween } from '@/rules/geo';
import { namedMarkers } from '@/rules/map/captions';
import { isFullyZoomed, MAX_ZOOM } from '@/rules/map/viewport';
import { usePalette } from '@/theme';
import type { Bounds, Point } from '@/types/geo';
import type { MapMarker } from '@/types/map';
import type { Pin, PinFilter, Viewport } from '@/types/pins';
import { AreaPlaces } from './AreaPlaces';

interface PinMapProps {
  map: MapCameraState;
  viewport: Viewport;
  filter: PinFilter;
  /** It gets a marker even if it has no pin of its own. */
  selected?: Pin;
  /** Shows the mean rating of each area in place of the pins. */
  byArea?: boolean;
  onOpen(place: Pin): void;
  onPress?(): void;
  onLongPress?(point: Point): void;
}

const ONE_SPOT_METRES = 25;

export function PinMap({
  map,
  viewport,
  filter,
  selected,
  byArea,
  onOpen,
  onPress,
  onLongPress,
}: PinMapProps) {
  const { MapSurface } = useHostViews();
  const { handle } = map;
  const groups = usePinGroups(filter, viewport).data;
  /** Places too close together for any zoom to part. */
  const [spot, setSpot] = useState<Bounds | null>(null);

  const markers = useMemo((): MapMarker[] => {
    const pins = namedMarkers(groups ?? [], viewport, selected?.id);
    if (!selected || pins.some(pin => pin.selected)) {
      return pins;
    }
    const { lat, lng, name: label } = selected;
    return [
      ...pins,
      {
        id: 'selected',
        lat,
        lng,
        label,
        look: { kind: 'chosen' },
        selected: true,
      },
    ];
  }, [groups, viewport, selected]);

  function press(id: string) {
    notePress(() => map.handle.current?.focus(id));
    const group = groups?.find(({ placeId }) => placeId === id);
    if (!group || group.count === 1) {
      return group && onOpen({ ...group, id });
    }
    const corners = cornersOf(group);
    return metresBetween(...corners) < ONE_SPOT_METRES ||
      isFullyZoomed(viewport.camera.zoom)
      ? setSpot(group)
      : map.fit(corners, { maxZoom: MAX_ZOOM });
  }

  return (
    <>
      <MapSurface
        ref={handle}
        label="Map of your places"
        interactive
        dark={usePalette().dark}
        initialCamera={viewport.camera}
        markers={byArea ? [] : markers}
        {...useRatedAreas(byArea ? viewport : null)}
        userPosition={useRoughPosition()}
        onCameraChange={map.onCameraChange}
        onMarkerPress={press}
        onPress={onPress}
        onLongPress={onLongPress}
      />
      {spot && (
        <Sheet title="In this area" onClose={() => setSpot(null)}>
          <AreaPlaces
            bounds={spot}
            filter={filter}
            onOpen={place => {
              setSpot(null);
              onOpen(place);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
