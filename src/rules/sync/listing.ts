import { KEEP_DELETED_DAYS } from '@/constants/limits';
import { DAY, MINUTE } from '@/constants/time';
import type { CloudFile } from '@/types/cloud';
import type { KnownBatch, SyncCursor, SyncProblem } from '@/types/sync';
import { MAX_BATCH_BYTES } from './batchFormat';
import { isBatchName } from './fileNames';

const LISTING_LAG = MINUTE;
const MAX_SMALL_BATCHES = 16;

export type Listing = ReadonlyMap<string, CloudFile>;

export const listingOf = (files: readonly CloudFile[]): Listing =>
  new Map(
    files.filter(file => isBatchName(file.name)).map(file => [file.name, file]),
  );

/** A clock that was set back must not put things off for as long. */
export const isOlderThan = (age: number, since: number, now: number) =>
  Math.abs(now - since) >= age;

/**
 * Newest first, so that superseded versions lose on arrival. A damaged file gets
 * another try each day, and so does any file whose size has changed.
 */
export function filesToRead(listing: Listing, cursor: SyncCursor, now: number) {
  const isSettled = ({ name, size, state, seenAt }: KnownBatch) =>
    listing.get(name)?.size === size &&
    state !== 'reading' &&
    !(state === 'damaged' && isOlderThan(DAY, seenAt, now));
  const settled = new Set(cursor.filter(isSettled).map(batch => batch.name));
  return [...listing.values()]
    .filter(file => !settled.has(file.name))
    .sort((a, b) => (a.name < b.name ? 1 : -1));
}

export function uploadProblem(
  files: readonly (CloudFile | undefined)[],
): SyncProblem | null {
  const uploads = files.map(file => file?.upload ?? 'waiting');
  if (uploads.includes('cloudFull')) {
    return 'cloudFull';
  }
  return uploads.includes('waiting') ? 'waiting' : null;
}

/** What a listing says about the batches that this device knows. */
export function reviewListing(
  listing: Listing,
  cursor: SyncCursor,
  now: number,
) {
  const isListed = (batch: KnownBatch) => listing.has(batch.name);
  const mayLag = (batch: KnownBatch) =>
    batch.state === 'written' && !isOlderThan(LISTING_LAG, batch.seenAt, now);
  const isLost = (batch: KnownBatch) =>
    batch.state === 'damaged' || !(isListed(batch) || mayLag(batch));
  // Rewriting these is what takes deleted content out of the cloud.
  const isStale = (batch: KnownBatch) =>
    batch.homeCount < batch.recordCount &&
    isOlderThan(KEEP_DELETED_DAYS * DAY, batch.seenAt, now);

  const homes = cursor.filter(batch => batch.homeCount > 0);
  const spare = cursor.filter(batch => batch.homeCount === 0);
  const kept = homes.filter(batch => !isLost(batch));
  const small = kept.filter(batch => batch.size < MAX_BATCH_BYTES / 2);
  const names = (batches: SyncCursor) => batches.map(batch => batch.name);
  const due = homes.filter(batch => isListed(batch) || !mayLag(batch));
  return {
    /** How many records the listing should account for, and the homes of those that it does not. */
    expected: due.reduce((sum, batch) => sum + batch.homeCount, 0),
    unlisted: names(due.filter(batch => !isListed(batch))),
    /** Homes that the cloud no longer has. */
    lost: names(homes.filter(isLost)),
    /** Homes whose records belong in fewer or cleaner files. */
    untidy: names([
      ...kept.filter(isStale),
      ...(small.length > MAX_SMALL_BATCHES ? small : []),
    ]),
    /** Files whose every record has a home elsewhere. */
    superseded: names(
      spare.filter(
        batch => isListed(batch) && ['read', 'written'].includes(batch.state),
      ),
    ),
    gone: names(spare.filter(batch => !isListed(batch))),
    confirmed: names(
      cursor.filter(
        ({ name, state }) =>
          state === 'written' && listing.get(name)?.upload === 'done',
      ),
    ),
    problem: uploadProblem(kept.map(batch => listing.get(batch.name))),
  };
}
