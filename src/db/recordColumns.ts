import { isJournalRecord } from '@/rules/recordShape';
import { entrySearchText, placeSearchText } from '@/rules/searchText';
import { tagKey } from '@/rules/tags';
import type { AnyRecord } from '@/types/records';
import { foldText } from '@/utils/fold';

export interface RecordColumns {
  /** The record that it belongs to: an entry's place, a photo's entry, a link's entry or place. */
  ownerId?: string;
  /** What it points at: a link's tag, a merged place's successor, a tag's name key. */
  targetId?: string | null;
  /** Its own words, folded for search. */
  folded?: string;
}

export function recordColumns(record: AnyRecord): RecordColumns {
  if (!isJournalRecord(record)) {
    return {};
  }
  switch (record.type) {
    case 'place':
      return { targetId: record.mergedInto, folded: placeSearchText(record) };
    case 'entry':
      return { ownerId: record.placeId, folded: entrySearchText(record) };
    case 'photo':
      return { ownerId: record.entryId };
    case 'tag':
      return { targetId: tagKey(record.name), folded: foldText(record.name) };
    case 'entryTag':
      return { ownerId: record.entryId, targetId: record.tagId };
    case 'placeTag':
      return { ownerId: record.placeId, targetId: record.tagId };
  }
}
