import fc from 'fast-check';
import { findCurrencies } from '@/rules/currencies';
import {
  blankForm,
  ENTRY_SCHEMA,
  entryOfForm,
  hasChanged,
} from '@/rules/editor/entryForm';
import { renamedDish, suggestedCalories } from '@/rules/editor/estimate';
import {
  fromWallClock,
  localDay,
  movedTo,
  wallClock,
} from '@/rules/meals/mealTime';
import { pinChoice } from '@/rules/places/placeIdentity';
import { placeAtFix } from '@/rules/editor/preselect';
import { parsePrice, priceText } from '@/rules/price';
import { meanRating } from '@/rules/rating';
import { tagNameProblem } from '@/rules/tags';
import { priceLabel } from '@/rules/labels';
import { LISBON } from '../support/core';

const FAMILY = '👨‍👩‍👧‍👦';
const blank = blankForm('id', { eatenAt: 0, utcOffset: 0 });
const complete = {
  ...blank,
  dishName: 'Pho',
  rating: 4,
  place: pinChoice(LISBON),
};

const wrongFields = changes =>
  ENTRY_SCHEMA.validate(
    { ...complete, ...changes },
    {
      abortEarly: false,
      context: { currency: changes.currency ?? 'EUR', now: 0 },
    },
  ).then(
    () => [],
    error => error.inner.map(({ path }) => path).sort(),
  );

