import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlRow } from '@/types/sql';

const DATABASE_NAME = 'journal.sqlite';
const LEFT_OPEN = /\[DatabaseCannotBeOpened\].* is already open/;

/** A native connection outlives a reload of the JavaScript, and blocks a new one. */
function connect() {
  try {
    return open({ name: DATABASE_NAME });
  } catch (error) {
    if (!LEFT_OPEN.test(String(error))) {
      throw error;
    }
    NitroSQLite.native.close(DATABASE_NAME);
    return open({ name: DATABASE_NAME });
  }
}

export async function openDatabase(): Promise<SqlDriver> {
  const connection = connect();
  return {
    execute: async (sql, params) =>
      (await connection.executeAsync<SqlRow>(sql, [...params])).rows._array,
    close: async () => connection.close(),
  };
}
