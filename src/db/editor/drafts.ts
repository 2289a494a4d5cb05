import { nameKeysIn, withCurrentNames } from '@/rules/editor/draftTags';
import { withFormDefaults } from '@/rules/editor/entryForm';
import type { DraftState, EntryForm } from '@/types/drafts';
import { LIST, listOf, type Sql } from '../sql';
import { withCurrentPlaces } from './draftPlaces';

/** An edit of an entry that has since been deleted, as on another device. */
const ORPHANED =
  "EXISTS (SELECT 1 FROM records WHERE records.id = drafts.id AND type = 'entry' AND deleted)";

/** What each tag and person of a draft is called now; null once deleted. */
const TAG_FATES = `(SELECT json_group_object(known.key,
    (SELECT name FROM tag_aliases CROSS JOIN tags ON tags.key = tagKey WHERE tag_aliases.id = known.value))
  FROM json_each(drafts.tagIds) known)`;

export async function selectDrafts<Form extends EntryForm = EntryForm>(
  db: Sql,
  rest: string,
  ...params: (string | number)[]
) {
  const rows = await db.all<{ form: string; fates: string }>(
    `SELECT form, ${TAG_FATES} AS fates FROM drafts ${rest}`,
    params,
  );
  return rows.map(({ form, fates }) =>
    withCurrentNames(
      withFormDefaults(JSON.parse(form) as Form),
      new Map(Object.entries(JSON.parse(fates))),
    ),
  );
}

export const findDraft = async (db: Sql, id: string) =>
  (await selectDrafts(db, 'WHERE id = ?', id))[0] ?? null;

export const keptDrafts = async (db: Sql) =>
  withCurrentPlaces(
    db,
    await selectDrafts(
      db,
      `WHERE state = 'kept' AND NOT ${ORPHANED} ORDER BY savedAt DESC`,
    ),
  );

/** SQL for a draft's `tagIds`, given a list of name keys. */
export const TAG_IDS = `(SELECT json_group_object(nameKey, key) FROM tags WHERE nameKey IN ${LIST})`;

export const putDraft = (
  db: Sql,
  form: EntryForm,
  state: DraftState,
  now: number,
) =>
  db.run(
    `INSERT INTO drafts (id, state, savedAt, form, tagIds)
     VALUES (?, ?, ?, ?, ${TAG_IDS})
     ON CONFLICT DO UPDATE SET (state, savedAt, form, tagIds) =
       (excluded.state, excluded.savedAt, excluded.form, excluded.tagIds)`,
    [form.id, state, now, JSON.stringify(form), listOf(nameKeysIn(form))],
  );

export const removeDraft = (db: Sql, id: string) =>
  db.run('DELETE FROM drafts WHERE id = ?', [id]);

export const removeDrafts = (db: Sql, ids: readonly string[]) =>
  db.run(`DELETE FROM drafts WHERE id IN ${LIST}`, [listOf(ids)]);

export const removeOrphanedDrafts = (db: Sql) =>
  db.run(`DELETE FROM drafts WHERE ${ORPHANED}`);

/** The picked files that drafts have yet to take in. */
export const arrivingFiles = (db: Sql) =>
  db.column<string>(
    "SELECT file.value FROM drafts, json_each(form, '$.arriving.files') file",
  );

export const isCameraAwaited = async (db: Sql): Promise<boolean> =>
  (await db.count(
    `SELECT count(*) FROM drafts
     WHERE form ->> '$.arriving.source' = 'camera' AND form ->> '$.arriving.files' IS NULL`,
  )) > 0;

/** Moves interrupted drafts to the Journal, and gives their ids. */
export const keepOpenDrafts = (db: Sql) =>
  db.column<string>(
    "UPDATE drafts SET state = 'kept' WHERE state = 'open' RETURNING id",
  );

export const DRAFT_PHOTO_IDS =
  "SELECT photo.value ->> 'id' FROM drafts, json_each(form, '$.photos') photo";

export const countDrafts = (db: Sql) => db.count('SELECT count(*) FROM drafts');
