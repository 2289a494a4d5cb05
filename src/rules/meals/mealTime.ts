import { DAY, MINUTE } from '@/constants/time';
import type { MealTime } from '@/types/records';

export type OffsetAt = (instant: number) => number;

/** What the clock on the wall read, as `YYYY-MM-DDTHH:mm`. */
export const wallClock = ({ eatenAt, utcOffset }: MealTime): string =>
  new Date(eatenAt + utcOffset * MINUTE).toISOString().slice(0, 16);

/** The meal's own date, as `YYYY-MM-DD`, wherever the device is now. */
export const localDay = (time: MealTime): string =>
  wallClock(time).slice(0, 10);

export const mealTimeAt = (instant: number, offsetAt: OffsetAt): MealTime => ({
  eatenAt: instant,
  utcOffset: offsetAt(instant),
});

/** The moment when a clock in the given zone read `YYYY-MM-DDTHH:mm[:ss]`. */
export function fromWallClock(reading: string, offsetAt: OffsetAt): MealTime {
  const asUtc = Date.parse(`${reading}Z`);
  const utcOffset = offsetAt(asUtc - offsetAt(asUtc) * MINUTE);
  return { eatenAt: asUtc - utcOffset * MINUTE, utcOffset };
}

/** A meal at another reading of the clock. One eaten in another zone stays in that zone. */
export function movedTo(
  time: MealTime,
  reading: string,
  offsetAt: OffsetAt,
): MealTime {
  const eatenHere = offsetAt(time.eatenAt) === time.utcOffset;
  return reading === wallClock(time)
    ? time
    : fromWallClock(reading, eatenHere ? offsetAt : () => time.utcOffset);
}

export const FUTURE_MEAL = 'This date is in the future.';

/** A day's grace allows for a clock that was set in another zone. */
export const isFutureMeal = ({ eatenAt }: MealTime, now: number): boolean =>
  eatenAt > now + DAY;
