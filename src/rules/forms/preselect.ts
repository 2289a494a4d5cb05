import { SAME_PLACE_METRES } from '@/constants/limits';
import { MINUTE } from '@/constants/time';
import type { PhotoOrigin } from '@/types/drafts';
import type { PlaceChoice } from '@/types/journal';
import type { PositionFix } from '@/types/platform';
import { pinChoice } from '../placeIdentity';

const USABLE_FIX = { metres: 100, age: 2 * MINUTE };
const SAME_SITTING = 45 * MINUTE;

/** The place that a new entry starts with. `savedHere` are the open saved places within 25 m. */
export function placeAtFix(
  fix: PositionFix,
  savedHere: PlaceChoice[],
  now: number,
): PlaceChoice | null {
  const accuracy = fix.accuracy ?? Infinity;
  if (accuracy > USABLE_FIX.metres || now - fix.takenAt > USABLE_FIX.age) {
    return null;
  }
  const [only, another] = savedHere;
  return only && !another && accuracy <= SAME_PLACE_METRES
    ? only
    : pinChoice(fix);
}

/** Such a photo says that the meal was not eaten where the device is now. */
export const isFromEarlier = ({ time }: PhotoOrigin, now: number): boolean =>
  !!time && Math.abs(now - time.eatenAt) > SAME_SITTING;
