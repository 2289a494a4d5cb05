import { removeDrafts } from '@/db/editor/drafts';
import { dishesDeletedAt, entryIdsDeletedOn } from '@/db/entries';
import { liveRecords, readRecords } from '@/db/records';
import type { Writer } from '@/db/writer';
import type { Job } from '@/types/job';
import { ExplainedError } from '@/utils/errors';
import { updateSyncState } from '@/db/sync/state';
import { itself, type Step, writeInBulk } from '../bulk';
import type { Core } from '../core';
import { reviveUndoneTags } from '../import/tags';
import { withPlacesBack } from '../places/ensurePlace';
import { renamePins } from '../places/renamePins';

/** Photos and tags come back too, since deleting only hid them. Gives how many entries did. */
async function bringBack(writer: Writer, ids: string[]): Promise<number> {
  const entries = await readRecords(writer, 'entry', ids);
  const whole = await withPlacesBack(writer, entries);
  await writer.save(itself, whole);
  await reviveUndoneTags(writer, whole.map(itself));
  const placeIds = whole.map(entry => entry.placeId);
  await renamePins(writer, await dishesDeletedAt(writer, placeIds));
  return whole.length;
}

export async function removeWithDrafts(
  writer: Writer,
  ids: string[],
): Promise<Step> {
  const entries = await liveRecords(writer, 'entry', 'id', ids);
  const gone = entries.map(itself);
  await writer.remove(itself, entries);
  await removeDrafts(writer, gone);
  await renamePins(writer, entries);
  return {
    changed: gone.length,
    undo: async later => (await bringBack(later, gone)) === gone.length,
  };
}

export async function deleteEntry({ journal }: Core, id: string) {
  await journal.write(writer => removeWithDrafts(writer, [id]));
}

export const deleteEntries = (core: Core, ids: string[], job: Job) =>
  writeInBulk(core, ids, job, removeWithDrafts);

/** Another device may have purged them from the cloud, so the next sync looks. */
const lookForPhotos = (writer: Writer) =>
  updateSyncState(writer, { photosCheckedAt: null });

export const restoreEntry = ({ journal }: Core, id: string) =>
  journal.write(async writer => {
    if (!(await bringBack(writer, [id]))) {
      throw new ExplainedError('That entry has been erased for good.');
    }
    await lookForPhotos(writer);
  });

/** Brings back the entries that were deleted on one occasion. */
export const restoreEntries = async (core: Core, occasion: string, job: Job) =>
  writeInBulk(
    core,
    await entryIdsDeletedOn(core.journal, occasion),
    job,
    async (writer, ids) => {
      await lookForPhotos(writer);
      return {
        changed: await bringBack(writer, ids),
        undo: async later => !!(await removeWithDrafts(later, ids)),
      };
    },
  );
