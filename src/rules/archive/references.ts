import type { AnyRecord, RecordKey } from '@/types/records';
import { parentOf, referencesOf } from '../records/registry';

export const isLink = ({ type }: RecordKey): boolean =>
  type === 'entryTag' || type === 'placeTag';

/** The entry or place that a photo or tag link is part of. Anything else stands for itself. */
export function wholeOf(record: AnyRecord): string {
  const owner = isLink(record) ? record.id.split(':')[0] : parentOf(record)?.id;
  return owner || record.id;
}

/** Counts records as the user would: an entry with its place, tags and photos is one. */
export function subjectsAmong(records: readonly AnyRecord[]) {
  const broughtBy = new Map<string, string>();
  for (const record of records) {
    const whole = wholeOf(record);
    for (const { id } of referencesOf(record)) {
      if (id !== whole) {
        broughtBy.set(id, whole);
      }
    }
  }
  const bringer = (id: string) => broughtBy.get(id) ?? id;
  // A tag may come with a place, which comes with an entry.
  return (record: AnyRecord) => bringer(bringer(wholeOf(record)));
}
