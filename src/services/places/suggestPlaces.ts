import { SAME_PLACE_METRES } from '@/constants/limits';
import { VENUE_TIMEOUT } from '@/constants/venues';
import {
  openPlacesAround,
  placesAroundAny,
  placesOfVenues,
  placesWithWords,
} from '@/db/places/placeMatches';
import { placesNear } from '@/db/places/places';
import { metresBetween } from '@/rules/geo';
import { savedChoice, venueChoice } from '@/rules/places/placeIdentity';
import { NAMESAKE_METRES } from '@/rules/places/samePlace';
import { nameWords } from '@/rules/venues/names';
import { matchSavedPlaces } from '@/rules/venues/savedVenues';
import type { Point } from '@/types/geo';
import type { Place } from '@/types/journal';
import type { PlaceQuery, PlaceSuggestion, Spot, Venue } from '@/types/venues';
import { withTimeout } from '@/utils/async';
import { uniqueBy } from '@/utils/collections';
import { logged } from '@/utils/log';
import type { Core } from '../core';

const SAVED_NEARBY = { metres: 2000, limit: 6 };
// More would push the venue that the user is sitting in out of view.
const MAX_SAVED_A_WALK_AWAY = 2;
const A_WALK_METRES = 150;
const MAX_SAVED_MATCHES = 20;
const SAME_CITY_METRES = 5000;

const suggestSaved = (place: Place, near: Point | null): PlaceSuggestion => ({
  ...savedChoice(place),
  metres: near && metresBetween(near, place),
  city: place.city,
  saved: place,
});

/** The district tells branches apart where they have no address. */
export async function whereabouts({ device }: Core, venue: Spot) {
  const town = await device.gazetteer.cityAt(venue).catch(logged('towns.find'));
  return { city: town?.name ?? null, district: town?.district };
}

async function suggestVenue(
  core: Core,
  venue: Venue,
  near: Point | null,
): Promise<PlaceSuggestion> {
  const metres = near && metresBetween(near, venue);
  const isLocal = metres !== null && metres <= SAME_CITY_METRES;
  const area = isLocal ? { city: null } : await whereabouts(core, venue);
  return { ...venueChoice(venue), ...area, metres, saved: null };
}

export async function savedSuggestions(
  { journal }: Core,
  { near, query }: PlaceQuery,
): Promise<PlaceSuggestion[]> {
  const { metres, limit } = SAVED_NEARBY;
  const places = query.trim()
    ? await placesWithWords(journal, near, nameWords(query), MAX_SAVED_MATCHES)
    : await openPlacesAround(journal, near, metres, limit);
  const isWorthARow = (place: PlaceSuggestion, index: number) =>
    query.trim() ||
    index < MAX_SAVED_A_WALK_AWAY ||
    (place.metres ?? 0) < A_WALK_METRES;
  return places.map(place => suggestSaved(place, near)).filter(isWorthARow);
}

/** The saved places that a pin at this point may really be, nearest first. */
export async function placesUnderPin(
  { journal }: Core,
  pin: Point,
): Promise<PlaceSuggestion[]> {
  const places = await placesNear(journal, pin, SAME_PLACE_METRES, -1);
  return places.map(place => suggestSaved(place, pin));
}

async function findVenues(core: Core, { near, query, quick }: PlaceQuery) {
  const { journal, device } = core;
  const text = query.trim();
  const venues = await (text
    ? device.placeSearch.text(text, near, quick)
    : near && device.placeSearch.nearby(near.lat, near.lng));
  if (!venues?.length) {
    return [];
  }
  const externalIds = venues.map(venue => venue.externalId);
  const saved = matchSavedPlaces(
    venues,
    await placesOfVenues(journal, externalIds),
    await placesAroundAny(journal, venues, NAMESAKE_METRES),
  );
  const suggestions = await Promise.all(
    venues.map(venue => {
      const place = saved.get(venue.externalId);
      return place
        ? suggestSaved(place, near)
        : suggestVenue(core, venue, near);
    }),
  );
  return suggestions.filter(suggestion => text || !suggestion.saved?.closed);
}

/** Venues, each as its saved place if it has one. Null when the search fails or is too slow. */
export const venueSuggestions = (
  core: Core,
  request: PlaceQuery,
): Promise<PlaceSuggestion[] | null> =>
  withTimeout(findVenues(core, request), VENUE_TIMEOUT).catch(
    logged('venues.search', null),
  );

/** Saved places first, and each place once. */
export function mergeSuggestions(
  saved: readonly PlaceSuggestion[],
  venues: readonly PlaceSuggestion[],
): PlaceSuggestion[] {
  return uniqueBy(
    [...saved, ...venues.filter(venue => venue.saved), ...venues],
    suggestion => suggestion.placeId ?? suggestion.externalId,
  );
}

export async function suggestPlaces(
  core: Core,
  request: PlaceQuery,
): Promise<{ suggestions: PlaceSuggestion[]; venuesFailed: boolean }> {
  const [saved, venues] = await Promise.all([
    savedSuggestions(core, request),
    venueSuggestions(core, request),
  ]);
  return {
    suggestions: mergeSuggestions(saved, venues ?? []),
    venuesFailed: !venues,
  };
}
