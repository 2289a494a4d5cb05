import sharp from 'sharp';
import type { Point } from '@/types/geo';

export interface TestPhoto {
  width?: number;
  height?: number;
  color?: string;
  orientation?: number;
  /** As EXIF spells it: `2026:04:03 16:25:00`. */
  taken?: string;
  offsetTimeOriginal?: string;
  offsetTime?: string;
  position?: Point;
}

const rational = (degrees: number) =>
  `${Math.round(Math.abs(degrees) * 1e6)}/1000000 0/1 0/1`;

/** A plain JPEG with the EXIF that a camera would write. */
export function makeTestPhoto(photo: TestPhoto = {}): Promise<Buffer> {
  const { width = 800, height = 600, color = '#D9822B', position } = photo;
  return sharp({ create: { width, height, channels: 3, background: color } })
    .withMetadata({ orientation: photo.orientation })
    .withExifMerge({
      IFD2: {
        ...(photo.taken && { DateTimeOriginal: photo.taken }),
        ...(photo.offsetTimeOriginal && {
          OffsetTimeOriginal: photo.offsetTimeOriginal,
        }),
        ...(photo.offsetTime && { OffsetTime: photo.offsetTime }),
      },
      ...(position && {
        IFD3: {
          GPSLatitudeRef: position.lat < 0 ? 'S' : 'N',
          GPSLatitude: rational(position.lat),
          GPSLongitudeRef: position.lng < 0 ? 'W' : 'E',
          GPSLongitude: rational(position.lng),
        },
      }),
    })
    .jpeg()
    .toBuffer();
}
