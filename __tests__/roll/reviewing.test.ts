import { wallClock } from '@/rules/meals/mealTime';
import { withChosenGuess, withPhotos } from '@/rules/roll/dishes';
import { mealsOf } from '@/rules/roll/grouping';
import { joinQuestion } from '@/rules/roll/joining';
import {
  changeDish,
  joinDishes,
  splitDish,
  suggestDish,
} from '@/services/roll/editDishes';
import { placeMeal, retimeMeal } from '@/services/roll/editMeals';
import { saveReadyDishes } from '@/services/roll/lifecycle';
import { createFakeFoodIdentifier } from '../../dev/fakes/foodIdentifier';
import {
  createFakePlaceSearch,
  FIXED_VENUES,
} from '../../dev/fakes/placeSearch';
import { DINNER, LUNCH, NEXT_DAY, review, STALL } from './review';
import { north, shot, sizes } from './support';

describe('dish suggestions', () => {
  test.each([
    ['fixed', 'Burger', '540', 1],
    ['unsure', '', '', 3],
    ['failing', '', '', 0],
  ])('a %s model gives "%s"', async (mode, dishName, calories, guesses) => {
    const { core, dish, now } = await review(LUNCH, {
      foodIdentifier: createFakeFoodIdentifier(mode),
    });
    await suggestDish(core, dish);
    const [named] = await now();
    expect(named).toMatchObject({ dishName, calories, dishSetBy: 'photo' });
    expect(named.guesses).toHaveLength(guesses);
  });

  test('a late one yields to typing or a new cover, and holds up neither', async () => {
    let answer;
    const guess = new Promise(resolve => (answer = resolve));
    const { core, dishes, now, type } = await review([...LUNCH, DINNER], {
      foodIdentifier: { identify: () => guess },
    });
    const asked = dishes.map(dish => suggestDish(core, dish));
    await changeDish(core, dishes[0].id, dish =>
      withPhotos(dish, [...dish.photos].reverse()),
    );
    await type(dishes[1], 'Caldo');
    answer({ dish: 'Burger', confidence: 0.9, kcal: 540 });
    await Promise.all(asked);
    expect(await now()).toMatchObject([
      { dishName: '', dishSetBy: 'default' },
      { dishName: 'Caldo', calories: '' },
    ]);
  });

  test('the estimate stays through a change of capitals, typed letter by letter, but not for another dish', async () => {
    const { core, dish, now, type } = await review(LUNCH);
    await changeDish(core, dish.id, stored =>
      withChosenGuess(stored, { dish: 'Butter chicken', kcal: 490 }),
    );
    const estimates = [];
    for (const name of ['Butter ', 'Butter Chicken', 'Dal']) {
      await type(dish, name);
      estimates.push((await now())[0].calories);
    }
    expect(estimates).toEqual(['', '490', '']);
  });
});

