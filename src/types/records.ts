import type { Point } from './geo';

export type Rating = 1 | 2 | 3 | 4 | 5;
export type CaloriesSource = 'none' | 'suggested' | 'user';
export type PhotoSyncState = 'local' | 'uploading' | 'synced' | 'failed';

/** An instant, with the offset of the clock on the wall where it happened. */
export interface MealTime {
  /** Milliseconds since 1970, like every time in the journal. */
  eatenAt: number;
  /** Minutes east of UTC. */
  utcOffset: number;
}

export interface PlaceFields extends Point {
  name: string;
  address: string | null;
  externalId: string | null;
  category: string | null;
  city: string | null;
  countryCode: string | null;
  notes: string;
  isFavorite: boolean;
  wantToTry: boolean;
  closed: boolean;
  mergedInto: string | null;
  createdAt: number;
}

export interface EntryFields extends MealTime {
  placeId: string;
  dishName: string;
  rating: Rating;
  notes: string;
  priceAmount: number | null;
  currency: string | null;
  caloriesEstimate: number | null;
  caloriesSource: CaloriesSource;
  createdAt: number;
}

export interface PhotoFields {
  entryId: string;
  width: number;
  height: number;
  order: number;
  /** Identifies the original picture, so that it is recognised if picked again. */
  fingerprint: string | null;
}

export interface TagFields {
  name: string;
  color: string;
  createdAt: number;
}

export interface FieldsByType {
  place: PlaceFields;
  entry: EntryFields;
  photo: PhotoFields;
  tag: TagFields;
  entryTag: { entryId: string; tagId: string };
  placeTag: { placeId: string; tagId: string };
}

export type RecordType = keyof FieldsByType;

/** `type` is open, because a newer app may sync types that this one lacks. */
export interface RecordKey {
  type: string;
  id: string;
}

/** What every record has. A deletion marker has nothing more. */
export interface AnyRecord extends RecordKey {
  updatedAt: number;
  deleted: boolean;
}

/** A record with its content. A deleted one keeps it until the purge. */
export type JournalRecord<T extends RecordType = RecordType> = {
  [K in T]: AnyRecord & { type: K } & FieldsByType[K];
}[T];

/** A record as an edit hands it in, before it is stamped. */
export type RecordInput<T extends RecordType = RecordType> = {
  [K in T]: { type: K; id: string } & FieldsByType[K];
}[T];

export interface SyncChange {
  id: string;
  entityType: string;
  entityId: string;
  op: 'upsert' | 'delete';
  changedAt: number;
  attempts: number;
}
