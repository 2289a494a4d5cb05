import { metresBetween } from '@/rules/geo';
import { idFromName, pinChoice } from '@/rules/places/placeIdentity';
import { EVERY_PLACE } from '@/rules/places/listing';
import { saveWish } from '@/services/places/editPlace';
import { countTipsIn, readPlaceList } from '@/services/places/placeList';
import { saveTip } from '@/services/tips/editTip';
import { LISBON, openTestCore } from '../support/core';

export const PORTO = { lat: 41.1496, lng: -8.611 };
export const PARIS = { lat: 48.8534, lng: 2.3488 };
export const MAINE = { lat: 43.66, lng: -70.26 };
export const OREGON = { lat: 45.52, lng: -122.68 };

const CITIES = [
  ['Lisbon', 'PT', LISBON],
  ['Porto', 'PT', PORTO],
  ['Paris', 'FR', PARIS],
  ['Portland', 'US', MAINE],
  ['Portland', 'US', OREGON],
].map(([name, countryCode, point]) => ({
  name,
  countryCode,
  ...point,
  population: 500_000,
}));

/** A journal in a world of five cities and these venues. */
export const openWorld = (venues = [], overrides = {}) =>
  openTestCore({
    gazetteer: {
      cityAt: async point =>
        CITIES.find(city => metresBetween(city, point) < 40_000) ?? null,
      citiesNamed: async name => CITIES.filter(city => city.name === name),
    },
    placeSearch: {
      nearby: async () => venues,
      text: async query =>
        venues.filter(({ name, cuisine }) =>
          `${name} ${cuisine}`.includes(query),
        ),
    },
    ...overrides,
  });

export const venue = (name, point = LISBON, details = {}) => ({
  ...pinChoice(point, name),
  externalId: `test:${name}`,
  ...details,
});
export const idOf = name => idFromName(`test:${name}`);
export const north = (metres, from = LISBON) => ({
  ...from,
  lat: from.lat + metres / 111_195,
});

export const wishFor = (core, place, remarks = {}) =>
  saveWish(core, place, { notes: '', tagNames: [], ...remarks });

export const addTip = (core, name, fields = {}) =>
  saveTip(core, {
    name,
    link: null,
    town: null,
    notes: '',
    tagNames: [],
    ...fields,
  });

export const listing = (choices = {}) => ({
  ...EVERY_PLACE,
  origin: LISBON,
  ...choices,
});

const WORDS = {
  city: ({ city }) => `# ${city.name} ${city.count}`,
  wholeCity: () => '…',
  place: ({ place }) => place.name,
  tips: (_row, count) => `# Tips ${count}`,
  tip: ({ tip }) => tip.name,
};

/** A list's rows, in a word or two each. */
export const rowsOf = async (core, choices, limit = 99) => {
  const { rows } = await readPlaceList(core.journal, listing(choices), limit);
  const tipCount = await countTipsIn(core.journal, listing(choices));
  return rows.map(row => WORDS[row.kind](row, tipCount));
};
