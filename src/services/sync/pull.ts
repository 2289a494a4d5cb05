import { hasQueuedChanges, queueAgain } from '@/db/sync/outbox';
import {
  forgetBatches,
  homedIn,
  readCursor,
  settleBatches,
} from '@/db/sync/cursor';
import { updateSyncState } from '@/db/sync/state';
import {
  filesToRead,
  type Listing,
  listingOf,
  reviewListing,
} from '@/rules/sync/listing';
import type { SyncCursor, SyncProblem } from '@/types/sync';
import type { Core } from '../core';
import { stopAtSigns, stopIfMostlyGone } from './erasedCloud';
import { readBatches } from './readBatches';
import { cloudFiles } from './runner';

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

/** Merges what is new in the cloud, and adds nothing there. */
export async function readCloud(core: Core, since: SyncCursor) {
  const files = await cloudFiles(core).batches.list();
  const listing = listingOf(files);
  await stopAtSigns(core, files, since);
  const unread = filesToRead(listing, since, core.device.clock.now());
  const complete = await stopIfMostlyGone(core, listing, since, () =>
    readBatches(core, unread),
  );
  return { files, listing, complete };
}

export async function pull(
  core: Core,
  since: SyncCursor,
): Promise<SyncProblem | null> {
  const { files, listing, complete } = await readCloud(core, since);
  const { removable, problem } = await reviewCursor(core, listing);
  for (const file of files.filter(({ name }) => removable.has(name))) {
    await cloudFiles(core).batches.remove(file.id);
  }
  return problem ?? (complete ? null : 'waiting');
}
