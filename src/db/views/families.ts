import { type FamilyFields, kindOfEntry } from '@/rules/families/kindOfEntry';
import { searchNamesOf } from '@/rules/families/searchNames';
import type { ClassKind, DishClass } from '@/types/families';
import { loadFamilyTable } from '../families/loadFamilyTable';
import { fieldSql } from '../recordColumns';
import { LIST, listOf, runForRows, type Sql } from '../sql';
import type { View } from './stale';
import { entryTotals } from './totals';

/** JSON that gives `[family, cuisine]` for the id of each live entry among `ids`, or null if none is. */
export async function kindsOfEntries(db: Sql, ids: Set<string>) {
  const [table, entries] = await Promise.all([
    loadFamilyTable(),
    db.all<FamilyFields & { ids: string }>(
      `SELECT json_group_array(id) AS ids, body ->> 'dishName' AS dishName,
         ${fieldSql('entry', 'family')} AS family, ${fieldSql('entry', 'photoFamily')} AS photoFamily
       FROM records WHERE id IN ${LIST} AND type = 'entry' AND NOT deleted GROUP BY 2, 3, 4`,
      [listOf(ids)],
    ),
  ]);
  const kinds = entries.flatMap(alike => {
    const { family, cuisine } = kindOfEntry(table, alike);
    return (JSON.parse(alike.ids) as string[]).map(id => [
      id,
      [family, cuisine],
    ]);
  });
  return kinds.length ? JSON.stringify(Object.fromEntries(kinds)) : null;
}

async function addClasses(
  db: Sql,
  kind: ClassKind,
  added: DishClass[],
  all: Map<string, DishClass>,
) {
  const links = added.flatMap(member =>
    [member.key, ...member.within].map(key => [kind, key, member.key] as const),
  );
  const named = [...new Set(links.flatMap(([, key]) => all.get(key) ?? []))];
  await runForRows(db, 'INSERT INTO class_members VALUES ?', links);
  await runForRows(
    db,
    'INSERT OR IGNORE INTO classes VALUES ?',
    named.map(({ key, name }) => [kind, key, name]),
  );
  await runForRows(
    db,
    'INSERT OR IGNORE INTO class_names VALUES ?',
    named.flatMap(one =>
      searchNamesOf(one).map(name => [
        name.phrase,
        kind,
        one.key,
        name.shortest,
      ]),
    ),
  );
}

async function dropClasses(db: Sql, kind: ClassKind, keys: string[]) {
  await db.run(
    `DELETE FROM class_members WHERE kind = ? AND memberKey IN ${LIST}`,
    [kind, listOf(keys)],
  );
  for (const table of ['classes', 'class_names']) {
    await db.run(
      `DELETE FROM ${table} WHERE (kind, key) NOT IN (SELECT kind, key FROM class_members)`,
    );
  }
}

/** The part of the family table that the journal uses, so that reading never has to load it. */
export const FAMILIES: View = {
  schema: [
    ...entryTotals('family_totals', 'family'),
    `CREATE TABLE classes (
      kind TEXT NOT NULL,
      key TEXT NOT NULL,
      name TEXT NOT NULL,
      PRIMARY KEY (kind, key)
    ) STRICT, WITHOUT ROWID`,
    // Each family or cuisine that has entries, under itself and under all that it is within.
    `CREATE TABLE class_members (
      kind TEXT NOT NULL,
      key TEXT NOT NULL,
      memberKey TEXT NOT NULL,
      PRIMARY KEY (kind, key, memberKey)
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX class_members_by_member ON class_members (memberKey)',
    `CREATE TABLE class_names (
      phrase TEXT NOT NULL,
      kind TEXT NOT NULL,
      key TEXT NOT NULL,
      shortest INTEGER NOT NULL,
      PRIMARY KEY (phrase, kind, key)
    ) STRICT, WITHOUT ROWID`,
  ],

  async refresh(db, { entryRows }) {
    const rows = [...entryRows.removed, ...entryRows.added];
    if (!rows.length) {
      return;
    }
    const { classes } = await loadFamilyTable();
    for (const kind of ['family', 'cuisine'] as const) {
      const keys = [...new Set(rows.map(row => row[kind] ?? ''))].filter(key =>
        classes[kind].has(key),
      );
      if (!keys.length) {
        continue;
      }
      const changes = await db.all<{ key: string; eaten: number }>(
        `SELECT value AS key, EXISTS (SELECT 1 FROM year_totals WHERE kind = ? AND key = value) AS eaten
         FROM json_each(?)
         WHERE eaten != EXISTS (SELECT 1 FROM class_members WHERE kind = ? AND memberKey = value)`,
        [kind, listOf(keys), kind],
      );
      const added = changes.flatMap(
        ({ key, eaten }) => (eaten && classes[kind].get(key)) || [],
      );
      const gone = changes.flatMap(({ key, eaten }) => (eaten ? [] : key));
      await addClasses(db, kind, added, classes[kind]);
      if (gone.length) {
        await dropClasses(db, kind, gone);
      }
    }
  },
};
