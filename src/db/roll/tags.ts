import { withNames } from '@/rules/formFields';
import { nameKeyOf } from '@/rules/tags';
import type { Sql } from '../sql';

/** As they are called now, without those that have been deleted. */
export const rollTagNames = async (db: Sql) =>
  withNames(
    [],
    await db.column<string>(
      `SELECT coalesce(tags.name, roll_tags.name) FROM roll_tags
       LEFT JOIN tag_aliases ON tag_aliases.id = tagId
       LEFT JOIN tags ON tags.key = tagKey
       WHERE tagId IS NULL OR tags.key IS NOT NULL ORDER BY roll_tags.rowid`,
    ),
  );

/** A name that is a tag already is tied to it. */
export async function setRollTagNames(db: Sql, names: readonly string[]) {
  await db.run('DELETE FROM roll_tags');
  for (const name of names) {
    await db.run(
      'INSERT INTO roll_tags VALUES (?, (SELECT key FROM tags WHERE nameKey = ?))',
      [name, nameKeyOf(name, 'tag')],
    );
  }
}
