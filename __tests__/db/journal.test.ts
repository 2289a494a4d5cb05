import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { countEntries, findEntry } from '@/db/entries';
import { openJournal } from '@/db/journal';
import { MIGRATIONS } from '@/db/migrations';
import { countPending } from '@/db/sync/outbox';
import { readRecord } from '@/db/records';
import { listTags } from '@/db/tags';
import { savedChoice, venueChoice } from '@/rules/places/placeIdentity';
import { FIXED_VENUES } from '../../dev/fakes/placeSearch';
import { createNodeDriver } from '../../dev/node/sqlite';
import { logDish, openTestCore } from '../support/core';

const venue = venueChoice(FIXED_VENUES[0]);

test('an entry with its new place and tags is one pending change', async () => {
  const core = await openTestCore();
  const { id } = await logDish(core, { tagNames: ['spicy', 'late'] });

  expect(await countPending(core.journal)).toBe(1);
  expect(await core.journal.count('SELECT count(*) FROM outbox')).toBe(6);
  expect(await findEntry(core.journal, id)).toMatchObject({
    dishName: 'Bifana',
    place: { name: 'Tasca', entryCount: 1, meanRating: 4 },
    tags: [{ name: 'late' }, { name: 'spicy' }],
  });
});

test('a venue is one place however often it is picked, stamped 0', async () => {
  const core = await openTestCore();
  await logDish(core, { place: venue, rating: 5 });
  const { id } = await logDish(core, { place: venue, rating: 2 });

  const { place } = await findEntry(core.journal, id);
  expect(place).toMatchObject({
    entryCount: 2,
    visitCount: 1,
    meanRating: 3.5,
    bestRating: 5,
  });
  expect((await readRecord(core.journal, 'place', place.id)).updatedAt).toBe(0);
});

test('an edit outranks the last one when the clock has gone back', async () => {
  const core = await openTestCore();
  const input = await logDish(core, { place: venue });
  const before = await readRecord(core.journal, 'entry', input.id);
  core.device.clock.advance(-1e9);
  await logDish(core, { ...input, rating: 1 });

  const after = await readRecord(core.journal, 'entry', input.id);
  expect(after.updatedAt).toBe(before.updatedAt + 1);
});

test('fields from a newer app survive an edit', async () => {
  const core = await openTestCore();
  const input = await logDish(core);
  const record = await readRecord(core.journal, 'entry', input.id);
  await core.journal.write(writer => writer.store([{ ...record, mood: 'ok' }]));
  const { place } = await findEntry(core.journal, input.id);
  await logDish(core, { ...input, place: savedChoice(place), rating: 5 });

  expect(await readRecord(core.journal, 'entry', input.id)).toMatchObject({
    rating: 5,
    mood: 'ok',
  });
});

test('tags that differ in case or composition are one tag; accents and emoji are not', async () => {
  const core = await openTestCore();
  await logDish(core, { tagNames: ['Остро', 'caf\u00e9', '🍜'] });
  await logDish(core, { tagNames: ['остро', 'cafe\u0301', '🍣', 'cafe'] });

  const tags = await listTags(core.journal);
  expect(Object.fromEntries(tags.map(t => [t.name, t.entryCount]))).toEqual({
    Остро: 2,
    café: 2,
    cafe: 1,
    '🍜': 1,
    '🍣': 1,
  });
});

describe('migrations', () => {
  async function savedJournal() {
    const path = `${mkdtempSync(`${tmpdir()}/spoonmark-`)}/journal.sqlite`;
    const openDatabase = async () => createNodeDriver(path);
    const core = await openTestCore({ openDatabase });
    await logDish(core);
    await core.journal.close();
    return core.device;
  }

  test('one that fails halfway is reported and leaves the old data intact', async () => {
    const device = await savedJournal();
    const broken = [...MIGRATIONS, ['DELETE FROM entries', 'NOT SQL']];

    await expect(openJournal(device, { migrations: broken })).rejects.toThrow(
      'syntax error',
    );
    expect(await countEntries(await openJournal(device))).toBe(1);
  });

  test('a journal from a newer app is refused', async () => {
    const device = await savedJournal();
    await (
      await openJournal(device, { migrations: [...MIGRATIONS, []] })
    ).close();

    await expect(openJournal(device)).rejects.toThrow('newer Spoonmark');
  });
});

test('the test driver refuses SQL that phones cannot run', async () => {
  const { journal } = await openTestCore();
  await expect(journal.all('SELECT cos(1)')).rejects.toThrow('phones');
});
