import { importedKeys, saveImport, saveImportRows } from '@/db/imports';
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

interface ImportOrder {
  importId: string;
  fileName: string;
  rows: readonly PlannedRow[];
  standIns: StandIns;
}

function withStandIns(planned: PlannedRow, standIns: StandIns): PlannedRow {
  const { row } = planned;
  const dish = row.dish ?? standIns.dish;
  const time = row.time ?? timeOnDay(standIns.day);
  return row.rating ? { ...planned, row: { ...row, dish, time } } : planned;
}

/**
 * Adds the chosen rows of a plan. Each step commits its rows together with the note that they are
 * imported, so after an interruption the same order, or the same file, adds exactly the rest.
 */
export async function runImport(
  core: Core,
  { importId, fileName, rows, standIns }: ImportOrder,
  job: ImportJob = {},
): Promise<ImportResult> {
  const cut = await inSteps(rows, createPace(job), step =>
    core.journal.write(async writer => {
      const done = new Set(
        await importedKeys(
          writer,
          step.map(row => row.key),
        ),
      );
      const fresh = step
        .filter(row => !done.has(row.key))
        .map(row => withStandIns(row, standIns));
      const complete = step.at(-1) === rows.at(-1);
      await saveImport(writer, {
        id: importId,
        fileName,
        importedAt: writer.now,
        complete,
      });
      await saveImportRows(
        writer,
        importId,
        fresh.filter(row => !row.place),
      );
      return writeRows(
        { core, writer, importId },
        fresh.filter((row): row is PlannedRow & PlacedRow => !!row.place),
      );
    }),
  );
  return { importId, cutNotes: [...new Set(cut.flat())] };
}
