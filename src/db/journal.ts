import type { Device, Unsubscribe } from '@/types/platform';
import { createQueue } from '@/utils/async';
import { migrate, MIGRATIONS } from './migrations';
import { type Sql, sqlOver } from './sql';
import { createWriter, type Writer } from './writer';

export interface JournalChange {
  /** Whether it left something new in the outbox. */
  queued: boolean;
}

/**
 * The open database. Statements and transactions run one at a time, so inside a
 * transaction use only the handle that it gives: the journal itself would wait for ever.
 */
export interface Journal extends Sql {
  /** A transaction that screens need not hear about. */
  transaction<T>(work: (db: Sql) => Promise<T>): Promise<T>;
  /** A transaction that may change records. Subscribers hear of it after the commit. */
  write<T>(work: (writer: Writer) => Promise<T>): Promise<T>;
  subscribe(listener: (change: JournalChange) => void): Unsubscribe;
  close(): Promise<void>;
}

export async function openJournal(
  device: Pick<Device, 'openDatabase' | 'clock' | 'newId'>,
  migrations = MIGRATIONS,
): Promise<Journal> {
  const driver = await device.openDatabase();
  const inTurn = createQueue();
  const direct = sqlOver((sql, params) => driver.execute(sql, params));
  const listeners = new Set<(change: JournalChange) => void>();

  const transaction: Journal['transaction'] = work =>
    inTurn(async () => {
      await direct.run('BEGIN IMMEDIATE');
      try {
        const result = await work(direct);
        await direct.run('COMMIT');
        return result;
      } catch (error) {
        // After some errors, such as a full disk, SQLite has already rolled back.
        await direct.run('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });

  try {
    await direct.run('PRAGMA cache_size = -32000');
    await direct.run('PRAGMA temp_store = MEMORY');
    await direct.run('PRAGMA secure_delete = ON');
    await migrate(direct, transaction, migrations);
  } catch (error) {
    await driver.close().catch(() => undefined);
    throw error;
  }

  return {
    ...sqlOver((sql, params) => inTurn(() => driver.execute(sql, params))),
    transaction,
    async write(work) {
      const { result, change } = await transaction(async db => {
        const { writer, finish } = createWriter(db, device);
        return { result: await work(writer), change: await finish() };
      });
      listeners.forEach(listener => listener(change));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => inTurn(() => driver.close()),
  };
}
