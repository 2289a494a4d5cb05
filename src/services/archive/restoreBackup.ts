import { registeredPhotoIds } from '@/db/archive';
import { registerPhotoFiles } from '@/db/photos';
import type { Writer } from '@/db/writer';
import { subjectsAmong } from '@/rules/archive/references';
import type { RestoreOutcome } from '@/types/archive';
import type { Job } from '@/types/job';
import { withExistence } from '@/rules/records/edits';
import { editStamp } from '@/rules/records/stamps';
import type { Device } from '@/types/platform';
import type { AnyRecord } from '@/types/records';
import { chunked } from '@/utils/collections';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import {
  makeThumbnail,
  photoUri,
  removePhotoFiles,
  thumbnailUri,
} from '../photos/photoFiles';
import { mergeRecords } from '../sync/merge';
import { checkpoint, stageOf } from './job';
import { type Backup, unpack, unpackedUri } from './openBackup';
import { ofType, planRestore, RECORDS_PER_STEP } from './reviewBackup';
import { discard, restoreFolder, throwKnownCause } from './workspace';

const THUMBNAILS_AT_ONCE = 4;

/** The device as if its photo folder were the one where restored photos wait. */
const waitingRoom = (device: Device) => ({
  images: device.images,
  files: { ...device.files, photoFolder: `${restoreFolder(device)}/ready` },
});

/**
 * Does the slow work in the cache, where failing costs nothing. Gives whether each
 * photo got a thumbnail: one that cannot be read is kept, so that it holds up no others.
 */
async function preparePhotos(
  device: Device,
  { zip }: Backup,
  ids: string[],
  job: Job,
) {
  const prepared = new Map<string, boolean>();
  const photos = ids.flatMap(id => {
    const entry = zip?.photos.get(id);
    return entry ? { ...entry, id } : [];
  });
  if (zip && photos.length) {
    await unpack(device, zip, photos, stageOf(job, 'unpacking'));
  }
  const waiting = waitingRoom(device);
  for (const group of chunked(photos, THUMBNAILS_AT_ONCE)) {
    checkpoint(job, 'preparing', prepared.size / photos.length);
    for (const photo of group) {
      await device.files.move(
        unpackedUri(device, photo),
        photoUri(waiting, photo.id),
      );
    }
    const results = await Promise.allSettled(
      group.map(({ id }) => makeThumbnail(waiting, id)),
    );
    for (const [index, { id }] of group.entries()) {
      const result = results[index];
      if (result?.status === 'rejected') {
        await throwKnownCause(device, result.reason);
      }
      prepared.set(id, result?.status === 'fulfilled');
    }
  }
  return prepared;
}

async function moveIn(device: Device, id: string, hasThumbnail?: boolean) {
  const waiting = waitingRoom(device);
  for (const uriOf of hasThumbnail ? [photoUri, thumbnailUri] : [photoUri]) {
    await device.files.move(uriOf(waiting, id), uriOf(device, id));
  }
}

/** Asks the journal which to keep, since an error can also come after the commit. */
async function takeOutAgain({ journal, device }: Core, ids: string[]) {
  const registered = new Set(await registeredPhotoIds(journal));
  for (const id of ids.filter(each => !registered.has(each))) {
    await removePhotoFiles(device, id);
  }
}

async function mergeAndQueue(
  writer: Writer,
  records: AnyRecord[],
  onStep: (count: number) => void,
) {
  const places = new Map(
    ofType('place', records).map(place => [place.id, place]),
  );
  const others = records.filter(record => record.type !== 'place');
  const stored: AnyRecord[] = [];
  for (const step of chunked(
    [...places.values(), ...others],
    RECORDS_PER_STEP,
  )) {
    onStep(step.length);
    const copies = ofType('entry', step).flatMap(
      entry => places.get(entry.placeId) ?? [],
    );
    stored.push(...(await mergeRecords(writer, step, copies)).stored);
  }
  await writer.queue(subjectsAmong(stored), stored);
  return stored;
}

/** Merges a backup in one transaction: a failure, or cancelling, leaves the journal as it was. */
export async function restoreBackup(
  core: Core,
  backup: Backup,
  { bringBack = false, ...job }: Job & { bringBack?: boolean } = {},
): Promise<RestoreOutcome> {
  const { journal, device } = core;
  const moved: string[] = [];
  try {
    const { photosNeeded } = await planRestore(
      journal,
      device,
      backup,
      bringBack,
    );
    const prepared = await preparePhotos(device, backup, photosNeeded, job);
    return await journal.write(async writer => {
      // Sync may have changed the journal while the photos were prepared.
      const plan = await planRestore(writer, device, backup, bringBack);
      const photos = plan.photosNeeded.filter(id => prepared.has(id));
      const revived = (bringBack ? plan.deleted : []).map(entry =>
        withExistence(entry, false, editStamp(writer.now, entry)),
      );
      const records = [...plan.records, ...revived];
      let done = 0;
      const advance = (count: number) => {
        checkpoint(job, 'saving', done / (records.length + photos.length));
        done += count;
      };

      const stored = await mergeAndQueue(writer, records, advance);
      for (const id of photos) {
        advance(1);
        moved.push(id);
        await moveIn(device, id, prepared.get(id));
      }
      await registerPhotoFiles(writer, photos);
      return {
        entries: ofType('entry', stored).length,
        photos: photos.length,
        photosUnreadable: photos.filter(id => !prepared.get(id)).length,
      };
    });
  } catch (error) {
    // Whatever this cannot remove, the sweep after a later launch does.
    await takeOutAgain(core, moved).catch(logged('restore.takeOut'));
    throw error;
  } finally {
    await discard(device, restoreFolder(device));
  }
}
