import type { Point } from '@/types/geo';

/** Trips go by squares of a quarter of a degree, which is 28 km or less. */
const PER_DEGREE = 4;
const PER_ROW = 360 * PER_DEGREE + 1;

/** The number of the square that holds the columns `lat` and `lng`. */
export const SQUARE_SQL = `CAST((lat + 90) * ${PER_DEGREE} AS INTEGER) * ${PER_ROW} + CAST((lng + 180) * ${PER_DEGREE} AS INTEGER)`;

export const centreOfSquare = (square: number): Point => ({
  lat: (Math.floor(square / PER_ROW) + 0.5) / PER_DEGREE - 90,
  lng: ((square % PER_ROW) + 0.5) / PER_DEGREE - 180,
});
