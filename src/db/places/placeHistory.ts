import { GOOD_MEAN, verdictOn } from '@/rules/places/verdicts';
import { currencyDecimals } from '@/rules/price';
import { meanRating } from '@/rules/rating';
import type { Place } from '@/types/journal';
import type {
  GatheredDish,
  PlaceGlance,
  Verdict,
  Visit,
  VisitDish,
} from '@/types/places';
import { groupedBy } from '@/utils/collections';
import { PHOTO_JSON, photoFrom } from '../photos/covers';
import { LIST, listOf, type Sql } from '../sql';
import { findPlace } from './places';

const BILLS_AVERAGED = 20;

const AT_PLACE = 'entries INDEXED BY entries_by_place';
const WITH_RECORD =
  "CROSS JOIN records ON records.id = entries.id AND records.type = 'entry'";

/** The dishes of a place by verdict, with repeats gathered: the best first, but the worst first of those to skip. */
export async function gatherDishes(
  db: Sql,
  placeId: string,
  limits: Record<Verdict, number>,
) {
  const totals = await db.all<{
    latest: number;
    timesHad: number;
    ratingSum: number;
  }>(
    `SELECT rowid AS latest, max(eatenAt) AS eatenAt, count(*) AS timesHad, sum(rating) AS ratingSum
     FROM ${AT_PLACE} WHERE placeId = ? GROUP BY dishKey
     ORDER BY avg(rating) DESC, timesHad DESC, eatenAt DESC`,
    [placeId],
  );
  const all = groupedBy(
    totals.map(dish => ({
      ...dish,
      mean: meanRating(dish.ratingSum, dish.timesHad) ?? 0,
    })),
    dish => verdictOn(dish.mean),
  );
  all.get('skip')?.sort((a, b) => a.mean - b.mean);
  const shown = [...all].flatMap(([verdict, dishes]) =>
    dishes.slice(0, limits[verdict]),
  );
  const rows = shown.length
    ? await db.all<Omit<GatheredDish, 'cover'> & { cover: string | null }>(
        `SELECT entries.id, dishName, coalesce(body ->> 'notes', '') AS notes,
         value ->> 'timesHad' AS timesHad, value ->> 'mean' AS mean,
         (SELECT ${PHOTO_JSON} FROM entries same INDEXED BY entries_by_place
          CROSS JOIN photos ON entryId = same.id
          WHERE same.placeId = entries.placeId AND same.dishKey = entries.dishKey
          ORDER BY same.eatenAt DESC, position LIMIT 1) AS cover
       FROM json_each(?) shown CROSS JOIN entries ON entries.rowid = value ->> 'latest'
       ${WITH_RECORD} ORDER BY shown.key`,
        [JSON.stringify(shown)],
      )
    : [];
  const dishes = rows.map(row => ({ ...row, cover: photoFrom(row.cover) }));
  const section = (verdict: Verdict) => ({
    count: all.get(verdict)?.length ?? 0,
    dishes: dishes.filter(dish => verdictOn(dish.mean) === verdict),
  });
  return {
    again: section('again'),
    fine: section('fine'),
    skip: section('skip'),
  };
}

/** The latest visits, each with its dishes in the order eaten. */
export async function visitsTo(
  db: Sql,
  placeId: string,
  limit: number,
): Promise<Visit[]> {
  const rows = await db.all<VisitDish & { day: string }>(
    `SELECT entries.id, day, dishName, rating, priceAmount, currency
     FROM ${AT_PLACE} WHERE placeId = ? AND day IN (
       SELECT DISTINCT day FROM ${AT_PLACE} WHERE placeId = ? ORDER BY eatenAt DESC LIMIT ?)
     ORDER BY day DESC, eatenAt, loggedAt`,
    [placeId, placeId, limit],
  );
  return [...groupedBy(rows, row => row.day)].map(([day, dishes]) => ({
    day,
    dishes,
  }));
}

