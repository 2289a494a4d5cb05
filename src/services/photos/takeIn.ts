import { photoFileName } from '@/rules/photos/photoFiles';
import { originInTags } from '@/rules/photos/photoOrigin';
import { idFromName } from '@/rules/places/placeIdentity';
import type { PhotoOrigin } from '@/types/drafts';
import type { Photo } from '@/types/journal';
import type { Device } from '@/types/platform';
import { isDiskFull } from '@/utils/errors';
import { logError, logged } from '@/utils/log';
import { storePhoto } from './photoFiles';

const HEAD_BYTES = 256 * 1024;
const WHOLE_FILE_BYTES = 16 * 1024 * 1024;
const FINGERPRINT_BYTES = 2048;

/** WebP and HEIC can put their EXIF after the picture. */
const mayEndWithTags = (head: Uint8Array) =>
  /^RIFF|ftyp$/.test(String.fromCharCode(...head.subarray(0, 8)));

/** Reads an original's time and position, which resizing removes. */
export async function readOrigin(
  { files, clock }: Pick<Device, 'files' | 'clock'>,
  uri: string,
): Promise<PhotoOrigin> {
  const size = (await files.stat(uri))?.size ?? 0;
  const head = await files.readBytes(uri, { start: 0, length: HEAD_BYTES });
  const middle = await files.readBytes(uri, {
    start: Math.floor(size / 2),
    length: FINGERPRINT_BYTES,
  });
  const sample = Uint8Array.from([
    ...head.subarray(0, FINGERPRINT_BYTES),
    ...middle,
  ]);
  const { readTags } = await import('./readTags');
  let tags = readTags(head);
  if (!tags.exif && mayEndWithTags(head) && size <= WHOLE_FILE_BYTES) {
    tags = readTags(await files.readBytes(uri));
  }
  return {
    ...originInTags(tags, clock),
    fingerprint: `${size}-${idFromName(sample)}`,
  };
}

export async function storeOriginal(
  device: Device,
  uri: string,
  origin: PhotoOrigin,
  thumbnail?: string,
): Promise<Photo> {
  const id = device.newId();
  const size = await storePhoto(device, id, uri, thumbnail);
  return {
    id,
    ...size,
    fingerprint: origin.fingerprint,
    localUri: photoFileName(id),
  };
}

/** For `catch`: a full disk is the one failure that is not the picture's fault. */
export function nullIfUnreadable(error: unknown): null {
  if (isDiskFull(error)) {
    throw error;
  }
  logError('photo.read', error);
  return null;
}

/**
 * Stores a picked original and, once `keep` has noted the photo, removes the temporary copy.
 * Gives null for a picture that cannot be read.
 */
export async function takeInPhoto(
  device: Device,
  uri: string,
  keep?: (photo: Photo, origin: PhotoOrigin) => Promise<void>,
) {
  async function store() {
    const origin = await readOrigin(device, uri);
    return { origin, photo: await storeOriginal(device, uri, origin) };
  }
  try {
    const taken = await store().catch(nullIfUnreadable);
    if (taken) {
      await keep?.(taken.photo, taken.origin);
    }
    return taken;
  } finally {
    // Anything else is somebody's own file, not a picker's copy.
    if (uri.startsWith(`${device.files.cacheFolder}/`)) {
      await device.files.remove(uri).catch(logged('photo.removeOriginal'));
    }
  }
}
