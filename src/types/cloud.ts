import type { Unsubscribe } from './platform';

export interface CloudFile {
  id: string;
  /** Not unique: a write whose reply was lost may have landed. */
  name: string;
  size: number;
  /** iCloud takes a file at once and uploads it later, if there is room. */
  upload: 'done' | 'waiting' | 'cloudFull';
}

/** Files that never change once written. */
interface FileStore {
  /** All files, or those with a few given names. It may lag, but is never cut short. */
  list(names?: readonly string[]): Promise<CloudFile[]>;
  /** A missing file is no error. */
  remove(id: string): Promise<void>;
}

export interface BatchFiles extends FileStore {
  /** Null when the file is gone or has not arrived yet. */
  read(id: string): Promise<string | null>;
  write(name: string, text: string): Promise<CloudFile>;
}

export interface PhotoFiles extends FileStore {
  /** False when the file is gone or has not arrived yet. */
  read(id: string, toUri: string): Promise<boolean>;
  write(name: string, fromUri: string): Promise<CloudFile>;
}

export interface CloudAccount {
  id: string;
  /** An email address, where the cloud tells it. */
  label: string | null;
}

/** The user's own cloud space. A failure that it understands rejects with a `SyncError`. */
export interface Cloud {
  /** As the user knows it: "iCloud" or "Google Drive". */
  name: string;
  /** Null when signed out. It never prompts. */
  account(): Promise<CloudAccount | null>;
  /** Lets the user choose an account. Absent where only the system's settings can. */
  signIn?(): Promise<void>;
  /** Reports new batches and a change of account, where the cloud can. */
  subscribe?(listener: () => void): Unsubscribe;
  batches: BatchFiles;
  photos: PhotoFiles;
}

export type CloudKind = 'drive' | 'icloud';

/** A copy of the journal in a cloud that this device no longer syncs with. */
export interface LeftoverCopy {
  cloud: CloudKind;
  account: string;
  reason: 'moved' | 'partlyErased';
}
