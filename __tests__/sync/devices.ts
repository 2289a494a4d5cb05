import { findEntry } from '@/db/entries';
import { readRecord } from '@/db/records';
import { savedChoice } from '@/rules/places/placeIdentity';
import { saveEntry } from '@/services/entries/saveEntry';
import { photoUri } from '@/services/photos/photoFiles';
import { keepPhotosToWifi } from '@/services/sync/controls';
import { syncNow } from '@/services/sync/engine';
import { preferencesAtom } from '@/store/atoms/preferences';
import { syncStatusAtom } from '@/store/atoms/sync';
import { createFakeClock } from '../../dev/fakes/clock';
import { createCloudSpace, createFakeCloud } from '../../dev/fakes/cloud';
import { makeTestPhoto } from '../../dev/node/testPhoto';
import { openTestCore } from '../support/core';

export async function openDevice(space, overrides = {}) {
  const core = await openTestCore(overrides);
  core.device.cloud = createFakeCloud(core.device.files, space);
  return core;
}

/** Two devices with one account and one clock. */
export async function openPair() {
  const space = createCloudSpace();
  const clock = createFakeClock();
  const a = await openDevice(space, { clock });
  const b = await openDevice(space, { clock });
  return { a, b, space, clock };
}

export async function syncInTurn(...cores) {
  for (const core of cores) {
    await syncNow(core);
  }
}

export async function requestsOfSync(core) {
  core.device.cloud.requests = 0;
  await syncNow(core);
  return core.device.cloud.requests;
}

export const problemOn = core => core.store.get(syncStatusAtom).problem;
export const lastSyncOn = core => core.store.get(preferencesAtom).lastSyncAt;

export const dishesOn = core =>
  core.journal.column('SELECT dishName FROM entries ORDER BY dishName');

export const filesIn = (space, extension) =>
  [...space.files.values()].filter(file => file.name.endsWith(extension));

export const textIn = space =>
  filesIn(space, '.json')
    .map(file => Buffer.from(file.bytes).toString())
    .join('\n');

export async function editEntry(core, id, changes) {
  const { place, tags, ...entry } = await findEntry(core.journal, id);
  const tagNames = tags.map(tag => tag.name);
  await saveEntry(core, {
    ...entry,
    place: savedChoice(place),
    tagNames,
    ...changes,
  });
}

export const placeIdOf = async (core, entryId) =>
  (await readRecord(core.journal, 'entry', entryId)).placeId;

export async function takePhoto({ device }) {
  const id = device.newId();
  const size = { width: 8, height: 6 };
  await device.files.writeBytes(
    photoUri(device, id),
    await makeTestPhoto(size),
  );
  return { id, ...size, fingerprint: null, localUri: `${id}.jpg` };
}

export const photoBytes = ({ device }, id) =>
  device.files.readBytes(photoUri(device, id)).catch(() => null);

/** Waits until the fake cloud has been asked for something more. */
export async function untilRequested(cloud, before = cloud.requests) {
  while (cloud.requests === before) {
    await new Promise(setImmediate);
  }
}

export const preferencesOn = core => core.store.get(preferencesAtom);

export const namesIn = space => filesIn(space, '').map(file => file.name);

/** Leaves the device on mobile data, with photos kept to Wi-Fi. */
export function syncWithoutPhotos(core) {
  core.device.network.set({ online: true, wifi: false });
  return keepPhotosToWifi(core, true);
}
