import { addImport, importedKeys, saveImportRows } from '@/db/import/imports';
import { timeOnDay } from '@/rules/import/dates';
import type {
  ImportResult,
  PlacedRow,
  PlannedRow,
  StandIns,
} from '@/types/imports';
import type { Job } from '@/types/job';
import { createPace, inSteps } from '@/utils/pace';
import type { Core } from '../core';
import { writeRows } from './writeRows';

interface ImportOrder {
  fileName: string;
  rows: readonly PlannedRow[];
  standIns: StandIns;
}

const isPlaced = (row: PlannedRow): row is PlannedRow & PlacedRow =>
  !!row.place;

function withStandIns(planned: PlannedRow, standIns: StandIns): PlannedRow {
  const { row } = planned;
  const dish = row.dish ?? standIns.dish;
  const time = row.time ?? timeOnDay(standIns.day);
  return row.rating ? { ...planned, row: { ...row, dish, time } } : planned;
}

/** Adds the chosen rows of a plan: all of them or, if it fails or is stopped, none. */
export function runImport(
  core: Core,
  { fileName, rows, standIns }: ImportOrder,
  job: Job = {},
): Promise<ImportResult> {
  return core.journal.write(async writer => {
    const importId = writer.newId();
    await addImport(writer, { id: importId, fileName, importedAt: writer.now });
    const cut = await inSteps(rows, createPace(job), async step => {
      // Sync may have brought some of them since the plan was made.
      const keys = step.map(row => row.key);
      const arrived = new Set(await importedKeys(writer, keys));
      const fresh = step
        .filter(row => !arrived.has(row.key))
        .map(row => withStandIns(row, standIns));
      const waiting = fresh.filter(row => !isPlaced(row));
      await saveImportRows(writer, importId, waiting);
      const cutNotes = await writeRows(
        { core, writer, importId },
        fresh.filter(isPlaced),
      );
      await writer.refreshViews();
      return cutNotes;
    });
    return { importId, cutNotes: [...new Set(cut.flat())] };
  });
}
