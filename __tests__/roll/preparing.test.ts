import { mkdtempSync, renameSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY } from '@/constants/time';
import { keptDrafts } from '@/db/editor/drafts';
import { readRoll } from '@/db/roll/dishes';
import { addPicks, settlePicks } from '@/db/roll/picks';
import { blankForm } from '@/rules/editor/entryForm';
import { wallClock } from '@/rules/meals/mealTime';
import { stillNeeded } from '@/rules/roll/dishes';
import { leftOutReport } from '@/rules/roll/wording';
import { eraseDevice } from '@/services/archive/eraseDevice';
import { clearArchiveFiles } from '@/services/archive/workspace';
import { keepDraft } from '@/services/editor/drafts';
import { sweepOrphanPhotos } from '@/services/photos/sweep';
import { takeInPhoto } from '@/services/photos/takeIn';
import { claimPhotoFolder } from '@/services/recovery/photoFolder';
import { discardRoll } from '@/services/roll/lifecycle';
import { stopPicks, clearStalePicks } from '@/services/roll/picks';
import { prepareMeals } from '@/services/roll/prepareMeals';
import { positionAtom } from '@/store/atoms/location';
import { createFakeClock } from '../../dev/fakes/clock';
import {
  createFakePlaceSearch,
  FIXED_VENUES,
} from '../../dev/fakes/placeSearch';
import { createNodeFiles } from '../../dev/node/files';
import { createNodeDriver } from '../../dev/node/sqlite';
import { LISBON, logDish, openTestCore } from '../support/core';
import {
  addRoll,
  atResize,
  fileCounts,
  north,
  pick,
  picked,
  shot,
  sizes,
} from './support';

const THREE_MEALS = ['08:00', '08:05', '13:00', '13:05', '20:00', '20:05'].map(
  clock => shot(clock, LISBON),
);
/** The second meal's first photo. */
const MIDWAY = 6;

test('a meal gets its first photo’s time, and a saved place, a venue or a pin', async () => {
  const core = await openTestCore({
    placeSearch: createFakePlaceSearch('fixed'),
  });
  await logDish(core);
  const { dishes, tally } = await addRoll(core, [
    shot('20:00', north(5000)),
    shot('13:10', FIXED_VENUES[2]),
    shot('13:00', FIXED_VENUES[2]),
    shot('08:00', north(10)),
  ]);
  expect(dishes.map(dish => [wallClock(dish.time), dish.place.name])).toEqual([
    ['2026-03-01T08:00', 'Tasca'],
    ['2026-03-01T13:00', 'Padaria Azul'],
    ['2026-03-01T20:00', ''],
  ]);
  expect(dishes[2].place.lat).toBeCloseTo(north(5000).lat, 5);
  expect(tally).toEqual({ added: 4 });
  expect(await fileCounts(core)).toEqual({ photos: 4, cached: 0 });
});

test('a meal is in no table of the journal, and the sweep spares its photos', async () => {
  const core = await openTestCore({ clock: createFakeClock(Date.now() + DAY) });
  await claimPhotoFolder(core);
  await addRoll(core, THREE_MEALS);
  await sweepOrphanPhotos(core);
  expect((await fileCounts(core)).photos).toBe(6);
  expect(await core.journal.count('SELECT count(*) FROM records')).toBe(0);
  expect(await keptDrafts(core.journal)).toEqual([]);
});

test('a missing place or date is asked for, not taken from here and now', async () => {
  const core = await openTestCore({
    placeSearch: createFakePlaceSearch('fixed'),
  });
  core.store.set(positionAtom, {
    ...LISBON,
    accuracy: 5,
    takenAt: core.device.clock.now(),
  });
  const { dishes } = await addRoll(core, [{ position: LISBON }, shot('13:00')]);
  expect(
    dishes.map(dish => stillNeeded(dish, core.device.clock.now())),
  ).toEqual([
    ['a name', 'a place', 'a rating'],
    ['a name', 'a date', 'a rating'],
  ]);
});

test('a photo in the journal, a draft, the roll or the same pick is skipped', async () => {
  const core = await openTestCore();
  const [logged, drafted, earlier, fresh] = THREE_MEALS;
  const stored = async photo =>
    (await takeInPhoto(core.device, await picked(core, photo))).photo;
  await logDish(core, { photos: [await stored(logged)] });
  await keepDraft(core, {
    ...blankForm('draft', { eatenAt: 0, utcOffset: 0 }),
    photos: [await stored(drafted)],
  });
  await addRoll(core, [earlier]);
  const { tally } = await addRoll(core, [
    logged,
    drafted,
    earlier,
    fresh,
    fresh,
  ]);
  expect(tally).toEqual({ added: 1, known: 4 });
  expect(await fileCounts(core)).toEqual({ photos: 4, cached: 0 });
});

