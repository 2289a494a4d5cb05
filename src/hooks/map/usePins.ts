import { useAtomValue } from 'jotai';
import { bestPinsIn, pinKinds } from '@/db/pins';
import { pinsInView } from '@/services/places/mapView';
import { pinFilterAtom } from '@/store/atoms/map';
import type { Bounds } from '@/types/geo';
import type { Viewport } from '@/types/pins';
import { useJournalQuery } from '../useQuery';

export const usePinGroups = (viewport: Viewport) =>
  useJournalQuery(pinsInView, useAtomValue(pinFilterAtom), viewport);

export const usePlacesIn = (bounds: Bounds, limit: number) =>
  useJournalQuery(bestPinsIn, useAtomValue(pinFilterAtom), bounds, limit);

export const usePinKinds = () => useJournalQuery(pinKinds).data;
