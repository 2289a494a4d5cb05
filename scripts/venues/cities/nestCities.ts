import { LARGE_CITY_POPULATION } from '@/constants/venues';
import { metresBetween } from '@/rules/geo';
import { cityReach, likeliest, SUBURBS } from '@/rules/venues/cityChoice';
import { groupedBy } from '@/utils/collections';
import type { SourceCity } from './geoNames';

/** Manila and Quezon City are neighbours, and neither stands for the other. */
const TIMES_LARGER = 3;
const SATELLITE = { population: 300_000, metres: 12_000 };
const MOST_DEGREES_APART = 0.3;

/** The country, the state and the county, which in the US holds many cities. */
const US_COUNTY = /^US\/\w+\/\w+\/$/;

const isWithin = (place: SourceCity, city: SourceCity, reaches: number) =>
  metresBetween(place, city) <= cityReach(city.population) * reaches;

/** GeoNames files some cities under their state alone, which would give Guarulhos to São Paulo. */
const isSatellite = (place: SourceCity, city: SourceCity) =>
  place.feature === 'PPL' &&
  place.path !== city.path &&
  place.population >= SATELLITE.population &&
  metresBetween(place, city) > SATELLITE.metres;

function isPartOf(place: SourceCity, city: SourceCity): boolean {
  const isInside = place.path.startsWith(city.path);
  return place.feature === 'PPLX'
    ? isInside || city.path.startsWith(place.path)
    : isInside &&
        !US_COUNTY.test(city.path) &&
        !isSatellite(place, city) &&
        city.population >= place.population * TIMES_LARGER &&
        isWithin(place, city, 1);
}

function markBoroughs(districts: SourceCity[]) {
  const seats = districts.filter(
    ({ feature, population }) =>
      feature.startsWith('PPLA') && population >= LARGE_CITY_POPULATION,
  );
  for (const district of districts) {
    const [seat, another] = seats.filter(({ path }) => path === district.path);
    const holdsAll = districts.every(({ path }) => path === seat?.path);
    if (seat && !another && seat !== district && !holdsAll) {
      district.borough = seat.name;
    }
  }
}

/** Works out which rows are districts of a city, and which towns lie beside a much larger one. */
export function nestCities(cities: SourceCity[]): SourceCity[] {
  for (const inland of groupedBy(cities, city => city.countryCode).values()) {
    const large: SourceCity[] = [];
    const districts = new Map<SourceCity, SourceCity[]>();
    for (const place of inland.sort((a, b) => b.population - a.population)) {
      const around = large.filter(
        city =>
          Math.abs(city.lat - place.lat) < MOST_DEGREES_APART &&
          isWithin(place, city, SUBURBS),
      );
      const parent = likeliest(
        place,
        around.filter(city => isPartOf(place, city)),
      );
      if (parent) {
        place.partOf = parent.name;
        place.metro = parent.metro;
        districts.get(parent)?.push(place);
        continue;
      }
      const neighbour = likeliest(
        place,
        around.filter(
          city => city.population >= place.population * TIMES_LARGER,
        ),
      );
      place.metro = neighbour?.metro ?? neighbour?.name ?? null;
      if (place.population >= LARGE_CITY_POPULATION) {
        large.push(place);
        districts.set(place, []);
      }
    }
    districts.forEach(markBoroughs);
  }
  return cities;
}
