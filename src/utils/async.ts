import { CodedError } from './errors';

export const pause = (milliseconds: number): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, milliseconds));

/** Lets the screen draw and take taps in the middle of long work. */
export const letScreenUpdate = (): Promise<void> => pause(0);

export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CodedError('cancelled');
  }
}

/** Stops waiting as soon as the signal aborts, for work that cannot itself be stopped. */
export function unlessCancelled<T>(work: Promise<T>, signal?: AbortSignal) {
  return new Promise<T>((resolve, reject) => {
    const cancel = () => reject(new CodedError('cancelled'));
    signal?.addEventListener('abort', cancel);
    work
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', cancel));
    if (signal?.aborted) {
      cancel();
    }
  });
}

export class TimeoutError extends CodedError {
  constructor(message: string) {
    super('timeout', message);
  }
}

export function withTimeout<T>(work: Promise<T>, milliseconds: number) {
  return new Promise<T>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`No answer in ${milliseconds} ms`)),
      milliseconds,
    );
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs tasks one at a time, in the order that they were handed in. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Calls made while `task` is running become one more run after it. */
export function latestOnly(task: () => Promise<void>): () => void {
  const inTurn = createQueue();
  let waiting = false;
  return () => {
    if (!waiting) {
      waiting = true;
      void inTurn(() => {
        waiting = false;
        return task();
      });
    }
  };
}
