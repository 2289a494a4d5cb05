import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
} from '@/constants/imports';
import { ExplainedError } from '@/utils/errors';
import { counted } from '@/utils/text';

/** The file is sound, but is no list of places. In a zip, the other files go on. */
export class UnknownFileError extends ExplainedError {
  constructor() {
    super(
      'This isn’t a kind of file that Spoonmark can import. It reads Google Takeout, Mapstr, GeoJSON, KML, KMZ, GPX and CSV.',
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

export function checkSize(bytes: number): void {
  if (bytes > MAX_IMPORT_BYTES) {
    throw new ExplainedError(
      `This file is too large. The limit is ${MAX_IMPORT_MEGABYTES} MB, so split it and import each part.`,
    );
  }
}

export function checkRowCount(count: number): void {
  if (count > MAX_IMPORT_ROWS) {
    throw new ExplainedError(
      `This file has too many rows. The limit is ${counted(MAX_IMPORT_ROWS, 'row')}, so split it and import each part.`,
    );
  }
}
