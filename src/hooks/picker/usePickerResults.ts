import { useMemo } from 'react';
import { LARGE_CITY_POPULATION, VENUE_SEARCH_METRES } from '@/constants/venues';
import { nameKey, nameWords } from '@/rules/venues/names';
import { holdsLink, pastedPosition } from '@/rules/venues/pastedPosition';
import { matchWeight } from '@/rules/venues/ranking';
import { otherNames } from '@/rules/venues/venueDetails';
import type { Core } from '@/services/core';
import {
  mergeSuggestions,
  savedSuggestions,
  venueSuggestions,
} from '@/services/places/suggestPlaces';
import { type NameInCity, nameInCity } from '@/services/venues/nameInCity';
import type { PlaceQuery } from '@/types/venues';
import { foldText } from '@/utils/fold';
import { useCore } from '../useCore';
import { useCoreQuery } from '../useQuery';

const MAX_CITIES = 5;

const closeMatches = async (core: Core, request: PlaceQuery) =>
  request.query.trim()
    ? venueSuggestions(core, { ...request, quick: true })
    : [];

/** Saved places as soon as they are read, then the venues close by, and the rest whenever they follow. */
function useSuggestions(request: PlaceQuery) {
  const saved = useCoreQuery(savedSuggestions, request);
  const close = useCoreQuery(closeMatches, request);
  const venues = useCoreQuery(venueSuggestions, request);
  const early = close.outdated ? null : close.data;
  const suggestions = useMemo(() => {
    if (!venues.outdated) {
      return mergeSuggestions(saved.data ?? [], venues.data ?? []);
    }
    // Until the new answer comes, the last one keeps only the rows that still match.
    const words = nameWords(request.query);
    const matching = (venues.data ?? []).filter(venue =>
      matchWeight(
        foldText([venue.name, venue.cuisine, ...otherNames(venue)].join(' ')),
        words,
      ),
    );
    return mergeSuggestions(saved.data ?? [], [...(early ?? []), ...matching]);
  }, [saved.data, early, venues.data, venues.outdated, request.query]);
  return {
    suggestions,
    searching: saved.outdated || venues.outdated,
    failed: saved.failed || venues.data === null,
    retry() {
      saved.retry();
      venues.retry();
    },
  };
}

const citiesNamed = ({ device }: Core, name: string) =>
  device.gazetteer.citiesNamed(name);

const readNameInCity = ({ device }: Core, { query, near }: PlaceQuery) =>
  nameInCity(device.gazetteer, query, near);

/** Everything that the picker's text may mean: places, cities, or a position. */
export function usePickerResults(request: PlaceQuery) {
  const places = useSuggestions(request);
  const named = useCoreQuery(citiesNamed, request.query);
  const core = useCore();
  const reading = useCoreQuery(readNameInCity, request);
  const position = pastedPosition(request.query);
  const cities = named.outdated ? [] : (named.data ?? []);
  // Most words name a village somewhere, so those count only when nothing else matches.
  const foundNothing = !places.searching && !places.suggestions.length;
  const likely = cities.filter(
    city => foundNothing || city.population >= LARGE_CITY_POPULATION,
  );
  // With a "Little Tokyo" in the list, those words are its name.
  const unlessListed = (found: NameInCity) =>
    found &&
    !places.suggestions.some(
      ({ name, metres }) =>
        metres !== null &&
        metres <= VENUE_SEARCH_METRES &&
        nameKey(name).includes(nameKey(request.query)),
    )
      ? found
      : null;
  return {
    ...places,
    /** The text as a name and a city. */
    inCity: unlessListed(reading.outdated ? null : (reading.data ?? null)),
    /** The same, for a tap that comes before it has been read. */
    awaitInCity: () => readNameInCity(core, request).then(unlessListed),
    cities: likely.slice(0, MAX_CITIES),
    /** A town of that name, to offer after the places. */
    town: likely.length ? undefined : cities[0],
    position,
    isEmptyLink: !position && holdsLink(request.query),
  };
}
