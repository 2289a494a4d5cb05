import { SAME_PLACE_METRES } from '@/constants/limits';
import { MINUTE } from '@/constants/time';
import type { EntryForm, PhotoClue, Sitting } from '@/types/drafts';
import type { Point } from '@/types/geo';
import type { Place, PlaceChoice } from '@/types/journal';
import type { PositionFix } from '@/types/platform';
import { metresBetween } from '../geo';
import { isFutureMeal } from '../meals/mealTime';
import { pinChoice } from '../places/placeIdentity';

type Reading = Point & Pick<PositionFix, 'accuracy'>;

/** How far from a place someone can be and still be sitting in it. */
export const NEAR_METRES = 150;
const WORST_PIN_METRES = 100;
/** How far a phone wanders on one table, beyond what its fixes admit. */
const TABLE_METRES = 5;
/** From a place's pin to its furthest table. */
const ROOM_METRES = 40;
/** A photo does not say how good its position is. */
const PHOTO_METRES = 35;
const FRESH_FOR = 2 * MINUTE;
const SAME_SITTING = 45 * MINUTE;

export const isFresh = (fix: PositionFix, now: number): boolean =>
  now - fix.takenAt <= FRESH_FOR;

const errorOf = ({ accuracy }: Reading) => accuracy ?? WORST_PIN_METRES;

/** Whether the phone is near a dish's place, and has not moved since that was logged. */
export function isStillSeated({ place, fix: then }: Sitting, fix: Reading) {
  const fromPlace = metresBetween(fix, place) - errorOf(fix);
  return then
    ? fromPlace <= NEAR_METRES &&
        metresBetween(fix, then) <= errorOf(fix) + errorOf(then) + TABLE_METRES
    : fromPlace <= ROOM_METRES;
}

/** A photo gets more leeway when the phone itself is `seated` at the place. */
export const wasTakenAt = (position: Point, place: Point, seated: boolean) =>
  metresBetween(position, place) <=
  (seated ? NEAR_METRES + WORST_PIN_METRES : ROOM_METRES + PHOTO_METRES);

/** A place that has lost its entries is kept for a while, but is nobody's first guess. */
export const isInUse = (place: Place): boolean => place.hasPin || place.isHome;

/** The place of a first dish. `savedHere` are the open saved places within 25 m. */
export function placeAtFix(
  fix: Reading,
  savedHere: PlaceChoice[],
): PlaceChoice | null {
  const accuracy = fix.accuracy ?? Infinity;
  if (accuracy > WORST_PIN_METRES) {
    return null;
  }
  const [only, another] = savedHere;
  return only && !another && accuracy <= SAME_PLACE_METRES
    ? only
    : pinChoice(fix);
}

/** What the photos still in the form say. The first to be added that has a position speaks for all. */
export function clueOfPhotos(
  { clues, photos }: Pick<EntryForm, 'clues' | 'photos'>,
  now: number,
): Omit<PhotoClue, 'photoId'> {
  const present = clues.filter(clue =>
    photos.some(photo => photo.id === clue.photoId),
  );
  const placed = present.find(clue => clue.position);
  const timed = [placed, ...present].find(
    clue => clue?.time && !isFutureMeal(clue.time, now),
  );
  return { time: timed?.time ?? null, position: placed?.position ?? null };
}

/** Such a photo says that the meal was not eaten where the device is now. */
export const isFromEarlier = (
  { time }: Pick<PhotoClue, 'time'>,
  now: number,
): boolean => !!time && Math.abs(now - time.eatenAt) > SAME_SITTING;
