import type { PlaceDraft } from '@/types/drafts';
import { removeDraft } from '../editor/drafts';
import type { Sql } from '../sql';

/** Its id and its state among the entries' drafts. */
const PLACE = 'place';

export const putPlaceDraft = (db: Sql, draft: PlaceDraft, now: number) =>
  db.run(
    'INSERT OR REPLACE INTO drafts (id, state, savedAt, form) VALUES (?, ?, ?, ?)',
    [PLACE, PLACE, now, JSON.stringify(draft)],
  );

export const removePlaceDraft = (db: Sql) => removeDraft(db, PLACE);

/** The form that is opened on it stores it again. */
export async function takePlaceDraft(db: Sql): Promise<PlaceDraft | null> {
  const [draft = 'null'] = await db.column<string>(
    'DELETE FROM drafts WHERE id = ? RETURNING form',
    [PLACE],
  );
  return JSON.parse(draft);
}
