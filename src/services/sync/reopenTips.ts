import { storedVersions } from '@/db/records';
import { takeOfferedNotes } from '@/db/sync/replacedTexts';
import {
  queuedTips,
  tipsWithUnmadeMeals,
  tipsWithUnsentTags,
} from '@/db/sync/unsentTips';
import type { Writer } from '@/db/writer';
import { editedVersion, withExistence } from '@/rules/records/edits';
import { isSetByPerson, isTouchedByPerson } from '@/rules/records/stamps';
import { bothTexts, textIn } from '@/rules/records/typedText';
import { hasContent, keyOf } from '@/rules/versions';
import type { AnyRecord } from '@/types/records';

const OF_A_TIP = ['tip', 'tipTag', 'waitingMeal'];

const tipIdOf = (record: AnyRecord) => textIn(record, 'tipId') || record.id;

/**
 * Pinning a tip hands over what one device knew. So a removed tip comes back for notes, tags or
 * meals that the device which removed it never saw. Gives those tips.
 */
export async function reopenTips(
  writer: Writer,
  met: readonly AnyRecord[],
  before: ReadonlyMap<string, AnyRecord>,
) {
  const parts = met.filter(({ type }) => OF_A_TIP.includes(type));
  const keys = parts.map(record => ({ type: 'tip', id: tipIdOf(record) }));
  const removed = [...(await storedVersions(writer, keys)).values()].filter(
    tip => tip.deleted && hasContent(tip),
  );
  if (!removed.length) {
    return [];
  }
  const ids = removed.map(({ id }) => id);
  const queued = new Set(await queuedTips(writer, ids));
  const taggedHere = new Set(await tipsWithUnsentTags(writer, ids));
  const taggedThere = new Set(
    parts.filter(part => part.type === 'tipTag' && !part.deleted).map(tipIdOf),
  );
  const meals = new Map(
    (await tipsWithUnmadeMeals(writer, ids)).map(({ id, isQueued }) => [
      id,
      isQueued,
    ]),
  );

  function hasUnseenParts(tip: AnyRecord, old: AnyRecord) {
    // A deletion travels bare, so only the device that pinned a tip knows that it did.
    if (old.deleted) {
      return (
        textIn(old, 'placeId') &&
        (meals.has(tip.id) ||
          taggedThere.has(tip.id) ||
          textIn(old, 'notes') !== textIn(tip, 'notes'))
      );
    }
    return queued.has(tip.id)
      ? isSetByPerson(old, 'notes') ||
          (taggedHere.has(tip.id) && isTouchedByPerson(old))
      : meals.get(tip.id);
  }

  const tips: AnyRecord[] = [];
  for (const tip of removed) {
    const old = before.get(keyOf(tip)) ?? tip;
    const mayBePinned = !old.deleted || textIn(old, 'placeId');
    // Text on offer may be on this device alone, so it joins the notes for all to see.
    const offered = mayBePinned ? await takeOfferedNotes(writer, tip.id) : [];
    const notes = offered.reduce(bothTexts, textIn(tip, 'notes'));
    const joined =
      offered.length &&
      editedVersion({ ...tip, notes } as AnyRecord, tip, writer.now);
    if (joined || hasUnseenParts(tip, old)) {
      tips.push(joined || withExistence(tip, false));
    }
  }
  await writer.store(tips);
  return tips;
}
