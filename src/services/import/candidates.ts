import { allPlaceIds, placeIdsFrom } from '@/db/import/lookups';
import type { Sql } from '@/db/sql';
import { tipIds, withNameKeys } from '@/db/tips';
import { boundsAround } from '@/rules/geo';
import { NAMESAKE_METRES } from '@/rules/places/samePlace';
import { tipKey } from '@/rules/tips/tips';
import type { Point } from '@/types/geo';
import type { PlannedRow } from '@/types/imports';
import { inSteps, type Pace } from '@/utils/pace';

/** Looking around a point goes through every place at its latitude, so for more it is safer to read them all once. */
export const MOST_POINTS = 1000;

const around = (point: Point) => boundsAround(point, NAMESAKE_METRES);

/** The saved places that a venue may be. */
export const candidatesForVenue = (db: Sql, point: Point, externalId: string) =>
  placeIdsFrom(db, { areas: [around(point)], externalIds: [externalId] });

/** The saved places and tips that these rows may repeat: by position, or failing that by name. */
export async function candidatesForRows(
  db: Sql,
  rows: readonly PlannedRow[],
  pace: Pace,
) {
  const takesAll = rows.filter(({ row }) => row.point).length > MOST_POINTS;
  const places = new Set(takesAll ? await allPlaceIds(db) : []);
  const tips: string[] = [];
  const asked = new Set<string>();
  await inSteps(rows, pace, async step => {
    const nameKeys = step
      .flatMap(({ row }) => (row.point ? [] : tipKey(row.name ?? '')))
      .filter(key => !asked.has(key) && asked.add(key));
    if (nameKeys.length) {
      (await tipIds(db, withNameKeys(nameKeys))).forEach(id => tips.push(id));
    }
    if (!takesAll) {
      const ids = step.map(({ placeKey }) => placeKey);
      const areas = step.flatMap(({ row }) =>
        row.point ? around(row.point) : [],
      );
      (await placeIdsFrom(db, { ids, nameKeys, areas })).forEach(id =>
        places.add(id),
      );
    }
  });
  return { places: [...places].sort(), tips };
}
