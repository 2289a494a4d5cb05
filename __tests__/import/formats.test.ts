import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@/constants/imports';
import { readImportFile } from '@/services/import/readFile';
import { openTestCore } from '../support/core';
import { fixture, picked, preview, zipOf } from './support';

const BELEM = { lat: 38.69748, lng: -9.20332 };
const RAMIRO = { name: 'Cervejaria Ramiro', lat: 38.7202, lng: -9.13571 };
const TREVO = { lat: 38.7109, lng: -9.14301 };
const NOWHERE = { lat: null, lng: null, outcome: 'needs-pin' };

const GOOGLE_LIST = `Our best finds

Title,Note,URL,Tags,Comment
,,,,
Tasca Azul,"Small, busy",https://www.google.com/maps/place/Tasca+Azul/data=!4m2!3m1!1s0xd19340000000001:0x1,Cheap,Go early
Dropped pin,,"https://www.google.com/maps/search/38.7109,-9.14301",,
A recipe,,https://example.com/recipe,,
`;

let core;
beforeEach(async () => {
  core = await openTestCore();
});

test.each([
  [
    'google-saved-old.json',
    [
      {
        name: 'Pastéis de Belém',
        ...BELEM,
        date: '2025-05-03',
        outcome: 'want-to-try',
      },
      { name: '48 Praça Luís de Camões, Lisboa', ...TREVO },
    ],
  ],
  [
    'google-saved-new.json',
    [
      BELEM,
      RAMIRO,
      { name: null, ...TREVO, notes: null },
      { name: 'Praça Luís de Camões 48', ...NOWHERE },
    ],
  ],
  [
    'google-reviews-old.json',
    [
      {
        ...BELEM,
        rating: 5,
        date: '2020-02-05',
        notes: 'Warm, with cinnamon.',
      },
      { ...TREVO, rating: 3, dish: null, outcome: 'entry' },
    ],
  ],
  [
    'google-reviews-new.json',
    [
      {
        ...RAMIRO,
        rating: 5,
        notes: 'Garlic prawns.\nWorth the queue.\nPrice: €40–50',
      },
      { rating: null, outcome: 'want-to-try' },
      { rating: 4, ...NOWHERE },
    ],
  ],
  [
    'mapstr.geojson',
    [
      {
        ...BELEM,
        notes: 'Tiède, avec cannelle',
        tags: ['Goûter', 'À refaire'],
      },
      RAMIRO,
    ],
  ],
  [
    'mapstr.csv',
    [
      {
        ...NOWHERE,
        notes: 'Tiède, avec cannelle',
        tags: ['Goûter', 'À refaire'],
      },
      NOWHERE,
    ],
  ],
  [
    'my-maps.kml',
    [
      { ...RAMIRO, notes: 'Prawns\nthen a prego', tags: ['Lisbon', 'Dinner'] },
      TREVO,
      { name: 'Walk', lat: null, outcome: 'skipped' },
    ],
  ],
  [
    'organic-maps.kmz',
    [
      {
        name: 'Best nata',
        ...BELEM,
        notes: 'Sit inside\nPastéis de Belém',
        tags: ['Food'],
      },
    ],
  ],
  [
    'waypoints.gpx',
    [
      { ...TREVO, notes: 'Bifana & beer' },
      { name: null, ...BELEM },
      { name: 'Bad', ...NOWHERE },
    ],
  ],
])('%s', async (name, items) => {
  expect(await preview(core, name)).toMatchObject(items);
  expect(await preview(core, 'renamed', fixture(name))).toMatchObject(items);
});

test.each([
  ['in English', GOOGLE_LIST],
  [
    'in any language',
    GOOGLE_LIST.replace(
      'Title,Note,URL,Tags,Comment',
      'Otsikko,Huom,URL,Tagit,Kommentti',
    ),
  ],
])('a Google list %s is tagged with its name', async (_, text) => {
  expect(await preview(core, 'Lisbon(1).csv', text)).toMatchObject([
    {
      name: 'Tasca Azul',
      ...NOWHERE,
      notes: 'Small, busy\nGo early',
      tags: ['Lisbon', 'Cheap'],
    },
    { ...TREVO, outcome: 'want-to-try' },
    { outcome: 'not-food' },
  ]);
});

test('Mapstr’s tags are split at every #, and nowhere else', async () => {
  const text =
    'name,address,icon,userComment,tags\nA,,cafe,,Paris#11e#1 étoile#Date\nB,,cafe,,"Bon, pas cher#Midi"\n';
  expect(await preview(core, 'mapstr.csv', text)).toMatchObject([
    { tags: ['Paris', '11e', '1 étoile', 'Date'] },
    { tags: ['Bon, pas cher', 'Midi'] },
  ]);
});

