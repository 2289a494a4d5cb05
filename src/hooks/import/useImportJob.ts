import { useState } from 'react';
import type { ImportProgress } from '@/types/imports';
import type { Job } from '@/types/job';
import { explainError } from '@/utils/errors';
import { useSingleJob } from '../useSingleJob';

interface Wording {
  doing: string;
  failure: string;
  /** What a failure or a stop means for the journal. */
  aftermath?: string;
}

/** The work under way, with its progress or the reason that it stopped. */
export function useImportJob() {
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const { start, stop } = useSingleJob();

  const run = (
    { doing, failure, aftermath }: Wording,
    work: (job: Job) => Promise<void>,
  ) =>
    start(async signal => {
      const onProgress = (fraction: number) =>
        setProgress(shown =>
          shown && fraction < shown.fraction + 0.01
            ? shown
            : { doing, fraction },
        );
      setProblem(null);
      onProgress(0);
      try {
        await work({ signal, onProgress });
      } catch (error) {
        const cause = signal.aborted
          ? 'Stopped.'
          : explainError(error, failure);
        if (aftermath || !signal.aborted) {
          setProblem(aftermath ? `${cause} ${aftermath}` : cause);
        }
      } finally {
        setProgress(null);
      }
    });

  return {
    progress,
    problem,
    run,
    stop,
    clearProblem: () => setProblem(null),
  };
}
