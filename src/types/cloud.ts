import type { Unsubscribe } from './platform';

export interface CloudFile {
  id: string;
  /** Not unique: a write whose reply was lost may have landed. */
  name: string;
  size: number;
  /** iCloud takes a file at once and uploads it later, if there is room. */
  upload: 'done' | 'waiting' | 'cloudFull';
}

/** Files that never change once written. A signal ends the request, where the cloud can. */
interface FileStore {
  /** All files, or those with a few given names. It may lag, but is never cut short. */
  list(names?: readonly string[], signal?: AbortSignal): Promise<CloudFile[]>;
  /** A missing file is no error. */
  remove(id: string, signal?: AbortSignal): Promise<void>;
}

export interface BatchFiles extends FileStore {
  /** The whole text, or null when the file is gone or has not arrived yet. */
  read(id: string, signal?: AbortSignal): Promise<string | null>;
  write(name: string, text: string, signal?: AbortSignal): Promise<CloudFile>;
}

export interface PhotoFiles extends FileStore {
  /** Saves the whole file. False when it is gone or has not arrived yet. */
  read(id: string, toUri: string, signal?: AbortSignal): Promise<boolean>;
  write(
    name: string,
    fromUri: string,
    signal?: AbortSignal,
  ): Promise<CloudFile>;
  /** The app has these uploaded photos itself, so a cloud that mirrors files on the device need not. */
  dropMirrors?(ids: readonly string[]): Promise<void>;
}

export interface CloudFiles {
  batches: BatchFiles;
  photos: PhotoFiles;
}

export interface CloudAccount {
  id: string;
  /** An email address, where the cloud tells it. */
  label: string | null;
}

export type CloudKind = 'drive' | 'icloud';

/** The user's own cloud space. Each failure of the cloud or the network rejects with a `SyncError`. */
export interface Cloud extends CloudFiles {
  kind: CloudKind;
  /**
   * Null when signed out. It never prompts. Where one account can have several ids,
   * it answers with `knownId` if that is one of them.
   */
  account(knownId: string | null): Promise<CloudAccount | null>;
  /** Lets the user choose an account. Absent where only the system's settings can. */
  signIn?(): Promise<void>;
  signOut?(): Promise<void>;
  /** Reports new batches and a change of account, where the cloud can. */
  subscribe?(listener: () => void): Unsubscribe;
}

/** A copy of the journal in a cloud that this device no longer syncs with. */
export interface LeftoverCopy {
  cloud: CloudKind;
  account: string;
  reason: 'moved' | 'partlyErased';
}
