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
  /** Android only: takes the photo that the camera saved while the app was killed, as `takePhoto` would have. */
  abandonedShot?(): Promise<string | null>;
  /** `limit` is at least 1. Not every picker enforces it. */
  pickPhotos(limit: number): Promise<PickOutcome>;
}

export interface ImageTools {
  /**
   * Writes an upright JPEG with no EXIF into the cache, at the size that
   * `sizeFor` gives for the upright original, which a host may first have
   * shrunk to the size that photos are stored at. Rejects an unreadable image.
   */
  toJpeg(
    uri: string,
    sizeFor: (original: Size) => Size,
    quality: number,
  ): Promise<Size & { uri: string }>;
}
