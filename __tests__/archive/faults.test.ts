import { cpSync } from 'node:fs';
import { DAY } from '@/constants/time';
import { STAGES } from '@/services/archive/job';
import { clearArchiveFiles } from '@/services/archive/workspace';
import { sweepOrphanPhotos } from '@/services/photos/sweep';
import { claimPhotoFolder } from '@/services/recovery/photoFolder';
import { explainError } from '@/utils/errors';
import { storageAt } from '../../dev/node/device';
import { createNodeFiles } from '../../dev/node/files';
import { createNodeDriver } from '../../dev/node/sqlite';
import { logDish, openTestCore } from '../support/core';
import {
  exportOf,
  newFolder,
  newPhoto,
  openPhone,
  restore,
  stateOf,
} from './support';

const FILE_CHANGES = ['writeBytes', 'writeText', 'move', 'remove'];

let backup;
let template;
let untouched;
let restored;

/** A phone kept in `root`. `onStep` runs before each SQL statement and each change to a file. */
async function phoneAt(root) {
  const phone = { root, onStep() {} };
  const files = createNodeFiles(root);
  for (const name of FILE_CHANGES) {
    const change = files[name];
    files[name] = async (...args) => {
      phone.onStep(name);
      return change(...args);
    };
  }
  const driver = createNodeDriver(`${root}/journal.sqlite`);
  const execute = async (sql, params) => {
    phone.onStep(sql.trim());
    return driver.execute(sql, params);
  };
  const openDatabase = async () => ({ ...driver, execute });
  const { settings } = storageAt(root);
  Object.assign(phone, await openTestCore({ files, openDatabase, settings }));
  await claimPhotoFolder(phone);
  return phone;
}

function copyOf(root) {
  const copy = newFolder();
  cpSync(root, copy, { recursive: true });
  return copy;
}

beforeAll(async () => {
  const source = await openPhone();
  const photos = [await newPhoto(source), await newPhoto(source)];
  await logDish(source, {
    dishName: 'From the backup',
    photos,
    tagNames: ['spicy'],
  });
  backup = await exportOf(source);

  const own = await phoneAt(newFolder());
  await logDish(own, {
    dishName: 'Already here',
    photos: [await newPhoto(own)],
  });
  template = copyOf(own.root);
  untouched = await stateOf(own);
  await restore(own, backup.uri);
  restored = await stateOf(own);
});

test('killed at any step, it has restored all or nothing, and leaves no file behind', async () => {
  const phone = await phoneAt(copyOf(template));
  // The disk as it is just before a step is what a kill at that step would leave.
  const remains = [];
  phone.onStep = () => remains.push(copyOf(phone.root));
  await restore(phone, backup.uri);

  const outcomes = new Set();
  for (const root of remains) {
    const relaunched = await phoneAt(root);
    relaunched.device.clock.advance(
      Date.now() + 7 * DAY - relaunched.device.clock.now(),
    );
    await clearArchiveFiles(relaunched.device);
    await sweepOrphanPhotos(relaunched);
    const state = await stateOf(relaunched);
    expect(state).toEqual(state.entries.length === 1 ? untouched : restored);
    outcomes.add(state.entries.length);

    await restore(relaunched, backup.uri);
    expect(await stateOf(relaunched)).toEqual(restored);
    await relaunched.journal.close();
  }
  expect([...outcomes]).toEqual([1, 2]);
});

test('a disk that fills at any step is named, and the journal stays as it was', async () => {
  const needsRoom = /^(write|move|INSERT|UPDATE|DELETE|COMMIT)/;
  const phone = await phoneAt(copyOf(template));
  let room = 0;
  for (; ; room++) {
    let used = 0;
    phone.onStep = step => {
      if (needsRoom.test(step) && used++ >= room) {
        throw new Error('ENOSPC: no space left on device');
      }
    };
    const result = await restore(phone, backup.uri).catch(error => error);
    if (used <= room) {
      break;
    }
    expect(explainError(result, '')).toContain('out of storage');
    await clearArchiveFiles(phone.device);
    expect(await stateOf(phone)).toEqual(untouched);
  }
  expect(room).toBeGreaterThan(20);
  expect(await stateOf(phone)).toEqual(restored);
});

test('cancelled at any report of progress, it has restored all or nothing', async () => {
  const phone = await phoneAt(copyOf(template));
  const stages = new Set();
  for (let allowed = 0; ; allowed++) {
    const stop = new AbortController();
    let reports = 0;
    function onProgress(_, stage) {
      if (reports++ === allowed) {
        stages.add(stage);
        stop.abort();
      }
    }
    if (
      await restore(phone, backup.uri, {
        signal: stop.signal,
        onProgress,
      }).catch(() => null)
    ) {
      break;
    }
    expect(stop.signal.aborted).toBe(true);
    expect(await stateOf(phone)).toEqual(untouched);
  }
  expect([...stages]).toEqual(
    ['reading', 'unpacking', 'preparing', 'saving'].map(stage => STAGES[stage]),
  );
  expect(await stateOf(phone)).toEqual(restored);
});

test('a full disk is named when the zip library does not say so', async () => {
  const phone = await phoneAt(copyOf(template));
  phone.device.zip.unpack = async () => {
    phone.device.files.freeBytes = async () => 0;
    throw new Error('failed to write extracted file');
  };

  await expect(restore(phone, backup.uri)).rejects.toThrow('out of storage');
});

test('an error after the commit takes no photo away', async () => {
  const phone = await phoneAt(copyOf(template));
  phone.journal.subscribe(() => {
    throw new Error('A listener failed');
  });

  await expect(restore(phone, backup.uri)).rejects.toThrow('A listener failed');
  expect(await stateOf(phone)).toEqual(restored);
});
