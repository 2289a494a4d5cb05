import type { SteadyTime } from '@/rules/steadyTime';
import type { Device, Unsubscribe } from '@/types/platform';
import type { SqlDriver } from '@/types/sql';
import { logged } from '@/utils/log';
import { migrate, MIGRATIONS } from './migrations';
import { setPageCache } from './pageCache';
import { type Sql, sqlOver } from './sql';
import { startSteadyClock } from './steadyClock';
import { readTriggers, topicsRead, topicsWritten } from './topics';
import { createTurns } from './turns';
import { createTriggers } from './views/rebuild';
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
  /** A clock for what expires, which setting the device's date does not move. It is not the date. */
  steadyTime(): SteadyTime;
  /** Closes the file, and opens it again after `change`. All other work waits, and every query runs again. */
  reopen(change: () => Promise<void>): Promise<void>;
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
  let driver: SqlDriver;
  let steadyTime: Journal['steadyTime'];
  const { inTurn, readInTurn, letReadsIn } = createTurns();
  const direct = sqlOver((sql, params) => driver.execute(sql, params));
  const listeners = new Set<(change: JournalChange) => void>();
  let followTriggers: Awaited<ReturnType<typeof readTriggers>> | undefined;

  const atomically: Journal['transaction'] = async work => {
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
  };
  const transaction: Journal['transaction'] = work =>
    inTurn(() => atomically(work));

  const withTriggers: Journal['transaction'] = work =>
    inTurn(async () => {
      if (!followTriggers) {
        await createTriggers(direct);
        followTriggers = await readTriggers(direct);
      }
      return atomically(work);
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
      const outcome = await withTriggers(async () => {
        const { writer, finish } = createWriter(db, {
          clock,
          newId,
          steadyNow: steadyTime().steady,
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

  async function connect() {
    driver = await device.openDatabase();
    followTriggers = undefined;
    try {
      [, , , steadyTime] = await Promise.all([
        setPageCache(direct, 'usual'),
        direct.run('PRAGMA temp_store = MEMORY'),
        direct.run('PRAGMA secure_delete = ON'),
        startSteadyClock(direct, clock),
      ]);
      await migrate(direct, atomically, migrations, {
        now: steadyTime().steady,
        onProgress,
      });
    } catch (error) {
      await driver.close().catch(logged('journal.close'));
      throw error;
    }
  }

  async function reopen(change: () => Promise<void>) {
    const tables = await inTurn(async () => {
      await driver.close();
      await change().finally(connect);
      return direct.column<string>('SELECT name FROM sqlite_schema');
    });
    tell({ queued: false, topics: new Set(topicsRead(tables.join(), [])) });
  }

  await connect();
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
    steadyTime: () => steadyTime(),
    reopen,
    close: () => inTurn(() => driver.close()),
  };
}
