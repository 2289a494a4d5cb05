import { SAME_PLACE_METRES } from '@/constants/limits';
import { metresBetween } from '@/rules/geo';
import { mealTimeAt } from '@/rules/mealTime';
import { isDroppedPin } from '@/rules/placeIdentity';
import { centralPosition } from '@/rules/roll/grouping';
import { mealOfPhotos } from '@/rules/roll/meals';
import type { Point } from '@/types/geo';
import type { RollMeal, RollPhoto } from '@/types/roll';
import type { Core } from '../core';
import { guessPlaceOfPhoto } from '../places/guessPlace';

/** A second visit to an unlisted spot gets the pin of the first. */
async function placeAt(core: Core, spot: Point, others: readonly RollMeal[]) {
  const guess = await guessPlaceOfPhoto(core, spot);
  const earlier = isDroppedPin(guess)
    ? others.find(
        ({ place }) => place && metresBetween(place, spot) <= SAME_PLACE_METRES,
      )
    : null;
  return earlier?.place ?? guess;
}

/** The meal that these photos describe, not yet stored. */
export async function draftMeal(
  core: Core,
  photos: RollPhoto[],
  others: readonly RollMeal[],
): Promise<RollMeal> {
  const { newId, clock } = core.device;
  const spot = centralPosition(photos);
  return mealOfPhotos(
    newId(),
    photos,
    spot && (await placeAt(core, spot, others)),
    mealTimeAt(clock.now(), clock.utcOffsetAt),
  );
}
