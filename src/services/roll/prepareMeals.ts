import { MAX_ROLL_PHOTOS } from '@/constants/roll';
import { countRollPhotos } from '@/db/roll/dishes';
import {
  findWaitingPick,
  journalHasPhoto,
  notePickTimes,
  picksWith,
  pickTally,
  setPickAside,
  unsavedFingerprints,
} from '@/db/roll/picks';
import { FOOD_FROM } from '@/rules/food/likeness';
import { oldestFirst } from '@/rules/roll/grouping';
import { preparingQueueAtom } from '@/store/atoms/roll';
import type { PhotoOrigin } from '@/types/drafts';
import { letScreenUpdate, withTimeout } from '@/utils/async';
import { logged } from '@/utils/log';
import { createPace } from '@/utils/pace';
import type { Core } from '../core';
import { MODEL_PATIENCE } from '../food/guessDish';
import { shrinkToThumbnail } from '../photos/photoFiles';
import { removeUnusedPhotos } from '../photos/sweep';
import { nullIfUnreadable, readOrigin, storeOriginal } from '../photos/takeIn';
import { leaveOut, pickUri, previewUri, removePicked } from './picks';
import { seatPhoto } from './seatPhoto';

type Original = PhotoOrigin & { file: string };

/** The waiting photos that are new, and that the roll has room for. It reads their tags and decodes none. */
async function surveyPicks(core: Core): Promise<Original[]> {
  const { journal, device } = core;
  const waiting = await picksWith(journal, 'waiting');
  const seen = new Set(await unsavedFingerprints(journal));
  const { aside = 0 } = await pickTally(journal);
  const room = MAX_ROLL_PHOTOS - aside - (await countRollPhotos(journal));
  const pace = createPace({});
  const originals: Original[] = [];
  const known: string[] = [];
  const unreadable: string[] = [];
  const surplus: string[] = [];
  for (const file of waiting) {
    if (originals.length >= room) {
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
    await pace(originals.length / waiting.length);
  }
  await notePickTimes(journal, originals);
  await leaveOut(core, surplus, 'surplus');
  await leaveOut(core, known, 'known');
  await leaveOut(core, unreadable, 'unreadable');
  return originals;
}

const answerOf = async <T>(asked: Promise<T> | undefined) =>
  asked
    ? withTimeout(asked, MODEL_PATIENCE).catch(logged('roll.study', null))
    : null;

/** A glance turns away most views cheaply. A picture that the model cannot judge is kept. */
async function sift({ device }: Core, uri: string, isFood: boolean) {
  const model = device.foodIdentifier;
  const glance = isFood ? null : await answerOf(model.glance?.(uri));
  if (glance !== null && glance < FOOD_FROM.glance) {
    return null;
  }
  const study = await answerOf(model.study?.(uri));
  return isFood || !study || study.foodShare >= FOOD_FROM.closeLook
    ? { study }
    : null;
}

/** The original stays until its dish is stored, so an interrupted photo is simply done again. */
async function preparePick(core: Core, { file, ...origin }: Original) {
  const { device, journal } = core;
  const pick = await findWaitingPick(journal, file);
  if (!pick) {
    return;
  }
  const [original, preview] = [pickUri(core, file), previewUri(core, file)];
  if (
    !(await shrinkToThumbnail(device, original, preview).catch(
      nullIfUnreadable,
    ))
  ) {
    return leaveOut(core, [file], 'unreadable');
  }
  const food = await sift(core, preview, !!pick.broughtBack);
  if (!food) {
    const held = await journal.write(db =>
      setPickAside(db, file, origin.fingerprint),
    );
    return removePicked(core, held ? [] : [file]);
  }
  const photo = await storeOriginal(device, original, origin, preview).catch(
    nullIfUnreadable,
  );
  if (!photo) {
    return leaveOut(core, [file], 'unreadable');
  }
  let seated = false;
  try {
    seated = await seatPhoto(core, file, { ...origin, ...photo }, food.study);
    await removePicked(core, [file]);
  } finally {
    if (!seated) {
      await removeUnusedPhotos(core, [photo.id]);
    }
  }
}

/**
 * Sorts the waiting photos, oldest first and one at a time, so that the first meals can be reviewed
 * while the rest are read. After a failure, such as a full disk, another call carries on.
 */
export const prepareMeals = (core: Core): Promise<void> =>
  core.store.get(preparingQueueAtom)(async () => {
    for (const original of oldestFirst(await surveyPicks(core))) {
      await preparePick(core, original);
      await letScreenUpdate();
    }
  });
