import { membersFound } from '@/rules/search/words';
import type { ClassName } from '@/types/families';
import type { SearchWord } from '@/types/search';
import { allOf, clause, containing, LIST, listOf, type Sql } from '../sql';
import { familyNameOf } from './classes';

/** How far down a family to look for a photo. */
const COVER_REACH = 12;

export interface FamilyRow extends ClassName {
  entryCount: number;
  /** The newest of those with the most stars. */
  topId: string;
  picturedId: string | null;
  /** Whether "Which was better?" may have put another entry first. */
  compared: number;
}

/** By its own name, by one that it is within, or by the name or cuisine of one of its dishes. */
function namedBy(word: SearchWord) {
  const own = containing('totals.family', word.text);
  const dish = containing('dish_totals.dishKey', word.text);
  const cuisines = membersFound(word, 'cuisine');
  return clause(
    `${own.sql} OR totals.family IN ${LIST} OR totals.family IN (
       SELECT (SELECT family FROM entries WHERE dishKey = dish_totals.dishKey) FROM dish_totals WHERE ${dish.sql}
       UNION SELECT family FROM entries WHERE ? AND cuisine IN ${LIST})`,
    ...own.params,
    listOf(membersFound(word, 'family')),
    ...dish.params,
    cuisines.length,
    listOf(cuisines),
  );
}

/** The journal's families, most eaten first. One that is also a group counts all that is within it. */
export function familyRows(db: Sql, words: SearchWord[], limit: number) {
  const where = allOf(words.map(namedBy));
  const best = (count: number) => `
    SELECT id FROM entries INDEXED BY entries_by_family
    WHERE family IN (SELECT page.key UNION SELECT memberKey FROM class_members WHERE kind = 'family' AND key = page.key)
    ORDER BY rating DESC, eatenAt DESC, id DESC LIMIT ${count}`;
  return db.all<FamilyRow>(
    `WITH page AS MATERIALIZED (
       SELECT totals.family AS key, 1.0 * ratingSum / entryCount AS mean, coalesce((
         SELECT sum(within.entryCount) FROM class_members CROSS JOIN family_totals within ON within.family = memberKey
         WHERE kind = 'family' AND key = totals.family), entryCount) AS entryCount
       FROM family_totals totals WHERE ${where.sql} ORDER BY 3 DESC, 2 DESC, 1 LIMIT ?),
     compared AS MATERIALIZED (
       SELECT DISTINCT coalesce(key, family) AS key FROM verdicts CROSS JOIN entries ON entries.id = betterId
       LEFT JOIN class_members ON kind = 'family' AND memberKey = family)
     SELECT key, entryCount, ${familyNameOf('page.key')} AS name, (${best(1)}) AS topId,
       (SELECT id FROM (${best(COVER_REACH)}) top WHERE EXISTS (SELECT 1 FROM photos WHERE entryId = top.id)) AS picturedId,
       key IN compared AS compared
     FROM page ORDER BY entryCount DESC, mean DESC, key`,
    [...where.params, limit],
  );
}

/** The other entries with this one's name that are in another family. */
export const namesakesElsewhere = (db: Sql, entryId: string) =>
  db.column<string>(
    `SELECT other.id FROM entries one CROSS JOIN entries other ON other.dishKey = one.dishKey
     WHERE one.id = ? AND other.family != one.family`,
    [entryId],
  );
