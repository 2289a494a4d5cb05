import { ExplainedError } from '@/utils/errors';
import { DRAFT_TABLES } from './schema/drafts';
import { EDITOR_FORMAT_2 } from './schema/editor';
import { IMPORT_TABLES } from './schema/imports';
import { LOOK_TABLES } from './schema/looks';
import { RECORD_TABLES, RECORDS_FORMAT_2 } from './schema/records';
import { ROLL_FORMAT_2 } from './schema/roll';
import { SYNC_TABLES, SYNC_FORMAT_2 } from './schema/sync';
import type { Sql } from './sql';
import { areViewsCurrent, type Rebuild, rebuildViews } from './views/rebuild';

/**
 * Migration n takes the database from format n - 1 to n. What a released one stores
 * never changes. Derived tables need none: see views/rebuild.ts.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [...RECORD_TABLES, ...DRAFT_TABLES, ...SYNC_TABLES, ...IMPORT_TABLES],
  [
    // Format 2.
    ...RECORDS_FORMAT_2,
    ...EDITOR_FORMAT_2,
    ...SYNC_FORMAT_2,
    ...ROLL_FORMAT_2,
    ...LOOK_TABLES,
  ],
];

/** Brings the database up to date in one transaction, so a failure changes nothing. */
export async function migrate(
  db: Sql,
  transaction: (work: (db: Sql) => Promise<void>) => Promise<void>,
  migrations: typeof MIGRATIONS,
  rebuild: Rebuild,
): Promise<void> {
  const version = await db.count('PRAGMA user_version');
  if (version > migrations.length) {
    throw new ExplainedError(
      'This journal was saved by a newer Spoonmark. Update the app to open it.',
    );
  }
  const viewsAreCurrent = await areViewsCurrent(db);
  if (version < migrations.length || !viewsAreCurrent) {
    await transaction(async step => {
      for (const statement of migrations.slice(version).flat()) {
        await step.run(statement);
      }
      await step.run(`PRAGMA user_version = ${migrations.length}`);
      if (!viewsAreCurrent) {
        await rebuildViews(step, rebuild);
      }
    });
  }
}
