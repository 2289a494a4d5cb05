import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import { findEntry } from '@/db/entries';
import { savedChoice } from '@/rules/places/placeIdentity';
import { exportJournal } from '@/services/archive/exportJournal';
import { closeBackup, openBackup } from '@/services/archive/openBackup';
import { restoreBackup } from '@/services/archive/restoreBackup';
import { reviewBackup } from '@/services/archive/reviewBackup';
import { storePhoto } from '@/services/photos/photoFiles';
import { createCloudSpace, createFakeCloud } from '../../dev/fakes/cloud';
import { createNodeFiles } from '../../dev/node/files';
import { logDish, openTestCore } from '../support/core';

const scratch = mkdtempSync(`${tmpdir()}/spoonmark-archive-`);
afterAll(() => rmSync(scratch, { recursive: true }));

export const newFolder = () => mkdtempSync(`${scratch}/`);

export function fileOf(content) {
  const path = `${newFolder()}/file`;
  writeFileSync(path, content);
  return path;
}

/** Phones that are given the same space share a cloud. */
export function openPhone({ space = createCloudSpace(), ...overrides } = {}) {
  const files = createNodeFiles(newFolder());
  return openTestCore({
    files,
    cloud: createFakeCloud(files, space),
    ...overrides,
  });
}

let pictures = 0;

export async function newPhoto({ device }) {
  const id = device.newId();
  const create = {
    width: 16 + pictures++,
    height: 16,
    channels: 3,
    background: 'tomato',
  };
  const original = fileOf(await sharp({ create }).jpeg().toBuffer());
  const size = await storePhoto(device, id, original);
  return { ...size, id, fingerprint: null, localUri: `${id}.jpg` };
}

/** Exports, and keeps the zip away from the phone as its owner would. */
export async function exportOf(core) {
  const result = await exportJournal(core);
  const bytes = readFileSync(result.uri);
  const files = unzipSync(new Uint8Array(bytes));
  const text = name => strFromU8(files[name]);
  const json = JSON.parse(text('journal.json'));
  return { ...result, uri: fileOf(bytes), bytes, files, text, json };
}

/** All of an export but the time when it was made. */
export const contentOf = ({ files, json }) => ({
  ...Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [
      name,
      strFromU8(bytes, true),
    ]),
  ),
  'journal.json': json.records,
});

export const zipOf = files =>
  fileOf(
    zipSync(
      Object.fromEntries(
        Object.entries(files).map(([name, content]) => [
          name,
          typeof content === 'string'
            ? new Uint8Array(strToU8(content))
            : content,
        ]),
      ),
    ),
  );

export const review = async (core, uri) =>
  reviewBackup(core, await openBackup(core, uri)).finally(() =>
    closeBackup(core.device),
  );

export const restore = async (core, uri, options) =>
  restoreBackup(core, await openBackup(core, uri, options), options);

export function filesUnder(folder) {
  try {
    return readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter(item => item.isFile())
      .map(item => item.name)
      .sort();
  } catch {
    return [];
  }
}

/** Everything that a restore can change. */
export const stateOf = async ({ journal, device: { files } }) => ({
  records: await journal.column('SELECT body FROM records ORDER BY type, id'),
  entries: await journal.all('SELECT * FROM entries ORDER BY id'),
  outbox: await journal.column('SELECT entityId FROM outbox ORDER BY 1'),
  registered: await journal.all('SELECT * FROM photo_files ORDER BY id'),
  photos: filesUnder(files.photoFolder),
  cache: filesUnder(files.cacheFolder),
});

export const dishesOf = ({ journal }) =>
  journal.column('SELECT dishName FROM entries ORDER BY 1');

export async function backedUp(options) {
  const core = await openPhone(options);
  const entry = await logDish(core, {
    dishName: 'X',
    tagNames: ['spicy'],
    photos: [await newPhoto(core)],
  });
  const backup = await exportOf(core);
  core.device.clock.advance(1000);
  return { core, entry, backup };
}

export async function edit(core, entry, changes) {
  const { place } = await findEntry(core.journal, entry.id);
  await logDish(core, { ...entry, place: savedChoice(place), ...changes });
}
