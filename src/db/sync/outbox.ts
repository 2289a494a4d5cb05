import type { SyncChange } from '@/types/records';
import { type Clause, LIST, listOf, runForRows, type Sql } from '../sql';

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

export const hasQueuedChanges = async (db: Sql): Promise<boolean> =>
  (await db.count('SELECT EXISTS (SELECT 1 FROM outbox)')) > 0;

/**
 * Each place with its entries and all that is theirs, so few files need a copy of it.
 * Tags come last, because the newest file is read first.
 */
export const queuedChanges = (db: Sql, limit: number) =>
  db.all<SyncChange>(
    `SELECT outbox.id, entityType, entityId, op, changedAt, attempts FROM outbox
     LEFT JOIN records own ON own.id = entityId AND own.type = entityType
     LEFT JOIN records parent ON parent.id = own.ownerId AND parent.type = 'entry'
     ORDER BY entityType = 'tag', coalesce(parent.ownerId, own.ownerId, entityId),
       entityType <> 'place', coalesce(parent.id, entityId), entityType
     LIMIT ${limit}`,
  );

/** Gives how many of the user's changes they were. */
export async function clearChanges(db: Sql, ids: readonly string[]) {
  const subjects = await db.column<string | null>(
    `DELETE FROM outbox WHERE id IN ${LIST} RETURNING subject`,
    [listOf(ids)],
  );
  return new Set(subjects.filter(Boolean)).size;
}

export const countFailedAttempt = (db: Sql) =>
  db.run('UPDATE outbox SET attempts = attempts + 1');

/** The records that count as pending when the cloud has lost them: entries and wishes. */
export const IS_SUBJECT = `NOT deleted AND (type = 'entry' OR body ->> 'wantToTry')`;

/** Queues stored records again. No push runs meanwhile, so a row needs no fresh id. */
export const queueAgain = (
  db: Sql,
  where: Clause,
  { now, lost }: { now: number; lost: boolean },
) =>
  db.run(
    `INSERT INTO outbox (id, entityType, entityId, op, changedAt, subject)
     SELECT type || '/' || id, type, id, iif(deleted, 'delete', 'upsert'), ?,
       iif(? AND ${IS_SUBJECT}, id, NULL)
     FROM records WHERE ${where.sql}
     ON CONFLICT DO UPDATE SET subject = coalesce(subject, excluded.subject)`,
    [now, Number(lost), ...where.params],
  );
