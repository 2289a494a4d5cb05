import { entrySummaries } from '@/db/entries';
import { searchEntryIds } from '@/db/search/entrySearch';
import { cluesOf } from '@/db/search/clues';
import type { Sql } from '@/db/sql';
import type {
  EntryResults,
  EntrySearch,
  FoundEntry,
  SearchReading,
} from '@/types/search';
import { findAsMeant } from './readSearch';

export const PAGE_SIZE = 12;
const NO_LIMIT = -1;

async function foundEntries(
  db: Sql,
  ids: string[],
  { words }: SearchReading,
): Promise<FoundEntry[]> {
  const [entries, clues] = await Promise.all([
    entrySummaries(db, ids),
    ids.length && words.length ? cluesOf(db, ids, words) : null,
  ]);
  return entries.map(entry => {
    const own = clues?.get(entry.id);
    return own ? { ...entry, clues: { ...own, words } } : entry;
  });
}

/** The first `count` results. Given `earlier` ones for the same search, it reads only the rest. */
export async function searchEntries(
  db: Sql,
  search: EntrySearch,
  count = PAGE_SIZE,
  earlier?: EntryResults,
): Promise<EntryResults> {
  const shown = earlier?.entries ?? [];
  const wanted = Math.max(0, count - shown.length);
  const nextIds = ({ words }: SearchReading) =>
    searchEntryIds(db, { ...search, words }, wanted + 1, shown.length);
  const { reading, rows: ids } =
    earlier && shown.length
      ? { reading: earlier.reading, rows: await nextIds(earlier.reading) }
      : await findAsMeant(db, search.text, nextIds);
  const entries = shown.concat(
    await foundEntries(db, ids.slice(0, wanted), reading),
  );
  return {
    entries,
    reading,
    hasMore: ids.length > wanted,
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
