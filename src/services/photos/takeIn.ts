import ExifReader, { type ExpandedTags } from 'exifreader';
import { photoFileName } from '@/rules/photoFiles';
import { originInTags } from '@/rules/photoOrigin';
import { idFromName } from '@/rules/placeIdentity';
import type { PhotoOrigin } from '@/types/drafts';
import type { Photo } from '@/types/journal';
import type { Device } from '@/types/platform';
import { isDiskFull } from '@/utils/errors';
import { storePhoto } from './photoFiles';

const HEAD_BYTES = 256 * 1024;
const FINGERPRINT_BYTES = 2048;

function readTags(head: Uint8Array): ExpandedTags {
  try {
    return ExifReader.load(head.slice().buffer, {
      expanded: true,
      includeTags: { exif: true, gps: true },
    });
  } catch {
    // Many good pictures have no EXIF, or EXIF that cannot be read.
    return {};
  }
}

/** Reads an original's time and position, which resizing removes. */
export async function readOrigin(
  { files, clock }: Device,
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
  return {
    ...originInTags(readTags(head), clock.utcOffsetAt),
    fingerprint: `${size}-${idFromName(sample)}`,
  };
}

export async function storeOriginal(
  device: Device,
  uri: string,
  origin: PhotoOrigin,
): Promise<Photo> {
  const id = device.newId();
  const size = await storePhoto(device, id, uri);
  return {
    id,
    ...size,
    fingerprint: origin.fingerprint,
    localUri: photoFileName(id),
  };
}

/**
 * Stores a picked original and removes its temporary copy. Gives null for a picture
 * that cannot be read, and rejects only when the disk is full.
 */
export async function takeInPhoto(device: Device, uri: string) {
  try {
    const origin = await readOrigin(device, uri);
    return { origin, photo: await storeOriginal(device, uri, origin) };
  } catch (error) {
    if (isDiskFull(error)) {
      throw error;
    }
    return null;
  } finally {
    await device.files.remove(uri).catch(() => undefined);
  }
}
