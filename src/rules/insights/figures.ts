import type { EntryScope, Totals, Year } from '@/types/insights';
import { meanRating } from '../rating';

/** One or two dishes say nothing about someone's taste. */
export const MIN_ENTRIES_FOR_A_TASTE = 3;

export const sumOf = (rows: readonly Totals[]): Totals => ({
  entryCount: rows.reduce((sum, row) => sum + row.entryCount, 0),
  ratingSum: rows.reduce((sum, row) => sum + row.ratingSum, 0),
});

export const meanOf = ({ ratingSum, entryCount }: Totals): number =>
  meanRating(ratingSum, entryCount) ?? 0;

export const scopeOfYear = (year: Year): EntryScope =>
  year ? { fromDay: `${year}-01-01`, toDay: `${year}-12-31` } : {};

/** For `YYYY-MM`. */
export const scopeOfMonth = (month: string): EntryScope => ({
  fromDay: `${month}-01`,
  toDay: `${month}-31`,
});

/** The twelve months that end with `last`, as `YYYY-MM`. */
export const monthsUpTo = (last: string): string[] =>
  Array.from({ length: 12 }, (_, index) =>
    new Date(
      Date.UTC(Number(last.slice(0, 4)), Number(last.slice(5)) - 12 + index),
    )
      .toISOString()
      .slice(0, 7),
  );

/** Those rated above the person's own mean. Many good dishes count for more than a few excellent ones. */
export function strongestTastes<Row extends Totals>(
  rows: readonly Row[],
  all: Totals,
): Row[] {
  const lift = ({ ratingSum, entryCount }: Totals) =>
    (ratingSum - (entryCount * all.ratingSum) / all.entryCount) /
    (entryCount + MIN_ENTRIES_FOR_A_TASTE);
  return rows
    .filter(row => meanOf(row) > meanOf(all))
    .sort((a, b) => lift(b) - lift(a));
}

/** The first of these years, unless it has barely begun. */
export const yearToLookBackOn = (years: string[], lastMonth = '') =>
  years[Number(/-0[12]$/.test(lastMonth))] ?? years[0] ?? null;
