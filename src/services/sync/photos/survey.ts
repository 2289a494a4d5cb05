import { DAY } from '@/constants/time';
import {
  allPhotoStates,
  awaitedPhotos,
  photosToSend,
  type PhotoState,
  purgedPhotoIds,
  setPhotoStates,
  type StoredPhotoState,
} from '@/db/sync/photoStates';
import { readSyncState, updateSyncState } from '@/db/sync/state';
import { cloudPhotoName, photoIdOfCloudName } from '@/rules/sync/fileNames';
import { isOlderThan, uploadProblem } from '@/rules/sync/listing';
import type { CloudFile } from '@/types/cloud';
import { groupedBy } from '@/utils/collections';
import type { Core } from '../../core';
import { cloudFiles, runnerOf } from '../runner';

const MAX_NAMES_PER_LISTING = 20;

export const stateInCloud = (id: string, file: CloudFile): PhotoState =>
  file.upload === 'done'
    ? { id, cloudAssetId: file.id, syncState: 'synced' }
    : { id, cloudAssetId: null, syncState: 'uploading' };

/** Empty when the listing tells nothing new about the photo. */
function correction(photo: PhotoState, copies: CloudFile[]): PhotoState[] {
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

const copiesById = (files: readonly CloudFile[]) =>
  groupedBy(files, file => photoIdOfCloudName(file.name) ?? '');

async function noteListing(
  core: Core,
  known: readonly StoredPhotoState[],
  files: readonly CloudFile[],
) {
  const copies = copiesById(files);
  const copiesOf = (photo: PhotoState) => copies.get(photo.id) ?? [];
  await setPhotoStates(
    core.journal,
    known.flatMap(photo => correction(photo, copiesOf(photo))),
  );
  // With iCloud, this is where an upload is seen to have ended.
  runnerOf(core).photosMoved += known.filter(
    photo =>
      photo.syncState === 'uploading' && copiesOf(photo)[0]?.upload === 'done',
  ).length;
  await cloudFiles(core).photos.dropMirrors?.(
    known
      .filter(photo => photo.localUri)
      .flatMap(copiesOf)
      .map(file => file.id),
  );
  return uploadProblem(known.flatMap(copiesOf));
}

/** Finds any photo that went missing, and deletes the purged. */
async function surveyAll(core: Core) {
  const { device, journal } = core;
  const { photos } = cloudFiles(core);
  const known = await allPhotoStates(journal);
  const files = await photos.list();
  const problem = await noteListing(core, known, files);
  const copies = copiesById(files);
  const purged = await purgedPhotoIds(journal, copies.keys());
  for (const file of purged.flatMap(id => copies.get(id) ?? [])) {
    await photos.remove(file.id);
  }
  await updateSyncState(journal, { photosCheckedAt: device.clock.now() });
  return problem;
}

/**
 * Asks by name, which takes one request. Of many awaited photos it asks for the latest,
 * and lists them all only once one of those has come.
 */
async function surveyDoubtful(core: Core) {
  const { photos } = cloudFiles(core);
  const unsent = await photosToSend(core.journal);
  if (unsent.length >= MAX_NAMES_PER_LISTING) {
    return surveyAll(core);
  }
  const awaited = await awaitedPhotos(core.journal, MAX_NAMES_PER_LISTING + 1);
  const asked = [...unsent, ...awaited].slice(0, MAX_NAMES_PER_LISTING);
  if (!asked.length) {
    return null;
  }
  const files = await photos.list(asked.map(({ id }) => cloudPhotoName(id)));
  const copies = copiesById(files);
  const othersMayHaveCome =
    asked.length < unsent.length + awaited.length &&
    awaited.some(({ id }) => copies.has(id));
  return othersMayHaveCome ? surveyAll(core) : noteListing(core, asked, files);
}

/** Finds out which photos the cloud has: once a day all of them, and otherwise those in doubt. */
export async function surveyPhotos(core: Core) {
  const { photosCheckedAt } = await readSyncState(core.journal);
  const isDue =
    photosCheckedAt === null ||
    isOlderThan(DAY, photosCheckedAt, core.device.clock.now());
  return isDue ? surveyAll(core) : surveyDoubtful(core);
}
