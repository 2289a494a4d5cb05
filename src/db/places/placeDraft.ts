import { tagKey } from '@/rules/tags';
import type { PlaceDraft } from '@/types/drafts';
import { removeDraft, TAG_IDS } from '../editor/drafts';
import { listOf, type Sql } from '../sql';

/** Its id and its state among the entries' drafts. */
const PLACE = 'place';

export function putPlaceDraft(db: Sql, draft: PlaceDraft, now: number) {
  const { tagNames, original } = draft.values;
  const nameKeys = tagNames.concat(original?.tagNames ?? []).map(tagKey);
  return db.run(
    `INSERT OR REPLACE INTO drafts (id, state, savedAt, form, tagIds) VALUES (?, ?, ?, ?, ${TAG_IDS})`,
    [PLACE, PLACE, now, JSON.stringify(draft), listOf(nameKeys)],
  );
}

export const removePlaceDraft = (db: Sql) => removeDraft(db, PLACE);

/** The form that is opened on it stores it again. */
export async function takePlaceDraft(db: Sql): Promise<PlaceDraft | null> {
  const [draft = 'null'] = await db.column<string>(
    "DELETE FROM drafts WHERE id = ? RETURNING json_set(form, '$.tagIds', json(tagIds)) AS draft",
    [PLACE],
  );
  return JSON.parse(draft);
}
