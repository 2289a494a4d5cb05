import { bestEntryAt } from '@/db/entries';
import { latestPhotoAt } from '@/db/photos';
import { findPlace, HAS_PIN, searchPlaces } from '@/db/places';
import type { Sql } from '@/db/sql';
import { tagsOfPlace } from '@/db/tags';
import type { Point } from '@/types/geo';
import { useJournalQuery } from '../useQuery';

async function describePlace(db: Sql, placeId: string | null) {
  const place = placeId === null ? null : await findPlace(db, placeId);
  return (
    place && {
      place,
      tags: await tagsOfPlace(db, place.id),
      bestEntry: await bestEntryAt(db, place.id),
      latestPhoto: await latestPhotoAt(db, place.id),
    }
  );
}

/** Its data is null when there is no such place. */
export const usePlace = (placeId: string | null) =>
  useJournalQuery(describePlace, placeId);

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
