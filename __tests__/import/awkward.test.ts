import { contents, importFile, openWithVenues, plan, preview } from './support';

const venue = (name, lat, lng) => ({
  externalId: name + lat,
  name,
  lat,
  lng,
  address: '1 Main Street',
  category: 'restaurant',
});
const VENUES = [
  venue('The Eagle', 52.2039, 0.1181),
  venue('Pizza Villa', 43.65353, -70.27886),
  venue('Pizza Villa', 45.52, -122.68),
];

let core;
beforeEach(async () => {
  core = await openWithVenues(VENUES);
});

const items = (name, answers) =>
  preview(core, `awkward/${name}`, undefined, answers);
const rows = async name =>
  (await plan(core, `awkward/${name}`)).map(({ row }) => row);

test('State and Country columns choose among towns of one name', async () => {
  const inMaine = { lat: 43.65353, lng: -70.27886, outcome: 'entry' };
  expect(await items('state-country-columns.csv')).toMatchObject([
    { outcome: 'needs-pin' },
    inMaine,
    inMaine,
  ]);
  expect(
    (await plan(core, 'awkward/state-country-columns.csv'))[0].guesses,
  ).toEqual([]);
});

test('every spelling of UTC shows as the time at the place', async () => {
  await importFile(core, 'awkward/utc-plus-zero.csv');
  const dinner = { eatenAt: '2025-06-10T02:30:00.000Z', utcOffset: -420 };
  expect((await contents(core)).entries).toMatchObject([
    dinner,
    dinner,
    dinner,
  ]);
});

test('a Swarm check-in is UTC plus its offset', async () => {
  expect(await items('swarm-flattened.csv')).toMatchObject([
    { name: 'Blue Heron', date: '2025-06-09', outcome: 'needs-stars' },
  ]);
});

test('a Takeout that was converted to KML keeps its names', async () => {
  expect(await rows('takeout-converted.kml')).toMatchObject([
    { name: 'Blue Heron', address: '1 Quay St, Madeup', isEaten: false },
  ]);
});

test.each([
  ['reviews-not-food.json', 'not-food'],
  ['restaurant-unticked.csv', 'entry'],
])('both rows of %s are %s', async (name, outcome) => {
  expect(await items(name)).toMatchObject([{ outcome }, { outcome }]);
});

test('“Items tried” is the dish', async () => {
  expect(await items('items-tried.csv')).toMatchObject([
    { dish: 'Fish stew; flatbread', rating: 4 },
  ]);
});

test.each(['untappd.csv', 'untappd.json'])(
  '%s gives beers at their venues',
  async name => {
    const at = {
      name: 'Blue Heron',
      lat: 60.3913,
      lng: 5.3221,
      date: '2025-03-02',
    };
    expect(await items(name)).toMatchObject([
      { ...at, dish: 'Harbour Pale', rating: 4 },
      { ...at, dish: 'Night Porter', rating: 2 },
    ]);
  },
);

test.each(['notion.csv', 'notion.zip'])(
  '%s gives its three rows once',
  async name => {
    expect(await items(name)).toMatchObject([
      { date: '2025-03-02', rating: 4 },
      { date: '2025-05-14' },
      { rating: null },
    ]);
    expect(await rows(name)).toMatchObject([
      { address: 'Mission' },
      {},
      { isEaten: false },
    ]);
  },
);

const BELI_VISITS = [
  { name: 'Blue Heron', date: '2025-03-02', outcome: 'needs-stars' },
  {
    name: 'Blue Heron',
    date: '2025-05-14',
    outcome: 'needs-stars',
    dish: null,
  },
  { name: 'Old Mill', date: '2025-07-21', outcome: 'needs-stars' },
  { name: 'Corner Cup', date: '2024-12-09', outcome: 'needs-stars' },
];

test('Beli’s rankings are visits, on the days that they were in their towns', async () => {
  expect(await items('beli-rankings.csv')).toMatchObject(BELI_VISITS);
});

test('Beli’s zip adds the dish and the place to try, and stars can follow rank', async () => {
  const all = await items('beli.zip');
  expect(all).toMatchObject([
    ...BELI_VISITS,
    { name: 'Green Door', outcome: 'needs-pin' },
  ]);
  expect(all[0].dish).toBe('Fish stew');
  const ranked = await items('beli.zip', { stars: 'by-rank' });
  expect(ranked.map(item => item.rating)).toEqual([5, 5, 4, 5, null]);
});
