import { registerPhotoFiles } from '@/db/photos';
import {
  type CloudPhoto,
  photosToFetch,
  setPhotoStates,
} from '@/db/sync/photoStates';
import { cloudPhotoName } from '@/rules/sync/fileNames';
import { isDiskFull } from '@/utils/errors';
import type { Core } from '../../core';
import {
  makeThumbnail,
  photoUri,
  removePhotoFiles,
} from '../../photos/photoFiles';
import type { Transfers } from './transfers';

/** Only a whole file reaches the photo folder. One that a restore put there meanwhile stays. */
async function fetchFile({ device }: Core, { id, cloudAssetId }: CloudPhoto) {
  const { cloud, files } = device;
  const temporary = `${files.cacheFolder}/sync/${cloudPhotoName(id)}`;
  try {
    const arrived = await cloud.photos.read(cloudAssetId, temporary);
    if (arrived && !(await files.stat(photoUri(device, id)))) {
      await files.move(temporary, photoUri(device, id));
    }
    return arrived;
  } finally {
    await files.remove(temporary);
  }
}

async function download(core: Core, photo: CloudPhoto) {
  const { device, journal } = core;
  if (!(await fetchFile(core, photo))) {
    // It may have been uploaded again under another id, so the next survey looks it up.
    await setPhotoStates(journal, [
      { id: photo.id, cloudAssetId: null, syncState: 'local' },
    ]);
    return 'waiting';
  }
  try {
    await makeThumbnail(device, photo.id);
  } catch (error) {
    if (isDiskFull(error)) {
      throw error;
    }
    await removePhotoFiles(device, photo.id);
    await setPhotoStates(journal, [{ ...photo, syncState: 'failed' }]);
    return null;
  }
  await registerPhotoFiles(journal, [photo.id]);
  return null;
}

/** Covers before the other photos, and recent meals first. */
export async function pendingDownloads(core: Core): Promise<Transfers> {
  const photos = await photosToFetch(core.journal);
  return new Map(photos.map(photo => [photo.id, () => download(core, photo)]));
}
