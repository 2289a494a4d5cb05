import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '@/constants/time';
import { findEntry } from '@/db/entries';
import { mealAt, mealPage } from '@/db/meals';
import { mealsOf } from '@/rules/meals/grouping';
import { companyLabel, mealTotal } from '@/rules/meals/wording';
import { idFromName } from '@/rules/places/placeIdentity';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { saveForm } from '@/services/editor/drafts';
import { mealCorrectionOf } from '@/services/editor/mealCorrection';
import { logDish, openTestCore } from '../support/core';
import { openEditor, stepped, venueAt } from './support';

const PLACES = [0, 500].map(metres => venueAt(`${metres} m`, stepped(metres)));
const [tasca, cafe] = PLACES;
const NOON = Date.UTC(2025, 0, 10, 12);

let core;
beforeEach(async () => {
  core = await openTestCore();
});

const eat = (dishName, hours, place = tasca) =>
  logDish(core, { dishName, place, eatenAt: NOON + hours * HOUR });
const menus = async () =>
  (await mealPage(core.journal, 50)).map(meal =>
    meal.dishes.map(dish => dish.dishName).join(),
  );

test('a meal is one place’s entries with under three hours between them, and follows a deletion', async () => {
  await eat('soup', 0);
  const { id } = await eat('cod', 2.9);
  await eat('coffee', 3.5, cafe);
  await eat('flan', 5);
  await eat('supper', 8);
  expect(await menus()).toEqual(['supper', 'soup,cod,flan', 'coffee']);

  await deleteEntry(core, id);
  expect(await menus()).toEqual(['supper', 'flan', 'coffee', 'soup']);
});

test('pages of any size give every meal once, whole and latest first', async () => {
  const dish = fc.record({
    halfHours: fc.nat(80),
    place: fc.constantFrom(...PLACES),
  });
  const idsOf = dishes =>
    dishes
      .map(({ id }) => id)
      .sort()
      .join();
  await fc.assert(
    fc.asyncProperty(
      fc.array(dish, { maxLength: 25, size: 'max' }),
      fc.integer({ min: 1, max: 4 }),
      async (dishes, size) => {
        const phone = await openTestCore();
        const logged = [];
        for (const { halfHours, place } of dishes) {
          logged.push(
            await logDish(phone, {
              place,
              eatenAt: NOON + halfHours * 30 * MINUTE,
            }),
          );
        }
        const meals = [];
        for (
          let page;
          (page = await mealPage(phone.journal, size, meals.at(-1))).length;
        ) {
          meals.push(...page);
        }
        expect(meals.map(meal => idsOf(meal.dishes)).sort()).toEqual(
          mealsOf(logged, entry => entry.place.name)
            .map(idsOf)
            .sort(),
        );
        const ends = meals.map(meal => meal.endedAt);
        expect(ends).toEqual([...ends].sort((a, b) => b - a));
        for (const { id, place, eatenAt } of logged) {
          expect(
            idsOf(
              (
                await mealAt(
                  phone.journal,
                  idFromName(place.externalId),
                  eatenAt,
                )
              ).dishes,
            ),
          ).toContain(id);
        }
        await phone.journal.close();
      },
    ),
    { seed: 15, numRuns: 40 },
  );
}, 60_000);

test.each([
  [
    [
      [0.1, 'EUR'],
      [0.2, 'EUR'],
    ],
    { text: '€0.30', note: null },
  ],
  [
    [
      [12, 'EUR'],
      [null, null],
    ],
    { text: '€12.00', note: 'for 1 of 2' },
  ],
  [
    [
      [12, 'EUR'],
      [5, 'GBP'],
      [0, 'USD'],
    ],
    { text: '€12.00 + £5.00', note: null },
  ],
  [
    [
      [0, 'EUR'],
      [0, 'EUR'],
    ],
    { text: 'Free', note: null },
  ],
  [[[null, null]], null],
])('the total of %j is %j', (prices, total) => {
  const dishes = prices.map(([priceAmount, currency]) => ({
    priceAmount,
    currency,
  }));
  expect(mealTotal({ dishes })).toEqual(total);
});

test('company reads as a sentence', () => {
  const names = ['Ana', 'Rui', 'Eva', 'Tom'];
  expect(
    [1, 2, 3, 4].map(count => companyLabel(names.slice(0, count))),
  ).toEqual([
    'Ana',
    'Ana and Rui',
    'Ana, Rui and Eva',
    'Ana, Rui and 2 others',
  ]);
});

describe('correcting one dish', () => {
  let form;
  let flan;
  beforeEach(async () => {
    const { id } = await eat('soup', 0);
    flan = await eat('flan', 1);
    await eat('last week', -7 * 24);
    form = (await openEditor(core, { entryId: id })).read();
  });

  test('can take its meal to the new place and date, spaced as it was', async () => {
    const edited = {
      ...form,
      place: cafe,
      time: { eatenAt: NOON - DAY, utcOffset: 0 },
    };
    await saveForm(core, edited, await mealCorrectionOf(core.journal, edited));
    expect(await findEntry(core.journal, flan.id)).toMatchObject({
      eatenAt: NOON - DAY + HOUR,
      place: { name: cafe.name, entryCount: 2 },
    });
  });

  test('can leave its meal behind', async () => {
    await saveForm(core, { ...form, place: cafe });
    expect(await menus()).toEqual(['flan', 'soup', 'last week']);
  });

  test('offers nothing for other changes, or for a dish eaten alone', async () => {
    expect(
      await mealCorrectionOf(core.journal, { ...form, rating: 1 }),
    ).toBeNull();
    await deleteEntry(core, flan.id);
    expect(
      await mealCorrectionOf(core.journal, { ...form, place: cafe }),
    ).toBeNull();
  });
});
