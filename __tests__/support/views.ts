import { keepTowns } from '@/db/places/towns';
import { derivedTables, rebuildViews } from '@/db/views/rebuild';
import { canonicalJson } from '@/rules/versions';
import { groupedBy } from '@/utils/collections';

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
    const now = device.clock.now();
    const towns = await db.all(
      'SELECT id, foundTown, townBasis, townEdition FROM places',
    );
    await rebuildViews(db, { now });
    // The app works the towns out again after a rebuild.
    for (const [edition, rows] of groupedBy(towns, row => row.townEdition)) {
      const found = rows.map(row => ({
        ...row,
        town: JSON.parse(row.foundTown),
      }));
      await keepTowns({ ...db, now }, edition, found);
    }
    expect(kept).toEqual(await contents(db));
    await db.run('ROLLBACK TO trial');
  });
