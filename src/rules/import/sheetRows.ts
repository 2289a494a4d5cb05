import type { SourceRow, Spreadsheet } from '@/types/imports';
import { splitTags } from './cellText';
import { fieldsNamedBy } from './columns';
import { currenciesOf } from './prices';
import { scaleInHeader } from './ratings';

const SUMMARY = /^(?:(?:grand |sub)?totals?|sum|summe|average|gesamt|合計):?$/i;

/** What a heading adds to each cell below it. */
const headerHints = (header: string) => ({
  scale: scaleInHeader(header),
  currency: header.split(/[\s()[\]_]+/).find(word => currenciesOf(word).length),
  label: fieldsNamedBy(header).some(({ field }) => field === 'notes')
    ? ''
    : header && `${header}: `,
});

const joined = (before: string | undefined, joint: string, text: string) =>
  before ? `${before}${joint}${text}` : text;

export function sheetRows({ headers, rows, fields }: Spreadsheet): SourceRow[] {
  const hints = headers.map(headerHints);
  return rows.map((values, index) => {
    const row: SourceRow = { cells: {}, tags: [] };
    const { cells } = row;
    hints.forEach(({ scale, currency, label }, column) => {
      const [field, text] = [fields[column], values[column]];
      if (!field || !text) {
        return;
      }
      if (field === 'tags') {
        row.tags.push(...splitTags(text));
      } else if (field === 'notes') {
        cells.notes = joined(cells.notes, '\n', label + text);
      } else if (field === 'address') {
        cells.address = joined(cells.address, ', ', text);
      } else if (field === 'rating' && scale && /^[\d.,]+$/.test(text)) {
        cells.rating = `${text}/${scale}`;
      } else {
        cells[field] = text;
      }
      if (field === 'price') {
        cells.currency ??= currency;
      }
    });
    const isAtFoot = index > 0 && index >= rows.length - 2;
    if (isAtFoot && !cells.date && SUMMARY.test(values.find(Boolean) ?? '')) {
      row.skipped = 'A row of totals';
    }
    return row;
  });
}
