import init from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '@/types/sql';

// The worker's name is its database's folder. The lock lasts as long as the worker.
const database = new Promise<void>(resolve => {
  void navigator.locks.request(self.name, () => new Promise(() => resolve()));
})
  .then(() => init())
  .then(sqlite => sqlite.installOpfsSAHPoolVfs({ directory: self.name }))
  .then(pool => new pool.OpfsSAHPoolDb('/journal.sqlite'))
  // With one owner, SQLite need not check the file before each statement.
  .then(db => db.exec('PRAGMA locking_mode = EXCLUSIVE'));

self.onmessage = async (
  event: MessageEvent<{ sql: string; params: SqlValue[] }>,
) => {
  const { sql, params } = event.data;
  try {
    const rows = (await database).selectObjects(
      sql,
      params.length ? params : undefined,
    );
    self.postMessage({ rows });
  } catch (error) {
    self.postMessage({ error: String(error) });
  }
};
