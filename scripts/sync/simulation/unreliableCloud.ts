import { SyncError } from '@/services/sync/syncError';
import type { Cloud, CloudFile } from '@/types/cloud';
import type { FileSystem } from '@/types/files';
import { createFakeCloud, type StoredFile } from '../../../dev/fakes/cloud';
import { checkRemoval } from './checks';
import { createCutDownloads } from './cutReplies';
import type { ConsentWatch } from './erasing';
import type { Power } from './power';
import type { World } from './world';

/**
 * One phone's view of the cloud. Requests fail, replies get lost or cut, listings lag both
 * ways, and where uploads are late, as with iCloud, a write stays on the phone at first.
 */
export function createUnreliableCloud(
  world: World,
  files: FileSystem,
  power: Power,
  consent: ConsentWatch,
  meanwhile: () => Promise<void>,
  isStoppedAtSign: () => boolean,
) {
  const direct = createFakeCloud(files, world.space);
  const held = new Map<string, StoredFile>();
  const goesWrong = (weight = 1) =>
    world.random.chance(world.faultRate * weight);

  const downloads = createCutDownloads(world, files, goesWrong);

  async function request<T>(work: () => Promise<T>): Promise<T> {
    power.step();
    direct.space = world.space;
    if (goesWrong()) {
      await meanwhile();
    }
    if (goesWrong(0.5)) {
      throw new SyncError('unavailable');
    }
    const result = await work();
    power.step();
    if (goesWrong(0.5)) {
      throw new SyncError('unavailable');
    }
    return result;
  }

  function lagging(listed: CloudFile[], belongs: (file: CloudFile) => boolean) {
    const isRecent = ({ id }: CloudFile) =>
      world.step - (world.changedAt.get(id) ?? -Infinity) < 8;
    const isLate = (file: CloudFile) => isRecent(file) && goesWrong(3);
    return [
      ...listed.filter(file => !isLate(file)),
      ...world.removed.filter(belongs).filter(isLate),
      ...[...held.values()].filter(belongs),
    ];
  }

  function accept({ id }: CloudFile): CloudFile {
    const file = world.space.files.get(id) as StoredFile;
    world.changedAt.set(id, world.step);
    if (world.lateUploads) {
      world.space.files.delete(id);
      held.set(id, { ...file, upload: 'waiting' });
    }
    return held.get(id) ?? file;
  }

  const verbsOf = (store: Cloud['batches' | 'photos'], extension: string) => ({
    list: (names?: readonly string[]) =>
      request(async () =>
        lagging(
          await store.list(names),
          ({ name }) => names?.includes(name) ?? name.endsWith(extension),
        ),
      ).then(consent.listed),
    write: (name: string, content: string) =>
      request(async () => {
        consent.writing(name);
        return accept(await store.write(name, content));
      }),
    remove: (id: string) =>
      request(async () => {
        const file = world.space.files.get(id);
        held.delete(id);
        await store.remove(id);
        if (!file || world.erasing) {
          return;
        }
        if (isStoppedAtSign()) {
          world.takenBack.push(file);
        } else {
          world.removed.push(file);
          world.changedAt.set(id, world.step);
          checkRemoval(world, file);
        }
      }),
  });

  const cloud: Cloud = {
    kind: direct.kind,
    account: async () => ({ id: world.space.accountId, label: null }),
    batches: {
      ...verbsOf(direct.batches, '.json'),
      read: id =>
        request(async () => (goesWrong() ? null : downloads.batches.read(id))),
    },
    photos: {
      ...verbsOf(direct.photos, '.jpg'),
      read: (id, toUri) =>
        request(async () => !goesWrong() && downloads.photos.read(id, toUri)),
    },
  };

  /** Uploads held files, in no set order. */
  function upload() {
    for (const file of [...held.values()].filter(() => !goesWrong(4))) {
      held.delete(file.id);
      world.space.files.set(file.id, { ...file, upload: 'done' });
      world.changedAt.set(file.id, world.step);
    }
  }

  return { cloud, upload, dropUploads: () => held.clear() };
}
