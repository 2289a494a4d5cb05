import Sqlite from 'better-sqlite3';
import type { SqlRow, SqlValue } from '@/types/sql';

/** SQLite in memory. It keeps its prepared statements, which would otherwise be most of a schedule's cost. */
export function openDatabase(image?: Buffer) {
  const db = new Sqlite(image ?? ':memory:');
  const statements = new Map<string, Sqlite.Statement>();

  function query<Row = SqlRow>(sql: string, params: readonly SqlValue[] = []) {
    const statement = statements.get(sql) ?? db.prepare(sql);
    statements.set(sql, statement);
    if (statement.reader) {
      return statement.all(params) as Row[];
    }
    statement.run(params);
    return [];
  }

  return {
    query,
    image: () => db.serialize(),
    close: () => db.close(),
    abandonTransaction: () => db.inTransaction && query('ROLLBACK'),
    empty() {
      const tables = query(
        "SELECT name FROM sqlite_schema WHERE type = 'table'",
      );
      tables.forEach(({ name }) => query(`DELETE FROM ${name}`));
    },
  };
}

export type Database = ReturnType<typeof openDatabase>;
