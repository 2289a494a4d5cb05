import { ExplainedError } from '@/utils/errors';
import { DRAFT_TABLES } from './schema/drafts';
import { IMPORT_TABLES } from './schema/imports';
import { RECORD_TABLES } from './schema/records';
import { SYNC_TABLES } from './schema/sync';
import { VIEW_TABLES } from './schema/views';
import type { Sql } from './sql';

/** Migration n takes the database from format n - 1 to n. A released one never changes. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    ...RECORD_TABLES,
    ...VIEW_TABLES,
    ...DRAFT_TABLES,
    ...SYNC_TABLES,
    ...IMPORT_TABLES,
  ],
];

/** Runs every outstanding migration in one transaction, so a failure changes nothing. */
export async function migrate(
  db: Sql,
  transaction: (work: (db: Sql) => Promise<void>) => Promise<void>,
  migrations: typeof MIGRATIONS,
): Promise<void> {
  const version = await db.count('PRAGMA user_version');
  if (version > migrations.length) {
    throw new ExplainedError(
      'This journal was saved by a newer Spoonmark. Update the app to open it.',
    );
  }
  if (version < migrations.length) {
    await transaction(async step => {
      for (const statement of migrations.slice(version).flat()) {
        await step.run(statement);
      }
      await step.run(`PRAGMA user_version = ${migrations.length}`);
    });
  }
}
