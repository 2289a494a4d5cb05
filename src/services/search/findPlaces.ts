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

export const findTips = async (db: Sql, text: string, filter: EntryFilter) =>
  applies(text, filter)
    ? selectTips(
        db,
        tipsMatching({ text, tagKeys: filter.tagKeys }),
        MAX_PLACES,
      )
    : [];

/** The places that match but have no entry to show it, such as those to try, or that have a filter's tag themselves. */
export async function findPlaces(db: Sql, text: string, filter: EntryFilter) {
  const { tagKeys } = filter;
  return applies(text, filter)
    ? searchPlaces(db, {
        text,
        tagKeys,
        among: tagKeys.length ? ownTagged(tagKeys) : UNVISITED,
        limit: MAX_PLACES,
      })
    : [];
}
