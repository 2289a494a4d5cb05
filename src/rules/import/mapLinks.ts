import type { Point } from '@/types/geo';
import { RADIANS } from '../geo';
import { pastedPosition } from '../venues/pastedPosition';

// Links are only ever read as text.
const MAP_LINK =
  /^https?:\/\/(?:maps\.(?:google|apple|app\.goo)\.|(?:www\.)?google\.[a-z.]+\/maps|goo\.gl\/maps)/i;
const QUERY = /(?:[?&](?:q|query)=|\/maps\/(?:search|place)\/)([^&/?#]+)/;
const MIDDLE_OF_VIEW = /\/@[^/]*|\b(?:ll|center|cp)=[^&]*|#map=.*/g;
const FEATURE_ID = /(?:!1s|ftid=)0x([0-9a-f]{13,16}):/i;
const PLACE_NUMBER =
  /(?:!1s|ftid=)0x[0-9a-f]{1,16}:(0x[0-9a-f]{8,16})|[?&]cid=(\d{9,20})/i;
const LONGEST_LINK = 2000;

export const isMapLink = (link: string): boolean => MAP_LINK.test(link);

/** What a map link searches for: a name, an address or a position. */
export function linkQuery(link: string): string {
  const query = (isMapLink(link) && QUERY.exec(link)?.[1]) || '';
  try {
    return decodeURIComponent(query.replaceAll('+', ' '));
  } catch {
    return query;
  }
}

/** The position that a link marks. Where its map happened to be looking does not count. */
export const linkPoint = (link: string): Point | null =>
  link
    ? pastedPosition(link.slice(0, LONGEST_LINK).replace(MIDDLE_OF_VIEW, ''))
    : null;

/** Google's number for a place, which its lists write in hexadecimal and its other files in decimal. */
export function googlePlaceNumber(link: string): string | null {
  const [, hex, decimal] = PLACE_NUMBER.exec(link) ?? [];
  const digits = hex ?? decimal;
  return digits ? String(BigInt(digits)) : null;
}

// The S2 library's Hilbert curve: for each orientation, the quadrant at each step.
const QUADRANTS = ['0132', '0231', '3201', '3102'];
const TURNS = [1, 0, 0, 3];
const LEVELS = 24;

/** Undoes S2's quadratic projection. */
const faceOffset = (s: number) =>
  (s >= 0.5 ? 4 * s * s - 1 : 1 - 4 * (1 - s) ** 2) / 3;

/**
 * The first half of Google's feature id reads as an S2 cell near the place. That is
 * undocumented and can be kilometres out, so it aims a search and is never a pin.
 */
export function roughLinkPoint(link: string): Point | null {
  const hex = FEATURE_ID.exec(link)?.[1];
  if (!hex) {
    return null;
  }
  const bits = BigInt(`0x${hex}`).toString(2).padStart(64, '0');
  const face = parseInt(bits.slice(0, 3), 2);
  let [orientation, s, t] = [face & 1, 0, 0];
  for (let level = 1; level <= LEVELS; level++) {
    const step = parseInt(bits.slice(2 * level + 1, 2 * level + 3), 2);
    const quadrant = Number(QUADRANTS[orientation]?.[step]);
    s += (quadrant >> 1) / 2 ** level;
    t += (quadrant & 1) / 2 ** level;
    orientation ^= TURNS[step] ?? 0;
  }
  const [u, v] = [faceOffset(s), faceOffset(t)];
  const faces: [number, number, number][] = [
    [1, u, v],
    [-u, 1, v],
    [-u, -v, 1],
    [-1, -v, -u],
    [v, -1, -u],
    [v, u, -1],
  ];
  const vector = faces[face];
  if (!vector) {
    return null;
  }
  const [x, y, z] = vector;
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
    lng: Math.atan2(y, x) / RADIANS,
  };
}
