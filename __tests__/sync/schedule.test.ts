import { DAY, HOUR, MINUTE, SECOND } from '@/constants/time';
import { countPending } from '@/db/sync/outbox';
import { syncWarning } from '@/rules/sync/statusText';
import { openCore } from '@/services/core';
import { updatePreferences } from '@/services/preferences';
import { turnSyncOn } from '@/services/sync/controls';
import { fetchMissingPhotos } from '@/services/sync/photos/fetchAll';
import { startSync } from '@/services/sync/startSync';
import { SyncError } from '@/services/sync/syncError';
import { syncQuestionAtom, syncStatusAtom } from '@/store/atoms/sync';
import { createCloudSpace } from '../../dev/fakes/cloud';
import { createNodeDevice } from '../../dev/node/device';
import { createNodeDriver } from '../../dev/node/sqlite';
import { createMemoryFiles } from '../../scripts/sync/simulation/memoryFiles';
import { logDish } from '../support/core';
import { lastSyncOn, openDevice, problemOn, takePhoto } from './devices';

const pass = time => jest.advanceTimersByTimeAsync(time);

let core;
let cloud;
let stop;
let comeToFront;
let goToBackground;

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  const driver = createNodeDriver();
  core = await openDevice(createCloudSpace(), {
    openDatabase: async () => driver,
    // Real files would answer after the fake clock has moved on.
    ...createMemoryFiles(new Map(), { step() {} }),
    clock: {
      now: () => Date.now(),
      uptime: () => Date.now(),
      utcOffsetAt: () => 0,
    },
    onForeground(listener) {
      comeToFront = listener;
      return () => {};
    },
    onBackground(listener) {
      goToBackground = listener;
      return () => {};
    },
  });
  cloud = core.device.cloud;
  await updatePreferences(core, { syncEnabled: true });
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

function minutesOfTries() {
  const minutes = [];
  const { list } = cloud.batches;
  cloud.batches.list = () => {
    minutes.push(Math.floor(Date.now() / MINUTE));
    return list();
  };
  return minutes;
}

test('retries come after 1, 5 and 30 minutes, then hourly, across a restart', async () => {
  const tries = minutesOfTries();
  await logDish(core);
  cloud.behaviour = 'refusing';
  stop = startSync(core);
  await pass(10 * MINUTE);
  stop();
  stop = startSync(await openCore(core.device));
  await pass(150 * MINUTE);

  const launch = 10;
  expect(tries).toEqual([0, 1, 6, launch, 36, 96, 156]);
  expect(
    await core.journal.column('SELECT DISTINCT attempts FROM outbox'),
  ).toEqual([6]);
});

test('a success ends the retries, and the next failure starts from 1 minute', async () => {
  const tries = minutesOfTries();
  cloud.behaviour = 'refusing';
  stop = startSync(core);
  await pass(2 * MINUTE);
  cloud.behaviour = 'normal';
  await pass(198 * MINUTE);
  cloud.behaviour = 'refusing';
  comeToFront();
  await pass(2 * MINUTE);

  expect(tries).toEqual([0, 1, 6, 200, 201]);
});

test('a burst of changes is sent soon, in one file', async () => {
  stop = startSync(core);
  await pass(SECOND);
  await logDish(core);
  await logDish(core);
  await pass(5 * SECOND);

  expect([await countPending(core.journal), cloud.space.files.size]).toEqual([
    0, 1,
  ]);
});

test('a save goes out as the phone is locked, and so does one that ends just after', async () => {
  stop = startSync(core);
  await pass(SECOND);
  await logDish(core);
  goToBackground();
  await pass(0);
  expect(await countPending(core.journal)).toBe(0);

  await logDish(core);
  await pass(0);
  expect([await countPending(core.journal), cloud.space.files.size]).toEqual([
    0, 2,
  ]);
});

test('offline, nothing is tried; reconnecting syncs at once', async () => {
  core.device.network.set({ online: false, wifi: false });
  stop = startSync(core);
  await logDish(core);
  await pass(10 * SECOND);
  expect([problemOn(core), cloud.requests]).toEqual(['offline', 0]);

  core.device.network.set({ online: true, wifi: false });
  await pass(0);
  expect([problemOn(core), await countPending(core.journal)]).toEqual([
    null,
    0,
  ]);
});

test('once stopped, it makes no more requests', async () => {
  cloud.behaviour = 'refusing';
  stop = startSync(core);
  await pass(SECOND);
  stop();
  await logDish(core);
  await pass(120 * MINUTE);

  expect(cloud.requests).toBe(1);
});

