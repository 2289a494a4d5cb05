import { MAX_ROW_TAGS } from '@/constants/imports';
import type { SourceRow, Spreadsheet } from '@/types/imports';
import { splitTags } from './cellText';
import { fieldsNamedBy } from './headings';
import { currenciesOf } from './prices';
import { scaleInHeader } from './ratings';
import { cellsOf } from './sheets';

const SUMMARY = /^(?:(?:grand |sub)?totals?|sum|summe|average|gesamt|合計):?$/i;

/** What a heading adds to each cell below it. */
const headerHints = (header = '') => ({
  scale: scaleInHeader(header),
  currency: header.split(/[\s()[\]_]+/).find(word => currenciesOf(word).length),
  label: fieldsNamedBy(header).some(({ field }) => field === 'notes')
    ? ''
    : header && `${header}: `,
});

const joined = (before: string | undefined, joint: string, text: string) =>
  before ? `${before}${joint}${text}` : text;

/** Marks the row of line `index` as left out, if it is one that adds up those above it. */
export function unlessTotals(
  row: SourceRow,
  lines: readonly string[],
  index: number,
) {
  const isAtFoot = index > 0 && index >= lines.length - 2;
  const label =
    isAtFoot && (row.cells.date || cellsOf(lines[index] ?? '').find(Boolean));
  return label && SUMMARY.test(label)
    ? { ...row, skipped: 'A row of totals' }
    : row;
}

/** Gives each cell of a line to the field of its column. */
export function createRowReader(
  { headers, lines, fields }: Spreadsheet,
  tagsIn = splitTags,
) {
  const columns = fields.flatMap((field, column) =>
    field ? { ...headerHints(headers[column]), field, column } : [],
  );
  const hasDates = fields.includes('date');
  return (line: string, index: number): SourceRow => {
    const values = cellsOf(line);
    const row: SourceRow = { cells: hasDates ? { date: '' } : {}, tags: [] };
    const { cells } = row;
    for (const { field, column, scale, currency, label } of columns) {
      const text = values[column];
      if (!text) {
        continue;
      }
      if (field === 'tags') {
        const tags = row.tags.concat(tagsIn(text).filter(Boolean));
        // Those past the limit go to the notes, and take less room until then as one.
        const rest = tags.splice(MAX_ROW_TAGS).join(', ');
        row.tags = rest ? [...tags, rest] : tags;
      } else if (field === 'notes') {
        cells.notes = joined(cells.notes, '\n', label + text);
      } else if (field === 'address') {
        cells.address = joined(cells.address, ', ', text);
      } else if (field === 'rating' && scale && /^[\d.,]+$/.test(text)) {
        cells.rating = `${text}/${scale}`;
      } else {
        cells[field] = text;
      }
      if (field === 'price' && currency) {
        cells.currency ??= currency;
      }
    }
    return unlessTotals(row, lines, index);
  };
}
