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

/** What a backup holds, and how it stands to the journal. */
export interface BackupSummary extends Holdings {
  exportedAt: number;
  newEntries: number;
  /** Entries whose version in the backup is the newer one. */
  updatedEntries: number;
  /** Entries deleted since the export. They stay deleted unless the user asks. */
  deletedEntries: number;
  /** Photos whose files are neither in the backup nor on this device. */
  photosMissing: number;
  /** False when the journal already has all of it, deleted entries aside. */
  addsAnything: boolean;
}

export interface RestoreOutcome {
  /** Added, updated or brought back. */
  entries: number;
  photos: number;
  /** Files in the backup that are not pictures. */
  photosUnreadable: number;
}
