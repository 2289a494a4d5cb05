import { findPlace } from '@/db/places/places';
import { storedVersions } from '@/db/records';
import { keepReplacedTexts } from '@/db/sync/replacedTexts';
import { queuedTips, tipsWithUnmadeMeals } from '@/db/sync/unsentTips';
import type { Writer } from '@/db/writer';
import { withExistence } from '@/rules/records/edits';
import { isSetByPerson } from '@/rules/records/stamps';
import { textIn } from '@/rules/records/typedText';
import { hasContent, keyOf } from '@/rules/versions';
import type { AnyRecord } from '@/types/records';

// Merging a place and pinning a tip each hand over what one device knew. What another added meanwhile must not vanish with them.

type Versions = ReadonlyMap<string, AnyRecord>;

/** Notes that were typed on a place while it was merged away elsewhere are offered on the place that was kept. */
export async function offerMergedNotes(
  writer: Writer,
  crossed: Iterable<AnyRecord>,
) {
  for (const record of crossed) {
    const text =
      record.type === 'place' &&
      textIn(record, 'mergedInto') &&
      textIn(record, 'notes');
    const kept =
      text && (await findPlace(writer, textIn(record, 'mergedInto')));
    if (kept) {
      const key = { type: 'place', id: kept.id };
      const current = (await storedVersions(writer, [key])).get(keyOf(key));
      if (current && !textIn(current, 'notes').includes(text)) {
        await keepReplacedTexts(
          writer,
          [{ ...key, field: 'notes', text, earlier: null }],
          { seen: true },
        );
      }
    }
  }
}

/** A removed tip comes back for notes or meals that the device which removed it never saw. Gives those tips. */
export async function reopenTips(
  writer: Writer,
  changed: readonly AnyRecord[],
  before: Versions,
) {
  const keys = changed
    .filter(({ type }) => type === 'tip' || type === 'waitingMeal')
    .map(record => ({ type: 'tip', id: textIn(record, 'tipId') || record.id }));
  const removed = [...(await storedVersions(writer, keys)).values()].filter(
    tip => tip.deleted && hasContent(tip),
  );
  if (!removed.length) {
    return [];
  }
  const ids = removed.map(({ id }) => id);
  const queued = new Set(await queuedTips(writer, ids));
  const meals = new Map(
    (await tipsWithUnmadeMeals(writer, ids)).map(({ id, isQueued }) => [
      id,
      isQueued,
    ]),
  );
  const tips = removed
    .filter(tip => {
      const old = before.get(keyOf(tip)) ?? tip;
      // A deletion travels bare, so only the device that pinned a tip knows that it did.
      if (old.deleted) {
        return (
          textIn(old, 'placeId') &&
          (meals.has(tip.id) || textIn(old, 'notes') !== textIn(tip, 'notes'))
        );
      }
      return queued.has(tip.id)
        ? isSetByPerson(old, 'notes')
        : meals.get(tip.id);
    })
    .map(tip => withExistence(tip, false));
  await writer.store(tips);
  return tips;
}
