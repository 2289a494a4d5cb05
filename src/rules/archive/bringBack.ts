import type { DeletedCounts } from '@/types/archive';
import type { AnyRecord, JournalRecord, RecordType } from '@/types/records';
import { counted } from '@/utils/text';

/** What a restore offers to bring back, in the order that it asks. */
export const DELETED_KINDS = {
  entries: (count: number) =>
    counted(count, 'deleted entry', 'deleted entries'),
  places: (count: number) => counted(count, 'removed place'),
  tips: (count: number) => counted(count, 'removed tip'),
  photos: (count: number) => counted(count, 'deleted photo'),
  tags: (count: number) => counted(count, 'deleted tag'),
  tagLinks: (count: number) => `${counted(count, 'tag')} that you took off`,
};

export type DeletedKind = keyof typeof DELETED_KINDS;

/** Null for a type whose removal loses nothing that the user would ask for. */
const KIND_OF_TYPE: Record<RecordType, DeletedKind | null> = {
  entry: 'entries',
  place: 'places',
  photo: 'photos',
  tag: 'tags',
  entryTag: 'tagLinks',
  placeTag: 'tagLinks',
  tip: 'tips',
  tipTag: 'tagLinks',
  verdict: null,
  tripChoice: null,
  waitingMeal: 'entries',
  import: null,
  importPart: null,
};

const KINDS = new Map(Object.entries(KIND_OF_TYPE));

const isPinnedTip = (record: AnyRecord) =>
  record.type === 'tip' && !!(record as JournalRecord<'tip'>).placeId;

export const deletedKindOf = (record: AnyRecord): DeletedKind | null =>
  isPinnedTip(record) ? null : (KINDS.get(record.type) ?? null);

export const bringBackOffers = (deleted: DeletedCounts) =>
  (Object.keys(DELETED_KINDS) as DeletedKind[]).flatMap(kind => {
    const count = deleted[kind];
    return count
      ? { kind, title: `Bring back ${DELETED_KINDS[kind](count)}` }
      : [];
  });
