import { findEntry } from '@/db/entries';
import { readRoll, rollDishes } from '@/db/roll/dishes';
import { setRollTagNames } from '@/db/roll/tags';
import { wallClock } from '@/rules/meals/mealTime';
import { pinChoice } from '@/rules/places/placeIdentity';
import {
  ratedTogether,
  withChosenGuess,
  withPhotos,
  withTypedName,
} from '@/rules/roll/dishes';
import { mealsOf } from '@/rules/roll/grouping';
import { joinQuestion } from '@/rules/roll/joining';
import { placeOffers } from '@/rules/roll/places';
import { needsNote } from '@/rules/roll/wording';
import { changePlace } from '@/services/places/editPlace';
import { updatePreferences } from '@/services/preferences';
import {
  changeDish,
  joinDishes,
  noteCaloriesSeen,
  splitDish,
  suggestDish,
} from '@/services/roll/editDishes';
import {
  giveOwnMeal,
  moveMeals,
  placeMeal,
  retimeMeal,
} from '@/services/roll/editMeals';
import { saveReadyDishes } from '@/services/roll/lifecycle';
import { changeTag, deleteTag } from '@/services/tags/editTags';
import { createFakeFoodIdentifier } from '../../dev/fakes/foodIdentifier';
import {
  createFakePlaceSearch,
  FIXED_VENUES,
} from '../../dev/fakes/placeSearch';
import { LISBON, openTestCore } from '../support/core';
import { addRoll, fileCounts, north, shot, sizes } from './support';

const LUNCH = ['13:00', '13:10', '13:20'].map(clock => shot(clock, LISBON));
const DINNER = shot('20:00', north(2000));
const NEXT_DAY = { taken: '2026:03:02 20:00:00', position: north(2000) };
const STALL = pinChoice(LISBON, 'Stall');

async function review(photos, overrides) {
  const core = await openTestCore({
    foodIdentifier: createFakeFoodIdentifier('fixed'),
    ...overrides,
  });
  const { dishes } = await addRoll(core, photos);
  const now = () => rollDishes(core.journal);
  const set = ({ id }, fields) =>
    changeDish(core, id, dish => ({ ...dish, ...fields }));
  return {
    core,
    dishes,
    dish: dishes[0],
    now,
    set,
    type: ({ id }, name) =>
      changeDish(core, id, dish => withTypedName(dish, name)),
    splitUp: dish =>
      splitDish(
        core,
        dish.id,
        dish.photos.slice(1).map(photo => [photo.id]),
      ),
    needs: async () =>
      (await now()).map(dish => needsNote(dish, core.device.clock.now())),
    async saveAll() {
      for (const dish of await now()) {
        await set(dish, { dishName: dish.dishName || 'Toast', rating: 3 });
      }
      return saveReadyDishes(core);
    },
    places: () =>
      core.journal.all('SELECT name, entryCount FROM places ORDER BY lat'),
  };
}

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

describe('saving', () => {
  test('saves what is complete once, and keeps what is skipped until the last dish is done', async () => {
    const { core, dishes, set, needs } = await review([...LUNCH, DINNER, {}]);
    const [lunch, dinner] = dishes;
    for (const dish of dishes) {
      await suggestDish(core, dish);
      await set(dish, { rating: 4, skipped: dish === dinner });
    }
    expect(
      await Promise.all([saveReadyDishes(core), saveReadyDishes(core)]),
    ).toEqual([
      { saved: 1, finished: false },
      { saved: 0, finished: false },
    ]);
    expect(await findEntry(core.journal, lunch.id)).toMatchObject({
      dishName: 'Burger',
      rating: 4,
      eatenAt: Date.UTC(2026, 2, 1, 13),
      photos: lunch.photos.map(({ id }) => ({ id })),
    });
    expect(await needs()).toEqual([null, 'Still needs a place and a date.']);

    await set(dishes[2], { skipped: true });
    expect(await saveReadyDishes(core)).toEqual({ saved: 0, finished: true });
    expect((await fileCounts(core)).photos).toBe(lunch.photos.length);
  });

  test.each([
    ['that was seen', '540', false, 540],
    ['that was never on screen', '', false, null],
    ['that has changed since it was seen', '300', false, null],
    ['while calories are hidden', '540', true, null],
  ])('an estimate %s', async (_, seen, hideCalories, caloriesEstimate) => {
    const { core, dish, saveAll } = await review(LUNCH);
    await suggestDish(core, dish);
    await noteCaloriesSeen(core, { [dish.id]: seen });
    await updatePreferences(core, { hideCalories });
    await saveAll();
    expect(await findEntry(core.journal, dish.id)).toMatchObject({
      caloriesEstimate,
      caloriesSource: caloriesEstimate ? 'suggested' : 'none',
    });
  });

  test('the roll’s tags go on every entry, picked before or after, and not on the next roll', async () => {
    const { core, saveAll } = await review(LUNCH);
    await setRollTagNames(core.journal, ['Lisbon 2026']);
    const { dishes } = await addRoll(core, [DINNER]);
    await saveAll();
    for (const { id } of dishes) {
      expect((await findEntry(core.journal, id)).tags).toMatchObject([
        { name: 'Lisbon 2026' },
      ]);
    }
    expect((await readRoll(core.journal)).tagNames).toEqual([]);
  });

  test('the dishes that wait follow a tag that is renamed or deleted', async () => {
    const { core, dishes, set, saveAll } = await review([...LUNCH, DINNER]);
    await setRollTagNames(core.journal, ['Japan', 'Oops']);
    await set(dishes[0], { dishName: 'Soba', rating: 4 });
    await saveReadyDishes(core);
    const [japan, oops] = (await findEntry(core.journal, dishes[0].id)).tags;
    await changeTag(core, japan.key, { ...japan, name: 'Tokyo' });
    await deleteTag(core, oops.key);
    expect((await readRoll(core.journal)).tagNames).toEqual(['Tokyo']);
    await saveAll();
    expect(await core.journal.column('SELECT name FROM tags')).toEqual([
      'Tokyo',
    ]);
  });

  test('the dishes that wait name a saved place as it is called now', async () => {
    const { core, dish, now, saveAll } = await review([DINNER]);
    await saveAll();
    await addRoll(core, [NEXT_DAY]);
    const { place } = await findEntry(core.journal, dish.id);
    await changePlace(core, place.id, { name: 'Stall' });
    expect(await now()).toMatchObject([{ place: { name: 'Stall' } }]);
  });

  test('two visits to an unlisted spot make one place', async () => {
    const { saveAll, places } = await review([
      shot('08:00', north(12)),
      ...LUNCH,
      DINNER,
    ]);
    expect(await saveAll()).toEqual({ saved: 3, finished: true });
    expect((await places()).map(place => place.entryCount)).toEqual([2, 1]);
  });

  test('a skipped photo can be picked again', async () => {
    const { core, dish, set } = await review([DINNER]);
    await set(dish, { skipped: true });
    expect(await addRoll(core, [DINNER])).toMatchObject({
      dishes: [{ skipped: false }],
      tally: { added: 1 },
    });
  });
});
