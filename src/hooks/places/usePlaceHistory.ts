import { useState } from 'react';
import {
  gatherDishes,
  usualBillAt,
  visitsTo,
  readPlaceWith,
} from '@/db/places/placeHistory';
import type { Sql } from '@/db/sql';
import { tagsOfPlace } from '@/db/tags';
import { ofJournal } from '@/services/queries/sharedQueries';
import { useQuery } from '../useQuery';

const FIRST_FEW = { again: 5, fine: 2, skip: 3, visits: 3 };

const readHistory = (db: Sql, placeId: string, limits: typeof FIRST_FEW) =>
  readPlaceWith(db, placeId, async id => {
    const [dishes, tags, visits, usualBill] = await Promise.all([
      gatherDishes(db, id, limits),
      tagsOfPlace(db, id),
      visitsTo(db, id, limits.visits),
      usualBillAt(db, id),
    ]);
    return { dishes, tags, visits, usualBill };
  });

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
