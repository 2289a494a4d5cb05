import { SyncError } from '@/services/sync/syncError';
import type { Cloud, CloudFile } from '@/types/cloud';
import type { FileSystem } from '@/types/files';
import { pause } from '@/utils/async';

const SLOW_REPLY = 500;

export interface StoredFile extends CloudFile {
  bytes: Uint8Array;
}

/** One account's files, in memory. Devices that share it sync with each other. */
export function createCloudSpace(accountId = 'owner') {
  const files = new Map<string, StoredFile>();
  let written = 0;
  return {
    accountId,
    files,
    add(name: string, content: string | Uint8Array): StoredFile {
      const bytes =
        typeof content === 'string'
          ? new TextEncoder().encode(content)
          : content;
      const id = `${accountId}-${++written}`;
      const size = bytes.length;
      const file: StoredFile = { id, name, size, upload: 'done', bytes };
      files.set(id, file);
      return file;
    },
  };
}

export type CloudSpace = ReturnType<typeof createCloudSpace>;

export interface FakeCloud extends Cloud {
  space: CloudSpace;
  behaviour:
    | 'normal'
    | 'slow'
    | 'hanging'
    | 'offline'
    | 'refusing'
    | 'full'
    | 'signedOut';
  requests: number;
}

/** One device's view of a cloud space. `files` are the device's own. */
export function createFakeCloud(
  files: Pick<FileSystem, 'readBytes' | 'writeBytes'>,
  space = createCloudSpace(),
): FakeCloud {
  async function reach(writing = false): Promise<CloudSpace> {
    const { behaviour } = cloud;
    cloud.requests += 1;
    if (behaviour === 'slow') {
      await pause(SLOW_REPLY);
    } else if (behaviour === 'hanging') {
      await new Promise(() => {});
    } else if (behaviour === 'offline' || behaviour === 'signedOut') {
      throw new SyncError(behaviour);
    } else if (behaviour === 'refusing') {
      throw new SyncError('unavailable');
    } else if (behaviour === 'full' && writing) {
      throw new SyncError('cloudFull');
    }
    return cloud.space;
  }

  const bytesOf = async (id: string) => (await reach()).files.get(id)?.bytes;
  const filesEnding = (extension: string) => ({
    list: async (names?: readonly string[]) =>
      [...(await reach()).files.values()].filter(
        ({ name }) => names?.includes(name) ?? name.endsWith(extension),
      ),
    async remove(id: string) {
      (await reach()).files.delete(id);
    },
  });

  const cloud: FakeCloud = {
    kind: 'drive',
    space,
    behaviour: 'normal',
    requests: 0,
    account: async () =>
      cloud.behaviour === 'signedOut'
        ? null
        : { id: cloud.space.accountId, label: null },
    batches: {
      ...filesEnding('.json'),
      async read(id) {
        const bytes = await bytesOf(id);
        return bytes ? new TextDecoder().decode(bytes) : null;
      },
      write: async (name, text) => (await reach(true)).add(name, text),
    },
    photos: {
      ...filesEnding('.jpg'),
      async read(id, toUri) {
        const bytes = await bytesOf(id);
        if (bytes) {
          await files.writeBytes(toUri, bytes);
        }
        return !!bytes;
      },
      write: async (name, fromUri) =>
        (await reach(true)).add(name, await files.readBytes(fromUri)),
    },
  };
  return cloud;
}
