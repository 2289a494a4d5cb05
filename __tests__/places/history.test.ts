import { DAY } from '@/constants/time';
import { findEntry, onlyEntryAt } from '@/db/entries';
import {
  gatherDishes,
  readPlaceWith,
  usualBillAt,
  visitsTo,
} from '@/db/places/placeHistory';
import { stillListed } from '@/db/lists';
import { splitAtLinks } from '@/rules/webLinks';
import { mergePlaces } from '@/services/places/editPlace';
import { logDish } from '../support/core';
import { idOf, openWorld, venue } from './support';

async function regular() {
  const core = await openWorld();
  const dishes = [
    [1, 'rigatoni', 5, 14, 'EUR'],
    [1, 'Caesar salad', 1, 6.004, 'EUR'],
    [2, 'Rigatoni', 4, 15, 'EUR'],
    [2, 'Soup', 3, 15, 'EUR'],
    [3, 'Cake', 5, 5, 'EUR'],
    [3, 'Coffee', 2, null, null],
    [4, 'Cake', 5, 900, 'JPY'],
  ];
  for (const [
    index,
    [day, dishName, rating, priceAmount, currency],
  ] of dishes.entries()) {
    const eatenAt = Date.UTC(2026, 4, 0, 23, index) + day * DAY;
    await logDish(core, {
      place: venue('Cais'),
      dishName,
      rating,
      priceAmount,
      currency,
      eatenAt,
      utcOffset: 120,
    });
  }
  return [core.journal, idOf('Cais')];
}

test('repeats are gathered, and what to order again is apart from what to skip', async () => {
  expect(
    await gatherDishes(...(await regular()), { again: 9, fine: 9, skip: 1 }),
  ).toMatchObject({
    again: {
      dishes: [
        { dishName: 'Cake', timesHad: 2, mean: 5 },
        { dishName: 'Rigatoni', timesHad: 2, mean: 4.5 },
      ],
    },
    fine: { dishes: [{ dishName: 'Soup' }] },
    skip: { count: 2, dishes: [{ dishName: 'Caesar salad' }] },
  });
});

test('visits go by their own local day, latest first, each with all its dishes', async () => {
  expect(await visitsTo(...(await regular()), 2)).toMatchObject([
    { day: '2026-05-05', dishes: [{ dishName: 'Cake' }] },
    {
      day: '2026-05-04',
      dishes: [{ dishName: 'Cake' }, { dishName: 'Coffee' }],
    },
  ]);
});

test('the usual bill leaves out part-priced visits and other currencies', async () => {
  expect(await usualBillAt(...(await regular()))).toEqual({
    amount: 25,
    currency: 'EUR',
  });
});

test.each([
  [
    'Book at https://cais.example/book?x=1. Go early',
    ['https://cais.example/book?x=1'],
  ],
  [
    '(see www.cais.example), or HTTP://a.example/Pho_(soup)',
    ['https://www.cais.example', 'http://a.example/Pho_(soup)'],
  ],
  ['予約はhttps://a.example/。', ['https://a.example/']],
  ['file:///etc tel:1 intent://x www. https://', []],
])('the web links in %j', (note, urls) => {
  const parts = splitAtLinks(note);
  expect(parts.flatMap(part => part.url ?? [])).toEqual(urls);
  expect(parts.map(part => part.text).join('')).toBe(note);
});

test('a place that was merged away reads as the one that was kept, as do its entries', async () => {
  const core = await openWorld();
  const soup = await logDish(core, { place: venue('Cais'), dishName: 'Soup' });
  const read = name =>
    readPlaceWith(core.journal, idOf(name), async id => ({
      only: await onlyEntryAt(core.journal, id),
    }));
  expect(await read('Cais')).toMatchObject({ only: { dishName: 'Soup' } });

  await logDish(core, { place: venue('Doca'), dishName: 'Cake', rating: 5 });
  await mergePlaces(core, idOf('Cais'), idOf('Doca'));
  expect(await read('Cais')).toMatchObject({
    place: { name: 'Doca', entryCount: 2, toOrder: { dishName: 'Cake' } },
    only: null,
  });
  expect((await findEntry(core.journal, soup.id)).place.name).toBe('Doca');
  expect(await read('Nowhere')).toBeNull();
});

test('merging a place that has been merged meanwhile leaves the kept one alone', async () => {
  const core = await openWorld();
  for (const name of ['Cais', 'Doca', 'Porto']) {
    await logDish(core, { place: venue(name) });
  }
  await mergePlaces(core, idOf('Cais'), idOf('Doca'));
  await expect(mergePlaces(core, idOf('Cais'), idOf('Porto'))).rejects.toThrow(
    'merged into “Doca”',
  );
  expect(
    await stillListed(core.journal, ['Cais', 'Doca', 'Porto'].map(idOf)),
  ).toEqual([idOf('Doca'), idOf('Porto')]);
});
