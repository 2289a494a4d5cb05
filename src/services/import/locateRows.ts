import { placesNamed, placesWithIds } from '@/db/import/lookups';
import { earlierPlaceIds } from '@/db/import/imports';
import type { Sql } from '@/db/sql';
import { mealTimeOf } from '@/rules/import/dates';
import { createPlaceIndex } from '@/rules/import/placeIndex';
import { pinChoice, savedChoice } from '@/rules/placeIdentity';
import { hasPin } from '@/rules/venues/savedVenues';
import type { ImportRow, KeyedRow, PlacedRow } from '@/types/imports';
import type { PlaceChoice } from '@/types/journal';
import { groupedBy, uniqueBy } from '@/utils/collections';
import { foldText } from '@/utils/fold';
import { mapPaced, type Pace, stretch } from '@/utils/pace';
import type { Core } from '../core';
import { placeFromChoice } from '../places/ensurePlace';
import { createVenueMatcher } from './matchVenue';

const UNNAMED = 'Saved pin';

/** The place that a choice makes, filled out with what the row knows. */
export async function placeForRow(
  core: Core,
  row: ImportRow,
  choice: PlaceChoice,
): Promise<PlacedRow['place']> {
  const named = { ...choice, name: choice.name.trim() || (row.name ?? '') };
  const place = await placeFromChoice(core, named, UNNAMED);
  const saved = row.time && mealTimeOf(row.time, core.device.clock.utcOffsetAt);
  return {
    ...place,
    address: place.address ?? row.address,
    category: place.category ?? row.category,
    city: place.city ?? row.city,
    createdAt: saved?.eatenAt ?? place.createdAt,
  };
}

async function earlierChoices(db: Sql, rows: readonly KeyedRow[]) {
  const earlier = await earlierPlaceIds(
    db,
    rows.map(row => row.placeKey),
  );
  const places = await placesWithIds(
    db,
    earlier.map(row => row.placeId),
  );
  const byId = new Map(places.map(place => [place.id, savedChoice(place)]));
  return new Map(earlier.map(row => [row.placeKey, byId.get(row.placeId)]));
}

const districtOf = ({ row: { point, city } }: KeyedRow) =>
  point ? `${Math.round(point.lat)} ${Math.round(point.lng)}` : city;

/**
 * Rows with a position go first, since the others may be the same places.
 * Both go district by district, so that each one's cities and venues are read once.
 */
function inSearchOrder(rows: readonly KeyedRow[]): KeyedRow[] {
  const grouped = [...groupedBy(rows, districtOf).values()].flat();
  return [
    ...grouped.filter(({ row }) => row.point),
    ...grouped.filter(({ row }) => !row.point),
  ];
}

/** The place for each `placeKey` that has one: saved already, in the file, or a clear match. */
export async function locateRows(
  core: Core,
  rows: readonly KeyedRow[],
  town: string | undefined,
  pace: Pace,
) {
  const nameOf = ({ row }: KeyedRow) => foldText(row.name ?? '');
  const distinct = inSearchOrder(uniqueBy(rows, row => row.placeKey));
  const earlier = await earlierChoices(core.journal, distinct);
  const saved = await placesNamed(core.journal, new Set(distinct.map(nameOf)));
  const pinned = groupedBy(saved.filter(hasPin).map(savedChoice), choice =>
    foldText(choice.name),
  );
  const index = createPlaceIndex();
  await mapPaced(saved, stretch(pace, 0, 0.05), place =>
    index.add(savedChoice(place)),
  );

  const matchVenue = createVenueMatcher(core, town);
  const located = new Map<string, PlacedRow['place']>();
  await mapPaced(distinct, stretch(pace, 0.05, 1), async keyed => {
    const { placeKey, row } = keyed;
    const known = earlier.get(placeKey) ?? index.find(row);
    const choice =
      known ??
      (row.point
        ? pinChoice(row.point)
        : await matchVenue(row, pinned.get(nameOf(keyed))));
    if (choice) {
      const place = await placeForRow(core, row, choice);
      // Two devices that import one file make the same places.
      const id = choice.placeId || choice.externalId ? place.id : placeKey;
      located.set(placeKey, { ...place, id });
      if (!known && row.name) {
        index.add({ ...place, placeId: id });
      }
    }
  });
  return located;
}
