import fc from 'fast-check';
import { findEntry } from '@/db/entries';
import { metresBetween } from '@/rules/geo';
import { fromWallClock } from '@/rules/meals/mealTime';
import { pinChoice } from '@/rules/places/placeIdentity';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { changePlace } from '@/services/places/editPlace';
import { changeTag } from '@/services/tags/editTags';
import { foldedWords, foldText } from '@/utils/fold';
import { generateJournal } from '../../dev/generator/generateJournal';
import { LISBON, keyOfTag, logDish, openTestCore } from '../support/core';
import { dishes, journalOf, search } from './support';

test('a word is found late in a long note and inside another word', async () => {
  const notes = `${'x'.repeat(1986)} crispy burger`;
  const core = await journalOf(
    { dishName: 'Lunch', notes },
    'Cheeseburger',
    'Salad',
  );
  expect(await dishes(core, 'BURG')).toEqual(['Cheeseburger', 'Lunch']);
});

test('an exact match brings no near misses', async () => {
  expect(
    await dishes(await journalOf('Pho', 'Chocolate', 'Nachos'), 'pho'),
  ).toEqual(['Pho']);
});

test.each([
  ['Bún đậu', 'bun dau'],
  ['Smørrebrød', 'smorrebrod'],
  ['Gołąbki', 'golabki'],
  ['Mantı', 'manti'],
  ['Bœuf', 'boeuf'],
  ['Joe’s', 'joes'],
  ['Joe’s', "joe's"],
  ['Γύρος', 'ΓΥΡΟΣ'],
  ['豚骨ラーメン', 'らーめん'],
  ['豚骨ラーメン', 'ﾗｰﾒﾝ'],
  ['豚骨ラーメン', '豚'],
  ['김치찌개', '찌개'],
])('%s is found by %s', async (dish, text) => {
  const results = await search(await journalOf(dish, 'Other'), text);
  expect(results).toMatchObject({
    entries: [{ dishName: dish }],
    correction: null,
  });
});

test('voicing marks tell kana apart', async () => {
  expect(await dishes(await journalOf('パン'), 'ハン')).toEqual([]);
});

test.each(['%', '_', '\\', '.*', '*', '?', '[a', '[^a]', '"', ');--', '$&'])(
  '%s is matched as plain text',
  async text => {
    expect(await dishes(await journalOf(`a${text}b`, 'plain'), text)).toEqual([
      `a${text}b`,
    ]);
  },
);

test('words may be spread over the dish, city and country', async () => {
  const cityAt = async () => ({ name: 'Osaka', countryCode: 'JP' });
  const core = await openTestCore({ gazetteer: { cityAt } });
  await logDish(core, { dishName: 'Udon' });
  expect(await dishes(core, 'udon osaka')).toEqual(['Udon']);
  expect(await dishes(core, 'japan udon')).toEqual(['Udon']);
  expect(await dishes(core, 'udon paris')).toEqual([]);
});

describe('typos', () => {
  test.each(['tiramsu', 'tiramissu', 'tirmaisu', 'teramisu'])(
    '%s shows results for tiramisu',
    async text => {
      const results = await search(
        await journalOf('Tiramisu', 'Tortilla'),
        text,
      );
      expect(results).toMatchObject({
        entries: [{ dishName: 'Tiramisu' }],
        correction: 'tiramisu',
      });
    },
  );

  test('an unlike word, or one only a deleted entry had, gives no matches', async () => {
    const core = await journalOf('Tortilla');
    await deleteEntry(core, (await logDish(core, { dishName: 'Tiramisu' })).id);
    expect(await search(core, 'tiramsu')).toMatchObject({
      entries: [],
      correction: null,
    });
    expect(
      await core.journal.column('SELECT word FROM vocabulary ORDER BY word'),
    ).toEqual(['tasca', 'tortilla']);
  });
});

