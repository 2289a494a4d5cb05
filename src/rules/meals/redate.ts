import { MINUTE } from '@/constants/time';
import type { Point } from '@/types/geo';
import type { MealTime } from '@/types/records';
import { fromWallClock, localDay, type OffsetAt } from './mealTime';
import { mealsOf } from './grouping';

export type TimedDish = MealTime & Point & { id: string; placeId: string };

/** Each dish's time on another day, at the same time of day. A meal that ran past midnight still does. */
export function redated(
  dishes: readonly TimedDish[],
  day: string,
  zoneOf: (place: Point) => OffsetAt,
): Map<string, MealTime> {
  const times = new Map<string, MealTime>();
  for (const meal of mealsOf(dishes, dish => dish.placeId)) {
    const shift = Date.parse(day) - Date.parse(localDay(meal[0]));
    const zone = zoneOf(meal[0]);
    for (const { id, eatenAt, utcOffset } of shift ? meal : []) {
      const reading = new Date(eatenAt + utcOffset * MINUTE + shift);
      times.set(id, fromWallClock(reading.toISOString().slice(0, -1), zone));
    }
  }
  return times;
}

/** Another dish's time, once one of its meal has gone `from` one time `to` another. */
export const movedAlong = (
  dish: MealTime,
  from: MealTime,
  to: MealTime,
): MealTime => ({
  eatenAt: dish.eatenAt + to.eatenAt - from.eatenAt,
  utcOffset: to.utcOffset,
});

/** A time by the clock at one place reads the same at the place that it is corrected to, unless that is yet to come. */
export function rezoned(
  { eatenAt, utcOffset }: MealTime,
  from: OffsetAt,
  to: OffsetAt,
  now: number,
): MealTime {
  const offset = to(eatenAt);
  const then = eatenAt + (utcOffset - offset) * MINUTE;
  return from(eatenAt) === utcOffset && then <= now
    ? { eatenAt: then, utcOffset: offset }
    : { eatenAt, utcOffset };
}
