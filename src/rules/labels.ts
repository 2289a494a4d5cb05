import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import { DAY } from '@/constants/time';
import { METRES_PER_MILE } from './geo';
import { localDay, wallClock } from './meals/mealTime';
import { priceFormat } from './price';
import type { DistanceUnit } from '@/types/geo';
import type { MealTime } from '@/types/records';
import type { Venue } from '@/types/venues';
import { regionFormats, withRegionMarks } from '@/utils/region';
import { counted, dotted, grouped } from '@/utils/text';
import { isLatin } from './venues/names';

const FEET_PER_MILE = 5280;

const monthFirst = (pattern: string) =>
  pattern
    .replace(/(E) d/, '$1, d')
    .replace(/d (M+) y/, '$1 d, y')
    .replace(/d (M+)/, '$1 d');

/** "3 April 2026" for `2026-04-03`. Give the pattern day first: the region may turn it round. */
export const dayLabel = (day: string, pattern = 'd MMMM yyyy'): string =>
  format(
    parseISO(`${day}T12:00`),
    regionFormats().monthFirst ? monthFirst(pattern) : pattern,
  );

export const shortDayLabel = (day: string): string =>
  dayLabel(day, 'd MMM yyyy');

export const mealDateLabel = (time: MealTime): string =>
  shortDayLabel(localDay(time));

/** "20:15" or "8:15 PM". */
export function mealClockLabel(time: MealTime): string {
  const clock = wallClock(time).slice(-5);
  const hour = Number(clock.slice(0, 2));
  return regionFormats().hour12
    ? `${hour % 12 || 12}${clock.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}`
    : clock;
}

const daysBetween = (day: string, today: string) =>
  (Date.parse(today) - Date.parse(day)) / DAY;

/** "Today", "Yesterday", "Thu 7 Jan", or in another year "3 Apr 2025". */
export const recentDayLabel = (day: string, today: string): string =>
  ['Today', 'Yesterday'][daysBetween(day, today)] ??
  (day.startsWith(today.slice(0, 4))
    ? dayLabel(day, 'EEE d MMM')
    : shortDayLabel(day));

/** "May", or "May 2025" once that could be taken for a later May. */
export const monthLabel = (day: string, today: string): string =>
  dayLabel(day, daysBetween(day, today) < 330 ? 'MMMM' : 'MMMM yyyy');

/** "May 2025" for `2025-05`. */
export const monthAndYearLabel = (month: string): string =>
  dayLabel(`${month}-01`, 'MMMM yyyy');

export const monthName = (month: string): string =>
  dayLabel(`${month}-01`, 'MMMM');

/** "Today, 20:15". */
export const mealTimeLabel = (time: MealTime, today: string): string =>
  `${recentDayLabel(localDay(time), today)}, ${mealClockLabel(time)}`;

/** "5 days ago", "16 years ago"; null for yesterday and since. */
export function agoLabel(day: string, today: string): string | null {
  const days = daysBetween(day, today);
  return days > 1
    ? `${formatDistanceStrict(0, days * DAY, { roundingMethod: 'floor' })} ago`
    : null;
}

export const starsLabel = (rating: number): string => counted(rating, 'star');

export const kcalLabel = (kcal: number): string =>
  counted(kcal, 'kcal', 'kcal');

/** "4.5" or "4,5". */
export const tenthsLabel = (value: number): string =>
  withRegionMarks(value.toFixed(1));

const NUMBER = /\p{Nd}(?:.*\p{Nd})?/u;
const pricePatterns = new Map<string, string>();

/** The region's own sign, on its own side of the number. */
function amountLabel(amount: number, currency: string | null): string {
  const { locale } = regionFormats();
  const key = `${locale} ${currency}`;
  const pattern =
    pricePatterns.get(key) ??
    (currency
      ? new Intl.NumberFormat(locale, { style: 'currency', currency }).format(1)
      : '1');
  pricePatterns.set(key, pattern);
  const [number = ''] = NUMBER.exec(priceFormat(currency).format(amount)) ?? [];
  return pattern.replace(NUMBER, withRegionMarks(number));
}

export const priceLabel = (amount: number, currency: string | null): string =>
  amount === 0 ? 'Free' : amountLabel(amount, currency);

/** "80 m", "1.2 km", "37 km"; "260 ft", "0.7 mi", "23 mi". */
export function distanceLabel(metres: number, unit: DistanceUnit): string {
  const large = metres / (unit === 'km' ? 1000 : METRES_PER_MILE);
  const small = unit === 'km' ? metres : large * FEET_PER_MILE;
  const tens = Math.round(small / 10) * 10;
  if (tens < 1000) {
    return `${tens} ${unit === 'km' ? 'm' : 'ft'}`;
  }
  const tenths = Math.round(large * 10) / 10;
  return tenths < 10
    ? `${tenthsLabel(tenths)} ${unit}`
    : `${grouped(Math.round(large))} ${unit}`;
}

type Whereabouts = Partial<
  Record<'address' | 'district' | 'city', string | null>
>;

/** An address, with the district unless it is in Latin letters, and the town unless it says that. */
export const whereLabel = ({ address, district, city }: Whereabouts): string =>
  dotted(
    address,
    (!address || !isLatin(address)) && district,
    city && !address?.includes(city) && city,
  );

/** A name in another script has its Latin one beside it. */
export const placeLabel = (place: Pick<Venue, 'name' | 'latinName'>): string =>
  dotted(place.name, place.latinName);
