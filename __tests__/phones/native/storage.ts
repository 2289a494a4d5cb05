import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { NativeModules } from 'react-native';
import { createNodeFiles } from '../../../dev/node/files';
import { createNodeDriver } from '../../../dev/node/sqlite';
import { createNodeZip } from '../../../dev/node/zip';
import { expoFileSystem, reactNativeFs, root } from '../../native/phoneFiles';
import { bridge, expoModules, nitroObjects, SILENT, slow } from './bridge';

export const disk = createNodeFiles(root);

const { execute } = createNodeDriver();
nitroObjects.NitroSQLiteOnLoad = { init() {} };
nitroObjects.NitroSQLite = {
  open() {},
  close() {},
  async executeAsync(_name, sql, params) {
    bridge.calls += 1;
    const run = sql.startsWith('BEGIN') ? slow(execute) : execute;
    return { results: await run(sql, params) };
  },
};

const settings = new Map();
NativeModules.RNCAsyncStorage = {
  multiGet: (keys, done) =>
    done(
      null,
      keys.map(key => [key, settings.get(key) ?? null]),
    ),
  multiSet(pairs, done) {
    pairs.forEach(pair => settings.set(...pair));
    done(null);
  },
};

const nativeItem = ({ isFile, mtime, ...item }) => ({
  ...item,
  mtime: mtime / 1000,
  type: isFile() ? 'file' : 'folder',
});
NativeModules.ReactNativeFs = {
  ...reactNativeFs,
  getConstants: () => ({
    ...reactNativeFs,
    MainBundlePath: resolve('assets'),
    FileTypeRegular: 'file',
    FileTypeDirectory: 'folder',
  }),
  stat: path => reactNativeFs.stat(path).then(nativeItem),
  readDir: async path => (await reactNativeFs.readDir(path)).map(nativeItem),
  // Only the food model is copied, and its stand-in reads no file.
  copyFileAssets: slow((_asset, to) => disk.writeText(to, '')),
};

expoModules.ExponentFileSystem = { getFreeDiskStorageAsync: disk.freeBytes };
expoModules.FileSystem = {
  FileSystemDirectory: class {},
  FileSystemFile: class extends expoFileSystem.File {
    constructor(uri) {
      super(uri.replace('asset://', pathToFileURL('assets').href));
    }
    validatePath() {}
  },
};

const zip = createNodeZip(disk);
expoModules.ZipWriter = {
  pack: slow((_job, archive, paths) => zip.pack(archive, paths, {})),
};
NativeModules.RNZipArchive = {
  ...SILENT,
  zipFiles: slow((paths, archive) => zip.pack(archive, paths, {})),
  listContents: slow(archive => zip.list(archive)),
  unzip: slow((archive, folder, _charset, only) =>
    zip.unpack(archive, folder, { only: only ?? undefined }),
  ),
};
