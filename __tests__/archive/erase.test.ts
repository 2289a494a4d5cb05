import { readFileSync } from 'node:fs';
import { countUnsynced } from '@/db/sync/counts';
import { deviceWarning } from '@/rules/archive/eraseWarnings';
import { eraseDevice } from '@/services/archive/eraseDevice';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { checkCloudCopy } from '@/services/sync/checkCloudCopy';
import { turnSyncOff, turnSyncOn } from '@/services/sync/controls';
import { syncNow } from '@/services/sync/engine';
import { preferencesAtom } from '@/store/atoms/preferences';
import { createNodeDriver } from '../../dev/node/sqlite';
import { logDish } from '../support/core';
import { filesIn, syncInTurn, untilRequested } from '../sync/devices';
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

test('erasing signs out, and does not wait for a sync that hangs', async () => {
  const core = await openPhone();
  const { cloud } = core.device;
  Object.assign(cloud, { behaviour: 'hanging', signOut: jest.fn() });
  await logDish(core);
  const sync = syncNow(core);
  await untilRequested(cloud);

  await Promise.all([eraseDevice(core), sync]);
  expect((await stateOf(core)).records).toEqual([]);
  expect(cloud.signOut).toHaveBeenCalledTimes(1);
});

const ONLY_COPY = 'This may be the only copy';
const behave = behaviour => core => (core.device.cloud.behaviour = behaviour);
const wipe =
  ending =>
  ({ device: { cloud } }) =>
    filesIn(cloud.space, ending).forEach(({ id }) =>
      cloud.space.files.delete(id),
    );

test.each([
  ['whole', () => {}, 'Checked just now: iCloud has your journal.'],
  [
    'wiped since the last sync',
    wipe(''),
    `Your journal is not in iCloud. ${ONLY_COPY}`,
  ],
  [
    'without the photo',
    wipe('.jpg'),
    '1 photo is not synced yet and will be lost',
  ],
  [
    'out of reach',
    behave('offline'),
    `iCloud could not be checked. ${ONLY_COPY}`,
  ],
  [
    'not in use',
    turnSyncOff,
    `Sync is off, so iCloud has not been checked. ${ONLY_COPY}`,
  ],
  [
    'full',
    core => behave('full')(core) && logDish(core),
    `1 change is not synced yet and will be lost for good. ${ONLY_COPY}`,
  ],
])(
  'the warning is true of a cloud that is %s',
  async (_state, change, text) => {
    const core = await openPhone();
    await logDish(core, { photos: [await newPhoto(core)] });
    await syncInTurn(core, core);
    await change(core);

    const verdict = await checkCloudCopy(core);
    const unsynced = await countUnsynced(core.journal);
    expect(deviceWarning(verdict, unsynced, 'iCloud').text).toContain(text);
  },
);
