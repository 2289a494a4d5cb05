import type { Rating } from '@/types/records';
import { LONGEST_VALUE } from './cellText';
import { readNumber } from './numbers';

export const STAR_SCALE = 5;

const DRAWN = /^([★⭐🌟*]+)(½?)([☆✩]*)$/u;
const WRITTEN =
  /^([\d.,]+)\s*(?:(%)|(?:\/|out of|of|sur|von|de|su)\s*(\d+))?\s*(stars?|[★⭐*])?$/iu;

export interface Score {
  value: number;
  /** Null when the cell does not say. */
  outOf: number | null;
  /** It counts stars, as “★★★” and “3 stars” do. */
  isInStars: boolean;
}

/** "4", "4,5", "8/10", "80%", "4 stars" or "★★★★☆". */
export function readScore(cell: string): Score | null {
  if (cell.length > LONGEST_VALUE) {
    return null;
  }
  const text = cell.replaceAll('\ufe0f', '');
  const [, full, half, empty = ''] = DRAWN.exec(text.replace(/\s/g, '')) ?? [];
  if (full) {
    const value = [...full].length + (half ? 0.5 : 0);
    const outOf = empty ? Math.ceil(value) + empty.length : null;
    return { value, outOf, isInStars: true };
  }
  const [, number = text, percent, scale, stars] =
    WRITTEN.exec(text.replace(/\s?½/, '.5')) ?? [];
  const value = readNumber(number);
  const outOf = percent ? 100 : Number(scale) || null;
  return value >= 0 && value <= (outOf ?? 100)
    ? { value, outOf, isInStars: !!stars }
    : null;
}

/** The nearest whole star, with halves going up. */
export function starsOf({ value, outOf }: Score, scale: number): Rating {
  const stars = Math.round((value * STAR_SCALE) / (outOf ?? scale));
  return Math.min(STAR_SCALE, Math.max(1, stars)) as Rating;
}

/** "3", "#3", "3rd", or "3/40" with the length of its ranking. */
export function readRank(cell: string) {
  const [rank = NaN, last] = cell
    .split('/', 2)
    .map(part => readNumber(part.replace(/^#|(?:st|nd|rd|th)$/gi, '')));
  return Number.isInteger(rank) && rank > 0
    ? { rank, last: last && last >= rank ? last : null }
    : null;
}

/** Five stars for the top third of a ranking, four for the middle and three for the rest. */
export const starsByStanding = (standing: number): Rating =>
  standing < 1 / 3 ? 5 : standing < 2 / 3 ? 4 : 3;

/** The scale in a heading such as "Score (1-10)", "Rating /10" or "Out of 10". */
export const scaleInHeader = (header: string): string | undefined =>
  /(?:\/|out of|\b[01]\s*(?:[-–]|to))\s*(\d+)/i.exec(header)?.[1];
