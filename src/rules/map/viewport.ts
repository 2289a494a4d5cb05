import type { Bounds, Point, Size } from '@/types/geo';
import type { MapCamera } from '@/types/map';
import type { Viewport } from '@/types/pins';
import { fromWorld, GRID_BITS, toWorld } from './mercator';

export const WORLD_VIEW: MapCamera = { lat: 25, lng: 10, zoom: 1.8 };
export const STREET_ZOOM = 16;
export const MAX_ZOOM = 19;

/** Room for a pin and the controls that float over the map's edges. */
const FIT_MARGIN = { across: 48, down: 100 };

export const worldWidth = (zoom: number): number => 256 * 2 ** zoom;

/** How many steps of the stored map grid a length on screen covers. */
export const gridSteps = (points: number, zoom: number): number =>
  Math.round((points * 2 ** GRID_BITS) / worldWidth(zoom));

export const cameraAt = (
  { lat, lng }: Point,
  zoom = STREET_ZOOM,
): MapCamera => ({ lat, lng, zoom });

/** What is in view, with `margin` points more on every side. */
export function viewBounds({ camera, size }: Viewport, margin = 0): Bounds {
  const { x, y } = toWorld(camera);
  const across = (size.width / 2 + margin) / worldWidth(camera.zoom);
  const down = (size.height / 2 + margin) / worldWidth(camera.zoom);
  const northWest = fromWorld({ x: x - across, y: y - down });
  const southEast = fromWorld({ x: x + across, y: y + down });
  return {
    north: y - down <= 0 ? 90 : northWest.lat,
    south: y + down >= 1 ? -90 : southEast.lat,
    west: across >= 0.5 ? -180 : northWest.lng,
    east: across >= 0.5 ? 180 : southEast.lng,
  };
}

export function isWellInView(viewport: Viewport, { lat, lng }: Point): boolean {
  const { south, north, west, east } = viewBounds(
    viewport,
    -FIT_MARGIN.across / 2,
  );
  const across =
    west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return across && lat >= south && lat <= north;
}

/** The closest view of all the points, going over the date line where that is tighter. */
export function cameraFitting(
  points: Point[],
  size: Size,
  maxZoom = STREET_ZOOM,
): MapCamera {
  if (!points.length) {
    return WORLD_VIEW;
  }
  const positions = points.map(toWorld);
  const xs = positions.map(({ x }) => x).sort((a, b) => a - b);
  const widestGap = xs
    .map((x, index) => ({
      end: x,
      width: x - (xs[index - 1] ?? Math.max(...xs) - 1),
    }))
    .reduce((widest, gap) => (gap.width > widest.width ? gap : widest));
  const width = Math.max(0, 1 - widestGap.width);
  const top = Math.min(...positions.map(({ y }) => y));
  const height = Math.max(...positions.map(({ y }) => y)) - top;

  const zoomFor = (span: number, room: number, margin: number) =>
    Math.log2(Math.max(room / 2, room - 2 * margin) / (span * worldWidth(0)));
  const zoom = Math.min(
    maxZoom,
    zoomFor(width, size.width, FIT_MARGIN.across),
    zoomFor(height, size.height, FIT_MARGIN.down),
  );
  return cameraAt(
    fromWorld({ x: widestGap.end + width / 2, y: top + height / 2 }),
    zoom,
  );
}
