import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { files } from '@/native/files';
import { images } from '@/native/images';
import { shrinkTo } from '@/rules/photos/photoFiles';
import { isDiskFull } from '@/utils/errors';
import { outsideFile, removeRoot } from './phoneFiles';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./phoneFiles').reactNativeFs,
);
jest.mock('expo-file-system', () => require('./phoneFiles').expoFileSystem);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn(async () => true) },
}));

afterAll(removeRoot);
beforeEach(() => files.remove(files.cacheFolder));

const WHOLE_JPEG = Uint8Array.of(0xff, 0xd8, 1, 2, 0xff, 0xd9);

/** Has the library open a 3024 by 4032 photo, or fail to when `saved` is null. */
function openPhoto(saved = WHOLE_JPEG) {
  const seen = { heights: [], unreleased: 1 };
  const release = () => seen.unreleased--;
  ImageManipulator.manipulate.mockReturnValueOnce({
    release,
    resize: size => seen.heights.push(size.height),
    async renderAsync() {
      if (!saved) {
        throw new Error('Loading bitmap failed');
      }
      seen.unreleased++;
      const saveAsync = async () => ({ uri: outsideFile('saved.jpg', saved) });
      return { width: 3024, height: 4032, release, saveAsync };
    },
  });
  return seen;
}

const shrink = () =>
  images.toJpeg('file:///a.jpg', size => shrinkTo(512, size), 0.8);

test('the JPEG lands in the cache folder, and every bitmap is released', async () => {
  const seen = openPhoto();
  const jpeg = await shrink();
  expect(jpeg).toEqual({
    uri: expect.stringContaining(files.cacheFolder),
    width: 384,
    height: 512,
  });
  expect(await files.readBytes(jpeg.uri)).toEqual(WHOLE_JPEG);
  expect(seen).toEqual({ heights: [512], unreleased: 0 });
});

test('an unreadable photo rejects, and is released too', async () => {
  const seen = openPhoto(null);
  await expect(shrink()).rejects.toThrow('Loading bitmap failed');
  expect(seen.unreleased).toBe(0);
});

test('a JPEG that was cut short counts as a full disk, and is not kept', async () => {
  openPhoto(WHOLE_JPEG.slice(0, 3));
  expect(await shrink().catch(isDiskFull)).toBe(true);
  expect(await files.list(files.cacheFolder)).toEqual([]);
});

test('Android never shrinks by more than half at once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const seen = openPhoto();
  await shrink();
  expect(seen.heights).toEqual([2048, 1024, 512]);
});

test('an original is decoded no larger than it is stored, and no copy stays in the loader’s cache', async () => {
  const uri = `${files.cacheFolder}/picked/a.jpg`;
  const loaded = { release: jest.fn() };
  Image.loadAsync.mockResolvedValueOnce(loaded);
  openPhoto();
  await images.toJpeg(uri, size => shrinkTo(2048, size), 0.8);

  expect(Image.loadAsync.mock.calls).toEqual([
    [uri, { maxWidth: 2048, maxHeight: 2048 }],
  ]);
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(loaded);
  expect(loaded.release).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
