import { importedKeys } from '@/db/import/imports';
import { readRow } from '@/rules/import/readRow';
import { createRowKeys } from '@/rules/import/rowKeys';
import type { ImportAnswers, PlannedRow, SourceRow } from '@/types/imports';
import type { Job } from '@/types/job';
import { createPace, inSteps, mapPaced, stretch } from '@/utils/pace';
import type { Core } from '../core';
import { createDuplicateTest } from './duplicates';
import { locateRows } from './locateRows';

export const townProblem = async ({ device }: Core, town?: string) =>
  town && !(await device.gazetteer.citiesNamed(town)).length
    ? `Spoonmark knows no town called ${town}. Check the spelling, or leave it blank.`
    : null;

/**
 * What importing would do with each row, in the file's order. It changes nothing.
 * `answers` holds what `surveyRows` settled, and the answers to its questions.
 */
export async function planImport(
  core: Core,
  source: readonly SourceRow[],
  answers: ImportAnswers,
  job: Job = {},
): Promise<PlannedRow[]> {
  const pace = createPace(job);
  const withKeys = createRowKeys();
  const rows = await mapPaced(source, stretch(pace, 0, 0.3), row =>
    withKeys(readRow(row, answers)),
  );
  const found = await inSteps(rows, stretch(pace, 0.3, 0.35), step =>
    importedKeys(
      core.journal,
      step.map(row => row.key),
    ),
  );
  const imported = new Set(found.flat());
  const places = await locateRows(
    core,
    rows.filter(({ key, row }) => !row.skipped && !imported.has(key)),
    answers.town,
    stretch(pace, 0.35, 0.95),
  );
  const placeIds = [...places.values()].map(place => place.id);
  const isDuplicate = await createDuplicateTest(core, placeIds, imported);

  return mapPaced(rows, stretch(pace, 0.95, 1), (keyed): PlannedRow => {
    const { key, placeKey, row } = keyed;
    if (row.skipped || imported.has(key)) {
      return {
        ...keyed,
        place: null,
        outcome: row.skipped ? 'skipped' : 'duplicate',
      };
    }
    const place = places.get(placeKey);
    if (!place) {
      return { ...keyed, place: null, outcome: 'needs-pin' };
    }
    const kind = row.rating ? 'entry' : 'want-to-try';
    const placed = { ...keyed, place };
    return { ...placed, outcome: isDuplicate(placed) ? 'duplicate' : kind };
  });
}
