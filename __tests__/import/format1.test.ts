import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { listImports } from '@/db/import/imports';
import { pinChoice } from '@/rules/places/placeIdentity';
import { restoreImport } from '@/services/import/restoreImport';
import { undoImport } from '@/services/import/undoImport';
import { pinTip } from '@/services/tips/editTip';
import { createNodeDriver } from '../../dev/node/sqlite';
import { openTestCore } from '../support/core';
import { contents, edit, fixture, idOf, importFile, outcomes } from './support';

// Release 1.0 imported meals.csv and Milan.csv into this journal. Then Soup got one star, and Gazela a longer name.
const MEALS = fixture('format1/meals.csv').toString();

let core;
let reopen;
beforeEach(async () => {
  const path = join(mkdtempSync(join(tmpdir(), 'format1-')), 'journal');
  writeFileSync(path, gunzipSync(fixture('format1/journal.sqlite.gz')));
  reopen = () =>
    openTestCore({ openDatabase: async () => createNodeDriver(path) });
  core = await reopen();
});

const importNamed = async name =>
  (await listImports(core.journal)).findLast(past => past.fileName === name).id;

test('its imports are listed, and its waiting rows become tips, once', async () => {
  await core.journal.close();
  core = await reopen();
  expect(await listImports(core.journal)).toMatchObject([
    { fileName: 'Milan.csv', entries: 0, wishes: 1, waiting: 1 },
    { fileName: 'meals.csv', entries: 4, wishes: 2, waiting: 2 },
  ]);
  expect((await contents(core)).tips).toEqual([
    { name: 'Lost', town: 'Portland', notes: '', tags: [], meals: ['Stew'] },
    {
      name: 'Trattoria Inventata',
      town: null,
      notes: 'Risotto',
      tags: ['Milan'],
      meals: [],
    },
    {
      name: 'Unknown',
      town: null,
      notes: 'Ask Ana',
      tags: ['cheap'],
      meals: [],
    },
  ]);
  await pinTip(
    core,
    await idOf(core, 'Lost'),
    pinChoice({ lat: 43.65, lng: -70.27 }),
  );
  expect((await contents(core)).entries).toContainEqual(
    expect.objectContaining({ dish: 'Stew', at: 'Lost', price: [12, 'USD'] }),
  );
});

test('its files add nothing, and give back the notes that it cut', async () => {
  expect(
    await outcomes(core, 'Milan 2.csv', fixture('format1/Milan.csv')),
  ).toEqual(['duplicate', 'duplicate']);
  expect(
    (await outcomes(core, 'again.csv', MEALS)).filter(
      each => each !== 'duplicate',
    ),
  ).toEqual(['changed']);
  await importFile(core, 'again.csv', MEALS);
  const { entries } = await contents(core);
  expect(entries).toHaveLength(4);
  expect(entries.find(entry => entry.dish === 'Prego').notes).toHaveLength(
    2399,
  );
});

test('its entries can be corrected twice, except the one that was edited', async () => {
  for (const price of [28, 38]) {
    await importFile(
      core,
      'again.csv',
      MEALS.replace(',18,', `,${price},`).replace('Soup,3', 'Soup,5'),
    );
    expect((await contents(core)).entries).toMatchObject([
      {},
      { price: [price, 'EUR'] },
      {},
      { dish: 'Soup', rating: 1 },
    ]);
  }
});

test('its imports can be undone, sparing what was changed then or since, and restored', async () => {
  await edit(core, 'entry', await idOf(core, 'Clams'), { notes: 'Mine' });
  const before = await contents(core);
  const ids = [await importNamed('meals.csv'), await importNamed('Milan.csv')];
  for (const id of ids) {
    await undoImport(core, id);
  }
  expect(await contents(core)).toMatchObject({
    entries: [{ dish: 'Clams' }, { dish: 'Soup' }],
    places: [
      { name: 'Gazela Cachorrinhos', wantToTry: true },
      { name: 'Ramiro' },
      { name: 'Tasca' },
    ],
    tips: [],
    tags: [],
  });
  for (const id of ids) {
    await restoreImport(core, id);
  }
  expect(await contents(core)).toEqual(before);
});

test('what was undone can be imported and undone again', async () => {
  await undoImport(core, await importNamed('meals.csv'));
  const undone = await contents(core);
  const id = await importFile(core, 'again.csv', MEALS, {
    stars: 'want-to-try',
  });
  const { entries, places } = await contents(core);
  expect(entries).toHaveLength(4);
  expect(places).toContainEqual(
    expect.objectContaining({
      name: 'O Trevo',
      wantToTry: true,
      tags: ['cheap'],
    }),
  );
  await undoImport(core, id);
  expect(await contents(core)).toEqual(undone);
});
