import { DAY, SECOND } from '@/constants/time';
import type { DateOrder, RowTime } from '@/types/imports';
import type { MealTime } from '@/types/records';
import { foldText } from '@/utils/fold';
import { fromWallClock, mealTimeAt } from '../mealTime';
import { readNumber } from './numbers';

const MONTH_LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt', 'sv'];
const CLOCK =
  /(?<!\d)(\d{1,2})(?:[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)?|(?=\s*[ap]\.?m\b))\s*(?:([ap])\.?m\.?)?\s*(z\b|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?/;
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
const LONGEST_DATE = 80;
const WIDEST_OFFSET = 14 * 60;

/** A date with no time is put at noon, well clear of both its neighbours. */
const NOON = '12:00:00';

let monthNames: string[][] | undefined;

/** From 1 to 12, or 0 when the word starts the name of no month or of several. */
function monthOf(word: string): number {
  monthNames ??= MONTH_LANGUAGES.map(language => {
    const names = new Intl.DateTimeFormat(language, { month: 'long' });
    return Array.from({ length: 12 }, (_, month) =>
      foldText(names.format(new Date(2000, month, 15))),
    );
  });
  const months = new Set(
    monthNames.flatMap(names =>
      names.flatMap((name, index) => (name.startsWith(word) ? index + 1 : [])),
    ),
  );
  return months.size === 1 ? Math.max(...months) : 0;
}

const twoDigits = (value: number | string) => String(value).padStart(2, '0');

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

export const timeOnDay = (day: string): RowTime => ({
  reading: `${day}T${NOON}`,
  utcOffset: null,
});

export const hasClock = (text: string): boolean => CLOCK.test(foldText(text));

export const isUtcOffset = (minutes: number): boolean =>
  Number.isInteger(minutes) && Math.abs(minutes) <= WIDEST_OFFSET;

/** A date in any common spelling, with or without a time. */
export function readDate(cell: string, order: DateOrder): RowTime | null {
  if (cell.length > LONGEST_DATE) {
    return null;
  }
  const count = readNumber(cell);
  if (!Number.isNaN(count)) {
    return readCount(count);
  }
  const text = foldText(cell);
  const day = readDay(text.replace(CLOCK, ' '), order);
  const [, hour, minute = '00', second = '00', half, utc, sign, ...zone] =
    CLOCK.exec(text) ?? [];
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : hour;
  if (!day || !(Number(hours) < 24) || minute > '59' || second > '59') {
    return day ? timeOnDay(day) : null;
  }
  const reading = `${day}T${twoDigits(Number(hours))}:${minute}:${second}`;
  if (utc && !sign) {
    return { instant: Date.parse(`${reading}Z`) };
  }
  const size = Number(zone[0]) * 60 + Number(zone[1] ?? 0);
  const offset = sign === '-' ? 0 - size : size;
  return { reading, utcOffset: isUtcOffset(offset) ? offset : null };
}

/** A file that names no zone, or gives only UTC, is shown in the device's. */
export function mealTimeOf(
  time: RowTime,
  offsetAt: (instant: number) => number,
): MealTime {
  return 'instant' in time
    ? mealTimeAt(time.instant, offsetAt)
    : fromWallClock(time.reading, at => time.utcOffset ?? offsetAt(at));
}
