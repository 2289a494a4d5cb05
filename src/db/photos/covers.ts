import type { Photo, Tag } from '@/types/journal';
import { LIST, listOf, type Sql } from '../sql';

const PHOTO = 'photos.id, width, height, fingerprint, localUri';
const WITH_FILE = 'LEFT JOIN photo_files ON photo_files.id = photos.id';

/** SQL for the `Photo` that a row of `photos` is, as JSON. */
export const PHOTO_JSON = `json_object('id', photos.id, 'width', width, 'height', height, 'fingerprint', fingerprint,
  'localUri', (SELECT localUri FROM photo_files WHERE id = photos.id))`;

export const photoFrom = (json: string | null): Photo | null =>
  json ? JSON.parse(json) : null;

/** Gives each row the photo that its `photoId` names. */
export async function withCovers<Row extends { photoId: string | null }>(
  db: Sql,
  rows: readonly Row[],
): Promise<(Row & { cover: Photo | null })[]> {
  const ids = rows.flatMap(row => row.photoId ?? []);
  const photos = ids.length
    ? await db.all<Photo>(
        `SELECT ${PHOTO} FROM photos ${WITH_FILE} WHERE photos.id IN ${LIST}`,
        [listOf(ids)],
      )
    : [];
  const byId = new Map(photos.map(photo => [photo.id, photo]));
  return rows.map(row => ({
    ...row,
    cover: byId.get(row.photoId ?? '') ?? null,
  }));
}

export const latestPhotosAt = (db: Sql, placeId: string, limit: number) =>
  db.all<Photo & { entryId: string; dishName: string }>(
    `SELECT ${PHOTO}, entryId, dishName
     FROM entries CROSS JOIN photos ON entryId = entries.id ${WITH_FILE}
     WHERE placeId = ? ORDER BY eatenAt DESC, position LIMIT ?`,
    [placeId, limit],
  );

/** How far back a tag's cover is looked for, so that a journal with no photos is not read whole. */
const LATEST_TAGGED = 60;

/** Gives each tag the photo of one of its best recent dishes, and another tag's only if it has no other. */
export async function tagsWithCovers<T extends Tag>(
  db: Sql,
  tags: readonly T[],
) {
  const choices = await db.column<string>(
    `SELECT (SELECT json_group_array(id) FROM (
       SELECT photos.id FROM (
         SELECT entryId, eatenAt FROM entry_tags WHERE tagKey = wanted.value ORDER BY eatenAt DESC LIMIT ?
       ) latest CROSS JOIN photos USING (entryId) CROSS JOIN entries ON entries.id = latest.entryId
       ORDER BY rating DESC, latest.eatenAt DESC, position LIMIT 6))
     FROM json_each(?) wanted ORDER BY wanted.key`,
    [LATEST_TAGGED, listOf(tags.map(tag => tag.key))],
  );
  const taken = new Set<string | null>();
  return withCovers(
    db,
    tags.map((tag, index) => {
      const ids: string[] = JSON.parse(choices[index] ?? '[]');
      const photoId = ids.find(id => !taken.has(id)) ?? ids[0] ?? null;
      taken.add(photoId);
      return { ...tag, photoId };
    }),
  );
}
