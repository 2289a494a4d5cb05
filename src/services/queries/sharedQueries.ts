import type { Sql } from '@/db/sql';
import { pause } from '@/utils/async';
import type { Core } from '../core';
import { createAnswerBatch } from './answerBatch';
import { createLiveQuery, type LiveQuery } from './liveQuery';

/** Something to read. Two with the same function and arguments, compared as JSON, are the same. */
export interface Reading<T> {
  key: string;
  read(core: Core): Promise<T>;
}

const loaderIds = new Map<unknown, number>();

function keyOf(load: unknown, args: unknown[]): string {
  const id = loaderIds.get(load) ?? loaderIds.size;
  loaderIds.set(load, id);
  return id + JSON.stringify(args);
}

export const ofCore = <T, Args extends unknown[]>(
  load: (core: Core, ...args: Args) => Promise<T>,
  ...args: Args
): Reading<T> => ({
  key: keyOf(load, args),
  read: core => load(core, ...args),
});

export const ofJournal = <T, Args extends unknown[]>(
  load: (db: Sql, ...args: Args) => Promise<T>,
  ...args: Args
): Reading<T> => ({
  key: keyOf(load, args),
  read: core => load(core.journal, ...args),
});

const createShared = () => ({
  queries: new Map<string, unknown>(),
  inBatch: createAnswerBatch(),
});

const byApp = new WeakMap<Core['store'], ReturnType<typeof createShared>>();

const findQuery = <T>({ store }: Core, { key }: Reading<T>) =>
  byApp.get(store)?.queries.get(key) as LiveQuery<T> | undefined;

/** The one query for a reading, whichever screens ask. It has started by the time this returns. */
export function queryFor<T>(core: Core, reading: Reading<T>): LiveQuery<T> {
  const shared = byApp.get(core.store) ?? createShared();
  const { queries, inBatch } = shared;
  const query =
    findQuery(core, reading) ??
    createLiveQuery(core, reading.read, inBatch, () =>
      queries.delete(reading.key),
    );
  queries.set(reading.key, query);
  byApp.set(core.store, shared);
  query.prepare();
  return query;
}

const LONGEST_WAIT = 100;

/** Resolves once a screen can open with these in its first render, or when that takes too long. */
export const whenRead = (core: Core, readings: Reading<unknown>[]) =>
  Promise.race([
    Promise.all(readings.map(reading => queryFor(core, reading).refresh())),
    pause(LONGEST_WAIT),
  ]);

/** What a reading gave, if that is at hand and up to date. A longer list goes on from it. */
export const alreadyRead = <T>(core: Core, reading: Reading<T>) =>
  findQuery(core, reading)?.answer()?.data;
