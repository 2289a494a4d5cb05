import type {
  AnyRecord,
  FieldsByType,
  JournalRecord,
  RecordType,
} from '@/types/records';
import { isCurrencyCode } from './price';
import { isRating } from './rating';
import { linkId } from './tags';
import { hasContent } from './versions';

type Check = (value: unknown) => boolean;

const EARLIEST = Date.UTC(1000, 0);
const LATEST = Date.UTC(9999, 0);

const text: Check = value => typeof value === 'string';
const name: Check = value => typeof value === 'string' && value.trim() !== '';
const flag: Check = value => typeof value === 'boolean';
const matching =
  (pattern: RegExp): Check =>
  value =>
    typeof value === 'string' && pattern.test(value);
const between =
  (min: number, max: number): Check =>
  value =>
    typeof value === 'number' && value >= min && value <= max;
const whole =
  (min: number, max = Number.MAX_SAFE_INTEGER): Check =>
  value =>
    Number.isInteger(value) && Number(value) >= min && Number(value) <= max;
const orNull =
  (check: Check): Check =>
  value =>
    value === null || check(value);

// A photo's id names its file, so an id can hold nothing that leads out of a folder.
const id = matching(/^[\w:-]{1,128}$/);
const time = whole(EARLIEST, LATEST);

const COMMON = { type: name, id, updatedAt: whole(0), deleted: flag };

const FIELDS: { [T in RecordType]: Record<keyof FieldsByType[T], Check> } = {
  place: {
    name,
    lat: between(-90, 90),
    lng: between(-180, 180),
    address: orNull(text),
    externalId: orNull(text),
    category: orNull(text),
    city: orNull(text),
    countryCode: orNull(text),
    notes: text,
    isFavorite: flag,
    wantToTry: flag,
    closed: flag,
    mergedInto: orNull(id),
    createdAt: time,
  },
  entry: {
    placeId: id,
    dishName: name,
    rating: isRating,
    notes: text,
    priceAmount: orNull(between(0, Number.MAX_SAFE_INTEGER)),
    currency: orNull(isCurrencyCode),
    caloriesEstimate: orNull(whole(0)),
    caloriesSource: matching(/^(none|suggested|user)$/),
    eatenAt: time,
    utcOffset: whole(-18 * 60, 18 * 60),
    createdAt: time,
  },
  photo: {
    entryId: id,
    width: whole(1),
    height: whole(1),
    order: whole(0),
    fingerprint: orNull(text),
  },
  tag: { name, color: matching(/^#[0-9a-f]{6}$/i), createdAt: time },
  entryTag: { entryId: id, tagId: id },
  placeTag: { placeId: id, tagId: id },
};

const RECORD_TYPES = Object.keys(FIELDS) as RecordType[];

const isKnownType = (type: unknown): type is RecordType =>
  RECORD_TYPES.includes(type as RecordType);

/** Narrows a record that is already known to be valid. */
export const isJournalRecord = (record: AnyRecord): record is JournalRecord =>
  isKnownType(record.type) && hasContent(record);

function failingField(
  record: Record<string, unknown>,
  checks: Record<string, Check>,
): string | null {
  for (const field in checks) {
    if (!checks[field]?.(record[field])) {
      return field;
    }
  }
  return null;
}

/**
 * The first wrong field of a record from outside, or null when it is valid.
 * Fields and types from a newer app pass unchecked.
 */
export function invalidField(value: unknown): string | null {
  const record = Object(value) as Record<string, unknown> & AnyRecord;
  const common = failingField(record, COMMON);
  const isMarker = record.deleted && !hasContent(record);
  if (common || isMarker || !isKnownType(record.type)) {
    return common;
  }
  const isLink = record.type === 'entryTag' || record.type === 'placeTag';
  const owner = String(record.entryId ?? record.placeId);
  return (
    failingField(record, FIELDS[record.type]) ??
    (isLink && record.id !== linkId(owner, String(record.tagId)) ? 'id' : null)
  );
}
