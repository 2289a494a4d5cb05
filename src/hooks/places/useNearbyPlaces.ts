import {
  mergeSuggestions,
  savedSuggestions,
  venueSuggestions,
} from '@/services/places/suggestPlaces';
import type { Point } from '@/types/geo';
import { useCoreQuery } from '../useQuery';

const WITHIN_METRES = 150;
const LIMIT = 6;

/** The saved places and venues that someone at this point could be in. */
export function useNearbyPlaces({ lat, lng }: Point) {
  const request = { near: { lat, lng }, query: '' };
  const saved = useCoreQuery(savedSuggestions, request).data;
  const venues = useCoreQuery(venueSuggestions, request).data;
  return mergeSuggestions(saved ?? [], venues ?? [])
    .filter(({ metres }) => metres !== null && metres <= WITHIN_METRES)
    .slice(0, LIMIT);
}
