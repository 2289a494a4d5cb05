import { resolveRedirects } from '@/rules/redirects';
import { LIST, listOf, runForRows, type Sql } from '../sql';
import { addAll, type View } from './stale';

async function targetsById(db: Sql, query: string) {
  const rows = await db.all<{ id: string; targetId: string }>(query);
  return new Map(rows.map(row => [row.id, row.targetId]));
}

export const storedRedirects = (db: Sql) =>
  targetsById(db, 'SELECT id, targetId FROM place_redirects');

/** The place that each was merged into, from the records, so it includes the transaction under way. */
export const mergeTargets = (db: Sql) =>
  targetsById(
    db,
    `SELECT merged.id, merged.targetId FROM records merged
     CROSS JOIN records kept ON kept.id = merged.targetId AND kept.type = 'place'
     WHERE merged.type = 'place' AND merged.targetId IS NOT NULL AND NOT merged.deleted AND NOT kept.deleted`,
  );

/** Where each merged-away place shows. */
export const REDIRECTS: View = {
  schema: [
    `CREATE TABLE place_redirects (
      id TEXT PRIMARY KEY,
      targetId TEXT NOT NULL
    ) STRICT, WITHOUT ROWID`,
  ],

  async refresh(db, { changed, relinked }) {
    if (!changed.place.size) {
      return;
    }
    const before = await storedRedirects(db);
    const after = resolveRedirects(await mergeTargets(db));
    const moved = [...before.keys(), ...after.keys()].filter(
      id => before.get(id) !== after.get(id),
    );
    if (moved.length) {
      await db.run('DELETE FROM place_redirects');
      await runForRows(db, 'INSERT INTO place_redirects VALUES ?', [...after]);
    }
    if (relinked.place.size) {
      addAll(changed.place, moved);
      addAll(
        changed.entry,
        await db.column<string>(
          `SELECT id FROM records
           WHERE type = 'entry' AND ownerId IN ${LIST} AND ownerId IS NOT NULL`,
          [listOf([...moved, ...relinked.place])],
        ),
      );
    }
  },
};
