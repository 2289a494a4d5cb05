import { inOrderTaken } from '@/rules/roll/meals';
import type { PickFate, Roll, RollMeal } from '@/types/roll';
import { putDraft, selectDrafts } from './drafts';
import { LIST, listOf, runForRows, type Sql } from './sql';
import type { Writer } from './writer';

const selectMeals = (db: Sql, rest: string, ...params: string[]) =>
  selectDrafts<RollMeal>(db, `WHERE state = 'trip' ${rest}`, ...params);

export const rollMeals = async (db: Sql) =>
  inOrderTaken(await selectMeals(db, 'ORDER BY rowid'));

export const findMeal = async (db: Sql, id: string) =>
  (await selectMeals(db, 'AND id = ?', id))[0] ?? null;

export const putMeal = (writer: Writer, meal: RollMeal) =>
  putDraft(writer, meal, 'trip', writer.now);

export async function readRoll(db: Sql): Promise<Roll> {
  // Counted first, so that no meal is missed once nothing is waiting.
  const counts = await db.all<{ fate: PickFate; photos: number }>(
    'SELECT fate, count(*) AS photos FROM trip_picks GROUP BY fate',
  );
  return {
    tally: Object.fromEntries(counts.map(row => [row.fate, row.photos])),
    meals: await rollMeals(db),
  };
}

export const addPicks = (db: Sql, files: readonly string[]) =>
  runForRows(
    db,
    'INSERT OR IGNORE INTO trip_picks (file) VALUES ?',
    files.map(file => [file]),
  );

export const waitingPicks = (db: Sql) =>
  db.column<string>(
    "SELECT file FROM trip_picks WHERE fate = 'waiting' ORDER BY position",
  );

/** Gives those that were still waiting. */
export const settlePicks = (
  db: Sql,
  files: readonly string[],
  fate: PickFate,
) =>
  db.column<string>(
    `UPDATE trip_picks SET fate = ? WHERE file IN ${LIST} AND fate = 'waiting' RETURNING file`,
    [fate, listOf(files)],
  );

/** Does nothing while any photo is waiting. */
export const forgetPicks = (db: Sql) =>
  db.run(
    "DELETE FROM trip_picks WHERE 'waiting' NOT IN (SELECT fate FROM trip_picks)",
  );

export const draftFingerprints = (db: Sql) =>
  db.column<string | null>(
    "SELECT photo.value ->> 'fingerprint' FROM drafts, json_each(form, '$.photos') photo",
  );

export const journalHasPhoto = async (db: Sql, fingerprint: string) =>
  !!(await db.count('SELECT count(*) FROM photos WHERE fingerprint = ?', [
    fingerprint,
  ]));
