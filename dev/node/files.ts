import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { BundledFiles, FileInfo, FileSystem } from '@/types/files';

async function inFolder(path: string): Promise<string> {
  await fs.mkdir(dirname(path), { recursive: true });
  return path;
}

async function stat(path: string): Promise<FileInfo | null> {
  const info = await fs.stat(path).catch(() => null);
  const name = path.slice(path.lastIndexOf('/') + 1);
  return info?.isFile()
    ? { name, size: info.size, modifiedAt: info.mtimeMs }
    : null;
}

/** Real files under `root`. A URI is a plain path. */
export const createNodeFiles = (root: string): FileSystem => ({
  photoFolder: join(root, 'photos'),
  damagedFolder: join(root, 'damaged'),
  cacheFolder: join(root, 'cache'),
  async readBytes(path, range) {
    if (!range) {
      return new Uint8Array(await fs.readFile(path));
    }
    const file = await fs.open(path);
    const bytes = new Uint8Array(range.length);
    const { bytesRead } = await file.read(bytes, 0, range.length, range.start);
    await file.close();
    return bytes.slice(0, bytesRead);
  },
  readText: path => fs.readFile(path, 'utf8'),
  writeBytes: async (path, bytes) => fs.writeFile(await inFolder(path), bytes),
  writeText: async (path, text) => fs.writeFile(await inFolder(path), text),
  appendText: async (path, text) => fs.appendFile(await inFolder(path), text),
  move: async (from, to) => fs.rename(from, await inFolder(to)),
  copy: async (from, to) => fs.copyFile(from, await inFolder(to)),
  remove: path => fs.rm(path, { recursive: true, force: true }),
  async list(folder) {
    const names = await fs.readdir(folder).catch(() => []);
    const infos = await Promise.all(
      names.map(name => stat(join(folder, name))),
    );
    return infos.filter(info => info !== null);
  },
  stat,
  async freeBytes() {
    const { bavail, bsize } = await fs.statfs(dirname(root));
    return bavail * bsize;
  },
});

export const createNodeBundle = (folder = 'assets/bundled'): BundledFiles => ({
  read: async path => new Uint8Array(await fs.readFile(join(folder, path))),
});
