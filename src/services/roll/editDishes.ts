import { NEXT_DOOR_METRES } from '@/constants/roll';
import { removeDraft } from '@/db/editor/drafts';
import { dishesOfMeal, findRollDish, putDishes } from '@/db/roll/dishes';
import { metresBetween } from '@/rules/geo';
import { seatedWith, withGuess, withPhotos } from '@/rules/roll/dishes';
import { centralPosition, mealOfShot, mealsOf } from '@/rules/roll/grouping';
import { fitInOneEntry, joined, TOO_MANY_TO_JOIN } from '@/rules/roll/joining';
import { isOnePlace } from '@/rules/roll/places';
import { reviewQueueAtom } from '@/store/atoms/roll';
import type { Rating } from '@/types/records';
import type { RollDish, RollPhoto } from '@/types/roll';
import { ExplainedError } from '@/utils/errors';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import { guessDish } from '../food/guessDish';
import { newDish, placeAt } from './seatPhoto';

/** Works on the dish as it is now stored. One that has gone is left alone. */
const withDish = <T>(
  core: Core,
  id: string,
  work: (dish: RollDish) => Promise<T>,
) =>
  core.store.get(reviewQueueAtom)(async () => {
    const dish = await findRollDish(core.journal, id);
    return dish && work(dish);
  });

const store = (core: Core, dishes: RollDish[]) =>
  core.journal.write(writer => putDishes(writer, dishes));

const changeDishes = (
  core: Core,
  ids: Iterable<string>,
  change: (dish: RollDish) => RollDish,
) =>
  core.store.get(reviewQueueAtom)(() =>
    core.journal.write(async writer => {
      for (const id of ids) {
        const dish = await findRollDish(writer, id);
        await putDishes(writer, dish ? [change(dish)] : []);
      }
    }),
  );

export const changeDish = (
  core: Core,
  id: string,
  change: (dish: RollDish) => RollDish,
) => changeDishes(core, [id], change);

export const rateDishes = (
  core: Core,
  ratings: ReadonlyMap<string, Rating | null>,
) =>
  changeDishes(core, ratings.keys(), dish => ({
    ...dish,
    rating: ratings.get(dish.id) ?? null,
  }));

/** Notes the estimate that each of these dishes had on screen. */
export const noteCaloriesSeen = (core: Core, seen: Record<string, string>) =>
  changeDishes(core, Object.keys(seen), dish => ({
    ...dish,
    seenCalories: seen[dish.id] ?? '',
  }));

/** Names the dish from its cover, unless the name or the cover has changed in the meantime. */
export async function suggestDish(core: Core, { id, photos, place }: RollDish) {
  const coverId = photos[0]?.id ?? '';
  const guess = await guessDish(core, coverId, place?.placeId ?? null).catch(
    logged('roll.suggest', null),
  );
  await changeDish(core, id, dish =>
    dish.photos[0]?.id === coverId ? withGuess(dish, guess) : dish,
  );
}

/**
 * Photos that leave a dish stay in its meal. They get a meal of their own only if they were
 * joined to it from another, or were taken in a venue next door and the user has chosen no place.
 */
async function partOf(core: Core, rest: RollDish, photos: RollPhoto[]) {
  const part = newDish(core, photos);
  const [from, spot] = [rest.photos, photos].map(centralPosition);
  const sameSitting =
    part.timeSetBy === 'default' ||
    photos.some(photo => mealOfShot(mealsOf([rest]), photo));
  const nextDoor = from && spot && metresBetween(from, spot) > NEXT_DOOR_METRES;
  const corrected = rest.placeSetBy === 'user';
  const place =
    spot && (nextDoor || !sameSitting) && (await placeAt(core, spot, null));
  const own: RollDish = place ? { ...part, place, placeSetBy: 'photo' } : part;
  const seated = seatedWith(rest, part);
  if (!sameSitting) {
    return corrected && !nextDoor ? { ...seated, mealId: part.mealId } : own;
  }
  const elsewhere =
    place && place.name && rest.place && !isOnePlace(place, rest.place);
  return elsewhere && !corrected
    ? { ...own, time: seated.time, timeSetBy: seated.timeSetBy }
    : seated;
}

/** Moves each list of photos into a dish of its own. What stays keeps its name, rating and place. */
export const splitDish = (
  core: Core,
  id: string,
  photoIds: string[][],
  { skipped = false } = {},
) =>
  withDish(core, id, async whole => {
    const staying = whole.photos.filter(
      photo => !photoIds.flat().includes(photo.id),
    );
    if (!staying.length) {
      return store(core, [{ ...whole, skipped }]);
    }
    const { time } = seatedWith(whole, newDish(core, staying));
    const rest = { ...withPhotos(whole, staying), time };
    const parts = [rest];
    for (const ids of photoIds) {
      const photos = whole.photos.filter(photo => ids.includes(photo.id));
      if (photos.length) {
        parts.push({ ...(await partOf(core, rest, photos)), skipped });
      }
    }
    await store(core, parts);
  });

const photoIdsOf = (...dishes: RollDish[]) =>
  dishes
    .flatMap(dish => dish.photos.map(photo => photo.id))
    .sort()
    .join();

/** Each dish goes back to its meal, which may have been given another place since. */
async function undoJoin(core: Core, first: RollDish, second: RollDish) {
  const undone = await withDish(core, first.id, async current => {
    if (photoIdsOf(current) !== photoIdsOf(first, second)) {
      return false;
    }
    const dishes = [];
    for (const dish of [first, second]) {
      const meal = await dishesOfMeal(core.journal, dish.mealId);
      const { place, placeSetBy } = meal[0] ?? dish;
      dishes.push({ ...dish, place, placeSetBy });
    }
    await store(core, dishes);
    return true;
  });
  if (!undone) {
    throw new ExplainedError('That dish has been saved or split since.');
  }
}

/** Makes one dish of two, and gives the way to undo that. Null when either has gone. */
export const joinDishes = (
  core: Core,
  firstId: string,
  secondId: string,
  rating?: Rating,
) =>
  withDish(core, firstId, first =>
    core.journal.write(async writer => {
      const second = await findRollDish(writer, secondId);
      if (!second) {
        return null;
      }
      if (!fitInOneEntry(first, second)) {
        throw new ExplainedError(TOO_MANY_TO_JOIN);
      }
      await removeDraft(writer, secondId);
      await putDishes(writer, [
        { ...joined(first, second), ...(rating && { rating }) },
      ]);
      return () => undoJoin(core, first, second);
    }),
  );
