import { looksLikeData } from './columns';
import { fieldsNamedBy } from './headings';

/** A table starts within this many rows, and shows what it is in this many columns. */
export const OPENING_ROWS = 30;
const OPENING_COLUMNS = 24;

const filled = (row: readonly string[]) => row.filter(Boolean).length;

/** How many different fields a row names, unless it reads as data, like "Corner Cafe". */
function headingCount(row: readonly string[]): number {
  const cells = row.filter(Boolean).slice(0, OPENING_COLUMNS);
  const matches = cells.map(fieldsNamedBy);
  const count = new Set(matches.flatMap(([match]) => match?.field ?? [])).size;
  const plain = matches.map(cell => cell.some(match => match.isWhole));
  const isHeadings = plain[0] || plain.filter(Boolean).length > 1;
  return isHeadings && !cells.some(looksLikeData) ? count : 0;
}

/** Where the table starts, below any title, and whether it starts with headings. */
export function findStart(rows: readonly string[][]) {
  const counts = rows.map(headingCount);
  const most = Math.max(0, ...counts);
  const widest = Math.max(0, ...rows.map(filled));
  const first = rows.findIndex(row => filled(row) > widest / 2);
  const named = counts.indexOf(most);
  const isBelowTitles = rows
    .slice(0, named)
    .every(row => filled(row) < filled(rows[named] ?? []));
  if (most && (named === first || (most > 1 && isBelowTitles))) {
    return { start: named, hasHeadings: true, score: most };
  }
  // Headings in an unknown language show as words above numbers, dates or links.
  const top = rows[first]?.slice(0, OPENING_COLUMNS) ?? [];
  const hasHeadings =
    !top.some(looksLikeData) &&
    top.some(
      (cell, column) =>
        cell && rows.some(row => looksLikeData(row[column] ?? '')),
    );
  const table = rows.slice(first).filter(filled);
  const even = table.filter(row => row.length === rows[first]?.length);
  const score = widest > 1 ? even.length / (table.length + 1) : 0.4;
  return { start: Math.max(0, first), hasHeadings, score };
}