/** Up to `limit` dishes to order again at `places.id`, as a JSON list, by the rule of `verdictOn`. */
export const dishesToOrder = (limit: number) => `(
  SELECT json_group_array(json_object('dishName', dishName, 'rating', rating)) FROM (
    SELECT dishName, max(rating) AS rating FROM ${AT_PLACE} WHERE placeId = places.id GROUP BY dishKey
    HAVING 20 * sum(entries.rating) >= ${20 * GOOD_MEAN - 1} * count(*)
    ORDER BY avg(entries.rating) DESC, count(*) DESC, avg(eatenAt) DESC LIMIT ${limit}))`;

/** Gives a function that adds what rows and cards say of these places. The cover is that of the best dish with a photo. */
async function readGlances(db: Sql, ids: readonly string[]) {
  const rows = ids.length
    ? await db.all<{
        id: string;
        toOrder: string;
        lastDay: string | null;
        cover: string | null;
      }>(
        `SELECT id, ${dishesToOrder(1)} AS toOrder,
           (SELECT day FROM ${AT_PLACE} WHERE placeId = places.id ORDER BY eatenAt DESC LIMIT 1) AS lastDay,
           (SELECT ${PHOTO_JSON} FROM entries CROSS JOIN photos ON entryId = entries.id
            WHERE placeId = places.id ORDER BY rating DESC, eatenAt DESC, position LIMIT 1) AS cover
         FROM (SELECT value AS id FROM json_each(?)) places`,
        [listOf(ids)],
      )
    : [];
  const byId = new Map(rows.map(row => [row.id, row]));
  return (place: Place): PlaceGlance => {
    const {
      toOrder = '[]',
      lastDay = null,
      cover = null,
    } = byId.get(place.id) ?? {};
    return {
      ...place,
      toOrder: JSON.parse(toOrder)[0] ?? null,
      lastDay,
      cover: photoFrom(cover),
    };
  };
}

export async function withGlances(db: Sql, places: readonly Place[]) {
  const visited = places.flatMap(place => (place.entryCount ? place.id : []));
  return places.map(await readGlances(db, visited));
}

/** A place, or the one that it was merged into, with whatever `more` reads of it, all asked for at once. */
export async function readPlaceWith<More extends object>(
  db: Sql,
  id: string,
  more: (id: string) => Promise<More>,
): Promise<(More & { place: PlaceGlance }) | null> {
  const [place, withGlance, rest] = await Promise.all([
    findPlace(db, id),
    readGlances(db, [id]),
    more(id),
  ]);
  if (place && place.id !== id) {
    return readPlaceWith(db, place.id, more);
  }
  return place && { ...rest, place: withGlance(place) };
}

export const entryIdsAt = (db: Sql, placeIds: readonly string[]) =>
  db.column<string>(`SELECT id FROM entries WHERE placeId IN ${LIST}`, [
    listOf(placeIds),
  ]);

/** The mean bill of the latest visits whose dishes were all priced, in the currency used most. */
export async function usualBillAt(db: Sql, placeId: string) {
  const bills = (await visitsTo(db, placeId, BILLS_AVERAGED)).flatMap(
    ({ dishes }) => {
      const [currency, ...others] = new Set(
        dishes.filter(dish => dish.priceAmount).map(dish => dish.currency),
      );
      const amount = dishes.reduce(
        (sum, dish) => sum + (dish.priceAmount ?? NaN),
        0,
      );
      return amount && currency !== undefined && !others.length
        ? { amount, currency }
        : [];
    },
  );
  const [usual] = [...groupedBy(bills, bill => bill.currency)].sort(
    (a, b) => b[1].length - a[1].length,
  );
  if (!usual) {
    return null;
  }
  const [currency, same] = usual;
  const mean = same.reduce((sum, bill) => sum + bill.amount, 0) / same.length;
  return { currency, amount: Number(mean.toFixed(currencyDecimals(currency))) };
}
