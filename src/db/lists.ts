import type {
  ListedEntry,
  ListedPlace,
  ListedTip,
  ListToExport,
} from '@/types/lists';
import { groupedBy } from '@/utils/collections';
import { entriesInFull, placesWithTagNames } from './archive/archive';
import { dishesToOrder } from './places/placeHistory';
import { HAS_PIN } from './places/places';
import { clause, LIST, listOf, type Sql } from './sql';
import { selectTips, tagsOfTips } from './tips';

const DISHES_NAMED = 3;

const PLACE_ID = {
  places: 'value',
  entries: '(SELECT placeId FROM entries WHERE entries.id = value)',
};

/** Those of a list that are at home, and those at a dropped pin, which may be someone else's. */
export async function privateAmong(db: Sql, { of, ids }: ListToExport) {
  const row = await db.get<{ home: string; dropped: string }>(
    `SELECT json_group_array(key) FILTER (WHERE isHome) AS home, json_group_array(key) FILTER (WHERE NOT isHome) AS dropped
     FROM json_each(?) CROSS JOIN places INDEXED BY private_places ON places.id = ${PLACE_ID[of]}
     WHERE isHome OR externalId IS NULL`,
    [listOf(ids)],
  );
  const setOf = (json = '[]') =>
    new Set((JSON.parse(json) as number[]).map(index => ids[index] ?? ''));
  return { home: setOf(row?.home), dropped: setOf(row?.dropped) };
}

export async function listedPlaces(
  db: Sql,
  ids: readonly string[],
): Promise<ListedPlace[]> {
  const [rows, places] = await Promise.all([
    db.all<{ id: string; dishes: string }>(
      `SELECT id, ${dishesToOrder(DISHES_NAMED)} AS dishes FROM places WHERE id IN ${LIST} AND entryCount`,
      [listOf(ids)],
    ),
    placesWithTagNames(db, ids),
  ]);
  const dishes = new Map(
    rows.map(row => [row.id, JSON.parse(row.dishes) as { dishName: string }[]]),
  );
  return places.map(place => ({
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

/** Those of these entries, places and tips that a list can still show. */
export const stillListed = (db: Sql, ids: Iterable<string>) =>
  db.column<string>(
    `SELECT value FROM json_each(?) wanted
     WHERE EXISTS (SELECT 1 FROM entries WHERE entries.id = value)
       OR EXISTS (SELECT 1 FROM places WHERE places.id = value AND (${HAS_PIN.sql}))
       OR EXISTS (SELECT 1 FROM tips WHERE tips.id = value)`,
    [listOf(ids)],
  );
