import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { currentToastAtom } from '@/store/atoms/feedback';
import type { ArchiveJob, ArchiveProgress, JobState } from '@/types/archive';
import { explainError } from '@/utils/errors';
import { useSingleJob } from '../useSingleJob';

const IDLE = { status: 'idle' } as const;

/** One long piece of work at a time, with its progress, and its result or failure. */
export function useArchiveJob<Result>() {
  const [state, setState] = useState<JobState<Result>>(IDLE);
  const setToast = useSetAtom(currentToastAtom);
  const { start, stop } = useSingleJob();

  /** Work that gives null has nothing more to show. */
  const run = (
    failure: string,
    work: (job: ArchiveJob) => Promise<Result | null>,
  ) =>
    start(async signal => {
      // An earlier toast would cover the sheet.
      setToast(null);
      let shown = '';
      function onProgress(progress: ArchiveProgress) {
        const step = `${progress.stage} ${Math.round(progress.fraction * 100)}`;
        if (step !== shown && !signal.aborted) {
          shown = step;
          setState({ status: 'working', ...progress });
        }
      }
      try {
        const result = await work({ signal, onProgress });
        setState(result === null ? IDLE : { status: 'done', result });
      } catch (error) {
        if (signal.aborted) {
          setState(IDLE);
          setToast({ tone: 'accent', text: 'Cancelled. Nothing has changed.' });
        } else {
          setState({ status: 'failed', message: explainError(error, failure) });
        }
      }
    });

  function cancel() {
    stop();
    setState(now =>
      now.status === 'working' ? { ...now, stage: 'stopping' } : now,
    );
  }

  return { state, run, cancel, close: () => setState(IDLE) };
}
