import type { AnyRecord } from '@/types/records';
import { recordColumns } from '../recordColumns';

/** The ids whose view rows a transaction has made out of date. */
export const createStaleSet = () => ({
  tags: new Set<string>(),
  places: new Set<string>(),
  entries: new Set<string>(),
  /** Tags and places that changed in a way that shows on all their entries. */
  spreading: new Set<string>(),
});

export type StaleSet = ReturnType<typeof createStaleSet>;

function spreads(record: AnyRecord, previous?: AnyRecord): boolean {
  if (!previous || previous.deleted !== record.deleted) {
    return true;
  }
  const before = recordColumns(previous);
  const after = recordColumns(record);
  return before.folded !== after.folded || before.targetId !== after.targetId;
}

export function markStale(
  stale: StaleSet,
  record: AnyRecord,
  previous?: AnyRecord,
): void {
  if (record.type === 'entry') {
    stale.entries.add(record.id);
  } else if (record.type === 'tag' || record.type === 'place') {
    stale[record.type === 'tag' ? 'tags' : 'places'].add(record.id);
    if (spreads(record, previous)) {
      stale.spreading.add(record.id);
    }
  } else {
    const owners = record.type === 'placeTag' ? stale.places : stale.entries;
    for (const version of previous ? [record, previous] : [record]) {
      const { ownerId } = recordColumns(version);
      if (ownerId) {
        owners.add(ownerId);
      }
    }
  }
}
