import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { metresBetween, wrapLongitude } from '@/rules/geo';
import { createGazetteer } from '@/services/venues/gazetteer';
import { createVenueSearch } from '@/services/venues/venueSearch';
import { createNodeBundle } from '../../dev/node/files';
import { createRandom } from '../../dev/random';
import { LISBON } from '../support/core';
import { namesOf, northOf, packOf, searchIn } from './support';

const random = createRandom(4);
const stored = degrees => Number(degrees.toFixed(5));
const scattered = ({ lat, lng }, latSpread, lngSpread) => ({
  lat: stored(lat + (random.next() - 0.5) ** 3 * 8 * latSpread),
  lng: stored(wrapLongitude(lng + (random.next() - 0.5) * 2 * lngSpread)),
});

test.each([
  ['in a city', LISBON, 0.05, 0.05],
  ['in the country', LISBON, 5, 5],
  ['on the date line', { lat: -16.8, lng: 180 }, 0.3, 0.3],
  ['at the pole', { lat: -89.5, lng: 0 }, 0.5, 180],
])('nearby agrees with measuring every venue %s', async (_, ...area) => {
  const venues = Array.from({ length: 1500 }, (__, at) => ({
    name: `Venue ${at}`,
    ...scattered(...area),
  }));
  const { search } = packOf(venues, 40);
  for (let trial = 0; trial < 40; trial++) {
    const here = scattered(...area);
    const away = venue => metresBetween(here, venue);
    const expected = venues
      .map(away)
      .filter(metres => metres <= 50_000)
      .sort((a, b) => a - b);
    const found = await search.nearby(here.lat, here.lng);
    expect(found.map(away)).toEqual(expected.slice(0, 25));
  }
});

test('a venue comes back whole, in the shape of the spec', async () => {
  const name = '豚骨ラーメン 🍜 Ærø';
  const here = { lat: -33.45678, lng: -70.65432 };
  const { search } = packOf([
    { id: 'n14196700635', name, ...here, category: 'pub', address: '1 Rua Á' },
    { id: 'r7', name: 'B', lat: -33.46, lng: -70.65, category: 'unheard of' },
  ]);
  expect(await search.nearby(here.lat, here.lng)).toEqual([
    {
      externalId: 'osm:n14196700635',
      name,
      ...here,
      address: '1 Rua Á',
      category: 'pub',
    },
    {
      externalId: 'osm:r7',
      name: 'B',
      lat: -33.46,
      lng: -70.65,
      address: null,
      category: null,
    },
  ]);
  expect(await search.nearby(0, -30)).toEqual([]);
});

test('nothing is read until asked, then only the tiles close by, once', async () => {
  const { folder } = packOf(
    Array.from({ length: 2000 }, (_, at) => ({
      name: `Venue ${at}`,
      ...northOf(LISBON, at * 10),
    })),
    100,
  );
  const bundled = { read: jest.fn(createNodeBundle(folder).read) };
  const search = createVenueSearch(bundled, createGazetteer(bundled));
  expect(bundled.read).not.toHaveBeenCalled();

  await search.nearby(LISBON.lat, LISBON.lng);
  await search.nearby(LISBON.lat, LISBON.lng);
  expect(bundled.read.mock.calls.flat()).toEqual([
    'venues/index.bin',
    'venues/0.bin',
  ]);
});

describe.each(['0.bin', 'index.bin'])('%s', file => {
  const ask = search => search.nearby(LISBON.lat, LISBON.lng);

  test('is refused with any one byte changed, or cut short', async () => {
    const { folder } = packOf([{ name: 'Tasca', ...LISBON }]);
    const path = join(folder, 'venues', file);
    const sound = readFileSync(path);
    for (let at = 0; at < sound.length; at++) {
      const changed = sound.map((byte, n) => (n === at ? byte ^ 0x10 : byte));
      for (const damaged of [changed, sound.subarray(0, at)]) {
        writeFileSync(path, damaged);
        await expect(ask(searchIn(folder))).rejects.toThrow('damaged');
      }
    }
  });

  test('fails while it is missing, and is tried again', async () => {
    const { folder, search } = packOf([{ name: 'Tasca', ...LISBON }]);
    const path = join(folder, 'venues', file);
    renameSync(path, `${path}.away`);
    await expect(ask(search)).rejects.toMatchObject({ code: 'ENOENT' });
    renameSync(`${path}.away`, path);
    expect(namesOf(await ask(search))).toEqual(['Tasca']);
  });
});