describe('splitting', () => {
  test('each part has its own time and the table’s place, and saves to one pin', async () => {
    const { core, dish, now, set, type, splitUp, places } = await review(LUNCH);
    await placeMeal(core, dish.mealId, STALL);
    await set(dish, { rating: 5 });
    await type(dish, 'Soup');
    await splitUp(dish);
    const parts = await now();
    expect(
      parts.map(part => [part.dishName, part.rating, wallClock(part.time)]),
    ).toEqual([
      ['Soup', 5, '2026-03-01T13:00'],
      ['', null, '2026-03-01T13:10'],
      ['', null, '2026-03-01T13:20'],
    ]);
    for (const part of parts) {
      await set(part, { dishName: 'Dish', rating: 4 });
      await saveReadyDishes(core);
    }
    expect(await places()).toEqual([{ name: 'Stall', entryCount: 3 }]);
  });

  test.each([
    [0, false],
    [1, false],
    [0, true],
    [1, true],
  ])(
    'a corrected place and date hold, though the fixes are 80 m apart (photo %i, left out: %s)',
    async (leaving, skipped) => {
      const { core, dish, now } = await review([
        LUNCH[0],
        shot('13:10', north(80)),
      ]);
      await placeMeal(core, dish.mealId, STALL);
      await retimeMeal(core, dish.mealId, '2026-02-14T19:00');
      await splitDish(core, dish.id, [[dish.photos[leaving].id]], { skipped });
      expect(
        (await now()).map(part => [part.place, wallClock(part.time)]),
      ).toEqual(Array(2).fill([STALL, '2026-02-14T19:00']));
    },
  );

  test('a part from the venue next door gets that place', async () => {
    const { core, dish, now } = await review(
      [...LUNCH, shot('13:40', FIXED_VENUES[1])],
      {
        placeSearch: createFakePlaceSearch('fixed'),
      },
    );
    await splitDish(core, dish.id, [[dish.photos[3].id]]);
    expect((await now()).map(part => part.place.name)).toEqual([
      '',
      'Café da Esquina',
    ]);
  });

  test('a suggestion does not stay behind when its photo leaves', async () => {
    const { core, dish, now } = await review(LUNCH);
    await suggestDish(core, dish);
    await splitDish(core, dish.id, [[dish.photos[0].id]], { skipped: true });
    expect(await now()).toMatchObject([
      { skipped: true },
      { id: dish.id, skipped: false, dishName: '', dishSetBy: 'default' },
    ]);
  });
});

describe('joining', () => {
  test('keeps every photo and whatever the user set', async () => {
    const { core, dishes, now, set, type } = await review([...LUNCH, DINNER]);
    const [first, second] = dishes;
    await type(first, 'Fish');
    await type(second, 'chips');
    await set(second, { rating: 3, place: STALL, placeSetBy: 'user' });
    await joinDishes(core, first.id, second.id);
    expect(await now()).toMatchObject([
      {
        dishName: 'Fish and chips',
        rating: 3,
        place: STALL,
        time: first.time,
        photos: [...first.photos, ...second.photos],
      },
    ]);
  });

  test('two stars with five from another day asks, keeps the rating chosen, and can be undone', async () => {
    const { core, dishes, now, set } = await review([LUNCH[0], NEXT_DAY]);
    await set(dishes[0], { rating: 2 });
    await set(dishes[1], { rating: 5 });
    const before = await now();
    expect(joinQuestion(...before)).toEqual({
      message: expect.stringMatching(
        /different times and places.*2 stars and 5 stars/,
      ),
      ratings: [2, 5],
    });
    const undo = await joinDishes(core, dishes[0].id, dishes[1].id, 5);
    expect(await now()).toMatchObject([{ rating: 5 }]);
    await undo();
    expect(await now()).toEqual(before);
  });

  test('two dishes of one meal ask nothing', async () => {
    const { dish, now, splitUp } = await review(LUNCH);
    await splitUp(dish);
    expect(joinQuestion(...(await now()))).toBeNull();
  });

  test('splitting afterwards gives each day its own meal again, and then there is nothing to undo', async () => {
    const { core, dishes, now, splitUp } = await review([LUNCH[0], NEXT_DAY]);
    const undo = await joinDishes(core, dishes[0].id, dishes[1].id);
    await splitUp((await now())[0]);
    await expect(undo()).rejects.toThrow('saved or split');
    expect(mealsOf(await now()).map(meal => meal.lead)).toMatchObject(
      dishes.map(({ time, place }) => ({ time, place })),
    );
  });

  test('past ten photos is refused with the limit named', async () => {
    const { core, dishes, now } = await review(
      Array.from({ length: 11 }, (_, n) => shot(`13:${10 + n}`)),
    );
    await expect(joinDishes(core, dishes[0].id, dishes[1].id)).rejects.toThrow(
      'up to 10 photos',
    );
    expect(sizes(await now())).toEqual([10, 1]);
  });
});
