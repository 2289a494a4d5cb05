import type { Point } from '@/types/geo';
import { metresBetween } from '../geo';
import { NAMESAKE_METRES } from '../places/samePlace';
import { nameParts, namesAgree, signedName } from '../venues/venueNames';
import { plainWords, wordSet } from './cellText';

const HOUSES_APART = 4;

const STREET_WORDS = wordSet(`
  street road avenue lane boulevard drive square place north south east west northeast northwest
  southeast southwest rue rua avenida
  calle via viale piazza corso praça plaza largo straße des del della dos das saint san`);

/** Where a row says that it is, and how far out that may be. */
export interface SearchArea extends Point {
  metres: number;
  /** The town's name, which says nothing about the street. */
  town?: string;
  /** Few chains have two branches in a small town, so a full name can be enough there. */
  isSmall?: boolean;
  /** `spot`: a namesake there is the place. `street`: the area is itself a guess, which only the street can confirm. */
  proof: 'spot' | 'name' | 'street';
}

interface Described {
  name: string;
  latinName?: string | null;
  address: string | null;
}

/** The words that any venue of this name has. */
export const venueQuery = (name: string): string =>
  nameParts(signedName(name)).own.join(' ');

/** The part before the first comma, with the house number that some countries put after it. */
const streetLine = (address: string | null) =>
  /^[^\p{L}]*[^,]*(?:,\s*\d{1,3}[A-Za-z]?(?=,|$))?/u.exec(address ?? '')?.[0] ??
  '';

function streetWords(address: string | null, town = ''): string[] {
  const elsewhere = plainWords(town);
  return plainWords(streetLine(address)).filter(
    word =>
      /\D{3}|\d\D\D/.test(word) &&
      !STREET_WORDS.has(word) &&
      !elsewhere.includes(word),
  );
}

/** The same street, and the same house where both give a number. */
function addressesAgree(row: Described, venue: Described, town?: string) {
  const street = streetWords(row.address, town);
  const [mine = [], theirs = []] = [row, venue].map(({ address }) =>
    (streetLine(address).match(/\b\d{1,5}(?!\d|[a-z]{2})/gi) ?? []).map(Number),
  );
  const isSameHouse = (house: number) =>
    house >= Math.min(...theirs) - HOUSES_APART &&
    house <= Math.max(...theirs) + HOUSES_APART;
  return (
    streetWords(venue.address, town).some(word => street.includes(word)) &&
    (!mine.length || !theirs.length || mine.some(isSameHouse))
  );
}

const namesOf = ({ name, latinName }: Described) =>
  latinName ? [name, latinName] : [name];

/** Word for word, and of several words. */
function isTellingName(name: string, venue: Described): boolean {
  const words = plainWords(name);
  return (
    words.length > 1 &&
    namesOf(venue).some(other => plainWords(other).join('') === words.join(''))
  );
}

/**
 * The candidates that a row may mean, nearest first, and whether the first is sure: the only one at
 * its address or, for a row with no street, the only one around (docs/figures.md). Saved places
 * must come first among the `candidates`, so that they stand for their venues.
 */
export function venueMatches<
  Candidate extends Described & Point & { placeId: string | null },
>(
  row: Described,
  area: SearchArea,
  candidates: readonly Candidate[],
): { likely: Candidate[]; isSure: boolean } {
  // A namesake just outside the area hints at a chain, whose right branch may be unmapped.
  const namesakes = candidates.filter(
    venue =>
      metresBetween(area, venue) <= 3 * area.metres &&
      namesOf(venue).some(name => namesAgree(row.name, name)),
  );
  const hasStreet = (place: Described) =>
    /\d/.test(place.address ?? '') &&
    streetWords(place.address, area.town).length > 0;
  const onStreet = row.address
    ? namesakes.filter(venue => addressesAgree(row, venue, area.town))
    : [];
  // One venue is often mapped twice, as a point and as its building.
  const rivals = (onStreet.length ? onStreet : namesakes).filter(
    (venue, at, all) =>
      !all
        .slice(0, at)
        .some(other => metresBetween(venue, other) <= NAMESAKE_METRES),
  );
  const likely = rivals
    .filter(venue => metresBetween(area, venue) <= area.metres)
    .filter(venue => onStreet.length || !hasStreet(row) || !hasStreet(venue));
  const [only] = rivals.length === 1 ? likely : [];
  const isProved =
    only &&
    (onStreet.length > 0 ||
      area.proof === 'spot' ||
      (area.proof === 'name' &&
        !hasStreet(row) &&
        (!!only.placeId ||
          (!!area.isSmall &&
            !!only.address &&
            isTellingName(row.name, only)))));
  return { likely, isSure: !!isProved };
}

/** The ways to read a town out of an address, each with all that follows it. */
export function townReadings(address: string): {
  whole: string[];
  loose: string[];
} {
  const parts = address
    .replace(/[^\s,]+/g, word => (/\d/.test(word) ? ',' : word))
    .split(',')
    .map(part => part.trim())
    .filter(part => part.length > 1);
  const isStreetFirst = parts.length > 2 && /^[^,]*\d/.test(address);
  const named = parts.slice(Number(isStreetFirst)).slice(-4);
  // Some apps write "3 Rue de Turbigo Paris France", with nothing between the parts.
  const words = parts.at(-1)?.split(' ').slice(-4) ?? [];
  const runs = [3, 2, 1].flatMap(length =>
    words.map((_, start) => words.slice(start, start + length).join(' ')),
  );
  return {
    whole: named.map((_, start) => named.slice(start).join(', ')),
    loose: words.length > 1 ? [...new Set(runs)] : [],
  };
}
