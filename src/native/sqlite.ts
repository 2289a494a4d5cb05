import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlRow } from '@/types/sql';
import { files, uriOf } from './files';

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

/** The library keeps its files in Documents on iOS and `filesDir` on Android, as this path does. */
export const moveDatabase = (to: string): Promise<void> =>
  files.move(uriOf(`${DocumentDirectoryPath}/${DATABASE_NAME}`), to);

export async function openDatabase(): Promise<SqlDriver> {
  const connection = connect();
  return {
    execute: async (sql, params) =>
      (await connection.executeAsync<SqlRow>(sql, [...params])).rows._array,
    close: async () => connection.close(),
  };
}
