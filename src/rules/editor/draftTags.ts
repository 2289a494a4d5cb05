import type { EntryForm, EntryValues } from '@/types/drafts';
import type { TagKind } from '@/types/journal';
import { nameKeyOf } from '../tags';
import { type NotesAndTags, withNames } from '../formFields';

/** By its former name key, what each tag or person is called now, or null if deleted. */
export type TagFates = ReadonlyMap<string, string | null>;

type Named = Pick<EntryValues, 'tagNames' | 'companions'>;

export const nameKeysIn = (form: EntryForm): string[] =>
  [form, form.original ?? form].flatMap(({ tagNames, companions }) => [
    ...tagNames.map(name => nameKeyOf(name, 'tag')),
    ...companions.map(name => nameKeyOf(name, 'person')),
  ]);

export const currentNames = (
  names: string[],
  fates: TagFates,
  kind: TagKind = 'tag',
) =>
  withNames(
    [],
    names.flatMap(name => {
      const fate = fates.get(nameKeyOf(name, kind));
      return fate === null ? [] : (fate ?? name);
    }),
  );

export function withCurrentTags<Form extends NotesAndTags>(
  form: Form,
  fates: TagFates,
): Form {
  const { tagNames, original } = form;
  return {
    ...form,
    tagNames: currentNames(tagNames, fates),
    original: original && {
      ...original,
      tagNames: currentNames(original.tagNames, fates),
    },
  };
}

export function withCurrentNames<Form extends EntryForm>(
  form: Form,
  fates: TagFates,
): Form {
  const renamed = <Values extends Named>(values: Values) => ({
    ...values,
    tagNames: currentNames(values.tagNames, fates),
    companions: currentNames(values.companions, fates, 'person'),
  });
  return {
    ...renamed(form),
    original: form.original && renamed(form.original),
  };
}
