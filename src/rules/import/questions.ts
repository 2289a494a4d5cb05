import type {
  DateOrder,
  ImportQuestion,
  RowContext,
  SourceRow,
} from '@/types/imports';
import { dayLabel } from '@/rules/labels';
import { shortened } from './cellText';
import { readDate, statedDay } from './dates';
import { readRank, readScore, STAR_SCALE } from './ratings';

const ORDERS: DateOrder[] = ['day-first', 'month-first'];
const USUAL_SCALES = [6, 7, 10, 20, 100];

/** What the rows of a part settle by themselves, and what only their owner can say. */
export interface Survey {
  settled: Omit<RowContext, 'now'>;
  questions: ImportQuestion[];
}

const rowLabel = ({ cells }: SourceRow, index: number) =>
  `Row ${index + 1}${cells.name ? ` (${shortened(cells.name, 60)})` : ''}`;

function dayIn(cell: string, order: DateOrder): string | null {
  const time = readDate(cell, order);
  return time && statedDay(time);
}

/** One date such as 23/04/2025 settles its whole table, unless another contradicts it. */
function surveyDates() {
  const shown = new Set<DateOrder>();
  const seen = new Set<string>();
  let question: ImportQuestion | undefined;

  function addCell(cell = '', row: SourceRow, index: number) {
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
  }

  return {
    add(row: SourceRow, index: number) {
      addCell(row.cells.date, row, index);
      addCell(row.cells.savedDate, row, index);
    },
    result: (): Survey =>
      shown.size === 1
        ? { settled: { dateOrder: [...shown][0] }, questions: [] }
        : { settled: {}, questions: question ? [question] : [] },
  };
}

function scaleQuestion(
  cause: string,
  scales: number[],
  highest: number,
): ImportQuestion {
  const five =
    highest > STAR_SCALE ? 'Out of 5, and higher counts as 5' : 'Out of 5';
  return {
    about: 'ratingScale',
    title: 'What are the ratings out of?',
    cause: `${cause} has a rating of ${highest}, so the scale is ambiguous. Ratings become 1 to 5 stars.`,
    options: [
      ...scales.map(value => ({ label: `Out of ${value}`, value })),
      { label: five, value: STAR_SCALE },
    ],
  };
}

/** A bare 4 among ratings such as 8/10 is out of ten as well. */
function surveyRatings() {
  const stated = new Map<number, number>();
  const bare = { count: 0, highest: 0, row: '' };
  let hasLongStars = false;
  return {
    add(row: SourceRow, index: number) {
      const score = row.cells.rating ? readScore(row.cells.rating) : null;
      const isLong = !!score?.isInStars && score.value > STAR_SCALE;
      if (!score?.value || (score.isInStars && !isLong)) {
        return;
      }
      if (score.outOf) {
        stated.set(score.outOf, (stated.get(score.outOf) ?? 0) + 1);
        return;
      }
      hasLongStars ||= isLong;
      bare.count++;
      if (score.value > bare.highest) {
        Object.assign(bare, {
          highest: score.value,
          row: rowLabel(row, index),
        });
      }
    },

    result(): Survey {
      const { count, highest } = bare;
      const fitting = [...stated.keys()].filter(scale => scale >= highest);
      const [only = 0] = stated.size === 1 ? fitting : [];
      const isRule = (stated.get(only) ?? 0) >= count || highest > STAR_SCALE;
      // A 4 among percentages is hardly 4%.
      if (only && isRule && (only <= 20 || highest > 20)) {
        return { settled: { hasLongStars, ratingScale: only }, questions: [] };
      }
      const usual = USUAL_SCALES.filter(
        scale =>
          highest > STAR_SCALE &&
          (scale === highest || (scale > highest && scale >= 10)),
      );
      const scales = [...new Set([...fitting, ...usual])]
        .filter(scale => scale !== STAR_SCALE)
        .slice(0, 2);
      const isOpen = count > 0 && scales.length > 0;
      return {
        settled: { hasLongStars },
        questions: isOpen ? [scaleQuestion(bare.row, scales, highest)] : [],
      };
    },
  };
}

export function createSurvey() {
  const surveys = [surveyDates(), surveyRatings()];
  let lastRank = 0;
  return {
    add(row: SourceRow, index: number) {
      if (!row.skipped) {
        surveys.forEach(survey => survey.add(row, index));
        lastRank = Math.max(
          lastRank,
          readRank(row.cells.rank ?? '')?.rank ?? 0,
        );
      }
    },
    result(): Survey {
      const results = surveys.map(survey => survey.result());
      return {
        settled: Object.assign(
          { lastRank },
          ...results.map(each => each.settled),
        ),
        questions: results.flatMap(each => each.questions),
      };
    },
  };
}
