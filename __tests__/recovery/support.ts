import { closeSync, cpSync, openSync, writeSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { createStore } from 'jotai/vanilla';
import { DAY } from '@/constants/time';
import { readDeviceState } from '@/db/deviceState';
import { sweepOrphanPhotos } from '@/services/photos/sweep';
import { purgeExpired } from '@/services/purge';
import { claimPhotoFolder } from '@/services/recovery/photoFolder';
import { openRepaired, repairIfDamaged } from '@/services/recovery/repair';
import { runnerOf } from '@/services/sync/runner';
import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeCloud } from '../../dev/fakes/cloud';
import { createNodeDevice, storageAt } from '../../dev/node/device';
import { newFolder } from '../archive/support';

export const PAGE_SIZE = 4096;

export const databaseIn = root => `${root}/journal.sqlite`;

/** Its clock is a day ahead, so that every file is old enough to be swept. */
export function deviceAt(root, { space, ...overrides } = {}) {
  const storage = storageAt(root);
  return createNodeDevice({
    ...storage,
    clock: createFakeClock(Date.now() + DAY),
    cloud: createFakeCloud(storage.files, space),
    ...overrides,
  });
}

/** Opens the app without its background work. It syncs only when it is given a cloud `space`. */
export async function open(root, options = {}) {
  const core = await openRepaired({
    device: deviceAt(root, options),
    store: createStore(),
  });
  runnerOf(core).stopped = !options.space;
  return core;
}

/** All that a launch does to storage, with any damage met at once. */
export async function launch(root, options) {
  const core = await open(root, options);
  await repairIfDamaged(core);
  await claimPhotoFolder(core);
  await purgeExpired(core);
  await sweepOrphanPhotos(core);
  return core;
}

export function copyOf(root) {
  const copy = newFolder();
  cpSync(root, copy, { recursive: true });
  return copy;
}

/** The pages of a table or index of one kind: `internal`, `leaf` or `overflow`. */
export function pagesOf(root, name, kind) {
  const db = new Sqlite(databaseIn(root));
  const pages = db
    .prepare('SELECT pageno FROM dbstat WHERE name = ? AND pagetype = ?')
    .pluck()
    .all(name, kind);
  db.close();
  return pages;
}

export function overwritePage(root, page, bytes = Buffer.alloc(PAGE_SIZE)) {
  const file = openSync(databaseIn(root), 'r+');
  writeSync(file, bytes, 0, bytes.length, page * PAGE_SIZE - bytes.length);
  closeSync(file);
}

export const reportOf = core => readDeviceState(core.journal, 'recovery');

export const recordsOf = async ({ journal }) =>
  (await journal.column('SELECT body FROM records ORDER BY type, id')).map(
    body => JSON.parse(body),
  );
