import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import {
  type AnyObjectSchema,
  object,
  type ObjectShape,
  type StringSchema,
} from 'yup';
import { NOTES_AND_TAGS, type NotesAndTags } from '@/rules/formFields';
import { DISCARD_QUESTION } from '../useDiscardGuard';
import { useFeedback } from '../useFeedback';

interface PlaceForm extends NotesAndTags {
  name: string;
}

/** A place's name, notes and tags, with a way to close that asks before typing is lost. */
export function usePlaceForm(
  start: Omit<PlaceForm, 'tagText'>,
  name: StringSchema,
  close: () => void,
  moreRules: ObjectShape = {},
) {
  const { confirm } = useFeedback();
  const schema: AnyObjectSchema = object({
    name,
    ...moreRules,
    ...NOTES_AND_TAGS,
  });
  const form = useForm<PlaceForm>({
    defaultValues: { ...start, tagText: '', original: start },
    resolver: yupResolver(schema),
  });
  const { isDirty } = form.formState;

  async function cancel() {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) {
      close();
    }
  }

  return { form, cancel };
}
