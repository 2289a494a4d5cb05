// These read a query's answer as it stands, which the compiler would take for a constant.
'use no memo';

import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext, useEffect, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Sql } from '@/db/sql';
import type { Core } from '@/services/core';
import type { Answer, LiveQuery } from '@/services/queries/liveQuery';
import {
  ofCore,
  ofJournal,
  queryFor,
  type Reading,
} from '@/services/queries/sharedQueries';
import { keepUnchanged } from '@/utils/keepUnchanged';
import { screenPatience } from './screenPatience';
import { useCore } from './useCore';

interface Query<T> {
  /** Undefined until the first answer. It stays while a newer one is on its way. */
  data: T | undefined;
  /** Whether `data` still answers earlier arguments. */
  outdated: boolean;
  failed: boolean;
  retry(): void;
}

interface Shown<T> {
  key?: string;
  query?: LiveQuery<T>;
  answer?: Answer<T>;
  /** The answer to earlier arguments. */
  earlier?: Answer<T>;
}

function ask<T>(
  core: Core,
  reading: Reading<T> | null,
  last?: Shown<T>,
): Shown<T> {
  const query = reading ? queryFor(core, reading) : undefined;
  const earlier = last?.answer ?? last?.earlier;
  return { key: reading?.key, query, answer: query?.answer(), earlier };
}

/** Follows a reading, or with none keeps the last answer. If it has been read already, the first render has its data. */
export function useQuery<T>(reading: Reading<T> | null): Query<T> {
  const core = useCore();
  const screen = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;
  const [kept, setShown] = useState(() => ask(core, reading));
  const shown = kept.key === reading?.key ? kept : ask(core, reading, kept);
  if (shown !== kept) {
    setShown(shown);
  }
  const { key, query, answer, earlier } = shown;

  // React's useEffectEvent goes stale inside `memo`.
  const onAnswer = useLatestCallback((from: LiveQuery<T>, next?: Answer<T>) => {
    const changed = keepUnchanged(answer ?? earlier, next);
    if (from === query && changed && changed !== answer) {
      setShown({ key, query, answer: changed });
    }
  });

  useEffect(() => {
    if (query) {
      const stops = [
        query.watch({
          onAnswer: next => onAnswer(query, next),
          patience: () => screenPatience(screen, routeKey),
        }),
        screen?.addListener('focus', query.refresh),
      ];
      onAnswer(query, query.answer());
      return () => stops.forEach(stop => stop?.());
    }
  }, [screen, routeKey, query, onAnswer]);

  return useMemo(() => {
    const { data, failed = false } = answer ?? earlier ?? {};
    return { data, failed, outdated: !answer, retry: () => query?.retry() };
  }, [query, answer, earlier]);
}

/** `load` must be the same function at every render. */
export const useCoreQuery = <T, Args extends unknown[]>(
  load: (core: Core, ...args: Args) => Promise<T>,
  ...args: Args
) => useQuery(ofCore(load, ...args));

/** `useCoreQuery` for a function that needs only the database. */
export const useJournalQuery = <T, Args extends unknown[]>(
  load: (db: Sql, ...args: Args) => Promise<T>,
  ...args: Args
) => useQuery(ofJournal(load, ...args));
