import type { AnyRecord } from '@/types/records';
import { PLACE_MARKS } from '../records/place';
import { type StampedField, stampedFields, versionOf } from '../records/stamps';

/** `kept` with the marks of a place that was merged into it, but for those taken off it since. Null if it gains none. */
export function withLaterMarks(kept: AnyRecord, merged: AnyRecord) {
  const fields = stampedFields(kept);
  const theirs = stampedFields(merged);
  const mergedAt = theirs.get('mergedInto')?.stamp ?? 0;
  const gained = PLACE_MARKS.flatMap(name => {
    const [own, mark] = [fields.get(name), theirs.get(name)];
    const stamp = Math.max(mark?.stamp ?? 0, mergedAt);
    return mark?.value && !own?.value && stamp > (own?.stamp ?? -1)
      ? [[name, { value: true, stamp }] as const]
      : [];
  });
  return gained.length
    ? versionOf(kept, new Map<string, StampedField>([...fields, ...gained]))
    : null;
}
