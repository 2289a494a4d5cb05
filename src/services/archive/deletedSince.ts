import { storedDeletions } from '@/db/archive/archive';
import type { Sql } from '@/db/sql';
import { type DeletedKind, deletedKindOf } from '@/rules/archive/bringBack';
import { subjectIdOf } from '@/rules/archive/references';
import { editedVersion, withExistence } from '@/rules/records/edits';
import { mergeVersions } from '@/rules/records/merge';
import { referencesOf } from '@/rules/records/registry';
import { editStamp, isAppStamp } from '@/rules/records/stamps';
import { keyOf } from '@/rules/versions';
import type { DeletedCounts } from '@/types/archive';
import type { AnyRecord } from '@/types/records';

/**
 * Goes through a backup's pages in order, and picks out what the journal has deleted since.
 * That is counted, and left out with its parts unless its kind is in `bringBack`.
 */
export function createDeletionSieve(
  db: Sql,
  now: number,
  bringBack: readonly DeletedKind[],
) {
  const counts: DeletedCounts = {};
  const leftOut = new Set<string>();
  const removedPlaces = new Map<string, AnyRecord>();
  const eatenAt = new Set<AnyRecord>();

  function offer(deleted: AnyRecord): AnyRecord[] {
    const kind = deletedKindOf(deleted);
    if (kind) {
      counts[kind] = (counts[kind] ?? 0) + 1;
    }
    if (kind && bringBack.includes(kind)) {
      return [withExistence(deleted, false, editStamp(now, deleted))];
    }
    leftOut.add(deleted.id);
    return [];
  }

  async function sift(page: readonly AnyRecord[]) {
    const deletions = await storedDeletions(db, page);
    const places = removedPlaces.size
      ? page
          .flatMap(referencesOfEntry)
          .flatMap(({ id }) => removedPlaces.get(id) ?? [])
      : [];
    places.forEach(place => eatenAt.add(place));
    const records = page.flatMap(record => {
      if (leftOut.size && leftOut.has(subjectIdOf(record))) {
        return [];
      }
      const deletion = deletions.size && deletions.get(keyOf(record));
      // Until the purge, the journal has the edits that came between the export and the delete.
      const merged = deletion && mergeVersions(deletion, record).record;
      if (!merged || !merged.deleted || record.deleted) {
        return record;
      }
      const whole = asBeforeUndo(merged, record, now);
      if (record.type !== 'place') {
        return offer(whole);
      }
      removedPlaces.set(record.id, whole);
      return [];
    });
    return { records, places };
  }

  return {
    counts,
    /** Gives what to merge, and the removed places that would come back with those entries. */
    sift,
    /** After the last page: the removed places to merge that no entry would bring back. */
    finish: () =>
      [...removedPlaces.values()]
        .filter(place => !eatenAt.has(place))
        .flatMap(offer),
  };
}

/** An import's Undo empties a place or tip before it removes it, and that is no edit to keep. */
function asBeforeUndo(removed: AnyRecord, exported: AnyRecord, now: number) {
  const refilled =
    isAppStamp(removed.updatedAt) &&
    ['place', 'tip'].includes(removed.type) &&
    editedVersion(exported, removed, now);
  return refilled ? withExistence(refilled, true, removed.updatedAt) : removed;
}

const referencesOfEntry = (record: AnyRecord) =>
  record.type === 'entry' ? referencesOf(record) : [];
