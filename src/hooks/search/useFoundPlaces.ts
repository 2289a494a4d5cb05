import { useState } from 'react';
import { ofJournal } from '@/services/queries/sharedQueries';
import {
  FIRST_PLACES,
  type JournalFinds,
} from '@/services/search/findInJournal';
import { findPlacesAndTips } from '@/services/search/findPlaces';
import { useQuery } from '../useQuery';

export type { JournalFinds };

/** The places and tips to show with a search's entries: the first few, or on request all. */
export function useFoundPlaces({
  places,
  entries,
  reading,
  search,
}: JournalFinds) {
  const [wantsAll, setWantsAll] = useState(false);
  const isCut = entries.length > 0 && places.length > FIRST_PLACES;
  const all = useQuery(
    isCut && wantsAll
      ? ofJournal(findPlacesAndTips, reading.text, search)
      : null,
  );
  return isCut && !wantsAll
    ? {
        places: places.slice(0, FIRST_PLACES),
        showMore: () => setWantsAll(true),
      }
    : { places: (!all.outdated && all.data) || places };
}
