import { parentOf, RECORD_TYPES } from '@/rules/records/registry';
import { vocabularyOf } from '@/rules/search/searchText';
import type { AnyRecord, RecordType } from '@/types/records';
import { type RecordColumns, recordColumns } from '../recordColumns';
import type { Sql } from '../sql';

const setForEachType = () =>
  Object.fromEntries(RECORD_TYPES.map(type => [type, new Set()])) as Record<
    RecordType,
    Set<string>
  >;

/** What a transaction has made out of date, as ids by type. Each view adds what follows from its own work. */
export const createStaleSet = () => ({
  /** Records that changed in any way, and those that a changed one is a part of. */
  changed: setForEachType(),
  /** Records that came, went or point elsewhere. */
  relinked: setForEachType(),
  /** Records that stayed, with other words for search. */
  reworded: setForEachType(),
  /** Places that an entry row has left or joined. */
  visitedPlaces: new Set<string>(),
  wordUses: new Map<string, number>(),
});

export type StaleSet = ReturnType<typeof createStaleSet>;

/** Some derived tables, with the step that keeps them up to date. */
export interface View {
  schema: readonly string[];
  refresh(db: Sql, stale: StaleSet, now: number): Promise<void>;
}

export const addAll = (set: Set<string>, ids: Iterable<string>) =>
  [...ids].forEach(id => set.add(id));

export function countWords(
  { wordUses }: StaleSet,
  folded: string | undefined,
  step: number,
) {
  for (const word of vocabularyOf(folded ?? '')) {
    wordUses.set(word, (wordUses.get(word) ?? 0) + step);
  }
}

export function markStale(
  stale: StaleSet,
  record: AnyRecord,
  columns: RecordColumns,
  previous?: AnyRecord,
): void {
  const type = RECORD_TYPES.find(known => known === record.type);
  const before = previous && !previous.deleted ? recordColumns(previous) : null;
  const after = record.deleted ? null : columns;
  if (!type || (!before && !after)) {
    return;
  }
  stale.changed[type].add(record.id);
  for (const parent of [parentOf(record), previous && parentOf(previous)]) {
    if (parent) {
      stale.changed[parent.type].add(parent.id);
    }
  }
  if (!before || !after || before.targetId !== after.targetId) {
    stale.relinked[type].add(record.id);
  }
  if (before?.folded !== after?.folded) {
    countWords(stale, before?.folded, -1);
    countWords(stale, after?.folded, 1);
    if (before && after) {
      stale.reworded[type].add(record.id);
    }
  }
}

/** For a rebuild, which goes through every record in turn and so needs nothing to follow from one. */
export function markLive(
  stale: StaleSet,
  type: RecordType,
  { id, folded }: { id: string; folded?: string },
): void {
  stale.changed[type].add(id);
  countWords(stale, folded, 1);
}
