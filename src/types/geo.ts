export interface Point {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the area crosses the date line. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface Size {
  width: number;
  height: number;
}

export type DistanceUnit = 'km' | 'mi';
