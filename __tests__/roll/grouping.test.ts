import { MINUTE } from '@/constants/time';
import { fromWallClock } from '@/rules/meals/mealTime';
import { centralPosition, mealOfShot, mealsOf } from '@/rules/roll/grouping';
import { placeAroundThen } from '@/rules/roll/places';
import { north } from './support';

const at = (minutes, metres = null) => ({
  time: minutes === null ? null : { eatenAt: minutes * MINUTE, utcOffset: 0 },
  position: metres === null ? null : north(metres),
});

function groupIntoMeals(photos) {
  const dishes = [];
  for (const photo of photos) {
    const mealId = mealOfShot(mealsOf(dishes), photo)?.id ?? dishes.length;
    dishes.push({ mealId, photos: [photo] });
  }
  return mealsOf(dishes).map(meal => meal.dishes);
}

test.each([
  ['a long dinner at one table', [at(0, 0), at(70, 30), at(150, 10)], [3]],
  ['lunch and dinner at one place', [at(0, 0), at(360, 0)], [1, 1]],
  ['two bars ten minutes apart', [at(0, 0), at(10, 300)], [1, 1]],
  ['a walk in short steps', [at(0, 0), at(5, 80), at(10, 160)], [2, 1]],
  ['a photo with no position in mid-meal', [at(0, 0), at(5), at(9, 0)], [3]],
  ['one with none between two places', [at(0, 0), at(5), at(9, 900)], [2, 1]],
  ['no positions, an hour apart', [at(0), at(20), at(80)], [2, 1]],
  ['photos picked out of order', [at(500, 0), at(0, 0), at(505, 0)], [2, 1]],
  ['undated photos', [at(null, 0), at(0, 0), at(1, 0), at(null, 0)], [1, 2, 1]],
  ['a banquet', Array.from({ length: 23 }, (_, n) => at(n, 0)), [23]],
])('groups %s', (_, photos, expected) => {
  expect(groupIntoMeals(photos).map(meal => meal.length)).toEqual(expected);
});

test('a table on the date line is one meal', () => {
  const photos = [179.9999, -179.9999].map(lng => ({
    ...at(0),
    position: { lat: -16.8, lng },
  }));
  expect(groupIntoMeals(photos)).toHaveLength(1);
});

test('one stray fix does not move a meal', () => {
  expect(centralPosition([at(0, 90), at(1, 5), at(2), at(3, 0)])).toEqual(
    north(5),
  );
  expect(centralPosition([at(0)])).toBeNull();
});

test('a photo with no position or zone is looked for where the roll was by the clock on the wall', () => {
  const dish = (reading, offset, place) => ({
    time: fromWallClock(reading, () => offset),
    place,
  });
  expect(
    placeAroundThen(dish('2026-01-08T20:00', 0), [
      dish('2026-01-08T13:00', 540, 'Kyoto'),
      dish('2026-01-09T08:10', 540, 'Tokyo'),
    ]),
  ).toBe('Kyoto');
});
