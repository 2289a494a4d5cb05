import { listParts } from '@/db/import/imports';
import { readRecord } from '@/db/records';
import type { Sql } from '@/db/sql';
import type { RowReceipt } from '@/types/importHistory';
import type { JournalRecord } from '@/types/records';
import { mapPaced, type Pace } from '@/utils/pace';

export type ImportPart = JournalRecord<'importPart'>;

/** Hands over the parts of the imports that stand, one at a time. Gives the stamps that format 1 imports left. */
export async function eachPart(
  db: Sql,
  pace: Pace,
  take: (part: ImportPart) => void,
) {
  const format1Stamps = new Map<string, number>();
  await mapPaced(await listParts(db), pace, async ({ id, isUndone }) => {
    const part = await readRecord(db, 'importPart', id);
    Object.entries(part?.format1Stamps ?? {}).forEach(stamp =>
      format1Stamps.set(...stamp),
    );
    if (part && !isUndone) {
      take(part);
    }
  });
  return format1Stamps;
}

/** Keeps the latest of the receipts that `isSame` finds alike, first. */
function file(
  shelf: Map<string, RowReceipt[]>,
  key: string | undefined,
  receipt: RowReceipt,
  isSame: (other: RowReceipt) => boolean,
) {
  if (key) {
    shelf.set(
      key,
      [receipt].concat(shelf.get(key)?.filter(other => !isSame(other)) ?? []),
    );
  }
}

/** What earlier imports, on any device, have brought. */
export async function readHistory(db: Sql, pace: Pace) {
  const byKey = new Map<string, RowReceipt[]>();
  const byPlace = new Map<string, RowReceipt[]>();
  /** The latest for each meal. */
  const byEntry = new Map<string, RowReceipt>();
  const lists = new Map<string, Set<string>>();
  const format1Stamps = await eachPart(db, pace, ({ rows }) => {
    for (const receipt of rows) {
      const { key, placeKey, mapKey, entryId, town, list } = receipt;
      file(
        byKey,
        key,
        receipt,
        other => other.entryId === entryId && other.town === town,
      );
      file(byPlace, placeKey, receipt, other => other.town === town);
      file(byPlace, mapKey, receipt, () => true);
      if (entryId) {
        byEntry.set(entryId, receipt);
      }
      if (list) {
        lists.set(list, (lists.get(list) ?? new Set<string>()).add(placeKey));
      }
    }
  });
  return { byKey, byPlace, byEntry, lists, format1Stamps };
}
