import { removeDraft } from '@/db/drafts';
import { forgetPicks, readRoll, rollMeals } from '@/db/roll';
import { isReady, withPlaceId } from '@/rules/roll/meals';
import { leftOutReport } from '@/rules/roll/wording';
import { reviewQueueAtom } from '@/store/atoms/roll';
import type { RollMeal } from '@/types/roll';
import type { Core } from '../core';
import { saveForm } from '../entries/drafts';
import { removeUnusedPhotos } from '../photos/sweep';

/** The report of the last pick goes too, since the user has moved on from it. */
export const discardMeals = (core: Core, which: (meal: RollMeal) => boolean) =>
  core.store.get(reviewQueueAtom)(async () => {
    const meals = (await rollMeals(core.journal)).filter(which);
    await core.journal.write(async writer => {
      for (const meal of meals) {
        await removeDraft(writer, meal.id);
      }
      await forgetPicks(writer);
    });
    await removeUnusedPhotos(
      core,
      meals.flatMap(meal => meal.photos.map(photo => photo.id)),
    );
  });

export const discardSkipped = (core: Core) =>
  discardMeals(core, meal => meal.skipped);

/**
 * Saves every complete meal and drops the skipped ones. Each save is one
 * transaction, so after a failure a meal is either an entry or still in the roll.
 */
export async function saveReadyMeals(core: Core) {
  await discardSkipped(core);
  const saved = await core.store.get(reviewQueueAtom)(async () => {
    const ready = (await rollMeals(core.journal)).filter(isReady);
    for (const meal of ready) {
      await saveForm(core, withPlaceId(meal));
    }
    return ready.length;
  });
  const { meals, tally } = await readRoll(core.journal);
  const finished = !meals.length && !tally.waiting && !leftOutReport(tally);
  return { saved, finished };
}
