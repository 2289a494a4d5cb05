import type { ImportField } from '@/types/imports';
import { holdsNoValue, isLink, plainWords, wordSet } from './cellText';
import { hasClock, readDate } from './dates';
import { HEADER_WORDS } from './headerWords';
import { isMapLink } from './mapLinks';
import { readNumber } from './numbers';
import { readPoint, readPosition } from './positions';
import { readPrice } from './prices';
import { readScore } from './ratings';

type CellTest = (cell: string) => boolean;

const SAMPLE_SIZE = 30;
const FILLER = wordSet(
  'my our your the of i we what du de del do name nom nombre',
);
const ABOUT_SOMETHING_ELSE = wordSet(
  'id ids code count number no total photo photos image phone email google yelp',
);

const ONLY_ALONE = wordSet('x y long');

const HEADINGS = Object.entries(HEADER_WORDS).map(([field, list]) => ({
  field: field as ImportField,
  phrases: list.split(',').map(phrase => plainWords(phrase).join(' ')),
}));

const isNumber: CellTest = cell => !Number.isNaN(readNumber(cell));
const isDate: CellTest = cell =>
  !!(readDate(cell, 'day-first') ?? readDate(cell, 'month-first'));
const isWords: CellTest = cell =>
  /\p{L}/u.test(cell) && !isLink(cell) && !readScore(cell);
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
  time: hasClock,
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

/** The fields that a heading may name. The lower the rank, the likelier. */
export function fieldsNamedBy(header: string) {
  const words = plainWords(
    header.replace(/\(.*\)/, '').replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2'),
  );
  const telling = words.filter(word => !FILLER.has(word));
  const phrase = (telling.length ? telling : words).join(' ');
  const isAside = words.some(word => ABOUT_SOMETHING_ELSE.has(word));
  return HEADINGS.flatMap(({ field, phrases }, order) => {
    if (phrases.includes(phrase)) {
      const rank = order + 100 * phrases.indexOf(phrase);
      return [{ field, rank, isWhole: true }];
    }
    const part = phrases.findIndex(
      word => words.includes(word) && !ONLY_ALONE.has(word),
    );
    return part < 0 || isAside
      ? []
      : [{ field, rank: 1e4 * (order + 1) + part, isWhole: false }];
  });
}

export function sampleOf(rows: readonly string[][], column: number): string[] {
  const sample: string[] = [];
  for (const row of rows) {
    const cell = row[column] ?? '';
    if (!holdsNoValue(cell) && sample.push(cell) === SAMPLE_SIZE) {
      break;
    }
  }
  return sample;
}

/** Several columns can feed these; every other field takes one. */
const takesSeveralColumns = (field: ImportField): boolean =>
  field === 'notes' || field === 'tags' || field === 'address';

export function guessFields(headers: string[], rows: readonly string[][]) {
  const fields = headers.map((): ImportField | null => null);
  const samples = headers.map((_, column) => sampleOf(rows, column));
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
    fields.findIndex((field, column) => !field && share(column, test) >= least);

  const named = headers
    .flatMap((header, column) =>
      fieldsNamedBy(header).map(match => {
        const test = EXPECTED[match.field];
        return { ...match, column, fit: test ? share(column, test) : NaN };
      }),
    )
    .sort((a, b) => a.rank - b.rank);
  const isProof = ({ field, fit }: (typeof named)[number]) =>
    fit >= 0.5 && EXPECTED[field] !== isWords;
  [
    ...named.filter(isProof),
    ...named.filter(({ fit }) => !(fit < 0.5)),
    // A plain "Rating", "Date" or "Name" is kept however odd its cells.
    ...named.filter(
      ({ field, rank, isWhole }) => rank < 100 || (isWhole && field === 'name'),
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
