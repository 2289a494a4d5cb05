import type { ReactNode } from 'react';
import type { JobState } from '@/types/job';
import { ActionButton } from '../forms/ActionButton';
import { Sheet } from '../modals/Sheet';
import { Notice } from './Notice';
import { ProgressPanel } from './ProgressPanel';

interface JobSheetProps<Result> {
  title: string;
  job: JobState<Result> & { cancel?(): void; reset(): void };
  retry?: { text: string; onPress(): void };
  /** Left out for work that ends with nothing to show. */
  children?(result: Result): ReactNode;
}

/** One sheet from start to finish. While it works, a stray tap outside does not cancel it. */
export function JobSheet<Result>({
  title,
  job: { progress, problem, result, cancel, reset },
  retry,
  children,
}: JobSheetProps<Result>) {
  const outcome = result === null ? null : children?.(result);
  if (!progress && !problem && !outcome) {
    return null;
  }
  return (
    <Sheet title={title} onClose={progress ? undefined : reset}>
      {progress && <ProgressPanel progress={progress} onCancel={cancel} />}
      {outcome}
      {problem ? (
        <>
          <Notice tone="danger" text={problem} />
          {retry && <ActionButton kind="outlined" {...retry} />}
        </>
      ) : null}
    </Sheet>
  );
}
