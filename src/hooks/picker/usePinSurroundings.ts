import { countryName } from '@/rules/venues/areaNames';
import { areaAt } from '@/services/places/ensurePlace';
import { placesUnderPin } from '@/services/places/suggestPlaces';
import type { Point } from '@/types/geo';
import { useCoreQuery } from '../useQuery';

/** The city that a dropped pin is in, and the saved places that it may really be. */
export function usePinSurroundings(pin: Point | null) {
  const offers = useCoreQuery(
    async (core, at) => at && placesUnderPin(core, at),
    pin,
  );
  const area = useCoreQuery(async (core, at) => at && areaAt(core, at), pin);
  const { city, countryCode = null } = area.data ?? {};
  return {
    offers: offers.data ?? [],
    checking: offers.outdated,
    area: [city, countryName(countryCode)].filter(Boolean).join(', '),
  };
}
