import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { pinCorners } from '@/db/map/pins';
import { listCuisines } from '@/db/places/placeLists';
import { listTitle } from '@/rules/places/listing';
import type { Core } from '@/services/core';
import { idsInList, readPlaceList } from '@/services/places/placeList';
import { ofJournal } from '@/services/queries/sharedQueries';
import { roughPositionAtom } from '@/store/atoms/location';
import type { PlaceChoices, PlaceListing } from '@/types/places';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { FIRST_PAGE, usePaging } from '../usePaging';
import { useJournalQuery, useQuery } from '../useQuery';
import { useReadAhead } from '../useReadAhead';

export const useCuisines = () => useJournalQuery(listCuisines);

export const useCuisinesAhead = () => useReadAhead(ofJournal(listCuisines));

const listReading = (listing: PlaceListing, limit = FIRST_PAGE) =>
  ofJournal(readPlaceList, listing, limit);

export const cityReadings = ({ store }: Core, choices: PlaceChoices) => [
  listReading({ ...choices, origin: store.get(roughPositionAtom) }),
  ...(choices.city ? [ofJournal(pinCorners, choices)] : []),
];

/** A list of places, a page at a time, with what can be done to the whole of it. */
export function usePlaceList(choices: PlaceChoices) {
  const { journal } = useCore();
  const navigation = useNavigation();
  const { attempt } = useFeedback();
  const listing = { ...choices, origin: useAtomValue(roughPositionAtom) };
  const { limit, showMore } = usePaging(JSON.stringify(choices));
  const query = useQuery(listReading(listing, limit));

  const withAllIds = (act: (ids: string[]) => void) =>
    attempt('The list could not be read.', async () =>
      act(await idsInList(journal, listing)),
    );

  return {
    query,
    withAllIds,
    loadMore: () => query.data?.hasMore && !query.outdated && showMore(),
    /** The whole list, or those of it that are chosen. */
    exportList: (chosen?: ReadonlySet<string>) =>
      withAllIds(ids =>
        navigation.navigate('ExportList', {
          title: listTitle(choices),
          of: 'places',
          ids: chosen ? ids.filter(id => chosen.has(id)) : ids,
        }),
      ),
  };
}

export type PlaceListState = ReturnType<typeof usePlaceList>;
