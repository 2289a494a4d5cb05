import { withGlances } from '@/db/places/placeHistory';
import {
  citiesMatching,
  listPlaceIds,
  listPlaces,
  placesMatching,
} from '@/db/places/placeLists';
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

async function cityRows(
  db: Sql,
  listing: PlaceListing,
  city: CityCount,
  share: number,
  limit: number,
): Promise<PlaceListRow[]> {
  const places = await listPlaces(
    db,
    { ...listing, city },
    Math.min(share, limit),
  );
  const isLocal = isInCity(city, listing.origin);
  return [
    { kind: 'city', city },
    ...(await withGlances(db, places)).map(place => ({
      kind: 'place' as const,
      place,
      isLocal,
    })),
    ...(share < city.count && share <= limit
      ? [{ kind: 'wholeCity' as const, city }]
      : []),
  ];
}

/** The first `limit` places of a list under their cities, and then its tips. */
export async function readPlaceList(
  db: Sql,
  listing: PlaceListing,
  limit: number,
) {
  const tipFilter = tipsMatching(listing);
  const [found, tipCount] = await Promise.all([
    listing.tipsOnly ? [] : citiesMatching(db, placesMatching(listing)),
    listing.shelf === 'wish' && !listing.city ? countTips(db, tipFilter) : 0,
  ]);
  const cities = orderCities(found, listing);

  let left = limit;
  const sections: Promise<PlaceListRow[]>[] = [];
  for (const city of cities) {
    const share = shareOf(city, cities, listing);
    if (left > 0) {
      sections.push(cityRows(db, listing, city, share, left));
    }
    left -= share;
  }
  const rows = (await Promise.all(sections)).flat();
  if (tipCount && left > 0) {
    const tips = await selectTips(db, tipFilter, left);
    rows.push(
      { kind: 'tips', count: tipCount },
      ...tips.map(tip => ({ kind: 'tip' as const, tip })),
    );
  }
  return {
    listing,
    rows,
    cities,
    tipCount,
    count: cities.reduce((sum, city) => sum + city.count, tipCount),
    hasMore: left < tipCount,
  };
}

/** The ids of every place and tip in a list. */
export const idsInList = async (
  db: Sql,
  listing: PlaceListing,
): Promise<string[]> => [
  ...(listing.tipsOnly ? [] : await listPlaceIds(db, listing)),
  ...(listing.shelf === 'wish' && !listing.city
    ? await tipIds(db, tipsMatching(listing))
    : []),
];
