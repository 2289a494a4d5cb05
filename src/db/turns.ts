import { createQueue, letScreenUpdate } from '@/utils/async';

/** Enough for the longest query, and few enough that the transaction goes on. */
const MAX_READ_ROUNDS = 12;

/** Runs tasks one at a time, though a long task can let the waiting reads run inside it. */
export function createTurns() {
  const inTurn = createQueue();
  const waitingReads = new Set<() => Promise<void>>();

  const readInTurn = <T>(task: () => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      async function run() {
        if (waitingReads.delete(run)) {
          await task().then(resolve, reject);
        }
      }
      waitingReads.add(run);
      void inTurn(run);
    });

  async function letReadsIn() {
    for (let round = 0; waitingReads.size && round < MAX_READ_ROUNDS; round++) {
      for (const run of [...waitingReads]) {
        await run();
      }
      await letScreenUpdate();
    }
  }

  return { inTurn, readInTurn, letReadsIn };
}
