import { SECOND } from './time';

export const VENUE_TIMEOUT = 8 * SECOND;
export const MAX_NEARBY_VENUES = 25;
/** Enough for all of a rarer cuisine in a large city. */
export const MAX_VENUE_RESULTS = 40;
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
