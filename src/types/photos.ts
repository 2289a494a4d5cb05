import type { Size } from './geo';

export type PhotoSource = 'camera' | 'library';

export type PickOutcome =
  /** Copies of the originals in the cache's `picked` folder, EXIF included, in the order picked. */
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoInput {
  /** Whether the user has refused this source. It never prompts. */
  isDenied(source: PhotoSource): Promise<boolean>;
  takePhoto(): Promise<PickOutcome>;
  /** `limit` is at least 1. Not every picker enforces it. */
  pickPhotos(limit: number): Promise<PickOutcome>;
}

export interface ImageTools {
  /**
   * Writes an upright JPEG with no EXIF into the cache, at the size that
   * `sizeFor` gives for the upright original. Rejects an unreadable image.
   */
  toJpeg(
    uri: string,
    sizeFor: (original: Size) => Size,
    quality: number,
  ): Promise<Size & { uri: string }>;
}
