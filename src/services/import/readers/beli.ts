import { readRank } from '@/rules/import/ratings';
import { hasHeaders, namedCells } from '@/rules/import/sheets';
import type { ImportSource, SourceRow, Spreadsheet } from '@/types/imports';
import { mapPaced } from '@/utils/pace';
import { checkRowLength } from '../refusals';
import { type Reading, sourceOf } from './source';

type Cell = (header: string) => string;

const TABLES = {
  rankings: ['Rank', 'Restaurant Name', 'Created Date', 'Visit Dates'],
  bookmarks: ['Business Name', 'Bookmarked Date'],
  notes: ['Field Type', 'Business Name', 'Note Text'],
  labels: ['Label Name', 'Business Name'],
};

const KINDS = new Map([
  ['RES', 'restaurant'],
  ['BAR', 'bar'],
  ['BAK', 'bakery'],
  ['COF', 'cafe'],
  ['DES', 'dessert'],
]);

const PYTHON_DATE = /\((\d{4}), ?(\d\d?), ?(\d\d?)|(\d{4})-(\d\d)-(\d\d)/g;

export const isBeliTable = (sheet: Spreadsheet): boolean =>
  Object.values(TABLES).some(headers => hasHeaders(sheet, ...headers));

const rowOf = (cell: Cell, cells: SourceRow['cells']): SourceRow => ({
  cells: {
    name: cell('Restaurant Name') || cell('Business Name'),
    city: cell('City'),
    category: KINDS.get(cell('Category').toUpperCase()),
    ...cells,
  },
  tags: [],
  isFood: true,
});

const placeOf = ({ cells }: SourceRow) => `${cells.name}\n${cells.city}`;

/** Beli's files join on name and city. It ranks places within their kind, and has no ratings. */
export async function readBeli(
  sheets: Spreadsheet[],
  { pace, tally }: Reading,
): Promise<ImportSource> {
  async function each(table: keyof typeof TABLES, take: (cell: Cell) => void) {
    for (const sheet of sheets) {
      if (hasHeaders(sheet, ...TABLES[table])) {
        await mapPaced(sheet.lines, pace, namedCells(sheet, take));
      }
    }
  }
  const rows: SourceRow[] = [];
  // What is said about a place goes with its first visit, which a later export still has.
  const firsts = new Map<string, SourceRow>();
  function add(row: SourceRow) {
    const first = firsts.get(placeOf(row)) ?? row;
    firsts.set(placeOf(row), first);
    rows.push(row);
    return row;
  }
  function firstRow(cell: Cell) {
    const row = rowOf(cell, { savedDate: cell('Created Date') });
    return firsts.get(placeOf(row)) ?? add(row);
  }

  const lastRanks = new Map<string, number>();
  await each('rankings', cell => {
    const last = lastRanks.get(cell('Category')) ?? 0;
    lastRanks.set(
      cell('Category'),
      Math.max(last, readRank(cell('Rank'))?.rank ?? 0),
    );
  });
  await each('rankings', cell => {
    const visits = [...cell('Visit Dates').matchAll(PYTHON_DATE)]
      .map(([, ...parts]) =>
        parts
          .filter(Boolean)
          .map(part => part.padStart(2, '0'))
          .join('-'),
      )
      .sort();
    const [first = cell('Created Date'), ...later] = visits;
    const rank = `${cell('Rank')}/${lastRanks.get(cell('Category'))}`;
    const { cells } = add(rowOf(cell, { rank, visited: 'yes', date: first }));
    for (const date of later) {
      tally(placeOf(add(rowOf(cell, { ...cells, date }))).length);
    }
  });
  await each('bookmarks', cell =>
    add(rowOf(cell, { savedDate: cell('Bookmarked Date') })),
  );
  await each('notes', cell => {
    const { cells } = firstRow(cell);
    const [field, joint] = /dish/i.test(cell('Field Type'))
      ? (['dish', '; '] as const)
      : (['notes', '\n'] as const);
    const text = (cells[field] ? cells[field] + joint : '') + cell('Note Text');
    checkRowLength(text.length, rows.length);
    cells[field] = text;
  });
  await each('labels', cell => firstRow(cell).tags.push(cell('Label Name')));
  return sourceOf('Beli', { parts: [{ name: 'Beli', rows }] });
}
