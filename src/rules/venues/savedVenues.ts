import type { Place } from '@/types/journal';
import type { Venue } from '@/types/venues';
import { metresBetween } from '../geo';
import { isSamePlace } from '../places/samePlace';

/**
 * The saved place that each venue stands for, by `externalId`: those in `linked`,
 * and namesakes close by. A place stands for one venue at most, so that the next
 * branch of a chain is still offered.
 */
export function matchSavedPlaces(
  venues: readonly Venue[],
  linked: ReadonlyMap<string, Place>,
  neighbours: readonly Place[],
): Map<string, Place> {
  const pairs = venues
    .flatMap(venue =>
      neighbours
        .filter(place => isSamePlace(venue, place))
        .map(place => ({ venue, place, metres: metresBetween(venue, place) })),
    )
    .sort((a, b) => a.metres - b.metres);

  const matches = new Map(linked);
  const taken = new Set([...linked.values()].map(place => place.id));
  for (const { venue, place } of pairs) {
    if (!matches.has(venue.externalId) && !taken.has(place.id)) {
      matches.set(venue.externalId, place);
      taken.add(place.id);
    }
  }
  return matches;
}
