import { STAND_IN_DISH } from '@/constants/imports';
import { withSmallCache } from '@/db/pageCache';
import {
  countOutcomes,
  isNew,
  isTicked,
  withChoices,
} from '@/rules/import/review';
import type { PlannedRow, ReviewChoices } from '@/types/imports';
import type { Job } from '@/types/job';
import { createPace, mapPaced, type Pace, stretch } from '@/utils/pace';
import { singleLine } from '@/utils/text';
import type { Core } from '../core';
import { eachPart } from './history';
import type { Importing } from './importing';
import { writeRows } from './writeRows';

interface ImportOrder {
  fileName: string;
  plan: readonly PlannedRow[];
  choices: ReviewChoices;
}

/** A step holds about this many plain rows, and fewer that have many tags or long notes. */
const STEP_WEIGHT = 60;
const weightOf = ({ row }: PlannedRow) =>
  1 + row.tags.length / 2 + row.notes.length / 400;

export const partIdOf = (importId: string, index: number): string =>
  `${importId}-${String(index).padStart(6, '0')}`;

export async function writeInSteps(
  importing: Importing,
  rows: readonly PlannedRow[],
  pace: Pace,
  firstPart = 0,
) {
  let step: PlannedRow[] = [];
  let [weight, parts] = [0, firstPart];
  await mapPaced(rows, pace, async (planned, index) => {
    step.push(planned);
    weight += weightOf(planned);
    if (weight >= STEP_WEIGHT || index === rows.length - 1) {
      await writeRows(importing, step, partIdOf(importing.importId, parts++));
      await pace(index / rows.length);
      await importing.writer.refreshViews();
      [step, weight] = [[], 0];
    }
  });
}

/** Adds the ticked rows of a plan: all of them or, if it fails or is stopped, none. Gives the import's id. */
export function runImport(
  core: Core,
  { fileName, plan, choices }: ImportOrder,
  job: Job = {},
): Promise<string> {
  const pace = createPace(job);
  return core.journal.write(async writer => {
    // Sync may have brought some of the meals since the plan was made.
    const brought = new Set<string | undefined>();
    const format1Stamps = await eachPart(writer, stretch(pace, 0, 0.02), part =>
      part.rows.forEach(({ entryId }) => brought.add(entryId)),
    );
    const rows: PlannedRow[] = [];
    const eatenAt = new Set<string | undefined>();
    await mapPaced(plan, stretch(pace, 0.02, 0.03), given => {
      const planned = withChoices(given, choices);
      if (isNew(planned) && !planned.earlier && brought.has(planned.entryId)) {
        rows.push({ ...planned, outcome: 'duplicate' });
      } else if (
        planned.outcome === 'duplicate' ||
        isTicked(planned, choices.ticks)
      ) {
        rows.push(planned);
        eatenAt.add(planned.row.rating ? planned.place?.record.id : undefined);
      }
    });

    const importId = writer.newId();
    const standIns = {
      dish: singleLine(choices.dish) || STAND_IN_DISH,
      day: choices.day,
    };
    await writer.save(null, [
      {
        type: 'import',
        id: importId,
        fileName,
        importedAt: writer.now,
        counts: countOutcomes(rows),
      },
    ]);
    const importing = {
      core,
      writer,
      importId,
      standIns,
      format1Stamps,
      eatenAt,
    };
    await withSmallCache(writer, () =>
      writeInSteps(importing, rows, stretch(pace, 0.03, 1)),
    );
    return importId;
  });
}
