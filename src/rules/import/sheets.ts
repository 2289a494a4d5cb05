import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { Spreadsheet } from '@/types/imports';
import { groupedBy } from '@/utils/collections';
import { ownCopy } from '@/utils/text';
import { holdsNoValue, shortened } from './cellText';
import { guessFields } from './columns';
import { fieldsNamedBy } from './headings';

const SAMPLE = { count: 30, length: 300 };

/** No cell holds it, once cleaned. */
const JOINT = '\0';

export const packed = (cells: readonly string[]): string =>
  ownCopy(cells.join(JOINT));
export const cellsOf = (line: string): string[] => line.split(JOINT);

/** Takes rows of cleaned cells, and then guesses what their columns hold. */
export function createSheet(name: string, headings: readonly string[]) {
  const lines: string[] = [];
  const samples = headings.map((): string[] => []);
  return {
    add(cells: readonly string[]): string {
      cells.forEach((cell, column) => {
        const sample = (samples[column] ??= []);
        if (sample.length < SAMPLE.count && !holdsNoValue(cell)) {
          sample.push(cell.slice(0, SAMPLE.length));
        }
      });
      const line = packed(cells);
      lines.push(line);
      return line;
    },

    finish(): Spreadsheet {
      const headers = samples.map((_, column) =>
        shortened(headings[column] ?? '', MAX_NAME_LENGTH),
      );
      const fields = guessFields(headers, samples);
      return { name, headers, lines, samples, fields };
    },
  };
}

const headerKey = (header: string) =>
  header.toLowerCase().replace(/[\s._-]/g, '');

export function hasHeaders({ headers }: Spreadsheet, ...wanted: string[]) {
  const keys = headers.map(headerKey);
  return wanted.every(name => keys.includes(headerKey(name)));
}

/** Reads the lines of a table whose headings are known. A missing column is blank. */
export function namedCells<Row>(
  { headers }: Spreadsheet,
  read: (cell: (header: string) => string) => Row,
): (line: string) => Row {
  const keys = headers.map(headerKey);
  const columns: Record<string, number> = {};
  return line => {
    const cells = cellsOf(line);
    return read(
      name => cells[(columns[name] ??= keys.indexOf(headerKey(name)))] ?? '',
    );
  };
}

/** Its headings name a place and something about it, unlike a summary's or an account file's. */
function holdsPlaces({ headers, fields }: Spreadsheet): boolean {
  const named = fields.filter((field, column) =>
    fieldsNamedBy(headers[column] ?? '').some(
      match => match.field === field && (match.isWhole || field !== 'name'),
    ),
  );
  return named.length > 1 && (named.includes('name') || named.includes('lat'));
}

/** The sheets that start ticked. */
export function likelySheets(sheets: Spreadsheet[], hasOtherRows: boolean) {
  const likely = sheets.filter(holdsPlaces);
  return likely.length || hasOtherRows ? likely : sheets.slice(0, 1);
}

/** Sheets with the same headings, such as one for each year, have their columns confirmed once. */
export const sheetsAlike = (
  sheets: readonly Spreadsheet[],
): Spreadsheet[][] => [
  ...groupedBy(sheets, sheet =>
    sheet.headers.some(Boolean) ? packed(sheet.headers.map(headerKey)) : sheet,
  ).values(),
];
