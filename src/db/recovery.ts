import type { Device } from '@/types/platform';
import type { RecoveryStanding } from '@/types/recovery';
import type { SqlRow } from '@/types/sql';
import { errorCode, isUnreadable } from '@/utils/errors';
import { logError } from '@/utils/log';
import { fieldSql } from './recordColumns';
import { LIST, listOf, runForRows, type Sql, sqlOver } from './sql';
import { derivedTables } from './views/rebuild';

/** SQLite does not notice when the last page of a long row is zeroed, so this also reads the JSON. */
export async function isDamaged(db: Sql): Promise<boolean> {
  try {
    const [verdict] = await db.column<string>('PRAGMA integrity_check(1)');
    const unreadable = await db.count(
      `SELECT EXISTS (SELECT 1 FROM records WHERE NOT json_valid(body))
         OR EXISTS (SELECT 1 FROM drafts WHERE NOT json_valid(form))`,
    );
    return verdict !== 'ok' || unreadable > 0;
  } catch (error) {
    if (!isUnreadable(error)) {
      throw error;
    }
    return true;
  }
}

/** `isDamaged` for a database that would not open as a journal. */
export async function isFileDamaged(device: Pick<Device, 'openDatabase'>) {
  const driver = await device.openDatabase();
  const db = sqlOver((sql, params) => driver.execute(sql, params));
  return isDamaged(db).finally(() => driver.close());
}

/** The tables whose rows a recovery copies as they are. The rest is made afresh from the records and the photo folder. */
export async function copiedTables(db: Sql): Promise<string[]> {
  const derived = await derivedTables(db);
  const tables = await db.column<string>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'
       AND name NOT GLOB 'sqlite_*' AND name NOT GLOB 'sync_*'
       AND name NOT IN ('records', 'drafts', 'outbox', 'photo_files', 'device_state')`,
  );
  return tables.filter(table => !derived.includes(table));
}

/** Copies the columns that the table still has. Rows that it will not take, as scrambled ones, must not stop a repair. */
export async function copyRows(db: Sql, table: string, rows: SqlRow[]) {
  const columns = await db.column<string>(
    `SELECT name FROM pragma_table_info(?) WHERE name IN ${LIST}`,
    [table, listOf(Object.keys(rows[0] ?? {}))],
  );
  try {
    await runForRows(
      db,
      `INSERT OR IGNORE INTO ${table} (${columns}) VALUES ?`,
      rows.map(row => columns.map(column => row[column] ?? null)),
    );
  } catch (error) {
    if (['diskFull', 'diskError'].includes(errorCode(error))) {
      throw error;
    }
    logError('journal.copyRows', error);
  }
}

export const usualPageSize = (db: Sql) => db.count('PRAGMA page_size');

export const countEntries = (db: Sql) =>
  db.count('SELECT count(*) FROM entries');

/** Entries that cannot show, because their place is missing. */
export const countPlacelessEntries = (db: Sql) =>
  db.count(
    "SELECT count(*) FROM records WHERE type = 'entry' AND NOT deleted AND id NOT IN (SELECT id FROM entries)",
  );

/** Those of these remade entries that are still as they were made, latest first. */
export const unmendedEntries = (db: Sql, ids: readonly string[], limit = -1) =>
  db.all<RecoveryStanding['toCheck'][number]>(
    `SELECT entries.id, dishName, eatenAt, utcOffset FROM entries
     CROSS JOIN records ON records.id = entries.id AND type = 'entry'
     WHERE entries.id IN ${LIST} AND updatedAt = 0 AND ${fieldSql('entry', 'notes')} = ''
     ORDER BY eatenAt DESC LIMIT ?`,
    [listOf(ids), limit],
  );
