import { FIRST_EDIT_STAMP } from '@/rules/records/stamps';
import type { Tag } from '@/types/journal';
import type { PlaceFilter } from '@/types/places';
import type { Tip } from '@/types/tips';
import { foldedWords } from '@/utils/fold';
import { MEAL_COUNT } from './import/waitingMeals';
import {
  allOf,
  type Clause,
  clause,
  containing,
  LIST,
  listOf,
  type Sql,
} from './sql';
import { TIP_COLUMNS } from './views/tips';

const TAGGED = `tags JOIN tag_aliases ON tagKey = key JOIN tip_tags ON tagId = tag_aliases.id`;

/** A tip has no cuisine, so none matches a filter by one. */
export const tipsMatching = ({
  text,
  tagKeys = [],
  cuisine,
}: Partial<PlaceFilter> & { text: string }): Clause =>
  allOf([
    !!cuisine && clause('FALSE'),
    ...tagKeys.map(key =>
      clause(`id IN (SELECT tipId FROM ${TAGGED} WHERE key = ?)`, key),
    ),
    ...foldedWords(text).map(word => {
      const own = containing('tips.searchText', word);
      const tag = containing('tags.searchText', word);
      return clause(
        `${own.sql} OR id IN (SELECT tipId FROM ${TAGGED} WHERE ${tag.sql})`,
        ...own.params,
        ...tag.params,
      );
    }),
  ]);

const NEWEST = 'createdAt DESC, nameKey';

export async function selectTips(
  db: Sql,
  where: Clause,
  limit = -1,
): Promise<Tip[]> {
  const rows = await db.all<Tip>(
    `SELECT id, ${TIP_COLUMNS.names}, ${MEAL_COUNT} AS mealCount
     FROM tips WHERE ${where.sql} ORDER BY ${NEWEST} LIMIT ?`,
    [...where.params, limit],
  );
  return rows.map(TIP_COLUMNS.fromRow);
}

export const countTips = (db: Sql, where: Clause) =>
  db.count(`SELECT count(*) FROM tips WHERE ${where.sql}`, where.params);

export const tipIds = (db: Sql, where: Clause) =>
  db.column<string>(
    `SELECT id FROM tips WHERE ${where.sql} ORDER BY ${NEWEST}`,
    where.params,
  );

export const findTip = async (db: Sql, id: string): Promise<Tip | null> =>
  (await selectTips(db, clause('id = ?', id)))[0] ?? null;

export const withNameKeys = (nameKeys: readonly string[]) =>
  clause(`nameKey IN ${LIST}`, listOf(nameKeys));

export const tipsWithKeys = (db: Sql, nameKeys: readonly string[]) =>
  selectTips(db, withNameKeys(nameKeys));

export const tagsOfTips = (db: Sql, ids: readonly string[]) =>
  db.all<Tag & { tipId: string }>(
    `SELECT DISTINCT tipId, key, name, color FROM ${TAGGED} WHERE tipId IN ${LIST} ORDER BY searchText`,
    [listOf(ids)],
  );

const RESTORABLE = `SELECT id, deletedAt, body ->> 'name' AS name, body ->> 'town' AS town, body ->> 'link' AS link
  FROM records INDEXED BY records_by_deletion
  WHERE deletedAt IS NOT NULL AND type = 'tip' AND body ->> 'name' IS NOT NULL AND body ->> 'placeId' IS NULL`;

type RemovedTip = Pick<Tip, 'id' | 'name' | 'town' | 'link'> & {
  deletedAt: number;
};

export const restorableTips = (db: Sql) => db.all<RemovedTip>(RESTORABLE);

/** Those that a person removed, latest first. One that an import's Undo took comes back with that import. */
export const deletedTips = (db: Sql, limit: number) =>
  db.all<RemovedTip>(
    `${RESTORABLE} AND updatedAt >= ${FIRST_EDIT_STAMP} ORDER BY deletedAt DESC LIMIT ?`,
    [limit],
  );
