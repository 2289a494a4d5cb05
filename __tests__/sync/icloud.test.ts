import { MINUTE } from '@/constants/time';
import { syncNow } from '@/services/sync/engine';
import { createICloud } from '@/services/sync/icloud';
import { problemOf } from '@/services/sync/syncError';
import { createICloudStandIn } from '../../dev/cloud/icloudStandIn';
import { logDish } from '../support/core';
import {
  openPair,
  photoBytes,
  problemOn,
  syncInTurn,
  takePhoto,
} from './devices';

const item = (name, more = {}) => ({
  name,
  size: 9,
  uploaded: false,
  uploadError: 0,
  ...more,
});

test('a listing names placeholders by their file, once, tells how each upload stands, and starts the downloads together', async () => {
  const startDownloads = jest.fn(async () => {});
  const { batches } = createICloud({
    startDownloads,
    list: async () => [
      item('a.json', { uploaded: true }),
      item('.a.json.icloud', { size: 170 }),
      item('.b.json.icloud'),
      item('c.json'),
      item('d.json', { uploadError: 4354 }),
    ],
  });

  expect(await batches.list()).toMatchObject([
    { id: 'batches/a.json', size: 9, upload: 'done' },
    { id: 'batches/b.json', name: 'b.json', upload: 'done' },
    { name: 'c.json', upload: 'waiting' },
    { name: 'd.json', upload: 'cloudFull' },
  ]);
  expect(startDownloads.mock.calls).toEqual([
    [['batches/a.json', 'batches/b.json']],
  ]);
  expect(await batches.list(['b.json'])).toHaveLength(1);
});

test('a write is never taken for an upload', async () => {
  const copyIn = jest.fn(async () => 120);
  const file = await createICloud({ copyIn }).photos.write(
    'p-1.jpg',
    'file:///1.jpg',
  );

  expect(copyIn).toHaveBeenCalledWith('photos/p-1.jpg', 'file:///1.jpg');
  expect(file).toMatchObject({ size: 120, upload: 'waiting' });
});

test('no identity or no container means signed out', async () => {
  const cloud = createICloud({
    identity: async () => null,
    list: () =>
      Promise.reject(Object.assign(new Error(), { code: 'ERR_NO_CONTAINER' })),
  });

  expect(await cloud.account()).toBeNull();
  expect(await cloud.batches.list().catch(problemOf)).toBe('signedOut');
});

test('a call that hangs fails, so that later syncs can run', async () => {
  jest.useFakeTimers();
  const { batches } = createICloud({ list: () => new Promise(() => {}) });
  const outcome = batches.list().catch(problemOf);
  await jest.advanceTimersByTimeAsync(MINUTE);
  jest.useRealTimers();

  expect(await outcome).toBe('unavailable');
});

test.each([
  ['ERR_DEVICE_FULL', 'deviceFull'],
  ['ERR_UNEXPECTED', 'unavailable'],
])('a download that fails with %s is reported as %s', async (code, problem) => {
  const readText = () => Promise.reject(Object.assign(new Error(), { code }));
  const { batches } = createICloud({ readText });
  expect(await batches.read('batches/a.json').catch(problemOf)).toBe(problem);
});

describe('under the engine', () => {
  function putOnICloud({ device }, identity = () => 'owner') {
    const native = createICloudStandIn(device.cloud, device.files, identity);
    device.cloud = createICloud(native);
    return native;
  }

  test('a photo crosses, and once uploaded is not kept twice', async () => {
    const { a, b } = await openPair();
    const [container] = [a, b].map(core => putOnICloud(core).downloaded);
    const photo = await takePhoto(a);
    await logDish(a, { photos: [photo] });
    await syncNow(a);
    expect([problemOn(a), container.has(`photos/p-${photo.id}.jpg`)]).toEqual([
      'waiting',
      true,
    ]);

    await syncInTurn(a, b);
    expect([problemOn(a), container.has(`photos/p-${photo.id}.jpg`)]).toEqual([
      null,
      false,
    ]);
    expect(await photoBytes(b, photo.id)).toEqual(
      await photoBytes(a, photo.id),
    );
  });

  test('another archive of the same identity is the same account', async () => {
    const { a } = await openPair();
    let owner = 'owner';
    putOnICloud(a, () => owner);
    await syncInTurn(a, a);
    expect(problemOn(a)).toBeNull();

    owner = 'someone else';
    await syncNow(a);
    expect(problemOn(a)).toBe('accountChanged');
  });
});
