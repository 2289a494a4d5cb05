import type { SqlValue } from '@/types/sql';

// One page of a SQLite file, read as https://www.sqlite.org/fileformat2.html lays it out.

export const FILE_HEADER_BYTES = 100;

const SIGNATURE = 'SQLite format 3\0';
const INDEX_BRANCH = 2;
const TABLE_BRANCH = 5;
const INDEX_LEAF = 10;
const TABLE_LEAF = 13;
const KINDS = [INDEX_BRANCH, TABLE_BRANCH, INDEX_LEAF, TABLE_LEAF];

// The types of value. The one after ZERO stands for 1.
const NULL = 0;
const FLOAT = 7;
const ZERO = 8;
const FIRST_TEXT = 13;
const NUMBER_WIDTHS = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0];

/** A row of a table or an index. A long one goes on in a chain of pages from `overflow`. */
export interface Cell {
  size: number;
  start: Uint8Array;
  overflow: number;
}

export interface TreePage {
  children: number[];
  cells: Cell[];
}

const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Reads whole numbers of varying width, one after another. */
function varintsFrom(view: DataView, start: number) {
  const cursor = {
    at: start,
    next() {
      let value = 0;
      let byte;
      do {
        byte = view.getUint8(cursor.at++);
        value = value * 128 + (byte & 127);
      } while (byte > 127);
      return value;
    },
  };
  return cursor;
}

/** Null when the file's header is itself damaged. */
export function readFileHeader(header: Uint8Array) {
  if (
    header.length < FILE_HEADER_BYTES ||
    !String.fromCharCode(...header).startsWith(SIGNATURE)
  ) {
    return null;
  }
  const pageSize = viewOf(header).getUint16(SIGNATURE.length);
  return pageSize >= 512 && Number.isInteger(Math.log2(pageSize))
    ? { pageSize, fileSize: pageSize * viewOf(header).getUint32(28) }
    : null;
}

/** How much of a row stays on its own page. */
function localSize(size: number, pageSize: number, kind: number) {
  const share = (part: number) =>
    Math.floor(((pageSize - 12) * part) / 255) - 23;
  const most = kind === TABLE_LEAF ? pageSize - 35 : share(64);
  const least = share(32);
  const fitting = least + ((size - least) % (pageSize - 4));
  return size <= most ? size : fitting <= most ? fitting : least;
}

/** Null for a page that belongs to no tree. A scrambled one may throw a `RangeError`. */
export function readTreePage(
  page: Uint8Array,
  number: number,
): TreePage | null {
  const view = viewOf(page);
  const header = number === 1 ? FILE_HEADER_BYTES : 0;
  const kind = view.getUint8(header);
  if (!KINDS.includes(kind)) {
    return null;
  }
  const isBranch = kind === INDEX_BRANCH || kind === TABLE_BRANCH;
  const pointers = header + (isBranch ? 12 : 8);
  const children = isBranch ? [view.getUint32(header + 8)] : [];
  const cells: Cell[] = [];
  for (let index = 0; index < view.getUint16(header + 3); index++) {
    const offset = view.getUint16(pointers + 2 * index);
    if (isBranch) {
      children.push(view.getUint32(offset));
    }
    if (kind !== TABLE_BRANCH) {
      const numbers = varintsFrom(view, isBranch ? offset + 4 : offset);
      const size = numbers.next();
      if (kind === TABLE_LEAF) {
        numbers.next();
      }
      const end = numbers.at + localSize(size, page.length, kind);
      const start = page.subarray(numbers.at, end);
      const overflow = start.length < size ? view.getUint32(end) : 0;
      cells.push({ size, start, overflow });
    }
  }
  return { children, cells };
}

export const readOverflowPage = (page: Uint8Array) => ({
  next: viewOf(page).getUint32(0),
  content: page.subarray(4),
});

/** A value is decoded only when it is asked for, since most rows are of no use. */
export interface FileRow {
  columns: number;
  value(column: number): SqlValue;
}

const decoder = new TextDecoder();

function valueOf(type: number, bytes: Uint8Array): SqlValue {
  if (type >= FIRST_TEXT) {
    return decoder.decode(bytes);
  }
  if (type === NULL || bytes.length !== NUMBER_WIDTHS[type]) {
    return null;
  }
  if (type === FLOAT) {
    return viewOf(bytes).getFloat64(0);
  }
  return type >= ZERO
    ? type - ZERO
    : bytes
        .subarray(1)
        .reduce((sum, byte) => sum * 256 + byte, viewOf(bytes).getInt8(0));
}

export function readRow(bytes: Uint8Array): FileRow {
  const header = varintsFrom(viewOf(bytes), 0);
  const headerEnd = header.next();
  const spans: { type: number; from: number; to: number }[] = [];
  for (let from = headerEnd; header.at < headerEnd;) {
    const type = header.next();
    const to = from + (NUMBER_WIDTHS[type] ?? Math.floor((type - 12) / 2));
    spans.push({ type, from, to });
    from = to;
  }
  return {
    columns: spans.length,
    value(column) {
      const { type = NULL, from = 0, to = 0 } = spans[column] ?? {};
      return valueOf(type, bytes.subarray(from, to));
    },
  };
}
