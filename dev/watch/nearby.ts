import { metresBetween } from '@/rules/geo';
import type { Point } from '@/types/geo';
import type { WatchList, WatchPlace } from '@/types/watch';
import { distanceLabel } from '@/rules/labels';

export interface NearbyRow {
  place: WatchPlace;
  distance: string;
}

export type Nearby =
  | { state: 'noLocation' | 'noFavourites' }
  | { state: 'noneNearby'; radius: string }
  | { state: 'places'; rows: NearbyRow[] };

/** The preview's twin of Nearby.swift and Nearby.kt. One file of cases holds the three together. */
export function nearby(list: WatchList | null, position: Point | null): Nearby {
  if (!position) {
    return { state: 'noLocation' };
  }
  if (!list?.places.length) {
    return { state: 'noFavourites' };
  }
  const reach = Math.round(list.radiusKm * 100_000);
  const rows = list.places
    .map(place => ({
      place,
      centimetres: Math.round(metresBetween(position, place) * 100),
    }))
    .filter(({ centimetres }) => centimetres <= reach)
    .sort(
      (a, b) =>
        a.centimetres - b.centimetres ||
        (b.place.rating ?? 0) - (a.place.rating ?? 0),
    )
    .map(({ place, centimetres }) => ({
      place,
      distance: distanceLabel(centimetres / 100, list.unit),
    }));
  return rows.length
    ? { state: 'places', rows }
    : { state: 'noneNearby', radius: distanceLabel(reach / 100, list.unit) };
}
