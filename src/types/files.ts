export interface FileInfo {
  name: string;
  size: number;
  modifiedAt: number;
}

/**
 * Files by URI. A folder's URI has no trailing slash, and an image's URI can be
 * shown as it is. Writing, moving and copying replace the target and make its folder.
 */
export interface FileSystem {
  /** Lasts as long as the app is installed, but may move between launches. */
  photoFolder: string;
  /** Lasts likewise. Damaged databases are set aside in it. */
  damagedFolder: string;
  /** The system may empty it whenever the app is not running. */
  cacheFolder: string;
  /** A range that runs past the end gives the bytes that are there. */
  readBytes(
    uri: string,
    range?: { start: number; length: number },
  ): Promise<Uint8Array>;
  readText(uri: string): Promise<string>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  writeText(uri: string, text: string): Promise<void>;
  appendText(uri: string, text: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(uri: string): Promise<void>;
  /** The files directly in a folder. A missing folder is empty. */
  list(folder: string): Promise<FileInfo[]>;
  stat(uri: string): Promise<FileInfo | null>;
  freeBytes(): Promise<number>;
}

/** The read-only files of `assets/bundled`, by a path such as `venues/index.bin`. */
export interface BundledFiles {
  /** Rejects when the file is missing. */
  read(path: string): Promise<Uint8Array>;
}

export interface PickedDocument {
  /** Readable through `FileSystem`. */
  uri: string;
  name: string;
  size: number;
}

export interface Documents {
  /** Null when the user cancels. */
  pick(): Promise<PickedDocument | null>;
  /** Offers a file in the cache folder to other apps. */
  share(uri: string, mimeType: string): Promise<void>;
  /** Offers text to other apps, as a message rather than a file. */
  shareText(title: string, text: string): Promise<void>;
}
