import type { Writer } from '@/db/writer';
import type { Job } from '@/types/job';
import { createPace, inSteps, mapPaced } from '@/utils/pace';
import type { Core } from './core';

/** What a bulk edit did to one batch. */
export interface Step {
  changed: number;
  /** Says whether all of it could be put back. */
  undo(writer: Writer): Promise<boolean>;
}

export const asOneStep = (steps: Step[]): Step => ({
  changed: steps.reduce((sum, step) => sum + step.changed, 0),
  async undo(writer) {
    let isWhole = true;
    for (const step of [...steps].reverse()) {
      isWhole = (await step.undo(writer)) && isWhole;
    }
    return isWhole;
  },
});

export interface BulkOutcome {
  changed: number;
  undo(job: Job): Promise<boolean>;
}

/** As a subject, it has each record count as one pending change. */
export const itself = ({ id }: { id: string }): string => id;

/** Edits any number of things in one transaction, a batch at a time. Undoing it is one more. */
export async function writeInBulk(
  { journal }: Core,
  ids: readonly string[],
  job: Job,
  edit: (writer: Writer, batch: string[]) => Promise<Step>,
): Promise<BulkOutcome> {
  const steps = await journal.write(writer =>
    inSteps(ids, createPace(job), async batch => {
      const step = await edit(writer, batch);
      await writer.refreshViews();
      return step;
    }),
  );
  return {
    changed: steps.reduce((sum, step) => sum + step.changed, 0),
    undo: undoing =>
      journal.write(async writer => {
        const undone = await mapPaced(
          [...steps].reverse(),
          createPace(undoing),
          async step => {
            const isWhole = await step.undo(writer);
            await writer.refreshViews();
            return isWhole;
          },
        );
        return undone.every(Boolean);
      }),
  };
}
