import { Platform } from 'react-native';
import { bundled, bundledUri } from '@/native/bundled';
import { files } from '@/native/files';
import { reactNativeFs, removeRoot } from './phoneFiles';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./phoneFiles').reactNativeFs,
);
jest.mock('expo-file-system', () => require('./phoneFiles').expoFileSystem);

afterAll(removeRoot);

const inCache = name => `${files.cacheFolder}/${name}`;

test('writing makes the folder and replaces the file, and appending adds to it', async () => {
  const uri = inCache('new/folder/journal.json');
  await files.writeText(uri, 'a longer first version');
  await files.writeText(uri, 'Bún ');
  await files.appendText(uri, 'đậu 🍜');
  expect(await files.readText(uri)).toBe('Bún đậu 🍜');
});

test('a range that runs past the end gives the bytes that are there', async () => {
  const uri = inCache('bytes');
  await files.writeBytes(uri, Uint8Array.of(1, 2, 3));
  expect([...(await files.readBytes(uri, { start: 1, length: 9 }))]).toEqual([
    2, 3,
  ]);
});

describe.each(['move', 'copy'])('%s', verb => {
  const [from, to] = [inCache('from'), `${files.photoFolder}/to`];
  beforeEach(() => files.writeText(to, 'old'));

  test('replaces its target', async () => {
    await files.writeText(from, 'new');
    await files[verb](from, to);
    expect(await files.readText(to)).toBe('new');
    expect(!!(await files.stat(from))).toBe(verb === 'copy');
  });

  test('keeps its target when the source is missing or is the target', async () => {
    await expect(files[verb](inCache('missing'), to)).rejects.toThrow();
    await files[verb](to, to);
    expect(await files.readText(to)).toBe('old');
  });
});

test('a listing has the files of a folder, with times in milliseconds', async () => {
  await files.writeText(inCache('listed/a.jpg'), 'abc');
  await files.writeText(inCache('listed/inner/b.jpg'), '');
  const listing = await files.list(inCache('listed'));
  expect(listing).toEqual([await files.stat(inCache('listed/a.jpg'))]);
  expect(listing[0]).toMatchObject({ name: 'a.jpg', size: 3 });
  expect(listing[0].modifiedAt).toBeGreaterThan(Date.UTC(2020, 0));
});

test('a missing file is no error, but one that cannot be removed is', async () => {
  expect(await files.list(inCache('missing'))).toEqual([]);
  expect(await files.stat(inCache('missing'))).toBeNull();
  await files.remove(inCache('missing'));

  await files.writeText(inCache('locked'), '');
  reactNativeFs.unlink.mockRejectedValueOnce(new Error('No permission'));
  await expect(files.remove(inCache('locked'))).rejects.toThrow(
    'No permission',
  );
});

test('bundled files are in the app on iOS and among the assets on Android', async () => {
  await files.writeBytes(bundledUri('venues/index.bin'), Uint8Array.of(7));
  expect([...(await bundled.read('venues/index.bin'))]).toEqual([7]);
  await expect(bundled.read('venues/missing.bin')).rejects.toThrow();

  jest.replaceProperty(Platform, 'OS', 'android');
  expect(bundledUri('venues/index.bin')).toBe(
    'asset:///bundled/venues/index.bin',
  );
});
