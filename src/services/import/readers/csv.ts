import { isLink, shortened } from '@/rules/import/cellText';
import { guessFields } from '@/rules/import/columns';
import { isMapLink, linkQuery } from '@/rules/import/mapLinks';
import { sheetRows } from '@/rules/import/sheetRows';
import type {
  ImportField,
  ImportSource,
  SourceRow,
  Spreadsheet,
} from '@/types/imports';
import type { Pace } from '@/utils/pace';
import { leftOutNotice } from './properties';
import { readTable } from './table';

const GOOGLE_LIST: ImportField[] = ['name', 'notes', 'link', 'tags', 'notes'];
const OLD_GOOGLE_LIST: ImportField[] = ['name', 'notes', 'link', 'notes'];

const hasHeaders = ({ headers }: Spreadsheet, ...wanted: string[]) =>
  wanted.every(name => headers.some(header => header.toLowerCase() === name));

/** Google translates a list's headings, all but "URL", and keeps their order. */
function googleListFields(sheet: Spreadsheet): Spreadsheet['fields'] | null {
  if (hasHeaders(sheet, 'title', 'note', 'url')) {
    return sheet.fields.map((field, column) =>
      /^note$/i.test(sheet.headers[column] ?? '') ? 'notes' : field,
    );
  }
  const width = sheet.headers.filter(Boolean).length;
  const isTranslated =
    /url/i.test(sheet.headers[2] ?? '') &&
    width <= GOOGLE_LIST.length &&
    sheet.fields.every(field => !field || GOOGLE_LIST.includes(field)) &&
    sheet.rows.some(row => isMapLink(row[2] ?? ''));
  if (!isTranslated) {
    return null;
  }
  return width === GOOGLE_LIST.length ? GOOGLE_LIST : OLD_GOOGLE_LIST;
}

/** Takeout names each file after its list, and also exports lists of web pages. */
function googleListRow(row: SourceRow, fileName: string): SourceRow {
  const { name, link = '' } = row.cells;
  return {
    cells: { ...row.cells, name: name || linkQuery(link) },
    tags: [fileName.replace(/ ?(?:\(\d+\))?\.\w+$/, ''), ...row.tags],
    isFood: isLink(link) && !isMapLink(link) ? false : undefined,
  };
}

export async function readCsv(
  text: string,
  fileName: string,
  pace: Pace,
): Promise<ImportSource> {
  const { headers, rows, titles } = await readTable(text, fileName, pace);
  const sheet = { headers, rows, fields: guessFields(headers, rows) };
  const notices = leftOutNotice(
    'Text above the table',
    titles.map(title => `“${shortened(title, 60)}”`),
  );
  const fields = googleListFields(sheet);
  if (fields) {
    const listed = sheetRows({ headers: headers.map(() => ''), rows, fields });
    return {
      format: 'Google Maps list',
      rows: listed.map(row => googleListRow(row, fileName)),
      notices,
    };
  }
  const source = { rows: sheetRows(sheet), notices };
  return hasHeaders(sheet, 'icon', 'usercomment')
    ? { ...source, format: 'Mapstr' }
    : { ...source, format: 'Spreadsheet', sheet };
}
