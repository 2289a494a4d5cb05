import type { ClassKind, ClassName } from '@/types/families';
import type { FoundClass } from '@/types/search';
import { type Clause, clause, listOf, type Sql } from '../sql';

/** The entries of a family or cuisine, and of all those within it. */
export const inClass = (
  kind: ClassKind,
  key: string,
  table: 'entries' | 'entry_facts' = 'entries',
): Clause =>
  clause(
    `${table}.${kind} IN (SELECT ? UNION SELECT memberKey FROM class_members WHERE kind = '${kind}' AND key = ?)`,
    key,
    key,
  );

/** A family that the table lacks goes by the name that one of its entries gives it. */
export const familyNameOf = (key: string): string => `coalesce(
  (SELECT name FROM classes WHERE kind = 'family' AND classes.key = ${key}),
  (SELECT coalesce(nullif(body ->> 'family', ''), named.dishName) FROM entries named
   CROSS JOIN records ON records.id = named.id AND records.type = 'entry'
   WHERE named.family = ${key} ORDER BY named.rating DESC, named.eatenAt DESC))`;

/** Null when the journal has no such dish. */
export const findFamily = (db: Sql, key: string) =>
  db.get<ClassName>(
    `SELECT key, ${familyNameOf('wanted.key')} AS name FROM (SELECT ? AS key) wanted WHERE name IS NOT NULL`,
    [key],
  );

/** The groups that a family is within. */
export const groupsOf = (db: Sql, key: string) =>
  db.all<ClassName>(
    `SELECT key, name FROM class_members JOIN classes USING (kind, key)
     WHERE kind = 'family' AND memberKey = ? AND key != memberKey ORDER BY name`,
    [key],
  );

/** The groups that hold more than one of the journal's families, most eaten first. */
export const listGroups = (db: Sql) =>
  db.all<ClassName>(
    `SELECT key, name FROM classes JOIN class_members USING (kind, key)
     JOIN family_totals ON family = memberKey WHERE kind = 'family'
     GROUP BY key HAVING count(*) > 1 ORDER BY sum(entryCount) DESC, name`,
  );

export interface ClassHit extends FoundClass {
  /** The index of the phrase that names it. */
  asked: number;
  /** The name that matched, in full. */
  phrase: string;
}

/** The journal's families and cuisines that have a name, in any script, starting with one of the phrases. */
export async function classesNamed(
  db: Sql,
  phrases: string[],
): Promise<ClassHit[]> {
  const rows = await db.all<Omit<ClassHit, 'members'> & { members: string }>(
    `SELECT asked.key AS asked, phrase, classes.kind, classes.key, name,
       (SELECT json_group_array(memberKey) FROM class_members
        WHERE kind = classes.kind AND class_members.key = classes.key) AS members
     FROM json_each(?) asked
     CROSS JOIN class_names known ON phrase BETWEEN asked.value AND asked.value || char(1114111)
       AND length(asked.value) >= shortest
     CROSS JOIN classes ON classes.kind = known.kind AND classes.key = known.key`,
    [listOf(phrases)],
  );
  return rows.map(row => ({
    ...row,
    members: JSON.parse(row.members) as string[],
  }));
}
