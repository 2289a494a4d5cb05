import { wallClock } from '@/rules/meals/mealTime';
import { pinChoice } from '@/rules/places/placeIdentity';
import { ratedTogether } from '@/rules/roll/dishes';
import { mealsOf } from '@/rules/roll/grouping';
import { placeOffers } from '@/rules/roll/places';
import {
  giveOwnMeal,
  moveMeals,
  placeMeal,
  retimeMeal,
} from '@/services/roll/editMeals';
import { venue, wishFor } from '../places/support';
import { LISBON } from '../support/core';
import { DINNER, LUNCH, review, STALL } from './review';
import { addRoll, north, shot } from './support';

describe('a meal', () => {
  test('at an unlisted spot, named on two visits, is one place, offered to the third', async () => {
    const { core, dishes, now, saveAll, places } = await review([
      shot('08:00', LISBON),
      shot('13:00', north(35)),
      shot('17:00', north(12)),
      DINNER,
    ]);
    const [first, second, third] = dishes.map(dish => dish.mealId);
    await placeMeal(core, first, STALL);
    const { place, alsoThere } = await placeMeal(
      core,
      second,
      pinChoice(north(35), 'stall'),
    );
    expect([place, alsoThere.map(meal => meal.id)]).toEqual([STALL, [third]]);
    expect([...placeOffers(mealsOf(await now())).values()]).toEqual([
      undefined,
      undefined,
      STALL,
      undefined,
    ]);
    await moveMeals(core, [third], place);
    await saveAll();
    expect(await places()).toEqual([
      { name: 'Stall', entryCount: 3 },
      { name: 'Toast', entryCount: 1 },
    ]);
  });

  test('moves as one, but for a dish that was eaten somewhere else', async () => {
    const { core, dish, now, splitUp } = await review(LUNCH);
    await splitUp(dish);
    await giveOwnMeal(core, (await now())[2].id);
    await placeMeal(core, dish.mealId, STALL);
    await retimeMeal(core, dish.mealId, '2026-02-14T19:00');
    expect(
      (await now()).map(part => [part.place.name, wallClock(part.time)]),
    ).toEqual([
      ['Stall', '2026-02-14T19:00'],
      ['Stall', '2026-02-14T19:10'],
      ['', '2026-03-01T13:20'],
    ]);
  });

  test.each([
    [[null], null],
    [
      [null, null, null],
      ['Rate all 3', 3, null],
    ],
    [
      [5, null, null],
      ['Rate the other 2', 2, null],
    ],
    [
      [4, 4],
      ['Rate all 2', 2, 4],
    ],
  ])('with ratings %j is rated together as %j', (ratings, expected) => {
    const together = ratedTogether({
      dishes: [...ratings.map(rating => ({ rating })), { skipped: true }],
    });
    expect(
      together && [together.label, together.dishes.length, together.rating],
    ).toEqual(expected);
  });

  test('dated 2037 waits for an earlier date', async () => {
    const { core, dish, needs, saveAll } = await review([
      { taken: '2037:05:01 13:00:00', position: LISBON },
    ]);
    expect(await saveAll()).toEqual({ saved: 0, finished: false });
    expect(await needs()).toEqual(['Still needs an earlier date.']);
    await retimeMeal(core, dish.mealId, '2026-03-01T13:00');
    expect(await saveAll()).toEqual({ saved: 1, finished: true });
  });
});

test('a photo among several venues takes none of them, unless one is saved', async () => {
  const venues = [venue('Coffee', north(5)), venue('Ramen', north(15))];
  const { core, dish } = await review(LUNCH, {
    placeSearch: { nearby: async () => venues },
  });
  expect(dish.place.name).toBe('');
  await wishFor(core, venues[1]);
  const { dishes } = await addRoll(core, [shot('20:00', LISBON)]);
  expect(dishes.at(-1).place.name).toBe('Ramen');
});
