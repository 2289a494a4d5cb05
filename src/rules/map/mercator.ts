import type { Point } from '@/types/geo';
import { RADIANS, wrapLongitude } from '../geo';

const MAX_LATITUDE = 85.051128;

/** Stored map positions are whole numbers on a square grid with 2^30 steps a side. */
export const GRID_BITS = 30;

/** A position on the square world map, each axis from 0 to 1, from the north-west corner. */
export interface WorldPosition {
  x: number;
  y: number;
}

export function toWorld({ lat, lng }: Point): WorldPosition {
  const clamped = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(clamped * RADIANS)) / (2 * Math.PI),
  };
}

export const fromWorld = ({ x, y }: WorldPosition): Point => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lng: wrapLongitude((x - 0.5) * 360),
});

export function toGrid(point: Point): [number, number] {
  const { x, y } = toWorld(point);
  return [Math.floor((x % 1) * 2 ** GRID_BITS), Math.floor(y * 2 ** GRID_BITS)];
}
