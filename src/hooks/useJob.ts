import { useSetAtom, useStore } from 'jotai';
import { useEffect, useRef, useState } from 'react';
import { currentToastAtom } from '@/store/atoms/feedback';
import { launchProgressAtom } from '@/store/atoms/launch';
import type { Job, JobState, JobWording } from '@/types/job';
import { explainError } from '@/utils/errors';
import { logError } from '@/utils/log';

const IDLE = { progress: null, problem: null, result: null };

/**
 * One long piece of work at a time, with its progress, and then its result or problem.
 * Leaving the screen cancels it.
 */
export function useJob<Result = never>() {
  const [state, setState] = useState<JobState<Result>>(IDLE);
  const setToast = useSetAtom(currentToastAtom);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);
  // A repair has its own screen, which the failure that led to it must not cover.
  const store = useStore();
  useEffect(
    () =>
      store.sub(launchProgressAtom, () =>
        setState(now => (now.problem ? IDLE : now)),
      ),
    [store],
  );

  async function run(
    { failure, aftermath, ...start }: JobWording,
    work: (job: Job) => Promise<Result | null | void>,
  ): Promise<void> {
    if (running.current) {
      return;
    }
    const { signal } = (running.current = new AbortController());
    let shown = '';
    function onProgress(fraction: number, step?: string) {
      const doing = step ?? start.doing;
      const label = `${doing} ${Math.round(fraction * 100)}`;
      const isCurrent = running.current?.signal === signal && !signal.aborted;
      if (label !== shown && isCurrent) {
        shown = label;
        setState({ ...IDLE, progress: { doing, fraction } });
      }
    }
    // An earlier toast would cover the progress.
    setToast(null);
    onProgress(0);
    try {
      const result = (await work({ signal, onProgress })) ?? null;
      setState({ ...IDLE, result });
    } catch (error) {
      if (signal.aborted) {
        setState(IDLE);
        if (aftermath) {
          setToast({ tone: 'accent', text: `Cancelled. ${aftermath}` });
        }
      } else {
        logError('job.run', error);
        const cause = explainError(error, failure);
        setState({ ...IDLE, problem: `${cause} ${aftermath ?? ''}`.trim() });
      }
    }
    running.current = null;
  }

  function cancel() {
    running.current?.abort();
    setState(now =>
      now.progress
        ? { ...now, progress: { ...now.progress, doing: 'Stopping' } }
        : now,
    );
  }

  return { ...state, run, cancel, reset: () => setState(IDLE) };
}