test('GeoJSON properties are read like columns, and shapes are reported', async () => {
  const feature = (geometry, properties) => ({
    type: 'Feature',
    geometry,
    properties,
  });
  const point = { type: 'Point', coordinates: [-9.14301, 38.7109, 30] };
  const features = [
    feature(point, {
      Name: 'Trevo',
      dish: 'Bifana',
      stars: 4,
      price: 3.125,
      tags: ['pork, bread'],
    }),
    feature({ type: 'GeometryCollection', geometries: [point] }, null),
    feature(null, { Name: 'Lost' }),
    feature(
      {
        type: 'Polygon',
        coordinates: [
          [
            [1, 1],
            [2, 2],
            [1, 2],
            [1, 1],
          ],
        ],
      },
      {},
    ),
    null,
  ];
  expect(
    await preview(core, 'a.json', JSON.stringify({ features })),
  ).toMatchObject([
    {
      ...TREVO,
      dish: 'Bifana',
      rating: 4,
      priceAmount: 3.13,
      tags: ['pork, bread'],
    },
    TREVO,
    { name: 'Lost', ...NOWHERE },
    { outcome: 'skipped' },
    NOWHERE,
  ]);
});

test('KML gives its extended data, and no pin for broken coordinates', async () => {
  const placemark = (coordinates, more = '') =>
    `<k:Placemark><k:name>Fish & Chips</k:name>${more}<k:Point><k:coordinates>${coordinates}</k:coordinates></k:Point></k:Placemark>`;
  const data =
    '<k:ExtendedData><k:Data name="Rating"><k:value>4</k:value></k:Data></k:ExtendedData>';
  const kml = `<k:kml>${placemark('-9.14301, 38.7109', data)}${placemark('-9,14,38,71')}${placemark('no,38.7,5')}</k:kml>`;
  expect(await preview(core, 'a.kml', kml)).toMatchObject([
    { name: 'Fish & Chips', ...TREVO, rating: 4 },
    NOWHERE,
    { lat: null, lng: null },
  ]);
});

test('a whole Takeout zip is read, and names the files that it leaves out', async () => {
  const zip = zipOf({
    'Takeout/Maps/Reviews.json': fixture('google-reviews-old.json'),
    'Takeout/Maps/Settings.json': '{"commute": []}',
    'Takeout/Saved/Lisbon.csv': GOOGLE_LIST,
    'Takeout/Maps/Cut.json': '{"features": [',
    'Takeout/Saved/Empty.csv': 'Title,Note,URL,Comment\n',
    '__MACOSX/Takeout/._Lisbon.csv': Buffer.from([0, 5, 22, 255]),
  });
  const source = await readImportFile(
    core,
    await picked(core, 'takeout.zip', zip),
  );
  expect(source.parts.map(part => part.rows.length)).toEqual([2, 3]);
  expect(source.notices).toContain('Files left out: Settings.json.');
  expect(source.notices[0]).toMatch(/Cut.json is left out.*valid JSON/);
  const { files } = core.device;
  expect(await files.list(`${files.cacheFolder}/import/Takeout/Saved`)).toEqual(
    [],
  );
});

test.each([
  ['empty.csv', '', /is empty/],
  ['header.csv', 'Name,Rating\n', /no places/],
  ['tracks.gpx', '<gpx><trk><trkseg/></trk></gpx>', /only waypoints/],
  [
    'linked.kml',
    '<kml><NetworkLink><Link><href>https://example.com/a</href></Link></NetworkLink></kml>',
    /never opens/,
  ],
  ['photo.jpg', Buffer.from([255, 216, 255, 224]), /isn’t a kind of file/],
  [
    'letter.txt',
    'Hello there,\nsee you soon, I hope.\n',
    /isn’t a kind of file/,
  ],
  ['page.html', '<html><body>Hi</body></html>', /isn’t a kind of file/],
  ['other.json', '{"a": 1}', /isn’t a kind of file/],
  ['latin.csv', Buffer.from('Name\nCafé', 'latin1'), /UTF-8/],
  ['cut.json', fixture('mapstr.geojson').subarray(0, 300), /valid JSON/],
  ['cut.kml', fixture('my-maps.kml').subarray(0, 400), /cut short/],
  ['cut.gpx', '<gpx><wpt lat="1" lon="2"/>', /cut short/],
  [
    'cut.kmz',
    fixture('organic-maps.kmz').subarray(0, 300),
    /zip file is damaged/,
  ],
  ['quote.csv', 'Name,Notes\nA,"open\nB,fine\n', /Row 2 has a quotation mark/],
  ['comma.csv', 'Name,Price\nA,3\nB,12,50\n', /Row 3 has more cells/],
  ['book.ods', zipOf({ 'content.xml': '<a/>' }), /as CSV/],
  ['backup.zip', zipOf({ 'journal.json': '{}' }), /Restore/],
  ['journal.json', '{"format": "spoonmark-journal"}', /Restore/],
  ['huge.csv', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'), /20 MB/],
  [
    'huge.kmz',
    zipOf({ 'doc.kml': Buffer.alloc(MAX_IMPORT_BYTES + 1) }),
    /20 MB/,
  ],
  ['long.csv', `Name\n${'A\n'.repeat(MAX_IMPORT_ROWS + 1)}`, /50,000 rows/],
])('%s is refused with the reason', async (name, content, reason) => {
  await expect(preview(core, name, content)).rejects.toThrow(reason);
});
