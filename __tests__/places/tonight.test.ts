import { DAY } from '@/constants/time';
import { cameraAt } from '@/rules/map/viewport';
import { originOfView } from '@/rules/places/tonight';
import { changePlace } from '@/services/places/editPlace';
import { picksForTonight, somewhereNew } from '@/services/places/tonight';
import { createFakeClock } from '../../dev/fakes/clock';
import { LISBON, logDish } from '../support/core';
import { idOf, north, openWorld, PORTO, venue, wishFor } from './support';

const NOW = Date.UTC(2027, 0, 8, 18);
const open = venues =>
  openWorld(venues, { clock: { ...createFakeClock(), now: () => NOW } });

async function ate(
  core,
  name,
  { metres = 0, daysAgo = 30, rating = 4, entry, ...fields } = {},
) {
  await logDish(core, {
    place: venue(name, north(metres)),
    rating,
    eatenAt: NOW - daysAgo * DAY,
    ...entry,
  });
  await changePlace(core, idOf(name), fields);
}

const tonight = (core, request) =>
  picksForTonight(core, {
    from: { kind: 'user', ...LISBON },
    tagKeys: [],
    round: 0,
    ...request,
  });
const names = async (...args) =>
  (await tonight(...args)).picks.map(pick => pick.place.name);
const reason = async core => (await tonight(core)).picks[0].reason;

test('two great places are found behind sixty nearer, middling ones', async () => {
  const core = await open();
  for (let index = 0; index < 60; index++) {
    await ate(core, `Canteen ${index}`, { metres: 10 * index, rating: 3 });
  }
  await ate(core, 'Gem', { metres: 1200, rating: 5 });
  await ate(core, 'Pearl', { metres: -1210, rating: 5 });
  expect(await names(core)).toEqual(['Gem', 'Pearl']);
});

test('closed, poor and distant places, and home, are never picked', async () => {
  const core = await open();
  await ate(core, 'Closed', { closed: true });
  await ate(core, 'Poor', { rating: 3 });
  await ate(core, 'Distant', { metres: 31_000 });
  await ate(core, 'Home', { isHome: true, rating: 5 });
  await ate(core, 'Hearted', { rating: 2, isFavorite: true });
  expect(await names(core)).toEqual(['Hearted']);
  expect(await reason(core)).toBe('You gave it a heart.');
});

test.each([
  ['better', { rating: 5 }, {}],
  ['longer missed', { daysAgo: 200 }, {}],
  ['nearer', {}, { metres: 11_000 }],
  ['not just visited', {}, { rating: 5, daysAgo: 1 }],
])('the %s place comes first', async (_, winner, loser) => {
  const core = await open();
  await ate(core, 'Loser', loser);
  await ate(core, 'Winner', winner);
  expect(await names(core)).toEqual(['Winner', 'Loser']);
});

test('others come in threes, each place once, with one untried place while tried ones last', async () => {
  const core = await open();
  for (const step of [1, 2, 3]) {
    await ate(core, `Tried ${step}`, { metres: 100 * step });
    await wishFor(core, venue(`Wish ${step}`, north(-100 * step)));
  }
  expect(await names(core)).toEqual(['Wish 1', 'Tried 1', 'Tried 2']);
  expect(await names(core, { round: 1 })).toEqual([
    'Wish 2',
    'Tried 3',
    'Wish 3',
  ]);
  expect(await names(core, { round: 2 })).toEqual(await names(core));
});

test.each([
  [
    'Peking duck',
    '2026-10-31',
    'You gave 5 stars to “Peking duck”, and haven’t been since October.',
  ],
  [
    'My lasagna',
    '2025-12-31',
    'You gave 5 stars to “My lasagna”, and haven’t been since December 2025.',
  ],
])(
  '%s, at 20:30 on %s in New York, keeps its name and its own month',
  async (dishName, day, expected) => {
    const core = await open();
    const time = { eatenAt: Date.parse(`${day}T20:30-04:00`), utcOffset: -240 };
    await ate(core, 'Diner', { rating: 5, entry: { dishName, ...time } });
    expect(await reason(core)).toBe(expected);
  },
);

test('a hearted wish that was removed from Want to try is no longer picked as one', async () => {
  const core = await open();
  await wishFor(core, venue('Brasa'), { notes: 'Octopus' });
  await changePlace(core, idOf('Brasa'), { isFavorite: true });
  expect(await reason(core)).toBe('You saved it to try. “Octopus”');
  await changePlace(core, idOf('Brasa'), { wantToTry: false });
  expect(await names(core)).toEqual([]);
});

test('from a map of another city, it names that city and measures from there', async () => {
  const core = await open();
  await logDish(core, { place: venue('Francesinha', north(400, PORTO)) });
  const looking = point =>
    originOfView(
      { camera: cameraAt(point), size: { width: 390, height: 790 } },
      LISBON,
    );
  expect(looking(north(300))).toBeUndefined();
  expect(await tonight(core, { from: looking(PORTO) })).toMatchObject({
    from: { kind: 'map', name: 'Porto' },
    picks: [{ metres: expect.closeTo(400, 0) }],
  });
});

test('somewhere new is a nearby venue, not in the journal, of a cuisine that is rated highly', async () => {
  const core = await open([
    venue('Known', LISBON, { cuisine: 'Georgian' }),
    venue('Far', north(9000), { cuisine: 'Georgian' }),
    venue('Georgian House', north(200), { cuisine: 'British' }),
    venue('Supra', north(600), { cuisine: 'Georgian, Wine' }),
  ]);
  await ate(core, 'Known', { rating: 5, cuisine: 'Georgian' });
  await ate(core, 'Pub', { rating: 3, cuisine: 'British' });
  await ate(core, 'Pub', { rating: 3 });
  expect(await somewhereNew(core, LISBON)).toBeNull();
  await ate(core, 'Known');
  expect(await somewhereNew(core, LISBON)).toMatchObject([
    {
      venue: { name: 'Supra' },
      reason: expect.stringContaining('Georgian averages 4.5 stars'),
    },
  ]);
});
