import {
  MAX_CALORIES,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TAG_LENGTH,
} from '@/constants/limits';
import type {
  Cells,
  DateOrder,
  ImportAnswers,
  ImportRow,
  RowTime,
  SourceRow,
} from '@/types/imports';
import { uniqueBy } from '@/utils/collections';
import { counted, singleLine } from '@/utils/text';
import { tagKey } from '../tags';
import { cleanText, holdsNoValue, shortened } from './cellText';
import { hasClock, isUtcOffset, readDate } from './dates';
import { isPlainlyNotFood } from './food';
import { linkPoint } from './mapLinks';
import { readNumber } from './numbers';
import { readPoint, readPosition } from './positions';
import { readPrice } from './prices';
import { readScore, STAR_SCALE, starsOf } from './ratings';

function readTime(
  date: string,
  cells: Cells,
  order?: DateOrder,
): RowTime | null {
  const { time = '', utcOffset = '' } = cells;
  const text = hasClock(time) && !hasClock(date) ? `${date} ${time}` : date;
  // In a column of mixed spellings, a date that reads only one way is read that way.
  const inEitherOrder = (cell: string) =>
    (order && readDate(cell, order)) ??
    readDate(cell, 'day-first') ??
    readDate(cell, 'month-first');
  const read = inEitherOrder(text) ?? inEitherOrder(date);
  const minutes = Math.round(readNumber(utcOffset) * 60);
  return read && 'reading' in read && isUtcOffset(minutes)
    ? { ...read, utcOffset: minutes }
    : read;
}

function readCalories(text: string): number | null {
  const digits = text.replace(/\s*k?cal$/i, '').replace(/[.,\s](?=\d{3}$)/, '');
  const calories = Math.round(readNumber(digits));
  return calories >= 0 && calories <= MAX_CALORIES ? calories : null;
}

/** Understands one row. What cannot be read goes into its notes, with a remark. */
export function readRow(source: SourceRow, answers: ImportAnswers): ImportRow {
  const cell = (field: keyof Cells) => cleanText(source.cells[field] ?? '');
  const notes = [cell('notes')];
  const remarks: string[] = [];

  function fitted(label: string, text: string, limit = MAX_NAME_LENGTH) {
    const whole = singleLine(text);
    const kept = shortened(whole, limit);
    if (kept !== whole) {
      notes.push(`${label}: ${whole}`);
      remarks.push(`${label} shortened, and kept whole in the notes`);
    }
    return kept;
  }

  function value<T>(label: string, text: string, read: (text: string) => T) {
    const isEmpty = holdsNoValue(text);
    const result = isEmpty ? null : read(text);
    if (result === null && !isEmpty) {
      notes.push(`${label}: ${text}`);
      remarks.push(`${label} “${shortened(text, 40)}” kept in the notes`);
    }
    return result;
  }

  function readStars(text: string) {
    const score = readScore(text);
    // A bare 0 is how many apps and people write "not rated".
    if (!score || (!score.value && !score.outOf)) {
      return null;
    }
    const scale = answers.ratingScale ?? STAR_SCALE;
    const stars = starsOf(score, scale);
    if (scale === STAR_SCALE && !score.outOf && stars !== score.value) {
      remarks.push(`Rating ${text} becomes ${counted(stars, 'star')}`);
    }
    return stars;
  }

  const [lat, lng, link] = [cell('lat'), cell('lng'), cell('link')];
  const pointInName = readPosition(cell('name'));
  const point =
    readPoint(lat, lng) ??
    readPosition(cell('position')) ??
    linkPoint(link) ??
    pointInName;
  const written = cell('position') || `${lat}, ${lng}`;
  if (!point && /[^-0\s.,]/.test(written)) {
    remarks.push(`“${shortened(written, 40)}” is not a position`);
  }

  const name = pointInName ? '' : fitted('Name', cell('name'));
  const dish = fitted('Dish', cell('dish'));
  const category = fitted('Category', cell('category'));
  const tags = source.tags
    .map(tag => fitted('Tag', cleanText(tag), MAX_TAG_LENGTH))
    .filter(Boolean);
  const row = {
    name: name || null,
    point,
    address: fitted('Address', cell('address')) || null,
    city: fitted('City', cell('city')) || null,
    category: category || null,
    link: link || null,
    dish: dish || null,
    rating: value('Rating', cell('rating'), readStars),
    time: value('Date', cell('date'), date =>
      readTime(date, source.cells, answers.dateOrder),
    ),
    price: value('Price', cell('price'), price =>
      readPrice(price, cell('currency')),
    ),
    calories: value('Calories', cell('calories'), readCalories),
    tags: uniqueBy(tags, tagKey),
    isFood:
      source.isFood ?? (!!dish || !isPlainlyNotFood(name, category, tags)),
    skipped: source.skipped ?? null,
  };

  const whole = notes.filter(Boolean).join('\n');
  const kept = shortened(whole, MAX_NOTES_LENGTH);
  if (kept !== whole) {
    remarks.push(`Notes cut to ${counted(MAX_NOTES_LENGTH, 'character')}`);
  }
  return { ...row, notes: kept, remarks };
}
