import type { BulkOutcome } from '@/services/bulk';
import type { Job } from '@/types/job';
import { useFeedback } from '../useFeedback';
import { useJob } from '../useJob';

const aftermath = 'Nothing was changed.';

/** Edits a selection with progress, and offers one Undo. Show `job` in a `JobSheet`. */
export function useBulkEdit(onDone?: () => void) {
  const job = useJob();
  const { toast } = useFeedback();

  const undo = (outcome: BulkOutcome) =>
    job.run(
      {
        doing: 'Putting things back',
        failure: 'That could not be undone.',
        aftermath,
      },
      async undoing => {
        const isWhole = await outcome.undo(undoing);
        toast({
          text: isWhole ? 'Undone' : 'Undone, but for what has changed since',
        });
      },
    );

  const edit = (
    doing: string,
    work: (job: Job) => Promise<BulkOutcome>,
    report: (changed: number) => string,
  ) =>
    job.run(
      { doing, failure: 'That could not be saved.', aftermath },
      async running => {
        const outcome = await work(running);
        onDone?.();
        toast(
          outcome.changed
            ? {
                text: report(outcome.changed),
                action: { text: 'Undo', onPress: () => undo(outcome) },
              }
            : { text: 'Nothing needed changing' },
        );
      },
    );

  return { job, edit };
}

export type BulkEdit = ReturnType<typeof useBulkEdit>['edit'];
