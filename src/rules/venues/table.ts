import { inflateSync, strFromU8 } from 'fflate';

/** Raise it whenever the layout of any pack file changes. */
export const PACK_FORMAT = 2;

/** Little-endian 32-bit words: checksum, format, rows, columns. Then two for each column. */
export const HEADER_BYTES = 16;
export const COLUMN_HEADER_BYTES = 8;

/** Deflate notices little damage by itself, and a wrong position is worse than none. */
export function tableChecksum(bytes: Uint8Array): number {
  const aligned = bytes.byteOffset % 4 ? new Uint8Array(bytes) : bytes;
  const count = aligned.length >> 2;
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, count);
  let sum = aligned.length;
  for (let at = 1; at < count; at++) {
    sum = (((sum << 5) | (sum >>> 27)) + (words[at] ?? 0)) | 0;
  }
  return sum >>> 0;
}

/** A column of text as one string, which is small to hold and quick to search. */
export class Lines {
  private readonly starts: Uint16Array | Uint32Array;

  constructor(
    readonly text: string,
    rows: number,
  ) {
    // Most tiles have several columns in which every line is empty.
    const count = text.length > rows ? rows + 1 : 0;
    const starts =
      text.length < 2 ** 16 ? new Uint16Array(count) : new Uint32Array(count);
    for (let row = 1, start = 0; row < count; row++) {
      start = text.indexOf('\n', start) + 1;
      starts[row] = start;
    }
    this.starts = starts;
  }

  at(row: number): string {
    return this.text.slice(this.starts[row], (this.starts[row + 1] ?? 1) - 1);
  }

  /** Whether the row has any text. */
  has(row: number): boolean {
    return (this.starts[row + 1] ?? 0) - (this.starts[row] ?? 0) > 1;
  }

  rowsContaining(part: string): number[] {
    const { text, starts } = this;
    const rows: number[] = [];
    let next = 1;
    for (
      let at = text.indexOf(part);
      at >= 0;
      at = text.indexOf(part, starts[next])
    ) {
      while ((starts[next] ?? Infinity) <= at) {
        next++;
      }
      rows.push(next - 1);
    }
    return rows;
  }
}

/** One pack file: columns that are deflated apart, so a query unpacks only those it needs. */
export class Table {
  readonly rows: number;
  readonly checksum: number;
  private readonly columns: { deflated: Uint8Array; size: number }[] = [];
  private readonly inflated: Uint8Array[] = [];
  private readonly texts: Lines[] = [];

  constructor(bytes: Uint8Array, format = PACK_FORMAT) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const word = (offset: number) => view.getUint32(offset, true);
    if (
      bytes.length < HEADER_BYTES ||
      word(0) !== tableChecksum(bytes) ||
      word(4) !== format
    ) {
      throw new Error('A pack file is damaged or in another format');
    }
    this.checksum = word(0);
    this.rows = word(8);
    const headerEnd = HEADER_BYTES + word(12) * COLUMN_HEADER_BYTES;
    let start = headerEnd;
    for (let at = HEADER_BYTES; at < headerEnd; at += COLUMN_HEADER_BYTES) {
      const deflated = bytes.subarray(start, start + word(at));
      this.columns.push({ deflated, size: word(at + 4) });
      start += deflated.length;
    }
  }

  private inflate(index: number): Uint8Array {
    const column = this.columns[index];
    if (!column) {
      throw new Error(`A pack file has no column ${index}`);
    }
    return inflateSync(column.deflated, { out: new Uint8Array(column.size) });
  }

  lines(column: number): Lines {
    return (this.texts[column] ??= new Lines(
      strFromU8(this.inflate(column)),
      this.rows,
    ));
  }

  /** Empty where the file ends before this column. */
  bytes(column: number): Uint8Array {
    return (this.inflated[column] ??= this.columns[column]?.size
      ? this.inflate(column)
      : new Uint8Array());
  }

  /** Whole numbers are stored as every row's lowest byte, then every row's next byte. */
  number(column: number, row: number): number {
    const planes = (this.inflated[column] ??= this.inflate(column));
    const { rows } = this;
    let value = 0;
    for (let at = planes.length - rows + row; at >= 0; at -= rows) {
      value = value * 256 + (planes[at] ?? 0);
    }
    return value;
  }

  /** A column stored as zigzag differences from the row before. */
  series(column: number): Int32Array {
    const values = new Int32Array(this.rows);
    for (let row = 0, value = 0; row < values.length; row++) {
      const step = this.number(column, row);
      value += (step >>> 1) ^ -(step & 1);
      values[row] = value;
    }
    return values;
  }
}
