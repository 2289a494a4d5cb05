import type { Device, Unsubscribe } from '@/types/platform';
import { migrate, MIGRATIONS } from './migrations';
import { type Sql, sqlOver } from './sql';
import { readTriggers, topicsRead, topicsWritten } from './topics';
import { createTurns } from './turns';
import { createWriter, type Writer } from './writer';

export interface JournalChange {
  /** Whether it left something new in the outbox. */
  queued: boolean;
  /** What it may have changed: see topics.ts. */
  topics: ReadonlySet<string>;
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
  /**
   * A handle for screens, which adds what it reads to `topics`. It runs between the steps
   * of a long write and sees those done so far, so nothing may act on what it gives.
   */
  reader(topics: Set<string>): Sql;
  /** Tells subscribers of tables that were changed outside `write`. */
  announce(...tables: string[]): void;
  subscribe(listener: (change: JournalChange) => void): Unsubscribe;
  close(): Promise<void>;
}

interface OpenOptions {
  migrations?: typeof MIGRATIONS;
  /** Hears from 0 to 1, when the derived tables have to be rebuilt. */
  onProgress?(share: number): void;
}

export async function openJournal(
  device: Pick<Device, 'openDatabase' | 'clock' | 'newId'>,
  { migrations = MIGRATIONS, onProgress }: OpenOptions = {},
): Promise<Journal> {
  const { clock, newId } = device;
  const driver = await device.openDatabase();
  const { inTurn, readInTurn, letReadsIn } = createTurns();
  const direct = sqlOver((sql, params) => driver.execute(sql, params));
  const listeners = new Set<(change: JournalChange) => void>();
  let followTriggers: Awaited<ReturnType<typeof readTriggers>> | undefined;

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

  const tell = (change: JournalChange) =>
    listeners.forEach(listener => listener(change));

  const write: Journal['write'] = async work => {
    const topics = new Set<string>();
    const db = sqlOver((sql, params) => {
      topicsWritten(sql, params).forEach(topic => topics.add(topic));
      return driver.execute(sql, params);
    });
    let queued = false;
    let isVisible = false;
    try {
      const outcome = await transaction(async () => {
        followTriggers ??= await readTriggers(direct);
        const { writer, finish } = createWriter(db, {
          clock,
          newId,
          letReadsIn() {
            isVisible = true;
            return letReadsIn();
          },
        });
        return { result: await work(writer), ...(await finish()) };
      });
      queued = outcome.queued;
      isVisible = true;
      return outcome.result;
    } finally {
      // Screens that read between the steps must also hear of a rollback.
      if (isVisible) {
        tell({ queued, topics: followTriggers?.(topics) ?? topics });
      }
    }
  };

  try {
    await direct.run('PRAGMA cache_size = -32000');
    await direct.run('PRAGMA temp_store = MEMORY');
    await direct.run('PRAGMA secure_delete = ON');
    await migrate(direct, transaction, migrations, {
      now: clock.now(),
      onProgress,
    });
  } catch (error) {
    await driver.close().catch(() => undefined);
    throw error;
  }

  return {
    ...sqlOver((sql, params) => inTurn(() => driver.execute(sql, params))),
    transaction,
    write,
    reader: topics =>
      sqlOver((sql, params) => {
        topicsRead(sql, params).forEach(topic => topics.add(topic));
        return readInTurn(() => driver.execute(sql, params));
      }),
    announce: (...tables) => tell({ queued: false, topics: new Set(tables) }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => inTurn(() => driver.close()),
  };
}
