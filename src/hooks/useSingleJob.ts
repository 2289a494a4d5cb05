import { useEffect, useRef } from 'react';

/** Runs one long piece of work at a time. Leaving the screen stops it. */
export function useSingleJob() {
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(work: (signal: AbortSignal) => Promise<void>) {
    if (!running.current) {
      running.current = new AbortController();
      await work(running.current.signal).finally(
        () => (running.current = null),
      );
    }
  }

  return { start, stop: () => running.current?.abort() };
}
