import { findEntry } from '@/db/entries';
import { listImports } from '@/db/import/imports';
import { countPending } from '@/db/sync/outbox';
import { findPlace } from '@/db/places/places';
import { recordsWhere } from '@/db/records';
import { clause } from '@/db/sql';
import { DAY } from '@/constants/time';
import { ENTRY_SCHEMA, formOfEntry } from '@/rules/editor/entryForm';
import { pinChoice } from '@/rules/places/placeIdentity';
import { invalidField } from '@/rules/records/validation';
import { saveWish } from '@/services/places/editPlace';
import { purgeExpired } from '@/services/purge';
import { pinTip } from '@/services/tips/editTip';
import { LISBON, logDish, openTestCore } from '../support/core';
import { AT_TASCA, MIXED, sheet } from './sheets';
import { contents, idOf, importFile, outcomes, plan, zipOf } from './support';

let core;
beforeEach(async () => {
  core = await openTestCore();
});

test('rated rows become entries, the others places to try, and those with no position tips', async () => {
  await importFile(core, 'a.csv', MIXED);
  expect(await contents(core)).toMatchObject({
    entries: [
      { dish: 'Meal', at: 'Ramiro', eatenAt: '2026-01-15T12:00:00.000Z' },
      {
        dish: 'Prawns',
        eatenAt: '2025-05-23T19:15:00.000Z',
        utcOffset: 60,
        price: [24.5, 'EUR'],
        notes: 'Loud',
        tags: ['Seafood'],
      },
    ],
    places: [
      {
        name: 'O Trevo',
        wantToTry: true,
        notes: 'Stand at the bar\nDish: Bifana',
        tags: ['cheap', 'Seafood'],
      },
      { name: 'Ramiro', wantToTry: false },
    ],
    tips: [{ name: 'Lost', meals: ['Soup', 'Stew'] }],
  });
  expect(await listImports(core.journal)).toMatchObject([
    { fileName: 'a.csv', entries: 2, wishes: 1, waiting: 1 },
  ]);
  expect(await countPending(core.journal)).toBe(4);
  const records = await recordsWhere(core.journal, clause('TRUE'));
  expect(records.map(invalidField).filter(Boolean)).toEqual([]);
});

test('a saved place is reused under its own name, also 39 m away', async () => {
  await logDish(core);
  const nearby = `${LISBON.lat + 0.00035},${LISBON.lng}`;
  await importFile(
    core,
    'a.csv',
    sheet(`TASCA,Soup,3,,,${nearby},,`, `Next Door,Tart,3,,,${AT_TASCA},,`),
  );
  expect((await contents(core)).entries.map(entry => entry.at)).toEqual([
    'Tasca',
    'Tasca',
    'Next Door',
  ]);
});

describe('a restaurant that Takeout both lists and reviews', () => {
  const link = number =>
    `https://www.google.com/maps/place/X/data=!4m2!3m1!1s0xd19340000000001:0x${number}`;
  const list = name =>
    `Title,Note,URL,Comment\n${name},Try it,${link('abcdef0123456789')},\n`;
  const reviews = url =>
    JSON.stringify({
      features: [
        {
          geometry: { coordinates: [LISBON.lng, LISBON.lat] },
          properties: {
            five_star_rating_published: 2,
            google_maps_url: url,
            location: { name: 'Tasca Azul' },
          },
        },
      ],
    });
  const BY_NUMBER = reviews(
    `http://maps.google.com/?cid=${0xabcdef0123456789n}`,
  );
  const ONE = {
    places: [
      { name: 'Tasca Azul', ...LISBON, wantToTry: false, tags: ['Lisbon'] },
    ],
    tips: [],
  };

  test.each([
    ['by Google’s number', list('Azul – petiscos'), BY_NUMBER],
    ['by its name', list('Tasca Azul'), reviews('')],
  ])(
    'is one place, known %s, with the review’s position',
    async (_, listed, reviewed) => {
      await importFile(
        core,
        'takeout.zip',
        zipOf({ 'Saved/Lisbon.csv': listed, 'Reviews.json': reviewed }),
      );
      expect(await contents(core)).toMatchObject(ONE);
      expect(await listImports(core.journal)).toMatchObject([
        { entries: 1, wishes: 0 },
      ]);
    },
  );

  test.each([
    ['Lisbon.csv', 'Reviews.json'],
    ['Reviews.json', 'Lisbon.csv'],
  ])('is one place after %s and then %s', async (...names) => {
    for (const name of names) {
      await importFile(
        core,
        name,
        name.endsWith('csv') ? list('Tasca Azul') : BY_NUMBER,
      );
    }
    expect(await contents(core)).toMatchObject(ONE);
  });
});

