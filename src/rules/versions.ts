import type { AnyRecord, RecordKey } from '@/types/records';

const NOT_FIELDS = new Set<string>([
  'type',
  'id',
  'updatedAt',
  'deleted',
  'stamps',
  'earlier',
] satisfies (keyof AnyRecord)[]);

export const isFieldName = (name: string): boolean => !NOT_FIELDS.has(name);

export const keyOf = ({ type, id }: RecordKey): string => `${type}/${id}`;

/** False for a bare deletion marker. */
export const hasContent = (record: AnyRecord): boolean =>
  !record.deleted || Object.keys(record).some(isFieldName);

/** A record as it leaves the device: a deleted one goes as a bare marker. */
export function travelForm(record: AnyRecord): AnyRecord {
  const { type, id, updatedAt, deleted } = record;
  return deleted ? { type, id, updatedAt, deleted } : record;
}

export const byCodeUnit = (a: string, b: string) =>
  Number(a > b) - Number(a < b);

export function canonicalJson(value: unknown): string {
  return JSON.stringify(value, (_key, part: unknown) =>
    part && typeof part === 'object' && !Array.isArray(part)
      ? Object.fromEntries(
          Object.entries(part).sort(([a], [b]) => byCodeUnit(a, b)),
        )
      : part,
  );
}
