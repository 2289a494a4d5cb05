import * as fs from '@dr.pogodin/react-native-fs';
import { File, type FileHandle, FileMode } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import type { FileSystem } from '@/types/files';

const SCHEME = 'file://';

export const uriOf = (path: string): string => SCHEME + encodeURI(path);

/** For libraries that take plain paths. Android's `content:` URIs stay as they are. */
export const pathOf = (uri: string): string =>
  uri.startsWith(SCHEME) ? decodeURIComponent(uri.slice(SCHEME.length)) : uri;

const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

const makeFolderFor = (uri: string) =>
  fs.mkdir(pathOf(uri.slice(0, uri.lastIndexOf('/'))));

/** Each platform words "no such file" differently, so ask instead of reading the error. */
async function unlessMissing<T>(
  uri: string,
  work: (path: string) => Promise<T>,
): Promise<T | null> {
  try {
    return await work(pathOf(uri));
  } catch (error) {
    if (await fs.exists(pathOf(uri))) {
      throw error;
    }
    return null;
  }
}

async function remove(uri: string) {
  await unlessMissing(uri, fs.unlink);
}

/** iOS refuses to overwrite, so the target goes first, once the source is known to be there. */
const replacing =
  (transfer: typeof fs.moveFile) => async (from: string, to: string) => {
    if (await fs.exists(pathOf(to))) {
      await fs.stat(pathOf(from));
      if (from === to) {
        return;
      }
      await remove(to);
    }
    await makeFolderFor(to);
    await transfer(pathOf(from), pathOf(to));
  };

function withHandle<T>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => T,
): T {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/** On a full disk a handle throws, where `File.write` can crash on iOS and stop short on Android. */
async function write(uri: string, bytes: Uint8Array, mode: FileMode) {
  await makeFolderFor(uri);
  const file = new File(uri);
  if (!file.exists) {
    file.create();
  }
  withHandle(file, mode, handle => handle.writeBytes(bytes));
}

const utf8 = (text: string) => new TextEncoder().encode(text);

/** Contents go through expo-file-system, since react-native-fs would pass them as base64. */
export const files: FileSystem = {
  photoFolder: uriOf(`${fs.DocumentDirectoryPath}/photos`),
  damagedFolder: uriOf(`${fs.DocumentDirectoryPath}/damaged`),
  cacheFolder: uriOf(`${fs.CachesDirectoryPath}/spoonmark`),
  async readBytes(uri, range) {
    const file = new File(uri);
    if (!range) {
      return file.bytes();
    }
    return withHandle(file, FileMode.ReadOnly, handle => {
      handle.offset = range.start;
      return handle.readBytes(range.length);
    });
  },
  readText: async uri => new File(uri).text(),
  writeBytes: (uri, bytes) => write(uri, bytes, FileMode.Truncate),
  writeText: (uri, text) => write(uri, utf8(text), FileMode.Truncate),
  appendText: (uri, text) => write(uri, utf8(text), FileMode.Append),
  move: replacing(fs.moveFile),
  copy: replacing(fs.copyFile),
  remove,
  async list(folder) {
    const items = (await unlessMissing(folder, fs.readDir)) ?? [];
    return items
      .filter(item => item.isFile())
      .map(({ name, size, mtime }) => ({
        name,
        size,
        modifiedAt: Number(mtime),
      }));
  },
  async stat(uri) {
    const item = await unlessMissing(uri, fs.stat);
    return item?.isFile()
      ? {
          name: nameOf(item.path),
          size: item.size,
          modifiedAt: Number(item.mtime),
        }
      : null;
  },
  // Only this one counts the storage that iOS would clear to make room.
  freeBytes: () => getFreeDiskStorageAsync(),
};
