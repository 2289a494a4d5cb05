import type { SyncChange } from '@/types/records';
import { runForRows, type Sql } from './sql';

export interface QueuedChange extends Omit<SyncChange, 'attempts'> {
  subject: string | null;
}

/** A record has one row. Queuing it again renews the row's id, so a push under way cannot clear it. */
export function queueChanges(db: Sql, changes: readonly QueuedChange[]) {
  return runForRows(
    db,
    `INSERT INTO outbox (id, entityType, entityId, op, changedAt, subject) VALUES ?
     ON CONFLICT (entityId, entityType) DO UPDATE SET id = excluded.id, op = excluded.op,
       changedAt = excluded.changedAt, subject = coalesce(excluded.subject, subject)`,
    changes.map(change => [
      change.id,
      change.entityType,
      change.entityId,
      change.op,
      change.changedAt,
      change.subject,
    ]),
  );
}

/** An entry with its new place, tags and photos counts as one. */
export const countPending = (db: Sql): Promise<number> =>
  db.count('SELECT count(DISTINCT subject) FROM outbox');
