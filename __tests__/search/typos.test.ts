import { NO_FILTER } from '@/rules/search/entryFilter';
import { findPlaces } from '@/services/search/findPlaces';
import { foldText } from '@/utils/fold';
import table from '../../assets/food/dishes.json';
import { NOTE_WORDS } from '../../dev/generator/vocabulary';
import { createRandom } from '../../dev/random';
import { LISBON } from '../support/core';
import { dishes, journalOf, search } from './support';

describe('in a small journal', () => {
  let core;
  beforeAll(async () => {
    core = await journalOf(
      'Pizza',
      'Sushi',
      'Pasta al limone',
      '豚骨ラーメン',
      'Carbonara',
      'Pad thai',
      'Steak',
      'Sake',
      'Gelato',
      {
        dishName: 'Bifana',
        notes:
          'Stale bread by the window, in line with the States. A mountain of wings.',
      },
    );
  });

  test.each([
    ['pziza', 'pizza', ['Pizza']],
    ['suhsi', 'sushi', ['Sushi']],
    ['patsa', 'pasta', ['Carbonara', 'Pasta al limone']],
    ['rmaen', 'ramen', ['豚骨ラーメン']],
    ['karbonara', 'carbonara', ['Carbonara']],
    ['pad tai', 'pad thai', ['Pad thai']],
    ['stake', 'steak', ['Steak']],
    ['ice crem', 'ice cream', ['Gelato']],
    ['carbno', 'carbonara', ['Carbonara']],
    ['windwo', 'window', ['Bifana']],
  ])('%s shows results for %s', async (typed, correction, found) => {
    expect((await search(core, typed)).correction).toBe(correction);
    expect(await dishes(core, typed)).toEqual(found);
  });

  test.each(['wine', 'pasty', 'pizza window', 'qqzzx'])(
    '%s is not bent into something else',
    async typed => {
      expect(await search(core, typed)).toMatchObject({
        entries: [],
        correction: null,
      });
    },
  );

  test('a place to try is found through a typo', async () => {
    await core.journal.write(writer =>
      writer.save('wish', [
        {
          type: 'place',
          id: 'wish',
          name: 'Ramiro',
          ...LISBON,
          wantToTry: true,
          createdAt: writer.now,
        },
      ]),
    );
    const { reading } = await search(core, 'ramirro');
    expect(
      await findPlaces(core.journal, reading.text, NO_FILTER),
    ).toMatchObject([{ name: 'Ramiro' }]);
  });
});

test('a slip in a rare word is mended among many commoner words of the same letters', async () => {
  const random = createRandom(1);
  const notes = Array.from({ length: 150 }, () =>
    Array.from({ length: 9 }, () => random.pick([...'abilon'])).join(''),
  ).join(' ');
  const core = await journalOf('Zabaglione', { notes }, { notes });

  expect(await dishes(core, 'zabalione')).toEqual(['Zabaglione']);
});

test('wine finds wines that never say so', async () => {
  expect(
    await dishes(
      await journalOf('Glass of malbec', 'Prosecco', 'Wings'),
      'wine',
    ),
  ).toEqual(['Glass of malbec', 'Prosecco']);
});

test('at least 95% of single slips of each kind find their dish, in a journal of 200', async () => {
  const random = createRandom(Number(process.env.SLIP_SEED ?? 1));
  const names = new Set();
  while (names.size < 200) {
    names.add(random.pick(table).name);
  }
  const notes = () =>
    Array.from({ length: 8 }, () => random.pick(NOTE_WORDS)).join(' ');
  const core = await journalOf(
    ...[...names].map(dishName => ({ dishName, notes: notes() })),
  );

  const otherThan = letter =>
    random.pick([...'abcdefghijklmnopqrstuvwxyz'.replace(letter, '')]);
  const slips = {
    swap: ([first, second = '', ...rest]) => [second, first, ...rest],
    drop: ([, ...rest]) => rest,
    double: letters => [letters[0], ...letters],
    replace: ([first, ...rest]) => [otherThan(first), ...rest],
  };
  const shares = {};
  for (const name of names) {
    for (const word of foldText(name).match(/[a-z]{5,}/g) ?? []) {
      for (const [kind, slip] of Object.entries(slips)) {
        for (let at = 0; at < word.length; at++) {
          const typed = word.slice(0, at) + slip([...word.slice(at)]).join('');
          if (typed !== word) {
            const found = (await dishes(core, typed, {}, 200)).includes(name);
            for (const part of at
              ? [kind, 'all']
              : [kind, 'first letter', 'all']) {
              const [hits, tries] = shares[part] ?? [0, 0];
              shares[part] = [hits + found, tries + 1];
            }
          }
        }
      }
    }
  }
  process.stdout.write(`Slips found and made: ${JSON.stringify(shares)}\n`);
  expect(Object.keys(shares)).toHaveLength(6);
  expect(
    Object.entries(shares).filter(([, [hits, tries]]) => hits / tries < 0.95),
  ).toEqual([]);
});
