export interface ZipEntry {
  /** As the archive spells it, so it may lead anywhere. */
  path: string;
  /** The unpacked size that the archive claims. */
  size: number;
  isEncrypted: boolean;
}

export interface ZipJob {
  /** Aborting rejects the call, once it has stopped writing. */
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Zip archives by `FileSystem` URI. No file passes through memory whole. */
export interface ZipTools {
  /**
   * Stores files uncompressed, at the top level, under their own names.
   * The archive's folder must exist, and the archive must not.
   */
  pack(archive: string, files: readonly string[], job: ZipJob): Promise<void>;
  /** Its files, without its folders. Rejects a truncated archive. */
  list(archive: string): Promise<ZipEntry[]>;
  /** Unpacks everything, or `only` some paths. Rejects a wrong checksum. */
  unpack(
    archive: string,
    folder: string,
    job: ZipJob & { only?: string[] },
  ): Promise<void>;
}
