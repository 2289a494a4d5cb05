import { waitingRows } from '@/db/import/imports';
import type { ImportRow, WaitingPlace } from '@/types/imports';
import type { PlaceChoice } from '@/types/journal';
import { groupedBy } from '@/utils/collections';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import { placeForRow } from './locateRows';
import { searchAreas } from './matchVenue';
import { writeRows } from './writeRows';

/** Where the picker should start looking for a row's place. */
export async function whereToLook({ device }: Core, row: ImportRow) {
  const areas = await searchAreas(device.gazetteer, row).catch(
    logged('import.searchAreas', []),
  );
  const area = areas.find(({ needsStreet }) => !needsStreet) ?? areas[0];
  return area ? { lat: area.lat, lng: area.lng } : null;
}

/**
 * Adds every row that waited for this place, as part of the import that brought it.
 * Gives the place's name if its notes had to be cut.
 */
export async function pinWaitingPlace(
  core: Core,
  { placeKey, row }: WaitingPlace,
  choice: PlaceChoice,
): Promise<string[]> {
  const place = await placeForRow(core, row, choice);
  return core.journal.write(async writer => {
    const waiting = await waitingRows(writer, placeKey);
    const cutNotes = new Set<string>();
    for (const [importId, rows] of groupedBy(waiting, each => each.importId)) {
      const placed = rows.map(each => ({ ...each, place }));
      const cut = await writeRows({ core, writer, importId }, placed);
      cut.forEach(name => cutNotes.add(name));
    }
    return [...cutNotes];
  });
}
