import { HOUR } from '@/constants/time';
import { unusedPhotoIds } from '@/db/photos/photoUse';
import { photoIdOfFile } from '@/rules/photos/photoFiles';
import type { Core } from '../core';
import { knowsPhotoFolder } from '../recovery/photoFolder';
import { removePhotoFiles } from './photoFiles';

/** A younger file may belong to work that is still under way. */
const MIN_ORPHAN_AGE = HOUR;

export async function removeUnusedPhotos(
  { device, journal }: Core,
  ids: Iterable<string>,
) {
  for (const id of await unusedPhotoIds(journal, ids)) {
    await removePhotoFiles(device, id);
  }
}

/** For launch: removes the files that an interrupted pick, save or restore left behind. */
export async function sweepOrphanPhotos(core: Core): Promise<void> {
  const { files, clock } = core.device;
  const before = clock.now() - MIN_ORPHAN_AGE;
  const old = (await files.list(files.photoFolder)).filter(
    file => file.modifiedAt < before,
  );
  if (await knowsPhotoFolder(core)) {
    await removeUnusedPhotos(
      core,
      new Set(old.map(file => photoIdOfFile(file.name))),
    );
  }
}
