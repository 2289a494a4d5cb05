import type { Person, Tag, TagKind, TagUsage } from '@/types/journal';
import { groupedBy } from '@/utils/collections';
import { HAS_PIN } from './places/places';
import { LIST, listOf, type Sql } from './sql';

const totalOf = (column: 'entryCount' | 'ratingSum') =>
  `(SELECT coalesce(sum(${column}), 0) FROM year_totals WHERE kind = 'tag' AND key = tags.key) AS ${column}`;

/** Every tag, most used first. */
export const listTags = (db: Sql): Promise<TagUsage[]> =>
  db.all(
    `SELECT key, name, color, ${totalOf('entryCount')}, ${totalOf('ratingSum')},
       (SELECT count(*) FROM place_tags link CROSS JOIN places ON places.id = placeId
        WHERE link.tagKey = key AND own = 1 AND (${HAS_PIN.sql}))
       + (SELECT count(DISTINCT tipId) FROM tag_aliases alias CROSS JOIN tip_tags ON tagId = alias.id
          WHERE alias.tagKey = key) AS placeCount
     FROM tags WHERE kind = 'tag'
     ORDER BY 4 DESC, searchText`,
  );

/** Most used first. It counts no places, so it is quick however many there are. */
export const listOfKind = (db: Sql, kind: TagKind): Promise<Person[]> =>
  db.all(
    `SELECT key, name, color, ${totalOf('entryCount')}
     FROM tags WHERE kind = ?
     ORDER BY 4 DESC, searchText`,
    [kind],
  );

export const listPeople = (db: Sql) => listOfKind(db, 'person');

/** Gives a look-up of each of these entries' tags and companions. */
export async function tagsOfEntries(db: Sql, entryIds: readonly string[]) {
  const rows = groupedBy(
    await db.all<Tag & { entryId: string; kind: TagKind }>(
      `SELECT entryId, kind, tags.key, name, color FROM entry_tags CROSS JOIN tags ON tags.key = tagKey
       WHERE entryId IN ${LIST} AND kind IN ('tag', 'person') ORDER BY searchText`,
      [listOf(entryIds)],
    ),
    row => row.entryId,
  );
  return (entryId: string) => {
    const own = { tags: [] as Tag[], people: [] as Tag[] };
    for (const { kind, key, name, color } of rows.get(entryId) ?? []) {
      own[kind === 'person' ? 'people' : 'tags'].push({ key, name, color });
    }
    return own;
  };
}

/** The tags put on the place itself, rather than on its entries. */
export const tagsOfPlace = (db: Sql, placeId: string): Promise<Tag[]> =>
  db.all(
    `SELECT key, name, color FROM place_tags CROSS JOIN tags ON key = tagKey
     WHERE placeId = ? AND own ORDER BY searchText`,
    [placeId],
  );

/** Counts records, so it includes those of the transaction under way. */
export const countTagRecords = (db: Sql): Promise<number> =>
  db.count(
    "SELECT count(*) FROM records WHERE type = 'tag' AND targetId IS NOT NULL",
  );

/** The name key that the records of this tag share, in a list that is empty when the tag is gone. */
export const nameKeyOfTag = (db: Sql, key: string) =>
  db.column<string>(
    'SELECT nameKey FROM tag_aliases CROSS JOIN tags ON key = tagKey WHERE id = ?',
    [key],
  );

/** The tags that these keys now stand for, leaving out those that are gone. */
export const currentTagKeys = (db: Sql, keys: readonly string[]) =>
  db.column<string>(
    `SELECT DISTINCT tagKey FROM json_each(?) wanted
     CROSS JOIN tag_aliases ON tag_aliases.id = wanted.value`,
    [listOf(keys)],
  );

/** The tag or person that each live tag record shows as. */
export const namesOfTagRecords = (db: Sql) =>
  db.all<{ id: string; nameKey: string; name: string }>(
    'SELECT id, nameKey, name FROM tag_aliases CROSS JOIN tags ON key = tagKey',
  );

/** Those of the tags that no entry takes from its place. */
export const onEntriesAlone = async (db: Sql, keys: readonly string[]) =>
  keys.length
    ? db.column<string>(
        `SELECT value FROM json_each(?) WHERE NOT EXISTS (
           SELECT 1 FROM place_tags CROSS JOIN places ON places.id = placeId
           WHERE tagKey = value AND own = 1 AND entryCount)`,
        [listOf(keys)],
      )
    : [];

/** What has a tag although no list counts it: entries in Recently deleted, and places off the map. */
export async function hiddenUsesOfTag(db: Sql, key: string) {
  return {
    deletedEntries: await db.count(
      `SELECT count(DISTINCT entry.id) FROM records entry INDEXED BY records_by_deletion
       CROSS JOIN records link INDEXED BY records_by_owner
         ON link.ownerId = entry.id AND link.type = 'entryTag' AND NOT link.deleted
       CROSS JOIN tag_aliases ON tag_aliases.id = link.targetId
       WHERE entry.deletedAt IS NOT NULL AND entry.type = 'entry' AND entry.ownerId IS NOT NULL
         AND tagKey = ?`,
      [key],
    ),
    placesOffTheMap: await db.count(
      `SELECT count(*) FROM place_tags CROSS JOIN places ON id = placeId
       WHERE tagKey = ? AND own = 1 AND NOT (${HAS_PIN.sql})`,
      [key],
    ),
  };
}

/** The tags put on these entries or places themselves, with how many have each. */
export const tagsAmong = (db: Sql, type: string, ids: readonly string[]) =>
  db.all<Tag & { count: number }>(
    `SELECT key, name, color, count(DISTINCT link.ownerId) AS count
     FROM records link INDEXED BY records_by_owner
     CROSS JOIN tag_aliases ON tag_aliases.id = link.targetId CROSS JOIN tags ON key = tagKey
     WHERE link.ownerId IN ${LIST} AND link.ownerId IS NOT NULL AND link.type IN ${LIST}
       AND NOT link.deleted AND kind = 'tag'
     GROUP BY key ORDER BY count DESC, searchText`,
    [
      listOf(ids),
      listOf(type === 'place' ? ['placeTag', 'tipTag'] : [`${type}Tag`]),
    ],
  );

/** The key of the tag that each live tag record shows as. */
export async function tagRecordKeys(db: Sql): Promise<Map<string, string>> {
  const rows = await db.all<{ id: string; tagKey: string }>(
    'SELECT id, tagKey FROM tag_aliases',
  );
  return new Map(rows.map(row => [row.id, row.tagKey]));
}
