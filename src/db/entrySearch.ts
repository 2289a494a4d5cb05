import { countFilters, limitsRating } from '@/rules/entryFilter';
import type { EntrySearch } from '@/types/search';
import { foldedWords } from '@/utils/fold';
import { entryTagged, nearestFirst } from './places';
import { onEntriesAlone } from './tags';
import { allOf, type Clause, clause, containing, type Sql } from './sql';

const NEWEST = 'entries.eatenAt DESC, entries.id DESC';
const IN_DATE_ORDER = 'entries INDEXED BY entries_by_date';

/** Tags are looked up as the search runs, so that renaming one rewrites no entry. */
function hasWord(word: string): Clause {
  const own = containing('entries.searchText', word);
  const named = containing('tags.searchText', word);
  const tags = `(SELECT key FROM tags WHERE ${named.sql})`;
  return clause(
    `${own.sql} OR EXISTS ${tags} AND EXISTS (
       SELECT 1 FROM entry_tags tagged INDEXED BY entry_tags_by_tag WHERE tagged.tagKey IN ${tags}
         AND tagged.eatenAt = entries.eatenAt AND tagged.entryId = entries.id)`,
    ...own.params,
    ...named.params,
    ...named.params,
  );
}

function conditions(search: EntrySearch): Clause {
  const { placeId, fromDay, toDay } = search;
  return allOf([
    !!placeId && clause('placeId = ?', placeId),
    limitsRating(search) &&
      clause(
        'entries.rating BETWEEN ? AND ?',
        search.minRating,
        search.maxRating,
      ),
    !!fromDay && clause('day >= ?', fromDay),
    !!toDay && clause('day <= ?', toDay),
    ...foldedWords(search.text).map(hasWord),
    ...search.tagKeys.map(entryTagged),
  ]);
}

/** Reads in the wanted order where an index allows it, so that the search stops at `reach` rows. */
function plan(
  search: EntrySearch,
  reach: number,
  /** A tag of the search whose own links lead to every match. */
  tagKey?: string,
): { from: Clause; order: Clause } {
  const narrowed = search.text.trim() !== '' || countFilters(search) > 0;
  const source = narrowed && !search.placeId ? IN_DATE_ORDER : 'entries';

  if (search.order === 'distance' && search.origin) {
    const near = nearestFirst(search.origin);
    const nearest = `SELECT id, x, y, z FROM places WHERE entryCount > 0 ORDER BY ${near.sql} LIMIT ?`;
    return {
      from: narrowed
        ? clause(`${source} CROSS JOIN places ON places.id = placeId`)
        : clause(
            `(${nearest}) places CROSS JOIN entries ON places.id = placeId`,
            ...near.params,
            reach,
          ),
      order: clause(`${near.sql}, ${NEWEST}`, ...near.params),
    };
  }
  if (search.order === 'rating') {
    return { from: clause(source), order: clause(`rating DESC, ${NEWEST}`) };
  }
  if (tagKey !== undefined && search.text.trim() === '') {
    return {
      from: clause(
        'entry_tags link CROSS JOIN entries ON entries.id = link.entryId AND link.tagKey = ?',
        tagKey,
      ),
      order: clause('link.eatenAt DESC, link.entryId DESC'),
    };
  }
  return { from: clause(source), order: clause(NEWEST) };
}

export async function searchEntryIds(
  db: Sql,
  search: EntrySearch,
  limit: number,
  offset = 0,
) {
  const [tagKey] = await onEntriesAlone(db, search.tagKeys);
  const { from, order } = plan(search, offset + limit, tagKey);
  const where = conditions(search);
  return db.column<string>(
    `SELECT entries.id FROM ${from.sql} WHERE ${where.sql} ORDER BY ${order.sql} LIMIT ? OFFSET ?`,
    [...from.params, ...where.params, ...order.params, limit, offset],
  );
}
