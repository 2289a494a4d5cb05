import {
  editedVersion,
  madeVersion,
  withExistence,
} from '@/rules/records/edits';
import { rebaseEdit } from '@/rules/records/rebase';
import { parentOf } from '@/rules/records/registry';
import { editStamp } from '@/rules/records/stamps';
import { keyOf } from '@/rules/versions';
import type { Device } from '@/types/platform';
import type {
  AnyRecord,
  FieldsByType,
  RecordInput,
  RecordKey,
  RecordType,
} from '@/types/records';
import { queueChanges } from './sync/outbox';
import { recordColumns } from './recordColumns';
import { storedVersions, upsertRecords } from './records';
import { keepReplacedTexts } from './sync/replacedTexts';
import type { Sql } from './sql';
import { refreshViews } from './views/refresh';
import { createStaleSet, markStale } from './views/stale';

/**
 * The entry, place or tag that the user changed, which "N pending" counts.
 * A batch of changes gives it for each record; housekeeping gives null.
 */
export type Subject = string | null | ((record: AnyRecord) => string | null);

/** The one way to change records. The derived tables follow when the transaction ends. */
export interface Writer extends Sql {
  now: number;
  newId(): string;
  /** A person's edits. It stamps the fields that differ, brings back what was deleted, and queues them. */
  save(subject: Subject, inputs: readonly RecordInput[]): Promise<void>;
  /**
   * An edit from a form that was opened on `original`. Only what the person changed is saved, so
   * what sync brought meanwhile stays, or is offered back if they typed over it unseen.
   */
  saveEdit<T extends RecordType>(
    subject: Subject,
    edited: RecordInput<T> & { type: T },
    original: Partial<FieldsByType[T]>,
  ): Promise<void>;
  /** A person's delete. */
  remove(subject: Subject, keys: readonly RecordKey[]): Promise<void>;
  /**
   * `save` for what the app does by itself, such as an imported row or a venue's place. It never
   * beats a person's edit or delete on another device, and skips fields that a person has set.
   */
  make(subject: Subject, inputs: readonly RecordInput[]): Promise<void>;
  /** `remove` for the app's own doing: a person's edit on another device beats it. */
  withdraw(subject: Subject, keys: readonly RecordKey[]): Promise<void>;
  /** Stores versions exactly as given, without queuing them. */
  store(records: readonly AnyRecord[]): Promise<void>;
  queue(subject: Subject, records: readonly AnyRecord[]): Promise<void>;
  /**
   * Ends a step of a long transaction: brings the derived tables up to date, and
   * lets the screens' waiting reads run.
   */
  refreshViews(): Promise<void>;
}

interface WriterHost extends Pick<Device, 'clock' | 'newId'> {
  steadyNow: number;
  letReadsIn(): Promise<void>;
}

const subjectOf = (subject: Subject, record: AnyRecord) =>
  typeof subject === 'function' ? subject(record) : subject;

export function createWriter(db: Sql, host: WriterHost) {
  const now = host.clock.now();
  const { steadyNow } = host;
  const stampedNow = new Set<string>();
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
    const versions = new Map<string, AnyRecord>();
    for (const key of keys) {
      const name = keyOf(key);
      const record = next(key, versions.get(name) ?? stored.get(name));
      if (record) {
        versions.set(name, record);
      }
    }
    const rows = [...versions].map(([name, record]) => {
      const columns = recordColumns(record);
      markStale(stale, record, columns, stored.get(name));
      return { record, columns };
    });
    await upsertRecords(db, rows, steadyNow);
    return [...versions.values()];
  }

  const queue: Writer['queue'] = (subject, records) => {
    queued ||= records.length > 0;
    return queueChanges(
      db,
      records.map(record => ({
        id: host.newId(),
        entityType: record.type,
        entityId: record.id,
        op: record.deleted ? 'delete' : 'upsert',
        changedAt: now,
        subject: subjectOf(subject, record),
      })),
    );
  };

  const ifLive =
    (next: (previous: AnyRecord) => AnyRecord) =>
    (_key: RecordKey, previous?: AnyRecord) =>
      previous && !previous.deleted ? next(previous) : null;

  /** A new photo or tag is an edit of its entry or place, so it outranks an earlier delete elsewhere. */
  async function renewParents(subject: Subject, parts: AnyRecord[]) {
    const parents = new Map<string, RecordKey & { part: AnyRecord }>();
    for (const part of parts) {
      const parent = parentOf(part);
      if (parent && !stampedNow.has(keyOf(parent))) {
        parents.set(keyOf(parent), { ...parent, part });
        stampedNow.add(keyOf(parent));
      }
    }
    await queue(
      parent => subjectOf(subject, parents.get(keyOf(parent))?.part ?? parent),
      await replace(
        [...parents.values()],
        ifLive(parent => withExistence(parent, false, editStamp(now, parent))),
      ),
    );
  }

  async function save(subject: Subject, inputs: readonly RecordKey[]) {
    const records = await replace(inputs, (input, previous) =>
      editedVersion(input, previous, now),
    );
    records.forEach(record => stampedNow.add(keyOf(record)));
    await queue(subject, records);
    await renewParents(subject, records);
  }

  const writer: Writer = {
    ...db,
    now,
    newId: host.newId,
    queue,
    save,
    async saveEdit(subject, edited, original) {
      const current = (await storedVersions(db, [edited])).get(keyOf(edited));
      const { changes, overtyped } = rebaseEdit(original, edited, current);
      await save(subject, [changes]);
      await keepReplacedTexts(db, overtyped, { seen: true });
    },
    async remove(subject, keys) {
      const removed = ifLive(record =>
        withExistence(record, true, editStamp(now, record)),
      );
      await queue(subject, await replace(keys, removed));
    },
    make: async (subject, inputs) =>
      queue(subject, await replace(inputs, madeVersion)),
    async withdraw(subject, keys) {
      const withdrawn = ifLive(record => withExistence(record, true));
      await queue(subject, await replace(keys, withdrawn));
    },
    async store(records) {
      await replace(records, record => record);
    },
    async refreshViews() {
      await finish();
      await host.letReadsIn();
    },
  };

  async function finish() {
    await refreshViews(db, stale, steadyNow);
    stale = createStaleSet();
    return { queued };
  }

  return { writer, finish };
}
