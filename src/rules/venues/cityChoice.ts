import { LARGE_CITY_POPULATION } from '@/constants/venues';
import type { Point } from '@/types/geo';
import type { City, Spot, Town } from '@/types/venues';
import { metresBetween } from '../geo';
import { citySpellings } from './areaNames';
import { cityKey } from './names';

/** Raise it when `chooseTown` changes, so that saved places are worked out again. */
export const TOWN_RULES_REVISION = 1;

/** How many addresses around a pin have a say, and from how far. */
export const ADDRESSES = { count: 6, metres: 2500 };

/** What the gazetteer's blank populations count as. */
const LEAST_POPULATION = 500;
/** Suburbs lie a little beyond a city's own reach. */
export const SUBURBS = 1.5;
const VILLAGE_METRES = 1500;
const DISTRICT_METRES = { least: 1000, most: 3000 };
const SAME_STREET_METRES = 500;

/** A venue close by whose address names a town. */
export interface Addressed {
  externalId: string;
  town: string;
  district: string;
  metres: number;
}

/** How far from its centre a city of this size plausibly stretches. */
export const cityReach = (population: number): number =>
  Math.min(20_000, Math.sqrt(population) * 10);

/** Whether someone at this point would count themselves as in that city, or on its edge. */
export const isAround = (point: Point, city: City): boolean =>
  metresBetween(point, city) <=
  Math.max(VILLAGE_METRES, cityReach(city.population)) * SUBURBS;

/** The distance to a city's centre, discounted for its size. */
const remoteness = (point: Point, city: Point & { population: number }) =>
  metresBetween(point, city) /
  Math.max(city.population, LEAST_POPULATION) ** 0.35;

export function likeliest<Row extends Point & { population: number }>(
  point: Point,
  cities: readonly Row[],
): Row | undefined {
  const scores = cities.map(city => remoteness(point, city));
  return cities[scores.indexOf(Math.min(...scores))];
}

/** The nearest address all but decides, unless several about as near agree against it. */
function commonTown(addresses: readonly Addressed[]): string | undefined {
  const votes = new Map<string, number>();
  for (const { town, metres } of addresses) {
    votes.set(town, (votes.get(town) ?? 0) + 1 / (metres + 20) ** 2);
  }
  return [...votes].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** The town among these that a typed or imported address has as one of its parts. */
function townInAddress(address: string, towns: string[], countryCode: string) {
  const parts = address
    .split(',')
    // A first part with a number is a house, even on a street called Broadway.
    .filter((part, at, all) => at > 0 || all.length === 1 || !/\d/.test(part))
    .map(part => cityKey(part.replace(/\S*\d\S*/g, '')));
  const keyed = [...new Set(towns)].flatMap(town =>
    citySpellings(town, countryCode).map(
      name => [cityKey(name), town] as const,
    ),
  );
  const known = new Map(keyed);
  return parts.flatMap(part => known.get(part) ?? []).at(-1);
}

/** A district is denser than a whole city, so it reaches half as far. */
const districtReach = ({ population }: City) =>
  Math.min(
    DISTRICT_METRES.most,
    Math.max(DISTRICT_METRES.least, cityReach(population) / 2),
  );

/** The nearest district that reaches the point, within the `ward` that an address gave. */
function chooseDistrict(point: Point, districts: City[], ward: string | null) {
  const nearestFirst = districts
    .filter(({ name, borough }) => !ward || ward === name || ward === borough)
    .map(city => ({ city, metres: metresBetween(point, city) }))
    .filter(({ metres }) => metres <= DISTRICT_METRES.most)
    .sort((a, b) => a.metres - b.metres);
  const reaching = nearestFirst.find(
    ({ city, metres }) => metres <= districtReach(city),
  );
  return {
    district: reaching?.city.name ?? ward,
    borough: (reaching ?? nearestFirst[0])?.city.borough ?? null,
  };
}

const townOf = (city: City) => city.partOf ?? city.name;

/**
 * The town by the spot's own address, else by the addresses around it, else by the gazetteer.
 * Both lists hold only what is in the spot's country, and `addresses` come nearest first.
 */
export function chooseTown(
  spot: Spot,
  addresses: readonly Addressed[],
  cities: readonly City[],
): Town | null {
  const listed = likeliest(spot, cities);
  if (!listed) {
    return null;
  }
  const { countryCode } = listed;
  const own = addresses.find(each => each.externalId === spot.externalId);
  // An address further off than a village's centre is likely in the next village.
  const trusted = Math.max(SAME_STREET_METRES, metresBetween(spot, listed));
  const around = addresses.filter(({ metres }) => metres <= trusted);
  const name =
    (spot.address &&
      townInAddress(
        spot.address,
        [...addresses.map(each => each.town), ...cities.map(townOf)],
        countryCode,
      )) ||
    (own?.town ?? commonTown(around) ?? townOf(listed));

  const row =
    likeliest(
      spot,
      cities.filter(city => city.name === name),
    ) ?? listed;
  const holdsIt =
    row.population >= LARGE_CITY_POPULATION &&
    metresBetween(spot, row) <= cityReach(row.population);
  const metro = row.metro ?? row.partOf ?? (holdsIt ? row.name : null);
  const beside =
    own ?? addresses.find(({ metres }) => metres <= SAME_STREET_METRES);
  const districts = cities.filter(
    city => city.partOf === name || city.borough === name,
  );
  return {
    name,
    countryCode,
    state: row.state,
    metro: metro === name ? null : metro,
    ...chooseDistrict(
      spot,
      districts,
      (beside?.town === name && beside.district) || null,
    ),
  };
}
