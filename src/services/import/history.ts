import { listParts } from '@/db/import/imports';
import { readRecord } from '@/db/records';
import type { Sql } from '@/db/sql';
import type { RowReceipt } from '@/types/importHistory';
import type { JournalRecord } from '@/types/records';
import { mapPaced, type Pace } from '@/utils/pace';

export type ImportPart = JournalRecord<'importPart'>;

/** Hands over the imports' parts, one at a time. Gives the stamps that format 1 imports left. */
export async function eachPart(
  db: Sql,
  pace: Pace,
  take: (part: ImportPart) => void,
  takeUndone?: (part: ImportPart) => void,
) {
  const format1Stamps = new Map<string, number>();
  await mapPaced(await listParts(db), pace, async ({ id, isUndone }) => {
    const part = await readRecord(db, 'importPart', id);
    Object.entries(part?.format1Stamps ?? {}).forEach(stamp =>
      format1Stamps.set(...stamp),
    );
    if (part) {
      (isUndone ? takeUndone : take)?.(part);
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
  /** The same, from imports that were undone and may yet come back. */
  const undone = new Map<string, RowReceipt>();
  function take({ rows }: ImportPart) {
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
  }
  const format1Stamps = await eachPart(db, pace, take, ({ rows }) =>
    rows.forEach(each => each.entryId && undone.set(each.entryId, each)),
  );
  byEntry.forEach((_, entryId) => undone.delete(entryId));
  /** Whether no later import has corrected its meal. */
  const isLatest = ({ entryId, key }: RowReceipt) =>
    !entryId || byEntry.get(entryId)?.key === key;
  return { byKey, byPlace, byEntry, undone, isLatest, lists, format1Stamps };
}
