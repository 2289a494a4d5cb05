import { useAtomValue } from 'jotai';
import { IS_KEPT, searchPlaces } from '@/db/places/places';
import type { Sql } from '@/db/sql';
import { selectTips, tipsMatching } from '@/db/tips';
import { metresBetween } from '@/rules/geo';
import { ownCities } from '@/services/places/findCities';
import { ofCore } from '@/services/queries/sharedQueries';
import { venueSuggestions } from '@/services/places/suggestPlaces';
import { roughPositionAtom } from '@/store/atoms/location';
import { mapCentreAtom } from '@/store/atoms/map';
import type { Point } from '@/types/geo';
import { uniqueBy } from '@/utils/collections';
import { foldText } from '@/utils/fold';
import { useCitySearch } from '../places/useCitySearch';
import { useCuisines, useCuisinesAhead } from '../places/usePlaceList';
import { useCoreQuery, useJournalQuery } from '../useQuery';
import { useReadAhead } from '../useReadAhead';

const FEW = 3;
const SEVERAL = 5;

async function findOwn(db: Sql, text: string, near?: Point) {
  const [places, tips] = await Promise.all([
    text
      ? searchPlaces(db, { text, near, among: IS_KEPT, limit: SEVERAL })
      : [],
    text ? selectTips(db, tipsMatching({ text }), FEW) : [],
  ]);
  return { places, tips };
}

/** Both go through every place, and the search opens with them. */
export function useMapSearchAhead(): void {
  useReadAhead(ofCore(ownCities));
  useCuisinesAhead();
}

/** Everything that the text may mean. With no text, the user's own cities and cuisines. */
export function useMapSearch(text: string) {
  const near = useAtomValue(mapCentreAtom);
  const user = useAtomValue(roughPositionAtom);
  const own = useJournalQuery(findOwn, text, near ?? undefined);
  const venues = useCoreQuery(venueSuggestions, {
    near: text ? near : null,
    query: text,
  });
  const { cities, searching } = useCitySearch(text);
  const listed = venues.outdated ? [] : (venues.data ?? []);
  const limit = text ? FEW : SEVERAL;
  return {
    cities: cities.filter(city => !city.isMinor).slice(0, limit),
    towns: cities.filter(city => city.isMinor).slice(0, limit),
    cuisines: (useCuisines().data ?? [])
      .filter(({ name }) => ` ${foldText(name)}`.includes(` ${foldText(text)}`))
      .slice(0, limit),
    places: uniqueBy(
      [
        ...(own.data?.places ?? []),
        ...listed.flatMap(venue => venue.saved ?? []),
      ],
      place => place.id,
    ).slice(0, SEVERAL),
    tips: own.data?.tips ?? [],
    venues: listed
      .filter(venue => !venue.saved)
      .slice(0, 2 * SEVERAL)
      .map(venue => ({ ...venue, metres: user && metresBetween(user, venue) })),
    searching: searching || own.outdated || venues.outdated,
    failed: own.failed || venues.data === null,
    retry() {
      own.retry();
      venues.retry();
    },
  };
}
