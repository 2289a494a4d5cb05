import { GIGABYTE, MEGABYTE } from '@/constants/archive';
import { ExplainedError } from '@/utils/errors';

const QUOTED_LENGTH = 60;

/** "40 KB", "3.5 MB", "200 GB". */
export function sizeLabel(bytes: number): string {
  if (bytes < MEGABYTE) {
    return `${Math.ceil(bytes / 1000)} KB`;
  }
  const [unit, name] = bytes < GIGABYTE ? [MEGABYTE, 'MB'] : [GIGABYTE, 'GB'];
  return `${Math.ceil((bytes * 10) / unit) / 10} ${name}`;
}

/** Text from a file, short enough for a message. */
export const quoted = (text: string): string =>
  `“${text.slice(0, QUOTED_LENGTH)}${text.length > QUOTED_LENGTH ? '…' : ''}”`;

export const foreignFile = () =>
  new ExplainedError(
    'This file is not a Spoonmark backup. For places from another app, use Import.',
  );

export const damagedFile = (cause?: unknown) =>
  new ExplainedError(
    'This file is damaged or incomplete. Copy it again, or make a new export.',
    { cause },
  );

export function checkSize(what: string, size: number, limit: number): void {
  if (size > limit) {
    throw new ExplainedError(
      `${what} is too large at ${sizeLabel(size)}. The limit is ${sizeLabel(limit)}.`,
    );
  }
}
