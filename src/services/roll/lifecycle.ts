import { removeDraft } from '@/db/editor/drafts';
import { removeLooks } from '@/db/food/looks';
import { readRoll, rollDishes } from '@/db/roll/dishes';
import { rollTagNames, setRollTagNames } from '@/db/roll/tags';
import { addPicks, forgetPicks, picksWith } from '@/db/roll/picks';
import {
  dishesToSave,
  hasUnseenCalories,
  withoutCalories,
} from '@/rules/roll/dishes';
import { withPinId } from '@/rules/roll/places';
import { leftOutReport } from '@/rules/roll/wording';
import { preferencesAtom } from '@/store/atoms/preferences';
import { reviewQueueAtom } from '@/store/atoms/roll';
import type { EntryForm } from '@/types/drafts';
import type { Job } from '@/types/job';
import type { RollDish } from '@/types/roll';
import type { Core } from '../core';
import { saveForm } from '../editor/drafts';
import { removeUnusedPhotos } from '../photos/sweep';
import { leaveOut, pickUri, removePicked, stopPicks } from './picks';

/** The report of the last pick goes too, since the user has moved on from it. */
const discardDishes = (core: Core, which: (dish: RollDish) => boolean) =>
  core.store.get(reviewQueueAtom)(async () => {
    const dishes = (await rollDishes(core.journal)).filter(which);
    const photoIds = dishes.flatMap(dish => dish.photos.map(({ id }) => id));
    await core.journal.write(async writer => {
      for (const dish of dishes) {
        await removeDraft(writer, dish.id);
      }
      await removeLooks(writer, photoIds);
      await forgetPicks(writer);
    });
    await removeUnusedPhotos(core, photoIds);
  });

const discardSkipped = (core: Core) =>
  discardDishes(core, dish => dish.skipped);

/** Notes what was picked before any of it is read, so that the work outlives the app. */
export async function queuePicks(core: Core, uris: readonly string[]) {
  const files = uris.map(uri => uri.replace(pickUri(core, ''), ''));
  try {
    // Otherwise a skipped photo that is picked again would count as known.
    await discardSkipped(core);
    await core.journal.write(writer => addPicks(writer, files));
  } catch (error) {
    await removePicked(core, files);
    throw error;
  }
}

/** Removes all that is left of the roll: its dishes, its tags and the photos set aside. */
export async function discardRoll(core: Core) {
  await stopPicks(core);
  const aside = await picksWith(core.journal, 'aside');
  await leaveOut(core, aside, 'cancelled', 'aside');
  await core.journal.write(writer => setRollTagNames(writer, []));
  await discardDishes(core, () => true);
}

function formToSave(core: Core, dish: RollDish, tagNames: string[]): EntryForm {
  const { hideCalories } = core.store.get(preferencesAtom);
  return {
    ...(hideCalories || hasUnseenCalories(dish) ? withoutCalories(dish) : dish),
    place: dish.place && withPinId(dish.place),
    tagNames,
  };
}

/**
 * Saves every complete dish, and with the last of them drops the skipped ones. Each save is one
 * transaction, so after a failure a dish is either an entry or still in the roll.
 */
export async function saveReadyDishes(core: Core, job: Job = {}) {
  await core.journal.write(forgetPicks);
  const saved = await core.store.get(reviewQueueAtom)(async () => {
    const roll = await readRoll(core.journal);
    const ready = dishesToSave(roll, core.device.clock.now());
    for (const [done, dish] of ready.entries()) {
      job.onProgress?.(done / ready.length);
      const tagNames = await rollTagNames(core.journal);
      await saveForm(core, formToSave(core, dish, tagNames));
      if (!done && tagNames.length) {
        // The first entry has made the new tags, which the rest can now follow.
        await core.journal.write(writer => setRollTagNames(writer, tagNames));
      }
    }
    return ready.length;
  });
  const { dishes, tally } = await readRoll(core.journal);
  const finished =
    dishes.every(dish => dish.skipped) &&
    !tally.waiting &&
    !leftOutReport(tally);
  if (finished) {
    await discardRoll(core);
  }
  return { saved, finished };
}
