import { countWithTheirEntries } from '@/db/archive/archive';
import { registerPhotoFiles } from '@/db/photos/photos';
import type { Writer } from '@/db/writer';
import type { DeletedKind } from '@/rules/archive/bringBack';
import { subjectIdOf } from '@/rules/archive/references';
import type { RestoreOutcome } from '@/types/archive';
import type { Job } from '@/types/job';
import type { AnyRecord } from '@/types/records';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import { mergeRecords } from '../sync/merge';
import { recordsOfPage } from './backupPages';
import { createDeletionSieve } from './deletedSince';
import { checkpoint } from './job';
import { type Backup, closeBackup } from './openBackup';
import {
  movePhotoIn,
  photosOnDevice,
  preparePhotos,
  takePhotosOut,
} from './restorePhotos';

interface RestoreOptions extends Job {
  bringBack?: readonly DeletedKind[];
}

const idsOf = (type: string, records: readonly AnyRecord[]) =>
  records.filter(record => record.type === type).map(record => record.id);

async function mergeAndQueue(
  writer: Writer,
  records: AnyRecord[],
  places?: AnyRecord[],
) {
  const { stored } = await mergeRecords(writer, records, places);
  await writer.queue(subjectIdOf, stored);
  await writer.refreshViews();
  return stored;
}

/**
 * Merges a backup a page at a time, and closes it. That is one transaction, so a
 * failure, or cancelling, leaves the journal as it was.
 */
export async function restoreBackup(
  core: Core,
  backup: Backup,
  { bringBack = [], ...job }: RestoreOptions = {},
): Promise<RestoreOutcome> {
  const { journal, device } = core;
  const moved: string[] = [];
  try {
    const onDevice = await photosOnDevice(journal, device);
    const prepared = await preparePhotos(device, backup, onDevice, job);
    return await journal.write(async writer => {
      const sieve = createDeletionSieve(writer, writer.now, bringBack);
      const outcome = { entries: 0, photos: 0 };
      for (const [index, uri] of backup.pages.entries()) {
        const report = () =>
          checkpoint(job, 'saving', index / backup.pages.length);
        report();
        const page = await recordsOfPage(device.files, uri);
        const { records, places } = await sieve.sift(page);
        const stored = await mergeAndQueue(writer, records, places);

        const photos = idsOf('photo', records).filter(id => prepared.has(id));
        for (const id of photos) {
          report();
          moved.push(id);
          await movePhotoIn(device, id, prepared.get(id));
        }
        await registerPhotoFiles(writer, photos);
        outcome.entries += idsOf('entry', stored).length;
        outcome.photos +=
          photos.length +
          idsOf('photo', stored).filter(id => onDevice.has(id)).length;
        await countWithTheirEntries(writer, stored);
      }
      await mergeAndQueue(writer, sieve.finish());
      checkpoint(job, 'saving', 1);
      const photosUnreadable = moved.filter(id => !prepared.get(id)).length;
      return { ...outcome, photosUnreadable };
    });
  } catch (error) {
    // Whatever this cannot remove, the sweep after a later launch does.
    await takePhotosOut(core, moved).catch(logged('restore.takeOut'));
    throw error;
  } finally {
    await closeBackup(device);
  }
}
