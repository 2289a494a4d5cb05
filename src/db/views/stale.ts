import { vocabularyOf } from '@/rules/searchText';
import type { AnyRecord } from '@/types/records';
import { recordColumns } from '../recordColumns';

/** What a transaction has made out of date in the view tables. */
export const createStaleSet = () => ({
  tags: new Set<string>(),
  places: new Set<string>(),
  entries: new Set<string>(),
  /** Tags and places that changed in a way that shows on all their entries. */
  spreading: new Set<string>(),
  wordUses: new Map<string, number>(),
});

export type StaleSet = ReturnType<typeof createStaleSet>;

const visibleColumns = (record?: AnyRecord) =>
  record && !record.deleted ? recordColumns(record) : {};

function countWords({ wordUses }: StaleSet, folded: string, step: number) {
  for (const word of vocabularyOf(folded)) {
    wordUses.set(word, (wordUses.get(word) ?? 0) + step);
  }
}

export function markStale(
  stale: StaleSet,
  record: AnyRecord,
  previous?: AnyRecord,
): void {
  const before = visibleColumns(previous);
  const after = visibleColumns(record);
  const reworded = before.folded !== after.folded;
  if (reworded) {
    countWords(stale, before.folded ?? '', -1);
    countWords(stale, after.folded ?? '', 1);
  }

  if (record.type === 'entry') {
    stale.entries.add(record.id);
  } else if (record.type === 'tag' || record.type === 'place') {
    stale[record.type === 'tag' ? 'tags' : 'places'].add(record.id);
    if (reworded || before.targetId !== after.targetId) {
      stale.spreading.add(record.id);
    }
  } else {
    const owners = record.type === 'placeTag' ? stale.places : stale.entries;
    [before.ownerId, after.ownerId].forEach(id => id && owners.add(id));
  }
}
