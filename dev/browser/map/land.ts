import type {
  FeatureCollection,
  GeoJSON,
  MultiPolygon,
  Position,
} from 'geojson';
import { feature } from 'topojson-client';
import atlasUrl from 'world-atlas/land-50m.json?url';
import { toWorld, type WorldPosition } from '@/rules/map/mercator';

export interface Coast {
  points: WorldPosition[];
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The data is spherical, so a ring that crosses the date line is unwrapped to run past the edge. */
function coastOf(ring: Position[]): Coast {
  let previous = ring[0]?.[0] ?? 0;
  const points = ring.map(([lng = 0, lat = 0]) => {
    previous = lng - 360 * Math.round((lng - previous) / 360);
    return toWorld({ lat, lng: previous });
  });
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  return {
    points,
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

async function fetchCoasts(): Promise<Coast[]> {
  const atlas = await (await fetch(atlasUrl)).json();
  const land = feature(
    atlas,
    'land',
  ) as GeoJSON as FeatureCollection<MultiPolygon>;
  return land.features.flatMap(part =>
    part.geometry.coordinates.flat().map(coastOf),
  );
}

let coasts: Promise<Coast[]> | undefined;

export const loadCoasts = () => (coasts ??= fetchCoasts());
