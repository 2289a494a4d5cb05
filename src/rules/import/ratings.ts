import type { Rating } from '@/types/records';
import { readNumber } from './numbers';

export const STAR_SCALE = 5;

const DRAWN = /^([★⭐🌟*]+)(½?)([☆✩]*)$/u;
const WRITTEN =
  /^([\d.,]+)\s*(?:(%)|(?:\/|out of|of|sur|von|de|su)\s*(\d+))?\s*(?:stars?|[★⭐*])?$/iu;

export interface Score {
  value: number;
  /** Null when the cell does not say. */
  outOf: number | null;
}

/** "4", "4,5", "8/10", "80%", "4 stars" or "★★★★☆". */
export function readScore(cell: string): Score | null {
  const text = cell.replaceAll('\ufe0f', '');
  const [, full, half, empty = ''] = DRAWN.exec(text.replace(/\s/g, '')) ?? [];
  if (full) {
    const value = [...full].length + (half ? 0.5 : 0);
    return { value, outOf: empty ? Math.ceil(value) + empty.length : null };
  }
  const [, number = text, percent, scale] =
    WRITTEN.exec(text.replace(/\s?½/, '.5')) ?? [];
  const value = readNumber(number);
  const outOf = percent ? 100 : Number(scale) || null;
  return value >= 0 && value <= (outOf ?? 100) ? { value, outOf } : null;
}

/** The nearest whole star, with halves going up. */
export function starsOf({ value, outOf }: Score, scale: number): Rating {
  const stars = Math.round((value * STAR_SCALE) / (outOf ?? scale));
  return Math.min(STAR_SCALE, Math.max(1, stars)) as Rating;
}

/** The scale in a heading such as "Score (1-10)", "Rating /10" or "Out of 10". */
export const scaleInHeader = (header: string): string | undefined =>
  /(?:\/|out of|\b[01]\s*(?:[-–]|to))\s*(\d+)/i.exec(header)?.[1];
