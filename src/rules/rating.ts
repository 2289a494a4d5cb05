import type { PinTone } from '@/types/map';
import type { Rating } from '@/types/records';

export const RATINGS: readonly Rating[] = [1, 2, 3, 4, 5];
export const FAVOURITE_MEAN = 4;

/** Rounded half up to 0.1, in whole numbers so that 4.35 cannot become 4.3. */
export const meanRating = (sum: number, count: number): number | null =>
  count ? Math.floor((20 * sum + count) / (2 * count)) / 10 : null;

export const PIN_TONES: Record<Rating, PinTone> = {
  5: 'gold',
  4: 'green',
  3: 'grey',
  2: 'red',
  1: 'red',
};
