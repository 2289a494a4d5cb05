import { placesWithWords } from '@/db/places/placeMatches';
import { metresBetween } from '@/rules/geo';
import { areaNames, countryName } from '@/rules/venues/areaNames';
import { pinChoice } from '@/rules/places/placeIdentity';
import spellings from '../../assets/venues/citySpellings.json';
import { DISTRICT_LIST } from '../../scripts/venues/cities/geoNames';
import { readAssetTable } from '../../scripts/venues/sources/assetTable';
import { logDish, openTestCore } from '../support/core';
import { gazetteer } from './support';

test.each([
  ['Trastevere', 41.8894, 12.4695, 'Rome', 'IT'],
  ['Belém', 38.6975, -9.2032, 'Lisbon', 'PT'],
  ['Shibuya', 35.6595, 139.7005, 'Tokyo', 'JP'],
  ['Soho', 51.5136, -0.1316, 'London', 'GB'],
  ['Sintra', 38.8009, -9.3783, 'Sintra', 'PT'],
  ['Windsor, across from Detroit', 42.3065, -83.0295, 'Windsor', 'CA'],
  ['El Paso, across from Juárez', 31.7587, -106.4869, 'El Paso', 'US'],
  ["Windsor's riverfront", 42.3192, -83.0395, 'Windsor', 'CA'],
  ['Newark', 40.7345, -74.1642, 'Newark', 'US'],
  ['Pasadena', 34.1458, -118.1506, 'Pasadena', 'US'],
  ['Kawasaki', 35.5313, 139.697, 'Kawasaki', 'JP'],
  ['Intramuros', 14.5896, 120.9747, 'Manila', 'PH'],
  ['Guarulhos', -23.4628, -46.5333, 'Guarulhos', 'BR'],
  ['the outback', -25.3444, 131.0369, 'Yulara', 'AU'],
  ['Taveuni, east of the date line', -16.8, -179.995, 'Labasa', 'FJ'],
])('%s has its city', async (_, lat, lng, name, countryCode) => {
  expect(await gazetteer.cityAt({ lat, lng })).toMatchObject({
    name,
    countryCode,
  });
});

test.each([
  ['lisboa', { name: 'Lisbon', countryCode: 'PT' }],
  ['MUNCHEN', { name: 'Munich' }],
  ['大阪', { name: 'Osaka' }],
  ['sao paulo', { name: 'São Paulo' }],
  ['Saint Louis, US', { name: 'St. Louis' }],
  ['Paris', { countryCode: 'FR' }],
  ['Paris, USA', { state: 'TX' }],
  ['Portland, ME', { state: 'ME' }],
  ['Portland, Maine, United States', { state: 'ME' }],
  ['Portland, ME 04101, USA', { state: 'ME' }],
  ['London, Ontario', { state: 'ON' }],
  ['Perth, Scotland', { countryCode: 'GB' }],
  ['Belém, PA, Brasil', { countryCode: 'BR' }],
  ['Shibuya, Tokyo', { partOf: 'Tokyo' }],
  ['Córdoba, España', { countryCode: 'ES' }],
  ['Washington, D.C.', { state: 'DC' }],
])('"%s" names a city', async (text, city) => {
  expect((await gazetteer.citiesNamed(text))[0]).toMatchObject(city);
});

test.each([
  '',
  ',',
  'lisb',
  'constructor',
  'Lisbon, Japan',
  'Seattle, ME, USA',
])('"%s" names none', async text => {
  expect(await gazetteer.citiesNamed(text)).toEqual([]);
});

test('every local spelling leads to its city', async () => {
  for (const [countryCode, cities] of Object.entries(spellings)) {
    for (const [name, others] of Object.entries(cities)) {
      for (const other of others) {
        expect(await gazetteer.citiesNamed(other)).toContainEqual(
          expect.objectContaining({ name, countryCode }),
        );
      }
    }
  }
});

test('every listed district is in its city', async () => {
  for (const { city, name, lat, lng } of readAssetTable(DISTRICT_LIST)) {
    const [parent] = await gazetteer.citiesNamed(city);
    expect([
      name,
      metresBetween(parent, { lat: +lat, lng: +lng }) < 20_000,
    ]).toEqual([name, true]);
    expect(await gazetteer.citiesNamed(`${name}, ${city}`)).not.toEqual([]);
  }
});

test('a place is found by its city and country, in English or locally', async () => {
  const core = await openTestCore({ gazetteer });
  await logDish(core, {
    dishName: 'Udon',
    place: pinChoice({ lat: 34.6687, lng: 135.5013 }),
  });
  for (const word of ['osaka', '大阪', 'japan', '日本']) {
    expect(await placesWithWords(core.journal, null, [word], 5)).toMatchObject([
      { name: 'Udon in Osaka', city: 'Osaka', countryCode: 'JP' },
    ]);
  }
});

test('an unknown city or country adds no names', () => {
  expect(countryName('ZZ')).toBeNull();
  expect(areaNames({ city: 'constructor', countryCode: null })).toEqual([
    'constructor',
  ]);
});
