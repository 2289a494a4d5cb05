import { dishesAt, dishNamesLike } from '@/db/dishes';
import type { Sql } from '@/db/sql';
import { dishKey } from '@/rules/searchText';
import { uniqueBy } from '@/utils/collections';
import { completeDishName } from '../food/dishTable';

const LIMIT = 5;

/** Completions from what was eaten at this place, then elsewhere, then the dish table. */
export async function suggestDishNames(
  db: Sql,
  typed: string,
  placeId: string | null,
) {
  const here = (await dishesAt(db, placeId, typed, LIMIT)).map(
    dish => dish.dishName,
  );
  const others = typed.trim()
    ? await Promise.all([
        dishNamesLike(db, typed, LIMIT),
        completeDishName(typed, LIMIT),
      ])
    : [];
  return uniqueBy([...here, ...others.flat()], dishKey)
    .filter(name => name !== typed.trim())
    .slice(0, LIMIT);
}
