import { createQueue, letScreenUpdate } from '@/utils/async';

/** Enough for the longest query, and few enough that the transaction goes on. */
const MAX_READ_ROUNDS = 12;

/** Runs tasks one at a time, though a long task can let the waiting reads run inside it. */
export function createTurns() {
  const inTurn = createQueue();
  const waitingReads = new Set<() => Promise<void>>();

  /** They go to the driver together, so that a screen's many small reads cost one round trip. */
  function runReads() {
    const reads = [...waitingReads];
    waitingReads.clear();
    return Promise.all(reads.map(read => read()));
  }

  const readInTurn = <T>(task: () => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      waitingReads.add(() => task().then(resolve, reject));
      if (waitingReads.size === 1) {
        void inTurn(runReads);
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
