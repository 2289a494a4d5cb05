import { forReading, storedVersions } from '@/db/records';
import { keepReplacedTexts } from '@/db/sync/replacedTexts';
import { neededPlaceIds } from '@/db/sync/neededPlaces';
import type { Writer } from '@/db/writer';
import { withExistence } from '@/rules/records/edits';
import { mergeVersions } from '@/rules/records/merge';
import { referencesOf } from '@/rules/records/registry';
import { textIn, unseenTexts } from '@/rules/records/typedText';
import { hasContent, keyOf, travelForm } from '@/rules/versions';
import type { AnyRecord } from '@/types/records';
import type { ReplacedText } from '@/types/sync';
import { renamePins } from '../places/renamePins';
import { followMerges } from './followMerges';
import { remakeTags } from './remakeTags';
import { reopenTips } from './reopenTips';

interface MergeOutcome {
  /** The records that changed the journal, as it now has them. */
  stored: AnyRecord[];
  /** Those of them that now stand exactly as they came. The others are queued, since nowhere else has them. */
  adopted: AnyRecord[];
  /** The records that the journal already had in exactly this version. */
  matched: AnyRecord[];
}

const placesAtStake = (record: AnyRecord): string[] =>
  (record.deleted ? [record] : referencesOf(record))
    .filter(key => key.type === 'place')
    .map(key => key.id);

/** A place comes back with the lowest stamp that beats its marker, so real edits still win. */
async function remakePlaces(
  writer: Writer,
  ids: Set<string>,
  copies: Map<string, AnyRecord>,
) {
  const needed = ids.size ? await neededPlaceIds(writer, ids) : [];
  if (!needed.length) {
    return [];
  }
  const keys = needed.map(id => ({ type: 'place', id }));
  const markers = await storedVersions(writer, keys);
  const places = keys.flatMap(key => {
    const marker = markers.get(keyOf(key));
    const copy = copies.get(key.id);
    const place =
      marker && copy ? mergeVersions(marker, copy).record : (marker ?? copy);
    if (!place || !hasContent(place)) {
      return [];
    }
    return place.deleted ? withExistence(place, false) : place;
  });
  await writer.store(places);
  return places;
}

/** A deleted entry that has its content may yet come back, so its place's copy is kept. Gives the places that are new. */
async function keepCopies(
  writer: Writer,
  changed: readonly AnyRecord[],
  copies: Map<string, AnyRecord>,
) {
  const ids = changed.flatMap(record =>
    record.type === 'entry' && record.deleted ? textIn(record, 'placeId') : [],
  );
  const wanted = [...new Set(ids)].flatMap(id => copies.get(id) ?? []);
  const stored = await storedVersions(writer, wanted);
  const places = wanted.flatMap(copy => {
    const ours = stored.get(keyOf(copy));
    if (!ours) {
      return copy;
    }
    return hasContent(ours) ? [] : mergeVersions(ours, copy).record;
  });
  await writer.store(places);
  return places.filter(place => !place.deleted);
}

/** The device that took a pin's dish away may not have known of the others there. */
async function mendPinNames(
  writer: Writer,
  changed: readonly AnyRecord[],
  before: ReadonlyMap<string, AnyRecord>,
) {
  const former = changed.flatMap(record => {
    const ours = record.type === 'entry' && before.get(keyOf(record));
    return ours && !ours.deleted ? forReading<'entry'>(ours) : [];
  });
  const pins = await renamePins(writer, former);
  return (await storedVersions(writer, pins)).values();
}

/**
 * Merges valid records from elsewhere, field by field. A live entry whose place is missing
 * or deleted gets it back, from what the journal still has of it, from `records` or from `placeCopies`.
 */
export async function mergeRecords(
  writer: Writer,
  records: readonly AnyRecord[],
  placeCopies: readonly AnyRecord[] = [],
): Promise<MergeOutcome> {
  const before = await storedVersions(writer, records);
  const changed = new Map<string, AnyRecord>();
  const gainedKeys = new Set<string>();
  const unsent = new Map<string, AnyRecord>();
  const matched: AnyRecord[] = [];
  const replaced: ReplacedText[] = [];
  for (const theirs of records) {
    const key = keyOf(theirs);
    const ours = changed.get(key) ?? before.get(key);
    if (!ours) {
      changed.set(key, theirs);
      gainedKeys.add(key);
      continue;
    }
    const { record, gained, ahead } = mergeVersions(ours, theirs);
    // A marker keeps the content under it, so that it can be restored, but never gains any that was purged.
    const staysBare = record.deleted && !hasContent(ours);
    if (staysBare ? gained : record !== ours) {
      changed.set(key, staysBare ? travelForm(record) : record);
      replaced.push(...unseenTexts(ours, record, { wasShown: true }));
    }
    if (ahead && !staysBare) {
      replaced.push(...unseenTexts(theirs, record, { wasShown: false }));
    }
    if (gained) {
      gainedKeys.add(key);
    }
    if (gained && ahead) {
      unsent.set(key, record);
    } else if (!gained && !ahead) {
      matched.push(theirs);
    }
  }

  await writer.store([...changed.values()]);
  await keepReplacedTexts(writer, replaced, { seen: false });
  const stored = [...gainedKeys].flatMap(key => changed.get(key) ?? []);
  const copies = new Map(
    [...placeCopies, ...records]
      .filter(source => source.type === 'place' && hasContent(source))
      .map(copy => [copy.id, copy]),
  );
  const remade = [
    ...(await remakePlaces(
      writer,
      new Set(stored.flatMap(placesAtStake)),
      copies,
    )),
    ...(await keepCopies(writer, [...changed.values()], copies)),
  ];
  const met = [
    ...changed.values(),
    ...replaced.flatMap(text => before.get(keyOf(text)) ?? []),
  ];
  const mended = [
    ...remade,
    ...(await followMerges(
      writer,
      [...met, ...remade],
      [...unsent.values()],
      before,
    )),
    ...(await reopenTips(writer, met, before)),
    ...(await remakeTags(writer, met)),
    ...(await mendPinNames(writer, [...changed.values()], before)),
  ];
  mended.forEach(record => unsent.set(keyOf(record), record));
  await writer.queue(null, [...unsent.values()]);
  const isSent = (record: AnyRecord) => !unsent.has(keyOf(record));
  return {
    stored,
    adopted: stored.filter(isSent),
    matched: matched.filter(isSent),
  };
}
