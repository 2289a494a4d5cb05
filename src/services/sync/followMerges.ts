import { liveRecords, storedVersions } from '@/db/records';
import { offerNotesOnPlace, passOfferedNotes } from '@/db/sync/replacedTexts';
import { mergeTargets } from '@/db/views/redirects';
import type { Writer } from '@/db/writer';
import { resolveRedirects } from '@/rules/redirects';
import { withLaterMarks } from '@/rules/places/laterMarks';
import { compareExistence } from '@/rules/records/merge';
import { textIn } from '@/rules/records/typedText';
import { keyOf } from '@/rules/versions';
import type { AnyRecord } from '@/types/records';
import { tagLink } from '../tags/tagging';

const placeKey = (id: string) => ({ type: 'place' as const, id });

const storedPlace = async (writer: Writer, id: string) =>
  (await storedVersions(writer, [placeKey(id)])).get(keyOf(placeKey(id)));

/** Marks and tags keep their stamps, so every device gets the same result, and one that was later taken off the kept place stays off. */
async function handOver(writer: Writer, fromId: string, toId: string) {
  const from = await storedPlace(writer, fromId);
  const to = await storedPlace(writer, toId);
  const marked = from && to && withLaterMarks(to, from);
  const links = (
    await liveRecords(writer, 'placeTag', 'ownerId', [fromId])
  ).map(link => ({ ...link, ...tagLink(placeKey(toId), link.tagId) }));
  const own = await storedVersions(writer, links);
  const missed = links.filter(link => {
    const there = own.get(keyOf(link));
    return !there || (there.deleted && compareExistence(link, there) > 0);
  });
  const records: AnyRecord[] = marked ? [marked, ...missed] : missed;
  await writer.store(records);
  await passOfferedNotes(writer, fromId, toId);
  return records;
}

/**
 * Merging two places hands over what one device knew. This passes on what another added meanwhile,
 * and gives the records that it changed. Notes are offered, where the two edits `crossed`, or where
 * the merge had lapsed because the kept place was removed.
 */
export async function followMerges(
  writer: Writer,
  met: readonly AnyRecord[],
  crossed: readonly AnyRecord[],
  before: ReadonlyMap<string, AnyRecord>,
) {
  const placeIds = met.flatMap(record =>
    record.type === 'place' || record.type === 'placeTag'
      ? textIn(record, 'placeId') || record.id
      : [],
  );
  if (!placeIds.length) {
    return [];
  }
  const next = await mergeTargets(writer);
  const redirects = resolveRedirects(next);
  const atStake = new Set(placeIds.map(id => redirects.get(id) ?? id));

  const resumed = [...redirects].flatMap(([goneId, keptId]) =>
    before.get(keyOf(placeKey(keptId)))?.deleted ? placeKey(goneId) : [],
  );
  for (const record of [
    ...crossed,
    ...(await storedVersions(writer, resumed)).values(),
  ]) {
    // The offer waits on a kept place that is removed, in case it comes back.
    const keptId =
      record.type === 'place' &&
      (redirects.get(record.id) ?? textIn(record, 'mergedInto'));
    const kept = keptId && (await storedPlace(writer, keptId));
    const notes = textIn(record, 'notes');
    if (kept && !textIn(kept, 'notes').includes(notes)) {
      await offerNotesOnPlace(writer, kept.id, [notes]);
    }
  }

  const records: AnyRecord[] = [];
  for (const [goneId, keptId] of redirects) {
    // One merge at a time, since a mark may have been taken off on the way.
    for (let id = goneId; atStake.has(keptId) && id !== keptId;) {
      const toId = next.get(id) ?? keptId;
      records.push(...(await handOver(writer, id, toId)));
      id = toId;
    }
  }
  return records;
}
