import { meanRating } from '@/rules/rating';
import { watchPlaceOf } from '@/rules/watch/watchList';
import type { Point } from '@/types/geo';
import type { WatchPlace } from '@/types/watch';
import { nearestFirst } from './places/places';
import { listOf, type Sql } from './sql';
import { ON_WATCH } from './views/places';

/** Where the latest meal was or, with no meals, the newest place. */
export const latestWhereabouts = (db: Sql): Promise<Point | null> =>
  db.get<Point>(
    'SELECT lat, lng FROM places ORDER BY lastEatenAt DESC, createdAt DESC LIMIT 1',
  );

export function nearestFavouriteIds(db: Sql, centre: Point, limit: number) {
  const order = nearestFirst(centre);
  return db.column<string>(
    `SELECT id FROM places INDEXED BY watch_places WHERE ${ON_WATCH} ORDER BY ${order.sql}, id LIMIT ?`,
    [...order.params, limit],
  );
}

interface Row extends Point {
  name: string;
  ratingSum: number;
  entryCount: number;
  bestDish: string | null;
}

/** In the order of `ids`. */
export async function watchPlaces(
  db: Sql,
  ids: string[],
): Promise<WatchPlace[]> {
  const rows = await db.all<Row>(
    `SELECT name, lat, lng, ratingSum, entryCount, (
       SELECT dishName FROM entries WHERE placeId = places.id
       ORDER BY rating DESC, eatenAt DESC LIMIT 1
     ) AS bestDish
     FROM json_each(?) wanted CROSS JOIN places ON places.id = wanted.value
     ORDER BY wanted.key`,
    [listOf(ids)],
  );
  return rows.map(row =>
    watchPlaceOf(
      { ...row, meanRating: meanRating(row.ratingSum, row.entryCount) },
      row.bestDish,
    ),
  );
}
