import type {
  DateOrder,
  ImportAnswers,
  ImportQuestion,
  SourceRow,
} from '@/types/imports';
import { dayLabel } from '@/utils/format';
import { localDay } from '../mealTime';
import { mealTimeOf, readDate } from './dates';
import { readScore, STAR_SCALE } from './ratings';

const ORDERS: DateOrder[] = ['day-first', 'month-first'];
const USUAL_SCALES = [6, 7, 10, 20, 100];

const rowLabel = ({ cells }: SourceRow, index: number) =>
  `Row ${index + 1}${cells.name ? ` (${cells.name})` : ''}`;

function dayIn(cell: string, order: DateOrder): string | null {
  const time = readDate(cell, order);
  return time && localDay(mealTimeOf(time, () => 0));
}

/** One date such as 23/04/2025 settles its whole column, unless another contradicts it. */
function surveyDates(rows: readonly SourceRow[]) {
  const shown = new Set<DateOrder>();
  let question: ImportQuestion | undefined;
  const seen = new Set<string>();
  rows.forEach((row, index) => {
    const cell = row.cells.date;
    if (!cell || /^\d{4}/.test(cell) || seen.has(cell)) {
      return;
    }
    seen.add(cell);
    const [dayFirst, monthFirst] = ORDERS.map(order => dayIn(cell, order));
    if (!dayFirst !== !monthFirst) {
      shown.add(dayFirst ? 'day-first' : 'month-first');
    } else if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      question ??= {
        about: 'dateOrder',
        title: 'Which comes first, the day or the month?',
        cause: `${rowLabel(row, index)} has the date ${cell}, which is ambiguous.`,
        options: [
          { label: `Day first: ${dayLabel(dayFirst)}`, value: 'day-first' },
          {
            label: `Month first: ${dayLabel(monthFirst)}`,
            value: 'month-first',
          },
        ],
      };
    }
  });
  return shown.size === 1 ? { order: [...shown][0] } : { question };
}

function ratingQuestion(rows: readonly SourceRow[]): ImportQuestion | null {
  let highest = STAR_SCALE;
  let cause = '';
  rows.forEach((row, index) => {
    const score =
      row.cells.rating && !row.skipped ? readScore(row.cells.rating) : null;
    if (score && !score.outOf && score.value > highest) {
      highest = score.value;
      cause = `${rowLabel(row, index)} has a rating of ${highest}, so the scale is ambiguous. Ratings become 1 to 5 stars.`;
    }
  });
  if (!cause) {
    return null;
  }
  const scales = USUAL_SCALES.filter(
    scale => scale === highest || (scale > highest && scale >= 10),
  );
  return {
    about: 'ratingScale',
    title: 'What are the ratings out of?',
    cause,
    options: [
      ...scales.slice(0, 2).map(value => ({ label: `Out of ${value}`, value })),
      { label: 'Out of 5, and higher counts as 5', value: STAR_SCALE },
    ],
  };
}

/** What the rows settle by themselves, and what only their owner can say. */
export function surveyRows(rows: readonly SourceRow[]): {
  settled: ImportAnswers;
  questions: ImportQuestion[];
} {
  const dates = surveyDates(rows);
  return {
    settled: { dateOrder: dates.order },
    questions: [dates.question, ratingQuestion(rows)].filter(part => !!part),
  };
}
