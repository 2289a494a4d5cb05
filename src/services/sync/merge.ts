import { storedVersions } from '@/db/records';
import { keepReplacedNotes } from '@/db/replacedNotes';
import { neededPlaceIds } from '@/db/sync/neededPlaces';
import type { Writer } from '@/db/writer';
import {
  compareVersions,
  hasContent,
  keyOf,
  nextStamp,
} from '@/rules/versions';
import type { AnyRecord, JournalRecord } from '@/types/records';

interface MergeOutcome {
  /** The records that won, as they were stored. They are not queued. */
  stored: AnyRecord[];
  /** The records that the journal already had in exactly this version. */
  matched: AnyRecord[];
}

const isEntry = (record?: AnyRecord): record is JournalRecord<'entry'> =>
  record?.type === 'entry' && hasContent(record);

/** Notes that were blank, or were only added to, have lost nothing. */
const lostNotes = (record: AnyRecord, previous?: AnyRecord) =>
  isEntry(previous) &&
  isEntry(record) &&
  !record.notes.startsWith(previous.notes)
    ? [{ entryId: record.id, notes: previous.notes }]
    : [];

function placesAtStake(record: AnyRecord): string[] {
  if (record.deleted) {
    return record.type === 'place' ? [record.id] : [];
  }
  return isEntry(record) ? [record.placeId] : [];
}

/** A place comes back with the lowest stamp that beats its marker, so real edits still win. */
async function remakePlaces(
  writer: Writer,
  ids: Set<string>,
  sources: readonly AnyRecord[],
) {
  const needed = ids.size ? await neededPlaceIds(writer, ids) : [];
  if (!needed.length) {
    return;
  }
  const keys = needed.map(id => ({ type: 'place', id }));
  const markers = await storedVersions(writer, keys);
  const copies = new Map(
    sources
      .filter(source => source.type === 'place' && hasContent(source))
      .map(copy => [copy.id, copy]),
  );
  const places = keys.flatMap(key => {
    const marker = markers.get(keyOf(key));
    const copy = copies.get(key.id);
    const place = marker
      ? { ...copy, ...marker, deleted: false, updatedAt: nextStamp(0, marker) }
      : copy;
    return place && hasContent(place) ? place : [];
  });
  await writer.store(places);
  await writer.queue(null, places);
}

/**
 * Merges valid records from elsewhere: the greatest version of each wins. A live entry
 * whose place is missing or deleted gets it back, from what the journal still has of
 * it, from `records` or from `placeCopies`.
 */
export async function mergeRecords(
  writer: Writer,
  records: readonly AnyRecord[],
  placeCopies: readonly AnyRecord[] = [],
): Promise<MergeOutcome> {
  const before = await storedVersions(writer, records);
  const winners = new Map<string, AnyRecord>();
  const matched: AnyRecord[] = [];
  for (const record of records) {
    const key = keyOf(record);
    const known = winners.get(key) ?? before.get(key);
    const rank = known ? compareVersions(record, known) : 1;
    if (rank > 0) {
      // A marker keeps the content under it, so it can be restored on any device.
      winners.set(key, record.deleted ? { ...known, ...record } : record);
    } else if (rank === 0 && !winners.has(key)) {
      matched.push(record);
    }
  }

  const stored = [...winners.values()];
  await writer.store(stored);
  await keepReplacedNotes(
    writer,
    stored
      .flatMap(record => lostNotes(record, before.get(keyOf(record))))
      .map(lost => ({ ...lost, replacedAt: writer.now })),
  );
  await remakePlaces(writer, new Set(stored.flatMap(placesAtStake)), [
    ...placeCopies,
    ...records,
  ]);
  return { stored, matched };
}
