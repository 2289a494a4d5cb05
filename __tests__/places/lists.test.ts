import { DAY } from '@/constants/time';
import { countEntries } from '@/db/entries';
import { listTags } from '@/db/tags';
import { cameraAt } from '@/rules/map/viewport';
import { changePlace } from '@/services/places/editPlace';
import { citiesOutOfView, countMatches } from '@/services/places/mapView';
import { idsInList, readPlaceList } from '@/services/places/placeList';
import { removeHearts, removePlaces } from '@/services/places/removePlaces';
import { changeTag } from '@/services/tags/editTags';
import { retag } from '@/services/tags/retag';
import { NO_PIN_FILTER } from '@/store/atoms/map';
import { LISBON, logDish } from '../support/core';
import {
  addTip,
  idOf,
  listing,
  MAINE,
  north,
  openWorld,
  OREGON,
  PARIS,
  PORTO,
  rowsOf,
  venue,
  wishFor,
} from './support';

const job = { signal: new AbortController().signal, onProgress() {} };

async function travelled() {
  const core = await openWorld();
  const visits = [
    ['Far', north(900), 5, { cuisine: 'Italian, Pizza' }],
    ['Near', north(100), 3, { cuisine: 'South Italian' }],
    ['Middle', north(500), 4],
    ['Francesinha', PORTO, 2],
  ];
  for (const [name, point, rating, details] of visits) {
    core.device.clock.advance(DAY);
    await logDish(core, {
      place: venue(name, point, details),
      rating,
      dishName: `${name}burger`,
      tagNames: rating < 4 ? ['cheap'] : [],
    });
  }
  await wishFor(core, venue('Septime', PARIS), { tagNames: ['treat'] });
  await wishFor(core, venue('Brasa', north(300)));
  await addTip(core, 'Chez Nous', { town: 'Lyon', tagNames: ['treat'] });
  return core;
}

const keyOf = async (core, name) =>
  (await listTags(core.journal)).find(tag => tag.name === name).key;

test.each([
  [{}, ['# Lisbon 3', 'Far', 'Middle', 'Near', '# Porto 1', 'Francesinha']],
  [
    { order: 'distance' },
    ['# Lisbon 3', 'Near', 'Middle', 'Far', '# Porto 1', 'Francesinha'],
  ],
  [
    { order: 'date', origin: null },
    ['# Porto 1', 'Francesinha', '# Lisbon 3', 'Middle', 'Near', 'Far'],
  ],
  [{ shelf: 'favourite' }, ['# Lisbon 2', 'Far', 'Middle']],
  [
    { shelf: 'wish' },
    ['# Lisbon 1', 'Brasa', '# Paris 1', 'Septime', '# Tips 1', 'Chez Nous'],
  ],
  [
    { shelf: 'wish', origin: PARIS, text: 'TREAT' },
    ['# Paris 1', 'Septime', '# Tips 1', 'Chez Nous'],
  ],
  [{ shelf: 'wish', text: 'lyon' }, ['# Tips 1', 'Chez Nous']],
  [{ text: 'nearburger lisbon' }, ['# Lisbon 1', 'Near']],
  [{ text: '%' }, []],
  [{ cuisine: 'Italian' }, ['# Lisbon 1', 'Far']],
])('the list for %j', async (choices, rows) => {
  expect(await rowsOf(await travelled(), choices)).toEqual(rows);
});

test('a filter by a tag still holds after the tag is renamed', async () => {
  const core = await travelled();
  const key = await keyOf(core, 'cheap');
  await changeTag(core, key, { name: 'bargain', color: '#112233' });
  expect(await rowsOf(core, { tagKeys: [key] })).toEqual([
    '# Lisbon 1',
    'Near',
    '# Porto 1',
    'Francesinha',
  ]);
});

