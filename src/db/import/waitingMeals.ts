import type { AnyRecord } from '@/types/records';
import { forReading } from '../records';
import { LIST, listOf, type Sql } from '../sql';

const waitingOn = (
  tipId: string,
) => `FROM records meal INDEXED BY records_by_owner
  WHERE meal.ownerId = ${tipId} AND meal.type = 'waitingMeal' AND NOT meal.deleted
    AND NOT EXISTS (SELECT 1 FROM entries WHERE entries.id = meal.id)`;

export async function waitingMeals(db: Sql, tipId: string, limit = -1) {
  const bodies = await db.column<string>(
    `SELECT body ${waitingOn('?')} ORDER BY rowid LIMIT ?`,
    [tipId, limit],
  );
  return bodies.map(body =>
    forReading<'waitingMeal'>(JSON.parse(body) as AnyRecord),
  );
}

/** How many meals wait on a row of `tips`. */
export const MEAL_COUNT = `(SELECT count(*) ${waitingOn('tips.id')})`;

export const tipsWithMeals = (db: Sql, ids: Iterable<string>) =>
  db.column<string>(
    `SELECT id FROM tips WHERE id IN ${LIST} AND ${MEAL_COUNT}`,
    [listOf(ids)],
  );

/** The meals of tips that have been erased. */
export const strandedMeals = (db: Sql) =>
  db.all<Pick<AnyRecord, 'type' | 'id' | 'updatedAt'>>(
    `SELECT meal.type, meal.id, meal.updatedAt FROM records meal
     CROSS JOIN records tip ON tip.id = meal.ownerId AND tip.type = 'tip'
     WHERE meal.type = 'waitingMeal' AND meal.targetId IS NOT NULL AND NOT meal.deleted
       AND tip.deleted AND tip.deletedAt IS NULL`,
  );
