import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '@/types/sql';

/** Reads a column through SQLite's C interface, as phones do. The object interface checks its arguments for each value. */
export function columnReader({ capi, wasm }: Sqlite3Static) {
  const c = wasm.exports;
  const decoder = new TextDecoder();
  return (statement: number | undefined, column: number): SqlValue => {
    switch (c.sqlite3_column_type(statement, column)) {
      case capi.SQLITE_NULL:
        return null;
      case capi.SQLITE_TEXT: {
        const start = c.sqlite3_column_text(statement, column);
        const end = start + c.sqlite3_column_bytes(statement, column);
        return decoder.decode(wasm.heap8u().subarray(start, end));
      }
      default:
        return c.sqlite3_column_double(statement, column);
    }
  };
}
