import { LIST, listOf, type Sql } from '../sql';

const linksOf = (entryId: string) => `
  records link INDEXED BY records_by_owner
  CROSS JOIN records tag ON tag.id = link.targetId AND tag.type = 'tag' AND NOT tag.deleted
  WHERE link.ownerId = ${entryId} AND link.type = 'entryTag' AND NOT link.deleted`;

const INSERT_ENTRIES = `
  INSERT INTO entries
  SELECT entry.id, places.id, entry.body ->> 'dishName',
    substr(entry.folded, 1, instr(entry.folded, char(10)) - 1),
    entry.body ->> 'rating', entry.body ->> 'eatenAt', entry.body ->> 'utcOffset',
    date((entry.body ->> 'eatenAt') / 1000 + (entry.body ->> 'utcOffset') * 60, 'unixepoch'),
    concat_ws(char(10), entry.folded, places.searchText,
      (SELECT group_concat(tag.folded, char(10)) FROM ${linksOf('entry.id')}))
  FROM records entry
  LEFT JOIN place_redirects redirect ON redirect.id = entry.ownerId
  CROSS JOIN places ON places.id = coalesce(redirect.targetId, entry.ownerId)
  WHERE entry.id IN ${LIST} AND entry.type = 'entry' AND NOT entry.deleted
  RETURNING placeId`;

const INSERT_TAGS = `
  INSERT INTO entry_tags
  SELECT DISTINCT entries.id, tag.targetId, rating, eatenAt
  FROM entries CROSS JOIN ${linksOf('entries.id')} AND entries.id IN ${LIST}`;

const INSERT_PHOTOS = `
  INSERT OR REPLACE INTO photos
  SELECT photo.id, entries.id, body ->> 'order', body ->> 'width', body ->> 'height',
    body ->> 'fingerprint'
  FROM entries CROSS JOIN records photo ON photo.ownerId = entries.id
  WHERE entries.id IN ${LIST} AND photo.type = 'photo' AND NOT photo.deleted`;

/** Rebuilds entries with their tags and photos. Gives the places that they left or joined. */
export async function refreshEntries(db: Sql, ids: Set<string>) {
  const list = [listOf(ids)];
  await db.run(`DELETE FROM entry_tags WHERE entryId IN ${LIST}`, list);
  await db.run(`DELETE FROM photos WHERE entryId IN ${LIST}`, list);
  const left = await db.column<string>(
    `DELETE FROM entries WHERE id IN ${LIST} RETURNING placeId`,
    list,
  );
  const joined = await db.column<string>(INSERT_ENTRIES, list);
  await db.run(INSERT_TAGS, list);
  await db.run(INSERT_PHOTOS, list);
  return [...left, ...joined];
}