describe('price', () => {
  test.each([
    ['12,50', 'EUR', 12.5],
    ['12.50', 'EUR', 12.5],
    ['1.234,56', 'EUR', 1234.56],
    ['1,234.56', 'USD', 1234.56],
    ['1 234,5', 'EUR', 1234.5],
    ['1,00,000', 'INR', 100000],
    ['.5', 'EUR', 0.5],
    ['١٢٫٥', 'EGP', 12.5],
    ['', 'EUR', null],
    ['0', 'EUR', 0],
    ['1,200', 'JPY', 1200],
    ['45.000', 'VND', 45000],
    ['1.250.000', 'VND', 1250000],
    ['1.250', 'KWD', 1.25],
  ])('%p in %s is %p', (text, currency, amount) => {
    expect(parsePrice(text, currency)).toBe(amount);
  });

  test.each([
    '-3',
    'abc',
    '1e3',
    '1.2.3',
    '0.125',
    '12,3456',
    '.',
    '1,234.567',
  ])('%p is a field error', async price => {
    expect(await wrongFields({ price })).toEqual(['price']);
  });

  test('a currency with no decimals takes none', async () => {
    expect(await wrongFields({ price: '7.5', currency: 'JPY' })).toEqual([
      'price',
    ]);
  });

  test('0 is free, and blank is no price and no currency', () => {
    expect(priceLabel(0, 'EUR')).toBe('Free');
    expect(entryOfForm(complete, 'EUR')).toMatchObject({
      priceAmount: null,
      currency: null,
    });
  });

  test('what the field shows reads back as the same amount', () => {
    const currencies = fc.constantFrom(['EUR', 100], ['JPY', 1], ['KWD', 1000]);
    fc.assert(
      fc.property(fc.nat(1e9), currencies, (units, [currency, perWhole]) => {
        const amount = units / perWhole;
        expect(parsePrice(priceText(amount, currency), currency)).toBe(amount);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['baht', 'THB'],
  ['thailand', 'THB'],
  ['thb', 'THB'],
  ['฿', 'THB'],
  ['złoty', 'PLN'],
  ['dong', 'VND'],
  ['pounds', 'GBP'],
  ['sterling', 'GBP'],
  ['dollar', 'USD'],
  ['mexican peso', 'MXN'],
  ['south korea', 'KRW'],
  ['€', 'EUR'],
])('a search of currencies for %p starts with %s', (text, code) => {
  expect(findCurrencies(text)[0].code).toBe(code);
});

test('the currency in use heads the list, however rare, and an unknown one is passed over', () => {
  const first = current =>
    findCurrencies('', current)
      .slice(0, 2)
      .map(({ code }) => code);
  expect(first('IDR')).toEqual(['IDR', 'EUR']);
  expect(first('ZZZ')).toEqual(['EUR', 'USD']);
});

describe('validation', () => {
  test('dish, rating and place are required, and spaces are no name', async () => {
    expect(await wrongFields({ ...blank, dishName: '  ' })).toEqual([
      'dishName',
      'place',
      'rating',
    ]);
  });

  test('a meal cannot be in the future', async () => {
    expect(await wrongFields({ time: { eatenAt: 1e9, utcOffset: 0 } })).toEqual(
      ['time'],
    );
  });

  test('lengths count what a person sees as one character', async () => {
    expect(await wrongFields({ notes: 'a'.repeat(1999) + FAMILY })).toEqual([]);
    expect(await wrongFields({ notes: 'a'.repeat(2001) })).toEqual(['notes']);
    expect(tagNameProblem('a'.repeat(29) + FAMILY)).toBeNull();
    expect(tagNameProblem('a'.repeat(31))).toContain('30');
  });

  test('a tag that is typed but not added is saved, once', () => {
    const entry = entryOfForm(
      { ...complete, tagNames: ['Spicy'], tagText: ' late ' },
      null,
    );
    expect(entry.tagNames).toEqual(['Spicy', 'late']);
    expect(
      entryOfForm({ ...complete, tagNames: ['Spicy'], tagText: 'spicy' }, null)
        .tagNames,
    ).toEqual(['Spicy']);
  });

  test.each([
    'spicy, cheap',
    ' spicy,cheap, ',
    'spicy、cheap',
    'spicy，cheap,Spicy',
  ])('%p is two tags', tagText => {
    expect(entryOfForm({ ...complete, tagText }, null).tagNames).toEqual([
      'spicy',
      'cheap',
    ]);
  });

  test('the length limit is for each tag, not for the list', async () => {
    const long = 'a'.repeat(30);
    expect(await wrongFields({ tagText: `${long}, b` })).toEqual([]);
    expect(await wrongFields({ tagText: `b, ${long}a` })).toEqual(['tagText']);
  });

  test.each([
    ['calories', '25000', 'Enter at most 20,000 kcal.'],
    ['calories', '54.5', 'Enter a whole number, such as 540.'],
    ['calories', 'lots', 'Enter a whole number, such as 540.'],
    ['price', '2000000000', 'Enter at most 1,000,000,000.'],
  ])('%s of %p is told what is wrong', async (field, text, message) => {
    const context = { currency: 'EUR', now: 0 };
    await expect(
      ENTRY_SCHEMA.validateAt(field, { [field]: text }, { context }),
    ).rejects.toThrow(message);
  });

  test('cleared calories have no source', () => {
    const entry = entryOfForm(
      { ...complete, caloriesSource: 'suggested' },
      null,
    );
    expect(entry).toMatchObject({
      caloriesEstimate: null,
      caloriesSource: 'none',
    });
  });

  test('a preselected place is not an unsaved change, but a chosen one is', () => {
    const placed = { ...blank, place: pinChoice(LISBON) };
    expect(hasChanged(placed, blank)).toBe(false);
    expect(hasChanged({ ...placed, placeSetBy: 'user' }, blank)).toBe(true);
  });
});

describe('retyping the dish', () => {
  const retyped = (form, name) => ({ ...form, ...renamedDish(form, name) });
  const pizza = { ...complete, dishName: 'Pizza', ...suggestedCalories(790) };

  test('drops suggested calories, until the name comes back', () => {
    const salad = retyped(retyped(pizza, ''), 'Salad');
    expect(entryOfForm(salad, null)).toMatchObject({
      caloriesEstimate: null,
      caloriesSource: 'none',
    });
    expect(retyped(salad, 'pizza ').calories).toBe('790');
  });

  test('keeps calories that the user typed', () => {
    expect(
      retyped({ ...pizza, caloriesSource: 'user' }, 'Salad').calories,
    ).toBe('790');
  });
});

describe('the preselected place', () => {
  const saved = name => ({ ...pinChoice(LISBON, name), placeId: name });
  const fix = accuracy => ({ ...LISBON, accuracy });

  test.each([
    [
      'the only saved place, with a good fix',
      fix(25),
      [saved('A')],
      saved('A'),
    ],
    [
      'a pin, between two saved places',
      fix(5),
      [saved('A'), saved('B')],
      pinChoice(LISBON),
    ],
    ['a pin, with a rough fix', fix(100), [saved('A')], pinChoice(LISBON)],
    ['nothing, with a fix worse than 100 m', fix(101), [saved('A')], null],
  ])('is %s', (_, position, savedHere, expected) => {
    expect(placeAtFix(position, savedHere)).toEqual(expected);
  });
});

describe('meal times', () => {
  const tokyoBreakfast = fromWallClock('2026-04-03T07:30', () => 540);
  const losAngeles = () => -420;
  const lisbon = instant => (instant >= Date.UTC(2026, 2, 29, 1) ? 60 : 0);

  test('keep their own date and clock', () => {
    expect(tokyoBreakfast.eatenAt).toBe(Date.UTC(2026, 3, 2, 22, 30));
    expect(localDay(tokyoBreakfast)).toBe('2026-04-03');
  });

  test('stay in their zone when edited from another', () => {
    const moved = movedTo(tokyoBreakfast, '2026-04-03T08:00', losAngeles);
    expect([wallClock(moved), moved.utcOffset]).toEqual([
      '2026-04-03T08:00',
      540,
    ]);
  });

  test('follow summer time when edited at home', () => {
    const summer = fromWallClock('2026-04-03T13:00', lisbon);
    expect(movedTo(summer, '2026-01-03T13:00', lisbon)).toEqual({
      eatenAt: Date.UTC(2026, 0, 3, 13),
      utcOffset: 0,
    });
  });
});

test('a mean rounds half up', () => {
  expect(meanRating(87, 20)).toBe(4.4);
});
