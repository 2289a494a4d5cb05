import type { SyncProblem } from '@/types/sync';
import { isDiskFull } from '@/utils/errors';

export class SyncError extends Error {
  readonly problem: SyncProblem;

  constructor(problem: SyncProblem, cause?: unknown) {
    super(`Sync stopped: ${problem}`, { cause });
    this.problem = problem;
  }
}

export function problemOf(error: unknown): SyncProblem {
  if (error instanceof SyncError) {
    return error.problem;
  }
  return isDiskFull(error) ? 'deviceFull' : 'unavailable';
}

/** The first problem that is more than waiting, if there is one. */
export const worstOf = (...problems: (SyncProblem | null)[]) =>
  problems.find(problem => problem && problem !== 'waiting') ??
  problems.find(Boolean) ??
  null;
