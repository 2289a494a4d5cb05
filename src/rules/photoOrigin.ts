import type { ExpandedTags } from 'exifreader';
import type { PhotoOrigin } from '@/types/drafts';
import type { Clock } from '@/types/platform';
import { isRealPosition } from './geo';
import { fromWallClock } from './mealTime';

const EXIF_TIME = /^((?:19|20)\d\d)[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const EXIF_OFFSET = /^([+-])(0\d|1[0-4]):([0-5]\d)$/;

/** With no offset of its own, the camera's clock is read in the device's zone. */
function timeTaken({ exif }: ExpandedTags, offsetAt: Clock['utcOffsetAt']) {
  const taken = exif?.DateTimeOriginal ?? exif?.DateTimeDigitized;
  const [, year, month, day, clock] =
    EXIF_TIME.exec(taken?.description ?? '') ?? [];
  const reading = `${year}-${month}-${day}T${clock}`;
  if (!year || new Date(`${reading}Z`).getUTCDate() !== Number(day)) {
    return null;
  }
  const [, sign, hours, minutes] =
    EXIF_OFFSET.exec(exif?.OffsetTimeOriginal?.description ?? '') ?? [];
  const east = Number(hours) * 60 + Number(minutes);
  return fromWallClock(
    reading,
    sign ? () => (sign === '-' ? 0 - east : east) : offsetAt,
  );
}

function positionTaken({ gps }: ExpandedTags) {
  const position = { lat: gps?.Latitude ?? NaN, lng: gps?.Longitude ?? NaN };
  return isRealPosition(position) ? position : null;
}

export const originInTags = (
  tags: ExpandedTags,
  offsetAt: Clock['utcOffsetAt'],
): Omit<PhotoOrigin, 'fingerprint'> => ({
  time: timeTaken(tags, offsetAt),
  position: positionTaken(tags),
});
