import { SECOND } from '@/constants/time';
import { keepUnchanged } from '@/utils/keepUnchanged';
import { logError } from '@/utils/log';
import type { Core } from '../core';
import type { AnswerBatch } from './answerBatch';

const LONGEST_HOLD = 2 * SECOND;

export interface Answer<T> {
  data?: T;
  failed?: true;
}

interface Watcher<T> {
  /** How long it can wait to hear of a change. */
  patience(): number;
  onAnswer?(answer: Answer<T>): void;
}

interface Run<T> {
  done: Promise<void>;
  answer?: Answer<T>;
}

type Timer = ReturnType<typeof setTimeout>;

/** A read that runs again, while it is watched, after each write to a table that it used. */
export function createLiveQuery<T>(
  core: Core,
  read: (core: Core) => Promise<T>,
  inBatch: AnswerBatch,
  onEnd: () => void,
) {
  const watchers = new Set<Watcher<T>>();
  let topics = new Set<string>();
  let latest: Answer<T> | undefined;
  /** Null once a write has outdated it. */
  let run: Run<T> | null = null;
  let started = 0;
  let rerun: Timer | undefined;
  let expiry: Timer | undefined;
  let unsubscribe: (() => void) | undefined;

  function start() {
    const turn = ++started;
    topics = new Set();
    const journal = { ...core.journal, ...core.journal.reader(topics) };
    const thisRun: Run<T> = {
      done: read({ ...core, journal })
        .then(
          (data): Answer<T> => ({ data }),
          (error): Answer<T> => {
            logError('screen.query', error);
            return { failed: true };
          },
        )
        .then(result => {
          if (turn === started) {
            latest = thisRun.answer = keepUnchanged(latest, result);
          }
        }),
    };
    inBatch(thisRun.done, () => {
      const { answer } = thisRun;
      if (answer && answer === latest) {
        watchers.forEach(watcher => watcher.onAnswer?.(answer));
      }
    });
    return thisRun;
  }

  function outdate() {
    run = null;
    clearTimeout(rerun);
    // A save often closes the screen that made it, so the watchers are asked a moment later.
    rerun = setTimeout(() => {
      const wait = Math.min(
        ...[...watchers].map(watcher => watcher.patience()),
      );
      if (!wait) {
        void refresh();
      } else if (wait < Infinity) {
        rerun = setTimeout(() => watchers.size && refresh(), wait);
      }
    });
  }

  function endIfUnwanted() {
    if (!watchers.size && expiry === undefined) {
      unsubscribe?.();
      unsubscribe = undefined;
      run = null;
      onEnd();
    }
  }

  function stopHolding() {
    clearTimeout(expiry);
    expiry = undefined;
    endIfUnwanted();
  }

  /** Reads, unless it is up to date or already reading. */
  function refresh(): Promise<void> {
    unsubscribe ??= core.journal.subscribe(change => {
      if ([...change.topics].some(topic => topics.has(topic))) {
        outdate();
      }
    });
    run ??= start();
    return run.done;
  }

  return {
    refresh,
    /** Reads, and keeps the answer a moment for the screen that is about to watch. */
    prepare() {
      clearTimeout(expiry);
      expiry = setTimeout(stopHolding, LONGEST_HOLD);
      void refresh();
    },
    /** Undefined unless it is up to date. */
    answer: () => run?.answer,
    retry() {
      run = null;
      void refresh();
    },
    watch(watcher: Watcher<T>) {
      watchers.add(watcher);
      stopHolding();
      void refresh();
      return () => {
        watchers.delete(watcher);
        endIfUnwanted();
      };
    },
  };
}

export type LiveQuery<T> = ReturnType<typeof createLiveQuery<T>>;
