import { counted, listed } from '@/utils/text';
import { countryName } from '../venues/areaNames';

const distinct = (names: (string | null)[]) => [
  ...new Set(names.filter((name): name is string => !!name)),
];

/** "Rome and Bologna", "Japan" or "Spain, France and 2 more countries", from its cities, busiest first. */
export function nameAfter(
  cities: readonly { metro: string; countryCode: string }[],
): string {
  const towns = distinct(cities.map(city => city.metro));
  const countries = distinct(cities.map(city => countryName(city.countryCode)));
  if (towns.length && (towns.length <= 2 || !countries.length)) {
    return listed(towns.slice(0, 2));
  }
  const more = counted(countries.length - 2, 'more country', 'more countries');
  return (
    listed(
      countries.length > 3 ? [...countries.slice(0, 2), more] : countries,
    ) || 'Away'
  );
}
