import { citiesIn } from '@/db/places/placeLists';
import type { CityCount } from '@/types/places';
import { foldText } from '@/utils/fold';
import { logged } from '@/utils/log';
import type { Core } from '../core';

/** The cities where the user has places, the fullest first. */
export const ownCities = async ({ journal }: Core) =>
  (await citiesIn(journal, { shelf: null, tagKeys: [], cuisine: null }))
    .filter(city => city.name)
    .sort((a, b) => b.count - a.count);

export const citiesStarting = (cities: readonly CityCount[], text: string) =>
  cities.filter(city =>
    ` ${foldText(city.name ?? '')}`.includes(` ${foldText(text.trim())}`),
  );

export const citiesNamed = async ({ device }: Core, text: string) =>
  text.trim()
    ? device.gazetteer.citiesNamed(text).catch(logged('places.cities', []))
    : [];
