import { countryName } from '@/rules/venues/areaNames';
import type { Core } from '@/services/core';
import { areaAt } from '@/services/places/ensurePlace';
import { placesUnderPin } from '@/services/places/suggestPlaces';
import type { Point } from '@/types/geo';
import { useCoreQuery } from '../useQuery';

const placesUnder = async (core: Core, pin: Point | null) =>
  pin && placesUnderPin(core, pin);
const areaOf = async (core: Core, pin: Point | null) =>
  pin && areaAt(core, pin);

/** The city that a dropped pin is in, and the saved places that it may really be. */
export function usePinSurroundings(pin: Point | null) {
  const offers = useCoreQuery(placesUnder, pin);
  const area = useCoreQuery(areaOf, pin);
  const { city, countryCode = null } = area.data ?? {};
  return {
    offers: offers.data ?? [],
    checking: offers.outdated,
    area: [city, countryName(countryCode)].filter(Boolean).join(', '),
  };
}
