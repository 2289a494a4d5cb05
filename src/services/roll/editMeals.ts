import { MINUTE } from '@/constants/time';
import { removeDraft } from '@/db/drafts';
import { findMeal, putMeal } from '@/db/roll';
import { isConfident } from '@/rules/food/foodGuess';
import {
  asPartOf,
  joined,
  TOO_MANY_TO_JOIN,
  withDish,
} from '@/rules/roll/meals';
import { reviewQueueAtom } from '@/store/atoms/roll';
import type { RollMeal } from '@/types/roll';
import { withTimeout } from '@/utils/async';
import { ExplainedError } from '@/utils/errors';
import type { Core } from '../core';
import { photoUri } from '../photos/photoFiles';
import { draftMeal } from './draftMeal';

/** Works on the meal as it is now stored. One that has gone is left alone. */
const withMeal = (
  core: Core,
  id: string,
  work: (meal: RollMeal) => Promise<void>,
) =>
  core.store.get(reviewQueueAtom)(async () => {
    const meal = await findMeal(core.journal, id);
    if (meal) {
      await work(meal);
    }
  });

export const changeMeal = (
  core: Core,
  id: string,
  change: (meal: RollMeal) => RollMeal,
) =>
  withMeal(core, id, meal =>
    core.journal.write(writer => putMeal(writer, change(meal))),
  );

/** Names the dish from its cover, unless the name or the cover has changed in the meantime. */
export async function suggestDish(core: Core, id: string, coverId: string) {
  const guess = await withTimeout(
    core.device.foodIdentifier.identify(photoUri(core.device, coverId)),
    MINUTE,
  ).catch(() => null);
  const suggestion = guess && isConfident(guess) ? guess : undefined;
  await changeMeal(core, id, meal =>
    meal.dishSetBy === 'default' && meal.photos[0]?.id === coverId
      ? withDish(meal, 'photo', suggestion)
      : meal,
  );
}

/** Moves each list of photos into a meal of its own. */
export const splitMeal = (
  core: Core,
  id: string,
  photoIds: string[][],
  { skipped = false } = {},
) =>
  withMeal(core, id, async whole => {
    const staying = whole.photos.filter(
      photo => !photoIds.flat().includes(photo.id),
    );
    const leaving = photoIds.map(ids =>
      whole.photos.filter(photo => ids.includes(photo.id)),
    );
    const parts: RollMeal[] = [];
    for (const photos of [staying, ...leaving].filter(part => part.length)) {
      const fresh = await draftMeal(core, photos, parts);
      parts.push({
        ...asPartOf(whole, parts.length ? fresh : { ...fresh, id }),
        skipped: skipped && photos !== staying,
      });
    }
    await core.journal.write(async writer => {
      for (const part of parts) {
        await putMeal(writer, part);
      }
    });
  });

export const joinMeals = (core: Core, firstId: string, secondId: string) =>
  withMeal(core, firstId, first =>
    core.journal.write(async writer => {
      const second = await findMeal(writer, secondId);
      const meal = second ? joined(first, second) : first;
      if (!meal) {
        throw new ExplainedError(TOO_MANY_TO_JOIN);
      }
      await removeDraft(writer, secondId);
      await putMeal(writer, meal);
    }),
  );
