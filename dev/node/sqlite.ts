import Sqlite from 'better-sqlite3';
import type { SqlDriver, SqlRow } from '@/types/sql';

const MISSING_ON_PHONES =
  /\b(?:using\s+(?:fts\d|rtree)|(?:a?(?:sin|cos|tan)[h2]?|ceil(?:ing)?|floor|trunc|sqrt|pow(?:er)?|exp|ln|log\d*|mod|pi|radians|degrees)\s*\()/i;

// Phones compile a statement each time it runs, so benchmarks must too. Tests need not.
const KEEPS_STATEMENTS = process.env.NODE_ENV === 'test';

/** Real SQLite, held to what the phones' build of it can do. */
export function createNodeDriver(path = ':memory:'): SqlDriver {
  const db = new Sqlite(path);
  const kept = new Map<string, Sqlite.Statement>();
  function prepare(sql: string) {
    if (MISSING_ON_PHONES.test(sql)) {
      throw new Error(`SQLite on phones cannot run this: ${sql}`);
    }
    const statement = db.prepare(sql);
    // Some pragmas act as they are compiled.
    if (KEEPS_STATEMENTS && !sql.startsWith('PRAGMA')) {
      kept.set(sql, statement);
    }
    return statement;
  }
  return {
    async execute(sql, params) {
      if (params.includes(undefined as never)) {
        throw new Error(`SQLite on phones cannot bind undefined: ${sql}`);
      }
      // better-sqlite3 binds every number as REAL; phones bind whole ones as INTEGER.
      const values = params.map(value =>
        Number.isSafeInteger(value) ? BigInt(value as number) : value,
      );
      try {
        const statement = kept.get(sql) ?? prepare(sql);
        if (statement.reader) {
          // Phones give a row's columns in no set order, so nothing may rely on one.
          return (statement.all(values) as SqlRow[]).map((row, index) =>
            index ? row : Object.fromEntries(Object.entries(row).reverse()),
          );
        }
        statement.run(values);
        return [];
      } catch (error) {
        // Its own error class fails `instanceof Error` in all but Jest's first file.
        throw new Error((error as Error).message);
      }
    },
    async close() {
      db.close();
    },
  };
}
