import type { Point } from '@/types/geo';
import { metresBetween } from '../geo';
import { plainWords, wordSet } from './cellText';
import { VENUE_KINDS } from './food';

/** One venue is often mapped twice, as a point and as its building. */
const SAME_VENUE_METRES = 60;
const HOUSES_APART = 4;

const SMALL_WORDS = wordSet('the and la le les il el o a da de e et y');
const STREET_WORDS = wordSet(`
  street road avenue lane boulevard drive square place north south east west northeast northwest
  southeast southwest rue rua avenida
  calle via viale piazza corso praça plaza largo straße des del della dos das saint san`);

/** Where a row says that it is, and how far out that may be. */
export interface SearchArea extends Point {
  metres: number;
  /** The town's name, which says nothing about the street. */
  town?: string;
  /** The area is itself a guess, which only the street can confirm. */
  needsStreet?: boolean;
}

interface Described {
  name: string;
  address: string | null;
}

const nameWords = (name: string) =>
  plainWords(name).filter(word => !SMALL_WORDS.has(word));

function ownWords(name: string): string[] {
  const own = nameWords(name).filter(word => !VENUE_KINDS.has(word));
  return own.length ? own : plainWords(name);
}

/** The name without a branch or a slogan: "Obicà - Duomo" is signed "Obicà". */
const signedName = (name: string) => name.split(/\s[-–|]\s|\s?\(/)[0] || name;

/** The words that any venue of this name has. */
export const venueQuery = (name: string): string =>
  ownWords(signedName(name)).join(' ');

/** "Ramiro" may be "Cervejaria Ramiro", but "Café Roma" is not "Pizzeria Roma". */
function namesAgree(a: string, b: string): boolean {
  const [mine, theirs] = [a, b].map(name =>
    nameWords(name).filter(word => VENUE_KINDS.has(word)),
  );
  return (
    ownWords(a).join('') === ownWords(b).join('') &&
    (!mine?.length ||
      !theirs?.length ||
      mine.some(kind => theirs.includes(kind)))
  );
}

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

/**
 * The one candidate that a row can mean: the only one at its address or, for a row with no
 * street, the only one of its name around. Of two at one spot the earlier is given.
 */
export function clearMatch<Candidate extends Described & Point>(
  row: Described,
  area: SearchArea,
  candidates: readonly Candidate[],
): Candidate | null {
  const needsStreet =
    area.needsStreet || streetWords(row.address, area.town).length > 0;
  // A namesake just outside the area hints at a chain, whose right branch may be unmapped.
  const rivals = candidates.filter(
    venue =>
      (namesAgree(row.name, venue.name) ||
        namesAgree(signedName(row.name), venue.name)) &&
      (!needsStreet || addressesAgree(row, venue, area.town)) &&
      metresBetween(area, venue) <= 3 * area.metres,
  );
  const [first] = rivals;
  const isClear =
    first &&
    metresBetween(area, first) <= area.metres &&
    rivals.every(rival => metresBetween(first, rival) <= SAME_VENUE_METRES);
  return isClear ? first : null;
}

/** The parts of an address that may be its town, likeliest first. */
export function townNames(address: string) {
  const parts = address
    .split(/,|\S*\d\S*/)
    .map(part => part.trim())
    .filter(part => part.length > 1)
    .reverse();
  // Some apps write "3 Rue de Turbigo Paris France", with nothing between the parts.
  const words = parts[0]?.split(' ').slice(-4) ?? [];
  const runs = [3, 2, 1].flatMap(length =>
    words.map((_, start) => words.slice(start, start + length).join(' ')),
  );
  return [...new Set([...parts, ...runs])].map(name => ({
    name,
    region: parts[parts.indexOf(name) - 1],
    isWholePart: parts.includes(name),
  }));
}
