import type { ImportCounts, PlannedRow, RowOutcome } from '@/types/imports';
import { counted, countedEntries, dotted } from '@/utils/text';

export const isImportable = ({ outcome }: PlannedRow): boolean =>
  outcome !== 'duplicate' && outcome !== 'skipped';

export const isTickedAtFirst = (planned: PlannedRow): boolean =>
  isImportable(planned) && planned.row.isFood;

/** Entries count by the row, and the others by the place. */
export function countOutcomes(rows: readonly PlannedRow[]): ImportCounts {
  const count = (outcome: RowOutcome, idOf: (row: PlannedRow) => unknown) =>
    new Set(rows.filter(row => row.outcome === outcome).map(idOf)).size;
  return {
    entries: count('entry', row => row.key),
    wishes: count('want-to-try', row => row.place?.id),
    waiting: count('needs-pin', row => row.placeKey),
  };
}

export const countsLabel = ({ entries, wishes, waiting }: ImportCounts) =>
  dotted(
    entries > 0 && countedEntries(entries),
    wishes > 0 && `${counted(wishes, 'place')} to try`,
    waiting > 0 && counted(waiting, 'needs a pin', 'need a pin'),
  );
