import type { LogEvent } from '@/types/log';
import type { SyncProblem } from '@/types/sync';
import { CodedError, errorCode } from '@/utils/errors';
import { logError } from '@/utils/log';

export class SyncError extends CodedError {
  readonly problem: SyncProblem;

  constructor(problem: SyncProblem, cause?: unknown) {
    super(`sync.${problem}`, `Sync stopped: ${problem}`, { cause });
    this.problem = problem;
  }
}

/** A cloud names its own failures, so any other is this device's. */
export function problemOf(error: unknown): SyncProblem {
  if (error instanceof SyncError) {
    return error.problem;
  }
  return errorCode(error) === 'diskFull' ? 'deviceFull' : 'fault';
}

const EVERYDAY: SyncProblem[] = ['offline', 'signedOut', 'waiting'];

/** For `catch`: logs the failure and gives its problem. Cancelling is none, and goes on up. */
export const asProblem =
  (event: LogEvent) =>
  (error: unknown): SyncProblem => {
    if (errorCode(error) === 'cancelled') {
      throw error;
    }
    const problem = problemOf(error);
    if (!EVERYDAY.includes(problem) || (error as SyncError).cause) {
      logError(event, error);
    }
    return problem;
  };

/** The first problem that is more than waiting, if there is one. */
export const worstOf = (...problems: (SyncProblem | null)[]) =>
  problems.find(problem => problem && problem !== 'waiting') ??
  problems.find(Boolean) ??
  null;
