import {
  forgetPhotoFile,
  photosToSend,
  setPhotoStates,
} from '@/db/sync/photoStates';
import { cloudPhotoName } from '@/rules/sync/fileNames';
import { uploadProblem } from '@/rules/sync/listing';
import type { PhotoSyncState } from '@/types/records';
import type { Core } from '../../core';
import { photoUri } from '../../photos/photoFiles';
import { cloudFiles } from '../runner';
import { stateInCloud } from './survey';
import type { Transfers } from './transfers';

async function upload(core: Core, id: string) {
  const { device, journal } = core;
  const mark = (syncState: PhotoSyncState) =>
    setPhotoStates(journal, [{ id, cloudAssetId: null, syncState }]);
  const uri = photoUri(device, id);
  if (!(await device.files.stat(uri))) {
    await forgetPhotoFile(journal, id);
    return null;
  }
  await mark('uploading');
  try {
    const file = await cloudFiles(core).photos.write(cloudPhotoName(id), uri);
    await setPhotoStates(journal, [stateInCloud(id, file)]);
    return uploadProblem([file]);
  } catch (error) {
    await mark('failed');
    throw error;
  }
}

/** Those that failed before go last, so that they cannot hold up the rest. */
export async function pendingUploads(core: Core): Promise<Transfers> {
  const photos = await photosToSend(core.journal);
  return new Map(
    ['local', 'failed']
      .flatMap(state => photos.filter(photo => photo.syncState === state))
      .map(({ id }) => [id, () => upload(core, id)]),
  );
}
