import type { Verdict } from '@/types/places';

/** From this mean up, a dish is worth ordering again and a place is worth going back to. */
export const GOOD_MEAN = 3.5;
const POOR_MEAN = 2.5;

export function verdictOn(mean: number): Verdict {
  if (mean >= GOOD_MEAN) {
    return 'again';
  }
  return mean < POOR_MEAN ? 'skip' : 'fine';
}
