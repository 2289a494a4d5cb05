import { dishesAt, dishNamesLike } from '@/db/editor/dishes';
import type { Sql } from '@/db/sql';
import { dishKey } from '@/rules/search/searchText';
import { uniqueBy } from '@/utils/collections';
import { completeDishName } from '../food/dishTable';

const LIMIT = 5;

/** Completions from what was eaten at this place, then elsewhere, then the dish table. */
export async function suggestDishNames(
  db: Sql,
  typed: string,
  placeId: string | null,
) {
  if (!typed.trim()) {
    return [];
  }
  const [here, ...others] = await Promise.all([
    dishesAt(db, placeId, typed, LIMIT),
    dishNamesLike(db, typed, LIMIT),
    completeDishName(typed, LIMIT),
  ]);
  return uniqueBy(
    [...here.map(dish => dish.dishName), ...others.flat()],
    dishKey,
  )
    .filter(name => name !== typed.trim())
    .slice(0, LIMIT);
}
