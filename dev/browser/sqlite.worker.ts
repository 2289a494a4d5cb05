import init, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '@/types/sql';

export type DatabaseRequest =
  | { sql: string; params: readonly SqlValue[] }
  | { file: 'read' | Uint8Array | null };

const FILE = '/journal.sqlite';

// The worker's name is its database's folder. The lock lasts as long as the worker.
const opening = new Promise<void>(resolve => {
  void navigator.locks.request(self.name, () => new Promise(() => resolve()));
})
  .then(() => init())
  .then(sqlite => sqlite.installOpfsSAHPoolVfs({ directory: self.name }));

let database: Database | null = null;

function answer(pool: SAHPoolUtil, request: DatabaseRequest) {
  if ('sql' in request) {
    const { sql, params } = request;
    // With one owner, SQLite need not check the file before each statement.
    database ??= new pool.OpfsSAHPoolDb(FILE).exec(
      'PRAGMA locking_mode = EXCLUSIVE',
    );
    return database.selectObjects(sql, params.length ? [...params] : undefined);
  }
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
