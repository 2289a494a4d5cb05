import type { Bounds, Point, Size } from './geo';
import type { MapCamera } from './map';
import type { CityArea, PlaceFilter, PlaceShelf } from './places';
import type { Rating } from './records';

export interface Viewport {
  camera: MapCamera;
  size: Size;
}

/** Points at each edge of a map that something else covers. */
export interface Margins {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface PinFilter extends PlaceFilter {
  shelf: PlaceShelf | null;
  text?: string;
  city?: CityArea;
}

export interface Pin extends Point {
  id: string;
  name: string;
}

/** Places that share a marker. The id, name and rating are those of one of them. */
export interface PinGroup extends Point, Bounds {
  count: number;
  placeId: string;
  name: string;
  bestRating: Rating | null;
  isFavorite: boolean;
  closed: boolean;
}
