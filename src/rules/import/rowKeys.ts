import { MAX_NOTES_LENGTH } from '@/constants/limits';
import type { RowReceipt } from '@/types/importHistory';
import type { ImportRow, KeyedRow, PlannedRow } from '@/types/imports';
import { foldText } from '@/utils/fold';
import { idFromName } from '../places/placeIdentity';
import { tagKey } from '../tags';
import { shortened } from './cellText';
import { statedDay } from './dates';
import { googlePlaceNumber } from './mapLinks';
import { settlePrice } from './prices';

// Keys are stored and become ids, so what goes into them can never change.

export const importedId = (...parts: unknown[]): string =>
  idFromName(`import:${JSON.stringify(parts)}`);

function placeOf({
  name,
  point,
  address,
  city,
  state,
  country,
  link,
}: ImportRow) {
  const folded = (text: string | null) => foldText(text ?? '');
  if (point) {
    return [folded(name), point.lat.toFixed(5), point.lng.toFixed(5)];
  }
  const region = state || country ? [folded(state), folded(country)] : [];
  return [folded(name), folded(address), folded(city), link, ...region];
}

/**
 * Names the rows of one file by what they say, whatever their order or spelling.
 * Identical rows are numbered, because two identical coffees are two entries.
 */
export function createRowKeys(): (row: ImportRow) => KeyedRow {
  const repeats = new Map<string, number>();
  return row => {
    const place = placeOf(row);
    const content = JSON.stringify([
      place,
      foldText(row.dish ?? ''),
      row.notes,
      settlePrice(row.price, null).priceAmount,
      row.isEaten ? [row.rating, row.time] : row.tags.map(tagKey).sort(),
    ]);
    const first = importedId(content, 0);
    const repeat = repeats.get(first) ?? 0;
    repeats.set(first, repeat + 1);
    const key = repeat ? importedId(content, repeat) : first;
    return {
      key,
      placeKey: place.some(Boolean) ? importedId(place) : key,
      row,
    };
  };
}

/** The row as format 1 knew it, if that differs: with no region, cut notes, and eaten only if rated. */
export function format1Row(row: ImportRow): ImportRow | null {
  const notes = shortened(row.notes, MAX_NOTES_LENGTH);
  const isEaten = !!row.rating;
  const hasRegion = !row.point && (row.state || row.country);
  return hasRegion || notes !== row.notes || isEaten !== row.isEaten
    ? { ...row, state: null, country: null, notes, isEaten }
    : null;
}

/** Short, since it is only ever compared among the meals of one place. */
export const mealKey = (dish: string | null, day: string): string =>
  importedId(foldText(dish ?? ''), day).slice(-12);

/** A meal with no date has none, since a second undated ramen is a new meal. */
export const mealKeyOf = ({ isEaten, dish, time }: ImportRow) =>
  isEaten && time ? mealKey(dish, statedDay(time)) : undefined;

export function mapKeyOf({ link }: ImportRow): string | undefined {
  const number = link && googlePlaceNumber(link);
  return number ? importedId(number) : undefined;
}

export const tipIdOf = (spot: string): string => importedId('tip', spot);

/** An entry's tags are no part of its row's key, so this tells when only they have changed. */
export const tagsKeyOf = ({ tags, people = [] }: ImportRow): string =>
  tags.length + people.length
    ? importedId(
        ...[tags, people].map(names => names.map(tagKey).sort()),
      ).slice(-8)
    : '';

export function receiptOf(
  planned: PlannedRow,
  placeId: string,
  isNew: boolean,
): RowReceipt {
  const { key, placeKey, row, earlier, entryId, list } = planned;
  const isMeal = row.rating || (!isNew && earlier?.entryId);
  const receipt: RowReceipt = {
    key,
    placeKey,
    placeId: (!isNew && earlier?.placeId) || placeId,
    ...(isMeal && {
      entryId,
      mealKey: mealKeyOf(row),
      tagsKey: tagsKeyOf(row),
    }),
    mapKey: mapKeyOf(row),
    town: planned.town ?? earlier?.town,
    list,
  };
  return Object.fromEntries(
    Object.entries(receipt).filter(([, value]) => value !== undefined),
  ) as object as RowReceipt;
}
