import { parentOf, RECORD_TYPES } from '@/rules/records/registry';
import { dishKeyIn, vocabularyOf } from '@/rules/search/searchText';
import type { AnyRecord, RecordType } from '@/types/records';
import type { WordHolder } from '@/types/search';
import { type RecordColumns, recordColumns } from '../recordColumns';
import type { Sql } from '../sql';

const setForEachType = () =>
  Object.fromEntries(RECORD_TYPES.map(type => [type, new Set()])) as Record<
    RecordType,
    Set<string>
  >;

/** Words that a record has gained (step 1) or lost (step -1). */
interface Wording {
  type: RecordType;
  holder: WordHolder;
  step: number;
  words: string[];
  /** How many of the first are in a dish's name. */
  dishWords: number;
}

export interface EntryRow {
  placeId: string;
  family: string;
  cuisine: string | null;
}

/** What a transaction has made out of date, as ids by type. Each view adds what follows from its own work. */
export const createStaleSet = () => ({
  /** Records that changed in any way, and those that a changed one is a part of. */
  changed: setForEachType(),
  /** Records that came, went or point elsewhere. */
  relinked: setForEachType(),
  /** Records that stayed, with other words for search. */
  reworded: setForEachType(),
  /** The rows of `entries` that were taken out, and those that were put in. */
  entryRows: { removed: [] as EntryRow[], added: [] as EntryRow[] },
  wordings: [] as Wording[],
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
  { wordings }: StaleSet,
  type: RecordType,
  holder: WordHolder,
  folded: string | undefined,
  step: number,
) {
  if (folded) {
    const words = [...vocabularyOf(folded)];
    const dishWords =
      type === 'entry' ? vocabularyOf(dishKeyIn(folded)).size : 0;
    wordings.push({ type, holder, step, words, dishWords });
  }
}

const holderOf = (
  type: RecordType,
  { id, eatenAt }: { id: string; eatenAt?: unknown },
) => (type === 'entry' ? Number(eatenAt) : id);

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
  const isReworded = before?.folded !== after?.folded;
  if (isReworded && before && after) {
    stale.reworded[type].add(record.id);
  }
  const [was, is] = [
    holderOf(type, previous ?? record),
    holderOf(type, record),
  ];
  if (isReworded || was !== is) {
    countWords(stale, type, was, before?.folded, -1);
    countWords(stale, type, is, after?.folded, 1);
  }
}

/** For a rebuild, which goes through every record in turn and so needs nothing to follow from one. */
export function markLive(
  stale: StaleSet,
  type: RecordType,
  row: { id: string; folded?: string; eatenAt?: number },
): void {
  stale.changed[type].add(row.id);
  countWords(stale, type, holderOf(type, row), row.folded, 1);
}
