import type { DistanceUnit, Point } from './geo';

/** A hearted place with no entries has no rating and no dish. */
export interface WatchPlace extends Point {
  name: string;
  rating?: number;
  dish?: string;
}

/** What the phone sends, as JSON. docs/watch.md describes each field. */
export interface WatchList {
  format: 1;
  version: number;
  radiusKm: number;
  unit: DistanceUnit;
  places: WatchPlace[];
}

export interface WatchLink {
  /** Counted in UTF-8. */
  maxPayloadBytes: number;
  /** Leaves the list for the watch to collect. Having no watch is no error. */
  publish(payload: string): Promise<void>;
}
