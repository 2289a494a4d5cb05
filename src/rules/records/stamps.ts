import type { AnyRecord } from '@/types/records';
import { isFieldName } from '../versions';
import { LATEST_TIME } from './fields';

/*
 * A field's stamp is in one of three ranges, and each beats those below it:
 * a small count for what the app set by itself, seconds since 1970 for a field
 * of a format 1 record, and milliseconds since 1970 for a person's edit.
 */
const FIRST_FORMAT_1_STAMP = 1e6;
export const FIRST_EDIT_STAMP = 1e12;
const OTHERS = '*';

export const isAppStamp = (stamp: number) => stamp < FIRST_FORMAT_1_STAMP;
export const isEditStamp = (stamp: number) => stamp >= FIRST_EDIT_STAMP;

/** It stops at the greatest valid stamp, so that no edit makes a record invalid. */
export const stampAbove = (stamp: number) =>
  Math.min(Math.floor(stamp) + 1, LATEST_TIME);

/** An edit always outranks the version that it was made from, whatever the clock says. */
export const editStamp = (now: number, previous?: AnyRecord): number =>
  stampAbove(
    Math.max(
      now - 1,
      FIRST_EDIT_STAMP,
      previous?.updatedAt ?? 0,
      ...Object.values(previous?.stamps ?? {}),
    ),
  );

export interface StampedField {
  value: unknown;
  stamp: number;
  /** For typed text: see typedText.ts. */
  earlier?: string;
}

export type StampedFields = Map<string, StampedField>;

/** The stamp of the fields that have been left alone for longest. */
export const baseStamp = (record: AnyRecord): number =>
  record.stamps?.[OTHERS] ?? record.updatedAt / 1000;

export function stampedFields(record?: AnyRecord): StampedFields {
  const fields: StampedFields = new Map();
  if (record) {
    const stamps = new Map(Object.entries(record.stamps ?? {}));
    const earlier = new Map(Object.entries(record.earlier ?? {}));
    for (const [name, value] of Object.entries(record)) {
      if (isFieldName(name)) {
        const stamp = stamps.get(name) ?? baseStamp(record);
        fields.set(name, { value, stamp, earlier: earlier.get(name) });
      }
    }
  }
  return fields;
}

/** The stored form of these fields. */
export function versionOf(
  { type, id, updatedAt, deleted }: AnyRecord,
  fields: StampedFields,
): AnyRecord {
  const all = [...fields];
  const base = Math.min(...all.map(([, field]) => field.stamp));
  const listed = <T>(pick: (field: StampedField) => T | undefined) =>
    Object.fromEntries(
      all
        .map(([name, field]) => [name, pick(field)])
        .filter(([, picked]) => picked !== undefined),
    ) as Record<string, T>;
  const later = listed(({ stamp }) => (stamp > base ? stamp : undefined));
  return {
    type,
    id,
    updatedAt,
    deleted,
    ...listed(field => field.value),
    ...(all.length > 0 && { stamps: { [OTHERS]: base, ...later } }),
    ...(all.some(([, field]) => field.earlier) && {
      earlier: listed(field => field.earlier),
    }),
  };
}

/** False for a field that is absent or that the app set. Format 1 does not say, so it counts as a person's. */
export function isSetByPerson(record: AnyRecord, name: string): boolean {
  const field = stampedFields(record).get(name);
  return !!field && !isAppStamp(field.stamp);
}

/** Whether a person has ever edited, deleted or restored it, on any device. */
export const isTouchedByPerson = (record: AnyRecord): boolean =>
  !isAppStamp(record.updatedAt);
