import { readRoll } from '@/db/roll/dishes';
import { picksWith } from '@/db/roll/picks';
import { wallClock } from '@/rules/meals/mealTime';
import { mealsOf } from '@/rules/roll/grouping';
import { changeDish } from '@/services/roll/editDishes';
import { discardRoll, saveReadyDishes } from '@/services/roll/lifecycle';
import { bringBackPicks, clearStalePicks } from '@/services/roll/picks';
import { prepareMeals } from '@/services/roll/prepareMeals';
import { LISBON } from '../support/core';
import { openCoreWithModel, pictureOf } from '../support/model';
import { addRoll, atResize, fileCounts, shot, sizes } from './support';

const lunch = (...sights) =>
  sights.map((sight, n) => shot(`13:${10 + n}`, LISBON, sight));
const names = dishes => dishes.map(dish => dish.dishName);

test('each dish of a meal is an entry, and shots of one plate stay together', async () => {
  const { core } = await openCoreWithModel();
  const { dishes } = await addRoll(
    core,
    lunch('pizza', 'sushi', 'pizza', 'curry', 'cake', 'sushi'),
  );
  expect(names(dishes)).toEqual([
    'Pizza',
    'Sushi',
    'Butter chicken',
    'Cheesecake',
  ]);
  expect(sizes(dishes)).toEqual([2, 2, 1, 1]);
  expect(mealsOf(dishes)).toHaveLength(1);
});

test('more shots of a plate than an entry holds make a second', async () => {
  const { core } = await openCoreWithModel();
  const { dishes } = await addRoll(core, lunch(...Array(11).fill('pizza')));
  expect(sizes(dishes)).toEqual([10, 1]);
});

test('undated shots of one plate stay together, and others apart', async () => {
  const { core } = await openCoreWithModel();
  const { dishes } = await addRoll(
    core,
    ['pizza', 'cake', 'pizza'].map((sight, n) => ({
      ...pictureOf(sight),
      width: 30 + n,
    })),
  );
  expect(sizes(dishes)).toEqual([2, 1]);
  expect(mealsOf(dishes)).toHaveLength(2);
});

test('a later pick joins the meals and plates of an earlier one', async () => {
  const { core } = await openCoreWithModel();
  const [first, ...rest] = lunch('pizza', 'cake', 'pizza');
  await addRoll(core, [first]);
  const { dishes } = await addRoll(core, rest);
  expect(sizes(dishes)).toEqual([2, 1]);
  expect(mealsOf(dishes)).toHaveLength(1);
});

test('a photo with no position takes the zone of its meal', async () => {
  const { core } = await openCoreWithModel();
  const { dishes } = await addRoll(core, [
    shot('13:00', { lat: 35.68, lng: 139.77 }, 'sushi'),
    shot('13:20', undefined, 'cake'),
  ]);
  expect(dishes.map(({ time }) => [wallClock(time), time.utcOffset])).toEqual([
    ['2026-03-01T13:00', 540],
    ['2026-03-01T13:20', 540],
  ]);
  expect(mealsOf(dishes)).toHaveLength(1);
});

test.each([
  ['can be saved while later ones are read', '20:00', 1, ['Sushi']],
  ['waits for the rest of its own photos', '08:10', 0, ['Cheesecake', 'Sushi']],
])('the first meal %s', async (_, next, saved, left) => {
  const { core } = await openCoreWithModel();
  let early;
  atResize(core, 6, async () => {
    const { dishes } = await readRoll(core.journal);
    await changeDish(core, dishes[0].id, dish => ({ ...dish, rating: 5 }));
    early = await saveReadyDishes(core);
  });
  const { dishes } = await addRoll(core, [
    shot(next, LISBON, 'sushi'),
    shot('08:00', LISBON, 'cake'),
  ]);
  expect(early).toEqual({ saved, finished: false });
  expect(names(dishes)).toEqual(left);
});

describe('pictures that are not food', () => {
  const MIXED = lunch('beach', 'pizza', 'receipt');

  test('are set aside after a glance, once, and outlast a launch', async () => {
    const { core, encode } = await openCoreWithModel();
    const { dishes, tally } = await addRoll(core, MIXED);
    expect([names(dishes), tally]).toEqual([['Pizza'], { added: 1, aside: 2 }]);
    expect(
      encode.mock.calls.map(([pixels]) => Math.sqrt(pixels.length / 3)),
    ).toEqual([144, 144, 224, 144]);
    expect((await addRoll(core, MIXED)).tally).toEqual({ aside: 2, known: 3 });
    await clearStalePicks(core);
    expect(await fileCounts(core)).toEqual({ photos: 1, cached: 4 });
  });

  test('can be brought back into their meal', async () => {
    const { core } = await openCoreWithModel();
    await addRoll(core, MIXED);
    await bringBackPicks(
      core,
      (await picksWith(core.journal, 'aside')).slice(1),
    );
    await prepareMeals(core);
    const { dishes, tally } = await readRoll(core.journal);
    expect([names(dishes), tally]).toEqual([
      ['Pizza', ''],
      { added: 1, aside: 1 },
    ]);
    expect(mealsOf(dishes)).toHaveLength(1);
  });

  test('go when the last dish is saved', async () => {
    const { core } = await openCoreWithModel();
    const { dishes } = await addRoll(core, MIXED);
    await changeDish(core, dishes[0].id, dish => ({ ...dish, rating: 5 }));
    expect(await saveReadyDishes(core)).toEqual({ saved: 1, finished: true });
    expect(await fileCounts(core)).toEqual({ photos: 1, cached: 0 });
    expect((await readRoll(core.journal)).tally).toEqual({});
  });

  test('go with everything else when the roll is discarded', async () => {
    const { core } = await openCoreWithModel();
    await addRoll(core, MIXED);
    await discardRoll(core);
    expect(await fileCounts(core)).toEqual({ photos: 0, cached: 0 });
    expect(await core.journal.count('SELECT count(*) FROM photo_looks')).toBe(
      0,
    );
  });

  test('are kept when the model fails', async () => {
    const { core, encode } = await openCoreWithModel();
    encode.mockRejectedValue(new Error('Out of memory'));
    expect((await addRoll(core, MIXED)).tally).toEqual({ added: 3 });
  });
});
