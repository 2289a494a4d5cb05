import { rareEnd } from '@/rules/search/letters';
import type { SqlDriver, SqlValue } from '@/types/sql';
import { chunked } from '@/utils/collections';

const PARAMS_PER_STATEMENT = 4000;

export interface Sql {
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  get<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row | null>;
  /** The values of a query with one column. Phones do not keep the order of several. */
  column<Value>(sql: string, params?: readonly SqlValue[]): Promise<Value[]>;
  /** The one number that a query gives, or 0. */
  count(sql: string, params?: readonly SqlValue[]): Promise<number>;
  run(sql: string, params?: readonly SqlValue[]): Promise<void>;
}

export function sqlOver(execute: SqlDriver['execute']): Sql {
  const all = <Row>(sql: string, params: readonly SqlValue[] = []) =>
    execute(sql, params) as Promise<Row[]>;
  const column = async <Value>(sql: string, params?: readonly SqlValue[]) =>
    (await all<object>(sql, params)).map(row => Object.values(row)[0] as Value);
  return {
    all,
    column,
    get: async <Row>(sql: string, params?: readonly SqlValue[]) =>
      (await all<Row>(sql, params))[0] ?? null,
    count: async (sql, params) => (await column<number>(sql, params))[0] ?? 0,
    run: async (sql, params) => {
      await all(sql, params);
    },
  };
}

/** `id IN ${LIST}`, bound to `listOf(ids)`, takes any number of values. */
export const LIST = '(SELECT value FROM json_each(?))';
export const listOf = (values: Iterable<SqlValue>): string =>
  JSON.stringify([...values]);

/** Runs `statement`, with `VALUES ?` in it, for any number of rows. */
export async function runForRows(
  db: Sql,
  statement: string,
  rows: readonly (readonly SqlValue[])[],
): Promise<void> {
  const width = rows[0]?.length ?? 1;
  const row = `(${Array(width).fill('?').join()})`;
  for (const chunk of chunked(rows, Math.floor(PARAMS_PER_STATEMENT / width))) {
    const values = `VALUES ${Array(chunk.length).fill(row).join()}`;
    await db.run(statement.replace('VALUES ?', values), chunk.flat());
  }
}

/** A piece of SQL with the values that it binds. */
export interface Clause {
  sql: string;
  params: SqlValue[];
}

export const clause = (sql: string, ...params: SqlValue[]): Clause => ({
  sql,
  params,
});

export function allOf(clauses: (Clause | null | undefined | false)[]): Clause {
  const present = clauses.filter(part => !!part);
  return {
    sql: present.map(part => `(${part.sql})`).join(' AND ') || 'TRUE',
    params: present.flatMap(part => part.params),
  };
}

/**
 * Matches `word` anywhere in a column, as plain text and in the same case. SQLite stops at
 * every occurrence of a pattern's first letter, so one that starts rarer rules rows out sooner.
 */
export const containing = (column: string, word: string): Clause =>
  allOf(
    [...new Set([rareEnd(word), word])].map(text =>
      clause(`${column} GLOB ?`, `*${text.replace(/[*?[]/g, '[$&]')}*`),
    ),
  );
