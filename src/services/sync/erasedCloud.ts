import { MINUTE } from '@/constants/time';
import { countRecordsGone } from '@/db/sync/cursor';
import { allPhotoStates } from '@/db/sync/photoStates';
import { rememberSigns, unansweredSigns } from '@/db/sync/signs';
import { readSyncState, updateSyncState } from '@/db/sync/state';
import {
  cloudPhotoName,
  isBatchName,
  signKindOf,
} from '@/rules/sync/fileNames';
import { isOlderThan, type Listing, reviewListing } from '@/rules/sync/listing';
import type { CloudFile } from '@/types/cloud';
import type { SyncCursor } from '@/types/sync';
import type { Core } from '../core';
import { cloudFiles } from './runner';
import { asProblem, SyncError } from './syncError';

/** A listing can take this long to fill, as iCloud's does after signing in. */
const LONGEST_LAG = 5 * MINUTE;

/**
 * An upload that was under way can land after the erasure. While the cloud holds no other journal,
 * this takes back such batches and photos, all of which this device still has.
 */
async function takeBackUploads(
  core: Core,
  files: readonly CloudFile[],
  since: SyncCursor,
) {
  const { batches, photos } = cloudFiles(core);
  const late = files.filter(file => isBatchName(file.name));
  const isOwn = ({ name }: CloudFile) =>
    since.some(batch => batch.name === name && batch.state === 'written');
  if (!late.every(isOwn)) {
    return;
  }
  const held = new Set(
    (await allPhotoStates(core.journal))
      .filter(photo => photo.localUri)
      .map(photo => cloudPhotoName(photo.id)),
  );
  for (const file of await photos.list()) {
    if (held.has(file.name)) {
      await photos.remove(file.id);
    }
  }
  for (const file of late) {
    await batches.remove(file.id);
  }
}

/**
 * Stops at a sign that the user has not answered. An erasure means nothing to a device that has
 * never synced. For any other it holds once seen, even if a later listing leaves the sign out.
 */
export async function stopAtSigns(
  core: Core,
  files: readonly CloudFile[],
  since: SyncCursor,
): Promise<void> {
  const { device, journal } = core;
  const listed = files.map(file => file.name).filter(signKindOf);
  const hasSynced =
    since.length > 0 || (await readSyncState(journal)).expectedRecords !== null;
  await rememberSigns(
    journal,
    listed.map(name => ({
      name,
      answered: signKindOf(name) === 'erased' && !hasSynced,
    })),
  );
  const open = await unansweredSigns(journal);
  const erased = open.some(name => signKindOf(name) === 'erased');
  if (erased) {
    await updateSyncState(journal, { missingSince: device.clock.now() });
  }
  if (
    open.some(name => signKindOf(name) === 'moved' && listed.includes(name))
  ) {
    throw new SyncError('moved');
  }
  if (erased) {
    await takeBackUploads(core, files, since).catch(asProblem('sync.takeBack'));
    throw new SyncError('cloudEmptied');
  }
}

/**
 * Notices a cloud that was wiped from outside the app. Markers are kept for ever, so a whole cloud
 * holds some version of every record that this device has seen there. `read` merges the new files,
 * which is where records go when files are tidied, and says whether it got them all.
 */
export async function stopIfMostlyGone(
  { device, journal }: Core,
  listing: Listing,
  since: SyncCursor,
  read: () => Promise<boolean>,
): Promise<boolean> {
  const now = device.clock.now();
  const { unlisted, expected } = reviewListing(listing, since, now);
  const { missingSince, expectedRecords } = await readSyncState(journal);
  if (unlisted.length && expectedRecords === null) {
    // Kept, so that what is put into a wiped cloud afterwards cannot outnumber what is gone.
    await updateSyncState(journal, { expectedRecords: expected });
  }
  const allRead = await read();
  // A repaired journal knows no homes, and so can tell only that a cloud is empty.
  const gone =
    since.length || listing.size
      ? unlisted.length &&
        (await countRecordsGone(journal, unlisted, listing.keys()))
      : (expectedRecords ?? 0);
  if (gone <= (expectedRecords ?? expected) / 2) {
    if (unlisted.length || expectedRecords !== null) {
      await updateSyncState(journal, {
        missingSince: null,
        expectedRecords: null,
      });
    }
    return allRead;
  }
  if (!allRead) {
    // They may be in the file that has yet to arrive.
    throw new SyncError('waiting');
  }
  if (missingSince === null) {
    await updateSyncState(journal, { missingSince: now });
  }
  const isSure = isOlderThan(LONGEST_LAG, missingSince ?? now, now);
  throw new SyncError(isSure ? 'cloudEmptied' : 'missing');
}
