import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useReducer,
  useState,
} from 'react';
import type { JournalChange } from '@/db/journal';
import type { Sql } from '@/db/sql';
import type { Core } from '@/services/core';
import { logError } from '@/utils/log';
import { useCore } from './useCore';

const LULL = 400;

interface Query<T> {
  /** Undefined until the first answer. It stays while a newer one is on its way. */
  data: T | undefined;
  /** Whether `data` still answers earlier arguments. */
  outdated: boolean;
  failed: boolean;
  retry(): void;
}

/**
 * Runs `load(core, ...args)`, and again when the arguments, compared as JSON, or the tables
 * that it read change. A screen that is out of sight waits for a lull, so the one in front goes first.
 */
export function useCoreQuery<T, Args extends unknown[]>(
  load: (core: Core, ...args: Args) => Promise<T>,
  ...args: Args
): Query<T> {
  const core = useCore();
  const screen = useContext(NavigationContext);
  const key = JSON.stringify(args);
  const [attempts, retry] = useReducer((count: number) => count + 1, 0);
  const [answer, setAnswer] = useState<{
    key?: string;
    data?: T;
    failed?: true;
  }>({});
  const start = useEffectEvent((topics: Set<string>) => {
    const journal = { ...core.journal, ...core.journal.reader(topics) };
    return load({ ...core, journal }, ...args);
  });

  useEffect(() => {
    let latest: Promise<T> | null = null;
    let topics = new Set<string>();
    let isStale = true;
    function refresh() {
      if (!isStale) {
        return;
      }
      isStale = false;
      topics = new Set();
      const work = (latest = start(topics));
      work.then(
        data => work === latest && setAnswer({ key, data }),
        error => {
          logError('screen.query', error);
          if (work === latest) {
            setAnswer({ key, failed: true });
          }
        },
      );
    }
    let lull: ReturnType<typeof setTimeout> | undefined;
    function onChange(change: JournalChange) {
      if (![...change.topics].some(topic => topics.has(topic))) {
        return;
      }
      isStale = true;
      clearTimeout(lull);
      if (screen?.isFocused() === false) {
        lull = setTimeout(refresh, LULL);
      } else {
        refresh();
      }
    }
    refresh();
    const stops = [
      core.journal.subscribe(onChange),
      screen?.addListener('focus', refresh),
    ];
    return () => {
      latest = null;
      clearTimeout(lull);
      stops.forEach(stop => stop?.());
    };
  }, [core, screen, key, attempts]);

  return {
    data: answer.data,
    outdated: answer.key !== key,
    failed: !!answer.failed,
    retry,
  };
}

/** `useCoreQuery` for a function from `db/`. */
export function useJournalQuery<T, Args extends unknown[]>(
  load: (db: Sql, ...args: Args) => Promise<T>,
  ...args: Args
): Query<T> {
  return useCoreQuery(
    (core, ...rest: Args) => load(core.journal, ...rest),
    ...args,
  );
}
