import zoneAt from '@photostructure/tz-lookup';
import type { Point } from '@/types/geo';
import type { Clock } from '@/types/platform';
import { isRealPosition } from '../geo';

/** The clock on the wall at a place, as minutes east of UTC. With no place it is the device's. */
export function offsetAtPlace(
  clock: Pick<Clock, 'utcOffsetAt'>,
  place: Point | null | undefined,
): (instant: number) => number {
  const zone =
    place && isRealPosition(place) ? zoneAt(place.lat, place.lng) : undefined;
  return instant => clock.utcOffsetAt(instant, zone);
}
