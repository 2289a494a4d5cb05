import { pick } from '@react-native-documents/picker';
import { utimesSync } from 'node:fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { check, request } from 'react-native-permissions';
import { documents } from '@/native/documents';
import { files, uriOf } from '@/native/files';
import { photoInput } from '@/native/photoInput';
import { clearArchiveFiles } from '@/services/archive/workspace';
import { outsideFile, reactNativeFs, removeRoot } from './phoneFiles';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./phoneFiles').reactNativeFs,
);
jest.mock('expo-file-system', () => require('./phoneFiles').expoFileSystem);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

afterAll(removeRoot);
beforeEach(async () => {
  jest.clearAllMocks();
  await files.remove(files.cacheFolder);
});

const contentsOf = ({ uris }) =>
  Promise.all(uris.map(uri => files.readText(uri).catch(() => 'unreadable')));

describe('photos on iOS', () => {
  test('a refused camera is never opened', async () => {
    request.mockResolvedValueOnce('blocked');
    expect(await photoInput.takePhoto()).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('the library says "denied" before it has asked, which is no refusal', async () => {
    check.mockResolvedValueOnce('denied').mockResolvedValueOnce('blocked');
    expect(await photoInput.isDenied('camera')).toBe(false);
    expect(await photoInput.isDenied('library')).toBe(false);
    expect(await photoInput.isDenied('camera')).toBe(true);
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others', errorMessage: 'Activity error' }, 'unavailable'],
    [{ errorCode: 'permission' }, 'denied'],
  ])('%j is %s', async (response, status) => {
    launchCamera.mockResolvedValueOnce(response);
    expect(await photoInput.takePhoto()).toEqual({ status });
  });

  test('originals arrive in order, and one that failed to load keeps its place', async () => {
    const first = outsideFile('1.jpg', 'one');
    const uris = [
      first,
      `${first}.never-written`,
      outsideFile('3.jpg', 'three'),
    ];
    launchImageLibrary.mockResolvedValueOnce({
      assets: uris.map(uri => ({ uri })),
    });

    expect(await contentsOf(await photoInput.pickPhotos(200))).toEqual([
      'one',
      'unreadable',
      'three',
    ]);
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 200,
      assetRepresentationMode: 'current',
    });
    expect(await files.stat(first)).toBeNull();
  });
});

describe('photos on Android', () => {
  beforeAll(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('are copied from the document picker, even when their positions are refused', async () => {
    const original = outsideFile('image%3A7', 'seven');
    request.mockResolvedValueOnce('blocked');
    pick.mockResolvedValueOnce([{ uri: 'content://image%3A7' }]);

    expect(await contentsOf(await photoInput.pickPhotos(10))).toEqual([
      'seven',
    ]);
    expect(request).toHaveBeenCalledWith(
      'android.permission.ACCESS_MEDIA_LOCATION',
    );
    expect(pick.mock.calls[0][0]).toMatchObject({ mode: 'open' });
    expect(await files.readText(original)).toBe('seven');
  });

  test('outlast the tidying at launch, so that a roll can carry on', async () => {
    outsideFile('lunch', 'lunch');
    pick.mockResolvedValueOnce([{ uri: 'content://lunch' }]);
    const outcome = await photoInput.pickPhotos(200);
    await clearArchiveFiles({ files, uriOf });
    expect(await contentsOf(outcome)).toEqual(['lunch']);
  });

  test('a full disk is reported, and leaves no copies behind', async () => {
    outsideFile('photo', 'a photo');
    pick.mockResolvedValueOnce([
      { uri: 'content://photo' },
      { uri: 'content://photo' },
    ]);
    const copy = reactNativeFs.copyFile.getMockImplementation();
    reactNativeFs.copyFile
      .mockImplementationOnce(copy)
      .mockImplementationOnce(async (from, to) => {
        await copy(from, to);
        throw new Error('write failed: ENOSPC (No space left on device)');
      });

    await expect(photoInput.pickPhotos(10)).rejects.toThrow('ENOSPC');
    expect(await files.list(`${files.cacheFolder}/picked`)).toEqual([]);
  });
});

describe('documents', () => {
  test('a picked file keeps its name and is measured, whatever its provider says', async () => {
    const name = 'Top 10% #1.csv';
    pick.mockResolvedValueOnce([
      { uri: outsideFile(name, 'a,b'), name, size: null },
    ]);
    const picked = await documents.pick();
    expect(picked).toEqual({
      uri: expect.stringContaining(files.cacheFolder),
      name,
      size: 3,
    });
    expect(await files.readText(picked.uri)).toBe('a,b');
  });

  test('cancelling gives null, and any other failure rejects', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    expect(await documents.pick()).toBeNull();
    pick.mockRejectedValueOnce({ code: 'NULL_PRESENTER' });
    await expect(documents.pick()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

test.each([
  ['Ramen', 'Ramen'],
  ['', null],
])(
  'of the files left behind the camera only the latest counts (%j), and none stays',
  async (latest, adopted) => {
    const cache = reactNativeFs.CachesDirectoryPath;
    const leftover = name => `${cache}/rn_image_picker_lib_temp_${name}.jpg`;
    await files.writeText(uriOf(leftover('old')), 'Last week');
    utimesSync(leftover('old'), 1, 1);
    await files.writeText(uriOf(leftover('new')), latest);

    const uri = await photoInput.abandonedShot();
    expect(uri && (await files.readText(uri))).toBe(adopted);
    expect(await files.list(uriOf(cache))).toEqual([]);
  },
);
