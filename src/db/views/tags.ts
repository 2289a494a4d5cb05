import { groupedBy } from '@/utils/collections';
import { fieldColumns, fieldSql } from '../recordColumns';
import { LIST, listOf, type Sql } from '../sql';
import { addAll, type View } from './stale';

const FIELDS = fieldColumns('tag');
const LIVE_TAGS =
  "records WHERE type = 'tag' AND targetId IS NOT NULL AND NOT deleted";

const aliases = (db: Sql) =>
  db.all<{ id: string; tagKey: string }>('SELECT * FROM tag_aliases');

export const TAGS: View = {
  schema: [
    // Of the records that share a name, the lowest id is the key and gives the name and
    // colour. Links hold that key, so renaming a tag rewrites none of them.
    `CREATE TABLE tags (
      key TEXT PRIMARY KEY,
      nameKey TEXT NOT NULL UNIQUE,
      searchText TEXT NOT NULL,
      ${FIELDS.declarations}
    ) STRICT, WITHOUT ROWID`,

    // The tag that each live tag record shows as.
    `CREATE TABLE tag_aliases (
      id TEXT PRIMARY KEY,
      tagKey TEXT NOT NULL
    ) STRICT, WITHOUT ROWID`,
  ],

  async refresh(db, stale) {
    if (!stale.changed.tag.size) {
      return;
    }
    const before = await aliases(db);
    await db.run('DELETE FROM tags');
    await db.run('DELETE FROM tag_aliases');
    await db.run(
      `INSERT INTO tags
       SELECT min(id), targetId, folded, ${FIELDS.names.map(name => fieldSql('tag', name))}
       FROM ${LIVE_TAGS} GROUP BY targetId`,
    );
    await db.run(
      `INSERT INTO tag_aliases
       SELECT id, (SELECT key FROM tags WHERE nameKey = targetId) FROM ${LIVE_TAGS}`,
    );
    if (!stale.relinked.tag.size) {
      return;
    }
    const both = groupedBy(
      [...before, ...(await aliases(db))],
      alias => `${alias.id} ${alias.tagKey}`,
    );
    const moved = [...both.values()].flatMap(same =>
      same.length === 1 ? same.map(alias => alias.id) : [],
    );
    for (const owner of moved.length ? (['place', 'entry'] as const) : []) {
      addAll(
        stale.changed[owner],
        await db.column<string>(
          `SELECT ownerId FROM records
           WHERE type = ? AND targetId IN ${LIST} AND targetId IS NOT NULL AND NOT deleted`,
          [`${owner}Tag`, listOf(moved)],
        ),
      );
    }
  },
};
