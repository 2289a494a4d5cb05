import { unguardedCell } from '@/rules/archive/cellText';
import { cleanText, withoutNotionLinks } from '@/rules/import/cellText';
import { createSheet } from '@/rules/import/sheets';
import { findStart, OPENING_ROWS } from '@/rules/import/tableStart';
import { checkCellLength, checkColumnCount, checkRowLength } from '../refusals';
import { leftOutNotice, type Reading } from './source';

const FILLER = /^[\s\-–—=_$€£¥%°]*$/;

interface Row {
  cells: string[];
  /** How many cells it was written with, the empty ones at its end included. */
  width: number;
  number: number;
}

/** Without the empty cells at its end, of which a spreadsheet can write thousands. */
function checkedRow(raw: string[], number: number): Row {
  let end = raw.length;
  while (end && !raw[end - 1]?.trim()) {
    end--;
  }
  checkColumnCount(end);
  let length = 0;
  const cells = raw.slice(0, end).map(cell => {
    length += cell.length;
    checkCellLength(cell.length, number);
    checkRowLength(length, number);
    return cell && withoutNotionLinks(unguardedCell(cleanText(cell)));
  });
  return { cells, width: raw.length, number };
}

/** Finds the table among rows of cells as they come, below any title. */
export function createTable(
  name: string,
  tally: Reading['tally'],
  onOverfull?: (rowNumber: number) => void,
) {
  const opening: Row[] = [];
  let body: ReturnType<typeof begin> | undefined;

  function begin() {
    const { start, hasHeadings } = findStart(opening.map(row => row.cells));
    const { cells: first = [], width = 0 } = opening[start] ?? {};
    const sheet = createSheet(name, hasHeadings ? first : []);
    const add = ({ cells, number }: Row) => {
      // Tables pasted one below another repeat their headings.
      const isHeadings =
        hasHeadings && cells.every((cell, column) => cell === first[column]);
      if (!isHeadings && !cells.every(cell => FILLER.test(cell))) {
        if (cells.length > width) {
          onOverfull?.(number);
        }
        tally(sheet.add(cells).length);
      }
    };
    opening.splice(start).forEach(add);
    return { add, finish: sheet.finish };
  }

  return {
    add(cells: string[], number: number) {
      const row = checkedRow(cells, number);
      if (!row.cells.length) {
        return;
      }
      if (body) {
        body.add(row);
      } else if (opening.push(row) === OPENING_ROWS) {
        body = begin();
      }
    },

    finish() {
      const sheets = [(body ?? begin()).finish()];
      const titles = opening.map(
        ({ cells }) => `“${cells.filter(Boolean).join(' ')}”`,
      );
      return { sheets, notices: leftOutNotice('Text above the table', titles) };
    },
  };
}
