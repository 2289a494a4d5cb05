import type { AnyRecord, RecordKey, RecordType } from '@/types/records';
import { overlaid } from '@/utils/collections';
import { hasContent } from '../versions';
import type { Definition } from './definition';
import { ENTRY } from './entry';
import { IMPORT, IMPORT_PART, WAITING_MEAL } from './imports';
import { PHOTO } from './photo';
import { PLACE } from './place';
import { ENTRY_TAG, PLACE_TAG, TAG } from './tag';
import { TIP, TIP_TAG } from './tip';
import { TRIP_CHOICE } from './tripChoice';
import { VERDICT } from './verdict';

/** Every synced type, each after those that it refers to. */
export const RECORDS = {
  tag: TAG,
  place: PLACE,
  placeTag: PLACE_TAG,
  entry: ENTRY,
  entryTag: ENTRY_TAG,
  photo: PHOTO,
  verdict: VERDICT,
  tip: TIP,
  tipTag: TIP_TAG,
  waitingMeal: WAITING_MEAL,
  import: IMPORT,
  importPart: IMPORT_PART,
  tripChoice: TRIP_CHOICE,
} satisfies Record<RecordType, unknown>;

export const RECORD_TYPES = Object.keys(RECORDS) as RecordType[];

function describe(definition: Definition) {
  const fields = Object.entries(definition.fields);
  const groups = definition.together ?? [];
  return {
    ...definition,
    defaults: Object.fromEntries(
      fields
        .filter(([, field]) => 'fallback' in field)
        .map(([name, field]) => [name, field.fallback]),
    ),
    /** The fields as they are stamped and merged: alone, or in their groups. */
    parts: [
      ...groups,
      ...fields
        .filter(([name]) => !groups.flat().includes(name))
        .map(([name]) => [name]),
    ],
    /** The references without which it cannot show. */
    needs: fields.flatMap(([name, field]) =>
      field.refersTo && !('fallback' in field)
        ? { field: name, type: field.refersTo }
        : [],
    ),
    typedFields: fields.flatMap(([name, field]) => (field.typedAs ? name : [])),
  };
}

const DESCRIPTIONS = new Map(
  Object.entries(RECORDS).map(([type, definition]) => [
    type,
    describe(definition as unknown as Definition),
  ]),
);
const UNKNOWN_TYPE = describe({ fields: {} });

/** A type from a newer app has an empty definition. */
export const definitionOf = (type: string) =>
  DESCRIPTIONS.get(type) ?? UNKNOWN_TYPE;

export type OpenRecord = AnyRecord & Record<string, unknown>;

/** For reading only: a default has no stamp, so it must not go into a stored version. */
export const withDefaults = (record: AnyRecord): OpenRecord =>
  overlaid(definitionOf(record.type).defaults, record);

const keyIn = (record: RecordKey, field: string, type: RecordType) => ({
  type,
  id: String((record as OpenRecord)[field]),
});

/** The records without which a live one cannot show. */
export const referencesOf = (record: AnyRecord): RecordKey[] =>
  record.deleted
    ? []
    : definitionOf(record.type).needs.map(({ field, type }) =>
        keyIn(record, field, type),
      );

/** The entry or place that a photo or tag link is a piece of. */
export function parentOf(record: AnyRecord) {
  const { isPart, owner, fields } = definitionOf(record.type);
  const type = owner && fields[owner]?.refersTo;
  return isPart && type && hasContent(record)
    ? keyIn(record, owner, type)
    : null;
}
