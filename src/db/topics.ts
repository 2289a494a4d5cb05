import { RECORD_TYPES } from '@/rules/records/registry';
import type { SqlValue } from '@/types/sql';
import { groupedBy } from '@/utils/collections';
import type { Sql } from './sql';

/*
 * A topic is a table's name or, for the `records` table, `records/<type>`. They are read
 * off each statement, so no query or write has a list to keep up to date.
 */

const WRITTEN =
  /\b(?:(?:INSERT|REPLACE)(?: OR \w+)? INTO|UPDATE(?: OR \w+)?|DELETE FROM)\s+(\w+)/g;

function withRecordTypes(
  tables: string[],
  isNamed: (type: string) => boolean,
): string[] {
  if (!tables.includes('records')) {
    return tables;
  }
  const named = RECORD_TYPES.filter(isNamed);
  return tables
    .filter(table => table !== 'records')
    .concat(
      (named.length ? named : RECORD_TYPES).map(type => `records/${type}`),
    );
}

/** Every word might be a table. One that is not matches no change. */
export const topicsRead = (sql: string, params: readonly SqlValue[]) =>
  withRecordTypes(
    sql.match(/\b[a-z_]+\b/g) ?? [],
    type => sql.includes(`'${type}'`) || params.includes(type),
  );

export const topicsWritten = (sql: string, params: readonly SqlValue[]) =>
  withRecordTypes(
    Array.from(sql.matchAll(WRITTEN), match => match[1] ?? ''),
    type => sql.startsWith('INSERT') && params.includes(type),
  );

/** Gives a function that adds, to a set of topics, the tables that their triggers write. */
export async function readTriggers(db: Sql) {
  const triggers = groupedBy(
    await db.all<{ source: string; sql: string }>(
      "SELECT tbl_name AS source, sql FROM sqlite_temp_schema WHERE type = 'trigger'",
    ),
    trigger => trigger.source,
  );
  return (topics: Set<string>) => {
    for (const topic of topics) {
      for (const { sql } of triggers.get(topic) ?? []) {
        topicsWritten(sql, []).forEach(table => topics.add(table));
      }
    }
    return topics;
  };
}
