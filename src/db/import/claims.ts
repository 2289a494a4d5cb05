import { IS_KEPT } from '../places';
import { LIST, listOf, type Sql } from '../sql';

/**
 * An import claims what it adds, and shares the claim on what it needs of another
 * import's. Undo takes back only what has no other claim, so what the user made is
 * never touched, and imports can be undone in any order.
 *
 * `wish` is a place's want-to-try mark and `note` a paragraph of its notes. The rest are records.
 */
export type ClaimKind =
  'entry' | 'placeTag' | 'note' | 'wish' | 'place' | 'tag';

/** Call it after saving, since it notes each record's stamp. */
export async function claim(
  db: Sql,
  importId: string,
  kind: ClaimKind,
  ids: { added: Iterable<string>; needed?: Iterable<string> },
): Promise<void> {
  await db.run(
    `INSERT OR IGNORE INTO import_claims
     SELECT id, kind, ?, stamp FROM import_claims WHERE id IN ${LIST} AND kind = ?`,
    [importId, listOf(ids.needed ?? []), kind],
  );
  await db.run(
    `INSERT OR REPLACE INTO import_claims
     SELECT value, ?, ?,
       (SELECT updatedAt FROM records WHERE records.id = value AND records.type = ?)
     FROM json_each(?)`,
    [kind, importId, kind, listOf(ids.added)],
  );
}

export const claimedIds = (db: Sql, importId: string, kind: ClaimKind) =>
  db.column<string>(
    'SELECT id FROM import_claims WHERE importId = ? AND kind = ?',
    [importId, kind],
  );

const PLACE_IS_THE_USERS = `isFavorite OR notes != ''
  OR EXISTS (SELECT 1 FROM place_tags WHERE placeId = places.id)
  OR places.id IN (SELECT targetId FROM place_redirects)`;

/** For each kind, when the user has since made the thing their own. */
const ADOPTED: Partial<Record<ClaimKind, string>> = {
  entry: `SELECT 1 FROM records WHERE records.id = mine.id AND updatedAt > stamp
    UNION ALL SELECT 1 FROM records
    WHERE ownerId = mine.id AND (updatedAt > stamp OR type = 'photo' AND NOT deleted)`,
  wish: `SELECT 1 FROM places
    WHERE places.id = mine.id AND NOT entryCount AND (${PLACE_IS_THE_USERS})`,
  place: `SELECT 1 FROM place_redirects WHERE place_redirects.id = mine.id
    UNION ALL SELECT 1 FROM places
    WHERE places.id = mine.id AND (${IS_KEPT.sql})`,
  tag: `SELECT 1 FROM tag_aliases CROSS JOIN place_tags USING (tagKey)
    WHERE tag_aliases.id = mine.id`,
};

/** Gives up these claims, and gives the ids that nobody else has a use for. */
export async function releaseClaims(
  db: Sql,
  importId: string,
  kind: ClaimKind,
  ids: readonly string[],
): Promise<string[]> {
  const these = `id IN ${LIST} AND kind = ? AND importId = ?`;
  const params = [listOf(ids), kind, importId];
  const unwanted = await db.column<string>(
    `SELECT id FROM import_claims mine WHERE ${these}
       AND NOT EXISTS (${ADOPTED[kind] ?? 'SELECT 1 WHERE FALSE'})
       AND NOT EXISTS (SELECT 1 FROM import_claims other
         WHERE other.id = mine.id AND other.kind = mine.kind AND other.importId != mine.importId)`,
    params,
  );
  await db.run(`DELETE FROM import_claims WHERE ${these}`, params);
  return unwanted;
}
