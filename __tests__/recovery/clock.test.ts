import { copyFileSync } from 'node:fs';
import { DAY, MINUTE } from '@/constants/time';
import { deletedEntries } from '@/db/entries';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { purgeExpired } from '@/services/purge';
import { syncNow } from '@/services/sync/engine';
import { createFakeClock } from '../../dev/fakes/clock';
import { createCloudSpace } from '../../dev/fakes/cloud';
import { filesUnder, newFolder, newPhoto } from '../archive/support';
import { logDish } from '../support/core';
import { databaseIn, launch } from './support';

const YEAR = 365 * DAY;
const KEPT = { deleted: 1, files: 2, inCloud: 1 };
const ERASED = { deleted: 0, files: 0, inCloud: 0 };

async function phoneWithPhoto() {
  const root = newFolder();
  const options = { space: createCloudSpace(), clock: createFakeClock() };
  let core = await launch(root, options);
  const { id } = await logDish(core, { photos: [await newPhoto(core)] });
  await syncNow(core);
  async function holds() {
    await purgeExpired(core);
    await syncNow(core);
    return {
      deleted: (await deletedEntries(core.journal, 10)).length,
      files: filesUnder(`${root}/photos`).length,
      inCloud: (await core.device.cloud.photos.list()).length,
    };
  }
  return {
    clock: options.clock,
    holds,
    remove: () => deleteEntry(core, id),
    async relaunch() {
      await core.journal.close();
      core = await launch(root, options);
      return holds();
    },
  };
}

async function expectThirtyDays({ clock, relaunch }) {
  clock.advance(30 * DAY - 1);
  expect(await relaunch()).toEqual(KEPT);
  clock.advance(DAY);
  expect(await relaunch()).toEqual(ERASED);
}

describe.each([
  ['years, with a restart', 5 * YEAR, true],
  ['years', 5 * YEAR, false],
  ['five weeks', 35 * DAY, false],
])('the date is wrong by %s', (_name, error, restarts) => {
  function setDate({ clock }, shift) {
    clock.shiftDate(shift);
    if (restarts) {
      clock.restart();
    }
  }

  test('one launch with it ahead erases nothing, and costs no time', async () => {
    const phone = await phoneWithPhoto();
    await phone.remove();
    setDate(phone, error);
    expect(await phone.relaunch()).toEqual(KEPT);
    setDate(phone, -error);
    await expectThirtyDays(phone);
  });

  test.each([
    ['behind', -error],
    ['ahead', error],
  ])('a delete while it is %s has its 30 days', async (_way, shift) => {
    const phone = await phoneWithPhoto();
    setDate(phone, shift);
    await phone.relaunch();
    await phone.remove();
    setDate(phone, -shift);
    await expectThirtyDays(phone);
  });
});

test('the date can change either side of a delete while the app is open', async () => {
  const phone = await phoneWithPhoto();
  phone.clock.shiftDate(-3 * YEAR);
  await phone.remove();
  phone.clock.shiftDate(6 * YEAR);
  expect(await phone.holds()).toEqual(KEPT);
  await expectThirtyDays(phone);
});

describe('the date is wrong by five weeks, with a restart', () => {
  /** The app tells a restart by an uptime below the last that it saw. */
  async function useAndRestart(phone, shift) {
    phone.clock.advance(MINUTE);
    await phone.holds();
    phone.clock.shiftDate(shift);
    phone.clock.restart();
    return phone.relaunch();
  }

  async function afterDays(phone, days) {
    phone.clock.advance(days * DAY);
    return phone.relaunch();
  }

  test('launches with it ahead erase nothing, and cost no time', async () => {
    const phone = await phoneWithPhoto();
    await phone.remove();
    expect(await useAndRestart(phone, 35 * DAY)).toEqual(KEPT);
    expect(await afterDays(phone, 0.5)).toEqual(KEPT);
    await useAndRestart(phone, -35 * DAY);
    expect(await afterDays(phone, 29)).toEqual(KEPT);
    expect(await afterDays(phone, 1)).toEqual(ERASED);
  });

  test.each([
    ['behind', -35 * DAY],
    ['ahead', 35 * DAY],
  ])(
    'a delete while it is %s has at least its 30 days',
    async (_way, shift) => {
      const phone = await phoneWithPhoto();
      await useAndRestart(phone, shift);
      await phone.remove();
      await useAndRestart(phone, -shift);
      expect(await afterDays(phone, 29.9)).toEqual(KEPT);
      expect(await afterDays(phone, 36)).toEqual(ERASED);
    },
  );
});

test('weeks with the phone off count, once the date has stood for a day', async () => {
  const phone = await phoneWithPhoto();
  await phone.remove();
  phone.clock.advance(31 * DAY);
  phone.clock.restart();
  expect(await phone.relaunch()).toEqual(KEPT);
  phone.clock.advance(DAY);
  expect(await phone.relaunch()).toEqual(ERASED);
});

test('a delete on that day has its 30 days', async () => {
  const phone = await phoneWithPhoto();
  phone.clock.advance(31 * DAY);
  phone.clock.restart();
  await phone.relaunch();
  await phone.remove();
  await expectThirtyDays(phone);
});

test('the first launch after an upgrade can have the wrong date too', async () => {
  const root = newFolder();
  copyFileSync(
    `${__dirname}/../archive/version1/journal.sqlite`,
    databaseIn(root),
  );
  const core = await launch(root, {
    clock: createFakeClock(Date.UTC(2040, 0)),
  });
  expect(await deletedEntries(core.journal, 10)).toMatchObject([
    { dishName: 'Cold soup' },
  ]);
});
