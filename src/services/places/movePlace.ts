import { VENUE_TIMEOUT } from '@/constants/venues';
import { placesOfVenues } from '@/db/places/placeMatches';
import { metresBetween } from '@/rules/geo';
import {
  findSamePlace,
  isSameSpot,
  NAMESAKE_METRES,
} from '@/rules/places/samePlace';
import type { Point } from '@/types/geo';
import type { Place } from '@/types/journal';
import type { PlaceFields } from '@/types/records';
import { withTimeout } from '@/utils/async';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import { changePlace, requirePlace } from './editPlace';
import { areaAt } from './ensurePlace';

const venuesAround = ({ device }: Core, { lat, lng }: Point) =>
  withTimeout(device.placeSearch.nearby(lat, lng), VENUE_TIMEOUT).catch(
    logged('venues.search', []),
  );

/** The venue there that has the place's name, or the name that it had before it was renamed. */
async function branchAt(core: Core, place: PlaceFields, to: Point) {
  const [there, here] = await Promise.all([
    venuesAround(core, to),
    venuesAround(core, place),
  ]);
  return [place, ...here.filter(venue => venue.externalId === place.externalId)]
    .map(({ name, latinName }) =>
      findSamePlace({ name, latinName, ...to }, there),
    )
    .find(Boolean);
}

async function changesFor(
  core: Core,
  place: PlaceFields & Pick<Place, 'id'>,
  to: Point,
): Promise<Partial<PlaceFields>> {
  if (isSameSpot(place, to)) {
    return to;
  }
  const venue = await branchAt(core, place, to);
  const stays = venue
    ? venue.externalId === place.externalId
    : metresBetween(place, to) <= NAMESAKE_METRES;
  if (stays) {
    return to;
  }
  const owner =
    venue &&
    (await placesOfVenues(core.journal, [venue.externalId])).get(
      venue.externalId,
    );
  // A pin that only now finds its venue, a few doors along, keeps what was typed for it.
  const typed =
    !place.externalId && metresBetween(place, to) <= NAMESAKE_METRES
      ? place
      : null;
  return {
    ...to,
    externalId:
      venue && (!owner || owner.id === place.id) ? venue.externalId : null,
    address: typed?.address ?? venue?.address ?? null,
    website: typed?.website ?? venue?.website ?? null,
    phone: typed?.phone ?? venue?.phone ?? null,
    town: typed?.town ?? null,
    ...(await areaAt(core, venue ?? to)),
  };
}

/**
 * A nudge moves only the pin. Further off, the place takes the address and venue of the branch
 * there, or has none. Gives the changes that undo it.
 */
export async function movePlace(
  core: Core,
  id: string,
  { lat, lng }: Point,
): Promise<Partial<PlaceFields>> {
  const place = await requirePlace(core.journal, id);
  const changes = await changesFor(core, place, { lat, lng });
  await changePlace(core, id, changes);
  return Object.fromEntries(
    Object.entries(place).filter(([field]) => field in changes),
  );
}