test('progress starts the retries from 1 minute again', async () => {
  const tries = minutesOfTries();
  await logDish(core, {
    photos: [await takePhoto(core), await takePhoto(core)],
  });
  const refuse = jest
    .spyOn(cloud.photos, 'write')
    .mockRejectedValue(new SyncError('unavailable'));
  stop = startSync(core);
  await pass(10 * MINUTE);
  refuse.mockImplementationOnce(async name => cloud.space.add(name, 'photo'));
  await pass(35 * MINUTE);

  expect(tries).toEqual([0, 1, 6, 36, 37, 42]);
});

async function logPhotosOfAnotherDevice(count) {
  for (let number = 0; number < count; number++) {
    const photo = { width: 4, height: 3, fingerprint: null, localUri: null };
    await logDish(core, {
      eatenAt: number,
      photos: [{ ...photo, id: `late-${number}` }],
    });
  }
}

test('photos that never arrive are looked for ever more rarely, in one request', async () => {
  const tries = minutesOfTries();
  const list = jest.spyOn(cloud.photos, 'list');
  await logPhotosOfAnotherDevice(41);
  stop = startSync(core);
  await pass(5 * HOUR);

  expect(tries).toEqual([0, 2, 4, 8, 16, 32, 64, 128, 256]);
  expect(list.mock.calls.slice(1).map(([names]) => names.length)).toEqual(
    Array(8).fill(20),
  );
  expect(problemOn(core)).toBeNull();
});

test('an export waits half a minute at most for photos from a cloud that hangs', async () => {
  const fetched = jest.fn();
  await logPhotosOfAnotherDevice(1);
  cloud.behaviour = 'hanging';
  stop = startSync(core);
  await pass(SECOND);
  fetchMissingPhotos(core).then(fetched);
  await pass(30 * SECOND);

  expect(fetched).toHaveBeenCalled();
});

test('when one of many awaited photos has come, all are looked for', async () => {
  const read = jest.spyOn(cloud.photos, 'read').mockResolvedValue(false);
  await logPhotosOfAnotherDevice(41);
  stop = startSync(core);
  await pass(MINUTE);
  const sent = [40, 0].map(
    number => cloud.space.add(`p-late-${number}.jpg`, '').id,
  );
  await pass(MINUTE);

  expect(read.mock.calls.map(([id]) => id)).toEqual(sent);
});

test('"offline" ends on reconnecting, and begins at once, even while the cloud hangs', async () => {
  const setOnline = online => core.device.network.set({ online, wifi: false });
  const seen = [];
  cloud.behaviour = 'hanging';
  stop = startSync(core);
  for (const online of [false, true, false]) {
    setOnline(online);
    await pass(0);
    seen.push(problemOn(core));
  }

  expect(seen).toEqual(['offline', null, 'offline']);
});

describe('the Journal’s notice', () => {
  const notice = () =>
    syncWarning(
      { ...core.store.get(syncStatusAtom), lastSyncAt: lastSyncOn(core) },
      cloud,
      Date.now(),
    );

  test('comes once sync has failed for a day, outlives a restart, and goes with a success', async () => {
    stop = startSync(core);
    await pass(3 * DAY);
    cloud.behaviour = 'refusing';
    comeToFront();
    await pass(23 * HOUR);
    expect(notice()).toBeNull();

    stop();
    await pass(HOUR);
    core = await openCore(core.device);
    stop = startSync(core);
    await pass(0);
    expect(notice()).toBe(
      'Google Drive is not answering, so sync has not finished for 1 day.',
    );

    cloud.behaviour = 'normal';
    await pass(HOUR);
    expect(notice()).toBeNull();
  });

  test.each([
    [
      'refusing',
      'Google Drive is not answering, so this device has not synced yet.',
    ],
    ['signedOut', null],
  ])(
    'on a new phone whose cloud is %s is at once: %s',
    async (behaviour, text) => {
      cloud.behaviour = behaviour;
      stop = startSync(core);
      await pass(0);
      expect(notice()).toBe(text);
    },
  );
});

describe('with no saved settings', () => {
  async function launch(settings) {
    core = await openCore({ ...core.device, settings });
    stop = startSync(core);
    await pass(MINUTE);
    return core.store.get(syncQuestionAtom);
  }

  test('a journal from a phone’s backup stays off the cloud, launch after launch, until the user says', async () => {
    const { settings } = createNodeDevice();
    await logDish(core);
    expect(await launch(settings)).toBe('undecided');
    stop();
    expect([await launch(settings), cloud.requests]).toEqual(['undecided', 0]);

    await turnSyncOn(core);
    expect([core.store.get(syncQuestionAtom), cloud.space.files.size]).toEqual([
      null,
      1,
    ]);
  });

  test('a new journal is never asked about, even if its first sync fails', async () => {
    const { settings } = createNodeDevice();
    cloud.behaviour = 'signedOut';
    await launch(settings);
    await logDish(core);
    stop();
    expect(await launch(settings)).toBeNull();
  });
});
