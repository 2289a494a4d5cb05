import type {
  ImportCounts,
  ImportRow,
  KeyedRow,
  PastImport,
  WaitingPlace,
  WaitingRow,
} from '@/types/imports';
import { LIST, listOf, runForRows, type Sql } from '../sql';

type Stored<T> = Omit<T, 'row'> & { waiting: string };

const withRow = <T extends { waiting: string }>({ waiting, ...rest }: T) => ({
  ...rest,
  row: JSON.parse(waiting) as ImportRow,
});

export const addImport = (
  db: Sql,
  { id, fileName, importedAt }: Omit<PastImport, keyof ImportCounts>,
) => db.run('INSERT INTO imports VALUES (?, ?, ?)', [id, fileName, importedAt]);

/** Newest first. */
export const listImports = (db: Sql): Promise<PastImport[]> =>
  db.all(
    `SELECT id, fileName, importedAt,
       count(placeId) FILTER (WHERE isEntry) AS entries,
       count(DISTINCT placeId) FILTER (WHERE NOT isEntry) AS wishes,
       count(DISTINCT placeKey) FILTER (WHERE placeId IS NULL) AS waiting
     FROM imports LEFT JOIN import_rows ON importId = id
     GROUP BY id ORDER BY imports.rowid DESC`,
  );

export async function deleteImport(db: Sql, importId: string) {
  await db.run('DELETE FROM import_rows WHERE importId = ?', [importId]);
  await db.run('DELETE FROM imports WHERE id = ?', [importId]);
}

/** A row with no `placeId` waits for a pin. */
export const saveImportRows = (
  db: Sql,
  importId: string,
  rows: readonly (KeyedRow & { placeId?: string })[],
) =>
  runForRows(
    db,
    'INSERT OR REPLACE INTO import_rows VALUES ?',
    rows.map(({ key, placeKey, row, placeId }) => [
      key,
      importId,
      placeKey,
      Number(!!row.rating),
      placeId ?? null,
      placeId ? null : JSON.stringify(row),
    ]),
  );

/** The keys of the rows that this device has imported, or whose entries it holds. */
export const importedKeys = (db: Sql, keys: readonly string[]) =>
  db.column<string>(
    `SELECT value FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM import_rows WHERE import_rows.key = value)
        OR EXISTS (SELECT 1 FROM entries WHERE entries.id = value)`,
    [listOf(keys)],
  );

/** Where earlier imports put these places, by a match or by the user's pin. */
export const earlierPlaceIds = (db: Sql, placeKeys: readonly string[]) =>
  db.all<{ placeKey: string; placeId: string }>(
    `SELECT DISTINCT placeKey, coalesce(targetId, placeId) AS placeId
     FROM import_rows LEFT JOIN place_redirects ON id = placeId
     WHERE placeKey IN ${LIST} AND placeId IS NOT NULL`,
    [listOf(placeKeys)],
  );

export const countWaitingPlaces = (db: Sql): Promise<number> =>
  db.count(
    'SELECT count(DISTINCT placeKey) FROM import_rows WHERE placeId IS NULL',
  );

/** In the order that they were imported. */
export async function listWaitingPlaces(
  db: Sql,
  limit: number,
): Promise<WaitingPlace[]> {
  const rows = await db.all<Stored<WaitingPlace>>(
    `SELECT placeKey, waiting, rowCount FROM (
       SELECT min(rowid) AS firstRow, count(*) AS rowCount FROM import_rows
       WHERE placeId IS NULL GROUP BY placeKey ORDER BY firstRow LIMIT ?)
     CROSS JOIN import_rows ON import_rows.rowid = firstRow ORDER BY firstRow`,
    [limit],
  );
  return rows.map(withRow);
}

export async function waitingRows(
  db: Sql,
  placeKey: string,
): Promise<WaitingRow[]> {
  const rows = await db.all<Stored<WaitingRow>>(
    `SELECT key, placeKey, importId, waiting FROM import_rows
     WHERE placeKey = ? AND placeId IS NULL ORDER BY rowid`,
    [placeKey],
  );
  return rows.map(withRow);
}

export const discardWaitingPlace = (db: Sql, placeKey: string) =>
  db.run('DELETE FROM import_rows WHERE placeKey = ? AND placeId IS NULL', [
    placeKey,
  ]);
