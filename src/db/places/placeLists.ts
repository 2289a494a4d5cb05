import { type CityCell, citiesOf } from '@/rules/places/cities';
import { orderInUse } from '@/rules/places/listing';
import { meanRating } from '@/rules/rating';
import { cuisinesOf } from '@/rules/venues/venueDetails';
import type { CityArea, PlaceListing, PlaceShelf } from '@/types/places';
import type { PinFilter } from '@/types/pins';
import { groupedBy } from '@/utils/collections';
import {
  COUNTS_AS_FAVOURITE,
  HAS_PIN,
  inBounds,
  IS_WISH,
  nearestFirst,
  placeTagged,
  selectPlaces,
  withWords,
} from './places';
import { allOf, type Clause, clause, containing, type Sql } from '../sql';

export const BY_CITY = 'places INDEXED BY places_by_city';
const LATEST = 'coalesce(lastEatenAt, createdAt)';

// Each shelf names its half of places_by_city, so that places to try never slow the other lists.
const VISITED = '(entryCount > 0)';
const EITHER = clause(`${VISITED} IN (0, 1)`);

const SHELVES: Record<PlaceShelf, Clause> = {
  been: clause(`${VISITED} = 1`),
  wish: clause(`${VISITED} = 0 AND (${IS_WISH.sql}) IS TRUE`),
  favourite: allOf([EITHER, COUNTS_AS_FAVOURITE]),
};

const inCity = ({ name, countryCode, bounds }: CityArea) =>
  allOf([
    clause('metro IS ? AND countryCode IS ?', name, countryCode),
    inBounds(bounds),
  ]);

/** The one reading of a filter, for the lists and the maps alike. */
export const placesMatching = ({
  shelf,
  city,
  cuisine,
  text = '',
  tagKeys,
}: PinFilter): Clause =>
  allOf([
    city && inCity(city),
    shelf ? SHELVES[shelf] : HAS_PIN,
    !!cuisine && containing("', ' || places.cuisine || ','", `, ${cuisine},`),
    withWords(text),
    placeTagged(tagKeys),
  ]);

function sorting(listing: PlaceListing): Clause {
  const order = orderInUse(listing);
  if (order === 'distance' && listing.origin) {
    return nearestFirst(listing.origin);
  }
  const best =
    order === 'rating'
      ? 'closed, 1.0 * ratingSum / entryCount DESC, entryCount DESC, '
      : '';
  return clause(`${best}${LATEST} DESC, rowid`);
}

export async function citiesMatching(db: Sql, where: Clause) {
  return citiesOf(
    await db.all<CityCell>(
      `SELECT metro AS name, countryCode, count(*) AS count, max(${LATEST}) AS latest,
         avg(lat) AS lat, avg(lng) AS lng
       FROM ${BY_CITY} WHERE ${where.sql}
       GROUP BY metro, countryCode, round(places.lat), round(places.lng)`,
      where.params,
    ),
  );
}

export function listPlaces(db: Sql, listing: PlaceListing, limit: number) {
  const [where, order] = [placesMatching(listing), sorting(listing)];
  const first = clause(
    `rowid IN (SELECT rowid FROM ${BY_CITY} WHERE ${where.sql} ORDER BY ${order.sql} LIMIT ?)`,
    ...where.params,
    ...order.params,
    limit,
  );
  return selectPlaces(db, first, order);
}

/** City by city. They come as one value, since rows are slow to hand over by the thousand. */
export async function listPlaceIds(
  db: Sql,
  listing: PlaceListing,
): Promise<string[]> {
  const [where, order] = [placesMatching(listing), sorting(listing)];
  const [ids = '[]'] = await db.column<string>(
    `SELECT json_group_array(id) FROM (
       SELECT id FROM ${BY_CITY} WHERE ${where.sql} ORDER BY metro NULLS LAST, countryCode, ${order.sql})`,
    [...where.params, ...order.params],
  );
  return JSON.parse(ids);
}

/** The cuisines of the user's places, commonest first. */
export async function listCuisines(db: Sql) {
  const rows = await db.all<{
    cuisine: string;
    places: number;
    entries: number;
    ratingSum: number;
  }>(
    `SELECT cuisine, count(*) AS places, sum(entryCount) AS entries, sum(ratingSum) AS ratingSum
     FROM places INDEXED BY places_by_cuisine WHERE cuisine IS NOT NULL AND (${HAS_PIN.sql}) GROUP BY cuisine`,
  );
  const each = rows.flatMap(row =>
    cuisinesOf(row).map(name => ({ ...row, name })),
  );
  return [...groupedBy(each, row => row.name)]
    .map(([name, group]) => {
      const sum = (field: 'places' | 'entries' | 'ratingSum') =>
        group.reduce((total, row) => total + row[field], 0);
      return {
        name,
        placeCount: sum('places'),
        entryCount: sum('entries'),
        mean: meanRating(sum('ratingSum'), sum('entries')),
      };
    })
    .sort((a, b) => b.placeCount - a.placeCount);
}
