import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import {
  type AnyObjectSchema,
  object,
  type ObjectShape,
  type StringSchema,
} from 'yup';
import { NOTES_AND_TAGS, type NotesAndTags } from '@/rules/formFields';
import type { PlaceFormTarget } from '@/types/drafts';
import type { PlaceChoice } from '@/types/journal';
import { DISCARD_QUESTION } from '../useDiscardGuard';
import { useFeedback } from '../useFeedback';
import { usePlaceDraft } from './usePlaceDraft';

type PlaceValues = Pick<NotesAndTags, 'notes' | 'tagNames'> & {
  name: string;
  /** A place that was chosen instead of the one that the form was opened for. */
  instead?: PlaceChoice | null;
};

/** A place's name, notes and tags, with a way to close that asks before typing is lost. */
export function usePlaceForm(
  target: PlaceFormTarget,
  start: PlaceValues,
  name: StringSchema,
  onClose: () => void,
  moreRules: ObjectShape = {},
) {
  const { confirm } = useFeedback();
  const schema: AnyObjectSchema = object({
    name,
    ...moreRules,
    ...NOTES_AND_TAGS,
  });
  const form = useForm<
    PlaceValues & { tagText: string; original: PlaceValues }
  >({
    defaultValues: { ...start, tagText: '', original: start },
    resolver: yupResolver(schema),
  });
  const { isDirty } = form.formState;

  const dropDraft = usePlaceDraft(form, target);

  function close() {
    dropDraft();
    onClose();
  }

  async function cancel() {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) {
      close();
    }
  }

  return { form, close, cancel };
}
