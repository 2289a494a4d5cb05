import Papa from 'papaparse';
import { guardedCell } from './cellText';
import type { ListLayout } from './listLayout';

type Cell = string | number | null;

// Without it Excel reads UTF-8 as the system's old code page.
const BYTE_ORDER_MARK = '\ufeff';

const isText = (cell: Cell) => typeof cell === 'string';

export const textCell = (value: string | null): Cell =>
  value && guardedCell(value);

/** A spreadsheet with these headings, to be written a line at a time. */
export function csvWriter<Item>(columns: Record<string, (item: Item) => Cell>) {
  const layout: ListLayout = {
    head: `${BYTE_ORDER_MARK}${Object.keys(columns).join()}\r\n`,
    separator: '\r\n',
    tail: '',
  };
  const line = (item: Item): string =>
    Papa.unparse([Object.values(columns).map(cellOf => cellOf(item))], {
      quotes: isText,
    });
  return { layout, line };
}
