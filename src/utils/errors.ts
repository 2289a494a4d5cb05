/** A failure whose message is written for the user. */
export class ExplainedError extends Error {}

const DISK_FULL =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|QuotaExceeded/i;

export const isDiskFull = (error: unknown): boolean =>
  DISK_FULL.test(String(error));

/** What to tell the user about a failure. Raw error text never reaches them. */
export function explainError(error: unknown, fallback: string): string {
  if (error instanceof ExplainedError) {
    return error.message;
  }
  return isDiskFull(error)
    ? 'This device is out of storage. Free some space and try again.'
    : fallback;
}
