import { MINUTE, SECOND } from '@/constants/time';
import { countPending } from '@/db/outbox';
import { openCore } from '@/services/core';
import { startSync } from '@/services/sync/startSync';
import { createCloudSpace } from '../../dev/fakes/cloud';
import { createNodeDriver } from '../../dev/node/sqlite';
import { logDish } from '../support/core';
import { openDevice, problemOn } from './devices';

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

test('a photo that the other device has yet to send is looked for again', async () => {
  const tries = minutesOfTries();
  const photo = {
    id: 'late',
    width: 4,
    height: 3,
    fingerprint: null,
    localUri: null,
  };
  await logDish(core, { photos: [photo] });
  stop = startSync(core);
  await pass(5 * MINUTE);

  expect([tries, problemOn(core)]).toEqual([[0, 2, 4], null]);
});
