import type { AnyRecord, RecordKey } from '@/types/records';
import { keyOf } from '@/rules/versions';
import { IS_KEPT } from './places/places';
import { LIST, listOf, type Sql } from './sql';
import { BARE_MARKER } from './sync/outgoing';

/**
 * Cuts what was deleted by `cutoff` down to bare markers, except the place of an entry
 * that can still be restored, and with `spareQueued` a tip whose pinning is unsent.
 * Gives the photos whose files can go.
 */
export async function eraseDeleted(
  db: Sql,
  cutoff: number,
  spareQueued: boolean,
) {
  // Even an UPDATE of no rows has every screen read again.
  if (
    !(await db.get('SELECT 1 FROM records WHERE deletedAt <= ? LIMIT 1', [
      cutoff,
    ]))
  ) {
    return [];
  }
  const erased = await db.all<RecordKey>(
    `UPDATE records SET body = ${BARE_MARKER},
       deletedAt = NULL, ownerId = NULL, targetId = NULL, folded = NULL
     WHERE deletedAt <= ? AND NOT EXISTS (
       SELECT 1 FROM records entry INDEXED BY records_by_owner
       WHERE entry.ownerId = records.id AND entry.type = 'entry' AND entry.deletedAt > ?)
       AND NOT (? AND type = 'tip' AND body ->> 'placeId' IS NOT NULL
         AND EXISTS (SELECT 1 FROM outbox WHERE entityId = records.id))
     RETURNING type, id`,
    [cutoff, cutoff, Number(spareQueued)],
  );
  // An id alone is no key: a pinned meal lives on as an entry with the same one.
  const idsOf = (wanted: string) =>
    listOf(erased.flatMap(({ type, id }) => (type === wanted ? id : [])));
  await db.run(
    `DELETE FROM replaced_texts WHERE type || '/' || id IN ${LIST}`,
    [listOf(erased.map(keyOf))],
  );
  return db.column<string>(
    `DELETE FROM photo_files WHERE id IN ${LIST} OR id IN (
       SELECT id FROM records WHERE type = 'photo' AND ownerId IN ${LIST} AND ownerId IS NOT NULL)
     RETURNING id`,
    [idsOf('photo'), idsOf('entry')],
  );
}

/**
 * Places that nothing has led to since `cutoff`. Both ends of a merge stay, since
 * the merged-away place would show again without the other.
 */
export const unusedPlaces = (db: Sql, cutoff: number, spareQueued: boolean) =>
  db.all<Pick<AnyRecord, 'id' | 'updatedAt'>>(
    `SELECT place.id, updatedAt FROM places
     CROSS JOIN records place ON place.id = places.id AND place.type = 'place'
     WHERE emptySince <= ? AND NOT (${IS_KEPT.sql}) AND place.targetId IS NULL
       AND NOT EXISTS (SELECT 1 FROM records WHERE ownerId = place.id AND type = 'entry')
       AND NOT EXISTS (
         SELECT 1 FROM records WHERE targetId = place.id AND type = 'place' AND NOT deleted)
       AND NOT (? AND EXISTS (SELECT 1 FROM outbox WHERE entityId = place.id))`,
    [cutoff, Number(spareQueued)],
  );
