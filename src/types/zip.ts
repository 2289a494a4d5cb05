import type { Job } from './job';
export interface ZipEntry {
  /** As the archive spells it, so it may lead anywhere. */
  path: string;
  /** The unpacked size that the archive claims. */
  size: number;
  isEncrypted: boolean;
}

/** Zip archives by `FileSystem` URI. No file passes through memory whole, and an aborted call rejects once it has stopped writing. */
export interface ZipTools {
  /**
   * Stores files uncompressed, at the top level, under their own names.
   * The archive's folder must exist, and the archive must not.
   */
  pack(archive: string, files: readonly string[], job: Job): Promise<void>;
  /** Its files, without its folders. Rejects a truncated archive. */
  list(archive: string): Promise<ZipEntry[]>;
  /** Unpacks everything, or `only` some paths. Rejects a wrong checksum. */
  unpack(
    archive: string,
    folder: string,
    job: Job & { only?: string[] },
  ): Promise<void>;
}
