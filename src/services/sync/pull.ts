import { hasQueuedChanges, queueAgain } from '@/db/outbox';
import {
  forgetBatches,
  homedIn,
  readCursor,
  settleBatches,
} from '@/db/sync/cursor';
import {
  isCloudEmptied,
  readSyncState,
  updateSyncState,
} from '@/db/sync/state';
import {
  filesToRead,
  type Listing,
  listingOf,
  reviewListing,
} from '@/rules/sync/listing';
import type { SyncCursor, SyncProblem } from '@/types/sync';
import type { Core } from '../core';
import { readBatches } from './readBatches';
import { SyncError } from './syncError';

async function stopIfEmptied(core: Core, listing: Listing, since: SyncCursor) {
  const { device, journal } = core;
  const { emptyListings } = await readSyncState(journal);
  const { lost } = reviewListing(listing, since, device.clock.now());
  if (!listing.size && lost.length) {
    const state = { emptyListings: emptyListings + 1 };
    await updateSyncState(journal, state);
    throw new SyncError(isCloudEmptied(state) ? 'cloudEmptied' : 'waiting');
  }
  if (emptyListings) {
    await updateSyncState(journal, { emptyListings: 0 });
  }
}

/** Queues what the cloud has lost or holds untidily. Gives the files that can safely go. */
const reviewCursor = ({ device, journal }: Core, listing: Listing) =>
  journal.transaction(async db => {
    const now = device.clock.now();
    const { lost, untidy, superseded, gone, confirmed, problem } =
      reviewListing(listing, await readCursor(db), now);
    const allInCloud =
      !lost.length && !problem && !(await hasQueuedChanges(db));
    await forgetBatches(db, gone);
    await settleBatches(db, [...confirmed, ...lost]);
    if (lost.length) {
      await queueAgain(db, homedIn(lost), { now, lost: true });
      await updateSyncState(db, { photosCheckedAt: null });
    }
    if (untidy.length) {
      await queueAgain(db, homedIn(untidy), { now, lost: false });
    }
    return { removable: new Set(allInCloud ? superseded : []), problem };
  });

export async function pull(
  core: Core,
  since: SyncCursor,
): Promise<SyncProblem | null> {
  const { batches } = core.device.cloud;
  const files = await batches.list();
  const listing = listingOf(files);
  await stopIfEmptied(core, listing, since);
  const unread = filesToRead(listing, since, core.device.clock.now());
  const complete = await readBatches(core, unread);
  const { removable, problem } = await reviewCursor(core, listing);
  for (const file of files.filter(({ name }) => removable.has(name))) {
    await batches.remove(file.id);
  }
  return problem ?? (complete ? null : 'waiting');
}