test('five photos, the third unreadable: four are kept in order and one is reported', async () => {
  const core = await openTestCore();
  const photos = [10, 20, 30, 40].map(width => ({ ...shot('13:00'), width }));
  photos.splice(2, 0, Buffer.from('not a picture'));
  const { dishes, tally } = await addRoll(core, photos);
  expect(dishes.map(dish => dish.photos.map(photo => photo.width))).toEqual([
    [10, 20, 30, 40],
  ]);
  expect(leftOutReport(tally)).toBe('1 photo could not be read.');
  expect(await fileCounts(core)).toEqual({ photos: 4, cached: 0 });
});

test('photos past 1,000 in all are refused with the limit named, and can be picked once there is room', async () => {
  const core = await openTestCore();
  const earlier = Array.from({ length: 997 }, (_, n) => `${n}.jpg`);
  await addPicks(core.journal, earlier);
  await settlePicks(core.journal, earlier, 'aside');
  await addRoll(core, THREE_MEALS.slice(0, 2));
  const { dishes, tally } = await addRoll(core, THREE_MEALS.slice(2));
  expect(sizes(dishes)).toEqual([2, 1]);
  expect(leftOutReport(tally)).toContain(
    'up to 1,000 at once, so 3 photos were left out.',
  );
  await discardRoll(core);
  expect((await addRoll(core, THREE_MEALS)).tally).toEqual({ added: 6 });
});

test('stopping keeps the meals that are made, and leaves no file behind', async () => {
  const core = await openTestCore();
  atResize(core, MIDWAY, () => stopPicks(core));
  const { dishes, tally } = await addRoll(core, THREE_MEALS);
  expect(sizes(dishes)).toEqual([2]);
  expect(tally).toEqual({ added: 2, cancelled: 4 });
  expect(await fileCounts(core)).toEqual({ photos: 2, cached: 0 });
  expect(sizes((await addRoll(core, THREE_MEALS)).dishes)).toEqual([2, 2, 2]);
});

test('erasing the device midway leaves nothing of the roll', async () => {
  const core = await openTestCore();
  atResize(core, MIDWAY, () => eraseDevice(core));
  expect(await addRoll(core, THREE_MEALS)).toEqual({
    dishes: [],
    tally: {},
    tagNames: [],
    growingIds: [],
  });
  expect(await fileCounts(core)).toEqual({ photos: 0, cached: 0 });
});

test('a full disk stops the work and loses none of it', async () => {
  const core = await openTestCore();
  atResize(core, MIDWAY, () => Promise.reject(new Error('ENOSPC')));
  await expect(addRoll(core, THREE_MEALS)).rejects.toThrow('ENOSPC');
  expect((await readRoll(core.journal)).tally).toEqual({
    added: 2,
    waiting: 4,
  });
  await Promise.all([prepareMeals(core), prepareMeals(core)]);
  expect(sizes((await readRoll(core.journal)).dishes)).toEqual([2, 2, 2]);
  expect(await fileCounts(core)).toEqual({ photos: 6, cached: 0 });
});

describe('killed midway, and started again in a folder that has moved', () => {
  async function killAndRestart() {
    const root = mkdtempSync(join(tmpdir(), 'spoonmark-'));
    const openIn = folder =>
      openTestCore({
        files: createNodeFiles(folder),
        openDatabase: async () => createNodeDriver(join(folder, 'journal.db')),
      });
    const core = await openIn(root);
    await pick(core, THREE_MEALS);
    await new Promise(killed => {
      atResize(core, MIDWAY, () => new Promise(() => killed()));
      void prepareMeals(core);
    });
    await core.journal.close();
    renameSync(root, `${root}-moved`);
    return openIn(`${root}-moved`);
  }

  test('it carries on, though launch clears every other original', async () => {
    const core = await killAndRestart();
    await picked(core, { position: LISBON });
    await clearArchiveFiles(core.device);
    await clearStalePicks(core);
    expect((await fileCounts(core)).cached).toBe(4);
    await prepareMeals(core);
    const { dishes, tally } = await readRoll(core.journal);
    expect([sizes(dishes), tally]).toEqual([[2, 2, 2], { added: 6 }]);
  });

  test('it reports the photos that the system cleared meanwhile', async () => {
    const core = await killAndRestart();
    await core.device.files.remove(core.device.files.cacheFolder);
    await prepareMeals(core);
    const { dishes, tally } = await readRoll(core.journal);
    expect([sizes(dishes), tally]).toEqual([[2], { added: 2, unreadable: 4 }]);
  });
});
