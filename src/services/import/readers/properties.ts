import { MAX_IMPORT_COLUMNS } from '@/constants/imports';
import { cleanText } from '@/rules/import/cellText';
import { fieldsNamedBy } from '@/rules/import/headings';
import { cellsOf, createSheet, packed } from '@/rules/import/sheets';
import { mapPaced, stretch } from '@/utils/pace';
import { checkColumnCount } from '../refusals';
import { htmlToText } from './html';
import { type JsonObject, objectOf, textOf } from './jsonValues';
import { leftOutNotice } from './source';
import type { TextFile } from './text';

const NAMES_REMEMBERED = 2000;

type Properties = Map<string, string>;

function cellOf(name: string, value: unknown): string {
  if (!Array.isArray(value)) {
    const text = textOf(objectOf(value).value ?? value);
    return /^description$/i.test(name) ? htmlToText(text) : text;
  }
  const items = value.map(item => textOf(objectOf(item).name ?? item));
  return items.join(';') + (/^tags$/i.test(name) ? ';' : '');
}

/**
 * A list becomes one cell, and an object lends its own properties: bare, like
 * OpenStreetMap's tags, or `withParents`, as `venue.name`.
 */
export function flattened(
  properties: JsonObject,
  { withParents = false } = {},
): Properties {
  const flat: Properties = new Map();
  const add = (name: string, text: string) => {
    if (text && !flat.has(name)) {
      checkColumnCount(flat.set(name, text).size);
    }
  };
  const entries = Object.entries(properties);
  entries.forEach(([name, value]) => add(name, cellOf(name, value)));
  for (const [parent, inner] of entries) {
    if (typeof inner === 'object' && !Array.isArray(inner)) {
      Object.entries(objectOf(inner)).forEach(([name, value]) =>
        add(withParents ? `${parent}.${name}` : name, textOf(value)),
      );
    }
  }
  return flat;
}

/**
 * Gathers freely named properties as the columns of a table. Unless it `keepsAll` for the
 * user to match, it is a map's: only known names count, and a date is when it was saved.
 */
export function createPropertyTable(file: TextFile, { keepsAll = false } = {}) {
  const columns = new Map<string, number>();
  const unused = new Set<string>();
  const lines: string[] = [];

  function columnOf(name: string) {
    if (!columns.has(name) && !unused.has(name)) {
      const isWanted = keepsAll || fieldsNamedBy(name).length > 0;
      if (isWanted && columns.size < MAX_IMPORT_COLUMNS) {
        columns.set(name, columns.size);
      } else if (unused.size < NAMES_REMEMBERED) {
        unused.add(name);
      }
    }
    return columns.get(name);
  }

  return {
    add(properties: Properties) {
      const cells: string[] = [];
      properties.forEach((text, name) => {
        const column = columnOf(name);
        if (column !== undefined) {
          cells[column] = cleanText(text);
        }
      });
      file.tally(0);
      lines.push(packed(cells));
    },

    async finish() {
      const headers = keepsAll
        ? [...columns.keys()]
        : [...columns.keys()].sort();
      const order = headers.map(name => columns.get(name) ?? 0);
      const table = createSheet(file.name, headers);
      await mapPaced(lines, stretch(file.pace, 1, 1), (line, index) => {
        const cells = cellsOf(line);
        lines[index] = '';
        table.add(order.map(column => cells[column] ?? ''));
      });
      const sheet = table.finish();
      const dateColumn = sheet.fields.indexOf('date');
      if (!keepsAll && !/visit|eaten/i.test(headers[dateColumn] ?? 'visit')) {
        sheet.fields = sheet.fields.map(field =>
          field === 'savedDate' ? null : field === 'date' ? 'savedDate' : field,
        );
      }
      const unmatched = headers.filter(
        (_, at) => !keepsAll && !sheet.fields[at],
      );
      const notices = leftOutNotice('Details', [...unmatched, ...unused]);
      return { sheet, notices };
    },
  };
}
