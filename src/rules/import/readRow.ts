import { MAX_ROW_TAGS } from '@/constants/imports';
import {
  MAX_CALORIES,
  MAX_NAME_LENGTH,
  MAX_TAG_LENGTH,
} from '@/constants/limits';
import type {
  Cells,
  DateOrder,
  ImportRow,
  RowContext,
  RowTime,
  SourceRow,
} from '@/types/imports';
import { uniqueBy } from '@/utils/collections';
import { counted, singleLine } from '@/utils/text';
import { isFutureMeal } from '../meals/mealTime';
import { tagKey } from '../tags';
import { cleanText, holdsNoValue, shortened, splitTags } from './cellText';
import { readClock, readUtcOffset } from './clock';
import { mealTimeOf, readDate, statedDay, timeOnDay } from './dates';
import { isPlainlyNotFood } from './food';
import { linkPoint } from './mapLinks';
import { readNumber } from './numbers';
import { readPoint, readPosition } from './positions';
import { readPrice } from './prices';
import { readRank, readScore, STAR_SCALE, starsOf } from './ratings';
import { readVisited } from './visits';

/** A time that has passed here has passed wherever its place turns out to be. */
const LATEST_ZONE = -10 * 60;

type Cell = (field: keyof Cells) => string;

/** Keeps in a row's notes, with a remark, whatever cannot be carried over as it stands. */
function createKeeper(written: string) {
  const notes = [written];
  const remarks: string[] = [];

  function keep(label: string, text: string, why = '') {
    notes.push(`${label}: ${text}`);
    remarks.push(`${label} “${shortened(text, 40)}” ${why}kept in the notes`);
    return null;
  }

  return {
    keep,
    remarks,
    notes: () => notes.filter(Boolean).join('\n'),

    fitted(label: string, text: string, limit = MAX_NAME_LENGTH) {
      const whole = text && singleLine(text);
      const kept = shortened(whole, limit);
      if (kept !== whole) {
        notes.push(`${label}: ${whole}`);
        remarks.push(`${label} shortened, and kept whole in the notes`);
      }
      return kept || null;
    },

    value: <T>(label: string, text: string, read: (text: string) => T) =>
      holdsNoValue(text) ? null : (read(text) ?? keep(label, text)),
  };
}

type Keeper = ReturnType<typeof createKeeper>;

/** Joins a date to the columns for its time of day and its zone. */
function readTime(date: string, cell: Cell, order?: DateOrder): RowTime | null {
  // In a column of mixed spellings, a date that reads only one way is read that way.
  const read =
    (order && readDate(date, order)) ??
    readDate(date, 'day-first') ??
    readDate(date, 'month-first');
  if (!read) {
    return null;
  }
  const given = readUtcOffset(cell('utcOffset'));
  if ('instant' in read) {
    return given === null ? read : { ...read, utcOffset: given };
  }
  const day = statedDay(read);
  // Spreadsheets write a bare date with the time 00:00.
  const isBare = [timeOnDay(day).reading, `${day}T00:00:00`].includes(
    read.reading,
  );
  const time = isBare ? readClock(cell('time')) : null;
  const reading = time ? `${day}T${time.clock}` : read.reading;
  return given === null && time?.utcOffset === 0
    ? { instant: Date.parse(`${reading}Z`) }
    : { reading, utcOffset: given ?? time?.utcOffset ?? read.utcOffset };
}

function pastTime(
  date: string,
  cell: Cell,
  context: RowContext,
  keeper: Keeper,
) {
  const time = keeper.value('Date', date, text =>
    readTime(text, cell, context.dateOrder),
  );
  keeper.value('UTC offset', cell('utcOffset'), readUtcOffset);
  keeper.value('Time', cell('time'), text => time && readClock(text));
  return time &&
    isFutureMeal(
      mealTimeOf(time, () => LATEST_ZONE),
      context.now,
    )
    ? keeper.keep('Date', date, 'is in the future, so it is ')
    : time;
}

function readStars(text: string, context: RowContext, { remarks }: Keeper) {
  const score = readScore(text);
  // A bare 0 is how many apps and people write "not rated".
  if (!score || (!score.value && !score.outOf)) {
    return null;
  }
  const isOutOfFive = score.isInStars && !context.hasLongStars;
  const scale = (!isOutOfFive && context.ratingScale) || STAR_SCALE;
  const stars = starsOf(score, scale);
  if (scale === STAR_SCALE && !score.outOf && stars !== score.value) {
    remarks.push(`Rating ${text} becomes ${counted(stars, 'star')}`);
  }
  return stars;
}

