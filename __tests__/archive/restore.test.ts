import { rmSync } from 'node:fs';
import { findEntry } from '@/db/entries';
import { countPending } from '@/db/sync/outbox';
import { photoUri } from '@/services/photos/photoFiles';
import { syncNow } from '@/services/sync/engine';
import { createCloudSpace } from '../../dev/fakes/cloud';
import { generateJournal } from '../../dev/generator/generateJournal';
import { logDish } from '../support/core';
import {
  backedUp,
  contentOf,
  dishesOf,
  edit,
  exportOf,
  fileOf,
  newPhoto,
  openPhone,
  restore,
  review,
  stateOf,
  zipOf,
} from './support';

test('add X, export, add Y, restore twice: X and Y, once each', async () => {
  const { core, backup } = await backedUp();
  await logDish(core, { dishName: 'Y' });
  const before = await stateOf(core);

  expect(await review(core, backup.uri)).toMatchObject({ addsAnything: false });
  await restore(core, backup.uri);
  await restore(core, backup.uri);
  expect(await dishesOf(core)).toEqual(['X', 'Y']);
  expect(await stateOf(core)).toEqual(before);
});

test('the review says what a backup holds and changes nothing', async () => {
  const { backup } = await backedUp();
  const phone = await openPhone();
  const before = await stateOf(phone);

  expect(await review(phone, backup.uri)).toEqual({
    exportedAt: Date.UTC(2026, 3, 3, 12),
    entries: 1,
    places: 1,
    photos: 1,
    newEntries: 1,
    updatedEntries: 0,
    deleted: {},
    photosMissing: 0,
    addsAnything: true,
  });
  expect(await stateOf(phone)).toEqual(before);
});

test('newer edits stay, with the tags and photos that they took off', async () => {
  const { core, entry, backup } = await backedUp();
  await edit(core, entry, { rating: 1, tagNames: [], photos: [] });

  await restore(core, backup.uri, { bringBack: ['entries'] });
  expect(await findEntry(core.journal, entry.id)).toMatchObject({
    rating: 1,
    tags: [],
    photos: [],
  });
});

test('a newer backup updates an entry, with its tags', async () => {
  const { core, entry, backup } = await backedUp();
  const phone = await openPhone();
  await restore(phone, backup.uri);
  await edit(core, entry, { rating: 1, tagNames: ['mild'] });
  const newer = await exportOf(core);

  expect(await review(phone, newer.uri)).toMatchObject({
    newEntries: 0,
    updatedEntries: 1,
  });
  await restore(phone, newer.uri);
  expect(await findEntry(phone.journal, entry.id)).toMatchObject({
    rating: 1,
    tags: [{ name: 'mild' }],
  });
});

test('a deletion marker in a file erases nothing', async () => {
  const { core, backup } = await backedUp();
  const records = backup.json.records
    .filter(record => record.type !== 'entryTag')
    .map(({ type, id }) => ({ type, id, deleted: true, updatedAt: 9e12 }));
  const before = await stateOf(core);

  await restore(core, fileOf(JSON.stringify({ ...backup.json, records })));
  expect(await stateOf(core)).toEqual(before);
});

test('restored records and photos sync onward, an entry counting as one change', async () => {
  const { backup } = await backedUp();
  const space = createCloudSpace();
  const [phone, tablet] = [
    await openPhone({ space }),
    await openPhone({ space }),
  ];
  await syncNow(phone);

  await restore(phone, backup.uri);
  expect(await countPending(phone.journal)).toBe(1);
  await syncNow(phone);
  await syncNow(tablet);
  expect(contentOf(await exportOf(tablet))).toEqual(contentOf(backup));

  await restore(phone, backup.uri);
  expect((await stateOf(phone)).outbox).toEqual([]);
});

test('bare JSON restores the records, and the zip fills in their photos later', async () => {
  const { backup } = await backedUp();
  const json = fileOf(backup.files['journal.json']);
  const phone = await openPhone();

  expect(await review(phone, json)).toMatchObject({
    photos: 0,
    photosMissing: 1,
  });
  expect(await restore(phone, json)).toMatchObject({ entries: 1, photos: 0 });
  expect(await review(phone, backup.uri)).toMatchObject({
    newEntries: 0,
    addsAnything: true,
  });
  expect(await restore(phone, backup.uri)).toMatchObject({
    entries: 0,
    photos: 1,
  });
  expect(contentOf(await exportOf(phone))).toEqual(contentOf(backup));
});

test('a photo file that has gone missing is put back', async () => {
  const { core, entry, backup } = await backedUp();
  rmSync(photoUri(core.device, entry.photos[0].id));

  await restore(core, backup.uri);
  expect(contentOf(await exportOf(core))).toEqual(contentOf(backup));
});

test('a backup zipped again in a folder restores, and its stray files stay out', async () => {
  const core = await openPhone();
  for (let count = 0; count < 40; count++) {
    await logDish(core, { photos: [await newPhoto(core)] });
  }
  const backup = await exportOf(core);
  const uri = zipOf({
    'My backup': { ...backup.files, 'stray.jpg': new Uint8Array(9) },
    '__MACOSX/My backup/._journal.json': 'x',
  });
  const phone = await openPhone();

  await restore(phone, uri);
  expect(await stateOf(phone)).toEqual({ ...(await stateOf(core)), cache: [] });
});

test('a photo that is not a picture is reported, and holds up nothing', async () => {
  const { entry, backup } = await backedUp();
  const uri = zipOf({
    ...backup.files,
    [entry.photos[0].localUri]: 'not a picture',
  });

  expect(await restore(await openPhone(), uri)).toEqual({
    entries: 1,
    photos: 1,
    photosUnreadable: 1,
  });
});

test('fields and types from a newer app pass through untouched', async () => {
  const { json } = (await backedUp()).backup;
  const records = [
    ...json.records.map(record => ({ ...record, mood: { good: [1] } })),
    { type: 'wine', id: 'w1', updatedAt: 5, deleted: false, grape: 'Baga' },
  ];
  const phone = await openPhone();

  await restore(phone, fileOf(JSON.stringify({ ...json, records })));
  expect((await exportOf(phone)).json.records).toEqual(records);
});

test('a journal of many pages restores whole, however an editor has saved it', async () => {
  const core = await openPhone();
  await generateJournal(core.journal, { entries: 700, seed: 1, withPhoto: 0 });
  await logDish(core, { notes: '豚骨🍜'.repeat(60_000) });
  const backup = await exportOf(core);
  const { records, ...head } = backup.json;
  const resaved = { records: [...records].reverse(), ...head };
  const text = JSON.stringify(resaved, null, '\t').replaceAll('\n', '\r\n');

  for (const uri of [backup.uri, fileOf(`\ufeff${text}`)]) {
    const phone = await openPhone();
    const reads = jest.spyOn(phone.device.files, 'readText');
    await restore(phone, uri);
    const pages = await Promise.all(reads.mock.results.map(read => read.value));
    expect(Math.max(...pages.map(page => page.length))).toBeLessThan(450_000);
    expect((await exportOf(phone)).json.records).toEqual(records);
    expect(await dishesOf(phone)).toEqual(await dishesOf(core));
  }
});
