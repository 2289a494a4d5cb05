import { letScreenUpdate } from '@/utils/async';

const BUSY_MILLISECONDS = 12;

let busy = 0;
let resting: Promise<void> | null = null;

/**
 * Runs one short step of reading the pack, and lets the screen draw between every few. The time
 * is counted across all questions, since each keystroke starts a search beside the last one.
 */
export async function inTurn<Result>(step: () => Result): Promise<Result> {
  while (busy >= BUSY_MILLISECONDS) {
    await (resting ??= letScreenUpdate().then(() => {
      resting = null;
      busy = 0;
    }));
  }
  const start = Date.now();
  const result = step();
  busy += Math.max(0, Date.now() - start);
  return result;
}
