import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The two file libraries over a real folder, as strict as each is on its stricter platform. */
export const root = fs.mkdtempSync(join(tmpdir(), 'spoonmark phone é-'));

const describeFile = path => {
  const info = fs.statSync(path);
  return {
    path,
    size: info.size,
    mtime: info.mtime,
    isFile: () => info.isFile(),
  };
};

const withoutOverwriting = transfer =>
  jest.fn(async (from, to) => {
    if (fs.existsSync(to)) {
      throw new Error('An item with the same name already exists.');
    }
    transfer(from.replace('content:/', root), to);
  });

export const reactNativeFs = {
  DocumentDirectoryPath: `${root}/Documents`,
  CachesDirectoryPath: `${root}/Caches`,
  MainBundlePath: `${root}/Spoonmark.app`,
  exists: async path => fs.existsSync(path),
  mkdir: async path => fs.mkdirSync(path, { recursive: true }),
  unlink: jest.fn(async path => fs.rmSync(path, { recursive: true })),
  stat: async path => describeFile(path),
  readDir: async path =>
    fs
      .readdirSync(path)
      .map(name => ({ name, ...describeFile(join(path, name)) })),
  moveFile: withoutOverwriting(fs.renameSync),
  copyFile: withoutOverwriting(fs.copyFileSync),
};

class File {
  constructor(uri) {
    this.path = fileURLToPath(uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  create = () => fs.writeFileSync(this.path, '', { flag: 'wx' });
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));
  text = async () => fs.readFileSync(this.path, 'utf8');
  open(mode) {
    const contents = new Uint8Array(fs.readFileSync(this.path));
    if (mode === 'wt') {
      fs.truncateSync(this.path);
    }
    const handle = {
      offset: 0,
      readBytes: length =>
        contents.slice(handle.offset, handle.offset + length),
      writeBytes: bytes => fs.appendFileSync(this.path, bytes),
      close() {},
    };
    return handle;
  }
}

export const expoFileSystem = {
  File,
  FileMode: { ReadOnly: 'r', Append: 'wa', Truncate: 'wt' },
};

/** Leaves a file outside the app's folders, as a picker does. It is also `content://NAME`. */
export function outsideFile(name, contents) {
  fs.writeFileSync(join(root, name), contents);
  return `file://${encodeURI(root)}/${encodeURIComponent(name)}`;
}

export const removeRoot = () => fs.rmSync(root, { recursive: true });
