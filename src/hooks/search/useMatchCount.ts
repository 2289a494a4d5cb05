import { useEffect, useState } from 'react';
import { countMatches, type EntryQuery } from '@/db/search/entrySearch';
import type { Sql } from '@/db/sql';
import type { EntryFilter, EntryResults } from '@/types/search';
import { useJournalQuery } from '../useQuery';

const TYPING_PAUSE = 300;

const countIfAsked = async (db: Sql, query: EntryQuery | null) =>
  query && countMatches(db, query);

/** How many entries match, or null until that is known. Counting waits for the rows and for a pause in typing. */
export function useMatchCount(
  { entries, hasMore, reading }: EntryResults,
  filter: EntryFilter,
) {
  const [pausedAt, setPausedAt] = useState<string>();
  const key = JSON.stringify([reading.text, filter]);
  useEffect(() => {
    const timer = setTimeout(() => setPausedAt(key), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [key]);
  const count = useJournalQuery(
    countIfAsked,
    hasMore && pausedAt === key ? { ...filter, words: reading.words } : null,
  );
  return hasMore
    ? count.outdated
      ? null
      : (count.data ?? null)
    : entries.length;
}
