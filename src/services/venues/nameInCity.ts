import { LARGE_CITY_POPULATION } from '@/constants/venues';
import { cityReadings, townReadings } from '@/rules/venues/cityReadings';
import { nameWords } from '@/rules/venues/names';
import { holdsLink } from '@/rules/venues/pastedPosition';
import { isCommonWord } from '@/rules/venues/venueNames';
import type { Point } from '@/types/geo';
import type { Gazetteer } from '@/types/venues';
import { logged } from '@/utils/log';
import { isAround } from '@/rules/venues/cityChoice';

/** Cities of this name, with any that the user is already in first. */
export async function citiesMeant(
  gazetteer: Gazetteer,
  name: string,
  near?: Point | null,
) {
  const cities = await gazetteer
    .citiesNamed(name)
    .catch(logged('venues.cityNames', []));
  const here = near ? cities.filter(city => isAround(near, city)) : [];
  return [...new Set([...here, ...cities])];
}

/** The cities that a typed town may be. Part of it counts only as a large city, since most words name some village. */
export async function townsMeant(gazetteer: Gazetteer, text: string) {
  for (const { city, isWhole } of [
    { city: text, isWhole: true },
    ...townReadings(text),
  ]) {
    const cities = (await citiesMeant(gazetteer, city)).filter(
      ({ population }) => isWhole || population >= LARGE_CITY_POPULATION,
    );
    if (cities.length) {
      return cities;
    }
  }
  return [];
}

/**
 * The name and the city in "Unlisted Tokyo". Null where the city is more likely part of the name:
 * "Pizzeria Napoli" has no other, and most words are the name of some village.
 */
export async function nameInCity(
  gazetteer: Gazetteer,
  text: string,
  near: Point | null,
) {
  if (holdsLink(text) || (await citiesMeant(gazetteer, text)).length) {
    return null;
  }
  for (const { name, city: cityName, cityFirst, marked } of cityReadings(
    text,
  )) {
    if (!cityFirst && (marked || !nameWords(name).every(isCommonWord))) {
      const city = (await citiesMeant(gazetteer, cityName, near)).find(
        ({ population }) => marked || population >= LARGE_CITY_POPULATION,
      );
      if (city) {
        return { name, city, isAway: !near || !isAround(near, city) };
      }
    }
  }
  return null;
}

export type NameInCity = Awaited<ReturnType<typeof nameInCity>>;
