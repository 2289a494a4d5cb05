import type { Sql } from '../sql';

/** Goes by the schema, so that no table added later is forgotten. */
export async function emptyEveryTable(db: Sql): Promise<void> {
  const tables = await db.column<string>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name <> 'device_state'",
  );
  for (const table of tables) {
    await db.run(`DELETE FROM ${table}`);
  }
}

/** Gives the freed pages back to the device. It cannot run in a transaction. */
export const shrinkDatabase = (db: Sql): Promise<void> => db.run('VACUUM');
