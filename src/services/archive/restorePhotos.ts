import { registeredPhotoIds } from '@/db/archive/archive';
import type { Sql } from '@/db/sql';
import { photoFileName } from '@/rules/photos/photoFiles';
import type { Job } from '@/types/job';
import type { Device } from '@/types/platform';
import { chunked } from '@/utils/collections';
import { logError } from '@/utils/log';
import type { Core } from '../core';
import {
  makeThumbnail,
  photoUri,
  removePhotoFiles,
  thumbnailUri,
} from '../photos/photoFiles';
import { checkpoint, stageOf } from './job';
import { type Backup, unpack, unpackedUri } from './openBackup';
import { restoreFolder, throwKnownCause } from './workspace';

const THUMBNAILS_AT_ONCE = 4;

/** The device as if its photo folder were the one where restored photos wait. */
const waitingRoom = (device: Device) => ({
  images: device.images,
  files: { ...device.files, photoFolder: `${restoreFolder(device)}/ready` },
});

export async function photosOnDevice(db: Sql, { files }: Device) {
  const names = new Set(
    (await files.list(files.photoFolder)).map(file => file.name),
  );
  const registered = await registeredPhotoIds(db);
  return new Set(registered.filter(id => names.has(photoFileName(id))));
}

/**
 * Does the slow work in the cache, where failing costs nothing. Gives whether each photo that
 * the device lacks got a thumbnail: one that cannot be read is kept, so that it holds up no others.
 */
export async function preparePhotos(
  device: Device,
  { zip }: Backup,
  onDevice: ReadonlySet<string>,
  job: Job,
) {
  const prepared = new Map<string, boolean>();
  const photos = [...(zip?.photos ?? [])].filter(([id]) => !onDevice.has(id));
  if (zip && photos.length) {
    const entries = photos.map(([, entry]) => entry);
    await unpack(device, zip, entries, stageOf(job, 'unpacking'));
  }
  const waiting = waitingRoom(device);
  for (const group of chunked(photos, THUMBNAILS_AT_ONCE)) {
    checkpoint(job, 'preparing', prepared.size / photos.length);
    for (const [id, entry] of group) {
      await device.files.move(
        unpackedUri(device, entry),
        photoUri(waiting, id),
      );
    }
    const results = await Promise.allSettled(
      group.map(([id]) => makeThumbnail(waiting, id)),
    );
    for (const [index, [id]] of group.entries()) {
      const result = results[index];
      if (result?.status === 'rejected') {
        await throwKnownCause(device, result.reason);
        logError('restore.thumbnail', result.reason);
      }
      prepared.set(id, result?.status === 'fulfilled');
    }
  }
  return prepared;
}

export async function movePhotoIn(
  device: Device,
  id: string,
  hasThumbnail?: boolean,
) {
  const waiting = waitingRoom(device);
  for (const uriOf of hasThumbnail ? [photoUri, thumbnailUri] : [photoUri]) {
    await device.files.move(uriOf(waiting, id), uriOf(device, id));
  }
}

/** Asks the journal which to keep, since an error can also come after the commit. */
export async function takePhotosOut({ journal, device }: Core, ids: string[]) {
  const registered = new Set(
    ids.length ? await registeredPhotoIds(journal) : [],
  );
  for (const id of ids.filter(each => !registered.has(each))) {
    await removePhotoFiles(device, id);
  }
}
