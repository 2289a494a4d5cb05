import type { ExpandedTags } from 'exifreader';
import type { PhotoOrigin } from '@/types/drafts';
import type { Clock } from '@/types/platform';
import type { MealTime } from '@/types/records';
import { isRealPosition } from '../geo';
import { fromWallClock, mealTimeAt } from '../meals/mealTime';
import { offsetAtPlace } from '../places/timeZones';

type OffsetAt = (instant: number) => number;

const TIME = /^((?:19|20)\d\d)[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d(?::\d\d)?)/;
const OFFSET = /([+-])(0\d|1[0-4]):([0-5]\d)$/;
/** `33,27.0S`, `33,27,0S` or `-33.45`. */
const XMP_DEGREES = /^([+-]?)([\d.]+)(?:,([\d.]+))?(?:,([\d.]+))? ?([NSEW]?)$/;

/** With no offset of its own, the camera's clock is read in the zone given. */
function timeIn(text: string, offsetAt: OffsetAt): MealTime | null {
  const [, year, month, day, clock] = TIME.exec(text) ?? [];
  const reading = `${year}-${month}-${day}T${clock}`;
  if (!year || new Date(`${reading}Z`).getUTCDate() !== Number(day)) {
    return null;
  }
  if (text.endsWith('Z')) {
    return mealTimeAt(Date.parse(`${reading}Z`), offsetAt);
  }
  const [, sign, hours, minutes] = OFFSET.exec(text) ?? [];
  const east = Number(hours) * 60 + Number(minutes);
  return fromWallClock(
    reading,
    sign ? () => (sign === '-' ? 0 - east : east) : offsetAt,
  );
}

function timeTaken({ exif, xmp }: ExpandedTags, offsetAt: OffsetAt) {
  const taken = exif?.DateTimeOriginal ?? exif?.DateTimeDigitized;
  // Not XMP's CreateDate, which editors set to when a file was made.
  const texts = [
    `${taken?.description}${exif?.OffsetTimeOriginal?.description ?? ''}`,
    xmp?.DateTimeOriginal?.description,
    xmp?.DateCreated?.description,
  ];
  return texts.map(text => timeIn(text ?? '', offsetAt)).find(Boolean) ?? null;
}

function xmpDegrees({ xmp }: ExpandedTags, name: string): number {
  const [, sign, degrees, minutes = 0, seconds = 0, side] =
    XMP_DEGREES.exec(xmp?.[name]?.value.toString().trim() ?? '') ?? [];
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  const direction = sign || side || xmp?.[`${name}Ref`]?.value;
  return /^[-SW]/.test(String(direction)) ? -size : size;
}

/** Cameras write EXIF. Photo editors and geotagging tools may write XMP alone. */
const positionTaken = (tags: ExpandedTags) =>
  [
    { lat: tags.gps?.Latitude ?? NaN, lng: tags.gps?.Longitude ?? NaN },
    {
      lat: xmpDegrees(tags, 'GPSLatitude'),
      lng: xmpDegrees(tags, 'GPSLongitude'),
    },
  ].find(isRealPosition) ?? null;

export function originInTags(
  tags: ExpandedTags,
  clock: Pick<Clock, 'utcOffsetAt'>,
): Omit<PhotoOrigin, 'fingerprint'> {
  const position = positionTaken(tags);
  return { time: timeTaken(tags, offsetAtPlace(clock, position)), position };
}
