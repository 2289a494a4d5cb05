import zoneAt from '@photostructure/tz-lookup';
import { iso1A2Codes } from '@rapideditor/country-coder';
import type { Point } from '@/types/geo';
import type { Clock } from '@/types/platform';
import { isRealPosition } from '../geo';
import { countryName } from '../venues/areaNames';

/** The country, or a territory such as Hong Kong, whose borders hold the point. Null at sea. */
export const countryAt = ({ lat, lng }: Point): string | null =>
  // Smallest first, with codes such as the Canaries' and the EU's, which name no country.
  iso1A2Codes([lng, lat]).find(countryName) ?? null;

/** The clock on the wall at a place, as minutes east of UTC. With no place it is the device's. */
export function offsetAtPlace(
  clock: Pick<Clock, 'utcOffsetAt'>,
  place: Point | null | undefined,
): (instant: number) => number {
  const zone =
    place && isRealPosition(place) ? zoneAt(place.lat, place.lng) : undefined;
  return instant => clock.utcOffsetAt(instant, zone);
}
