import type { EncodedRecord } from '@/rules/sync/batchFormat';
import { keyOf } from '@/rules/versions';
import type { RecordKey } from '@/types/records';
import type { Sql } from '../sql';
import { KEYS, keysOf } from './keys';

/** The `body` of a deleted record without its content. */
export const BARE_MARKER = `json_object('type', type, 'id', id, 'updatedAt', updatedAt, 'deleted', json('true'))`;

type Outgoing = EncodedRecord & { placeId: string | null };

async function encodedRecords(db: Sql, keys: readonly RecordKey[]) {
  const rows = await db.all<Outgoing>(
    `SELECT *, octet_length(json) AS bytes FROM (
       SELECT id, type, iif(deleted, ${BARE_MARKER}, body) AS json,
         iif(type = 'entry' AND NOT deleted, ownerId, NULL) AS placeId
       FROM ${KEYS} CROSS JOIN records USING (id, type))`,
    [keysOf(keys)],
  );
  return new Map(rows.map(row => [keyOf(row), row]));
}

/** These records and the places of the entries among them, as they travel, by `keyOf`. */
export async function outgoingRecords(db: Sql, keys: readonly RecordKey[]) {
  const records = await encodedRecords(db, keys);
  const placeIds = [...records.values()].flatMap(row => row.placeId ?? []);
  const places = await encodedRecords(
    db,
    [...new Set(placeIds)].map(id => ({ type: 'place', id })),
  );
  return new Map([...records, ...places]);
}
