import type { Point } from '@/types/geo';
import { isRealPosition } from '../geo';

const NUMBER = String.raw`([-+]?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER}[ +]*,[ +]*${NUMBER}(?![ +]*[\w.])`;

/** Where links keep a latitude and longitude: the marked place before the middle of the view. */
const IN_LINKS = [
  String.raw`.*!3d${NUMBER}!4d${NUMBER}`,
  String.raw`[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  String.raw`[?&](?:q|query|coordinate|daddr|destination)=(?:loc:)?${PAIR}`,
  String.raw`/maps/(?:place|search)/${PAIR}`,
  String.raw`^geo:${PAIR}`,
  String.raw`[?&](?:ll|center)=${PAIR}`,
  String.raw`[?&]cp=${NUMBER}~${NUMBER}`,
  String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`,
  String.raw`/@${PAIR}`,
].map(pattern => new RegExp(pattern, 'i'));

const LINK = /\b(?:https?:\/\/|geo:|maps:|www\.)\S+/i;
const LONGITUDE_FIRST = /^[^?]*\byandex\./i;

// 38.7107, 38°42.64' or 38°42'38.5".
const PART = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = String.raw`([-+]?${PART})(?:\s*[°º](?:\s*(${PART})\s*['′’](?:\s*(${PART})\s*(?:["″”]|''))?)?)?`;
const GAP = String.raw`\s*[,;\s]\s*`;
const SIGNED = new RegExp(`^${ANGLE}${GAP}${ANGLE}$`);
const COMPASS = /^([^NSEW]*)([NS])([^NSEW]*)([EW])([^NSEW]*)$/;

const real = (lat: number, lng: number): Point | null =>
  isRealPosition({ lat, lng }) ? { lat, lng } : null;

function degreesOf([degrees = '', minutes = '0', seconds = '0']: string[]) {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) {
    return NaN;
  }
  const fraction = Number(minutes) / 60 + Number(seconds) / 3600;
  return Number(degrees) + (degrees.startsWith('-') ? -fraction : fraction);
}

function fromCoordinates(text: string): Point | null {
  const bare = text
    .toUpperCase()
    .replace(/[()[\]]/g, '')
    .replace(/[−–]/g, '-')
    .trim()
    .replace(/^(-?\d+),(\d+)([,;]?\s+|;)(-?\d+),(\d+)$/, '$1.$2 $4.$5');
  const [, , northSouth, , eastWest] = COMPASS.exec(bare) ?? [];
  const parts = SIGNED.exec(bare.replace(COMPASS, '$1 $3 $5').trim());
  // "7 11" and "24, 7" are names.
  if (!parts || !(northSouth || /[.°]/.test(bare))) {
    return null;
  }
  const lat = degreesOf(parts.slice(1, 4));
  const lng = degreesOf(parts.slice(4));
  return real(
    northSouth === 'S' ? -Math.abs(lat) : lat,
    eastWest === 'W' ? -Math.abs(lng) : lng,
  );
}

function fromLink(link: string): Point | null {
  const plain = link.replace(/%([2-7][\da-f])/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  for (const pattern of IN_LINKS) {
    const [, first = NaN, second = NaN] =
      pattern.exec(plain)?.map(Number) ?? [];
    const point = LONGITUDE_FIRST.test(plain)
      ? real(second, first)
      : real(first, second);
    if (point) {
      return point;
    }
  }
  return null;
}

export const holdsLink = (text: string): boolean => LINK.test(text);

/** The position in typed coordinates or a full map link. A link is read, never opened. */
export function pastedPosition(text: string): Point | null {
  const [link] = LINK.exec(text) ?? [];
  return link ? fromLink(link) : fromCoordinates(text);
}
