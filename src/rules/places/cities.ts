import type { Bounds, Point } from '@/types/geo';
import type { CityArea, CityCount, PlaceListing } from '@/types/places';
import { groupedBy } from '@/utils/collections';
import { metresBetween } from '../geo';
import { countryName } from '../venues/areaNames';

/** The places of one city within one degree of latitude and longitude. */
export type CityCell = Omit<CityCount, 'bounds'>;

/** From the middle of a city's places, how far away one still counts as being there. */
const IN_TOWN_METRES = 50_000;

const around = ({ lat, lng }: Point): Bounds => ({
  south: lat - 1,
  north: lat + 1,
  west: lng - 1,
  east: lng + 1,
});

const touch = (a: Bounds, b: Bounds) =>
  a.south <= b.north &&
  b.south <= a.north &&
  a.west <= b.east &&
  b.west <= a.east;

function joined(a: CityCount, b: CityCount): CityCount {
  const count = a.count + b.count;
  return {
    ...a,
    count,
    latest: Math.max(a.latest, b.latest),
    lat: (a.lat * a.count + b.lat * b.count) / count,
    lng: (a.lng * a.count + b.lng * b.count) / count,
    bounds: {
      south: Math.min(a.bounds.south, b.bounds.south),
      north: Math.max(a.bounds.north, b.bounds.north),
      west: Math.min(a.bounds.west, b.bounds.west),
      east: Math.max(a.bounds.east, b.bounds.east),
    },
  };
}

function withArea(areas: CityCount[], added: CityCount): CityCount[] {
  const same = areas.find(
    area => !added.name || touch(area.bounds, added.bounds),
  );
  return same
    ? withArea(
        areas.filter(area => area !== same),
        joined(same, added),
      )
    : [...areas, added];
}

/** Joins a city's neighbouring cells, so that Portland, Maine stays apart from Portland, Oregon. */
export const citiesOf = (cells: readonly CityCell[]): CityCount[] =>
  [
    ...groupedBy(cells, cell => `${cell.name}\n${cell.countryCode}`).values(),
  ].flatMap(namesakes =>
    namesakes
      .map(cell => ({ ...cell, bounds: around(cell) }))
      .reduce(withArea, []),
  );

export const isInCity = (city: CityArea, user: Point | null): boolean =>
  !!user && metresBetween(user, city) <= IN_TOWN_METRES;

/** The city that the user is in, then the others: nearest first, or else latest first. */
export function orderCities(
  cities: readonly CityCount[],
  { order, origin }: Pick<PlaceListing, 'order' | 'origin'>,
): CityCount[] {
  const metres = new Map(
    cities.map(city => [city, origin ? metresBetween(origin, city) : 0]),
  );
  const nearest = [...cities].sort(
    (a, b) => (metres.get(a) ?? 0) - (metres.get(b) ?? 0),
  );
  if (order === 'distance' && origin) {
    return nearest;
  }
  const here = nearest.find(city => city.name && isInCity(city, origin));
  return nearest.sort(
    (a, b) => Number(b === here) - Number(a === here) || b.latest - a.latest,
  );
}

export function cityTitle({ name, countryCode }: CityArea): string {
  const country = countryName(countryCode);
  return name ?? (country ? `Elsewhere in ${country}` : 'Elsewhere');
}

export const cityAreaKey = ({
  name,
  countryCode,
  lat,
  lng,
}: CityArea): string =>
  [name, countryCode, Math.round(lat), Math.round(lng)].join();
