import { createQueue, letScreenUpdate } from '@/utils/async';

/** Enough for the longest query, and few enough that the transaction goes on. */
const MAX_READ_ROUNDS = 12;

/** Runs tasks one at a time, though a long task can let the waiting reads run inside it. */
export function createTurns() {
  const queue = createQueue();
  const waitingReads = new Set<() => Promise<void>>();
  let tasks = 0;
  let readsDone: Promise<unknown> = Promise.resolve();

  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    tasks++;
    return queue(() => readsDone.then(task).finally(() => tasks--));
  }

  /** They go to the driver together, so that a screen's many small reads cost one round trip. */
  function runReads() {
    const reads = [...waitingReads];
    waitingReads.clear();
    return Promise.all(reads.map(read => read()));
  }

  const readInTurn = <T>(task: () => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      const read = () => task().then(resolve, reject);
      if (!tasks) {
        // At once, so that SQLite works while the screen that asked is still rendering.
        const reading = read();
        readsDone = readsDone.then(() => reading);
      } else if (waitingReads.add(read).size === 1) {
        void queue(runReads);
      }
    });

  async function letReadsIn() {
    for (let round = 0; waitingReads.size && round < MAX_READ_ROUNDS; round++) {
      await runReads();
      await letScreenUpdate();
    }
  }

  return { inTurn, readInTurn, letReadsIn };
}
