import { derivedTables, rebuildViews } from '@/db/views/rebuild';
import { canonicalJson } from '@/rules/versions';

async function contents(db) {
  const tables = {};
  for (const table of await derivedTables(db)) {
    // How long a place has been empty is counted afresh after a rebuild.
    tables[table] = (await db.all(`SELECT * FROM ${table}`))
      .map(row => canonicalJson({ ...row, emptySince: undefined }))
      .sort();
  }
  return tables;
}

/** Leaves the derived tables as they were, so that a drift can still build up. */
export const expectViewsToEqualRebuild = ({ journal, device }) =>
  journal.transaction(async db => {
    const kept = await contents(db);
    await db.run('SAVEPOINT trial');
    await rebuildViews(db, { now: device.clock.now() });
    expect(kept).toEqual(await contents(db));
    await db.run('ROLLBACK TO trial');
  });