test('a city with many places shows three and opens its own list, and namesakes stay apart', async () => {
  const core = await openWorld();
  for (const rating of [1, 2, 3, 4, 5]) {
    await logDish(core, {
      rating,
      place: venue(`Cart ${rating}`, north(-2000 * rating, OREGON)),
    });
  }
  await logDish(core, { place: venue('Lobster', MAINE) });
  const { cities } = await readPlaceList(
    core.journal,
    listing({ origin: OREGON }),
    99,
  );
  expect(await rowsOf(core, { origin: OREGON })).toEqual([
    '# Portland 5',
    'Cart 5',
    'Cart 4',
    'Cart 3',
    '…',
    '# Portland 1',
    'Lobster',
  ]);
  expect(await rowsOf(core, { city: cities[0] })).toHaveLength(6);
});

test('each page of a list is the start of the next, until all is shown', async () => {
  const core = await travelled();
  const whole = await rowsOf(core, { shelf: 'wish' });
  for (const limit of [1, 2, 3]) {
    const { hasMore } = await readPlaceList(
      core.journal,
      listing({ shelf: 'wish' }),
      limit,
    );
    expect(await rowsOf(core, { shelf: 'wish' }, limit)).toEqual(
      whole.slice(0, 2 * limit),
    );
    expect(hasMore).toBe(limit < 3);
  }
});

test('places and tips are removed together, and one Undo brings back entries, hearts and tags', async () => {
  const core = await travelled();
  await changePlace(core, idOf('Brasa'), { isFavorite: true });
  const lists = () =>
    Promise.all(
      [{}, { shelf: 'wish', text: 'treat' }, { shelf: 'favourite' }].map(
        choices => rowsOf(core, choices),
      ),
    );
  const before = await lists();
  const ids = [
    ...(await idsInList(core.journal, listing())),
    ...(await idsInList(core.journal, listing({ shelf: 'wish' }))),
  ];

  const { changed, undo } = await removePlaces(core, ids, job);
  expect([changed, await countEntries(core.journal), await lists()]).toEqual([
    7,
    0,
    [[], [], []],
  ]);
  await undo(job);
  expect(await lists()).toEqual(before);
});

test('places and tips are tagged together, with Undo', async () => {
  const core = await travelled();
  const ids = await idsInList(core.journal, listing({ shelf: 'wish' }));
  const change = {
    addNames: ['soon'],
    removeKeys: [await keyOf(core, 'treat')],
  };
  const { changed, undo } = await retag(core, 'place', ids, change, job);
  expect(changed).toBe(3);
  expect(await rowsOf(core, { shelf: 'wish', text: 'soon' })).toHaveLength(6);
  expect(await rowsOf(core, { shelf: 'wish', text: 'treat' })).toEqual([]);
  await undo(job);
  expect(await rowsOf(core, { shelf: 'wish', text: 'soon' })).toEqual([]);
  expect(await rowsOf(core, { shelf: 'wish', text: 'treat' })).toHaveLength(4);
});

test('removing hearts leaves the places that are favourites by their stars', async () => {
  const core = await travelled();
  await changePlace(core, idOf('Near'), { isFavorite: true });
  const { changed } = await removeHearts(core, ['Near', 'Far'].map(idOf), job);
  expect([changed, await rowsOf(core, { shelf: 'favourite' })]).toEqual([
    1,
    ['# Lisbon 2', 'Far', 'Middle'],
  ]);
});

test('a map filter counts its matches, and knows the cities of those out of view', async () => {
  const core = await travelled();
  const viewport = {
    camera: cameraAt(LISBON, 15),
    size: { width: 390, height: 790 },
  };
  const count = filter =>
    countMatches(core.journal, { ...NO_PIN_FILTER, ...filter }, viewport);
  expect(await count({ shelf: 'wish' })).toMatchObject({
    total: 2,
    unseen: 1,
  });
  expect(
    await citiesOutOfView(
      core.journal,
      { ...NO_PIN_FILTER, shelf: 'wish' },
      viewport,
    ),
  ).toMatchObject([{ name: 'Paris', count: 1 }]);
  expect(await count({ shelf: 'wish', cuisine: 'Pizza' })).toEqual({
    total: 0,
    unseen: 0,
  });
});
