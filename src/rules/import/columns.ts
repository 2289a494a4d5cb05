import type { ImportField } from '@/types/imports';
import { isLink } from './cellText';
import { readClock } from './clock';
import { readDate } from './dates';
import { fieldsNamedBy } from './headings';
import { isMapLink } from './mapLinks';
import { readNumber } from './numbers';
import { readPoint, readPosition } from './positions';
import { readPrice } from './prices';
import { readRank, readScore } from './ratings';
import { readVisited } from './visits';

type CellTest = (cell: string) => boolean;

/** These bound the work on a table with hundreds of columns. */
const COLUMNS_TASTED = 30;
const RIVALS_TASTED = 6;

const isNumber: CellTest = cell => !Number.isNaN(readNumber(cell));
const isDate: CellTest = cell =>
  !!(readDate(cell, 'day-first') ?? readDate(cell, 'month-first'));
const isWords: CellTest = cell =>
  /\p{L}/u.test(cell) &&
  !isLink(cell) &&
  !readScore(cell) &&
  readVisited(cell) === null;
const isSentence: CellTest = cell =>
  /^\D/.test(cell) && cell.split(' ').length > 3;
const isDegrees: CellTest = cell => !!readPoint('1', cell);

/** What a column has to hold for its heading to be believed: "Note" is a rating in French. */
const EXPECTED: Partial<Record<ImportField, CellTest>> = {
  link: isLink,
  position: cell => !!readPosition(cell),
  lat: isDegrees,
  lng: isDegrees,
  date: isDate,
  savedDate: isDate,
  time: cell => !!readClock(cell),
  rank: cell => !!readRank(cell),
  visited: cell => readVisited(cell) !== null,
  state: isWords,
  people: isWords,
  rating: cell => !!readScore(cell),
  dish: isWords,
  name: isWords,
};

/** What gives a column away when its heading says nothing. */
const TELLTALE: [ImportField, CellTest][] = [
  ['link', isMapLink],
  ['position', cell => !!readPosition(cell)],
  ['date', cell => !isNumber(cell) && isDate(cell)],
  ['price', cell => !!readPrice(cell)?.currencies.length],
  ['rating', cell => !isNumber(cell) && !!readScore(cell)],
];

/** A value that no heading would be. */
export const looksLikeData: CellTest = cell =>
  isNumber(cell) || isLink(cell) || TELLTALE.some(([, test]) => test(cell));

/** Several columns can feed these; every other field takes one. */
const takesSeveralColumns = (field: ImportField): boolean =>
  field === 'notes' || field === 'tags' || field === 'address';

export function guessFields(headers: string[], samples: readonly string[][]) {
  const fields = headers.map((): ImportField | null => null);
  const share = (column: number, test: CellTest) => {
    const sample = samples[column] ?? [];
    return sample.filter(test).length / sample.length;
  };
  const assign = (column: number, field: ImportField) => {
    const isFree = takesSeveralColumns(field) || !fields.includes(field);
    if (fields[column] === null && isFree) {
      fields[column] = field;
    }
  };
  const firstOpen = (test: CellTest, least: number) =>
    fields.findIndex(
      (field, column) =>
        !field && column < COLUMNS_TASTED && share(column, test) >= least,
    );

  const matches = headers
    .flatMap((header, column) =>
      fieldsNamedBy(header).map(match => ({ ...match, column })),
    )
    .sort((a, b) => a.rank - b.rank);
  const tasted = new Map<ImportField, number>();
  const named = matches.flatMap(match => {
    const test = EXPECTED[match.field];
    const rivals = tasted.get(match.field) ?? 0;
    tasted.set(match.field, rivals + 1);
    if (test && rivals >= RIVALS_TASTED) {
      return [];
    }
    return { ...match, fit: test ? share(match.column, test) : NaN };
  });
  const isProof = ({ field, fit }: (typeof named)[number]) =>
    fit >= 0.5 && EXPECTED[field] !== isWords;
  [
    ...named.filter(isProof),
    ...named.filter(({ fit }) => !(fit < 0.5)),
    // A plain "Rating", "Date" or "Name" is kept however odd its cells.
    ...named.filter(
      ({ field, isPlain, isWhole }) => isPlain || (isWhole && field === 'name'),
    ),
  ].forEach(({ column, field }) => assign(column, field));

  TELLTALE.forEach(([field, test]) => assign(firstOpen(test, 0.8), field));
  if (!fields.includes('name')) {
    const location = headers.findIndex(header => /^location$/i.test(header));
    if (fields[location] === 'address') {
      fields[location] = 'name';
    }
    assign(firstOpen(isWords, 0.5), 'name');
  }
  if (!fields.includes('notes')) {
    assign(firstOpen(isSentence, 0.5), 'notes');
  }
  return fields;
}

/** Gives a column a field, taking it from the column that had it. */
export const withField = (
  fields: readonly (ImportField | null)[],
  column: number,
  field: ImportField | null,
) =>
  fields.map((current, index) => {
    if (index === column) {
      return field;
    }
    return field && current === field && !takesSeveralColumns(field)
      ? null
      : current;
  });

export function columnsProblem(fields: readonly (ImportField | null)[]) {
  const has = (field: ImportField) => fields.includes(field);
  if (has('lat') !== has('lng')) {
    return 'Latitude and longitude each need a column.';
  }
  return has('name') || has('lat') || has('position')
    ? null
    : 'One column has to hold the place’s name or its position.';
}
