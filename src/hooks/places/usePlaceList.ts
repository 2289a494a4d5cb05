import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { listCuisines } from '@/db/places/placeLists';
import { listTitle } from '@/rules/places/listing';
import type { Core } from '@/services/core';
import {
  countTipsIn,
  idsInList,
  readPlaceList,
} from '@/services/places/placeList';
import { ofJournal } from '@/services/queries/sharedQueries';
import { roughPositionAtom } from '@/store/atoms/location';
import type { PlaceChoices, PlaceListing, PlaceListRow } from '@/types/places';
import {
  type CityFilter,
  cityMapReading,
  cityPinsReading,
} from '../map/cityMap';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { FIRST_PAGE, usePaging } from '../usePaging';
import { useJournalQuery, useQuery } from '../useQuery';
import { useReadAhead } from '../useReadAhead';

export const useCuisines = () => useJournalQuery(listCuisines);

export const useCuisinesAhead = () => useReadAhead(ofJournal(listCuisines));

const listReading = (listing: PlaceListing, limit = FIRST_PAGE) =>
  ofJournal(readPlaceList, listing, limit);

const idIn = (row: PlaceListRow) =>
  'place' in row ? row.place.id : 'tip' in row ? row.tip.id : [];

export const cityReadings = ({ store }: Core, choices: PlaceChoices) => [
  listReading({ ...choices, origin: store.get(roughPositionAtom) }),
  ...(choices.city ? [cityMapReading({ ...choices, city: choices.city })] : []),
];

export function useCityAhead(choices: PlaceListing & CityFilter) {
  const { data, outdated } = useQuery(
    useIsFocused() ? cityMapReading(choices) : null,
  );
  useReadAhead(data && !outdated ? cityPinsReading(choices, data) : null);
  useReadAhead(listReading(choices));
}

export type PlaceListData = Awaited<ReturnType<typeof readPlaceList>>;

/** How many tips a list has, or null until that is known. */
export function useTipCount(list?: PlaceListData): number | null {
  const { data, outdated } = useQuery(
    list?.hasTips ? ofJournal(countTipsIn, list.listing) : null,
  );
  return list?.hasTips === false ? 0 : outdated ? null : (data ?? null);
}

/** A list of places, a page at a time, with what can be done to the whole of it. */
export function usePlaceList(choices: PlaceChoices) {
  const { journal } = useCore();
  const { navigate } = useNavigation();
  const { attempt } = useFeedback();
  const listing = { ...choices, origin: useAtomValue(roughPositionAtom) };
  const { limit, showMore } = usePaging(JSON.stringify(choices));
  const query = useQuery(listReading(listing, limit));

  const withAllIds = (act: (ids: string[]) => void) =>
    attempt('The list could not be read.', async () =>
      act(await idsInList(journal, listing)),
    );

  const openExport = (ids: string[], startOf?: PlaceListing) =>
    navigate('ExportList', {
      title: listTitle(choices),
      of: 'places',
      ids,
      startOf,
    });

  return {
    query,
    withAllIds,
    loadMore: () => query.data?.hasMore && !query.outdated && showMore(),
    /** The whole list, or those of it that are chosen. */
    exportList: (chosen?: ReadonlySet<string>) =>
      chosen
        ? withAllIds(ids => openExport(ids.filter(id => chosen.has(id))))
        : openExport(query.data?.rows.flatMap(idIn) ?? [], query.data?.listing),
  };
}

export type PlaceListState = ReturnType<typeof usePlaceList>;
