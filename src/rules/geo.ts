import type { Bounds, Point } from '@/types/geo';

const EARTH_RADIUS_METRES = 6_371_008.8;
export const METRES_PER_MILE = 1609.344;
export const RADIANS = Math.PI / 180;

/** The haversine distance. */
export function metresBetween(a: Point, b: Point): number {
  const half =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, half)));
}

export const wrapLongitude = (lng: number): number =>
  Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);

/** 0,0 is what cameras and other apps write when they have no position. */
export const isRealPosition = ({ lat, lng }: Point): boolean =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);

/** The smallest bounds that hold every point within `metres`. */
export function boundsAround({ lat, lng }: Point, metres: number): Bounds {
  const angle = metres / EARTH_RADIUS_METRES;
  const south = lat - angle / RADIANS;
  const north = lat + angle / RADIANS;
  if (south <= -90 || north >= 90) {
    return { south, north, west: -180, east: 180 };
  }
  const reach = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  return {
    south,
    north,
    west: wrapLongitude(lng - reach),
    east: wrapLongitude(lng + reach),
  };
}

/** The nearer two points are, the greater the dot product of their vectors. */
export function unitVector({ lat, lng }: Point): [number, number, number] {
  const ring = Math.cos(lat * RADIANS);
  return [
    ring * Math.cos(lng * RADIANS),
    ring * Math.sin(lng * RADIANS),
    Math.sin(lat * RADIANS),
  ];
}

export const cornersOf = ({
  south,
  west,
  north,
  east,
}: Bounds): [Point, Point] => [
  { lat: south, lng: west },
  { lat: north, lng: east },
];
