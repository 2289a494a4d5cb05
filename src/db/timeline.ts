import { DAY } from '@/constants/time';
import { lastDayOf, type MonthCount } from '@/rules/timeline/months';
import type { Meal } from '@/types/journal';
import { entrySummaries } from './entries';
import { mealAt } from './meals';
import type { Sql } from './sql';

/** The months that have entries, latest first. */
export const listMonths = (db: Sql) =>
  db.all<MonthCount>(
    "SELECT key AS month, entryCount FROM year_totals WHERE kind = 'month' ORDER BY key DESC",
  );

/** Where `mealPage` starts so as to begin with a month's last meal. Undefined if nothing is that old. */
export async function endOfMonth(
  db: Sql,
  month: string,
): Promise<Pick<Meal, 'id' | 'endedAt'> | undefined> {
  const lastDay = lastDayOf(month);
  // No clock is as much as a day behind UTC.
  const last = await db.get<{ placeId: string; eatenAt: number }>(
    `SELECT placeId, eatenAt FROM entries INDEXED BY entries_by_date
     WHERE eatenAt < ? AND day <= ? ORDER BY eatenAt DESC LIMIT 1`,
    [Date.parse(lastDay) + 2 * DAY, lastDay],
  );
  const meal = last && (await mealAt(db, last.placeId, last.eatenAt));
  return meal ? { id: '', endedAt: meal.endedAt + 1 } : undefined;
}

/** The dish to remember a day by: one with a photo, and then the best. */
export async function dishOfDay(db: Sql, day: string) {
  const midnight = Date.parse(day);
  const ids = await db.column<string>(
    `SELECT id FROM entries INDEXED BY entries_by_date WHERE eatenAt BETWEEN ? AND ? AND day = ?
     ORDER BY EXISTS (SELECT 1 FROM photos WHERE entryId = entries.id) DESC, rating DESC, eatenAt
     LIMIT 1`,
    [midnight - DAY, midnight + 2 * DAY, day],
  );
  return (await entrySummaries(db, ids))[0] ?? null;
}
