import { cleanText } from '@/rules/import/cellText';
import { fieldsNamedBy, guessFields } from '@/rules/import/columns';
import { sheetRows } from '@/rules/import/sheetRows';
import type { SourceRow } from '@/types/imports';

const NAMES_LISTED = 8;

export type Properties = Map<string, string>;

export function leftOutNotice(what: string, names: readonly string[]) {
  const more = names.length - NAMES_LISTED;
  const listed = names.slice(0, NAMES_LISTED).join(', ');
  return names.length
    ? [`${what} left out: ${listed}${more > 0 ? ` and ${more} more` : ''}.`]
    : [];
}

/** Reads freely named properties as the columns of a spreadsheet. */
export function rowsFromProperties(records: readonly Properties[]): {
  rows: SourceRow[];
  notices: string[];
} {
  const names = new Set<string>();
  records.forEach(record => record.forEach((_, name) => names.add(name)));
  const headers = [...names].filter(name => fieldsNamedBy(name).length).sort();
  const rows = records.map(record =>
    headers.map(name => cleanText(record.get(name) ?? '')),
  );
  const fields = guessFields(headers, rows);
  const unused = [...names].filter(name => !fields[headers.indexOf(name)]);
  return {
    rows: sheetRows({ headers, rows, fields }),
    notices: leftOutNotice('Details', unused),
  };
}
