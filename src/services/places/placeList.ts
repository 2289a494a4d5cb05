import { withGlances } from '@/db/places/placeHistory';
import {
  citiesIn,
  listPlaceIds,
  listPlaces,
  type Narrowed,
} from '@/db/places/placeLists';
import { fewWithWords } from '@/db/places/placeWords';
import type { Sql } from '@/db/sql';
import { countTips, selectTips, tipIds, tipsMatching } from '@/db/tips';
import { isInCity, orderCities } from '@/rules/places/cities';
import { isNarrowed } from '@/rules/places/listing';
import type { CityCount, PlaceListing, PlaceListRow } from '@/types/places';

const FIRST_FEW = 3;

/** What was asked for is listed whole. Otherwise each of several cities shows its first few. */
function shareOf(
  { count }: CityCount,
  cities: CityCount[],
  listing: PlaceListing,
) {
  const whole =
    listing.shelf === 'wish' || isNarrowed(listing) || cities.length === 1;
  return whole || count <= FIRST_FEW + 1 ? count : FIRST_FEW;
}

interface Section {
  city: CityCount;
  /** How many of its places to read. */
  count: number;
  leadsOn: boolean;
}

async function cityRows(
  db: Sql,
  listing: Narrowed<PlaceListing>,
  sections: Section[],
) {
  const lists = await Promise.all(
    sections.map(({ city, count }) =>
      listPlaces(db, { ...listing, city }, count),
    ),
  );
  const places = await withGlances(db, lists.flat());
  return sections.flatMap(({ city, leadsOn }, index): PlaceListRow[] => {
    const isLocal = isInCity(city, listing.origin);
    return [
      { kind: 'city', city },
      ...places
        .splice(0, lists[index]?.length)
        .map(place => ({ kind: 'place' as const, place, isLocal })),
      ...(leadsOn ? [{ kind: 'wholeCity' as const, city }] : []),
    ];
  });
}

async function findCities(db: Sql, listing: PlaceListing) {
  const few = listing.tipsOnly
    ? []
    : await fewWithWords(db, listing.text, {
        uneaten: listing.shelf === 'wish',
      });
  return {
    few,
    found: few?.length === 0 ? [] : await citiesIn(db, { ...listing, few }),
  };
}

const listsTips = ({ shelf, city }: PlaceListing) => shelf === 'wish' && !city;

/** The first `limit` places of a list under their cities, and then its tips. */
export async function readPlaceList(
  db: Sql,
  listing: PlaceListing,
  limit: number,
) {
  const [{ few, found }, tips] = await Promise.all([
    findCities(db, listing),
    listsTips(listing) ? selectTips(db, tipsMatching(listing), limit + 1) : [],
  ]);
  const cities = orderCities(found, listing);

  let left = limit;
  const sections: Section[] = [];
  for (const city of cities) {
    const share = shareOf(city, cities, listing);
    if (left > 0) {
      const leadsOn = share < city.count && share <= left;
      sections.push({ city, count: Math.min(share, left), leadsOn });
    }
    left -= share;
  }
  const rows = await cityRows(db, { ...listing, few }, sections);
  if (tips.length && left > 0) {
    rows.push(
      { kind: 'tips' },
      ...tips.slice(0, left).map(tip => ({ kind: 'tip' as const, tip })),
    );
  }
  return {
    listing,
    rows,
    cities,
    hasTips: tips.length > 0,
    placeCount: cities.reduce((sum, city) => sum + city.count, 0),
    hasMore: left < tips.length,
  };
}

/** It goes through every tip, so the rows do not wait for it. */
export const countTipsIn = (db: Sql, listing: PlaceListing) =>
  countTips(db, tipsMatching(listing));

/** The ids of every place and tip in a list. */
export const idsInList = async (
  db: Sql,
  listing: PlaceListing,
): Promise<string[]> => [
  ...(listing.tipsOnly ? [] : await listPlaceIds(db, listing)),
  ...(listsTips(listing) ? await tipIds(db, tipsMatching(listing)) : []),
];
