import type { AnyRecord, RecordKey } from '@/types/records';
import { parentOf, RECORD_TYPES } from '../records/registry';

/** The types that can have tags. Each has a type of link named after it. */
export const TAGGED_TYPES = RECORD_TYPES.filter(type =>
  RECORD_TYPES.some(other => other === `${type}Tag`),
);

const LINK_TYPES = new Set(TAGGED_TYPES.map(type => `${type}Tag`));

export const isLink = ({ type }: RecordKey): boolean => LINK_TYPES.has(type);

/** The entry, place or tip that a photo or tag link is part of. Anything else stands for itself. */
export function subjectIdOf(record: AnyRecord): string {
  const owner = isLink(record) ? record.id.split(':')[0] : parentOf(record)?.id;
  return owner || record.id;
}
