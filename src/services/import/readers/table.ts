import Papa from 'papaparse';
import { MAX_IMPORT_COLUMNS } from '@/constants/imports';
import { unguardedCell } from '@/rules/archive/cellText';
import { cleanText } from '@/rules/import/cellText';
import { fieldsNamedBy, looksLikeData } from '@/rules/import/columns';
import { ExplainedError } from '@/utils/errors';
import { mapPaced, type Pace } from '@/utils/pace';
import { checkRowCount, UnknownFileError } from '../refusals';

const SEPARATORS = [',', ';', '\t', '|'];
const FILLER = /^[\s\-–—=_$€£¥%°]*$/;
const OPENING = { rows: 30, length: 50_000 };

const filled = (row: readonly string[]) => row.filter(Boolean).length;
const cleanRow = (row: string[]) =>
  row.map(cell => unguardedCell(cleanText(cell)));

function parse(text: string, delimiter: string, preview = 0) {
  // papaparse takes a quote for text when a space comes before it.
  const padded = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`,
    'gm',
  );
  return Papa.parse<string[]>(text.replace(padded, '$1$2'), {
    delimiter,
    newline: '\n',
    preview,
  });
}

/** How many different fields a row names, unless it reads as data, like "Corner Cafe". */
function headingCount(row: readonly string[]): number {
  const cells = row.filter(Boolean).slice(0, MAX_IMPORT_COLUMNS);
  const matches = cells.map(fieldsNamedBy);
  const count = new Set(matches.flatMap(([match]) => match?.field ?? [])).size;
  const plain = matches.map(cell => cell.some(match => match.isWhole));
  const isHeadings = plain[0] || plain.filter(Boolean).length > 1;
  return isHeadings && !cells.some(looksLikeData) ? count : 0;
}

/** Where the table starts, below any title, and whether it starts with headings. */
function findStart(rows: string[][]) {
  const counts = rows.map(headingCount);
  const most = Math.max(...counts);
  const widest = Math.max(...rows.map(filled));
  const first = rows.findIndex(row => filled(row) > widest / 2);
  const named = counts.indexOf(most);
  const isBelowTitles = rows
    .slice(0, named)
    .every(row => filled(row) < filled(rows[named] ?? []));
  if (most && (named === first || (most > 1 && isBelowTitles))) {
    return { start: named, hasHeadings: true, score: most };
  }
  // Headings in an unknown language show as words above numbers, dates or links.
  const hasHeadings =
    !rows[first]?.some(looksLikeData) &&
    !!rows[first]?.some(
      (cell, column) =>
        cell && rows.some(row => looksLikeData(row[column] ?? '')),
    );
  const table = rows.slice(first).filter(filled);
  const even = table.filter(row => row.length === rows[first]?.length);
  const score = widest > 1 ? even.length / (table.length + 1) : 0.4;
  return { start: Math.max(0, first), hasHeadings, score };
}

function findLayout(text: string) {
  const opening = text.slice(0, OPENING.length);
  return SEPARATORS.map(separator => {
    const rows = parse(opening, separator, OPENING.rows).data.map(cleanRow);
    const layout = findStart(rows);
    const isSplit = layout.hasHeadings && filled(rows[layout.start] ?? []) > 1;
    return { ...layout, separator, rank: layout.score + Number(isSplit) };
  }).reduce((best, layout) => (layout.rank > best.rank ? layout : best));
}

/** Finds the table in delimited text, however it was saved. */
export async function readTable(raw: string, fileName: string, pace: Pace) {
  const text = raw.replace(/\r\n?/g, '\n').replace(/^sep=.(?=\n)/, '');
  const { separator, start, hasHeadings, score } = findLayout(text);
  // Any text parses as a table, so it takes known headings or the file's name to be one.
  if (score < 2 && !/\.[ct]sv$/i.test(fileName)) {
    throw new UnknownFileError();
  }
  const { data, errors } = parse(text, separator);
  if (errors[0]) {
    throw new ExplainedError(
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark (") out of place, so its cells can’t be told apart. Mend it and try again.`,
    );
  }
  const first = cleanRow(data[start] ?? []);
  if (filled(first) > MAX_IMPORT_COLUMNS) {
    throw new ExplainedError(
      `This file has too many columns. The limit is ${MAX_IMPORT_COLUMNS}.`,
    );
  }
  const body = data
    .slice(start + Number(hasHeadings))
    .filter(row => row.some(cell => !FILLER.test(cell)));
  checkRowCount(body.length);
  const overfull = body.find(row =>
    row.slice(first.length).some(cell => cell.trim()),
  );
  if (overfull) {
    throw new ExplainedError(
      `Row ${data.indexOf(overfull) + 1} has more cells than the table has columns. Put quotation marks round any cell that contains “${separator}”.`,
    );
  }
  const rows = await mapPaced(body, pace, cleanRow);
  return {
    headers: first.map(cell => (hasHeadings ? cell : '')),
    // Tables pasted one below another repeat their headings.
    rows: rows.filter(
      row =>
        !hasHeadings ||
        row.some((cell, column) => cell !== (first[column] ?? '')),
    ),
    titles: data
      .slice(0, start)
      .map(row => cleanRow(row).filter(Boolean).join(' '))
      .filter(Boolean),
  };
}
