import type {
  ImportCounts,
  PastImport,
  TakenBack,
} from '@/types/importHistory';
import type { JournalRecord, RecordType } from '@/types/records';
import { forReading, recordsWhere } from '../records';
import { clause, type Sql } from '../sql';

const IMPORTS = "type = 'import' AND targetId IS NOT NULL";
const IN_ORDER = "body ->> 'importedAt', rowid";

/** Newest first. */
export async function listImports(db: Sql): Promise<PastImport[]> {
  const records = await recordsWhere(
    db,
    clause(`${IMPORTS} AND NOT deleted ORDER BY ${IN_ORDER}`),
  );
  return records
    .map(forReading<'import'>)
    .map(({ id, fileName, importedAt, counts }) => ({
      id,
      fileName,
      importedAt,
      ...counts,
    }))
    .reverse();
}

const takenBack = (list: keyof TakenBack, still: string) => `(
  SELECT count(DISTINCT taken.value ->> 'id') FROM records part INDEXED BY records_by_owner, json_each(part.body, '$.takenBack.${list}') taken
  WHERE part.ownerId = past.id AND part.type = 'importPart' AND ${still})`;

const stillGone = (type: RecordType) =>
  takenBack(
    'records',
    `taken.value ->> 'type' = '${type}'
     AND (SELECT deleted FROM records gone WHERE gone.id = taken.value ->> 'id' AND gone.type = '${type}')`,
  );

const STILL_UNWISHED = takenBack(
  'edits',
  `taken.value ->> 'wasWish'
   AND NOT EXISTS (SELECT 1 FROM places WHERE places.id = taken.value ->> 'id' AND wantToTry)`,
);

/** The imports that were undone on this device, newest first, with what each would now bring back. */
export async function listUndoneImports(db: Sql) {
  const rows = await db.all<
    { body: string; deletedAt: number } & Omit<ImportCounts, 'changed'>
  >(
    `SELECT body, deletedAt, ${stillGone('entry')} AS entries, ${stillGone('tip')} AS waiting, ${STILL_UNWISHED} AS wishes
     FROM records past
     WHERE ${IMPORTS} AND deleted AND body ->> 'undone' IS NOT NULL ORDER BY deletedAt DESC`,
  );
  return rows.flatMap(({ body, deletedAt, ...counts }) => {
    const { id, fileName, undone } = JSON.parse(
      body,
    ) as JournalRecord<'import'>;
    return undone
      ? { id, fileName, undone: { ...undone, ...counts }, deletedAt }
      : [];
  });
}

/** The parts of every import that still has its content, oldest import first. */
export const listParts = (db: Sql) =>
  db.all<{ id: string; importId: string; isUndone: number }>(
    `SELECT part.id, past.id AS importId, past.deleted AS isUndone
     FROM (SELECT id, deleted, row_number() OVER (ORDER BY ${IN_ORDER}) AS turn
       FROM records WHERE ${IMPORTS}) past
     CROSS JOIN records part INDEXED BY records_by_owner
       ON part.ownerId = past.id AND part.type = 'importPart'
     ORDER BY turn, part.id`,
  );

export const partIdsOf = async (db: Sql, importId: string) =>
  (await listParts(db))
    .filter(part => part.importId === importId)
    .map(part => part.id);
