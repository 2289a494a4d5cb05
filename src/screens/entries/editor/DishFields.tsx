import { useController, useFormContext } from 'react-hook-form';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FormTextField } from '@/components/forms/FormTextField';
import { StarPicker } from '@/components/forms/StarPicker';
import { ChipStrip, Column } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { useDishNames } from '@/hooks/editor/useEditorHints';
import type { EntryForm } from '@/types/drafts';

export function DishField({ autoFocus }: { autoFocus: boolean }) {
  const { setValue } = useFormContext<EntryForm>();
  const names = useDishNames();
  return (
    <Column gap="xs">
      <FormTextField
        name="dishName"
        label="Dish name"
        placeholder="What did you have?"
        autoFocus={autoFocus}
        enterKeyHint="done"
      />
      {names.length > 0 && (
        <ChipStrip>
          {names.map(name => (
            <Chip
              key={name}
              text={name}
              onPress={() =>
                setValue('dishName', name, { shouldValidate: true })
              }
            />
          ))}
        </ChipStrip>
      )}
    </Column>
  );
}

export function RatingField() {
  const { field, fieldState } = useController<EntryForm, 'rating'>({
    name: 'rating',
  });
  return (
    <FieldFrame label="Rating" error={fieldState.error?.message}>
      <StarPicker
        value={field.value}
        invalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
