import { SECOND } from './time';

export const VENUE_TIMEOUT = 8 * SECOND;
export const MAX_VENUE_RESULTS = 25;
/** How far from the meal a search looks. */
export const VENUE_SEARCH_METRES = 50_000;
/** From this size, a city's name in a query more likely means the city than a dish or a bar. */
export const LARGE_CITY_POPULATION = 100_000;

/** Folders of `assets/bundled`. */
export const PACK_FOLDERS = {
  venues: 'venues',
  gazetteer: 'cities',
  largeCities: 'cities/large',
  towns: 'cities/small',
  cityNames: 'cities/names',
};
