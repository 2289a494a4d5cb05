import { LARGE_CITY_POPULATION } from '@/constants/venues';
import { isInCity } from '@/rules/places/cities';
import { countryName, regionLabel } from '@/rules/venues/areaNames';
import {
  citiesNamed,
  citiesStarting,
  ownCities,
} from '@/services/places/findCities';
import type { Point } from '@/types/geo';
import type { CityCount } from '@/types/places';
import { counted, dotted } from '@/utils/text';
import { useCoreQuery } from '../useQuery';

export interface FoundCity extends Point {
  name: string;
  about: string;
  /** Most words name a village somewhere. */
  isMinor: boolean;
  /** Set where the user has places. */
  own?: CityCount;
}

const asFound = (own: CityCount): FoundCity => ({
  lat: own.lat,
  lng: own.lng,
  name: own.name ?? '',
  about: dotted(countryName(own.countryCode), counted(own.count, 'place')),
  isMinor: false,
  own,
});

/** The user's own cities that start as typed, then any city of that name. */
export function useCitySearch(text: string) {
  const all = useCoreQuery(ownCities).data ?? [];
  const named = useCoreQuery(citiesNamed, text);
  const own = citiesStarting(all, text);
  const others = (named.outdated ? [] : (named.data ?? [])).flatMap(
    (city): FoundCity | [] => {
      const { name, lat, lng } = city;
      const same = all.find(
        known => known.name === name && isInCity(known, city),
      );
      if (same) {
        return own.includes(same) ? [] : asFound(same);
      }
      return {
        name,
        lat,
        lng,
        about: regionLabel(city),
        isMinor: city.population < LARGE_CITY_POPULATION,
      };
    },
  );
  return {
    cities: [...own.map(asFound), ...others],
    searching: named.outdated,
  };
}
