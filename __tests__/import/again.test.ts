import { pinChoice } from '@/rules/places/placeIdentity';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { runImport } from '@/services/import/runImport';
import { pinTip } from '@/services/tips/editTip';
import { LISBON, openTestCore } from '../support/core';
import { openPair, syncInTurn } from '../sync/devices';
import { MIXED, ramen, sheet } from './sheets';
import {
  choicesOf,
  contents,
  edit,
  fixture,
  idOf,
  importFile,
  outcomes,
  plan,
} from './support';

let core;
beforeEach(async () => {
  core = await openTestCore();
});

const entries = async (on = core) => (await contents(on)).entries;

describe('the same rows', () => {
  test('add nothing, after a pin and in another order', async () => {
    await importFile(core, 'a.csv', MIXED);
    await pinTip(core, await idOf(core, 'Lost'), pinChoice(LISBON));
    const before = await contents(core);
    await importFile(
      core,
      'b.csv',
      sheet(...MIXED.split('\n').slice(1).reverse()),
    );
    expect(await contents(core)).toEqual(before);
  });

  test('are all kept when a file repeats them, and a grown file adds only the new', async () => {
    await importFile(core, 'a.csv', sheet(ramen(), ramen()));
    await importFile(core, 'a.csv', sheet(ramen(), ramen(), ramen()));
    expect(await entries()).toHaveLength(3);
  });

  test('in two formats are one set of places', async () => {
    await importFile(core, 'mapstr.geojson');
    expect(await outcomes(core, 'mapstr.csv')).toEqual([
      'duplicate',
      'duplicate',
    ]);
  });

  test('stay deleted unless the user ticks them', async () => {
    await importFile(core, 'a.csv', sheet(ramen()));
    await deleteEntry(core, await idOf(core, 'Ramen'));
    await importFile(core, 'a.csv', sheet(ramen()));
    await importFile(core, 'a.csv', sheet(ramen({ price: 28 })));
    expect(await entries()).toEqual([]);
    const [{ id, wasDeleted }] = await plan(core, 'a.csv', sheet(ramen()));
    expect(wasDeleted).toBe(true);
    await importFile(core, 'a.csv', sheet(ramen()), {
      ticks: new Map([[id, true]]),
    });
    expect(await entries()).toHaveLength(1);
  });

  test('do not bring back a tag that was renamed', async () => {
    await importFile(core, 'a.csv', sheet(ramen({ tags: 'chaep' })));
    const [id] = await core.journal.column('SELECT id FROM tag_aliases');
    await edit(core, 'tag', id, { name: 'cheap' });
    expect(
      await outcomes(core, 'a.csv', sheet(ramen({ tags: 'chaep' }))),
    ).toEqual(['duplicate']);
  });
});

describe('a Google list', () => {
  const MILAN = fixture('format1/Milan.csv').toString();
  const pin = lat =>
    `Pin ${lat},,"https://www.google.com/maps/search/${lat},9.19",,\n`;
  beforeEach(() => importFile(core, 'Milan.csv', MILAN));

  test.each(['Milan 2.csv', 'download.csv'])(
    'adds nothing as %s',
    async name => {
      const before = await contents(core);
      expect(await outcomes(core, name, MILAN)).toEqual([
        'duplicate',
        'duplicate',
      ]);
      await importFile(core, name, MILAN);
      expect(await contents(core)).toEqual(before);
    },
  );

  test('that has grown keeps its tag', async () => {
    await importFile(core, 'Milan (copy).csv', MILAN + pin(45.1));
    expect(await contents(core)).toMatchObject({
      places: [{}, { tags: ['Milan'] }],
      tags: ['Milan'],
    });
  });

  test('is not another list that shares places with it', async () => {
    await importFile(core, 'Favourites.csv', MILAN + pin(45.1) + pin(45.2));
    expect((await contents(core)).tips).toMatchObject([
      { notes: 'Risotto', tags: ['Favourites', 'Milan'] },
    ]);
  });
});

describe('on two devices', () => {
  const FILE = sheet(
    ramen(),
    ramen({ dish: 'Gyoza' }),
    ramen({ dish: 'Tea', tags: 'hot' }),
    'Lost,Soup,3,,2025-05-24,,,,',
  );

  test.each([
    ['before it has synced', false],
    ['after it has synced', true],
  ])(
    'A’s edit and delete hold when B imports the file %s',
    async (_, isSynced) => {
      const { a, b } = await openPair();
      await importFile(a, 'a.csv', FILE);
      await edit(a, 'entry', await idOf(a, 'Ramen'), {
        rating: 1,
        notes: 'Mine',
      });
      await deleteEntry(a, await idOf(a, 'Gyoza'));
      await pinTip(
        a,
        await idOf(a, 'Lost'),
        pinChoice({ lat: 41.15, lng: -8.61 }),
      );
      const expected = await contents(a);
      await syncInTurn(a, ...(isSynced ? [b] : []));
      await importFile(b, 'b.csv', FILE);
      await syncInTurn(b, a, b);
      expect(await contents(a)).toEqual(expected);
      expect(await contents(b)).toEqual(expected);
    },
  );

  test('they hold too when sync brings them during B’s review', async () => {
    const { a, b } = await openPair();
    const rows = await plan(b, 'b.csv', FILE);
    await importFile(a, 'a.csv', FILE);
    await deleteEntry(a, await idOf(a, 'Gyoza'));
    await syncInTurn(a, b);
    await runImport(b, { fileName: 'b.csv', plan: rows, choices: choicesOf() });
    expect(await contents(b)).toEqual(await contents(a));
  });

  test('B corrects what A imported', async () => {
    const { a, b } = await openPair();
    await importFile(a, 'a.csv', sheet(ramen()));
    await syncInTurn(a, b);
    await importFile(b, 'b.csv', sheet(ramen({ price: 28 })));
    await syncInTurn(b, a);
    expect(await entries(a)).toMatchObject([{ price: [28, 'EUR'] }]);
  });
});
