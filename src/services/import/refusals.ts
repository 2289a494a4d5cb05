import {
  MAX_CELL_LENGTH,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  MAX_NESTING,
  MAX_ROW_LENGTH,
} from '@/constants/imports';
import { ExplainedError } from '@/utils/errors';
import { counted } from '@/utils/text';

/** The file is sound, but is no list of places. In a zip, the other files go on. */
export class UnknownFileError extends ExplainedError {
  constructor() {
    super(
      'This isn’t a kind of file that Spoonmark can import. It reads CSV, Excel (.xlsx), JSON, GeoJSON, KML, KMZ and GPX files, and zips of them.',
    );
  }
}

export class BackupFileError extends ExplainedError {
  constructor() {
    super(
      'This is a Spoonmark backup. Use Restore instead, which also brings back its photos.',
    );
  }
}

/** The files of a zip count together, so this stops all of them. */
export class TooMuchError extends ExplainedError {
  constructor(cause: string, limit: string) {
    super(
      `This file ${cause}. The limit is ${limit}, so split it and import each part.`,
    );
  }
}

export function checkSize(bytes: number): void {
  if (bytes > MAX_IMPORT_BYTES) {
    throw new TooMuchError('is too large', `${MAX_IMPORT_MEGABYTES} MB`);
  }
}

/** Counts rows as they are read. Their text counts too, since a small file can repeat a long one. */
export function createRowTally() {
  let [rows, characters] = [0, 0];
  return (length: number, count = 1) => {
    characters += length;
    rows += count;
    checkSize(characters);
    if (rows > MAX_IMPORT_ROWS) {
      const limit = counted(MAX_IMPORT_ROWS, 'row');
      throw new TooMuchError('has too many rows', limit);
    }
  };
}

export function checkColumnCount(count: number): void {
  if (count > MAX_IMPORT_COLUMNS) {
    throw new ExplainedError(
      `This file has too many columns. The limit is ${MAX_IMPORT_COLUMNS}.`,
    );
  }
}

export function checkCellLength(length: number, row: number): void {
  if (length > MAX_CELL_LENGTH) {
    throw new ExplainedError(
      `Row ${row} has a cell that is too long. The limit is ${counted(MAX_CELL_LENGTH, 'character')}.`,
    );
  }
}

export function checkRowLength(length: number, row: number): void {
  if (length > MAX_ROW_LENGTH) {
    throw new ExplainedError(
      `Row ${row} is too long. The limit is ${counted(MAX_ROW_LENGTH, 'character')}.`,
    );
  }
}

export function checkNesting(depth: number): void {
  if (depth > MAX_NESTING) {
    throw new ExplainedError(
      `This file is nested too deeply. The limit is ${MAX_NESTING} levels.`,
    );
  }
}
