import { DAY } from '@/constants/time';
import { sqlOver } from '@/db/sql';
import { pinChoice } from '@/rules/places/placeIdentity';
import { NO_FILTER } from '@/rules/search/entryFilter';
import { findsOnlyText } from '@/rules/search/words';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { findInJournal } from '@/services/search/findInJournal';
import { generateJournal } from '../../dev/generator/generateJournal';
import { createRandom } from '../../dev/random';
import { LISBON, logDish, openTestCore } from '../support/core';
import { expectViewsToEqualRebuild } from '../support/views';
import { dishes, search } from './support';

describe('in a generated journal', () => {
  let core;
  beforeAll(async () => {
    core = await openTestCore();
    await generateJournal(core.journal, { entries: 900, seed: 8 });
    await logDish(core, { dishName: 'Zabaglione' });
  });

  test('any piece of an entry’s text finds what reading every entry would, rare or common', async () => {
    const all = await core.journal.all(
      'SELECT id, searchText FROM entry_texts ORDER BY eatenAt DESC, id DESC',
    );
    const random = createRandom(1);
    const tried = { rare: 0, common: 0 };
    for (let round = 0; round < 300; round++) {
      const word = random.pick(random.pick(all).searchText.split(/\s+/));
      const piece = word.slice(random.below(2), 3 + random.below(8));
      const { entries, reading } = await search(core, piece, {}, 120);
      if (piece && findsOnlyText(reading.words[0])) {
        tried[reading.words[0].holders ? 'rare' : 'common']++;
        expect(entries.map(({ id }) => id)).toEqual(
          all
            .flatMap(({ id, searchText }) =>
              searchText.includes(piece) ? id : [],
            )
            .slice(0, 120),
        );
      }
    }
    expect(Math.min(tried.rare, tried.common)).toBeGreaterThan(40);
  });

  test.each([
    ['qqzz', 4, 0],
    ['qqz', 4, 0],
    ['zabag', 4, 1],
    ['zabalione', 6, 1],
  ])(
    '%s takes %i statements, and none goes through the entries or places',
    async (text, count, found) => {
      const plans = [];
      const journal = sqlOver(async (sql, params) => {
        plans.push(await core.journal.all(`EXPLAIN QUERY PLAN ${sql}`, params));
        return core.journal.all(sql, params);
      });
      const finds = await findInJournal(
        { ...core, journal },
        { ...NO_FILTER, text },
        1,
      );

      expect(finds.entries).toHaveLength(found);
      expect(plans).toHaveLength(count);
      expect(JSON.stringify(plans)).not.toMatch(/SCAN (entries|there|places)/);
    },
  );

  test('a pasted paragraph is searched like any other text', async () => {
    expect(await dishes(core, 'zabag '.repeat(300))).toEqual(['Zabaglione']);
  });
});

test('a rare word follows its entry to another date, and outlives a dish eaten at the same moment', async () => {
  const core = await openTestCore();
  const eatenAt = core.device.clock.now();
  const tart = await logDish(core, { dishName: 'Quince tart', eatenAt });
  const jelly = await logDish(core, { dishName: 'Quince jelly', eatenAt });

  await deleteEntry(core, jelly.id);
  expect(await dishes(core, 'uince')).toEqual(['Quince tart']);

  await logDish(core, { ...tart, eatenAt: eatenAt - 400 * DAY });
  expect(await dishes(core, 'uince')).toEqual(['Quince tart']);
  await expectViewsToEqualRebuild(core);
});

test('a rare word of a place finds the entries that come to it later', async () => {
  const core = await openTestCore();
  const place = pinChoice({ ...LISBON, lat: 39 }, 'Gambrinus');
  await logDish(core, { dishName: 'Croquete', place });
  const soup = await logDish(core, { dishName: 'Sopa' });
  expect(await dishes(core, 'gambr')).toEqual(['Croquete']);

  await logDish(core, { ...soup, place });
  expect(await dishes(core, 'gambr')).toEqual(['Croquete', 'Sopa']);
});
