import { IS_KEPT, ownTagged, searchPlaces } from '@/db/places/places';
import { allOf, clause, type Sql } from '@/db/sql';
import { selectTips, tipsMatching } from '@/db/tips';
import { countFilters } from '@/rules/search/entryFilter';
import type { EntryFilter } from '@/types/search';

const MAX_PLACES = 50;
const UNVISITED = allOf([clause('visitCount = 0'), IS_KEPT]);

/** Only entries have what the other filters test. */
const applies = (text: string, filter: EntryFilter) =>
  (text || filter.tagKeys.length) &&
  countFilters(filter) === filter.tagKeys.length;

/** The places that match but have no entry to show it, such as those to try, or that have a filter's tag themselves. */
export async function findPlaces(
  db: Sql,
  text: string,
  filter: EntryFilter,
  limit = MAX_PLACES,
) {
  const { tagKeys } = filter;
  return applies(text, filter)
    ? searchPlaces(db, {
        text,
        tagKeys,
        among: tagKeys.length ? ownTagged(tagKeys) : UNVISITED,
        uneaten: !tagKeys.length,
        limit,
      })
    : [];
}

/** Those places and then the tips that match, with up to `limit` of each. */
export async function findPlacesAndTips(
  db: Sql,
  text: string,
  filter: EntryFilter,
  limit = MAX_PLACES,
) {
  const [places, tips] = await Promise.all([
    findPlaces(db, text, filter, limit),
    applies(text, filter)
      ? selectTips(db, tipsMatching({ text, tagKeys: filter.tagKeys }), limit)
      : [],
  ]);
  return [...places, ...tips];
}
