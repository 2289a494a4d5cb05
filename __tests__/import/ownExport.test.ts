import { pinChoice } from '@/rules/places/placeIdentity';
import { writeTextFiles } from '@/services/archive/writeTextFiles';
import { saveWish } from '@/services/places/editPlace';
import { saveTip } from '@/services/tips/editTip';
import { logDish, openTestCore } from '../support/core';
import { contents, importFile, plan } from './support';

let core;
let exported;

beforeAll(async () => {
  core = await openTestCore();
  await logDish(core, {
    dishName: '=Ramen',
    notes: '- rich\n- "salty", too',
    priceAmount: 1.25,
    currency: 'KWD',
    caloriesEstimate: 1200,
    eatenAt: Date.UTC(2025, 3, 2, 22, 30),
    utcOffset: 345,
    place: pinChoice({ lat: 27.7, lng: 85.3 }, '7-11'),
    tagNames: ['hot, sour', 'late'],
    companions: ['Ana', 'Mum and Dad'],
  });
  await logDish(core);
  await saveWish(core, pinChoice({ lat: 41.15, lng: -8.61 }, 'Gazela'), {
    notes: 'Ask for the hot one',
    tagNames: ['beer, cold'],
  });
  await saveTip(core, {
    name: 'Le Baratin',
    town: 'Paris',
    link: 'https://example.com/a',
    notes: 'From Ana',
    tagNames: ['late'],
  });
  const { files } = core.device;
  await writeTextFiles(core, files.cacheFolder, {});
  exported = name => files.readBytes(`${files.cacheFolder}/${name}`);
});

test('entries.csv and places.geojson rebuild the entries and places to try', async () => {
  const other = await openTestCore();
  for (const name of ['entries.csv', 'places.geojson']) {
    await importFile(other, name, await exported(name));
  }
  expect(await contents(other)).toEqual(await contents(core));
});

test.each(['entries.csv', 'places.geojson'])(
  '%s adds nothing to the journal that it came from',
  async name => {
    const rows = await plan(core, name, await exported(name));
    expect(new Set(rows.map(row => row.outcome))).toEqual(
      new Set(['duplicate']),
    );
  },
);

test('journal.json is pointed to Restore', async () => {
  await expect(
    plan(core, 'journal.json', await exported('journal.json')),
  ).rejects.toThrow(/Restore/);
});