function readCalories(text: string): number | null {
  const digits = text.replace(/ ?k?cal$/i, '').replace(/[.,\s](?=\d{3}$)/, '');
  const calories = Math.round(readNumber(digits));
  return calories >= 0 && calories <= MAX_CALORIES ? calories : null;
}

export const rowPoint = ({
  lat,
  lng,
  position = '',
  link = '',
  name = '',
}: Cells) =>
  readPoint(lat, lng) ??
  readPosition(position) ??
  linkPoint(link) ??
  readPosition(name);

function readNames(
  label: string,
  tags: string[],
  { fitted, keep }: Keeper,
): string[] {
  const names = tags.map(cleanText).filter(Boolean);
  const rest = names.splice(MAX_ROW_TAGS).join(', ');
  const kept = names.flatMap(tag => fitted(label, tag, MAX_TAG_LENGTH) ?? []);
  if (rest) {
    keep(`More ${label.toLowerCase()}s`, rest);
  }
  // A copy has no spare room, which counts over 50,000 rows.
  return (kept.length > 1 ? uniqueBy(kept, tagKey) : kept).slice();
}

const NO_REMARKS: ImportRow['remarks'] = [];

/** Understands one row. What cannot be read goes into its notes, with a remark. */
export function readRow(source: SourceRow, context: RowContext): ImportRow {
  const cell: Cell = field => {
    const text = source.cells[field];
    return text ? cleanText(text) : '';
  };
  const known = (field: keyof Cells) =>
    holdsNoValue(cell(field)) ? '' : cell(field);
  const keeper = createKeeper(cell('notes'));
  const { fitted, value, remarks } = keeper;

  const point = rowPoint(source.cells);
  const written = cell('position') || `${cell('lat')}, ${cell('lng')}`;
  if (!point && /[^-0\s.,]/.test(written)) {
    remarks.push(`“${shortened(written, 40)}” is not a position`);
  }

  const name = readPosition(cell('name')) ? null : fitted('Name', cell('name'));
  const dish = fitted('Dish', cell('dish'));
  const category = fitted('Category', cell('category'));
  const cuisine = fitted('Cuisine', known('cuisine'));
  const tags = readNames('Tag', source.tags, keeper);
  const company = known('people').replace(
    / (?:and|&) /g,
    known('people').includes(';') ? '$&' : ',',
  );
  const people = company
    ? readNames('Companion', splitTags(company), keeper)
    : undefined;
  const address = fitted('Address', cell('address'));
  const city = fitted('City', cell('city'));
  const state = fitted('State', known('state'));
  const country = fitted('Country', known('country'));
  const rating = value('Rating', cell('rating'), text =>
    readStars(text, context, keeper),
  );
  // In a table with both, the day that a row was added does not date its meal.
  const isUndatedMeal = rating && source.cells.date !== undefined;
  const date = known('date') || (isUndatedMeal ? '' : cell('savedDate'));
  const time = pastTime(date, cell, context, keeper);
  const price = value('Price', cell('price'), text =>
    readPrice(text, cell('currency')),
  );
  const calories = value('Calories', cell('calories'), readCalories);
  const ranked = value('Rank', cell('rank'), readRank);
  const isEaten =
    !!rating ||
    (readVisited(cell('visited')) ??
      readVisited(cell('rating')) ??
      !!(price || ranked || (time && known('date'))));
  const isLikelyFood = context.isOwn && (isEaten || !point);

  return {
    name,
    point,
    address,
    city,
    state,
    country,
    link: cell('link') || null,
    category,
    cuisine,
    dish,
    rating,
    isEaten,
    standing:
      ranked &&
      (ranked.rank - 1) / (ranked.last || context.lastRank || ranked.rank),
    time,
    price,
    calories,
    notes: keeper.notes(),
    tags,
    people,
    isFood:
      source.isFood ??
      (!!(dish || cuisine) ||
        !isPlainlyNotFood(name ?? '', category ?? '', tags, isLikelyFood)),
    skipped: source.skipped ?? null,
    remarks: remarks.length ? remarks : NO_REMARKS,
  };
}
