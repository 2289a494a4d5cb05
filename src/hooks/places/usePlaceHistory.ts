import { useState } from 'react';
import {
  gatherDishes,
  usualBillAt,
  visitsTo,
  withGlances,
} from '@/db/places/placeHistory';
import { findPlace } from '@/db/places/places';
import type { Sql } from '@/db/sql';
import { tagsOfPlace } from '@/db/tags';
import { ofJournal } from '@/services/queries/sharedQueries';
import { useQuery } from '../useQuery';

const FIRST_FEW = { again: 5, fine: 2, skip: 3, visits: 3 };

async function readHistory(db: Sql, placeId: string, limits: typeof FIRST_FEW) {
  const found = await findPlace(db, placeId);
  if (!found) {
    return null;
  }
  const [[place], tags, dishes, visits, usualBill] = await Promise.all([
    withGlances(db, [found]),
    tagsOfPlace(db, found.id),
    gatherDishes(db, found.id, limits),
    visitsTo(db, found.id, limits.visits),
    usualBillAt(db, found.id),
  ]);
  return place ? { place, tags, dishes, visits, usualBill } : null;
}

export type PlaceHistory = NonNullable<Awaited<ReturnType<typeof readHistory>>>;

export const historyReading = (placeId: string, limits = FIRST_FEW) =>
  ofJournal(readHistory, placeId, limits);

/** All that a place's screen shows. Its data is null when there is no such place. */
export function usePlaceHistory(placeId: string) {
  const [limits, setLimits] = useState(FIRST_FEW);
  return {
    query: useQuery(historyReading(placeId, limits)),
    showMore: (part: keyof typeof limits) =>
      setLimits({ ...limits, [part]: limits[part] + 12 }),
  };
}
