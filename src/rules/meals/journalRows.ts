import type { EntrySummary, Meal } from '@/types/journal';
import type { MonthCount } from '../timeline/months';

/** One row of the Journal. `EntryList` draws each kind. */
export type JournalRow = { id: string } & (
  | { kind: 'dish'; entry: EntrySummary }
  | { kind: 'tiles'; entries: EntrySummary[] }
  | { kind: 'meal'; meal: Meal }
  | ({ kind: 'month' } & MonthCount)
);

export const dishRow = (entry: EntrySummary): JournalRow => ({
  kind: 'dish',
  id: entry.id,
  entry,
});

/** A meal of one dish is just that dish. */
export const mealRow = (meal: Meal): JournalRow =>
  meal.dishes.length > 1
    ? { kind: 'meal', id: meal.id, meal }
    : dishRow(meal.dishes[0]);

/** Gathers each run of dishes into the photo grid's lines. */
export function inLinesOf(columns: number, rows: JournalRow[]): JournalRow[] {
  const lines: JournalRow[] = [];
  for (const row of rows) {
    const last = lines.at(-1);
    if (row.kind !== 'dish') {
      lines.push(row);
    } else if (last?.kind === 'tiles' && last.entries.length < columns) {
      last.entries.push(row.entry);
    } else {
      lines.push({ kind: 'tiles', id: row.id, entries: [row.entry] });
    }
  }
  return lines;
}
