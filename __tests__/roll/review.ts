import { rollDishes } from '@/db/roll/dishes';
import { pinChoice } from '@/rules/places/placeIdentity';
import { withTypedName } from '@/rules/roll/dishes';
import { needsNote } from '@/rules/roll/wording';
import { changeDish, splitDish } from '@/services/roll/editDishes';
import { saveReadyDishes } from '@/services/roll/lifecycle';
import { createFakeFoodIdentifier } from '../../dev/fakes/foodIdentifier';
import { LISBON, openTestCore } from '../support/core';
import { addRoll, north, shot } from './support';

export const LUNCH = ['13:00', '13:10', '13:20'].map(clock =>
  shot(clock, LISBON),
);
export const DINNER = shot('20:00', north(2000));
export const NEXT_DAY = { taken: '2026:03:02 20:00:00', position: north(2000) };
export const STALL = pinChoice(LISBON, 'Stall');

export async function review(photos, overrides) {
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
