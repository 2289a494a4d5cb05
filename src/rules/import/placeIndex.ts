import { SAME_PLACE_METRES } from '@/constants/limits';
import type { Point } from '@/types/geo';
import type { ImportRow } from '@/types/imports';
import type { PlaceChoice } from '@/types/journal';
import { foldText } from '@/utils/fold';
import { metresBetween } from '../geo';

const CELLS_PER_DEGREE = 500;
const AROUND = [-1, 0, 1];

const cellOf = ({ lat, lng }: Point, up = 0, across = 0) =>
  `${Math.floor(lat * CELLS_PER_DEGREE) + up} ${Math.floor(lng * CELLS_PER_DEGREE) + across}`;

/** Finds the place that a row repeats: by its name and position, or its name and address. */
export function createPlaceIndex() {
  const byName = new Map<string, Map<string, PlaceChoice[]>>();
  return {
    add(place: PlaceChoice) {
      const name = foldText(place.name);
      const spots = byName.get(name) ?? new Map<string, PlaceChoice[]>();
      const cell = cellOf(place);
      byName.set(name, spots.set(cell, [...(spots.get(cell) ?? []), place]));
      // A bare name may be a whole town, which can hold two branches.
      if (place.address && /[\d,]/.test(place.address)) {
        spots.set(`at ${foldText(place.address)}`, [place]);
      }
    },

    find({ name, point, address }: ImportRow): PlaceChoice | undefined {
      const spots = byName.get(foldText(name ?? ''));
      if (!spots || !point) {
        return spots?.get(`at ${foldText(address ?? '')}`)?.[0];
      }
      return AROUND.flatMap(up =>
        AROUND.flatMap(across => spots.get(cellOf(point, up, across)) ?? []),
      ).find(place => metresBetween(place, point) <= SAME_PLACE_METRES);
    },
  };
}
