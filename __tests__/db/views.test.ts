import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { DAY } from '@/constants/time';
import { countEntries, findEntry } from '@/db/entries';
import { openJournal } from '@/db/journal';
import { findPlace } from '@/db/places/places';
import { listTags } from '@/db/tags';
import { pinChoice } from '@/rules/places/placeIdentity';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { changePlace, mergePlaces } from '@/services/places/editPlace';
import { changeTag, createTag, deleteTag } from '@/services/tags/editTags';
import {
  generateJournal,
  generateRecords,
} from '../../dev/generator/generateJournal';
import { createNodeDriver } from '../../dev/node/sqlite';
import { LISBON, logDish, openTestCore } from '../support/core';
import { expectViewsToEqualRebuild } from '../support/views';

test('after renames, merges and deletes the derived tables equal a rebuild', async () => {
  const core = await openTestCore();
  await generateJournal(core.journal, { entries: 2500, seed: 2 });
  const [first, second, third] = await listTags(core.journal);
  const [a, b, c] = await core.journal.column(
    'SELECT id FROM places ORDER BY entryCount DESC',
  );
  const [entryId] = await core.journal.column('SELECT id FROM entries');

  await changeTag(core, first.key, second);
  await deleteTag(core, third.key);
  await changePlace(core, a, { name: 'Gołąbki 🍜', tagNames: [second.name] });
  await mergePlaces(core, a, b);
  await changePlace(core, b, { name: 'Renamed as it merges', mergedInto: c });
  await changePlace(core, c, { name: 'Renamed' });
  await deleteEntry(core, entryId);

  await expectViewsToEqualRebuild(core);
});

test('totals are kept on a connection that did not make the tables, even after its first write fails', async () => {
  const path = `${mkdtempSync(`${tmpdir()}/spoonmark-`)}/journal.sqlite`;
  const core = await openTestCore({
    openDatabase: async () => createNodeDriver(path),
  });
  await generateJournal(core.journal, { entries: 20, seed: 1 });
  await core.journal.reopen(async () => undefined);

  await expect(
    core.journal.write(() => Promise.reject(new Error('Refused'))),
  ).rejects.toThrow('Refused');
  await generateJournal(core.journal, { entries: 30, seed: 2 });

  expect(await countEntries(core.journal)).toBe(50);
  await expectViewsToEqualRebuild(core);
});

test('derived tables of another version are rebuilt at launch, with progress', async () => {
  const path = `${mkdtempSync(`${tmpdir()}/spoonmark-`)}/journal.sqlite`;
  const { journal, device } = await openTestCore({
    openDatabase: async () => createNodeDriver(path),
  });
  await generateJournal(journal, { entries: 50, seed: 1 });
  await journal.run('DELETE FROM entries');
  const [mark] = await journal.column(
    "SELECT sql FROM sqlite_schema WHERE name = 'derived'",
  );
  await journal.run('DROP VIEW derived');
  await journal.run(mark.replace(/'\d+-/, "'0-"));
  await journal.close();

  const onProgress = jest.fn();
  expect(await countEntries(await openJournal(device, { onProgress }))).toBe(
    50,
  );
  expect(onProgress).toHaveBeenLastCalledWith(1);

  onProgress.mockClear();
  await openJournal(device, { onProgress });
  expect(onProgress).not.toHaveBeenCalled();
});

test('a write names what it changed, so that other queries need not run again', async () => {
  const core = await openTestCore();
  const { id } = await logDish(core);
  const { place } = await findEntry(core.journal, id);
  const read = new Set();
  await countEntries(core.journal.reader(read));
  const touched = [];
  core.journal.subscribe(({ topics }) =>
    touched.push([...topics].some(topic => read.has(topic))),
  );

  await changePlace(core, place.id, { isFavorite: true });
  await createTag(core, { name: 'late', color: '#112233' });
  await deleteEntry(core, id);

  expect(touched).toEqual([false, false, true]);
});

test('a screen reads between the steps of a long write, and hears when it is rolled back', async () => {
  const { journal } = await openTestCore();
  const heard = jest.fn();
  journal.subscribe(heard);
  let onScreen, committed;

  const write = journal.write(async writer => {
    await writer.store(generateRecords({ entries: 5, seed: 1 }));
    void countEntries(journal.reader(new Set())).then(n => (onScreen = n));
    committed = countEntries(journal);
    await writer.refreshViews();
    throw new Error(`Cancelled at ${onScreen}`);
  });

  await expect(write).rejects.toThrow('Cancelled at 5');
  expect(await committed).toBe(0);
  expect(heard.mock.calls[0][0].topics).toContain('year_totals');
});

test('the favourite rule uses the mean as it is shown', async () => {
  const core = await openTestCore();
  const place = { ...pinChoice(LISBON, 'Tasca'), externalId: 'n1' };
  const log = rating => {
    core.device.clock.advance(DAY);
    return logDish(core, { place, rating });
  };
  for (let count = 0; count < 19; count++) {
    await log(4);
  }
  const entry = await findEntry(core.journal, (await log(3)).id);
  expect(entry.place).toMatchObject({
    meanRating: 4,
    countsAsFavourite: true,
    visitCount: 20,
  });

  await log(3);
  expect(await findPlace(core.journal, entry.place.id)).toMatchObject({
    meanRating: 3.9,
    countsAsFavourite: false,
  });
});
