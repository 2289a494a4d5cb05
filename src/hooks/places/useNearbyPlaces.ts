import { isInUse, NEAR_METRES } from '@/rules/editor/preselect';
import {
  mergeSuggestions,
  savedSuggestions,
  venueSuggestions,
} from '@/services/places/suggestPlaces';
import type { Point } from '@/types/geo';
import { useCoreQuery } from '../useQuery';

const LIMIT = 6;

/** The saved places and venues that someone at this point could be in. */
export function useNearbyPlaces(point: Point | null) {
  const near = point && { lat: point.lat, lng: point.lng };
  const request = { near, query: '' };
  const saved = useCoreQuery(savedSuggestions, request).data;
  const venues = useCoreQuery(venueSuggestions, request).data;
  return mergeSuggestions(saved ?? [], venues ?? [])
    .filter(({ metres }) => near && metres !== null && metres <= NEAR_METRES)
    .filter(place => place.externalId || (place.saved && isInUse(place.saved)))
    .slice(0, LIMIT);
}
