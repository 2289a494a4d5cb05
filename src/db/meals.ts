import { MEAL_GAP } from '@/rules/meals/grouping';
import type { EntrySummary, Meal } from '@/types/journal';
import { groupedBy } from '@/utils/collections';
import { entrySummaries } from './entries';
import { allOf, type Clause, clause, type Sql } from './sql';

/** Holds for exactly one row of `entries`, here called `dish`, in each meal: its last. */
export const endsMeal = (dish: string): string => `NOT EXISTS (
  SELECT 1 FROM entries later INDEXED BY entries_by_place
  WHERE later.placeId = ${dish}.placeId
    AND later.eatenAt >= ${dish}.eatenAt AND later.eatenAt < ${dish}.eatenAt + ${MEAL_GAP}
    AND (later.eatenAt > ${dish}.eatenAt OR later.id > ${dish}.id))`;

/** When the meal of that row began. */
const startOfMeal = (dish: string) => `(
  SELECT starter.eatenAt FROM entries starter INDEXED BY entries_by_place
  WHERE starter.placeId = ${dish}.placeId AND starter.eatenAt <= ${dish}.eatenAt
    AND NOT EXISTS (
      SELECT 1 FROM entries earlier INDEXED BY entries_by_place
      WHERE earlier.placeId = starter.placeId
        AND earlier.eatenAt < starter.eatenAt AND earlier.eatenAt > starter.eatenAt - ${MEAL_GAP})
  ORDER BY starter.eatenAt DESC LIMIT 1)`;

const asServed = (a: EntrySummary, b: EntrySummary) =>
  a.eatenAt - b.eatenAt || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);

/** The meals, latest first, whose last dishes `rest` picks from `entries last`. */
async function selectMeals(db: Sql, rest: Clause): Promise<Meal[]> {
  const rows = await db.all<{ mealId: string; id: string }>(
    `SELECT meal.id AS mealId, entries.id FROM (
       SELECT last.id, last.placeId, last.eatenAt, ${startOfMeal('last')} AS startedAt
       FROM entries last WHERE ${endsMeal('last')} AND ${rest.sql}
     ) meal
     CROSS JOIN entries INDEXED BY entries_by_place ON entries.placeId = meal.placeId
       AND entries.eatenAt BETWEEN meal.startedAt AND meal.eatenAt
     ORDER BY meal.eatenAt DESC, meal.id DESC`,
    rest.params,
  );
  const mealIds = new Map(rows.map(row => [row.id, row.mealId]));
  const dishes = await entrySummaries(db, [...mealIds.keys()]);
  return [...groupedBy(dishes, dish => mealIds.get(dish.id) ?? dish.id)].map(
    ([id, group]) => ({
      id,
      endedAt: group.find(dish => dish.id === id)?.eatenAt ?? 0,
      dishes: group.sort(asServed) as Meal['dishes'],
    }),
  );
}

/** A page of whole meals, latest first. Nothing later than `before` is read. */
export function mealPage(
  db: Sql,
  limit: number,
  before?: Pick<Meal, 'id' | 'endedAt'>,
) {
  const where = allOf([
    before &&
      clause('(last.eatenAt, last.id) < (?, ?)', before.endedAt, before.id),
  ]);
  return selectMeals(
    db,
    clause(
      `${where.sql} ORDER BY last.eatenAt DESC, last.id DESC LIMIT ?`,
      ...where.params,
      limit,
    ),
  );
}

/** The meal that a dish eaten at that place and instant is, or would be, part of. */
export async function mealAt(
  db: Sql,
  placeId: string,
  instant: number,
): Promise<Meal | null> {
  const [meal] = await selectMeals(
    db,
    clause(
      'last.placeId = ? AND last.eatenAt > ? ORDER BY last.eatenAt LIMIT 1',
      placeId,
      instant - MEAL_GAP,
    ),
  );
  return meal && meal.dishes[0].eatenAt < instant + MEAL_GAP ? meal : null;
}

/** The ids of a place's dishes within a meal's gap of that instant, latest first. */
export const dishesAround = (
  db: Sql,
  placeId: string,
  instant: number,
  limit: number,
) =>
  db.column<string>(
    `SELECT id FROM entries INDEXED BY entries_by_place
     WHERE placeId = ? AND eatenAt > ? AND eatenAt < ? ORDER BY eatenAt DESC LIMIT ?`,
    [placeId, instant - MEAL_GAP, instant + MEAL_GAP, limit],
  );
