import { clockFace } from '@/rules/roll/grouping';
import type { PhotoOrigin } from '@/types/drafts';
import type { PickFate, PickTally } from '@/types/roll';
import { LIST, listOf, runForRows, type Sql } from '../sql';

export async function pickTally(db: Sql): Promise<PickTally> {
  const counts = await db.all<{ fate: PickFate; photos: number }>(
    'SELECT fate, count(*) AS photos FROM roll_picks GROUP BY fate',
  );
  return Object.fromEntries(counts.map(row => [row.fate, row.photos]));
}

export const addPicks = (db: Sql, files: readonly string[]) =>
  runForRows(
    db,
    'INSERT OR IGNORE INTO roll_picks (file) VALUES ?',
    files.map(file => [file]),
  );

export const picksWith = (db: Sql, fate: PickFate) =>
  db.column<string>(
    'SELECT file FROM roll_picks WHERE fate = ? ORDER BY takenAt NULLS LAST, position',
    [fate],
  );

/** Null unless it is still waiting. */
export const findWaitingPick = (db: Sql, file: string) =>
  db.get<{ broughtBack: number }>(
    "SELECT fingerprint IS NOT NULL AS broughtBack FROM roll_picks WHERE file = ? AND fate = 'waiting'",
    [file],
  );

/** Gives those whose fate was still `from`. */
export const settlePicks = (
  db: Sql,
  files: readonly string[],
  fate: PickFate,
  from: PickFate = 'waiting',
) =>
  db.column<string>(
    `UPDATE roll_picks SET fate = ? WHERE file IN ${LIST} AND fate = ? RETURNING file`,
    [fate, listOf(files), from],
  );

export const notePickTimes = (
  db: Sql,
  picks: readonly (PhotoOrigin & { file: string })[],
) =>
  runForRows(
    db,
    'UPDATE roll_picks SET takenAt = column2 FROM (VALUES ?) WHERE file = column1',
    picks.map(({ file, time }) => [file, time && clockFace(time)]),
  );

/** False when it was no longer waiting. */
export const setPickAside = async (
  db: Sql,
  file: string,
  fingerprint: string,
) =>
  !!(await db.get(
    `UPDATE roll_picks SET fate = 'aside', fingerprint = ?
     WHERE file = ? AND fate = 'waiting' RETURNING file`,
    [fingerprint, file],
  ));

/** Forgets what the report tells of. Does nothing while any photo is waiting. */
export const forgetPicks = (db: Sql) =>
  db.run(
    "DELETE FROM roll_picks WHERE fate <> 'aside' AND 'waiting' NOT IN (SELECT fate FROM roll_picks)",
  );

/** Of the photos in drafts, and those set aside. */
export const unsavedFingerprints = (db: Sql) =>
  db.column<string | null>(
    `SELECT photo.value ->> 'fingerprint' FROM drafts, json_each(form, '$.photos') photo
     UNION SELECT fingerprint FROM roll_picks WHERE fate = 'aside'`,
  );

export const journalHasPhoto = async (db: Sql, fingerprint: string) =>
  !!(await db.count('SELECT count(*) FROM photos WHERE fingerprint = ?', [
    fingerprint,
  ]));
