// These read a query's answer as it stands, which the compiler would take for a constant.
'use no memo';

import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useMemo, useState } from 'react';
import type { Sql } from '@/db/sql';
import type { Core } from '@/services/core';
import type { Answer, LiveQuery } from '@/services/queries/liveQuery';
import {
  ofCore,
  ofJournal,
  queryFor,
  type Reading,
} from '@/services/queries/sharedQueries';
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
  key: string;
  query: LiveQuery<T>;
  answer?: Answer<T>;
  /** The answer to earlier arguments. */
  earlier?: Answer<T>;
}

function ask<T>(core: Core, reading: Reading<T>, last?: Shown<T>): Shown<T> {
  const query = queryFor(core, reading);
  const earlier = last?.answer ?? last?.earlier;
  return { key: reading.key, query, answer: query.answer(), earlier };
}

/** Follows a reading. If it has been read already, the first render has its data. */
export function useQuery<T>(reading: Reading<T>): Query<T> {
  const core = useCore();
  const screen = useContext(NavigationContext);
  const [kept, setShown] = useState(() => ask(core, reading));
  const shown = kept.key === reading.key ? kept : ask(core, reading, kept);
  if (shown !== kept) {
    setShown(shown);
  }

  useEffect(() => {
    const { key, query } = shown;
    let latest = shown.answer;
    function onAnswer(answer?: Answer<T>) {
      if (answer && answer !== latest) {
        latest = answer;
        setShown(now => (now.query === query ? { key, query, answer } : now));
      }
    }
    const stops = [
      query.watch({ onAnswer, isInFront: () => screen?.isFocused() ?? true }),
      screen?.addListener('focus', query.refresh),
    ];
    onAnswer(query.answer());
    return () => stops.forEach(stop => stop?.());
  }, [screen, shown]);

  return useMemo(() => {
    const { data, failed = false } = shown.answer ?? shown.earlier ?? {};
    return { data, failed, outdated: !shown.answer, retry: shown.query.retry };
  }, [shown]);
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
