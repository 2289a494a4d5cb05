import { findEntry } from '@/db/entries';
import { countMatches } from '@/db/search/entrySearch';
import { NO_FILTER } from '@/rules/search/entryFilter';
import { fromWallClock } from '@/rules/meals/mealTime';
import { pinChoice } from '@/rules/places/placeIdentity';
import { narrowingsOf } from '@/rules/search/narrowings';
import { matchReasons } from '@/rules/search/reasons';
import { matchingEntryIds } from '@/services/search/searchEntries';
import { listFamilies } from '@/services/families/listFamilies';
import { findPlaces } from '@/services/search/findPlaces';
import { setTags } from '@/services/tags/tagging';
import { generateJournal } from '../../dev/generator/generateJournal';
import { LISBON, logDish, openTestCore } from '../support/core';
import { dishes, search } from './support';

const on = (day, offset = 0) => fromWallClock(`${day}T00:30`, () => offset);
const RAMEN = ['Spicy miso ramen', '豚骨ラーメン'];

let core;
beforeAll(async () => {
  core = await openTestCore();
  const log = (dishName, day, fields) =>
    logDish(core, { dishName, ...on(day), ...fields });
  const { id } = await log('豚骨ラーメン', '2026-05-01', {
    ...on('2026-05-01', 540),
    place: pinChoice({ lat: 34.7, lng: 135.5 }, '一蘭'),
  });
  await log('Spicy miso ramen', '2025-05-20', {
    companions: ['Ana', 'Rui Costa'],
  });
  await log('Udon', '2026-06-02', { tagNames: ['cheap', 'date night'] });
  await log('麻婆豆腐', '2026-06-03', {});
  await log('Chips', '2026-01-09', {
    notes: 'Straße food with very good Mayonnaise, after ramen in Osaka',
  });
  const { place } = await findEntry(core.journal, id);
  await core.journal.write(async writer => {
    const saved = { type: 'place', id: place.id };
    await writer.save(place.id, [
      {
        ...saved,
        town: 'Osaka',
        countryCode: 'JP',
        address: '7 Dōtonbori',
        notes: 'Booths',
      },
    ]);
    await setTags(writer, saved, ['late']);
    await writer.save('noted', [
      {
        type: 'place',
        id: 'noted',
        name: 'Ramiro',
        notes: 'Shut on Mondays',
        ...LISBON,
        createdAt: writer.now,
      },
    ]);
  });
});

test.each([
  ['ramen', ['Chips', ...RAMEN]],
  ['ラーメン', RAMEN],
  ['рамен', RAMEN],
  ['noodle', [...RAMEN, 'Udon']],
  ['лапша', [...RAMEN, 'Udon']],
  ['和食', [...RAMEN, 'Udon']],
  ['chinese', ['麻婆豆腐']],
  ['mapo tofu', ['麻婆豆腐']],
  ['noodles osaka', ['豚骨ラーメン']],
  ['rui', ['Spicy miso ramen']],
  ['late', ['豚骨ラーメン']],
  ['2025', ['Spicy miso ramen']],
  ['june', ['Udon', '麻婆豆腐']],
  ['jun 2026', ['Udon', '麻婆豆腐']],
  ['may 2026', ['Chips', '豚骨ラーメン']],
  ['april', []],
  ['2026-05', ['豚骨ラーメン']],
])('%s finds %j', async (text, found) => {
  expect(await dishes(core, text)).toEqual([...found].sort());
});

test.each([
  ['ramen', '豚骨ラーメン', ['A kind of [ramen]']],
  ['ramen', 'Spicy miso ramen', []],
  ['sichuan', '麻婆豆腐', ['[Sichuan] cuisine']],
  ['rui', 'Spicy miso ramen', ['With [Rui Costa]']],
  [
    'date night noodles',
    'Udon',
    ['Tagged [date night]', 'A kind of [noodles]'],
  ],
  ['late', '豚骨ラーメン', ['Place tagged [late]']],
  ['日本', '豚骨ラーメン', ['[Japanese] cuisine']],
  ['doton booth', '豚骨ラーメン', ['At 7 [Dōton]bori', 'Place note: [Booth]s']],
  ['MAYO', 'Chips', ['…very good [Mayo]nnaise, after ramen in Osaka']],
  ['2025', 'Spicy miso ramen', []],
])('for %s, %s says %j', async (text, dishName, reasons) => {
  const entry = (await search(core, text)).entries.find(
    one => one.dishName === dishName,
  );
  expect(
    matchReasons(entry).map(
      ({ before, match, after }) => `${before}[${match}]${after}`,
    ),
  ).toEqual(reasons);
});

test.each([
  ['ramen', 'Only ramen', RAMEN],
  ['spicy ramen', 'Only ramen', ['Spicy miso ramen']],
  ['osaka', 'In Osaka', ['豚骨ラーメン']],
  ['date night', 'Tagged date night', ['Udon']],
  ['ana', 'With Ana', ['Spicy miso ramen']],
  ['rui', 'With Rui Costa', ['Spicy miso ramen']],
  ['chinese', 'Only Chinese', ['麻婆豆腐']],
])(
  '%s offers "%s", which narrows to exactly that',
  async (text, label, found) => {
    const { reading, entries } = await search(core, text);
    const narrowings = narrowingsOf(reading, entries, NO_FILTER);
    expect(narrowings.map(one => one.label)).toEqual([label]);
    expect(
      await dishes(core, narrowings[0].text, narrowings[0].filter),
    ).toEqual(found);
  },
);

test('a place with only a note is found', async () => {
  expect(await findPlaces(core.journal, 'mondays', NO_FILTER)).toMatchObject([
    { name: 'Ramiro' },
  ]);
});

test.each([
  ['', ['ramen 2', 'chips 1', 'mapo tofu 1', 'udon 1']],
  ['noodles', ['ramen 2', 'udon 1']],
  ['miso', ['ramen 2']],
  ['sichuan', ['mapo tofu 1']],
  ['rmaen', ['ramen 2']],
])('the list of dishes for %j is %j', async (text, listed) => {
  const { families } = await listFamilies(core.journal, text, 10);
  expect(
    families.map(({ name, entryCount }) => `${name} ${entryCount}`),
  ).toEqual(listed);
});

test('the count, the pages and "Select all" agree', async () => {
  const large = await openTestCore();
  await generateJournal(large.journal, { entries: 600, seed: 8 });
  for (const text of ['noodles', 'italain', 'terrace', 'a']) {
    const first = await search(large, text);
    const { entries } = await search(large, text, {}, 600, first);
    expect(first.hasMore).toBe(true);
    expect(
      await countMatches(large.journal, {
        ...NO_FILTER,
        words: first.reading.words,
      }),
    ).toBe(entries.length);
    expect(
      await matchingEntryIds(large.journal, { ...NO_FILTER, text }),
    ).toEqual(entries.map(entry => entry.id));
  }
});
