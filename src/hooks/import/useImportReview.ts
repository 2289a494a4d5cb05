import { useMemo, useState } from 'react';
import { STAND_IN_DISH } from '@/constants/imports';
import {
  countOutcomes,
  isImportable,
  isTickedAtFirst,
  ROW_FILTERS,
  type RowFilter,
} from '@/rules/import/review';
import { localDay, mealTimeAt } from '@/rules/mealTime';
import type { PlannedRow } from '@/types/imports';
import { singleLine } from '@/utils/text';
import { useCore } from '../useCore';

/** What the user changes in a plan before importing it. */
export function useImportReview(plan: PlannedRow[]) {
  const { clock } = useCore().device;
  const [rows, setRows] = useState(plan);
  const [ticked, setTicked] = useState(
    () => new Set(plan.filter(isTickedAtFirst).map(row => row.key)),
  );
  const [wanted, setFilter] = useState<RowFilter>('All');
  const [dish, setDish] = useState('');
  const [day, setDay] = useState(() =>
    localDay(mealTimeAt(clock.now(), clock.utcOffsetAt)),
  );

  const groups = useMemo(
    () =>
      Object.entries(ROW_FILTERS)
        .map(([name, test]) => ({
          name: name as RowFilter,
          rows: rows.filter(test),
        }))
        .filter(group => group.rows.length),
    [rows],
  );
  const group = groups.find(({ name }) => name === wanted);

  const choice = useMemo(() => {
    const chosen = rows.filter(row => ticked.has(row.key));
    const rated = chosen.filter(({ row }) => row.rating);
    return {
      chosen,
      counts: countOutcomes(chosen),
      withoutDish: rated.filter(({ row }) => !row.dish).length,
      withoutDate: rated.filter(({ row }) => !row.time).length,
    };
  }, [rows, ticked]);

  function tick(some: PlannedRow[], on: boolean) {
    const next = new Set(ticked);
    some
      .filter(isImportable)
      .forEach(({ key }) => (on ? next.add(key) : next.delete(key)));
    setTicked(next);
  }

  const rejectMatch = ({ placeKey }: PlannedRow) =>
    setRows(
      rows.map(row =>
        row.placeKey === placeKey && isImportable(row)
          ? { ...row, place: null, outcome: 'needs-pin' }
          : row,
      ),
    );

  return {
    ...choice,
    groups,
    filter: group?.name ?? 'All',
    shown: group?.rows ?? rows,
    setFilter,
    isTicked: (row: PlannedRow) => ticked.has(row.key),
    tick,
    rejectMatch,
    dish,
    setDish,
    setDay,
    standIns: { dish: singleLine(dish) || STAND_IN_DISH, day },
  };
}

export type ImportReview = ReturnType<typeof useImportReview>;
