import { PLACE_DRAFT } from '@/constants/drafts';
import { tagKey } from '@/rules/tags';
import type { PlaceDraft } from '@/types/drafts';
import { removeDraft, TAG_IDS } from '../editor/drafts';
import { listOf, type Sql } from '../sql';
import { findPlace } from './places';

export function putPlaceDraft(db: Sql, draft: PlaceDraft, now: number) {
  const { tagNames, original } = draft.values;
  const nameKeys = tagNames.concat(original?.tagNames ?? []).map(tagKey);
  return db.run(
    `INSERT OR REPLACE INTO drafts (id, state, savedAt, form, tagIds) VALUES (?, ?, ?, ?, ${TAG_IDS})`,
    [PLACE_DRAFT, PLACE_DRAFT, now, JSON.stringify(draft), listOf(nameKeys)],
  );
}

export const removePlaceDraft = (db: Sql) => removeDraft(db, PLACE_DRAFT);

/** The draft, aimed at its place as that now shows. One whose place has been erased is removed. */
export async function resumePlaceDraft(db: Sql): Promise<PlaceDraft | null> {
  const [json = 'null'] = await db.column<string>(
    "SELECT json_set(form, '$.tagIds', json(tagIds)) AS draft FROM drafts WHERE id = ?",
    [PLACE_DRAFT],
  );
  const draft = JSON.parse(json) as PlaceDraft | null;
  if (!draft || !('placeId' in draft.target)) {
    return draft;
  }
  const place = await findPlace(db, draft.target.placeId);
  if (!place) {
    await removePlaceDraft(db);
  }
  return place && { ...draft, target: { ...draft.target, placeId: place.id } };
}
