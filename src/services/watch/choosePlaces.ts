import {
  latestWhereabouts,
  nearestFavouriteIds,
  watchPlaces,
} from '@/db/watch';
import { jsonBytes } from '@/rules/watch/watchList';
import type { Point } from '@/types/geo';
import type { WatchPlace } from '@/types/watch';
import { chunked } from '@/utils/collections';
import type { Core } from '../core';

/** Room for the list's other fields. */
const HEADER_BYTES = 128;
const SMALLEST_PLACE: WatchPlace = { name: '', lat: 0, lng: 0 };
/** Few enough that a Save never waits long for its turn at the database. */
const PLACES_PER_QUERY = 100;

/** As many favourites as the link can carry, nearest the phone first. */
export async function choosePlaces(
  { device, journal }: Core,
  position: Point | null,
): Promise<{ places: WatchPlace[]; allFit: boolean }> {
  let room = device.watch.maxPayloadBytes - HEADER_BYTES;
  const tooMany = Math.ceil(room / jsonBytes(SMALLEST_PLACE)) + 1;
  const centre = position ?? (await latestWhereabouts(journal));
  const ids = centre ? await nearestFavouriteIds(journal, centre, tooMany) : [];

  const places: WatchPlace[] = [];
  for (const chunk of chunked(ids, PLACES_PER_QUERY)) {
    for (const place of await watchPlaces(journal, chunk)) {
      room -= jsonBytes(place) + ','.length;
      if (room < 0) {
        return { places, allFit: false };
      }
      places.push(place);
    }
  }
  return { places, allFit: true };
}
