import { MINUTE } from '@/constants/time';
import { createICloud } from '@/services/sync/icloud';
import { problemOf } from '@/services/sync/syncError';

const item = (name, more = {}) => ({
  name,
  size: 9,
  uploaded: false,
  uploadError: 0,
  ...more,
});

test('a listing names placeholders by their file, once, and tells how each upload stands', async () => {
  const { batches } = createICloud({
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
