import { requireNativeModule } from 'expo';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { zip } from '@/native/zip';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

// The library's own JavaScript runs, over a stand-in for its native half.
const native = (NativeModules.RNZipArchive = {
  zipFiles: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  cancel: jest.fn(),
  addListener() {},
  removeListeners() {},
});

test('it packs plain, decoded paths without compression, and passes on progress', async () => {
  const emit = progress =>
    DeviceEventEmitter.emit('zipArchiveProgressEvent', {
      progress,
      filePath: '',
    });
  native.zipFiles.mockImplementation(async () => emit(0.5));
  const onProgress = jest.fn();

  await zip.pack('file:///My%20App/a.zip', ['file:///My%20App/b.jpg'], {
    onProgress,
  });
  emit(1);
  expect(native.zipFiles).toHaveBeenCalledWith(
    ['/My App/b.jpg'],
    '/My App/a.zip',
    0,
  );
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('a cancelled call ends only when native code has stopped', async () => {
  const stop = new AbortController();
  const stopped = new Error('Operation cancelled');
  native.unzip.mockImplementation(async () => {
    stop.abort();
    await new Promise(setImmediate);
    throw stopped;
  });

  const job = { signal: stop.signal, only: ['journal.json'] };
  await expect(zip.unpack('file:///a.zip', 'file:///out', job)).rejects.toBe(
    stopped,
  );
  expect(native.unzip).toHaveBeenCalledWith('/a.zip', '/out', 'UTF-8', [
    'journal.json',
  ]);
  expect(native.cancel).toHaveBeenCalledTimes(1);
});

test('a listing leaves out folders', async () => {
  const file = {
    path: 'a/b.jpg',
    size: 9,
    compressedSize: 9,
    isDirectory: false,
    isEncrypted: false,
  };
  native.listContents.mockResolvedValue([
    { ...file, path: 'a/', isDirectory: true },
    file,
  ]);

  expect(await zip.list('file:///a.zip')).toEqual([file]);
});

test('Android packs with the app’s own module, which hears Cancel for that job', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const stop = new AbortController();
  const [onProgress, remove] = [jest.fn(), jest.fn()];
  const writer = {
    addListener: jest.fn(() => ({ remove })),
    cancel: jest.fn(),
    pack: jest.fn(async () => {
      writer.addListener.mock.lastCall[1]({ progress: 0.25 });
      stop.abort();
      throw new Error('Operation cancelled');
    }),
  };
  requireNativeModule.mockReturnValue(writer);

  const job = { signal: stop.signal, onProgress };
  await expect(
    zip.pack('file:///a.zip', ['file:///b%20c.jpg'], job),
  ).rejects.toThrow('cancelled');
  const [[id]] = writer.cancel.mock.calls;
  expect(writer.pack).toHaveBeenCalledWith(id, '/a.zip', ['/b c.jpg']);
  expect(onProgress.mock.calls).toEqual([[0.25]]);
  expect(remove).toHaveBeenCalled();
});
