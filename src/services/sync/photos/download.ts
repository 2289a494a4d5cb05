import { registerPhotoFiles } from '@/db/photos/photos';
import {
  type CloudPhoto,
  photosToFetch,
  setPhotoStates,
} from '@/db/sync/photoStates';
import { cloudPhotoName } from '@/rules/sync/fileNames';
import type { PhotoFiles } from '@/types/cloud';
import { isDiskFull } from '@/utils/errors';
import { logError } from '@/utils/log';
import type { Core } from '../../core';
import {
  makeThumbnail,
  photoUri,
  removePhotoFiles,
} from '../../photos/photoFiles';
import { cloudFiles } from '../runner';
import type { Transfers } from './transfers';

/** Only a whole file reaches the photo folder. One that a restore put there meanwhile stays. */
async function fetchFile(
  { device }: Core,
  from: PhotoFiles,
  { id, cloudAssetId }: CloudPhoto,
) {
  const { files } = device;
  const temporary = `${files.cacheFolder}/sync/${cloudPhotoName(id)}`;
  try {
    const arrived = await from.read(cloudAssetId, temporary);
    if (arrived && !(await files.stat(photoUri(device, id)))) {
      await files.move(temporary, photoUri(device, id));
    }
    return arrived;
  } finally {
    await files.remove(temporary);
  }
}

export async function fetchPhoto(
  core: Core,
  from: PhotoFiles,
  photo: CloudPhoto,
): Promise<'arrived' | 'absent' | 'damaged'> {
  const { device, journal } = core;
  if (!(await fetchFile(core, from, photo))) {
    return 'absent';
  }
  try {
    await makeThumbnail(device, photo.id);
  } catch (error) {
    if (isDiskFull(error)) {
      throw error;
    }
    logError('sync.damagedPhoto', error);
    await removePhotoFiles(device, photo.id);
    return 'damaged';
  }
  await registerPhotoFiles(journal, [photo.id]);
  return 'arrived';
}

async function download(core: Core, photo: CloudPhoto) {
  const outcome = await fetchPhoto(core, cloudFiles(core).photos, photo);
  if (outcome === 'absent') {
    // It may have been uploaded again under another id, so the next survey looks it up.
    await setPhotoStates(core.journal, [
      { id: photo.id, cloudAssetId: null, syncState: 'local' },
    ]);
    return 'waiting';
  }
  if (outcome === 'damaged') {
    await setPhotoStates(core.journal, [{ ...photo, syncState: 'failed' }]);
  }
  return null;
}

/** Covers before the other photos, and recent meals first. */
export async function pendingDownloads(core: Core): Promise<Transfers> {
  const photos = await photosToFetch(core.journal);
  return new Map(photos.map(photo => [photo.id, () => download(core, photo)]));
}
