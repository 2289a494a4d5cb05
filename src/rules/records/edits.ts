import type { AnyRecord, RecordKey } from '@/types/records';
import { overlaid } from '@/utils/collections';
import { canonicalJson } from '../versions';
import { definitionOf } from './registry';
import {
  editStamp,
  isAppStamp,
  stampAbove,
  stampedFields,
  versionOf,
} from './stamps';
import { historyAfter } from './typedText';

type Values = Record<string, unknown>;

const isSame = (a: unknown, b: unknown) =>
  a === b || (typeof a === 'object' && canonicalJson(a) === canonicalJson(b));

/** The fields, in their groups, to which `after` gives another value. One that it leaves out is unchanged. */
export function changedParts(type: string, before: object, after: object) {
  const { parts, defaults } = definitionOf(type);
  const old: Values = overlaid(defaults, before);
  return parts.filter(part =>
    part.some(name => {
      const value = (after as Values)[name];
      return value !== undefined && !isSame(value, old[name]);
    }),
  );
}

/** Null when nothing changes. `stampFor` gets a group's present stamp, and may decline it. */
function applyChanges(
  input: RecordKey,
  previous: AnyRecord | undefined,
  stampFor: (present: number) => number | null,
) {
  const { defaults, typedFields } = definitionOf(input.type);
  const fields = stampedFields(previous);
  let changed = false;
  for (const part of changedParts(input.type, previous ?? {}, input)) {
    const stamp = stampFor(
      Math.max(...part.map(name => fields.get(name)?.stamp ?? -1)),
    );
    if (stamp !== null) {
      changed = true;
      for (const name of part) {
        const old = fields.get(name);
        const { [name]: value = old ? old.value : defaults[name] } =
          input as object as Values;
        const earlier = typedFields.includes(name)
          ? historyAfter(old)
          : undefined;
        fields.set(name, { value, stamp, earlier });
      }
    }
  }
  return changed || !previous || previous.deleted ? fields : null;
}

/** A person's edit. It stamps only what it changes, and brings back what was deleted. */
export function editedVersion(
  input: RecordKey,
  previous: AnyRecord | undefined,
  now: number,
): AnyRecord | null {
  const updatedAt = editStamp(now, previous);
  const fields = applyChanges(input, previous, () => updatedAt);
  return (
    fields && versionOf(overlaid(input, { updatedAt, deleted: false }), fields)
  );
}

/** The app's own doing, with the lowest stamps that take effect. It leaves alone what a person has set. */
export function madeVersion(
  input: RecordKey,
  previous?: AnyRecord,
): AnyRecord | null {
  const fields = applyChanges(input, previous, present =>
    isAppStamp(present) ? stampAbove(present) : null,
  );
  const updatedAt = previous?.deleted
    ? stampAbove(previous.updatedAt)
    : (previous?.updatedAt ?? 0);
  return (
    fields && versionOf(overlaid(input, { updatedAt, deleted: false }), fields)
  );
}

/** The same content, deleted or live. With no `updatedAt` it takes the lowest that wins, as suits the app's own doing. */
export const withExistence = (
  record: AnyRecord,
  deleted: boolean,
  updatedAt = stampAbove(record.updatedAt),
): AnyRecord =>
  versionOf({ ...record, deleted, updatedAt }, stampedFields(record));
