import { canonicalJson, keyOf, nextStamp } from '@/rules/versions';
import type { Device } from '@/types/platform';
import type { AnyRecord, RecordInput, RecordKey } from '@/types/records';
import { queueChanges } from './outbox';
import { storedVersions, upsertRecords } from './records';
import type { Sql } from './sql';
import { refreshViews } from './views/refresh';
import { createStaleSet, markStale } from './views/stale';

/**
 * The entry, place or tag that the user changed, which "N pending" counts.
 * A batch of changes gives it for each record; housekeeping gives null.
 */
export type Subject = string | null | ((record: AnyRecord) => string | null);

/** The one way to change records. The view tables follow when the transaction ends. */
export interface Writer extends Sql {
  now: number;
  newId(): string;
  /** Stamps, stores and queues edits, bringing back what was deleted. What has not changed is skipped. */
  save(subject: Subject, inputs: readonly RecordInput[]): Promise<void>;
  /** Marks live records deleted and queues that. */
  remove(subject: Subject, keys: readonly RecordKey[]): Promise<void>;
  /** Stores records exactly as given, without queuing them. */
  store(records: readonly AnyRecord[]): Promise<void>;
  queue(subject: Subject, records: readonly AnyRecord[]): Promise<void>;
  /** Brings the view tables up to date now, so that a long transaction can do it in steps. */
  refreshViews(): Promise<void>;
}

export function createWriter(db: Sql, device: Pick<Device, 'clock' | 'newId'>) {
  const now = device.clock.now();
  let stale = createStaleSet();
  let queued = false;

  async function replace<Key extends RecordKey>(
    keys: readonly Key[],
    next: (key: Key, previous?: AnyRecord) => AnyRecord | null,
  ): Promise<AnyRecord[]> {
    if (!keys.length) {
      return [];
    }
    const stored = await storedVersions(db, keys);
    const records = keys.flatMap(key => {
      const previous = stored.get(keyOf(key));
      const record = next(key, previous);
      if (record) {
        markStale(stale, record, previous);
      }
      return record ?? [];
    });
    await upsertRecords(db, records, now);
    return records;
  }

  const queue: Writer['queue'] = (subject, records) => {
    queued ||= records.length > 0;
    return queueChanges(
      db,
      records.map(record => ({
        id: device.newId(),
        entityType: record.type,
        entityId: record.id,
        op: record.deleted ? 'delete' : 'upsert',
        changedAt: now,
        subject: typeof subject === 'function' ? subject(record) : subject,
      })),
    );
  };

  function edited(input: RecordInput, previous?: AnyRecord) {
    const record = { ...previous, ...input, deleted: false };
    const unchanged =
      previous &&
      canonicalJson(previous) ===
        canonicalJson({ ...record, updatedAt: previous.updatedAt });
    return unchanged
      ? null
      : { ...record, updatedAt: nextStamp(now, previous) };
  }

  const removed = (_key: RecordKey, previous?: AnyRecord) =>
    previous && !previous.deleted
      ? { ...previous, deleted: true, updatedAt: nextStamp(now, previous) }
      : null;

  const writer: Writer = {
    ...db,
    now,
    newId: device.newId,
    queue,
    save: async (subject, inputs) =>
      queue(subject, await replace(inputs, edited)),
    remove: async (subject, keys) =>
      queue(subject, await replace(keys, removed)),
    async refreshViews() {
      await refreshViews(db, stale, now);
      stale = createStaleSet();
    },
    async store(records) {
      await replace(records, record => record);
    },
  };

  async function finish() {
    await writer.refreshViews();
    return { queued };
  }

  return { writer, finish };
}
