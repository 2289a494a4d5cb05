import type { Sql } from '@/db/sql';
import { countFilters } from '@/rules/search/entryFilter';
import { isOnlyInEntries } from '@/rules/search/words';
import type { Place } from '@/types/journal';
import type { EntryResults, EntrySearch } from '@/types/search';
import type { Tip } from '@/types/tips';
import { foldedWords } from '@/utils/fold';
import type { Core } from '../core';
import { alreadyRead, ofCore } from '../queries/sharedQueries';
import { findPlacesAndTips } from './findPlaces';
import { PAGE_SIZE, searchEntries } from './searchEntries';

/** How many places show above the entries until the user asks for more. */
export const FIRST_PLACES = 3;

export interface JournalFinds extends EntryResults {
  search: EntrySearch;
  /** False when it only sorts. */
  narrowed: boolean;
  places: (Place | Tip)[];
}

/** The first few as typed, unless a word was mended or there are no entries to leave room for. */
async function placesBeside(
  db: Sql,
  search: EntrySearch,
  { entries, reading }: EntryResults,
  asTyped: JournalFinds['places'],
) {
  const limit = entries.length ? FIRST_PLACES + 1 : undefined;
  if (!reading.corrected && (limit || asTyped.length <= FIRST_PLACES)) {
    return asTyped;
  }
  // With a tag, a place is also found by its dishes.
  return !search.tagKeys.length && reading.words.some(isOnlyInEntries)
    ? []
    : findPlacesAndTips(db, reading.text, search, limit);
}

/** The first pages of all that a search finds. Each further page reads only itself. */
export async function findInJournal(
  core: Core,
  search: EntrySearch | null,
  pages: number,
): Promise<JournalFinds | null> {
  if (!search) {
    return null;
  }
  const { journal } = core;
  const earlier = alreadyRead(core, ofCore(findInJournal, search, pages - 1));
  const typed = foldedWords(search.text).join(' ');
  // The places are read along with the words, while the keystroke is still being drawn.
  const [results, asTyped] = await Promise.all([
    searchEntries(journal, search, pages * PAGE_SIZE, earlier ?? undefined),
    findPlacesAndTips(journal, typed, search, FIRST_PLACES + 1),
  ]);
  const { text, corrected } = results.reading;
  const places = await placesBeside(journal, search, results, asTyped);
  return {
    ...results,
    search,
    places,
    correction: corrected && places.length ? text : results.correction,
    narrowed: search.text.trim() !== '' || countFilters(search) > 0,
  };
}
