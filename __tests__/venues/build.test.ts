import {
  cpSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { metresBetween } from '@/rules/geo';
import { describeVenues } from '../../scripts/venues/pack/describeVenues';
import { withoutDuplicates } from '../../scripts/venues/pack/duplicates';
import {
  ensureVenues,
  STARTER_LIST,
} from '../../scripts/venues/pack/ensureVenues';
import { writeVenues } from '../../scripts/venues/pack/writeVenues';
import { readSources } from '../../scripts/venues/sources/readSources';
import { LISBON } from '../support/core';
import {
  gazetteer,
  namesOf,
  northOf,
  packOf,
  rowsOf,
  scratchFolder,
  searchIn,
} from './support';

const fixture = name => join(__dirname, 'fixtures', name);
const nearbyIn = folder => searchIn(folder).nearby(LISBON.lat, LISBON.lng);
const HEADER = 'id\tlat\tlng\tcategory\tname\taddress\tcuisine\n';

function fileOf(name, content) {
  const path = join(scratchFolder(), name);
  writeFileSync(path, content);
  return path;
}

async function packed(path) {
  const { venues, skipped } = await readSources([path]);
  const folder = scratchFolder();
  writeVenues(folder, venues);
  return { skipped, rows: (await nearbyIn(folder)).map(Object.values) };
}

test.each(['street.osm.pbf', 'plain.osm.pbf'])(
  '%s gives its named venues, be they points, buildings or relations',
  async name => {
    expect(await packed(fixture(name))).toEqual({
      skipped: 1,
      rows: [
        [
          'osm:n14196700635',
          'Café Azul',
          38.7107,
          -9.1395,
          '8 Rua Nova, 1100-001 Lisboa',
          'cafe',
        ],
        ['osm:w1', 'Casa', 38.7102, -9.1398, null, 'restaurant'],
        ['osm:n9', 'パン工房', 38.713, -9.1395, null, 'bakery'],
        ['osm:r1', 'Mercado', 38.7205, -9.1295, null, 'food_court'],
      ],
    });
  },
);

test('a folder of .tsv.gz files is read, and its bad rows are counted', async () => {
  const rows = [
    'n1\t38.71\t-9.14\tbar\t"Zé"  & Filhos\t\t\r',
    'n2\t\t-9.14\tbar\tNo latitude',
    'n3\t98.71\t-9.14\tbar\tOff the globe',
    'n4\t38.71\t-9.14\tbar\t ',
    'x5\t38.71\t-9.14\tbar\tOdd id',
    'w6\t38.72\t-9.14\tpub\tLast\tRua 1',
    'w7\t38.73\t-9.14\tpub\tNo street\t7, 1100-148 Lisboa',
  ];
  const file = fileOf('PT.tsv.gz', gzipSync(HEADER + rows.join('\n')));
  expect(await packed(join(file, '..'))).toEqual({
    skipped: 4,
    rows: [
      ['osm:n1', '"Zé" & Filhos', 38.71, -9.14, null, 'bar'],
      ['osm:w6', 'Last', 38.72, -9.14, 'Rua 1', 'pub'],
      ['osm:w7', 'No street', 38.73, -9.14, '1100-148 Lisboa', 'pub'],
    ],
  });
});

test.each([
  [
    'cut.osm.pbf',
    readFileSync(fixture('street.osm.pbf')).subarray(0, -9),
    'ends early',
  ],
  ['page.osm.pbf', '<html>Not found</html>', 'not an OpenStreetMap PBF'],
  ['cut.tsv.gz', gzipSync(HEADER).subarray(0, -9), 'unexpected end of file'],
  ['other.tsv', 'title\tlat\tlng\n', 'no column id, category, name'],
  ['places.csv', '', 'is not an .osm.pbf'],
])('%s is refused with the reason', async (name, content, reason) => {
  await expect(readSources([fileOf(name, content)])).rejects.toThrow(reason);
});

test('a repeated id, or a name repeated within 25 m, is kept once with its address', () => {
  const kept = withoutDuplicates(
    rowsOf([
      { id: 'n1', name: 'Café Azul', ...LISBON },
      { id: 'n1', name: 'Café Azul', ...northOf(LISBON, 500) },
      { id: 'w1', name: 'cafe azul', ...northOf(LISBON, 20), address: 'Rua 1' },
      { id: 'n2', name: 'Next door', ...northOf(LISBON, 5) },
      { id: 'n3', name: 'Café Azul', ...northOf(LISBON, 60) },
      { id: 'n4', name: 'Meridian', lat: -16.8, lng: 179.99995 },
      { id: 'n5', name: 'Meridian', lat: -16.8, lng: -179.99995 },
    ]),
  );
  expect(kept.map(({ name, address }) => [name, address])).toEqual([
    ['Meridian', ''],
    ['Café Azul', 'Rua 1'],
    ['Next door', ''],
    ['Café Azul', ''],
  ]);
});

test('a build that fails leaves the old pack whole', async () => {
  const { folder } = packOf([{ name: 'Old', ...LISBON }]);
  const onTile = () => {
    throw new Error('ENOSPC');
  };
  const rows = rowsOf([{ name: 'New', ...LISBON }]);
  expect(() => writeVenues(folder, rows, { onTile })).toThrow('ENOSPC');
  expect(readdirSync(folder)).toEqual(['venues']);
  expect(namesOf(await nearbyIn(folder))).toEqual(['Old']);
});

test('a folder that holds other files is never replaced', () => {
  const out = scratchFolder();
  mkdirSync(join(out, 'venues'));
  writeFileSync(join(out, 'venues', 'PT.tsv.gz'), '');
  const rows = rowsOf([{ name: 'New', ...LISBON }]);
  expect(() => writeVenues(out, rows)).toThrow('holds other files');
  expect(readdirSync(join(out, 'venues'))).toEqual(['PT.tsv.gz']);
});

test('an extract gives Latin names, cuisines, websites and phone numbers', async () => {
  const folder = scratchFolder();
  const { venues } = await readSources([fixture('names.osm.pbf')]);
  writeVenues(folder, await describeVenues(venues));
  const find = text => searchIn(folder).text(text, { lat: 35.66, lng: 139.7 });
  for (const text of ['blue sky', 'aozora', 'sky group', 'ramen']) {
    expect(await find(text)).toMatchObject([
      {
        name: '蒼空',
        latinName: 'Blue Sky',
        cuisine: 'Ramen, Ice cream',
        website: 'https://example.com/sky',
        phone: '+81 3 0000 0000',
      },
    ]);
  }
  expect(await find('golden tiger')).toMatchObject([
    { name: 'U Zlatého tygra', phone: '+81 3 1111 1111' },
  ]);
  expect(venues.find(venue => venue.address)).toMatchObject({
    town: 'Tokyo',
    district: 'Shibuya',
  });
});

test('a pack that release 1.0 built is remade with all its venues', async () => {
  const out = scratchFolder();
  cpSync(fixture('format-1'), join(out, 'venues'), { recursive: true });
  const notice = jest.spyOn(console, 'error').mockImplementation(() => {});
  await ensureVenues(out, { store: true });
  expect(notice).toHaveBeenCalledWith(expect.stringContaining('venues:build'));
  notice.mockRestore();
  const rows = (await nearbyIn(out)).map(venue =>
    Object.values(venue).slice(0, 6),
  );
  expect(rows).toEqual((await packed(fixture('street.osm.pbf'))).rows);
  expect(namesOf(await searchIn(out).text('pan kobo', LISBON))).toEqual([
    'パン工房',
  ]);
});

describe('the starter list', () => {
  test('has a Latin name for each place in another script, and cuisines', async () => {
    const { venues } = await readSources([STARTER_LIST]);
    expect(
      venues.filter(({ name, latinName }) => !/[a-z]/i.test(name + latinName)),
    ).toEqual([]);
    expect(venues.filter(venue => venue.cuisine).length).toBeGreaterThan(400);
  });

  test('is packed when there is no pack, but will not do for a store', async () => {
    const out = scratchFolder();
    await expect(ensureVenues(out, { store: true })).rejects.toThrow('store');
    expect(await ensureVenues(out)).toBe(true);
    expect(await ensureVenues(out)).toBe(false);
    expect(await nearbyIn(out)).toHaveLength(25);
    await expect(ensureVenues(out, { store: true })).rejects.toThrow('store');
  });

  test('never replaces a real pack', async () => {
    const { folder } = packOf([{ name: 'Real', ...LISBON }]);
    expect(await ensureVenues(folder)).toBe(false);
    expect(await ensureVenues(folder, { store: true })).toBe(false);
    expect(namesOf(await nearbyIn(folder))).toEqual(['Real']);
  });

  test('has 300 distinct places in 25 cities, 40 of them in central Lisbon', async () => {
    const { venues, skipped } = await readSources([STARTER_LIST]);
    const points = venues.map(({ lat, lng }) => ({
      lat: lat / 1e5,
      lng: lng / 1e5,
    }));
    const cities = await Promise.all(points.map(gazetteer.cityAt));
    const central = points.filter(point => metresBetween(LISBON, point) < 1500);
    expect(skipped).toBe(0);
    expect(withoutDuplicates(venues)).toHaveLength(points.length);
    expect(points.length).toBeGreaterThanOrEqual(300);
    expect(new Set(namesOf(cities)).size).toBeGreaterThanOrEqual(25);
    expect(central.length).toBeGreaterThanOrEqual(40);
  });
});
