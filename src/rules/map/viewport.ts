import type { Bounds, Point, Size } from '@/types/geo';
import type { MapCamera } from '@/types/map';
import type { Margins, Viewport } from '@/types/pins';
import { fromWorld, GRID_BITS, toWorld } from './mercator';

export const WORLD_VIEW: MapCamera = { lat: 25, lng: 10, zoom: 1.8 };
export const STREET_ZOOM = 16;
export const MAX_ZOOM = 19;

/** What a pin and its name take up around their position. */
export const PIN_ROOM: Margins = { top: 60, right: 56, bottom: 32, left: 56 };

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

/** Where a point is drawn, from the map's top left corner. */
export function onScreen({ camera, size }: Viewport, point: Point) {
  const [centre, at] = [toWorld(camera), toWorld(point)];
  const across = at.x - centre.x - Math.round(at.x - centre.x);
  return {
    x: size.width / 2 + across * worldWidth(camera.zoom),
    y: size.height / 2 + (at.y - centre.y) * worldWidth(camera.zoom),
  };
}

/** How far a span must shift to lie between two ends. The first end wins. */
const overhang = (values: number[], from: number, to: number) =>
  Math.min(Math.min(...values) - from, Math.max(0, Math.max(...values) - to));

/** The smallest pan that brings the points inside the margins: the same camera if they are. */
export function cameraClearing(
  viewport: Viewport,
  points: Point[],
  { top, right, bottom, left }: Margins,
): MapCamera {
  const { camera, size } = viewport;
  const drawn = points.map(point => onScreen(viewport, point));
  const across = overhang(
    drawn.map(({ x }) => x),
    left,
    size.width - right,
  );
  const down = overhang(
    drawn.map(({ y }) => y),
    top,
    size.height - bottom,
  );
  const { x, y } = toWorld(camera);
  const width = worldWidth(camera.zoom);
  return Math.hypot(across, down) < 1
    ? camera
    : cameraAt(
        fromWorld({ x: x + across / width, y: y + down / width }),
        camera.zoom,
      );
}

export const isWellInView = (
  viewport: Viewport,
  point: Point,
  margins: Margins,
): boolean => cameraClearing(viewport, [point], margins) === viewport.camera;

/** The closest view of all the points, going over the date line where that is tighter. */
export function cameraFitting(
  points: Point[],
  size: Size,
  maxZoom = STREET_ZOOM,
  margins = PIN_ROOM,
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
    Math.log2(Math.max(room / 4, room - margin) / (span * worldWidth(0)));
  const zoom = Math.min(
    maxZoom,
    zoomFor(width, size.width, margins.left + margins.right),
    zoomFor(height, size.height, margins.top + margins.bottom),
  );
  const camera = cameraAt(
    fromWorld({ x: widestGap.end + width / 2, y: top + height / 2 }),
    zoom,
  );
  return cameraClearing({ camera, size }, points, margins);
}

/** Places that still share a marker then cannot be parted. */
export const isFullyZoomed = (zoom: number): boolean => zoom > MAX_ZOOM - 0.5;
