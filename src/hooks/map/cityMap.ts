import { Dimensions } from 'react-native';
import { pinCorners } from '@/db/map/pins';
import { cameraFitting } from '@/rules/map/viewport';
import type { Core } from '@/services/core';
import { pinsInView } from '@/services/places/mapView';
import { ofCore, ofJournal, whenRead } from '@/services/queries/sharedQueries';
import { GAP, isShort, isWide, READING_WIDTH } from '@/theme';
import type { Point, Size } from '@/types/geo';
import type { PinFilter } from '@/types/pins';
import type { CityArea } from '@/types/places';

export type CityFilter = PinFilter & { city: CityArea };

/** The map above a city's list. A wide window has it beside the list, where only a layout tells its size. */
export const cityMapSize = (window: Size): Size | undefined =>
  isWide(window)
    ? undefined
    : {
        width: Math.min(window.width, READING_WIDTH) - 2 * GAP.md,
        height: isShort(window) ? 168 : 240,
      };

/** The pins that a city's map opens with. Null where its size is not known ahead. */
export function cityPinsReading(filter: CityFilter, points: Point[]) {
  const size = cityMapSize(Dimensions.get('window'));
  return size
    ? ofJournal(pinsInView, filter, {
        camera: cameraFitting(points, size),
        size,
      })
    : null;
}

async function pointsToShow(core: Core, filter: CityFilter) {
  const corners = await pinCorners(core.journal, filter);
  const points = corners.length ? corners : [filter.city];
  const pins = cityPinsReading(filter, points);
  await whenRead(core, pins ? [pins] : []);
  return points;
}

/** The points that a city's map has to show. Its pins are read with them. */
export const cityMapReading = (filter: CityFilter) =>
  ofCore(pointsToShow, filter);
