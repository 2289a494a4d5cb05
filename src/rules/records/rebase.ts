import type { AnyRecord, RecordKey } from '@/types/records';
import type { ReplacedText } from '@/types/sync';
import { hasContent } from '../versions';
import { changedParts } from './edits';
import { definitionOf } from './registry';
import { textIn } from './typedText';

/**
 * What a form changed from `original`, to be saved over the record as it is now.
 * `overtyped` is text that arrived while the form was open, and that this replaces.
 */
export function rebaseEdit(
  original: object,
  edited: RecordKey,
  current?: AnyRecord,
): { changes: RecordKey; overtyped: ReplacedText[] } {
  if (!current || !hasContent(current)) {
    return { changes: edited, overtyped: [] };
  }
  const { type, id } = edited;
  const shown = { ...current, ...original };
  const names = changedParts(type, shown, edited).flat();
  const overtyped = definitionOf(type).typedFields.flatMap(field => {
    const text = textIn(current, field);
    const isKept = [shown, edited].some(values =>
      textIn(values, field).includes(text),
    );
    return names.includes(field) && !isKept
      ? { type, id, field, text, earlier: null }
      : [];
  });
  const values = Object.entries(edited).filter(([name]) =>
    names.includes(name),
  );
  return { changes: { ...Object.fromEntries(values), type, id }, overtyped };
}

/** The same for a list, such as an entry's tags or photos. */
export function rebaseList<T>(
  original: T[],
  edited: T[],
  current: T[],
  keyOf: (item: T) => string,
) {
  const isIn = (list: T[], item: T) =>
    list.some(other => keyOf(other) === keyOf(item));
  if (original.map(keyOf).join('\n') === edited.map(keyOf).join('\n')) {
    return current;
  }
  return [
    ...edited.filter(item => isIn(current, item) || !isIn(original, item)),
    ...current.filter(item => !isIn(original, item) && !isIn(edited, item)),
  ];
}
