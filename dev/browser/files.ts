import type { BundledFiles, FileInfo, FileSystem } from '@/types/files';
import { DEVICE_NAME, readSettings } from '../settings';
import { failIfDiskFull } from './storage';

// Files live in the origin's private file system, and public/device-files.js serves them here.
const PREFIX = '/device-files/';

export async function serveDeviceFiles(): Promise<void> {
  const { serviceWorker } = navigator;
  if (
    !serviceWorker.controller &&
    (await serviceWorker.register('/device-files.js'))
  ) {
    const controlled = new Promise(resolve => {
      serviceWorker.oncontrollerchange = resolve;
    });
    (await serviceWorker.ready).active?.postMessage('claim');
    await controlled;
  }
}

async function folderAt(uri: string, create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of uri.slice(PREFIX.length).split('/')) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

async function placeOf(uri: string, create = false) {
  const slash = uri.lastIndexOf('/');
  return {
    folder: await folderAt(uri.slice(0, slash), create),
    name: uri.slice(slash + 1),
  };
}

export async function readFile(uri: string): Promise<File> {
  const { folder, name } = await placeOf(uri);
  return (await folder.getFileHandle(name)).getFile();
}

export async function openForWriting(uri: string, append = false) {
  failIfDiskFull();
  const { folder, name } = await placeOf(uri, true);
  const handle = await folder.getFileHandle(name, { create: true });
  const stream = await handle.createWritable({ keepExistingData: append });
  if (append) {
    await stream.seek((await handle.getFile()).size);
  }
  return stream;
}

async function write(
  uri: string,
  data: FileSystemWriteChunkType,
  append = false,
) {
  const stream = await openForWriting(uri, append);
  await stream.write(data);
  await stream.close();
}

function unlessMissing(error: DOMException): null {
  if (error.name === 'NotFoundError' || error.name === 'TypeMismatchError') {
    return null;
  }
  throw error;
}

const infoOf = (file: File): FileInfo => ({
  name: file.name,
  size: file.size,
  modifiedAt: file.lastModified,
});

export const browserFiles: FileSystem = {
  photoFolder: `${PREFIX}${DEVICE_NAME}/photos`,
  damagedFolder: `${PREFIX}${DEVICE_NAME}/damaged`,
  cacheFolder: `${PREFIX}${DEVICE_NAME}/cache`,
  async readBytes(uri, range) {
    const file = await readFile(uri);
    const part = range
      ? file.slice(range.start, range.start + range.length)
      : file;
    return new Uint8Array(await part.arrayBuffer());
  },
  readText: async uri => (await readFile(uri)).text(),
  writeBytes: (uri, bytes) => write(uri, bytes as Uint8Array<ArrayBuffer>),
  writeText: (uri, text) => write(uri, text),
  appendText: (uri, text) => write(uri, text, true),
  copy: async (from, to) => write(to, await readFile(from)),
  async move(from, to) {
    await browserFiles.copy(from, to);
    await browserFiles.remove(from);
  },
  async remove(uri) {
    await placeOf(uri)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(unlessMissing);
  },
  async list(uri) {
    const folder = await folderAt(uri).catch(unlessMissing);
    const infos = [];
    for await (const handle of folder?.values() ?? []) {
      const file =
        handle.kind === 'file' && (await handle.getFile().catch(unlessMissing));
      if (file) {
        infos.push(infoOf(file));
      }
    }
    return infos;
  },
  stat: uri => readFile(uri).then(infoOf, unlessMissing),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return readSettings().diskFull ? 0 : quota - usage;
  },
};

export async function writeToCache(data: Blob, folder = ''): Promise<string> {
  const uri = `${browserFiles.cacheFolder}/${folder}${crypto.randomUUID()}`;
  await write(uri, data);
  return uri;
}

export const browserBundle: BundledFiles = {
  async read(path) {
    const response = await fetch(`/bundled/${path}`);
    if (!response.ok) {
      throw new Error(`${path} is not bundled`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
};
