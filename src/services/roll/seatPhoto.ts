import { looksOfPhotos } from '@/db/food/looks';
import { dishesAround, placesOfOtherMeals, putDishes } from '@/db/roll/dishes';
import { settlePicks } from '@/db/roll/picks';
import type { Sql } from '@/db/sql';
import { mealTimeAt } from '@/rules/meals/mealTime';
import { isDroppedPin } from '@/rules/places/placeIdentity';
import { dishOfPhotos, seatedWith, withGuess } from '@/rules/roll/dishes';
import {
  centralPosition,
  dishOfShot,
  inZoneOfMeal,
  mealOfShot,
  mealsOf,
  photosOf,
} from '@/rules/roll/grouping';
import { isSameSpot } from '@/rules/places/samePlace';
import { reviewQueueAtom } from '@/store/atoms/roll';
import type { PhotoStudy } from '@/types/food';
import type { Point } from '@/types/geo';
import type { RollDish, RollPhoto } from '@/types/roll';
import type { Core } from '../core';
import { guessFromStudy } from '../food/guessDish';
import { keepStudy } from '../food/learning';
import { guessPlaceOfPhoto } from '../places/guessPlace';

/** A meal's first few fixes settle where it was. */
const PLACING_PHOTOS = 10;

/** A second visit to an unlisted spot gets the pin of the first. */
export async function placeAt(core: Core, spot: Point, mealId: string | null) {
  const guess = await guessPlaceOfPhoto(core, spot);
  const others = isDroppedPin(guess)
    ? await placesOfOtherMeals(core.journal, mealId)
    : [];
  return others.find(place => isSameSpot(place, spot)) ?? guess;
}

export function newDish({ device }: Core, photos: RollPhoto[]): RollDish {
  const { newId, clock } = device;
  return dishOfPhotos(
    { id: newId(), mealId: newId() },
    photos,
    mealTimeAt(clock.now(), clock.utcOffsetAt),
  );
}

/** The meal that a photo belongs to and the dish that it shows, where the roll has them. */
async function findSeat(db: Sql, photo: RollPhoto, study: PhotoStudy | null) {
  const around = await dishesAround(db, photo.time);
  const meals = mealsOf(around);
  const meal = mealOfShot(meals, photo);
  const candidates = photo.time ? (meal?.dishes ?? []) : around;
  const looks = await looksOfPhotos(
    db,
    candidates.flatMap(({ photos }) => photos.map(({ id }) => id)),
  );
  if (study) {
    looks.set(photo.id, study.look);
  }
  const dish = dishOfShot(candidates, photo, looks);
  return { dish, meal: meal ?? meals.find(({ id }) => id === dish?.mealId) };
}

/** Puts a stored photo into its dish and meal. False when its pick was stopped or erased meanwhile. */
export async function seatPhoto(
  core: Core,
  file: string,
  photo: RollPhoto,
  study: PhotoStudy | null,
): Promise<boolean> {
  const { journal, store } = core;
  // Looking for a place can be slow, so it comes before the user's taps are held up.
  const likely = mealOfShot(
    mealsOf(await dishesAround(journal, photo.time)),
    photo,
  );
  const located = photosOf(likely).filter(shot => shot.position);
  const spot =
    photo.position && located.length < PLACING_PHOTOS
      ? centralPosition([...located, photo])
      : null;
  const place =
    spot && spot !== centralPosition(located)
      ? await placeAt(core, spot, likely?.id ?? null)
      : null;
  const where =
    likely?.lead.placeSetBy === 'user' || !place ? likely?.lead.place : place;
  const guess =
    study && (await guessFromStudy(journal, study, where?.placeId ?? null));

  return store.get(reviewQueueAtom)(() =>
    journal.write(async writer => {
      if (!(await settlePicks(writer, [file], 'added')).length) {
        return false;
      }
      const { meal, dish } = await findSeat(writer, photo, study);
      const alone = newDish(core, [photo]);
      const named = guess ? withGuess(alone, guess) : alone;
      // The meal may have been saved since it was looked up.
      const host = meal ?? likely;
      const fresh = host ? seatedWith(host.lead, named) : named;
      const seated = dish
        ? { ...dish, photos: [...dish.photos, photo] }
        : fresh;
      const others = place ? (meal?.dishes ?? []).filter(o => o !== dish) : [];
      const shots = [...photosOf(meal), photo];
      await putDishes(
        writer,
        [...others, seated].map(one => ({
          ...one,
          ...(place &&
            one.placeSetBy !== 'user' && { place, placeSetBy: 'photo' }),
          ...(one.timeSetBy === 'photo' && {
            time: inZoneOfMeal(one.time, shots),
          }),
        })),
      );
      if (study) {
        await keepStudy(writer, photo.id, study);
      }
      return true;
    }),
  );
}
