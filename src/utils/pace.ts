import type { Job } from '@/types/job';
import { letScreenUpdate, stopIfCancelled } from './async';
import { chunked } from './collections';

const BUSY_MILLISECONDS = 30;
const ROWS_PER_STEP = 100;

/** Long work awaits this after each small step, with how far it has got. */
export type Pace = (fraction: number) => Promise<void> | undefined;

/** Every so often it reports progress, lets the screen draw, and stops cancelled work. */
export function createPace({ signal, onProgress }: Job): Pace {
  let busySince = Date.now();
  async function rest(fraction: number) {
    onProgress?.(fraction);
    await letScreenUpdate();
    stopIfCancelled(signal);
    busySince = Date.now();
  }
  return fraction =>
    signal?.aborted || Date.now() - busySince >= BUSY_MILLISECONDS
      ? rest(fraction)
      : undefined;
}

/** The pace of one stretch of the work. */
export const stretch =
  <Result>(pace: (fraction: number) => Result, from: number, to: number) =>
  (fraction: number) =>
    pace(from + fraction * (to - from));

export const nthStretch = (pace: Pace, index: number, count: number): Pace =>
  stretch(pace, index / count, (index + 1) / count);

export async function mapPaced<Item, Result>(
  items: readonly Item[],
  pace: Pace,
  work: (item: Item, index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(await work(item, results.length));
    await pace(results.length / items.length);
  }
  return results;
}

export const inSteps = <Item, Result>(
  items: readonly Item[],
  pace: Pace,
  work: (step: Item[]) => Promise<Result>,
) => mapPaced(chunked(items, ROWS_PER_STEP), pace, work);

export const partOfJob = (job: Job, from: number, to: number): Job => ({
  signal: job.signal,
  onProgress: (fraction, doing) =>
    job.onProgress?.(from + fraction * (to - from), doing),
});
