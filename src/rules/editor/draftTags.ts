import type { EntryForm, EntryValues } from '@/types/drafts';
import type { TagKind } from '@/types/journal';
import { nameKeyOf } from '../tags';
import { withNames } from '../formFields';

type Named = Pick<EntryValues, 'tagNames' | 'companions'>;

export const nameKeysIn = (form: EntryForm): string[] =>
  [form, form.original ?? form].flatMap(({ tagNames, companions }) => [
    ...tagNames.map(name => nameKeyOf(name, 'tag')),
    ...companions.map(name => nameKeyOf(name, 'person')),
  ]);

/** `fates` gives, by its former name key, what each tag or person is called now, or null if deleted. */
export function withCurrentNames<Form extends EntryForm>(
  form: Form,
  fates: Map<string, string | null>,
): Form {
  const follow = (names: string[], kind: TagKind) =>
    withNames(
      [],
      names.flatMap(name => {
        const fate = fates.get(nameKeyOf(name, kind));
        return fate === null ? [] : (fate ?? name);
      }),
    );
  const renamed = <Values extends Named>(values: Values) => ({
    ...values,
    tagNames: follow(values.tagNames, 'tag'),
    companions: follow(values.companions, 'person'),
  });
  return {
    ...renamed(form),
    original: form.original && renamed(form.original),
  };
}
