import { useMemo } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FormTextField } from '@/components/forms/FormTextField';
import { ChipStrip, ChipWrap } from '@/components/layout/Stack';
import { NameChips } from '@/components/tags/NameChips';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_NOTES_LENGTH } from '@/constants/limits';
import { useTagsField } from '@/hooks/tags/useTagsField';
import { hasNotesLimit, type NotesAndTags } from '@/rules/formFields';
import { counted, visibleLength } from '@/utils/text';

const COUNT_DOWN_FROM = 200;

export function NotesField({ placeholder }: { placeholder: string }) {
  const { value } = useController<NotesAndTags, 'notes'>({
    name: 'notes',
  }).field;
  const original = useFormContext<NotesAndTags>().getValues('original');
  const isLimited = useMemo(() => hasNotesLimit(original), [original]);
  const nearLimit =
    isLimited && value.length > MAX_NOTES_LENGTH - COUNT_DOWN_FROM;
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
  const tags = useTagsField();
  return (
    <FieldFrame label="Tags">
      {tags.atHand.length > 0 && (
        <ChipWrap>
          <NameChips names={tags.atHand} onToggle={tags.toggle} />
        </ChipWrap>
      )}
      <FormTextField
        hideLabel
        name="tagText"
        label="Add a tag"
        placeholder="Add a tag"
        icon="tag"
        autoCapitalize="none"
        {...tags.input}
        end={
          tags.typing && (
            <IconButton
              icon="plus"
              look="quiet"
              label="Add this tag"
              onPress={tags.addTyped}
            />
          )
        }
      />
      {tags.suggested.length > 0 && (
        <ChipStrip>
          <NameChips names={tags.suggested} onToggle={tags.toggle} />
        </ChipStrip>
      )}
    </FieldFrame>
  );
}