describe('a visit with no rating', () => {
  test.each([
    ['Date', '2025-02-03', 'needs-stars'],
    ['Price', '12', 'needs-stars'],
    ['Rank', '#3', 'needs-stars'],
    ['Status', 'Visited', 'needs-stars'],
    ['Date added', '2025-02-03', 'want-to-try'],
    ['Price', '££', 'want-to-try'],
    ['Price,Been', '12,no', 'want-to-try'],
    ['Date', '2052-02-15', 'want-to-try'],
  ])('with %s %s is %s', async (header, cell, outcome) => {
    expect(
      await outcomes(
        core,
        'a.csv',
        `Name,Lat,Lng,${header}\nTasca,${AT_TASCA},${cell}\n`,
      ),
    ).toEqual([outcome]);
  });

  const VISIT = sheet(`Tasca,Soup,,3.20,2025-02-03,${AT_TASCA},,`);

  test('takes the stars that the user gives, and is not asked about again', async () => {
    await importFile(core, 'a.csv', VISIT, { stars: 4 });
    expect(await contents(core)).toMatchObject({
      entries: [{ dish: 'Soup', rating: 4 }],
      places: [{ wantToTry: false }],
    });
    expect(await outcomes(core, 'a.csv', VISIT)).toEqual(['duplicate']);
  });

  test('is a wish only if the user says so, and not one since its date', async () => {
    await importFile(core, 'a.csv', VISIT, { stars: 'want-to-try' });
    expect(
      await findPlace(core.journal, await idOf(core, 'Tasca')),
    ).toMatchObject({
      isWish: true,
      createdAt: core.device.clock.now(),
      notes: 'Date: 3 February 2025\nDish: Soup\nPrice: €3.20',
    });
  });
});

test('long notes are kept whole, on entries and beside a place’s own', async () => {
  const [own, long] = ['x'.repeat(2000), 'y'.repeat(5000)];
  await saveWish(core, pinChoice(LISBON, 'Tasca'), {
    notes: own,
    tagNames: [],
  });
  await importFile(
    core,
    'a.csv',
    sheet(
      `Tasca,,,,,${AT_TASCA},${long},`,
      `Ramiro,Soup,4,,,38.72,-9.13,${long},`,
    ),
  );
  expect(await contents(core)).toMatchObject({
    entries: [{ notes: long }],
    places: [{}, { notes: `${own}\n\n${long}` }],
  });
});

test('an entry with long notes can still be edited, while new notes keep their limit', async () => {
  await importFile(
    core,
    'a.csv',
    sheet(`Ramiro,Soup,4,,,38.72,-9.13,${'y'.repeat(5000)},`),
  );
  const form = formOfEntry(
    await findEntry(core.journal, await idOf(core, 'Soup')),
  );
  const context = { now: core.device.clock.now(), currency: 'EUR' };
  const isValid = changes =>
    ENTRY_SCHEMA.isValid({ ...form, ...changes }, { context });
  expect(await isValid({ notes: `${form.notes} And more.` })).toBe(true);
  expect(await isValid({ original: null })).toBe(false);
});

test('a row that would make its place’s notes too long to store is left out, and says so', async () => {
  const rows = await plan(
    core,
    'a.csv',
    sheet(
      ...[...'abc'].map(
        letter => `Tasca,,,,,${AT_TASCA},${letter.repeat(40_000)},`,
      ),
    ),
  );
  expect(rows.map(({ row }) => row.skipped)).toEqual([
    null,
    null,
    'Its place’s notes would pass 100,000 characters',
  ]);
});

describe('meals at a tip', () => {
  beforeEach(() =>
    importFile(
      core,
      'a.csv',
      sheet(
        'Lost,Soup,3,14,2025-05-24 19:30,,,Thin,winter',
        'Lost,Stew,4,,2025-05-25,,,,',
      ),
    ),
  );

  test('become entries with the clock and money of its pin, which later imports use too', async () => {
    await pinTip(
      core,
      await idOf(core, 'Lost'),
      pinChoice({ lat: 35.68, lng: 139.76 }),
    );
    await importFile(core, 'b.csv', sheet('Lost,Tart,5,,2025-06-01,,,,'));
    expect(await contents(core)).toMatchObject({
      entries: [
        {
          dish: 'Soup',
          at: 'Lost',
          eatenAt: '2025-05-24T10:30:00.000Z',
          price: [14, 'JPY'],
          notes: 'Thin',
          tags: ['winter'],
        },
        { dish: 'Stew' },
        { dish: 'Tart', at: 'Lost' },
      ],
      places: [{ wantToTry: false }],
      tips: [],
    });
  });

  test('are erased with it', async () => {
    const id = await idOf(core, 'Lost');
    await core.journal.write(writer =>
      writer.remove(id, [{ type: 'tip', id }]),
    );
    await purgeExpired(core);
    core.device.clock.advance(31 * DAY);
    await purgeExpired(core);
    expect(
      (await core.journal.column('SELECT body FROM records')).join(),
    ).not.toMatch(/Lost|Soup|Thin/);
  });
});
