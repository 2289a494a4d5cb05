import type { Sql } from '../sql';

export const format1Imports = (db: Sql) =>
  db.all<{ id: string; fileName: string; importedAt: number }>(
    'SELECT id, fileName, importedAt FROM imports ORDER BY rowid',
  );

/** A row has a `placeId`, or else its content in `waiting`. */
export const format1Rows = (db: Sql, importId: string) =>
  db.all<{
    key: string;
    placeKey: string;
    isEntry: number;
    placeId: string | null;
    waiting: string | null;
    dishName: string | null;
    day: string | null;
  }>(
    `SELECT key, placeKey, isEntry, import_rows.placeId, waiting, dishName, day
     FROM import_rows LEFT JOIN entries ON entries.id = key
     WHERE importId = ? ORDER BY import_rows.rowid`,
    [importId],
  );

/** A place was claimed before it got its notes and mark, so its stamp is its own if an import made it. */
export const format1Claims = (db: Sql, importId: string) =>
  db.all<{ kind: string; id: string; stamp: number | null }>(
    `SELECT kind, id, coalesce((
       SELECT updatedAt FROM records CROSS JOIN imports
       WHERE kind = 'place' AND records.id = import_claims.id AND type = 'place'
         AND updatedAt BETWEEN importedAt AND importedAt + 500), stamp) AS stamp
     FROM import_claims WHERE importId = ?`,
    [importId],
  );

export async function clearFormat1Imports(db: Sql): Promise<void> {
  for (const table of ['imports', 'import_rows', 'import_claims']) {
    await db.run(`DELETE FROM ${table}`);
  }
}
