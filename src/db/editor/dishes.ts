import { dishKey } from '@/rules/search/searchText';
import type { PastDish } from '@/types/journal';
import { containing, type Sql } from '../sql';

/** Each dish eaten at a place, as it was the last time, latest first. */
export function dishesAt(
  db: Sql,
  placeId: string | null,
  typed: string,
  limit: number,
) {
  const named = containing('dishKey', dishKey(typed));
  return db.all<PastDish>(
    `SELECT dishName, rating, max(eatenAt) AS eatenAt, utcOffset FROM entries INDEXED BY entries_by_place
     WHERE placeId = ? AND ${named.sql} GROUP BY dishKey ORDER BY 3 DESC LIMIT ?`,
    [placeId, ...named.params, limit],
  );
}

/** Names in the journal with a word that starts as typed, most eaten first. */
export function dishNamesLike(db: Sql, typed: string, limit: number) {
  const named = containing("' ' || dishKey", ` ${dishKey(typed)}`);
  return db.column<string>(
    `SELECT (SELECT dishName FROM entries WHERE dishKey = top.dishKey) FROM (
       SELECT dishKey, entryCount FROM dish_totals WHERE entryCount > 0 AND ${named.sql}
       ORDER BY entryCount DESC LIMIT ?
     ) top ORDER BY entryCount DESC`,
    [...named.params, limit],
  );
}
