import type { AnyRecord, RecordKey } from '@/types/records';
import { parentOf } from '../records/registry';

export const isLink = ({ type }: RecordKey): boolean =>
  type === 'entryTag' || type === 'placeTag';

/** The entry or place that a photo or tag link is part of. Anything else stands for itself. */
export function subjectIdOf(record: AnyRecord): string {
  const owner = isLink(record) ? record.id.split(':')[0] : parentOf(record)?.id;
  return owner || record.id;
}
