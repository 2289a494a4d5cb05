import type { Point } from '@/types/geo';
import { isRealPosition } from '../geo';
import { pastedPosition } from '../venues/pastedPosition';
import { LONGEST_VALUE } from './cellText';
import { readNumber } from './numbers';

const WELL_KNOWN_TEXT = /^point\s*z?\s*\(\s*(\S+)\s+([^\s)]+)/i;
// Two fractions and no words, so that neither "1,120.50" nor a link passes.
const TWO_ANGLES = /^(?!.*[a-z]{2}).{0,9}\d[.,°º].{0,20}[\s,;].{0,9}\d[.,°º]/i;

export function readPoint(lat = '', lng = ''): Point | null {
  const point = { lat: readNumber(lat), lng: readNumber(lng) };
  if (isRealPosition(point)) {
    return point;
  }
  const both = `${lat}; ${lng}`;
  return both.length <= LONGEST_VALUE && /[°ºns]/i.test(lat)
    ? pastedPosition(both)
    : null;
}

/** Both numbers in one cell: latitude first, except in `POINT (lng lat)`. */
export function readPosition(text: string): Point | null {
  if (text.length > LONGEST_VALUE) {
    return null;
  }
  const [, lng, lat] = WELL_KNOWN_TEXT.exec(text) ?? [];
  if (lat) {
    return readPoint(lat, lng);
  }
  return TWO_ANGLES.test(text) ? pastedPosition(text) : null;
}
