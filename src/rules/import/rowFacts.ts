import type { ImportRow, PlannedRow } from '@/types/imports';
import type { Clock } from '@/types/platform';
import { mealDateLabel, priceLabel, starsLabel } from '@/rules/labels';
import { dotted } from '@/utils/text';
import { offsetAtPlace } from '../places/timeZones';
import { mealTimeOf } from './dates';
import { settlePrice } from './prices';

export interface Customs {
  clock: Pick<Clock, 'utcOffsetAt'>;
  currencyFor(countryCode: string | null): string | null;
}

interface Placed extends Pick<PlannedRow, 'place' | 'near'> {
  row: Pick<
    ImportRow,
    'dish' | 'rating' | 'isEaten' | 'time' | 'price' | 'tags'
  >;
}

/** A row's time and price, by the clock and the money of its place or, failing that, its town. */
export function localValues(
  { row, place, near }: Placed,
  { clock, currencyFor }: Customs,
) {
  const where = place ?? near;
  const usual = row.price && where ? currencyFor(where.countryCode) : null;
  return {
    time:
      row.time &&
      mealTimeOf(row.time, offsetAtPlace(clock, place?.record ?? near)),
    ...settlePrice(row.price, usual),
  };
}

/** One line by which a person knows a row again. */
export function rowFacts(planned: Placed, customs: Customs): string {
  const { dish, rating, isEaten, tags } = planned.row;
  const { time, priceAmount, currency } = localValues(planned, customs);
  return dotted(
    dish,
    rating && starsLabel(rating),
    isEaten && time && mealDateLabel(time),
    priceAmount !== null &&
      priceLabel(priceAmount, currency) +
        (currency ? '' : ' in the local currency'),
    tags.join(', '),
  );
}
