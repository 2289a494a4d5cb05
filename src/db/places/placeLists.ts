import { type CityCell, citiesOf } from '@/rules/places/cities';
import { isNarrowed, orderInUse } from '@/rules/places/listing';
import { meanRating } from '@/rules/rating';
import { cuisinesOf } from '@/rules/venues/venueDetails';
import type { CityArea, PlaceListing, PlaceShelf } from '@/types/places';
import type { PinFilter } from '@/types/pins';
import { groupedBy } from '@/utils/collections';
import { allOf, type Clause, clause, containing, type Sql } from '../sql';
import { LATEST, STANDING, standingSql } from '../views/places';
import { DEGREE_UNITS } from '../views/placeSummaries';
import {
  COUNTS_AS_FAVOURITE,
  HAS_PIN,
  inBounds,
  nearestFirst,
  placeTagged,
  selectPlaces,
  withRowids,
} from './places';
import { withWords } from './placeWords';

export const BY_CITY = 'places INDEXED BY places_by_city';

/** A filter may bring what `fewWithWords` gave for its text, and then no other place is read. */
export type Narrowed<Filter> = Filter & { few?: number[] | null };

const sourceOf = ({ few }: Narrowed<PinFilter>) =>
  few ? 'places NOT INDEXED' : BY_CITY;

// Each shelf names its part of places_by_city, so that places to try never slow the list of those visited.
const STANDINGS: Record<PlaceShelf | 'pinned', number[]> = {
  been: [STANDING.been],
  wish: [STANDING.wish],
  pinned: [STANDING.wish, STANDING.been],
  favourite: Object.values(STANDING),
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
  few,
}: Narrowed<PinFilter>): Clause =>
  allOf([
    city && inCity(city),
    few && withRowids(few),
    clause(`${standingSql()} IN (${STANDINGS[shelf ?? 'pinned']})`),
    shelf === 'favourite' && COUNTS_AS_FAVOURITE,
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

export async function citiesMatching(db: Sql, where: Clause, source = BY_CITY) {
  return citiesOf(
    await db.all<CityCell>(
      `SELECT metro AS name, countryCode, count(*) AS count, max(${LATEST}) AS latest,
         avg(lat) AS lat, avg(lng) AS lng
       FROM ${source} WHERE ${where.sql}
       GROUP BY metro, countryCode, round(places.lat), round(places.lng)`,
      where.params,
    ),
  );
}

/** A query for the `CityCell`s of a filter, from the stored totals. Null when they do not cover it. */
export function storedCells(filter: PinFilter): Clause | null {
  if (isNarrowed(filter) || filter.shelf === 'favourite' || filter.city) {
    return null;
  }
  return clause(
    `SELECT cell ->> 0 AS name, cell ->> 1 AS countryCode, sum(count) AS count,
       total(latSum) / sum(count) / ${DEGREE_UNITS} AS lat, total(lngSum) / sum(count) / ${DEGREE_UNITS} AS lng,
       max((SELECT ${LATEST} FROM ${BY_CITY}
         WHERE ${standingSql()} = +standing AND metro IS cell ->> 0 AND places.countryCode IS cell ->> 1
           AND round(places.lat) = cell ->> 2 AND round(places.lng) = cell ->> 3 ORDER BY 1 DESC)) AS latest
     FROM city_totals WHERE standing IN (${STANDINGS[filter.shelf ?? 'pinned']}) GROUP BY cell ORDER BY 1, 2`,
  );
}

export async function citiesIn(db: Sql, filter: Narrowed<PinFilter>) {
  const stored = storedCells(filter);
  return stored
    ? citiesOf(await db.all<CityCell>(stored.sql))
    : citiesMatching(db, placesMatching(filter), sourceOf(filter));
}

export function listPlaces(
  db: Sql,
  listing: Narrowed<PlaceListing>,
  limit: number,
) {
  const [where, order] = [placesMatching(listing), sorting(listing)];
  const first = clause(
    `rowid IN (SELECT rowid FROM ${sourceOf(listing)} WHERE ${where.sql} ORDER BY ${order.sql} LIMIT ?)`,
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
