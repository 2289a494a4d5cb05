import type { EntryForm, EntryValues } from '@/types/drafts';
import { tagKey } from '../tags';
import { canonicalJson } from '../versions';

/** Fields that make sense only together. */
const PARTS: (keyof EntryValues)[][] = [
  ['dishName'],
  ['rating'],
  ['notes'],
  ['price', 'currency'],
  ['calories', 'caloriesSource'],
  ['time'],
  ['place'],
];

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

/** The user's changes over the entry as it is now, so that what sync brought meanwhile stays. */
export function rebaseEdit(form: EntryForm, current: EntryValues): EntryForm {
  const original = form.original ?? current;
  const untouched = PARTS.filter(fields =>
    fields.every(
      field => canonicalJson(form[field]) === canonicalJson(original[field]),
    ),
  );
  return {
    ...form,
    ...Object.fromEntries(
      untouched.flat().map(field => [field, current[field]]),
    ),
    tagNames: rebaseList(
      original.tagNames,
      form.tagNames,
      current.tagNames,
      tagKey,
    ),
    photos: rebaseList(
      original.photos,
      form.photos,
      current.photos,
      photo => photo.id,
    ),
  };
}
