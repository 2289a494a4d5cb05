import Fuse from 'fuse.js';
import { entrySummaries } from '@/db/entries';
import { searchEntryIds } from '@/db/entrySearch';
import { wordsResembling } from '@/db/spelling';
import type { Sql } from '@/db/sql';
import { vocabularyOf } from '@/rules/searchText';
import type { EntryResults, EntrySearch } from '@/types/search';
import { foldedWords } from '@/utils/fold';

export const PAGE_SIZE = 30;

/** About one wrong letter in four, or two in six. */
const TYPO_OPTIONS = { threshold: 0.34, isCaseSensitive: true };

async function respell(db: Sql, word: string): Promise<string> {
  const known = vocabularyOf(word).has(word)
    ? await wordsResembling(db, word)
    : [];
  return known.some(other => other.includes(word))
    ? word
    : (new Fuse(known, TYPO_OPTIONS).search(word)[0]?.item ?? word);
}

async function readPage(
  db: Sql,
  search: EntrySearch,
  count: number,
  so: EntryResults,
) {
  const wanted = count - so.entries.length;
  const text = so.correction ?? search.text;
  const ids = await searchEntryIds(
    db,
    { ...search, text },
    wanted + 1,
    so.entries.length,
  );
  return {
    entries: so.entries.concat(await entrySummaries(db, ids.slice(0, wanted))),
    hasMore: ids.length > wanted,
    correction: so.correction,
  };
}

/** The first `count` results. Given `earlier` ones for the same search, it reads only the rest. */
export async function searchEntries(
  db: Sql,
  search: EntrySearch,
  count = PAGE_SIZE,
  earlier: EntryResults = { entries: [], hasMore: true, correction: null },
): Promise<EntryResults> {
  const exact = await readPage(db, search, count, earlier);
  if (exact.entries.length) {
    return exact;
  }
  const words = foldedWords(search.text);
  const correction = (
    await Promise.all(words.map(word => respell(db, word)))
  ).join(' ');
  if (correction === words.join(' ')) {
    return exact;
  }
  const corrected = await readPage(db, search, count, { ...exact, correction });
  return corrected.entries.length ? corrected : exact;
}
