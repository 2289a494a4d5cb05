import { useController, useFormContext } from 'react-hook-form';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { StarPicker } from '@/components/forms/StarPicker';
import { TextField } from '@/components/forms/TextField';
import { ChipStrip, Column } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { useDishNames } from '@/hooks/editor/useEditorHints';
import { useOpenForm } from '@/hooks/editor/useOpenForm';
import { renamedDish } from '@/rules/editor/estimate';
import type { EntryForm } from '@/types/drafts';

export function DishField({ autoFocus }: { autoFocus: boolean }) {
  const { setFocus } = useFormContext<EntryForm>();
  const { field, fieldState } = useController<EntryForm, 'dishName'>({
    name: 'dishName',
  });
  const { ref } = field;
  const form = useOpenForm();
  const names = useDishNames();
  const rename = (name: string) => form.change(renamedDish(form.read(), name));
  return (
    <Column gap="xs">
      <TextField
        ref={ref}
        label="Dish name"
        placeholder="What did you have?"
        value={field.value}
        error={fieldState.error?.message}
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={rename}
        onSubmitEditing={() => setFocus('price')}
      />
      {names.length > 0 && (
        <ChipStrip>
          {names.map(name => (
            <Chip key={name} text={name} onPress={() => rename(name)} />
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
    <FieldFrame error={fieldState.error?.message}>
      <StarPicker
        centred
        value={field.value}
        invalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
