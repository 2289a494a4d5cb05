import Papa from 'papaparse';
import {
  MAX_CELL_LENGTH,
  MAX_IMPORT_COLUMNS,
  MAX_ROW_LENGTH,
} from '@/constants/imports';
import { cleanText } from '@/rules/import/cellText';
import { findStart, OPENING_ROWS } from '@/rules/import/tableStart';
import type { ImportSource } from '@/types/imports';
import { ExplainedError } from '@/utils/errors';
import { counted } from '@/utils/text';
import { mapPaced, stretch } from '@/utils/pace';
import { checkRowLength, UnknownFileError } from '../refusals';
import { sourceOf } from './source';
import { createTable } from './table';
import type { TextFile } from './text';

const SEPARATORS = [',', ';', '\t', '|'];
const SEPARATOR_LINE = /^sep=.(?=\n)/;

/** With one kind of line end. papaparse takes a quote for text when a space comes before it. */
const tidied = (text: string, separator: string) =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(
      new RegExp(
        `(^|[${separator}]) *("[^"]*(?:""[^"]*)*") *(?=[${separator}]|$)`,
        'gm',
      ),
      '$1$2',
    );

const parse = (text: string, delimiter: string, preview = 0) =>
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview,
    fastMode: preview ? false : undefined,
  });

async function findSeparator({ opening, pace }: TextFile) {
  const layouts = await mapPaced(SEPARATORS, stretch(pace, 0, 0), separator => {
    const text = tidied(opening, separator)
      .replace(SEPARATOR_LINE, '')
      .replace(/^[\s,;|]*\n/, '');
    const rows = parse(text, separator, OPENING_ROWS).data.map(row =>
      row.slice(0, MAX_IMPORT_COLUMNS).map(cleanText),
    );
    const { start, hasHeadings, score } = findStart(rows);
    const isSplit =
      hasHeadings && (rows[start] ?? []).filter(Boolean).length > 1;
    return { separator, score, rank: score + Number(isSplit) };
  });
  return layouts.reduce((best, next) => (next.rank > best.rank ? next : best));
}

const strayQuote = (row: number, otherwise = '') =>
  new ExplainedError(
    `Row ${row} has a quotation mark (") out of place, so its cells can’t be told apart${otherwise}. Mend it and try again.`,
  );

async function eachRow(
  file: TextFile,
  separator: string,
  take: (cells: string[], number: number) => void,
) {
  let count = 0;

  /** Gives back the start of a row whose quoted cell goes on in the next chunk. */
  function takeLines(lines: string): string {
    const tidy = tidied(lines, separator);
    const text = count ? tidy : tidy.replace(SEPARATOR_LINE, '');
    if (!/[^\s,;|]/.test(text)) {
      count += text.split('\n').length - 1;
      return '';
    }
    const { data, errors } = parse(text, separator);
    const [error] = errors;
    if (error && error.code !== 'MissingQuotes') {
      throw strayQuote(count + (error.row ?? 0) + 1);
    }
    data.pop();
    data.forEach(cells => take(cells, ++count));
    if (!error) {
      return '';
    }
    return data.length
      ? text.slice(parse(text, separator, data.length).meta.cursor)
      : text;
  }

  let rest = '';
  await file.each(chunk => {
    // A last "\r" may be half of a line end.
    const end =
      1 +
      Math.max(chunk.lastIndexOf('\n'), chunk.slice(0, -1).lastIndexOf('\r'));
    const open = end ? takeLines(rest + chunk.slice(0, end)) : '';
    if (open.length > 2 * MAX_ROW_LENGTH) {
      const limit = counted(MAX_CELL_LENGTH, 'character');
      throw strayQuote(count + 1, `, or has a cell of over ${limit}`);
    }
    rest = (end ? open : rest) + chunk.slice(end);
    // A quotation mark is written as two.
    checkRowLength((rest.length - chunk.length) / 2, count + 1);
  });
  if (takeLines(`${rest}\n`)) {
    throw strayQuote(count + 1);
  }
}

/** Finds the table in delimited text, however it was saved. */
export async function readCsv(file: TextFile): Promise<ImportSource> {
  const { separator, score } = await findSeparator(file);
  // Any text parses as a table, so it takes known headings or the file's name to be one.
  if (score < 2 && !/\.[ct]sv$/i.test(file.name)) {
    throw new UnknownFileError();
  }
  const table = createTable(file.name, file.tally, row => {
    throw new ExplainedError(
      `Row ${row} has more cells than the table has columns. Put quotation marks round any cell that contains “${separator}”.`,
    );
  });
  await eachRow(file, separator, table.add);
  return sourceOf('Spreadsheet', table.finish());
}
