import { useEffect, useRef, useState } from 'react';
import type { ImportJob } from '@/services/import/pace';
import type { ImportProgress } from '@/types/imports';
import { explainError } from '@/utils/errors';

interface Wording {
  doing: string;
  failure: string;
  /** What a failure or a stop means for the journal. */
  aftermath?: string;
}

/** One long piece of work at a time. Leaving the screen stops it. */
export function useImportJob() {
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(
    { doing, failure, aftermath }: Wording,
    work: (job: ImportJob) => Promise<void>,
  ) {
    if (running.current) {
      return;
    }
    const { signal } = (running.current = new AbortController());
    const onProgress = (fraction: number) =>
      setProgress(shown =>
        shown && fraction < shown.fraction + 0.01 ? shown : { doing, fraction },
      );
    setProblem(null);
    onProgress(0);
    try {
      await work({ signal, onProgress });
    } catch (error) {
      const cause = signal.aborted ? 'Stopped.' : explainError(error, failure);
      if (aftermath || !signal.aborted) {
        setProblem(aftermath ? `${cause} ${aftermath}` : cause);
      }
    } finally {
      running.current = null;
      setProgress(null);
    }
  }

  return {
    progress,
    problem,
    run,
    stop: () => running.current?.abort(),
    clearProblem: () => setProblem(null),
  };
}
