import Fuse from 'fuse.js';
import { entrySummaries } from '@/db/entries';
import { searchEntryIds } from '@/db/entrySearch';
import { isInVocabulary, wordsResembling } from '@/db/spelling';
import type { Sql } from '@/db/sql';
import { vocabularyOf } from '@/rules/searchText';
import type { EntryResults, EntrySearch } from '@/types/search';
import { foldedWords } from '@/utils/fold';

export const PAGE_SIZE = 24;

const NO_MATCHES: EntryResults = {
  entries: [],
  hasMore: false,
  correction: null,
};

/** About one wrong letter in four, or two in six. */
const TYPO_OPTIONS = { threshold: 0.34, isCaseSensitive: true };

/** The word itself if the journal may hold it, else the nearest one that it does, else null. */
async function respell(db: Sql, word: string): Promise<string | null> {
  if (!vocabularyOf(word).has(word) || (await isInVocabulary(db, word))) {
    return word;
  }
  const known = new Fuse(await wordsResembling(db, word), TYPO_OPTIONS);
  return known.search(word)[0]?.item ?? null;
}

/** The first `count` results. Given `earlier` ones for the same search, it reads only the rest. */
export async function searchEntries(
  db: Sql,
  search: EntrySearch,
  count = PAGE_SIZE,
  { entries: earlier } = NO_MATCHES,
): Promise<EntryResults> {
  const typed = foldedWords(search.text);
  const words = await Promise.all(typed.map(word => respell(db, word)));
  if (words.includes(null)) {
    return NO_MATCHES;
  }
  const text = words.join(' ');
  const wanted = Math.max(0, count - earlier.length);
  const ids = await searchEntryIds(
    db,
    { ...search, text },
    wanted + 1,
    earlier.length,
  );
  const entries = earlier.concat(
    await entrySummaries(db, ids.slice(0, wanted)),
  );
  const corrected = entries.length > 0 && text !== typed.join(' ');
  return {
    entries,
    hasMore: ids.length > wanted,
    correction: corrected ? text : null,
  };
}

/** Every entry that the search finds, beyond the pages shown. */
export async function matchingEntryIds(db: Sql, search: EntrySearch) {
  const { entries, correction } = await searchEntries(db, search, 1);
  const text = correction ?? search.text;
  return entries.length
    ? searchEntryIds(db, { ...search, text, order: 'date' }, -1)
    : [];
}
