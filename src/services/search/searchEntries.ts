import { findEntries, searchEntryIds } from '@/db/search/entrySearch';
import type { Sql } from '@/db/sql';
import type { EntryResults, EntrySearch, SearchReading } from '@/types/search';
import { findAsMeant } from './readSearch';

export const PAGE_SIZE = 12;
const NO_LIMIT = -1;

/** The first `count` results. Given `earlier` ones for the same search, it reads only the rest. */
export async function searchEntries(
  db: Sql,
  search: EntrySearch,
  count = PAGE_SIZE,
  earlier?: EntryResults,
): Promise<EntryResults> {
  const shown = earlier?.entries ?? [];
  const wanted = Math.max(0, count - shown.length);
  const next = ({ words }: SearchReading) =>
    findEntries(db, { ...search, words }, wanted + 1, shown.length);
  const { reading, rows } =
    earlier && shown.length
      ? { reading: earlier.reading, rows: await next(earlier.reading) }
      : await findAsMeant(db, search.text, next);
  const entries = shown.concat(rows.slice(0, wanted));
  return {
    entries,
    reading,
    hasMore: rows.length > wanted,
    correction: reading.corrected && entries.length ? reading.text : null,
  };
}

/** Every entry that the search finds, beyond the pages shown. */
export async function matchingEntryIds(db: Sql, search: EntrySearch) {
  const { rows } = await findAsMeant(db, search.text, ({ words }) =>
    searchEntryIds(db, { ...search, words, order: 'date' }, NO_LIMIT),
  );
  return rows;
}
