import { listOf, type Sql } from '../sql';

/** Lends `work` a set of record keys. SQLite holds them in a fraction of what JavaScript would take. */
export async function withKeySet(
  db: Sql,
  work: (keys: KeySet) => Promise<void>,
): Promise<void> {
  const drop = () => db.run('DROP TABLE IF EXISTS temp.backup_keys');
  await drop();
  await db.run(
    'CREATE TEMP TABLE backup_keys (name TEXT PRIMARY KEY) WITHOUT ROWID',
  );
  const setOf = async (sql: string, keys: readonly string[]) =>
    new Set(await db.column<string>(sql, [listOf(keys)]));
  await work({
    add: keys =>
      setOf(
        'INSERT OR IGNORE INTO backup_keys SELECT value FROM json_each(?) RETURNING name',
        keys,
      ),
    lacking: keys =>
      setOf(
        'SELECT value FROM json_each(?) WHERE value NOT IN backup_keys',
        keys,
      ),
  }).finally(drop);
}

export interface KeySet {
  /** Gives those that were new. */
  add(keys: readonly string[]): Promise<Set<string>>;
  lacking(keys: readonly string[]): Promise<Set<string>>;
}
