import { definitionOf, RECORD_TYPES } from '@/rules/records/registry';
import type { AnyRecord } from '@/types/records';
import { letScreenUpdate } from '@/utils/async';
import { shortHash } from '@/utils/hash';
import { type RecordColumns, recordColumns } from '../recordColumns';
import { LIST, listOf, runForRows, type Sql } from '../sql';
import { refreshViews, VIEWS, VIEWS_REVISION } from './refresh';
import { createStaleSet, markLive } from './stale';

const ROWS_PER_STEP = 2000;
/** Making a record's rows takes about this many times as long as checking its columns. */
const VIEW_WORK = 8;
// SQLite parses all that a file declares before it reads a row, and only writes need the triggers.
const SCHEMA = VIEWS.flatMap(view => view.schema).map(statement =>
  statement.replace(/^CREATE TRIGGER/, 'CREATE TEMP TRIGGER IF NOT EXISTS'),
);
const TRIGGERS = SCHEMA.filter(statement =>
  statement.startsWith('CREATE TEMP TRIGGER'),
);
const TABLES = SCHEMA.flatMap(
  statement => /^CREATE TABLE (\w+)/.exec(statement)?.[1] ?? [],
);

// An SQL view rather than a table, so that emptying the journal leaves it.
const VERSION_MARK = `CREATE VIEW derived AS SELECT value AS name,
  '${VIEWS_REVISION}-${shortHash(SCHEMA.join())}' AS version FROM json_each('${listOf(TABLES)}')`;

export interface Rebuild {
  now: number;
  onProgress?(share: number): void;
}

const storedMark = async (db: Sql) =>
  (await db.column("SELECT sql FROM sqlite_schema WHERE name = 'derived'"))[0];

export const areViewsCurrent = async (db: Sql): Promise<boolean> =>
  (await storedMark(db)) === VERSION_MARK;

export const derivedTables = async (db: Sql): Promise<string[]> =>
  (await storedMark(db)) ? db.column('SELECT name FROM derived') : [];

/** Triggers last only as long as a connection. Call it outside a transaction, since a rollback would undo it. */
export const createTriggers = (db: Sql) =>
  Promise.all(TRIGGERS.map(statement => db.run(statement)));

type Row = Required<RecordColumns> & { rowid: number; id: string };

async function inSteps<Extra>(
  db: Sql,
  query: string,
  onStep: (rows: (Row & Extra)[]) => Promise<void>,
) {
  for (let after = 0; ;) {
    const rows = await db.all<Row & Extra>(
      `${query} AND rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_STEP}`,
      [after],
    );
    await onStep(rows);
    if (rows.length < ROWS_PER_STEP) {
      return;
    }
    after = rows[rows.length - 1]?.rowid ?? after;
    await letScreenUpdate();
  }
}

/** The look-up columns of `records` are derived too. */
function correctColumns(db: Sql, rows: (Row & { body: string })[]) {
  const corrections = rows.flatMap(row => {
    const {
      ownerId = null,
      targetId = null,
      folded = null,
    } = recordColumns(JSON.parse(row.body) as AnyRecord);
    const isRight =
      row.ownerId === ownerId &&
      row.targetId === targetId &&
      row.folded === folded;
    return isRight ? [] : [[row.rowid, ownerId, targetId, folded]];
  });
  return runForRows(
    db,
    `UPDATE records SET (ownerId, targetId, folded) = (column2, column3, column4)
     FROM (VALUES ?) WHERE records.rowid = column1`,
    corrections,
  );
}

/** Drops the derived tables and makes them again from the records. Call it in a transaction. */
export async function rebuildViews(db: Sql, { now, onProgress }: Rebuild) {
  for (const table of await derivedTables(db)) {
    await db.run(`DROP TABLE ${table}`);
  }
  await db.run('DROP VIEW IF EXISTS derived');
  for (const statement of [...SCHEMA, VERSION_MARK]) {
    await db.run(statement);
  }

  // A part's rows are made with those of its entry or place.
  const types = RECORD_TYPES.filter(type => !definitionOf(type).isPart);
  const total = await db.count(
    `SELECT count(*) + ${VIEW_WORK} * total(type IN ${LIST} AND NOT deleted) FROM records`,
    [listOf(types)],
  );
  if (!total) {
    return;
  }
  let done = 0;
  const advance = (work: number) => onProgress?.((done += work) / total);

  await inSteps<{ body: string }>(
    db,
    'SELECT rowid, ownerId, targetId, folded, body FROM records WHERE TRUE',
    async rows => {
      await correctColumns(db, rows);
      advance(rows.length);
    },
  );
  for (const type of types) {
    await inSteps(
      db,
      `SELECT rowid, id, folded, body ->> 'eatenAt' AS eatenAt
       FROM records NOT INDEXED WHERE type = '${type}' AND NOT deleted`,
      async rows => {
        const stale = createStaleSet();
        rows.forEach(row => markLive(stale, type, row));
        await refreshViews(db, stale, now);
        advance(VIEW_WORK * rows.length);
      },
    );
  }
}
