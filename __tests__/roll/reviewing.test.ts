import { findEntry } from '@/db/entries';
import { rollMeals } from '@/db/roll';
import { wallClock } from '@/rules/mealTime';
import { pinChoice } from '@/rules/placeIdentity';
import { withDish, withPhotos } from '@/rules/roll/meals';
import { needsNote } from '@/rules/roll/wording';
import {
  changeMeal,
  joinMeals,
  splitMeal,
  suggestDish,
} from '@/services/roll/editMeals';
import { saveReadyMeals } from '@/services/roll/finish';
import { createFakeFoodIdentifier } from '../../dev/fakes/foodIdentifier';
import {
  createFakePlaceSearch,
  FIXED_VENUES,
} from '../../dev/fakes/placeSearch';
import { LISBON, openTestCore } from '../support/core';
import { addRoll, fileCounts, north, shot, sizes } from './support';

const LUNCH = ['13:00', '13:10', '13:20'].map(clock => shot(clock, LISBON));
const DINNER = shot('20:00', north(2000));

async function review(photos, overrides) {
  const core = await openTestCore({
    foodIdentifier: createFakeFoodIdentifier('fixed'),
    ...overrides,
  });
  const { meals } = await addRoll(core, photos);
  return {
    core,
    meals,
    now: () => rollMeals(core.journal),
    set: ({ id }, fields) =>
      changeMeal(core, id, meal => ({ ...meal, ...fields })),
    type: ({ id }, dish) =>
      changeMeal(core, id, meal =>
        withDish(meal, 'user', { dish, kcal: null }),
      ),
    suggest: meal => suggestDish(core, meal.id, meal.photos[0].id),
  };
}

describe('dish suggestions', () => {
  test.each([
    ['fixed', 'Burger', '540'],
    ['unsure', '', ''],
    ['failing', '', ''],
  ])('a %s model gives "%s"', async (mode, dishName, calories) => {
    const { meals, now, suggest } = await review(LUNCH, {
      foodIdentifier: createFakeFoodIdentifier(mode),
    });
    await suggest(meals[0]);
    expect(await now()).toMatchObject([
      { dishName, calories, dishSetBy: 'photo' },
    ]);
  });

  test('a late one yields to typing or a new cover, and holds up neither', async () => {
    let answer;
    const guess = new Promise(resolve => (answer = resolve));
    const { core, meals, now, suggest, type } = await review(
      [...LUNCH, DINNER],
      {
        foodIdentifier: { identify: () => guess },
      },
    );
    const asked = meals.map(suggest);
    await changeMeal(core, meals[0].id, meal =>
      withPhotos(meal, [...meal.photos].reverse()),
    );
    await type(meals[1], 'Caldo');
    answer({ dish: 'Burger', confidence: 0.9, kcal: 540 });
    await Promise.all(asked);
    expect(await now()).toMatchObject([
      { dishName: '', dishSetBy: 'default' },
      { dishName: 'Caldo', calories: '' },
    ]);
  });
});

describe('splitting', () => {
  test('each part has its own time and the table’s place, and saves to one pin', async () => {
    const {
      core,
      meals: [meal],
      now,
      set,
      type,
    } = await review(LUNCH);
    await set(meal, {
      rating: 5,
      place: pinChoice(LISBON, 'Stall'),
      placeSetBy: 'user',
    });
    await type(meal, 'Soup');
    await splitMeal(
      core,
      meal.id,
      meal.photos.slice(1).map(photo => [photo.id]),
    );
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
      await saveReadyMeals(core);
    }
    const { place } = await findEntry(core.journal, meal.id);
    expect(place).toMatchObject({ name: 'Stall', entryCount: 3 });
  });

  test('a part from next door gets its own place', async () => {
    const {
      core,
      meals: [meal],
      now,
    } = await review([...LUNCH, shot('13:40', FIXED_VENUES[1])], {
      placeSearch: createFakePlaceSearch('fixed'),
    });
    await splitMeal(core, meal.id, [[meal.photos[3].id]]);
    expect((await now()).map(part => part.place.name)).toEqual([
      '',
      'Café da Esquina',
    ]);
  });

  test('a suggestion does not stay behind when its photo leaves', async () => {
    const {
      core,
      meals: [meal],
      now,
      suggest,
    } = await review(LUNCH);
    await suggest(meal);
    await splitMeal(core, meal.id, [[meal.photos[0].id]], { skipped: true });
    expect(await now()).toMatchObject([
      { skipped: true },
      { id: meal.id, skipped: false, dishName: '', dishSetBy: 'default' },
    ]);
  });
});

describe('joining', () => {
  test('keeps every photo and whatever the user set', async () => {
    const {
      core,
      meals: [first, second],
      now,
      set,
      type,
    } = await review([...LUNCH, DINNER]);
    const place = pinChoice(LISBON, 'Stall');
    await type(first, 'Fish');
    await type(second, 'chips');
    await set(second, { rating: 3, place, placeSetBy: 'user' });
    await joinMeals(core, first.id, second.id);
    expect(await now()).toMatchObject([
      {
        dishName: 'Fish and chips',
        rating: 3,
        place,
        time: first.time,
        photos: [...first.photos, ...second.photos],
      },
    ]);
  });

  test('past ten photos is refused with the limit named', async () => {
    const { core, meals, now } = await review(
      Array.from({ length: 11 }, (_, n) => shot(`13:${10 + n}`)),
    );
    await expect(joinMeals(core, meals[0].id, meals[1].id)).rejects.toThrow(
      'up to 10 photos',
    );
    expect(sizes(await now())).toEqual([6, 5]);
  });
});

describe('saving', () => {
  test('saves what is complete once, drops what is skipped and keeps the rest', async () => {
    const { core, meals, now, set, suggest } = await review([
      ...LUNCH,
      DINNER,
      {},
    ]);
    const [lunch, dinner] = meals;
    for (const meal of meals) {
      await suggest(meal);
      await set(meal, { rating: 4, skipped: meal === dinner });
    }
    expect(
      await Promise.all([saveReadyMeals(core), saveReadyMeals(core)]),
    ).toEqual([
      { saved: 1, finished: false },
      { saved: 0, finished: false },
    ]);
    expect(await findEntry(core.journal, lunch.id)).toMatchObject({
      dishName: 'Burger',
      rating: 4,
      caloriesEstimate: 540,
      caloriesSource: 'suggested',
      eatenAt: Date.UTC(2026, 2, 1, 13),
      photos: lunch.photos.map(({ id }) => ({ id })),
    });
    expect((await now()).map(needsNote)).toEqual([
      'Still needs a place and a date.',
    ]);
    expect((await fileCounts(core)).photos).toBe(4);
  });

  test('two visits to an unlisted spot make one place', async () => {
    const { core, meals, set } = await review([
      shot('08:00', north(12)),
      ...LUNCH,
      DINNER,
    ]);
    for (const meal of meals) {
      await set(meal, { dishName: 'Toast', rating: 3 });
    }
    expect(await saveReadyMeals(core)).toEqual({ saved: 3, finished: true });
    expect(
      await core.journal.column('SELECT entryCount FROM places ORDER BY lat'),
    ).toEqual([2, 1]);
  });

  test('a skipped photo can be picked again', async () => {
    const { core, meals, set } = await review([DINNER]);
    await set(meals[0], { skipped: true });
    expect(await addRoll(core, [DINNER])).toMatchObject({
      meals: [{ skipped: false }],
      tally: { added: 1 },
    });
  });
});
