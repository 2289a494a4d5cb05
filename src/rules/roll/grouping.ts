import { MAX_PHOTOS } from '@/constants/limits';
import { SAME_MEAL_METRES, SAME_MEAL_PAUSE } from '@/constants/roll';
import type { PhotoOrigin } from '@/types/drafts';
import type { Point } from '@/types/geo';
import { chunked } from '@/utils/collections';
import { metresBetween } from '../geo';

type Shot = Pick<PhotoOrigin, 'time' | 'position'>;

/** An undated photo sorts last. */
export const takenAt = ({ time }: Shot): number =>
  time?.eatenAt ?? Number.MAX_SAFE_INTEGER;

export const oldestFirst = <T extends Shot>(photos: readonly T[]): T[] =>
  [...photos].sort((a, b) => takenAt(a) - takenAt(b));

/** Distance counts from where the meal began, so that a walk never becomes one meal. */
function continues(meal: readonly Shot[], { time, position }: Shot): boolean {
  const latest = meal.at(-1)?.time;
  if (!time || !latest) {
    return false;
  }
  const pause = time.eatenAt - latest.eatenAt;
  const table = position && meal.find(photo => photo.position)?.position;
  return table
    ? pause <= SAME_MEAL_PAUSE.located &&
        metresBetween(table, position) <= SAME_MEAL_METRES
    : pause <= SAME_MEAL_PAUSE.unlocated;
}

/**
 * Meals, oldest first. An undated photo stands alone, and a meal with
 * more photos than an entry can hold is shared evenly among several.
 */
export function groupIntoMeals<T extends Shot>(photos: readonly T[]): T[][] {
  const meals: T[][] = [];
  for (const photo of oldestFirst(photos)) {
    const meal = meals.at(-1);
    if (meal && continues(meal, photo)) {
      meal.push(photo);
    } else {
      meals.push([photo]);
    }
  }
  return meals.flatMap(meal => {
    const entries = Math.ceil(meal.length / MAX_PHOTOS);
    return chunked(meal, Math.ceil(meal.length / entries));
  });
}

/** The position nearest to all the others, which one stray fix does not move. */
export function centralPosition(photos: readonly Shot[]): Point | null {
  const points = photos.flatMap(photo => photo.position ?? []);
  const spread = (from: Point) =>
    points.reduce((sum, to) => sum + metresBetween(from, to), 0);
  return [...points].sort((a, b) => spread(a) - spread(b))[0] ?? null;
}
