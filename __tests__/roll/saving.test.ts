import { findEntry } from '@/db/entries';
import { readRoll } from '@/db/roll/dishes';
import { setRollTagNames } from '@/db/roll/tags';
import { changePlace } from '@/services/places/editPlace';
import { updatePreferences } from '@/services/preferences';
import { noteCaloriesSeen, suggestDish } from '@/services/roll/editDishes';
import { saveReadyDishes } from '@/services/roll/lifecycle';
import { changeTag, deleteTag } from '@/services/tags/editTags';
import { DINNER, LUNCH, NEXT_DAY, review } from './review';
import { addRoll, fileCounts, north, shot } from './support';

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
