import { useMemo, useState } from 'react';
import {
  countOutcomes,
  hasGuesses,
  isImportable,
  isNew,
  isTicked,
  ROW_FILTERS,
  type RowFilter,
  withChoices,
} from '@/rules/import/review';
import { rowFacts } from '@/rules/import/rowFacts';
import { customsOf } from '@/services/import/meals';
import type { ImportPlace, PlannedRow, ReviewChoices } from '@/types/imports';
import { useCore } from '../useCore';

/** A plan as the user's choices leave it, and the ways to change those. */
export function useImportReview(
  plan: PlannedRow[],
  { stars, places, ticks }: ReviewChoices,
  choose: (changes: Partial<ReviewChoices>) => void,
) {
  const customs = customsOf(useCore());
  const rows = useMemo(
    () => plan.map(planned => withChoices(planned, { stars, places })),
    [plan, stars, places],
  );
  // A row stays in view when a tap takes it out of the filter, so that the tap can be taken back.
  const [filter, setFilter] = useState<{ name: RowFilter; ids: Set<string> }>();
  const shown = useMemo(
    () => (filter ? rows.filter(({ id }) => filter.ids.has(id)) : rows),
    [rows, filter],
  );
  const groups = useMemo(
    () =>
      Object.entries(ROW_FILTERS).map(([name, test]) => ({
        name: name as RowFilter,
        count: rows.filter(test).length,
      })),
    [rows],
  );

  const summary = useMemo(() => {
    const chosen = rows.filter(planned => isTicked(planned, ticks));
    const meals = chosen.filter(
      planned => planned.row.rating && isNew(planned),
    );
    return {
      chosenCount: chosen.length,
      counts: countOutcomes(chosen),
      withoutPin: meals.filter(planned => !planned.place).length,
      withoutDish: meals.filter(({ row }) => !row.dish).length,
      withoutDate: meals.filter(({ row }) => !row.time).length,
    };
  }, [rows, ticks]);

  function tick(some: PlannedRow[], on: boolean) {
    const next = new Map(ticks);
    some.filter(isImportable).forEach(({ id }) => next.set(id, on));
    choose({ ticks: next });
  }

  function place(
    some: PlannedRow[],
    at: (planned: PlannedRow) => ImportPlace | null | undefined,
  ) {
    const next = new Map(places);
    some.forEach(planned =>
      next.set(planned.spot, at(planned)?.record.id ?? null),
    );
    choose({ places: next });
  }

  const loneGuesses = useMemo(
    () =>
      shown.filter(
        planned =>
          planned.guesses.length === 1 &&
          hasGuesses(planned) &&
          !places.has(planned.spot),
      ),
    [shown, places],
  );

  return {
    ...summary,
    shown,
    groups: groups.filter(({ name, count }) => count || name === filter?.name),
    filter: filter?.name ?? 'All',
    setFilter: (name: RowFilter) =>
      setFilter({
        name,
        ids: new Set(rows.filter(ROW_FILTERS[name]).map(({ id }) => id)),
      }),
    isTicked: (planned: PlannedRow) => isTicked(planned, ticks),
    factsOf: (planned: PlannedRow) => rowFacts(planned, customs),
    tick,
    setPlace: (planned: PlannedRow, to: ImportPlace | null) =>
      place([planned], () => to),
    loneGuessCount: loneGuesses.length,
    takeLoneGuesses: () => place(loneGuesses, ({ guesses }) => guesses[0]),
  };
}

export type ImportReview = ReturnType<typeof useImportReview>;
