import { findPlace, HAS_PIN, searchPlaces } from '@/db/places/places';
import type { Point } from '@/types/geo';
import { useJournalQuery } from '../useQuery';

/** Its data is null when there is no such place. */
export const usePlace = (placeId: string | null) =>
  useJournalQuery(findPlace, placeId ?? '');

export const usePlacesNamed = (
  text: string,
  { lat, lng }: Point,
  limit: number,
) =>
  useJournalQuery(searchPlaces, {
    text,
    among: HAS_PIN,
    near: { lat, lng },
    limit,
  });
