import type { AnyRecord, RecordKey } from '@/types/records';
import { isJournalRecord } from '../recordShape';

export const isLink = ({ type }: RecordKey): boolean =>
  type === 'entryTag' || type === 'placeTag';

/** The records without which a live one cannot show. */
export function referencesOf(record: AnyRecord): RecordKey[] {
  if (record.deleted || !isJournalRecord(record)) {
    return [];
  }
  switch (record.type) {
    case 'entry':
      return [{ type: 'place', id: record.placeId }];
    case 'photo':
      return [{ type: 'entry', id: record.entryId }];
    case 'entryTag':
      return [
        { type: 'entry', id: record.entryId },
        { type: 'tag', id: record.tagId },
      ];
    case 'placeTag':
      return [
        { type: 'place', id: record.placeId },
        { type: 'tag', id: record.tagId },
      ];
    default:
      return [];
  }
}

/** The entry or place that a photo or tag link is part of. Anything else stands for itself. */
export function wholeOf(record: AnyRecord): string {
  const owner = isLink(record)
    ? record.id.split(':')[0]
    : record.type === 'photo' && referencesOf(record)[0]?.id;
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