test('renaming a place or tag changes what finds its entries', async () => {
  const core = await openTestCore();
  const { id } = await logDish(core, { tagNames: ['hot'] });
  await changePlace(core, (await findEntry(core.journal, id)).place.id, {
    name: 'Adega',
  });
  await changeTag(core, await keyOfTag(core, 'hot'), {
    name: 'fiery',
    color: '#000000',
  });
  expect(await dishes(core, 'adega fiery')).toEqual(['Bifana']);
  expect(await dishes(core, 'tasca')).toEqual([]);
  expect(await dishes(core, 'hot')).toEqual([]);
});

test('the date filter goes by the meal’s own day, wherever the phone is', async () => {
  const core = await journalOf(fromWallClock('2026-04-03T07:30', () => 540));
  core.device.clock.utcOffset = -420;
  expect(
    await dishes(core, '', { fromDay: '2026-04-03', toDay: '2026-04-03' }),
  ).toEqual(['Bifana']);
  expect(await dishes(core, '', { toDay: '2026-04-02' })).toEqual([]);
});

test('search equals a plain substring match over folded text', async () => {
  const letters = fc.constantFrom(
    ..."aAéÉeßsøoıİパハﾊ豚%_*?[]\\'’ -",
    'e\u0301',
    '🍜',
  );
  const text = maxLength => fc.string({ unit: letters, maxLength });
  const name = text(6).map(rest => `x${rest}`);
  const entry = fc.record({
    dishName: name,
    notes: text(12),
    place: name,
    tagNames: fc.array(name, { maxLength: 2 }),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(entry, { minLength: 8 }),
      fc.array(text(4), { minLength: 20 }),
      async (entries, queries) => {
        const core = await openTestCore();
        const saved = [];
        for (const fields of entries) {
          saved.push(
            await logDish(core, {
              ...fields,
              place: pinChoice(LISBON, fields.place),
            }),
          );
        }
        const pieces = saved.map(({ notes }, index) =>
          [...notes].slice(index % 3, 8).join(''),
        );
        for (const query of [...queries, ...pieces]) {
          const expected = saved.filter(
            ({ dishName, notes, place, tagNames }) =>
              foldedWords(query).every(word =>
                [dishName, notes, place.name, ...tagNames].some(part =>
                  foldText(part).includes(word),
                ),
              ),
          );
          const results = await search(core, query, {}, 100);
          const found = results.correction
            ? []
            : results.entries.map(({ id }) => id);
          expect(found.sort()).toEqual(expected.map(({ id }) => id).sort());
        }
      },
    ),
    { seed: 3, numRuns: 25 },
  );
});

test('every mix of filter and order gives the right entries in order, page by page', async () => {
  const core = await openTestCore();
  await generateJournal(core.journal, { entries: 400, seed: 5 });
  const all = (await search(core, '', {}, 1000)).entries;
  const rank = {
    date: () => 0,
    rating: entry => -entry.rating,
    distance: entry => metresBetween(LISBON, entry.place),
  };
  const filters = [
    [{}, () => true],
    [{ minRating: 4 }, entry => entry.rating >= 4],
    [
      {
        tagKeys: [
          await keyOfTag(core, 'spicy'),
          await keyOfTag(core, 'date night'),
        ],
      },
      ({ tags }) =>
        tags.filter(tag => /spicy|date night/.test(tag.name)).length === 2,
    ],
  ];
  expect(all).toHaveLength(400);

  for (const order of Object.keys(rank)) {
    for (const [filter, keeps] of filters) {
      const expected = all
        .filter(keeps)
        .sort(
          (a, b) => rank[order](a) - rank[order](b) || b.eatenAt - a.eatenAt,
        );
      const wanted = { ...filter, order, origin: LISBON };
      const { entries } = await search(
        core,
        '',
        wanted,
        40,
        await search(core, '', wanted, 5),
      );
      expect(entries.length).toBeGreaterThan(5);
      expect(entries).toEqual(expected.slice(0, 40));
    }
  }
});
