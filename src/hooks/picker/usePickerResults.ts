import { useMemo } from 'react';
import { LARGE_CITY_POPULATION } from '@/constants/venues';
import { nameWords } from '@/rules/venues/names';
import { holdsLink, pastedPosition } from '@/rules/venues/pastedPosition';
import { matchWeight } from '@/rules/venues/ranking';
import type { Core } from '@/services/core';
import {
  mergeSuggestions,
  savedSuggestions,
  venueSuggestions,
} from '@/services/places/suggestPlaces';
import type { PlaceQuery } from '@/types/venues';
import { foldText } from '@/utils/fold';
import { useCoreQuery } from '../useQuery';

const MAX_CITIES = 5;

/** Saved places as soon as they are read, and venues whenever they follow. */
function useSuggestions(request: PlaceQuery) {
  const saved = useCoreQuery(savedSuggestions, request);
  const venues = useCoreQuery(venueSuggestions, request);
  const suggestions = useMemo(() => {
    // Until the new answer comes, the last one keeps only the rows that still match.
    const words = venues.outdated ? nameWords(request.query) : [];
    const matching = venues.data?.filter(({ name }) =>
      matchWeight(foldText(name), words),
    );
    return mergeSuggestions(saved.data ?? [], matching ?? []);
  }, [saved.data, venues.data, venues.outdated, request.query]);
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
