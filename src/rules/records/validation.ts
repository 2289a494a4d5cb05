import { hasContent } from '../versions';
import {
  between,
  type Field,
  flag,
  json,
  LATEST_TIME,
  name,
  recordId,
  text,
  whole,
  withDefault,
} from './fields';
import { definitionOf, type OpenRecord, withDefaults } from './registry';

const byFieldName = (each: Field) =>
  withDefault(
    json(
      value =>
        !!value &&
        typeof value === 'object' &&
        Object.values(value).every(each.check),
    ),
    undefined,
  );

const COMMON: Record<string, Field> = {
  type: name,
  id: recordId,
  updatedAt: whole(0, LATEST_TIME),
  deleted: flag,
  stamps: byFieldName(between(0, LATEST_TIME)),
  earlier: byFieldName(text),
};

function failingField(record: OpenRecord, fields: Record<string, Field>) {
  for (const fieldName in fields) {
    const field = fields[fieldName] as Field;
    const value = record[fieldName];
    if (value === undefined ? !('fallback' in field) : !field.check(value)) {
      return fieldName;
    }
  }
  return null;
}

/**
 * The first wrong field of a record from outside, or null when it is valid.
 * Fields and types from a newer app pass unchecked.
 */
export function invalidField(value: unknown): string | null {
  const record = Object(value) as OpenRecord;
  const common = failingField(record, COMMON);
  if (common || !hasContent(record)) {
    return common;
  }
  const { fields, fixedId } = definitionOf(record.type);
  return (
    failingField(record, fields) ??
    (fixedId && fixedId(withDefaults(record)) !== record.id ? 'id' : null)
  );
}
