import { DAY } from '@/constants/time';
import {
  allPhotoStates,
  photosNotInCloud,
  type PhotoState,
  purgedPhotoIds,
  setPhotoStates,
} from '@/db/sync/photoStates';
import { readSyncState, updateSyncState } from '@/db/sync/state';
import { cloudPhotoName, photoIdOfCloudName } from '@/rules/sync/fileNames';
import { isOlderThan, uploadProblem } from '@/rules/sync/listing';
import type { CloudFile } from '@/types/cloud';
import { groupedBy } from '@/utils/collections';
import type { Core } from '../../core';

const MAX_NAMES_PER_LISTING = 20;

export const stateInCloud = (id: string, file: CloudFile): PhotoState =>
  file.upload === 'done'
    ? { id, cloudAssetId: file.id, syncState: 'synced' }
    : { id, cloudAssetId: null, syncState: 'uploading' };

/** Empty when the listing tells nothing new about the photo. */
function correction(photo: PhotoState, copies: CloudFile[] = []): PhotoState[] {
  const { id, cloudAssetId, syncState } = photo;
  const [file] = copies;
  if (copies.some(copy => copy.id === cloudAssetId) && syncState === 'synced') {
    return [];
  }
  if (file) {
    return [stateInCloud(id, file)];
  }
  return cloudAssetId || syncState === 'uploading'
    ? [{ id, cloudAssetId: null, syncState: 'local' }]
    : [];
}

/**
 * Finds out which photos the cloud has. Usually it asks only about those in doubt. Once
 * a day it checks them all, which finds any that went missing, and deletes the purged.
 */
export async function surveyPhotos({ device, journal }: Core) {
  const { photos } = device.cloud;
  const now = device.clock.now();
  const { photosCheckedAt } = await readSyncState(journal);
  const checkAll = isOlderThan(DAY, photosCheckedAt ?? 0, now);
  const known = await (checkAll ? allPhotoStates : photosNotInCloud)(journal);
  if (!checkAll && !known.length) {
    return null;
  }

  const files = await (checkAll || known.length > MAX_NAMES_PER_LISTING
    ? photos.list()
    : photos.list(known.map(photo => cloudPhotoName(photo.id))));
  const copies = groupedBy(files, file => photoIdOfCloudName(file.name) ?? '');
  await setPhotoStates(
    journal,
    known.flatMap(photo => correction(photo, copies.get(photo.id))),
  );

  if (checkAll) {
    const purged = await purgedPhotoIds(journal, copies.keys());
    for (const file of purged.flatMap(id => copies.get(id) ?? [])) {
      await photos.remove(file.id);
    }
    await updateSyncState(journal, { photosCheckedAt: now });
  }
  return uploadProblem(known.flatMap(photo => copies.get(photo.id) ?? []));
}
