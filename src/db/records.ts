import { hasContent, keyOf } from '@/rules/versions';
import type {
  AnyRecord,
  JournalRecord,
  RecordKey,
  RecordType,
} from '@/types/records';
import { recordColumns } from './recordColumns';
import { type Clause, clause, LIST, listOf, runForRows, type Sql } from './sql';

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
  const wanted = new Set(keys.map(keyOf));
  const ids = listOf(keys.map(key => key.id));
  const records = await recordsWhere(db, clause(`id IN ${LIST}`, ids));
  return new Map(
    records
      .map(record => [keyOf(record), record] as const)
      .filter(([key]) => wanted.has(key)),
  );
}

/** A record that still has its content, whether live or deleted. */
export async function readRecord<T extends RecordType>(
  db: Sql,
  type: T,
  id: string,
): Promise<JournalRecord<T> | null> {
  const where = clause('id = ? AND type = ?', id, type);
  const [record] = await recordsWhere(db, where);
  return record && hasContent(record) ? (record as JournalRecord<T>) : null;
}

/** Live records by their own ids, their owners or their targets. */
export function liveRecords<T extends RecordType>(
  db: Sql,
  type: T,
  column: 'id' | 'ownerId' | 'targetId',
  values: Iterable<string>,
) {
  const where = `type = ? AND NOT deleted AND ${column} IN ${LIST} AND ${column} IS NOT NULL`;
  return recordsWhere(db, clause(where, type, listOf(values))) as Promise<
    JournalRecord<T>[]
  >;
}

/** Only the writer calls this, since the views have to follow. */
export function upsertRecords(
  db: Sql,
  records: readonly AnyRecord[],
  now: number,
): Promise<void> {
  return runForRows(
    db,
    `INSERT INTO records VALUES ? ON CONFLICT DO UPDATE SET
       (updatedAt, deleted, deletedAt, ownerId, targetId, folded, body) =
       (excluded.updatedAt, excluded.deleted, excluded.deletedAt,
        excluded.ownerId, excluded.targetId, excluded.folded, excluded.body)`,
    records.map(record => {
      const { ownerId, targetId, folded } = recordColumns(record);
      return [
        record.type,
        record.id,
        record.updatedAt,
        Number(record.deleted),
        record.deleted ? now : null,
        ownerId ?? null,
        targetId ?? null,
        folded ?? null,
        JSON.stringify(record),
      ];
    }),
  );
}
