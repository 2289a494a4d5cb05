import { SAME_PLACE_METRES } from '@/constants/limits';
import { boundsAround } from '@/rules/geo';
import { isSameSpot } from '@/rules/places/samePlace';
import { STEPS_PER_DEGREE } from '@/rules/venues/layout';
import { nameKey } from '@/rules/venues/names';
import { pointOf, TEXT_COLUMNS, type VenueRow } from '../sources/venueRow';

const STEPS_ROUND = 360 * STEPS_PER_DEGREE;

const isSameVenue = (a: VenueRow, b: VenueRow) =>
  isSameSpot(pointOf(a), pointOf(b)) && nameKey(a.name) === nameKey(b.name);

/** Looks back through rows that are in order of latitude. */
function findTwin(venue: VenueRow, southward: VenueRow[]): VenueRow | null {
  const { lat } = pointOf(venue);
  const { south, east } = boundsAround({ lat, lng: 0 }, SAME_PLACE_METRES);
  for (let at = southward.length - 1; ; at--) {
    const other = southward[at];
    if (!other || other.lat < south * STEPS_PER_DEGREE) {
      return null;
    }
    const gap = Math.abs(other.lng - venue.lng);
    const isBeside =
      Math.min(gap, STEPS_ROUND - gap) <= east * STEPS_PER_DEGREE;
    if (isBeside && isSameVenue(venue, other)) {
      return other;
    }
  }
}

/**
 * Drops the repeats that overlapping extracts bring, and a name repeated within 25 m,
 * as when a restaurant is mapped as both a point and a building.
 */
export function withoutDuplicates(venues: VenueRow[]): VenueRow[] {
  const distinct = venues
    .sort((a, b) => a.id - b.id)
    .filter((venue, at) => venue.id !== venues[at - 1]?.id)
    .sort((a, b) => a.lat - b.lat);
  const kept: VenueRow[] = [];
  for (const venue of distinct) {
    const twin = findTwin(venue, kept);
    if (twin) {
      TEXT_COLUMNS.forEach(column => (twin[column] ||= venue[column]));
    } else {
      kept.push(venue);
    }
  }
  return kept;
}
