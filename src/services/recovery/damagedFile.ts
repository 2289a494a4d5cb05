import type { Tree } from '@/rules/recovery/rowShapes';
import {
  type Cell,
  FILE_HEADER_BYTES,
  type FileRow,
  readFileHeader,
  readOverflowPage,
  readRow,
  readTreePage,
} from '@/rules/recovery/sqlitePage';
import type { FileSystem } from '@/types/files';
import type { SqlRow } from '@/types/sql';

/** Pages are mostly wanted in order, and each read of a file is costly. */
const PAGES_AHEAD = 256;

/** Reading past the end of a page or row is how scrambled bytes show. */
function unlessScrambled<T>(read: () => T): T | null {
  try {
    return read();
  } catch (error) {
    if ((error as Error).name !== 'RangeError') {
      throw error;
    }
    return null;
  }
}

/**
 * Reads a database file page by page. SQLite stops at the first bad page, and cannot reach
 * any row below it, so through SQL one page could cost the whole journal.
 */
export async function openDamagedFile(
  files: FileSystem,
  uri: string,
  usualPageSize: number,
) {
  const fileSize = (await files.stat(uri))?.size ?? 0;
  const bytesAt = (start: number, length: number) =>
    files.readBytes(uri, { start, length });
  const header = readFileHeader(await bytesAt(0, FILE_HEADER_BYTES));
  const pageSize = header?.pageSize ?? usualPageSize;
  const pageCount = Math.ceil(fileSize / pageSize);

  let ahead: { start: number; bytes: Uint8Array } = {
    start: 0,
    bytes: new Uint8Array(),
  };

  /** What was cut off reads as zeros. */
  async function pageBytes(number: number) {
    const page = new Uint8Array(pageSize);
    if (number < 1 || number > pageCount) {
      return page;
    }
    const start = (number - 1) * pageSize;
    if (start === ahead.start + ahead.bytes.length) {
      ahead = { start, bytes: await bytesAt(start, PAGES_AHEAD * pageSize) };
    }
    const offset = start - ahead.start;
    page.set(
      offset >= 0 && offset < ahead.bytes.length
        ? ahead.bytes.subarray(offset, offset + pageSize)
        : await bytesAt(start, pageSize),
    );
    return page;
  }

  async function wholeCell({ size, start, overflow }: Cell) {
    const bytes = new Uint8Array(Math.min(size, fileSize));
    bytes.set(start);
    for (let at = start.length, next = overflow; next && at < bytes.length;) {
      const page = readOverflowPage(await pageBytes(next));
      bytes.set(page.content.subarray(0, bytes.length - at), at);
      at += page.content.length;
      next = page.next;
    }
    return bytes;
  }

  /** Null for a page that is damaged, free, or the rest of a long row. */
  const childrenOf = new Map<number, number[] | null>();

  async function rowsOn(number: number) {
    const bytes = await pageBytes(number);
    const page = unlessScrambled(() => readTreePage(bytes, number));
    const rows: FileRow[] = [];
    for (const cell of page?.cells ?? []) {
      const content = cell.overflow ? await wholeCell(cell) : cell.start;
      const row = unlessScrambled(() => readRow(content));
      if (row) {
        rows.push(row);
      }
    }
    childrenOf.set(number, page?.children ?? null);
    return rows;
  }

  async function pagesOf(tree?: Tree) {
    const numbers = new Set(tree && [tree.root]);
    for (const number of numbers) {
      if (!childrenOf.has(number)) {
        await rowsOn(number);
      }
      childrenOf.get(number)?.forEach(child => numbers.add(child));
    }
    return [...numbers];
  }

  /** Whether every page of a table or index can be reached and read. */
  const isWhole = async (tree?: Tree) =>
    !!tree && (await pagesOf(tree)).every(number => childrenOf.get(number));

  async function readTree(tree?: Tree) {
    const rows: SqlRow[] = [];
    const named = (row: FileRow) =>
      Object.fromEntries(
        (tree?.columns ?? []).map((name, column) => [name, row.value(column)]),
      );
    for (const number of await pagesOf(tree)) {
      rows.push(...(await rowsOn(number)).map(named));
    }
    return { rows, isWhole: await isWhole(tree) };
  }

  const isCutShort = fileSize < (header?.fileSize ?? 0);
  return { pageCount, isCutShort, rowsOn, isWhole, readTree };
}

export type DamagedFile = Awaited<ReturnType<typeof openDamagedFile>>;
