import { MAX_ROLL_PHOTOS } from '@/constants/roll';
import {
  draftFingerprints,
  journalHasPhoto,
  putMeal,
  settlePicks,
  rollMeals,
  waitingPicks,
} from '@/db/roll';
import { groupIntoMeals } from '@/rules/roll/grouping';
import { preparingQueueAtom } from '@/store/atoms/roll';
import type { PhotoOrigin } from '@/types/drafts';
import type { RollMeal, RollPhoto } from '@/types/roll';
import { letScreenUpdate } from '@/utils/async';
import type { Core } from '../core';
import { removeUnusedPhotos } from '../photos/sweep';
import { nullIfUnreadable, readOrigin, storeOriginal } from '../photos/takeIn';
import { draftMeal } from './draftMeal';
import { leaveOut, pickUri, removePicked } from './picks';

type Original = PhotoOrigin & { file: string };

/** The waiting photos that are new. It reads their EXIF and decodes none. */
async function surveyPicks(core: Core): Promise<Original[]> {
  const { journal, device } = core;
  const seen = new Set(await draftFingerprints(journal));
  const originals: Original[] = [];
  const known: string[] = [];
  const unreadable: string[] = [];
  const surplus: string[] = [];
  for (const file of await waitingPicks(journal)) {
    if (originals.length === MAX_ROLL_PHOTOS) {
      surplus.push(file);
      continue;
    }
    const origin = await readOrigin(device, pickUri(core, file)).catch(
      nullIfUnreadable,
    );
    if (!origin) {
      unreadable.push(file);
    } else if (
      seen.has(origin.fingerprint) ||
      (await journalHasPhoto(journal, origin.fingerprint))
    ) {
      known.push(file);
    } else {
      seen.add(origin.fingerprint);
      originals.push({ ...origin, file });
    }
    await letScreenUpdate();
  }
  await leaveOut(core, surplus, 'surplus');
  await leaveOut(core, known, 'known');
  await leaveOut(core, unreadable, 'unreadable');
  return originals;
}

/** False when the picks are no longer waiting, because the user cancelled or erased the device. */
const commitMeal = ({ journal }: Core, meal: RollMeal, files: string[]) =>
  journal.write(async writer => {
    const wanted = (await settlePicks(writer, files, 'added')).length > 0;
    if (wanted) {
      await putMeal(writer, meal);
    }
    return wanted;
  });

/** The originals stay until their meal is stored, so an interrupted one is simply made again. */
async function addMeal(core: Core, originals: Original[], meals: RollMeal[]) {
  const stored = new Map<string, RollPhoto>();
  let added = false;
  try {
    for (const { file, ...origin } of originals) {
      const photo = await storeOriginal(
        core.device,
        pickUri(core, file),
        origin,
      ).catch(nullIfUnreadable);
      if (photo) {
        stored.set(file, { ...origin, ...photo });
      } else {
        await leaveOut(core, [file], 'unreadable');
      }
    }
    const meal = await draftMeal(core, [...stored.values()], meals);
    added = await commitMeal(core, meal, [...stored.keys()]);
    return added ? meal : null;
  } finally {
    await (added
      ? removePicked(core, [...stored.keys()])
      : removeUnusedPhotos(
          core,
          [...stored.values()].map(photo => photo.id),
        ));
  }
}

/**
 * Turns the waiting photos into meals, each ready to review as soon as it is made. One photo
 * is decoded at a time. After a failure, such as a full disk, another call carries on.
 */
export const prepareMeals = (core: Core): Promise<void> =>
  core.store.get(preparingQueueAtom)(async () => {
    const groups = groupIntoMeals(await surveyPicks(core));
    const lastFile = groups.at(-1)?.at(-1)?.file ?? '';
    const meals = await rollMeals(core.journal);
    for (const originals of groups) {
      const meal = await addMeal(core, originals, meals);
      if (meal) {
        meals.push(meal);
      } else if (!(await waitingPicks(core.journal)).includes(lastFile)) {
        return;
      }
    }
  });
