import type { ReplacedNotes } from '@/types/sync';
import { runForRows, type Sql } from './sql';

export const keepReplacedNotes = (db: Sql, all: readonly ReplacedNotes[]) =>
  runForRows(
    db,
    'INSERT OR REPLACE INTO replaced_notes VALUES ?',
    all.map(({ entryId, notes, replacedAt }) => [entryId, notes, replacedAt]),
  );

/** Newest first, leaving out any that the entry has again. */
export const replacedNotesOf = (db: Sql, entryId: string) =>
  db.all<ReplacedNotes>(
    `SELECT entryId, notes, replacedAt FROM replaced_notes
     CROSS JOIN records ON id = entryId AND type = 'entry'
     WHERE entryId = ? AND notes <> body ->> 'notes' ORDER BY replaced_notes.rowid DESC`,
    [entryId],
  );

export const dropReplacedNotes = (db: Sql, { entryId, notes }: ReplacedNotes) =>
  db.run('DELETE FROM replaced_notes WHERE entryId = ? AND notes = ?', [
    entryId,
    notes,
  ]);
