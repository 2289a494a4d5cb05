import type { Spot, Town } from '@/types/venues';
import type { Sql } from '../sql';
import { refreshViews } from '../views/refresh';
import { createStaleSet } from '../views/stale';
import type { Writer } from '../writer';

export type PlaceSpot = Required<Spot> & { id: string; townBasis: string };

/** Places whose town was not worked out from this edition of the gazetteer, with neighbours together. */
export const placesWithoutTown = (db: Sql, edition: string) =>
  db.all<PlaceSpot>(
    `SELECT id, lat, lng, address, externalId, townBasis FROM places
     WHERE townEdition < ? OR townEdition > ?
     ORDER BY round(lat), round(lng), round(lat, 1), lng`,
    [edition, edition],
  );

/** It writes no record, so nothing syncs. A place that has moved meanwhile is left for next time. */
export async function keepTowns(
  writer: Writer,
  edition: string,
  found: (PlaceSpot & { town: Town | null })[],
): Promise<void> {
  const stale = createStaleSet();
  for (const { id, town, townBasis } of found) {
    await writer.run(
      'UPDATE places SET foundTown = ?, townEdition = ? WHERE id = ? AND townBasis = ?',
      [town && JSON.stringify(town), edition, id, townBasis],
    );
    stale.changed.place.add(id);
  }
  await refreshViews(writer, stale, writer.now);
}
