import { withFormDefaults } from '@/rules/forms/entryForm';
import type { DraftState, EntryForm } from '@/types/drafts';
import type { Sql } from './sql';

export async function selectDrafts<Form extends EntryForm = EntryForm>(
  db: Sql,
  rest: string,
  ...params: (string | number)[]
) {
  const forms = await db.column<string>(
    `SELECT form FROM drafts ${rest}`,
    params,
  );
  return forms.map(form => withFormDefaults(JSON.parse(form) as Form));
}

export const findDraft = async (db: Sql, id: string) =>
  (await selectDrafts(db, 'WHERE id = ?', id))[0] ?? null;

export const keptDrafts = (db: Sql) =>
  selectDrafts(db, "WHERE state = 'kept' ORDER BY savedAt DESC");

export const putDraft = (
  db: Sql,
  form: EntryForm,
  state: DraftState,
  now: number,
) =>
  db.run(
    `INSERT INTO drafts VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE
     SET state = excluded.state, savedAt = excluded.savedAt, form = excluded.form`,
    [form.id, state, now, JSON.stringify(form)],
  );

export const removeDraft = (db: Sql, id: string) =>
  db.run('DELETE FROM drafts WHERE id = ?', [id]);

/** Moves interrupted drafts to the Journal, and gives their ids. */
export const keepOpenDrafts = (db: Sql) =>
  db.column<string>(
    "UPDATE drafts SET state = 'kept' WHERE state = 'open' RETURNING id",
  );

export const DRAFT_PHOTO_IDS =
  "SELECT photo.value ->> 'id' FROM drafts, json_each(form, '$.photos') photo";

export const countDrafts = (db: Sql) => db.count('SELECT count(*) FROM drafts');
