import type { AnyRecord, RecordKey } from '@/types/records';

const MARKER_FIELD_COUNT = 4;

export const keyOf = ({ type, id }: RecordKey): string => `${type}/${id}`;

/** An edit always outranks the version that it was made from, whatever the clock says. */
export const nextStamp = (now: number, previous?: AnyRecord): number =>
  Math.max(now, (previous?.updatedAt ?? -1) + 1);

export const hasContent = (record: AnyRecord): boolean =>
  Object.keys(record).length > MARKER_FIELD_COUNT;

/** A record as it leaves the device: a deleted one goes as a bare marker. */
export function travelForm(record: AnyRecord): AnyRecord {
  const { type, id, updatedAt, deleted } = record;
  return deleted ? { type, id, updatedAt, deleted } : record;
}

const byCodeUnit = (a: string, b: string) => Number(a > b) - Number(a < b);

export function canonicalJson(value: unknown): string {
  return JSON.stringify(value, (_key, part: unknown) =>
    part && typeof part === 'object' && !Array.isArray(part)
      ? Object.fromEntries(
          Object.entries(part).sort(([a], [b]) => byCodeUnit(a, b)),
        )
      : part,
  );
}

/** Positive when `a` wins: the newer, then the deleted, then the greater text. */
export const compareVersions = (a: AnyRecord, b: AnyRecord): number =>
  a.updatedAt - b.updatedAt ||
  Number(a.deleted) - Number(b.deleted) ||
  byCodeUnit(canonicalJson(travelForm(a)), canonicalJson(travelForm(b)));
