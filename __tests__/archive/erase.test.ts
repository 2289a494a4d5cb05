import { readFileSync } from 'node:fs';
import { syncStanding } from '@/db/erase';
import { cloudWarning, deviceWarning } from '@/rules/archive/eraseWarnings';
import { eraseDevice } from '@/services/archive/eraseDevice';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { turnSyncOn } from '@/services/sync/controls';
import { syncNow } from '@/services/sync/engine';
import { preferencesAtom } from '@/store/atoms/preferences';
import { createNodeDriver } from '../../dev/node/sqlite';
import { logDish } from '../support/core';
import {
  contentOf,
  exportOf,
  newFolder,
  newPhoto,
  openPhone,
  stateOf,
} from './support';

test('erasing leaves no record, draft, photo or export, and turns sync off', async () => {
  const path = `${newFolder()}/journal.sqlite`;
  const core = await openPhone({
    openDatabase: async () => createNodeDriver(path),
  });
  await logDish(core, {
    dishName: 'Secret dish',
    tagNames: ['secret tag'],
    photos: [await newPhoto(core)],
  });
  await deleteEntry(core, (await logDish(core, { notes: 'Secret note' })).id);
  await core.journal.run(
    "INSERT INTO drafts (id, state, savedAt, form) VALUES ('d', 'open', 1, '\"Secret draft\"')",
  );
  await syncNow(core);
  await exportOf(core);

  await eraseDevice(core);
  expect(await stateOf(core)).toEqual(await stateOf(await openPhone()));
  expect(readFileSync(path, 'latin1')).not.toMatch(/secret/i);
  expect(core.store.get(preferencesAtom)).toMatchObject({
    syncEnabled: false,
    lastSyncAt: null,
  });
});

test('the cloud copy outlives the device’s, and comes back when sync is turned on', async () => {
  const core = await openPhone();
  await logDish(core, { tagNames: ['spicy'], photos: [await newPhoto(core)] });
  await syncNow(core);
  const before = contentOf(await exportOf(core));

  await eraseDevice(core);
  await syncNow(core);
  expect((await stateOf(core)).records).toEqual([]);
  await turnSyncOn(core);
  expect(contentOf(await exportOf(core))).toEqual(before);
});

test('the confirmations count what is not synced, and what is only in the cloud', async () => {
  const core = await openPhone();
  await logDish(core, { photos: [await newPhoto(core)] });
  await logDish(core);
  const counts = await syncStanding(core.journal);

  expect(deviceWarning(counts, 'iCloud')).toContain(
    '2 changes and 1 photo are not synced yet and will be lost',
  );
  expect(cloudWarning({ ...counts, missingPhotos: 3 }, 'iCloud')).toMatch(
    /2 changes and 1 photo are not synced.*3 photos are not on this device/s,
  );
  await syncNow(core);
  expect(deviceWarning(await syncStanding(core.journal), 'iCloud')).toContain(
    'Nothing is waiting to sync',
  );
});

test('a journal whose cloud copy has been emptied is not called synced', async () => {
  const core = await openPhone();
  await logDish(core);
  await syncNow(core);
  await syncNow(core);
  core.device.cloud.space.files.clear();
  await syncNow(core);

  expect(deviceWarning(await syncStanding(core.journal), 'iCloud')).toContain(
    'all of it may be lost',
  );
});
