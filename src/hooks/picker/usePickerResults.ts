import { useMemo } from 'react';
import { LARGE_CITY_POPULATION } from '@/constants/venues';
import { holdsLink, pastedPosition } from '@/rules/venues/pastedPosition';
import type { Core } from '@/services/core';
import {
  mergeSuggestions,
  savedSuggestions,
  venueSuggestions,
} from '@/services/places/suggestPlaces';
import type { PlaceQuery } from '@/types/venues';
import { useCoreQuery } from '../useQuery';

const MAX_CITIES = 5;

/** Saved places as soon as they are read, and venues whenever they follow. */
export function useSuggestions(request: PlaceQuery) {
  const saved = useCoreQuery(savedSuggestions, request);
  const venues = useCoreQuery(venueSuggestions, request);
  return {
    suggestions: useMemo(
      () => mergeSuggestions(saved.data ?? [], venues.data ?? []),
      [saved.data, venues.data],
    ),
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

/** Everything that the picker's text may mean: places, cities, or a position. */
export function usePickerResults(request: PlaceQuery) {
  const places = useSuggestions(request);
  const named = useCoreQuery(citiesNamed, request.query);
  const position = pastedPosition(request.query);
  const cities = named.outdated ? [] : (named.data ?? []);
  // Most words name a village somewhere, so those count only when nothing else matches.
  const foundNothing = !places.searching && !places.suggestions.length;
  const likely = cities.filter(
    city => foundNothing || city.population >= LARGE_CITY_POPULATION,
  );
  return {
    ...places,
    cities: likely.slice(0, MAX_CITIES),
    /** A town of that name, to offer after the places. */
    town: likely.length ? undefined : cities[0],
    position,
    isEmptyLink: !position && holdsLink(request.query),
  };
}

export type PickerResults = ReturnType<typeof usePickerResults>;
