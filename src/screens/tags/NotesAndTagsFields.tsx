import { useController, useFormContext } from 'react-hook-form';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FormTextField } from '@/components/forms/FormTextField';
import { ChipStrip, ChipWrap } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_NOTES_LENGTH } from '@/constants/limits';
import { useTags } from '@/hooks/useTags';
import {
  type NotesAndTags,
  typedNames,
  typedTagsProblem,
  withNames,
} from '@/rules/forms/formFields';
import { tagKey } from '@/rules/tags';
import { foldText } from '@/utils/fold';
import { counted, visibleLength } from '@/utils/text';

const SUGGESTED_TAGS = 6;
const COUNT_DOWN_FROM = 200;

export function NotesField({ placeholder }: { placeholder: string }) {
  const { value } = useController<NotesAndTags, 'notes'>({
    name: 'notes',
  }).field;
  const nearLimit = value.length > MAX_NOTES_LENGTH - COUNT_DOWN_FROM;
  const left = nearLimit ? MAX_NOTES_LENGTH - visibleLength(value) : null;
  return (
    <FormTextField
      multiline
      name="notes"
      label="Notes"
      placeholder={placeholder}
      hint={
        left === null
          ? null
          : `${counted(Math.abs(left), 'character')} ${left < 0 ? 'too many' : 'left'}`
      }
    />
  );
}

export function TagsField() {
  const { trigger } = useFormContext<NotesAndTags>();
  const names = useController<NotesAndTags, 'tagNames'>({
    name: 'tagNames',
  }).field;
  const typed = useController<NotesAndTags, 'tagText'>({
    name: 'tagText',
  }).field;
  const known = useTags().data ?? [];
  const chosen = new Set(names.value.map(tagKey));
  const start = foldText(typed.value.trim());
  const suggested = known
    .filter(
      tag =>
        !chosen.has(tagKey(tag.name)) && foldText(tag.name).includes(start),
    )
    .slice(0, SUGGESTED_TAGS);

  function add(added: string[]) {
    names.onChange(withNames(names.value, added));
    typed.onChange('');
  }

  function addTyped() {
    if (typedTagsProblem(typed.value)) {
      void trigger('tagText');
    } else {
      add(
        typedNames(typed.value).map(
          name =>
            known.find(tag => tagKey(tag.name) === tagKey(name))?.name ?? name,
        ),
      );
    }
  }

  return (
    <FieldFrame label="Tags">
      {names.value.length > 0 && (
        <ChipWrap>
          {names.value.map(name => (
            <Chip
              key={name}
              selected
              text={name}
              endIcon="x"
              onPress={() =>
                names.onChange(names.value.filter(other => other !== name))
              }
            />
          ))}
        </ChipWrap>
      )}
      <FormTextField
        hideLabel
        name="tagText"
        label="Add a tag"
        placeholder="Add a tag"
        icon="tag"
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={addTyped}
        end={
          start !== '' && (
            <IconButton
              icon="plus"
              look="quiet"
              label="Add this tag"
              onPress={addTyped}
            />
          )
        }
      />
      {suggested.length > 0 && (
        <ChipStrip>
          {suggested.map(tag => (
            <Chip
              key={tag.key}
              text={tag.name}
              dot={tag.color}
              selected={false}
              onPress={() => add([tag.name])}
            />
          ))}
        </ChipStrip>
      )}
    </FieldFrame>
  );
}
