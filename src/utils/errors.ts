/** What kind of failure an error is, whichever host or library it came from. */
export type ErrorCode =
  | 'bug'
  | 'cancelled'
  | 'databaseDamaged'
  | 'diskError'
  | 'diskFull'
  | 'missingFile'
  | 'network'
  | 'refused'
  | 'timeout'
  | 'unknown'
  | `sync.${string}`;

export class CodedError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = code, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** A failure whose message is written for the user. */
export class ExplainedError extends CodedError {
  constructor(message: string, options?: ErrorOptions) {
    super('refused', message, options);
  }
}

/** Libraries give their cause only in words, and each host has its own. */
const WORDINGS: [ErrorCode, RegExp][] = [
  [
    'diskFull',
    /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|QuotaExceeded/i,
  ],
  [
    'databaseDamaged',
    /disk image is malformed|malformed (?:database schema|JSON)|file is not a database|SQLITE_CORRUPT|SQLITE_NOTADB/,
  ],
  ['diskError', /disk I\/O error|SQLITE_IOERR/],
  ['missingFile', /ENOENT|NotFoundError|no such file/i],
  ['network', /Network request failed|Failed to fetch|fetch failed/],
];

const BUGS = [TypeError, RangeError, ReferenceError];

export function errorCode(error: unknown): ErrorCode {
  if (error instanceof CodedError) {
    return error.code;
  }
  const text = String(error);
  return (
    WORDINGS.find(([, wording]) => wording.test(text))?.[0] ??
    (BUGS.some(kind => error instanceof kind) ? 'bug' : 'unknown')
  );
}

export const isDiskFull = (error: unknown): boolean =>
  errorCode(error) === 'diskFull';

/** A file that ends in the middle of a page gives a disk error. */
export const isUnreadable = (error: unknown): boolean =>
  ['databaseDamaged', 'diskError'].includes(errorCode(error));

const EXPLANATIONS: Partial<Record<ErrorCode, string>> = {
  diskFull: 'This device is out of storage. Free some space and try again.',
  databaseDamaged: 'The journal’s file needed repairing first. Try again.',
};

/** What to tell the user about a failure. Raw error text never reaches them. */
export function explainError(error: unknown, fallback: string): string {
  if (error instanceof ExplainedError) {
    return error.message;
  }
  return EXPLANATIONS[errorCode(error)] ?? fallback;
}
