import { saveImport, saveImportRows } from '@/db/imports';
import { timeOnDay } from '@/rules/import/dates';
import type {
  ImportResult,
  PlacedRow,
  PlannedRow,
  StandIns,
} from '@/types/imports';
import type { Core } from '../core';
import { createPace, type ImportJob, inSteps } from './pace';
import { writeRows } from './writeRows';

function withStandIns(
  planned: PlannedRow,
  { dish, day }: StandIns,
): PlannedRow {
  const { row } = planned;
  return row.rating
    ? {
        ...planned,
        row: {
          ...row,
          dish: row.dish ?? dish,
          time: row.time ?? timeOnDay(day),
        },
      }
    : planned;
}

/**
 * Adds the chosen rows of a plan. Each step commits its rows together with the note that they
 * are imported, so after an interruption the same file adds exactly the rest.
 */
export async function runImport(
  core: Core,
  {
    fileName,
    rows,
    standIns,
  }: { fileName: string; rows: readonly PlannedRow[]; standIns: StandIns },
  job: ImportJob = {},
): Promise<ImportResult> {
  const importId = core.device.newId();
  let done = 0;
  const cut = await inSteps(rows, createPace(job), step =>
    core.journal.write(async writer => {
      const filled = step.map(row => withStandIns(row, standIns));
      done += step.length;
      const complete = done === rows.length;
      await saveImport(writer, {
        id: importId,
        fileName,
        importedAt: writer.now,
        complete,
      });
      await saveImportRows(
        writer,
        importId,
        filled.filter(row => !row.place),
      );
      return writeRows(
        { core, writer, importId },
        filled.filter((row): row is PlannedRow & PlacedRow => !!row.place),
      );
    }),
  );
  return { importId, cutNotes: [...new Set(cut.flat())] };
}
