import type { DeletedKind } from '@/rules/archive/bringBack';

export interface Holdings {
  entries: number;
  places: number;
  photos: number;
}

export interface ExportedJournal extends Holdings {
  uri: string;
  name: string;
  size: number;
  /** Photos whose files are not on this device and could not be fetched. */
  photosLeftOut: number;
  draftsLeftOut: number;
}

export type DeletedCounts = Partial<Record<DeletedKind, number>>;

/** What a backup holds, and how it stands to the journal. */
export interface BackupSummary extends Holdings {
  exportedAt: number;
  newEntries: number;
  /** Entries whose version in the backup is the newer one. */
  updatedEntries: number;
  /** What was deleted since the export. It stays deleted unless the user asks. */
  deleted: DeletedCounts;
  /** Photos whose files are neither in the backup nor on this device. */
  photosMissing: number;
  /** False when the journal already has all of it, apart from what was deleted. */
  addsAnything: boolean;
}

export interface RestoreOutcome {
  /** Added, updated or brought back. */
  entries: number;
  photos: number;
  /** Files in the backup that are not pictures. */
  photosUnreadable: number;
}
