import { SAME_PLACE_METRES } from '@/constants/limits';
import type { Point } from '@/types/geo';
import type { Place } from '@/types/journal';
import { boundsAround, metresBetween } from '../geo';
import { nameParts, namesAgree, signedName } from '../venues/venueNames';

/** Allows for a pin dropped indoors, and for maps that place a venue differently. */
export const NAMESAKE_METRES = 100;

/** A saved place, a venue, a pin or an imported row. */
export interface NamedPoint extends Point {
  name: string;
  latinName?: string | null;
  externalId?: string | null;
}

const namesOf = ({ name, latinName }: NamedPoint) =>
  latinName ? [name, latinName] : [name];

const isMapped = ({ externalId }: NamedPoint) => externalId?.startsWith('osm:');

const isSameVenue = (a: NamedPoint, b: NamedPoint) =>
  !!a.externalId && a.externalId === b.externalId;

/** So close that a pin is offered the place, whatever its name. It is never taken for it unasked. */
export const isSameSpot = (a: Point, b: Point): boolean =>
  metresBetween(a, b) <= SAME_PLACE_METRES;

/**
 * The same venue, or names that agree within 100 m. Two that OpenStreetMap lists apart are
 * branches of a chain, unless they are on one spot.
 */
export function isSamePlace(a: NamedPoint, b: NamedPoint): boolean {
  const reach =
    isMapped(a) && isMapped(b) ? SAME_PLACE_METRES : NAMESAKE_METRES;
  return (
    isSameVenue(a, b) ||
    (metresBetween(a, b) <= reach &&
      namesOf(a).some(name =>
        namesOf(b).some(other => namesAgree(name, other)),
      ))
  );
}

/** The candidate that `place` is: the same venue, or else the nearest that is the same place. */
export function findSamePlace<Candidate extends NamedPoint>(
  place: NamedPoint,
  candidates: readonly Candidate[],
): Candidate | undefined {
  return (
    candidates.find(other => isSameVenue(place, other)) ??
    candidates
      .filter(other => isSamePlace(place, other))
      .sort((a, b) => metresBetween(place, a) - metresBetween(place, b))[0]
  );
}

/** What a place takes from one that is merged into it. An address or number holds only next door. */
export function inheritedFacts(kept: Place, merged: Place) {
  const beside = metresBetween(kept, merged) <= NAMESAKE_METRES ? merged : null;
  const namesake = namesAgree(kept.name, merged.name) ? merged : null;
  return {
    category: kept.category ?? merged.category,
    cuisine: kept.cuisine ?? merged.cuisine,
    website: kept.website ?? merged.website,
    address: kept.address ?? beside?.address ?? null,
    town: kept.town ?? beside?.town ?? null,
    phone: kept.phone ?? beside?.phone ?? null,
    latinName: kept.latinName ?? namesake?.latinName ?? null,
    spellings: kept.spellings ?? namesake?.spellings ?? null,
  };
}

/** Squares over twice as wide as `NAMESAKE_METRES`, anywhere that people eat. */
const SQUARES_PER_DEGREE = 100;

const squareOf = (lat: number, lng: number) =>
  `${Math.floor(lat * SQUARES_PER_DEGREE)} ${Math.floor(lng * SQUARES_PER_DEGREE)}`;

function squaresAround(point: Point): string[] {
  const { south, north, west, east } = boundsAround(point, NAMESAKE_METRES);
  return [
    ...new Set(
      [south, north].flatMap(lat => [squareOf(lat, west), squareOf(lat, east)]),
    ),
  ];
}

function keysOf(place: NamedPoint, squares: string[]): string[] {
  const names = new Set(
    namesOf(place).flatMap(name => [name, signedName(name)]),
  );
  return [...names]
    .map(name => nameParts(name).own.join(''))
    .flatMap(name => (name ? squares.map(square => `${square} ${name}`) : []))
    .concat(place.externalId ?? []);
}

/** `findSamePlace` for thousands of places, without comparing each with every other. */
export function createSamePlaceIndex<Known extends NamedPoint>() {
  const known = new Map<string, Known[]>();
  return {
    add(place: Known) {
      for (const key of keysOf(place, [squareOf(place.lat, place.lng)])) {
        known.set(key, (known.get(key) ?? []).concat([place]));
      }
    },
    find: (place: NamedPoint) =>
      findSamePlace(
        place,
        keysOf(place, squaresAround(place)).flatMap(
          key => known.get(key) ?? [],
        ),
      ),
  };
}
