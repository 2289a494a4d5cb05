import type { ImportCounts, PlannedRow, RowOutcome } from '@/types/imports';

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

/** Its place came from its name, so the user may want to check it. */
export const isMatched = (planned: PlannedRow): boolean =>
  isImportable(planned) && !!planned.place && !planned.row.point;

export const ROW_FILTERS = {
  All: () => true,
  Matched: isMatched,
  'Need a pin': ({ outcome, row }) => outcome === 'needs-pin' && row.isFood,
  'Not food': planned => isImportable(planned) && !planned.row.isFood,
  Adjusted: planned => isImportable(planned) && planned.row.remarks.length > 0,
  'Left out': planned => !isImportable(planned),
} satisfies Record<string, (planned: PlannedRow) => boolean>;

export type RowFilter = keyof typeof ROW_FILTERS;
