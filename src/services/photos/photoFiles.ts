import {
  PHOTO_LONG_EDGE,
  PHOTO_QUALITY,
  THUMBNAIL_LONG_EDGE,
} from '@/constants/limits';
import {
  photoFileName,
  shrinkTo,
  thumbnailFileName,
} from '@/rules/photos/photoFiles';
import type { Size } from '@/types/geo';
import type { Device } from '@/types/platform';

type Host = Pick<Device, 'files' | 'images'>;

export const photoUri = ({ files }: Host, id: string): string =>
  `${files.photoFolder}/${photoFileName(id)}`;

export const thumbnailUri = ({ files }: Host, id: string): string =>
  `${files.photoFolder}/${thumbnailFileName(id)}`;

async function shrinkInto(
  { files, images }: Host,
  from: string,
  to: string,
  longEdge: number,
): Promise<Size> {
  const fit = (original: Size) => shrinkTo(longEdge, original);
  const { uri, width, height } = await images.toJpeg(from, fit, PHOTO_QUALITY);
  await files.move(uri, to);
  return { width, height };
}

export const shrinkToThumbnail = (device: Host, from: string, to: string) =>
  shrinkInto(device, from, to, THUMBNAIL_LONG_EDGE);

export async function makeThumbnail(device: Host, id: string): Promise<void> {
  await shrinkToThumbnail(
    device,
    photoUri(device, id),
    thumbnailUri(device, id),
  );
}

export async function removePhotoFiles(device: Host, id: string) {
  await device.files.remove(thumbnailUri(device, id));
  await device.files.remove(photoUri(device, id));
}

/** Puts a picture into the photo folder as an upright JPEG with a thumbnail, which may be ready made. */
export async function storePhoto(
  device: Host,
  id: string,
  from: string,
  thumbnail?: string,
) {
  try {
    const to = photoUri(device, id);
    const size = await shrinkInto(device, from, to, PHOTO_LONG_EDGE);
    await (thumbnail
      ? device.files.move(thumbnail, thumbnailUri(device, id))
      : makeThumbnail(device, id));
    return size;
  } catch (error) {
    await removePhotoFiles(device, id);
    throw error;
  }
}
