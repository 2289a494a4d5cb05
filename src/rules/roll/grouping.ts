import { MAX_PHOTOS } from '@/constants/limits';
import { SAME_MEAL_METRES, SAME_MEAL_PAUSE } from '@/constants/roll';
import { MINUTE } from '@/constants/time';
import type { PhotoOrigin } from '@/types/drafts';
import type { Look } from '@/types/food';
import type { Point } from '@/types/geo';
import type { MealTime } from '@/types/records';
import type { RollDish, RollMeal, RollPhoto } from '@/types/roll';
import { groupedBy } from '@/utils/collections';
import { ALIKE_FROM, likeness } from '../food/likeness';
import { metresBetween } from '../geo';

type Shot = Pick<PhotoOrigin, 'time' | 'position'>;

/** An undated photo sorts last. */
const takenAt = ({ time }: Shot): number =>
  time?.eatenAt ?? Number.MAX_SAFE_INTEGER;

export const oldestFirst = <T extends Shot>(photos: readonly T[]): T[] =>
  [...photos].sort((a, b) => takenAt(a) - takenAt(b));

/** By the photos' own times, so that correcting a date does not move its dish. */
export const inOrderTaken = (dishes: readonly RollDish[]): RollDish[] =>
  dishes
    .map(dish => ({ dish, start: Math.min(...dish.photos.map(takenAt)) }))
    .sort((a, b) => a.start - b.start)
    .map(({ dish }) => dish);

export const mealsOf = (all: readonly RollDish[]): RollMeal[] =>
  [...groupedBy(all, dish => dish.mealId)].flatMap(([id, dishes]) => {
    const lead = dishes.find(dish => !dish.skipped) ?? dishes[0];
    return lead ? { id, dishes, lead } : [];
  });

export const photosOf = (meal: RollMeal | undefined): RollPhoto[] =>
  meal?.dishes.flatMap(dish => dish.photos) ?? [];

/** The position nearest to all the others, which one stray fix does not move. */
export function centralPosition(photos: readonly Shot[]): Point | null {
  const points = photos.flatMap(photo => photo.position ?? []);
  const spreads = points.map(from =>
    points.reduce((sum, to) => sum + metresBetween(from, to), 0),
  );
  return points[spreads.indexOf(Math.min(...spreads))] ?? null;
}

/** What the camera's clock read, in milliseconds, whatever its zone. */
export const clockFace = ({ eatenAt, utcOffset }: MealTime) =>
  eatenAt + utcOffset * MINUTE;

/**
 * How long before or after a meal a photo was taken, or null if it is no part of it. Distance counts
 * from where the meal began, so that a walk never becomes one meal. Times are compared as the
 * camera's clock showed them, because a photo with no position has no zone to go by.
 */
function pauseWithin(meal: readonly Shot[], { time, position }: Shot) {
  const pause = Math.min(
    ...meal.map(other =>
      time && other.time
        ? Math.abs(clockFace(time) - clockFace(other.time))
        : Infinity,
    ),
  );
  const table = position && meal.find(photo => photo.position)?.position;
  const belongs = table
    ? pause <= SAME_MEAL_PAUSE.located &&
      metresBetween(table, position) <= SAME_MEAL_METRES
    : pause <= SAME_MEAL_PAUSE.unlocated;
  return belongs ? pause : null;
}

export const mealOfShot = (meals: readonly RollMeal[], shot: Shot) =>
  meals
    .flatMap(meal => {
      const pause = pauseWithin(photosOf(meal), shot);
      return pause === null ? [] : { meal, pause };
    })
    .sort((a, b) => a.pause - b.pause)[0]?.meal;

/** The same reading of the clock, in the zone of the meal's first photo that has a position. */
export function inZoneOfMeal(time: MealTime, meal: readonly Shot[]): MealTime {
  const { utcOffset } = meal.find(shot => shot.position)?.time ?? time;
  return { eatenAt: clockFace(time) - utcOffset * MINUTE, utcOffset };
}

/**
 * The dish of which this is another shot. Where the model could not look,
 * the photos of a meal stay together, and undated ones apart.
 */
export function dishOfShot(
  dishes: readonly RollDish[],
  photo: RollPhoto,
  looks: ReadonlyMap<string, Look>,
): RollDish | undefined {
  const look = looks.get(photo.id);
  const enough = photo.time ? ALIKE_FROM.plateAtOneTable : ALIKE_FROM.plate;
  const likenessTo = ({ id }: RollPhoto) => {
    const other = looks.get(id);
    return look && other ? likeness(look, other) : ALIKE_FROM.plateAtOneTable;
  };
  return dishes
    .filter(dish => !dish.skipped && dish.photos.length < MAX_PHOTOS)
    .map(dish => ({ dish, alike: Math.max(...dish.photos.map(likenessTo)) }))
    .filter(({ alike }) => alike >= enough)
    .sort((a, b) => b.alike - a.alike)[0]?.dish;
}
