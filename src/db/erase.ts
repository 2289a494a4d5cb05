import type { Sql } from './sql';
import { syncCounts } from './sync/counts';
import { readSyncState } from './sync/state';

/** What erasing would put at risk. */
export const syncStanding = async (db: Sql) => ({
  ...(await syncCounts(db)),
  cloudEmptied: (await readSyncState(db)).emptyListings > 0,
});

/** Goes by the schema, so that no table added later is forgotten. */
export async function emptyEveryTable(db: Sql): Promise<void> {
  const tables = await db.column<string>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
  );
  for (const table of tables) {
    await db.run(`DELETE FROM ${table}`);
  }
}

/** Gives the freed pages back to the device. It cannot run in a transaction. */
export const shrinkDatabase = (db: Sql): Promise<void> => db.run('VACUUM');
