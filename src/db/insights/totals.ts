import type { ClassKind } from '@/types/families';
import type { Totals, Year } from '@/types/insights';
import type { Tag, TagKind } from '@/types/journal';
import { RATINGS } from '@/rules/rating';
import { DAY } from '@/constants/time';
import { LIST, listOf, type Sql } from '../sql';
import { PRICE_UNITS, type TotalKind } from '../views/figures';

const SUMS = 'sum(entryCount) AS entryCount, sum(ratingSum) AS ratingSum';
const IN_YEAR = 'year = coalesce(?, year)';

export const yearsWithEntries = (db: Sql) =>
  db.column<string>(
    "SELECT DISTINCT year FROM year_totals WHERE kind = 'month' ORDER BY year DESC",
  );

/** Most eaten first. */
export const totalsOf = (db: Sql, kinds: TotalKind[], year: Year) =>
  db.all<Totals & { kind: TotalKind; key: string; amount: number }>(
    `SELECT kind, key, ${SUMS}, sum(spent) / ${PRICE_UNITS} AS amount FROM year_totals
     WHERE kind IN ${LIST} AND ${IN_YEAR} GROUP BY kind, key ORDER BY sum(entryCount) DESC, key`,
    [listOf(kinds), year],
  );

export const tagTotals = (db: Sql, year: Year) =>
  db.all<Totals & Tag & { kind: TagKind }>(
    `SELECT tags.key, name, color, tags.kind, ${SUMS} FROM tags
     CROSS JOIN year_totals counted ON counted.kind = 'tag' AND counted.key = tags.key
     WHERE ${IN_YEAR} GROUP BY tags.key ORDER BY sum(entryCount) DESC, searchText`,
    [year],
  );

/**
 * Each family and cuisine with at least `least` entries, counting all that is within it.
 * A group with just one member would only repeat it.
 */
export const classTotals = (db: Sql, year: Year, least: number) =>
  db.all<Totals & { kind: ClassKind; key: string }>(
    `SELECT own.kind, coalesce(class_members.key, own.key) AS key, ${SUMS}
     FROM (SELECT kind, key, ${SUMS} FROM year_totals
       WHERE kind IN ('family', 'cuisine') AND ${IN_YEAR} GROUP BY kind, key) own
     LEFT JOIN class_members ON class_members.kind = own.kind AND memberKey = own.key
     GROUP BY 1, 2 HAVING sum(entryCount) >= ?
       AND (count(*) > 1 OR coalesce(class_members.key, own.key) = own.key)`,
    [year, least],
  );

/** The keys that the journal first had in this year, most eaten first. */
export const firstsOf = (db: Sql, kind: TotalKind, year: string) =>
  db.column<string>(
    `SELECT key FROM year_totals first WHERE kind = ? AND year = ? AND NOT EXISTS (
       SELECT 1 FROM year_totals WHERE kind = first.kind AND key = first.key AND year < first.year)
     ORDER BY entryCount DESC, ratingSum DESC, key`,
    [kind, year],
  );

/** The year's families, by their best dish and then by their mean. */
export function bestFamiliesOf(db: Sql, year: string, limit: number) {
  const start = Date.parse(`${year}-01-01`);
  return db.column<string>(
    `SELECT key FROM year_totals WHERE kind = 'family' AND year = ?
     ORDER BY (SELECT rating FROM entries WHERE family = key AND rating IN (${RATINGS})
         AND eatenAt BETWEEN ? AND ? AND substr(day, 1, 4) = year ORDER BY rating DESC) DESC,
       1.0 * ratingSum / entryCount DESC, entryCount DESC, key LIMIT ?`,
    [year, start - DAY, start + 367 * DAY, limit],
  );
}

/** A family's entries of one year that have its best rating of that year, newest first. */
export async function topOfFamily(
  db: Sql,
  family: string,
  year: string,
  limit: number,
) {
  const rows = await db.all<{ id: string; rating: number }>(
    `SELECT id, rating FROM entries WHERE family = ? AND substr(day, 1, 4) = ?
     ORDER BY rating DESC, eatenAt DESC LIMIT ?`,
    [family, year, limit],
  );
  return rows.filter(row => row.rating === rows[0]?.rating).map(row => row.id);
}

export const cuisineName = (db: Sql, key: string) =>
  db.get<{ name: string }>(
    "SELECT name FROM classes WHERE kind = 'cuisine' AND key = ?",
    [key],
  );
