import type { ImportSource } from '@/types/imports';
import { ExplainedError } from '@/utils/errors';
import { nthStretch, stretch } from '@/utils/pace';
import { checkColumnCount } from '../refusals';
import { joinedSources, leftOutNotice, type SourceFile } from './source';
import { createTable } from './table';
import { openText } from './text';
import {
  cellText,
  type NumberStyle,
  numberStyle,
  richText,
  type Workbook,
} from './workbookCells';
import { eachElement } from './xml';

// Workbook libraries parse a whole sheet at once, or in a worker, which Hermes lacks.

export const WORKBOOK = 'xl/workbook.xml';
const PART =
  /^xl\/(?:(?:workbook|styles|sharedStrings|worksheets\/[^/]+)\.xml|_rels\/workbook\.xml\.rels)$/;
const MERGE = /mergeCell ref="([A-Z]{1,3})(\d{1,7}):[A-Z]{1,3}(\d{1,7})"/g;
const LONGEST_MERGE = 40;
const LONGEST_FORMAT = 255;

type Parts = ReadonlyMap<string, SourceFile>;

export const isWorkbookPart = (path: string): boolean => PART.test(path);

/** From 0, for a reference such as `AB12`. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; at < 3 && reference.charAt(at) >= 'A'; at++) {
    column = column * 26 + (reference.charCodeAt(at) % 32);
  }
  return column - 1;
}

async function readSettings(parts: Parts) {
  const read = async (
    path: string,
    takers: Parameters<typeof eachElement>[1],
  ) => {
    const file = parts.get(path);
    if (file) {
      const pace = stretch(file.pace, 0, 0.2);
      // `rph` is a reading aid above Japanese text.
      await eachElement(await openText({ ...file, pace }), takers, ['rph']);
    }
  };
  const paths = new Map<string | undefined, string>();
  await read('xl/_rels/workbook.xml.rels', {
    relationship: ({ attributes: { Id, Target = '' } }) =>
      paths.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`),
  });

  const sheets = new Map<string, { name: string; isHidden: boolean }>();
  let isFrom1904 = false;
  await read(WORKBOOK, {
    workbookpr({ attributes: { date1904 = '' } }) {
      isFrom1904 ||= /^(?:1|true)$/.test(date1904);
    },
    sheet({ attributes: { name = '', state = '', ...rest } }) {
      const id = Object.keys(rest).find(key => key.endsWith(':id')) ?? '';
      const path = paths.get(rest[id]) ?? '';
      if (!path.includes('chartsheets/')) {
        sheets.set(path, { name, isHidden: /hidden/i.test(state) });
      }
    },
  });

  const book: Workbook = { texts: [], styles: [] };
  const formats = new Map<string, NumberStyle>();
  await read('xl/styles.xml', {
    numfmt({ parent, attributes: { numFmtId: id = '', formatCode = '' } }) {
      if (parent?.name === 'numfmts') {
        const code = formatCode.slice(0, LONGEST_FORMAT);
        formats.set(id, numberStyle(id, code, isFrom1904));
      }
    },
    xf({ parent, attributes: { numFmtId: id = '' } }) {
      if (parent?.name === 'cellxfs') {
        book.styles.push(formats.get(id) ?? numberStyle(id, '', isFrom1904));
      }
    },
  });
  await read('xl/sharedStrings.xml', {
    si: text => book.texts.push(richText(text)),
  });
  return { book, sheets };
}

/** The last row of each merged cell, by its first cell. A sheet lists them after its rows. */
async function readMerges(file: SourceFile) {
  const lastRows = new Map<string, number>();
  const text = await openText({ ...file, pace: stretch(file.pace, 0, 0) });
  let tail = '';
  await text.each(chunk => {
    for (const [, column, first, last] of (tail + chunk).matchAll(MERGE)) {
      lastRows.set(`${column}${first}`, Number(last));
    }
    tail = chunk.slice(-LONGEST_MERGE);
  });
  return lastRows;
}

async function readSheet(file: SourceFile, book: Workbook) {
  const merges = await readMerges(file);
  const table = createTable(file.name, file.tally);
  // A restaurant's name is often merged down over its dishes, and stands for each.
  const merged: { text: string; lastRow: number }[] = [];
  let number = 0;
  await eachElement(
    await openText(file),
    {
      row({ attributes, children }) {
        number = Number(attributes.r) || number + 1;
        const cells: string[] = [];
        let column = -1;
        for (const cell of children) {
          const { r: reference = '' } = cell.attributes;
          const text = cellText(cell, book);
          column = reference ? columnOf(reference) : column + 1;
          if (text.trim() && column >= 0) {
            checkColumnCount(column + 1);
            cells[column] = text;
            if (merges.has(reference)) {
              merged[column] = { text, lastRow: merges.get(reference) ?? 0 };
            }
          }
        }
        if (cells.length) {
          merged.forEach(({ text, lastRow }, at) => {
            cells[at] ??= number <= lastRow ? text : '';
          });
          table.add(
            Array.from(cells, cell => cell ?? ''),
            number,
          );
        }
      },
    },
    ['rph'],
  );
  return table.finish();
}

/** Every sheet of an unpacked Excel workbook that is not hidden. */
export async function readWorkbook(parts: Parts): Promise<ImportSource> {
  const { book, sheets } = await readSettings(parts);
  const shown = [...sheets].filter(([, sheet]) => !sheet.isHidden);
  const hidden = [...sheets.values()].filter(sheet => sheet.isHidden);
  const sources: Partial<ImportSource>[] = [];
  for (const [path, { name }] of shown) {
    const file = parts.get(path);
    if (!file) {
      throw new ExplainedError(
        'This workbook is damaged: one of its sheets is missing. Save it again.',
      );
    }
    const share = stretch(file.pace, 0.2, 1);
    const pace = nthStretch(share, sources.length, shown.length);
    sources.push(await readSheet({ ...file, name, pace }, book));
  }
  const notices = leftOutNotice(
    'Hidden sheets',
    hidden.map(sheet => sheet.name),
  );
  return joinedSources([...sources, { formats: ['Excel workbook'], notices }]);
}
