import assert from 'node:assert/strict';
import { MAX_BATCH_BYTES } from '@/rules/sync/batchFormat';
import type { CloudFile, CloudFiles } from '@/types/cloud';
import type { FileSystem } from '@/types/files';
import { pause } from '@/utils/async';

const LISTING_TRIES = 30;
const LISTING_PAUSE = 2000;
/** Every file that the checks write has this in its name. */
const MARK = 'contract';

type Store = CloudFiles['batches' | 'photos'];
type Check = (cloud: CloudFiles, files: FileSystem) => Promise<void>;

const namesOf = (files: readonly CloudFile[]) =>
  [...new Set(files.map(file => file.name))].sort().join();

/** Listings may lag, so it waits up to a minute for one with just these names, all uploaded. */
async function listedAs(store: Store, names: string[], only?: string[]) {
  const expected = [...names].sort().join();
  for (let tries = 1; ; tries++) {
    const files = await store.list(only);
    const uploaded = files.filter(file => file.upload === 'done');
    if (namesOf(uploaded) === expected || tries === LISTING_TRIES) {
      assert.equal(namesOf(uploaded), expected);
      return files;
    }
    await pause(LISTING_PAUSE);
  }
}

async function photoOf(files: FileSystem, length: number) {
  const bytes = Uint8Array.from({ length }, (_, index) => index * 7);
  const uri = `${files.cacheFolder}/${MARK}-${length}.jpg`;
  await files.writeBytes(uri, bytes);
  return { uri, bytes };
}

const textComesBack =
  (text: string): Check =>
  async ({ batches }) => {
    const written = await batches.write(`${MARK}.json`, text);
    const [listed] = await listedAs(batches, [written.name]);
    assert.equal(written.size, Buffer.byteLength(text));
    assert.equal(listed?.size, written.size);
    assert.equal(listed?.id, written.id);
    assert.ok((await batches.read(written.id)) === text, 'The text differs');
  };

/** What the sync engine relies on. Each check starts from an empty cloud. */
export const CLOUD_CONTRACT: Record<string, Check> = {
  'text of any script comes back whole, with its size in bytes': textComesBack(
    '{"dish":"豚骨ラーメン 🍜 --spoonmark-batch-boundary"}',
  ),
  'a batch of the greatest size comes back whole': textComesBack(
    `"${'é'.repeat(MAX_BATCH_BYTES / 2 - 1)}"`,
  ),
  'an empty file, as a sign is, can be written and listed': textComesBack(''),

  async 'a photo of over 5 MB comes back byte for byte'({ photos }, files) {
    const { uri, bytes } = await photoOf(files, 5_300_000);
    const written = await photos.write(`p-${MARK}.jpg`, uri);
    await listedAs(photos, [written.name]);
    assert.equal(written.size, bytes.length);
    assert.equal(await photos.read(written.id, `${uri}.back`), true);
    assert.equal(
      Buffer.compare(await files.readBytes(`${uri}.back`), bytes),
      0,
    );
  },

  async 'photos and batches are listed apart, and by name'(cloud, files) {
    const { batches, photos } = cloud;
    const { uri } = await photoOf(files, 100);
    const name = (number: number) => `p-${MARK}-${number}.jpg`;
    await batches.write(`${MARK}.json`, '{}');
    await photos.write(name(0), uri);
    await photos.write(name(99), uri);
    await listedAs(batches, [`${MARK}.json`]);
    await listedAs(photos, [name(0), name(99)]);
    const twenty = Array.from({ length: 20 }, (_, number) => name(number));
    await listedAs(photos, [name(0)], twenty);
  },

  async 'a write that is repeated leaves every copy readable'({ batches }) {
    await batches.write(`${MARK}.json`, '[1]');
    await batches.write(`${MARK}.json`, '[1]');
    for (const { id } of await listedAs(batches, [`${MARK}.json`])) {
      assert.equal(await batches.read(id), '[1]');
    }
  },

  async 'a removed file is gone, and removing it again is no error'(
    cloud,
    files,
  ) {
    const { batches, photos } = cloud;
    const { uri } = await photoOf(files, 100);
    const batch = await batches.write(`${MARK}.json`, '{}');
    const photo = await photos.write(`p-${MARK}.jpg`, uri);
    for (const [store, { id, name }] of [
      [batches, batch],
      [photos, photo],
    ] as const) {
      await listedAs(store, [name]);
      await store.remove(id);
      await store.remove(id);
      await listedAs(store, []);
    }
    assert.equal(await batches.read(batch.id), null);
    assert.equal(await photos.read(photo.id, `${uri}.gone`), false);
    assert.equal(await files.stat(`${uri}.gone`), null);
  },
};

export class CloudNotEmpty extends Error {}

/** Refuses a cloud that holds anything, and afterwards removes only what the check wrote. */
export async function runCheck(
  check: Check,
  cloud: CloudFiles,
  files: FileSystem,
) {
  const stores = [cloud.batches, cloud.photos];
  for (const store of stores) {
    if ((await store.list()).length) {
      throw new CloudNotEmpty(
        'The app’s folder in this account is not empty. Use an account with no journal.',
      );
    }
  }
  try {
    await check(cloud, files);
  } finally {
    for (const store of stores) {
      const written = (await store.list()).filter(({ name }) =>
        name.includes(MARK),
      );
      for (const { id } of written) {
        await store.remove(id);
      }
      await listedAs(store, []);
    }
  }
}
