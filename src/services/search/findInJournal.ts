import { countFilters } from '@/rules/search/entryFilter';
import { isOnlyInEntries } from '@/rules/search/words';
import type { Place } from '@/types/journal';
import type { EntryResults, EntrySearch } from '@/types/search';
import type { Tip } from '@/types/tips';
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
  const results = await searchEntries(
    journal,
    search,
    pages * PAGE_SIZE,
    earlier ?? undefined,
  );
  const { text, corrected, words } = results.reading;
  // With a tag, a place is also found by its dishes.
  const places =
    !search.tagKeys.length && words.some(isOnlyInEntries)
      ? []
      : await findPlacesAndTips(
          journal,
          text,
          search,
          results.entries.length ? FIRST_PLACES + 1 : undefined,
        );
  return {
    ...results,
    search,
    places,
    correction: corrected && places.length ? text : results.correction,
    narrowed: search.text.trim() !== '' || countFilters(search) > 0,
  };
}
