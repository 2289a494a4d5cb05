import { LIST, listOf, type Sql } from '../sql';

export const queuedTips = (db: Sql, ids: Iterable<string>) =>
  db.column<string>(
    `SELECT entityId FROM outbox WHERE entityId IN ${LIST} AND entityType = 'tip'`,
    [listOf(ids)],
  );

/** Those of these tips with a waiting meal that no entry was ever made of, and whether it is still unsent. */
export const tipsWithUnmadeMeals = (db: Sql, ids: Iterable<string>) =>
  db.all<{ id: string; isQueued: number }>(
    `SELECT ownerId AS id, max(EXISTS (SELECT 1 FROM outbox WHERE entityId = meal.id)) AS isQueued
     FROM records meal INDEXED BY records_by_owner
     WHERE ownerId IN ${LIST} AND ownerId IS NOT NULL AND type = 'waitingMeal' AND NOT deleted
       AND NOT EXISTS (SELECT 1 FROM records entry WHERE entry.id = meal.id AND entry.type = 'entry')
     GROUP BY ownerId`,
    [listOf(ids)],
  );

export const tipsWithUnsentTags = (db: Sql, ids: Iterable<string>) =>
  db.column<string>(
    `SELECT ownerId FROM records link INDEXED BY records_by_owner
     WHERE ownerId IN ${LIST} AND ownerId IS NOT NULL AND type = 'tipTag' AND NOT deleted
       AND EXISTS (SELECT 1 FROM outbox WHERE entityId = link.id)`,
    [listOf(ids)],
  );
