export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One connection to SQLite. It runs one statement per call. */
export interface SqlDriver {
  execute(sql: string, params: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}
