import { syncCounts } from '@/db/sync/counts';
import { createDriveFiles } from '@/services/sync/drive/driveFiles';
import { createICloud } from '@/services/sync/icloud';
import { CLOUD_CONTRACT, runCheck } from '../../dev/cloud/contract';
import { createDriveStandIn } from '../../dev/cloud/driveStandIn';
import { createICloudStandIn } from '../../dev/cloud/icloudStandIn';
import { CONDITION_HEADER, STAND_IN_PATH } from '../../dev/cloud/standIn';
import { createFakeCloud } from '../../dev/fakes/cloud';
import { createNodeDevice } from '../../dev/node/device';
import { logDish } from '../support/core';
import {
  openPair,
  photoBytes,
  problemOn,
  syncInTurn,
  takePhoto,
} from './devices';

/** The client calls the stand-in directly, so no socket is opened. */
const driveThatIs =
  (condition, standIn = createDriveStandIn()) =>
  files =>
    createDriveFiles(
      {
        baseUrl: `http://localhost${STAND_IN_PATH}`,
        fetch(url, init) {
          const headers = { ...init.headers, [CONDITION_HEADER]: condition };
          return standIn(new Request(url, { ...init, headers, signal: null }));
        },
        token: async () => 'owner',
        async pause() {},
      },
      files,
    );

describe.each([
  ['the fake', createFakeCloud],
  ['Drive', driveThatIs('normal')],
  ['Drive, throttled', driveThatIs('throttled')],
  ['Drive, with replies cut short', driveThatIs('cut')],
  [
    'iCloud',
    files =>
      createICloud(
        createICloudStandIn(createFakeCloud(files), files, () => 'owner'),
      ),
  ],
])('%s', (_name, connect) => {
  test.each(Object.entries(CLOUD_CONTRACT))('%s', async (_promise, check) => {
    const { files } = createNodeDevice();
    await expect(
      runCheck(check, connect(files), files),
    ).resolves.toBeUndefined();
  });
});

test('the checks refuse a cloud that holds anything, and leave it alone', async () => {
  const { cloud, files } = createNodeDevice();
  const check = jest.fn();
  cloud.space.add('p-1.jpg', 'photo');

  await expect(runCheck(check, cloud, files)).rejects.toThrow('not empty');
  expect([check.mock.calls.length, cloud.space.files.size]).toEqual([0, 1]);
});

test.each(['throttled', 'cut'])(
  'one sync gets a journal through a Drive that is %s',
  async condition => {
    const { a, b } = await openPair();
    const connect = driveThatIs(condition);
    [a, b].forEach(({ device }) =>
      Object.assign(device.cloud, connect(device.files)),
    );
    const photos = [await takePhoto(a), await takePhoto(a)];
    await logDish(a, { photos });
    await syncInTurn(a, b);

    expect([problemOn(a), problemOn(b)]).toEqual([null, null]);
    expect(await syncCounts(b.journal)).toMatchObject({
      missingPhotos: 0,
      damagedFiles: 0,
    });
    expect(await photoBytes(b, photos[1].id)).toEqual(
      await photoBytes(a, photos[1].id),
    );
  },
);
