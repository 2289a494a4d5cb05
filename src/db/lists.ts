import type {
  ListedEntry,
  ListedPlace,
  ListedTip,
  ListToExport,
} from '@/types/lists';
import { groupedBy } from '@/utils/collections';
import { entriesInFull, placesWithTagNames } from './archive/archive';
import { dishesToOrder } from './places/placeHistory';
import { clause, LIST, listOf, type Sql } from './sql';
import { selectTips, tagsOfTips } from './tips';

const DISHES_NAMED = 3;

const WITH_PLACE = {
  places: 'CROSS JOIN places ON places.id = value',
  entries:
    'CROSS JOIN entries ON entries.id = value CROSS JOIN places ON places.id = placeId',
};

/** Those of a list that are at home, and those at a dropped pin, which may be someone else's. */
export async function privateAmong(db: Sql, { of, ids }: ListToExport) {
  const row = await db.get<{ home: string; dropped: string }>(
    `SELECT json_group_array(value) FILTER (WHERE places.isHome) AS home,
       json_group_array(value) FILTER (WHERE externalId IS NULL AND NOT places.isHome) AS dropped
     FROM json_each(?) ${WITH_PLACE[of]}`,
    [listOf(ids)],
  );
  const setOf = (json = '[]') => new Set<string>(JSON.parse(json));
  return { home: setOf(row?.home), dropped: setOf(row?.dropped) };
}

export async function listedPlaces(
  db: Sql,
  ids: readonly string[],
): Promise<ListedPlace[]> {
  const rows = await db.all<{ id: string; dishes: string }>(
    `SELECT id, ${dishesToOrder(DISHES_NAMED)} AS dishes FROM places WHERE id IN ${LIST} AND entryCount`,
    [listOf(ids)],
  );
  const dishes = new Map(
    rows.map(row => [row.id, JSON.parse(row.dishes) as { dishName: string }[]]),
  );
  return (await placesWithTagNames(db, ids)).map(place => ({
    ...place,
    kind: 'place',
    toOrder: dishes.get(place.id)?.map(dish => dish.dishName) ?? [],
  }));
}

export async function listedTips(
  db: Sql,
  ids: readonly string[],
): Promise<ListedTip[]> {
  const tags = groupedBy(await tagsOfTips(db, ids), tag => tag.tipId);
  return (await selectTips(db, clause(`id IN ${LIST}`, listOf(ids)))).map(
    tip => ({
      ...tip,
      kind: 'tip',
      tagNames: tags.get(tip.id)?.map(tag => tag.name) ?? [],
    }),
  );
}

export const listedEntries = async (
  db: Sql,
  ids: readonly string[],
): Promise<ListedEntry[]> =>
  (await entriesInFull(db, ids)).map(entry => ({
    ...entry,
    kind: 'entry',
    tagNames: entry.tags.map(tag => tag.name),
  }));
