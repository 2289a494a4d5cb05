import { namesRegion } from './regions';

const MAX_CITY_WORDS = 4;
const MAX_REGION_WORDS = 4;
/** A state and a country. */
const MAX_REGIONS = 2;

export interface CityReading {
  /** As it was typed. */
  name: string;
  /** With any state and country after commas. */
  city: string;
  /** "Osaka ramen", which could as well be a name, like "Boston Market". */
  cityFirst: boolean;
  /** A comma, an "in" or a region says that a city is meant. */
  marked: boolean;
}

const WORDS = /[^\s,，、]+\s*[,，、]?/g;
const COMMA = /[,，、]$/;
const POSTCODE = /\d.*\d|^[a-z]{1,2}\d[a-z]?$|^\d[a-z]{2}$/i;

const bare = (word: string) => word.replace(COMMA, '').trim();
const phrase = (words: string[]) => words.map(bare).join(' ');

function withoutPostcode(words: string[]): string[] {
  return POSTCODE.test(bare(words.at(-1) ?? ''))
    ? withoutPostcode(words.slice(0, -1))
    : words;
}

const countsUpTo = (most: number) =>
  Array.from({ length: Math.max(0, most) }, (_, at) => most - at);

function cityLast(all: string[], regions: string[]): CityReading[] {
  const words = withoutPostcode(all);
  const narrowed =
    regions.length < MAX_REGIONS
      ? countsUpTo(Math.min(MAX_REGION_WORDS, words.length - 2))
          .filter(count => namesRegion(phrase(words.slice(-count))))
          .flatMap(count =>
            cityLast(words.slice(0, -count), [
              phrase(words.slice(-count)),
              ...regions,
            ]),
          )
      : [];
  const plain = countsUpTo(Math.min(MAX_CITY_WORDS, words.length - 1)).map(
    count => {
      const before = words.slice(0, -count);
      // What comes between the name and the city, as in "Ramiro, 1 Avenida…, Lisbon", is the street.
      const comma = before.findIndex(word => COMMA.test(word));
      const hasIn =
        before.length > 1 && phrase(before.slice(-1)).toLowerCase() === 'in';
      return {
        name: phrase(
          comma >= 0
            ? before.slice(0, comma + 1)
            : hasIn
              ? before.slice(0, -1)
              : before,
        ),
        city: [phrase(words.slice(-count)), ...regions].join(', '),
        cityFirst: false,
        marked: comma >= 0 || hasIn || regions.length > 0,
      };
    },
  );
  return [...narrowed, ...plain];
}

/** The same for text that is only a town, such as "75011 Paris France". `isWhole` if it leaves out nothing but numbers. */
export function townReadings(text: string) {
  const wordsIn = (some: string): string[] => some.match(WORDS) ?? [];
  const words = wordsIn(text).filter(word => !/\d/.test(word));
  return cityLast(['', ...words], []).map(({ city }) => ({
    city,
    isWhole: wordsIn(city).length === words.length,
  }));
}

/** The ways to read text as "name city", "name, city, country" or "city name", likeliest first. */
export function cityReadings(text: string): CityReading[] {
  const words = text.match(WORDS) ?? [];
  return [
    ...cityLast(words, []),
    ...countsUpTo(Math.min(MAX_CITY_WORDS, words.length - 1)).map(count => ({
      name: phrase(words.slice(count)),
      city: phrase(words.slice(0, count)),
      cityFirst: true,
      marked: false,
    })),
  ];
}
