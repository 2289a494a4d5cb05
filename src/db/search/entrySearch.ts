import { countFilters, limitsRating } from '@/rules/search/entryFilter';
import { findsOnlyText, membersFound } from '@/rules/search/words';
import type { EntrySearch, FoundEntry, SearchWord } from '@/types/search';
import { inClass } from '../families/classes';
import { entryTagged, nearestFirst } from '../places/places';
import { selectSummaries } from '../entries';
import { cluesFor, inCity } from './clues';
import { onEntriesAlone } from '../tags';
import {
  allOf,
  type Clause,
  clause,
  containing,
  LIST,
  listOf,
  type Sql,
} from '../sql';

const NEWEST = 'entries.eatenAt DESC, entries.id DESC';
const IN_DATE_ORDER = 'entry_texts entries';

/** A search whose text has been read. */
export type EntryQuery = Omit<EntrySearch, 'text'> & { words: SearchWord[] };

const atPlaces = (select: string, where: Clause) =>
  clause(`entries.placeId IN (${select} WHERE ${where.sql})`, ...where.params);

const among = (sql: string, keys: string[]) =>
  keys.length > 0 && clause(sql, listOf(keys));

function anyOf(clauses: (Clause | false)[]): Clause {
  const present = clauses.filter(part => !!part);
  return clause(
    present.map(part => part.sql).join(' OR '),
    ...present.flatMap(part => part.params),
  );
}

/** Tags and families are looked up as the search runs, so that no entry has to hold their names. */
function hasWord(word: SearchWord): Clause {
  const places = among(
    `tagKey IN ${LIST} AND own = 1`,
    word.tags.filter(tag => tag.onPlaces).map(tag => tag.key),
  );
  return anyOf([
    word.holders?.length === 0
      ? clause('FALSE')
      : containing('entries.searchText', word.text),
    !!word.days && clause('day LIKE ?', word.days),
    among(`entries.family IN ${LIST}`, membersFound(word, 'family')),
    among(`entries.cuisine IN ${LIST}`, membersFound(word, 'cuisine')),
    among(
      `EXISTS (SELECT 1 FROM entry_tags tagged INDEXED BY entry_tags_by_tag WHERE tagged.tagKey IN ${LIST}
         AND tagged.eatenAt = entries.eatenAt AND tagged.entryId = entries.id)`,
      word.tags.map(tag => tag.key),
    ),
    places && atPlaces('SELECT placeId FROM place_tags', places),
  ]);
}

/** Goes straight to the few entries that may have a rare word. */
function heldBy(word: SearchWord) {
  const list = word.holders && findsOnlyText(word) && listOf(word.holders);
  return (
    !!list &&
    clause(
      `entries.eatenAt IN (SELECT coalesce(there.eatenAt, value)
         FROM json_each(?) LEFT JOIN entries there ON there.placeId = value)`,
      list,
    )
  );
}

function conditions(search: EntryQuery): Clause {
  const { fromDay, toDay, family, cuisine, city } = search;
  return allOf([
    limitsRating(search) &&
      clause(
        'entries.rating BETWEEN ? AND ?',
        search.minRating,
        search.maxRating,
      ),
    !!fromDay && clause('day >= ?', fromDay),
    !!toDay && clause('day <= ?', toDay),
    family && inClass('family', family.key),
    cuisine && inClass('cuisine', cuisine.key),
    !!city && atPlaces('SELECT id FROM places', inCity(city)),
    ...search.words.map(heldBy),
    ...search.words.map(hasWord),
    ...search.tagKeys.map(entryTagged),
  ]);
}

/** Reads in the wanted order where an index allows it, so that the search stops at `reach` rows. */
function plan(
  search: EntryQuery,
  reach: number,
  /** A tag of the search whose own links lead to every match. */
  tagKey?: string,
): { from: Clause; order: Clause } {
  const narrowed = search.words.length > 0 || countFilters(search) > 0;
  const source = narrowed ? IN_DATE_ORDER : 'entries';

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
  if (tagKey !== undefined && !search.words.length) {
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

async function selection(
  db: Sql,
  column: string,
  search: EntryQuery,
  limit: number,
  offset: number,
) {
  const [tagKey] = await onEntriesAlone(db, search.tagKeys);
  const { from, order } = plan(search, offset + limit, tagKey);
  const where = conditions(search);
  return clause(
    `SELECT ${column} FROM ${from.sql} WHERE ${where.sql} ORDER BY ${order.sql} LIMIT ? OFFSET ?`,
    ...[...from.params, ...where.params, ...order.params, limit, offset],
  );
}

export async function searchEntryIds(
  db: Sql,
  search: EntryQuery,
  limit: number,
) {
  const { sql, params } = await selection(db, 'entries.id', search, limit, 0);
  return db.column<string>(sql, params);
}

export async function findEntries(
  db: Sql,
  search: EntryQuery,
  limit: number,
  offset: number,
): Promise<FoundEntry[]> {
  const { words } = search;
  const page = await selection(
    db,
    'entries.eatenAt AS foundAt, entries.id AS foundId',
    search,
    limit,
    offset,
  );
  const rows = await selectSummaries(
    db,
    clause(
      `(${page.sql}) CROSS JOIN entries INDEXED BY entries_by_date
       ON entries.eatenAt = foundAt AND entries.id = foundId`,
      ...page.params,
    ),
    words.length ? cluesFor(words) : undefined,
  );
  return rows.map(({ entry, more }) =>
    more
      ? Object.assign(entry, {
          clues: Object.assign(JSON.parse(more), { words }),
        })
      : entry,
  );
}

export function countMatches(db: Sql, search: EntryQuery) {
  const { sql, params } = conditions(search);
  return db.count(`SELECT count(*) FROM ${IN_DATE_ORDER} WHERE ${sql}`, params);
}
