import { useFormContext, useWatch } from 'react-hook-form';
import { type NotesAndTags, typedTagsProblem } from '@/rules/formFields';
import {
  type NameChoice,
  nameOffers,
  withToggled,
  withTyped,
} from '@/rules/editor/nameOffers';
import { useTags } from './useTags';

const SUGGESTED_TAGS = 6;

/** For a field where Enter adds a name and leaves the keyboard up for the next. */
export const ADDS_ON_ENTER = {
  enterKeyHint: 'done',
  submitBehavior: 'submit',
  blurOnSubmit: false,
} as const;

/** The tags of the surrounding form. The `likely` ones are offered first. */
export function useTagsField(likely?: string[]) {
  const { control, setValue, trigger, clearErrors } =
    useFormContext<NotesAndTags>();
  const choice = useWatch({
    control,
    name: ['tagNames', 'tagText'],
    compute: ([names, text]) => ({ names, text }),
  });
  const known = useTags().data ?? [];

  function adopt(next: NameChoice) {
    clearErrors('tagText');
    setValue('tagNames', next.names, { shouldDirty: true });
    setValue('tagText', next.text, { shouldDirty: true });
  }

  function addTyped() {
    if (typedTagsProblem(choice.text)) {
      void trigger('tagText');
    } else {
      adopt(withTyped(choice, known));
    }
  }

  return {
    ...nameOffers(choice, known, SUGGESTED_TAGS, likely),
    typing: choice.text.trim() !== '',
    addTyped,
    toggle: (name: string) => adopt(withToggled(choice, name)),
    input: { ...ADDS_ON_ENTER, onSubmitEditing: addTyped },
  };
}
