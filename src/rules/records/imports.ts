import type {
  ImportCounts,
  RowReceipt,
  TakenBack,
} from '@/types/importHistory';
import type { RowPrice, RowTime } from '@/types/imports';
import { isCurrencyCode } from '../price';
import type { Definition } from './definition';
import { ENTRY_FIELDS } from './entry';
import {
  idOf,
  json,
  optional,
  recordId,
  text,
  time,
  whole,
  withDefault,
} from './fields';
import { type Check, everyOne, ifThere, shaped } from './shapes';

const texts = withDefault(json<string[]>(everyOne(text.check)), []);
const count = whole(0).check;
const counts = json<ImportCounts>(
  shaped({ entries: count, wishes: count, waiting: count, changed: count }),
);

/** Any target puts a record in the index by type, so that all of them can be found. */
const LISTED = () => '';

const IMPORT_FIELDS = {
  fileName: text,
  importedAt: time,
  counts,
  /** What Undo took back. Only the device that undid it knows, since a deletion travels bare. */
  undone: optional(counts),
};

/** Imports sync, so that each device knows what the others have brought. */
export const IMPORT: Definition<typeof IMPORT_FIELDS> = {
  fields: IMPORT_FIELDS,
  target: LISTED,
};

const PART_FIELDS = {
  importId: idOf('import'),
  rows: json<RowReceipt[]>(
    everyOne(
      shaped({
        key: text.check,
        placeKey: text.check,
        placeId: recordId.check,
        entryId: ifThere(recordId.check),
        list: ifThere(text.check),
      }),
    ),
  ),
  /** The claims of rules/import/claims.ts: on what it added, and on what it found already there. */
  added: texts,
  needed: texts,
  /** Format 1 did not tell an import's stamps from a person's, so this gives them by record. */
  format1Stamps: optional(json<Record<string, number>>(shaped({}))),
  takenBack: optional(
    json<TakenBack>(
      shaped({
        records: everyOne(shaped({})),
        edits: everyOne(shaped({})),
        corrections: everyOne(shaped({})),
      }),
    ),
  ),
};

/** The receipt for one step of an import. */
export const IMPORT_PART: Definition<typeof PART_FIELDS> = {
  fields: PART_FIELDS,
  owner: 'importId',
};

const { dishName, rating, notes, caloriesEstimate, utcOffset, correction } =
  ENTRY_FIELDS;
const isReading: Check = value => time.check(Date.parse(`${String(value)}Z`));

const WAITING_MEAL_FIELDS = {
  tipId: idOf('tip'),
  dishName,
  rating,
  notes,
  caloriesEstimate,
  time: json<RowTime>(
    value =>
      shaped({ utcOffset: ifThere(utcOffset.check) })(value) &&
      shaped(
        'instant' in Object(value)
          ? { instant: time.check }
          : { reading: isReading },
      )(value),
  ),
  price: optional(
    json<RowPrice>(
      shaped({ amount: text.check, currencies: everyOne(isCurrencyCode) }),
    ),
  ),
  tags: texts,
  people: texts,
  correction,
};

/** An imported meal whose place has no pin yet, and so no clock or currency. Its entry takes its id. */
export const WAITING_MEAL: Definition<typeof WAITING_MEAL_FIELDS> = {
  fields: WAITING_MEAL_FIELDS,
  owner: 'tipId',
  isPart: true,
  target: LISTED,
};
