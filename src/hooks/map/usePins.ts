import { useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { latestPhotosAt } from '@/db/photos/covers';
import { onlyEntryAt } from '@/db/entries';
import { bestPinsIn, pinKinds } from '@/db/map/pins';
import { readPlaceWith } from '@/db/places/placeHistory';
import type { Sql } from '@/db/sql';
import { countMatches, pinsInView } from '@/services/places/mapView';
import { ofJournal, whenRead } from '@/services/queries/sharedQueries';
import { firstScreenDrawnAtom } from '@/store/atoms/launch';
import type { Bounds } from '@/types/geo';
import type { PinFilter, Viewport } from '@/types/pins';
import { useCore } from '../useCore';
import { useJournalQuery, useQuery } from '../useQuery';
import { useReadAhead } from '../useReadAhead';

const PHOTOS_SHOWN = 3;

const summarise = (db: Sql, placeId: string) =>
  readPlaceWith(db, placeId, async id => {
    const [photos, onlyEntry] = await Promise.all([
      latestPhotosAt(db, id, PHOTOS_SHOWN),
      onlyEntryAt(db, id),
    ]);
    return { photos, onlyEntry };
  });

export type PinSummary = NonNullable<Awaited<ReturnType<typeof summarise>>>;

/** Null when there is no such place. */
export function usePinSummary(placeId?: string) {
  const query = useQuery(placeId ? ofJournal(summarise, placeId) : null);
  return query.outdated ? undefined : query.data;
}

/** Gives a function that resolves when a pin's sheet can open whole. */
export function useReadPin() {
  const core = useCore();
  return (placeId: string) => whenRead(core, [ofJournal(summarise, placeId)]);
}

export const usePinKinds = () => useJournalQuery(pinKinds).data;

export function usePinGroups(filter: PinFilter, viewport: Viewport) {
  const query = useJournalQuery(pinsInView, filter, viewport);
  const setDrawn = useSetAtom(firstScreenDrawnAtom);
  const hasPins = !!query.data;
  useEffect(() => {
    if (hasPins) {
      requestIdleCallback(() => setDrawn(true));
    }
  }, [hasPins, setDrawn]);
  return query;
}

export const useMatches = (filter: PinFilter, viewport: Viewport) =>
  useJournalQuery(countMatches, filter, viewport);

interface Area {
  filter: PinFilter;
  bounds: Bounds;
}

const placesIn = ({ filter, bounds }: Area, limit: number) =>
  ofJournal(bestPinsIn, filter, bounds, limit);

export const usePlacesIn = (area: Area, limit: number) =>
  useQuery(placesIn(area, limit));

export const usePlacesInAhead = (area: Area | null, limit: number) =>
  useReadAhead(area && placesIn(area, limit));
