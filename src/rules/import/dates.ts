import { DAY, SECOND } from '@/constants/time';
import type { DateOrder, RowTime } from '@/types/imports';
import type { MealTime } from '@/types/records';
import { foldText } from '@/utils/fold';
import { fromWallClock, mealTimeAt } from '../meals/mealTime';
import { LONGEST_VALUE } from './cellText';
import { splitClock, twoDigits } from './clock';
import { readNumber } from './numbers';

const MONTH_LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt', 'sv'];
export const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
const RANGE = /→|->|\s(?:[-–—]|to|until|bis|au)\s/;
/** The "-15" of "14-15 May 2025" or "May 14-15, 2025". */
const LAST_DAY_OF_RANGE =
  /(?<=(?:^|\s)\d\d?\.?) ?[-–] ?\d\d?\.?(?=,? (?:\d{4}|\p{L}{3}))/u;

/** A date with no time is put at noon, well clear of both its neighbours. */
const NOON = '12:00:00';

let months: Map<string, number> | undefined;

function monthsByOpening() {
  const table = new Map<string, number>();
  for (const language of MONTH_LANGUAGES) {
    const names = new Intl.DateTimeFormat(language, { month: 'long' });
    for (let month = 1; month <= 12; month++) {
      const name = foldText(names.format(new Date(2000, month - 1, 15)));
      for (let length = 3; length <= name.length; length++) {
        const opening = name.slice(0, length);
        table.set(opening, (table.get(opening) ?? month) === month ? month : 0);
      }
    }
  }
  return table;
}

/** From 1 to 12, or 0 when the word starts the name of no month or of several. */
const monthOf = (word: string): number =>
  (months ??= monthsByOpening()).get(word) ?? 0;

function calendarDay(year = '', month: string | number = '', day = '') {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
  const text = `${century}${year}-${twoDigits(month)}-${twoDigits(day)}`;
  const exists =
    /^(19|20)\d\d-\d\d-\d\d$/.test(text) &&
    new Date(text).getUTCDate() === Number(day);
  return exists ? text : null;
}

function readDay(text: string, order: DateOrder): string | null {
  const [first = '', second, third, extra] = text.match(/\d+/g) ?? [];
  const yearFirst = first.length === 4;
  if (third && !extra) {
    if (yearFirst) {
      return calendarDay(first, second, third);
    }
    return order === 'day-first'
      ? calendarDay(third, second, first)
      : calendarDay(third, first, second);
  }
  // The last such word, because Tuesday is "mar." in French and Spanish.
  const month = (text.match(/\p{L}{3,}/gu) ?? [])
    .map(monthOf)
    .filter(Boolean)
    .pop();
  if (!month || third) {
    return null;
  }
  return yearFirst
    ? calendarDay(first, month, second)
    : calendarDay(second, month, first);
}

/** A spreadsheet's day count, `YYYYMMDD`, or seconds or milliseconds since 1970. */
function readCount(count: number): RowTime | null {
  if (count > 20_000 && count < 70_000) {
    const days = Number.isInteger(count) ? count + 0.5 : count;
    const since = Math.round((days * DAY) / SECOND) * SECOND;
    const reading = new Date(SPREADSHEET_DAY_ZERO + since).toISOString();
    return { reading: reading.slice(0, 19), utcOffset: null };
  }
  const instant = [count, count * SECOND].find(ms => ms > 1e12 && ms < 4e12);
  if (instant) {
    return { instant: Math.round(instant) };
  }
  const [, year, month, day] = /^(\d{4})(\d\d)(\d\d)$/.exec(`${count}`) ?? [];
  const packed = calendarDay(year, month, day);
  return packed ? timeOnDay(packed) : null;
}

export const timeOnDay = (day: string) => ({
  reading: `${day}T${NOON}`,
  utcOffset: null,
});

function readWritten(text: string, order: DateOrder): RowTime | null {
  const { rest, clock, utcOffset } = splitClock(text);
  const day = readDay(rest.replace(LAST_DAY_OF_RANGE, ''), order);
  if (!day || !clock) {
    return day ? timeOnDay(day) : null;
  }
  const reading = `${day}T${clock}`;
  // Programs write UTC as "+00:00" too, wherever the meal was.
  return utcOffset === 0
    ? { instant: Date.parse(`${reading}Z`) }
    : { reading, utcOffset };
}

/** A date in any common spelling, with or without a time. Of a range, it is the start. */
export function readDate(cell: string, order: DateOrder): RowTime | null {
  if (cell.length > LONGEST_VALUE || !/\p{N}/u.test(cell)) {
    return null;
  }
  const count = readNumber(cell);
  if (!Number.isNaN(count)) {
    return readCount(count);
  }
  const text = foldText(cell);
  const [start = '', end] = text.split(RANGE);
  // "3 May 2025 - 19:30" is no range.
  const isRange =
    end && (splitClock(start).clock ?? /\d/.test(splitClock(end).rest));
  return (isRange && readWritten(start, order)) || readWritten(text, order);
}

/** The day as the file writes it, which for an instant is the day in UTC. */
export const statedDay = (time: RowTime): string =>
  ('instant' in time
    ? new Date(time.instant).toISOString()
    : time.reading
  ).slice(0, 10);

/** A time that names no zone, or only UTC, is shown in the zone of `offsetAt`. */
export function mealTimeOf(
  time: RowTime,
  offsetAt: (instant: number) => number,
): MealTime {
  const zone = (at: number) => time.utcOffset ?? offsetAt(at);
  return 'instant' in time
    ? mealTimeAt(time.instant, zone)
    : fromWallClock(time.reading, zone);
}
