import { useController, useFormContext } from 'react-hook-form';
import { FormTextField } from '@/components/forms/FormTextField';
import { ChipWrap, Column } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import {
  useCalorieEstimate,
  useFormValue,
} from '@/hooks/editor/useEditorHints';
import type { EntryForm } from '@/types/drafts';
import { kcalLabel } from '@/utils/format';
import { MealTimeField } from '../DateFields';

export function TimeField() {
  const { setValue } = useFormContext<EntryForm>();
  const { field, fieldState } = useController<EntryForm, 'time'>({
    name: 'time',
  });
  return (
    <MealTimeField
      value={field.value}
      error={fieldState.error?.message}
      hint={useFormValue('timeSetBy') === 'photo' ? 'From the photo' : null}
      onChange={time => {
        field.onChange(time);
        setValue('timeSetBy', 'user');
      }}
    />
  );
}

/** Gives a function that fills the calories field with a suggestion, or clears it. */
export function useSuggestCalories() {
  const { setValue } = useFormContext<EntryForm>();
  return (kcal: number | null) => {
    setValue('calories', String(kcal ?? ''), { shouldValidate: true });
    setValue('caloriesSource', kcal === null ? 'none' : 'suggested');
  };
}

export function CaloriesField() {
  const { setValue } = useFormContext<EntryForm>();
  const suggest = useSuggestCalories();
  const estimate = useCalorieEstimate();
  const filled = useFormValue('calories') !== '';
  return (
    <Column gap="xs">
      <FormTextField
        name="calories"
        label="Calories (estimate)"
        placeholder="kcal"
        inputMode="numeric"
        onChangeText={text =>
          setValue('caloriesSource', text ? 'user' : 'none')
        }
        end={
          filled && (
            <IconButton
              icon="x"
              look="quiet"
              label="Clear calories"
              onPress={() => suggest(null)}
            />
          )
        }
      />
      {estimate !== null && !filled && (
        <ChipWrap>
          <Chip
            look="tinted"
            icon="zap"
            text={`Use estimate: ${kcalLabel(estimate)}`}
            onPress={() => suggest(estimate)}
          />
        </ChipWrap>
      )}
    </Column>
  );
}
