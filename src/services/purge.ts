import { KEEP_DELETED_DAYS } from '@/constants/limits';
import { DAY } from '@/constants/time';
import { saveDeviceState } from '@/db/deviceState';
import { strandedMeals } from '@/db/import/waitingMeals';
import { eraseDeleted, unusedPlaces } from '@/db/purge';
import { readSyncState } from '@/db/sync/state';
import { provenTime } from '@/rules/steadyTime';
import { preferencesAtom } from '@/store/atoms/preferences';
import type { Core } from './core';
import { removeUnusedPhotos } from './photos/sweep';

/**
 * Erases what this device has known to be deleted for 30 days, with its photo files, and
 * places unused for as long. The markers and their outbox rows stay, so a delete still travels.
 */
export async function purgeExpired(core: Core): Promise<void> {
  const { journal, store } = core;
  const photoIds = await journal.write(async writer => {
    const now = journal.steadyTime();
    await saveDeviceState(writer, 'clock', now);
    const cutoff = provenTime(now) - KEEP_DELETED_DAYS * DAY;

    // An unsent change to a place or tip may yet meet another device's entries or notes.
    const syncing =
      store.get(preferencesAtom).syncEnabled &&
      (await readSyncState(writer)).account !== null;
    const freed = await eraseDeleted(writer, cutoff, syncing);
    const unused = await unusedPlaces(writer, cutoff, syncing);
    // The lowest stamp that wins, so that a heart set elsewhere meanwhile beats it.
    const markers = [
      ...unused.map(place => ({ ...place, type: 'place' })),
      ...(await strandedMeals(writer)),
    ].map(({ type, id, updatedAt }) => ({
      type,
      id,
      updatedAt: updatedAt + 1,
      deleted: true,
    }));
    await writer.store(markers);
    await writer.queue(null, markers);
    return freed;
  });
  await removeUnusedPhotos(core, photoIds);
}
