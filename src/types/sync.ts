import type { CloudAccount } from './cloud';
import type { RecordKey, SyncChange } from './records';

/** Sync uploads nothing until the user has answered. */
export type SyncQuestion = 'accountChanged' | 'cloudEmptied' | 'moved';

/**
 * Why the last sync did not finish. `waiting` means that the cloud is still moving files, `missing`
 * that it has only just stopped listing the journal, and `fault` that the app itself went wrong.
 */
export type SyncProblem =
  | SyncQuestion
  | 'offline'
  | 'signedOut'
  | 'cloudFull'
  | 'deviceFull'
  | 'updateNeeded'
  | 'unavailable'
  | 'missing'
  | 'fault'
  | 'waiting';

/** What a look at the cloud found. Once it is `checked`, the counts of what it lacks are exact. */
export type CloudVerdict = 'checked' | 'missing' | 'unchecked' | 'syncOff';

export interface SyncProgress {
  done: number;
  total: number;
}

export interface SyncStatus {
  running: boolean;
  problem: SyncProblem | null;
  /** Bytes of records read from the cloud, until a pull has read them all. */
  progress: SyncProgress | null;
  photoProgress: SyncProgress | null;
  retryAt: number | null;
  /** The first of the tries in a row that have not finished. */
  failingSince: number | null;
  account: CloudAccount | null;
}

/** What the cloud does not have yet. */
export interface Unsynced {
  changes: number;
  photos: number;
}

export interface SyncCounts extends Unsynced {
  /** Photos that show in the journal and have no file on this device. */
  missingPhotos: number;
  /** Those of them that the cloud is known to have. */
  photosToFetch: number;
  damagedFiles: number;
}

/** A batch file as this device remembers it. */
export interface KnownBatch {
  name: string;
  /** `written` is one of this device's own that no listing has shown yet. */
  state: 'reading' | 'read' | 'written' | 'damaged';
  size: number;
  seenAt: number;
  recordCount: number;
  /** The user's changes in it, until the cloud confirms the upload. */
  pendingCount: number;
  /** The records for which it is the greatest-named file with the winning version. */
  homeCount: number;
}

export type SyncCursor = readonly KnownBatch[];

/** Each gives the reason why the cloud is not yet up to date, or null when it is. */
export interface SyncStore {
  /** Merges what the cloud has gained since the cursor, and saves the next cursor with it. */
  pull(since: SyncCursor): Promise<SyncProblem | null>;
  /** Sends the current records of these outbox rows, then clears exactly those rows. */
  push(changes: readonly SyncChange[]): Promise<SyncProblem | null>;
}

/** Typed text that lost to an edit which had not seen it. */
export interface ReplacedText extends RecordKey {
  field: string;
  text: string;
  /** Hashes of the versions that it grew from. */
  earlier: string | null;
}

export interface OfferedText extends ReplacedText {
  /** The field's name on screen. */
  label: string;
  /** The text that stands in its place. */
  current: string;
  recordName: string;
}
