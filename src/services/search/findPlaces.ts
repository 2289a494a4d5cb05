import { IS_KEPT, ownTagged, searchPlaces } from '@/db/places';
import { allOf, clause, type Sql } from '@/db/sql';
import { countFilters } from '@/rules/entryFilter';
import type { EntryFilter } from '@/types/search';

const MAX_PLACES = 50;
const UNVISITED = allOf([clause('visitCount = 0'), IS_KEPT]);

/** The places that match but have no entry to show it, such as those to try, or that have a filter's tag themselves. */
export async function findPlaces(db: Sql, text: string, filter: EntryFilter) {
  const { tagKeys } = filter;
  const applies =
    (text || tagKeys.length) && countFilters(filter) === tagKeys.length;
  return applies
    ? searchPlaces(db, {
        text,
        tagKeys,
        among: tagKeys.length ? ownTagged(tagKeys) : UNVISITED,
        limit: MAX_PLACES,
      })
    : [];
}
