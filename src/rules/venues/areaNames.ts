import englishNames from 'countries-list/minimal/countries.en.min.json';
import nativeNames from 'countries-list/minimal/countries.native.min.json';
import type { City, PlaceArea } from '@/types/venues';
import spellings from '../../../assets/venues/citySpellings.json';
import { nameKey } from './names';

type Lookup<Value> = Partial<Record<string, Value>>;

const OTHER_COUNTRY_NAMES: Lookup<string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Britain'],
  KR: ['Korea'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA'],
};

// Keys come from records, so one may be "constructor".
const lookUp = <Value>(table: Lookup<Value> = {}, key: string | null) =>
  key && Object.hasOwn(table, key) ? table[key] : undefined;

/** "Portugal" for `PT`. */
export const countryName = (code: string | null): string | null =>
  lookUp(englishNames, code) ?? null;

export const countrySpellings = (code: string | null): string[] =>
  [
    lookUp(englishNames, code) ?? [],
    lookUp(nativeNames, code) ?? [],
    lookUp(OTHER_COUNTRY_NAMES, code) ?? [],
  ].flat();

/** The gazetteer's name for a city, then its local and other spellings. */
export function citySpellings(name: string, code: string | null): string[] {
  const cities = lookUp<Lookup<string[]>>(spellings, code);
  return [name, ...(lookUp(cities, name) ?? [])];
}

/** They name a country in an address, but are not what each of its places goes by. */
const NAMES_IN_ADDRESSES: Lookup<string[]> = {
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland', 'Great Britain'],
  US: ['United States of America'],
};

let countryCodes: Map<string, string> | undefined;

/** `DE` for "Germany", "Deutschland" or "DE". */
export function countryNamed(text: string): string | null {
  countryCodes ??= new Map(
    Object.keys(englishNames).flatMap(code =>
      [
        code,
        ...countrySpellings(code),
        ...(NAMES_IN_ADDRESSES[code] ?? []),
      ].map(name => [nameKey(name), code] as const),
    ),
  );
  return countryCodes.get(nameKey(text)) ?? null;
}

/** "Portugal", "ME, United States" or, for a district, "Tokyo, Japan". */
export const regionLabel = ({ partOf, state, countryCode }: City): string =>
  [partOf, state, countryName(countryCode)].filter(Boolean).join(', ');

/** The names of a place's town, district, larger city and country that search finds it by. */
export const areaNames = ({
  city,
  district,
  borough,
  metro,
  countryCode = null,
}: Partial<PlaceArea>): string[] => [
  ...new Set([
    ...[city, district, borough, metro].flatMap(name =>
      name ? citySpellings(name, countryCode) : [],
    ),
    ...countrySpellings(countryCode),
  ]),
];
