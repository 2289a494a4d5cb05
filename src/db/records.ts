import { withDefaults } from '@/rules/records/registry';
import { hasContent, keyOf } from '@/rules/versions';
import type {
  AnyRecord,
  JournalRecord,
  RecordKey,
  RecordType,
} from '@/types/records';
import type { RecordColumns } from './recordColumns';
import { type Clause, clause, LIST, listOf, runForRows, type Sql } from './sql';

export const forReading = <T extends RecordType>(record: AnyRecord) =>
  withDefaults(record) as AnyRecord as JournalRecord<T>;

/** Versions exactly as stored, with no defaults. */
export async function recordsWhere(db: Sql, where: Clause) {
  const bodies = await db.column<string>(
    `SELECT body FROM records WHERE ${where.sql}`,
    where.params,
  );
  return bodies.map(body => JSON.parse(body) as AnyRecord);
}

/** The stored versions, markers included, by `keyOf`. */
export async function storedVersions(
  db: Sql,
  keys: readonly RecordKey[],
): Promise<Map<string, AnyRecord>> {
  if (!keys.length) {
    return new Map();
  }
  const wanted = new Set(keys.map(keyOf));
  const ids = listOf(keys.map(key => key.id));
  const records = await recordsWhere(db, clause(`id IN ${LIST}`, ids));
  return new Map(
    records
      .map(record => [keyOf(record), record] as const)
      .filter(([key]) => wanted.has(key)),
  );
}

/** Records that still have their content, whether live or deleted. */
export async function readRecords<T extends RecordType>(
  db: Sql,
  type: T,
  ids: Iterable<string>,
) {
  const where = clause(`id IN ${LIST} AND type = ?`, listOf(ids), type);
  return (await recordsWhere(db, where)).filter(hasContent).map(forReading<T>);
}

export const readRecord = async <T extends RecordType>(
  db: Sql,
  type: T,
  id: string,
): Promise<JournalRecord<T> | null> =>
  (await readRecords(db, type, [id]))[0] ?? null;

/** Live records by their own ids, their owners or their targets. */
export async function liveRecords<T extends RecordType>(
  db: Sql,
  type: T,
  column: 'id' | 'ownerId' | 'targetId',
  values: Iterable<string>,
) {
  const where = `type = ? AND NOT deleted AND ${column} IN ${LIST} AND ${column} IS NOT NULL`;
  const records = await recordsWhere(db, clause(where, type, listOf(values)));
  return records.map(forReading<T>);
}

/** Only the writer calls this, since the views have to follow. */
export function upsertRecords(
  db: Sql,
  rows: readonly { record: AnyRecord; columns: RecordColumns }[],
  now: number,
): Promise<void> {
  return runForRows(
    db,
    `INSERT INTO records VALUES ? ON CONFLICT DO UPDATE SET
       deletedAt = iif(deleted AND excluded.deleted AND updatedAt = excluded.updatedAt,
         coalesce(deletedAt, excluded.deletedAt), excluded.deletedAt),
       (updatedAt, deleted, ownerId, targetId, folded, body) =
       (excluded.updatedAt, excluded.deleted, excluded.ownerId, excluded.targetId,
        excluded.folded, excluded.body)`,
    rows.map(({ record, columns }) => [
      record.type,
      record.id,
      record.updatedAt,
      Number(record.deleted),
      record.deleted ? now : null,
      columns.ownerId ?? null,
      columns.targetId ?? null,
      columns.folded ?? null,
      JSON.stringify(record),
    ]),
  );
}
