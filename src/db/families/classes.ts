import type { ClassKind, ClassName } from '@/types/families';
import { type Clause, clause, type Sql } from '../sql';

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
