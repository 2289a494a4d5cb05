import type { NamesWithDefaults, ValuesOf } from '@/rules/records/definition';
import type { ENTRY_FIELDS } from '@/rules/records/entry';
import type { PLACE_FIELDS } from '@/rules/records/place';
import type { RECORDS } from '@/rules/records/registry';

/** Each has its definition in `rules/records`, from which the types below follow. */
export type RecordType =
  | 'tag'
  | 'place'
  | 'placeTag'
  | 'entry'
  | 'entryTag'
  | 'photo'
  | 'tripChoice'
  | 'verdict'
  | 'tip'
  | 'tipTag'
  | 'waitingMeal'
  | 'import'
  | 'importPart';

export type Rating = 1 | 2 | 3 | 4 | 5;
export type PhotoSyncState = 'local' | 'uploading' | 'synced' | 'failed';

/** An instant, with the offset of the clock on the wall where it happened. */
export interface MealTime {
  /** Milliseconds since 1970, like every time in the journal. */
  eatenAt: number;
  /** Minutes east of UTC. */
  utcOffset: number;
}

type FieldsOf<T extends RecordType> = (typeof RECORDS)[T]['fields'];

export type FieldsByType = { [T in RecordType]: ValuesOf<FieldsOf<T>> };
export type PlaceFields = ValuesOf<typeof PLACE_FIELDS>;
export type EntryFields = ValuesOf<typeof ENTRY_FIELDS>;
export type CaloriesSource = EntryFields['caloriesSource'];

/** `type` is open, because a newer app may sync types that this one lacks. */
export interface RecordKey {
  type: string;
  id: string;
}

/** What every record has. A deletion marker has only the first four. */
export interface AnyRecord extends RecordKey {
  /** The stamp of its existence, which each edit, delete or restore by a person raises. */
  updatedAt: number;
  deleted: boolean;
  /** Each field's stamp, with `*` for those not named. A format 1 record has none. */
  stamps?: Record<string, number>;
  /** For each typed text, hashes of its earlier versions. */
  earlier?: Record<string, string>;
}

/** A record with its content and defaults. A deleted one keeps its content until the purge. */
export type JournalRecord<T extends RecordType = RecordType> = {
  [K in T]: AnyRecord & { type: K } & FieldsByType[K];
}[T];

/** Fields as an edit hands them in. One with a default may be left out, and then stays as it is. */
export type InputFields<T extends RecordType> = Omit<
  FieldsByType[T],
  NamesWithDefaults<FieldsOf<T>>
> &
  Partial<FieldsByType[T]>;

export type RecordInput<T extends RecordType = RecordType> = {
  [K in T]: { type: K; id: string } & InputFields<K>;
}[T];

export interface SyncChange {
  id: string;
  entityType: string;
  entityId: string;
  op: 'upsert' | 'delete';
  changedAt: number;
  attempts: number;
}
