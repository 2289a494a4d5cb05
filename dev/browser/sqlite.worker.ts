import init, {
  type Database,
  type PreparedStatement,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '@/types/sql';
import { columnReader } from './sqliteColumns';

export type DatabaseRequest =
  | { sql: string; params: readonly SqlValue[] }
  | { file: 'read' | Uint8Array | null };

const FILE = '/journal.sqlite';

// The worker's name is its database's folder. The lock lasts as long as the worker.
const locking = new Promise<void>(resolve => {
  void navigator.locks.request(self.name, () => new Promise(() => resolve()));
});
const opening = Promise.all([init(), locking]).then(([sqlite]) => {
  readColumn = columnReader(sqlite);
  return sqlite.installOpfsSAHPoolVfs({ directory: self.name });
});

let readColumn: ReturnType<typeof columnReader>;
let database: Database | null = null;

const KEPT_STATEMENTS = 200;
const statements = new Map<string, PreparedStatement>();

function prepared(open: Database, sql: string) {
  const statement = statements.get(sql) ?? open.prepare(sql);
  statements.delete(sql);
  statements.set(sql, statement);
  const [oldest] = statements;
  if (oldest && statements.size > KEPT_STATEMENTS) {
    statements.delete(oldest[0]);
    oldest[1].finalize();
  }
  return statement;
}

function rowsOf(statement: PreparedStatement, params: readonly SqlValue[]) {
  const rows = [];
  try {
    if (params.length) {
      statement.bind([...params]);
    }
    const { pointer } = statement;
    let names;
    while (statement.step()) {
      names ??= statement.getColumnNames();
      const row: Record<string, unknown> = {};
      names.forEach(
        (name, column) => (row[name] = readColumn(pointer, column)),
      );
      rows.push(row);
    }
    return rows;
  } finally {
    statement.reset(true);
  }
}

function answer(pool: SAHPoolUtil, request: DatabaseRequest) {
  if ('sql' in request) {
    const { sql, params } = request;
    // With one owner, SQLite need not check the file before each statement.
    database ??= new pool.OpfsSAHPoolDb(FILE).exec(
      'PRAGMA locking_mode = EXCLUSIVE',
    );
    return rowsOf(prepared(database, sql), params);
  }
  statements.clear();
  database?.close();
  database = null;
  if (request.file === 'read') {
    return pool.exportFile(FILE);
  }
  pool.unlink(FILE);
  return request.file && pool.importDb(FILE, request.file);
}

self.onmessage = async ({ data }: MessageEvent<DatabaseRequest>) => {
  try {
    self.postMessage({ result: await answer(await opening, data) });
  } catch (error) {
    self.postMessage({ error: String(error) });
  }
};
