import { coverOfEntry, putLook, unstudiedEntryIds } from '@/db/food/looks';
import { unusedPhotoIds } from '@/db/photos/photoUse';
import { readRecord } from '@/db/records';
import type { Sql } from '@/db/sql';
import { isConfident } from '@/rules/food/foodGuess';
import { FOOD_FROM } from '@/rules/food/likeness';
import type { PhotoStudy } from '@/types/food';
import type { Job } from '@/types/job';
import { stopIfCancelled, unlessCancelled } from '@/utils/async';
import { ExplainedError } from '@/utils/errors';
import { logged } from '@/utils/log';
import { grouped } from '@/utils/text';
import type { Core } from '../core';
import { familyOfDish } from '../families/correctFamily';
import { studyPhoto } from './guessDish';

/** So many failures with no success are the model's, not the photos'. */
const HOPELESS_AFTER = 20;

/** Does nothing for a photo that was discarded or erased while the model looked. */
export async function keepStudy(db: Sql, photoId: string, study: PhotoStudy) {
  if (!(await unusedPhotoIds(db, [photoId])).length) {
    await putLook(db, photoId, {
      look: study.look,
      showsFood: study.foodShare >= FOOD_FROM.loggedAsDish,
      sureDish: study.guesses.find(isConfident)?.dish ?? null,
    });
  }
}

/** The family counts only where the entry's name gives none, so only there is it worth syncing. */
async function supplyFamily({ journal }: Core, entryId: string) {
  const wanted = async (db: Sql) => {
    const entry = await readRecord(db, 'entry', entryId);
    const cover = await coverOfEntry(db, entryId);
    if (!entry || entry.deleted || (cover && !cover.look)) {
      return null;
    }
    const photoFamily = await familyOfDish(cover?.sureDish ?? '');
    const needed = !photoFamily || !(await familyOfDish(entry.dishName));
    return needed && photoFamily !== entry.photoFamily
      ? { ...entry, photoFamily }
      : null;
  };
  if (await wanted(journal)) {
    await journal.write(async writer => {
      const entry = await wanted(writer);
      await writer.make(entryId, entry ? [entry] : []);
    });
  }
}

/** Studies an entry's first photo, unless that is done. Says whether the photo is now known. */
export async function learnFromEntry(core: Core, entryId: string) {
  if (!core.device.foodIdentifier.study) {
    return false;
  }
  const cover = await coverOfEntry(core.journal, entryId);
  const study =
    cover?.localUri && !cover.look && (await studyPhoto(core, cover.photoId));
  if (study) {
    await core.journal.write(writer => keepStudy(writer, cover.photoId, study));
  }
  await supplyFamily(core, entryId);
  return !!(study || cover?.look);
}

/** Studies the photos that came by sync, from a backup or from an earlier release. Stopping keeps what is done. */
export async function learnFromOlderPhotos(core: Core, job: Job) {
  const ids = await unstudiedEntryIds(core.journal);
  let learnt = 0;
  for (const [done, id] of ids.entries()) {
    job.onProgress?.(
      done / ids.length,
      `Looking at photo ${grouped(done + 1)} of ${grouped(ids.length)}`,
    );
    stopIfCancelled(job.signal);
    const learning = learnFromEntry(core, id).catch(
      logged('food.learn', false),
    );
    learnt += Number(await unlessCancelled(learning, job.signal));
    if (!learnt && done + 1 === Math.min(HOPELESS_AFTER, ids.length)) {
      throw new ExplainedError('Identify could not look at your photos.');
    }
  }
  return { learnt, failed: ids.length - learnt };
}
