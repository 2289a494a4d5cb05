import { useEffect } from 'react';
import { FormTextField } from '@/components/forms/FormTextField';
import { ChipWrap, Column } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import {
  useCalorieEstimate,
  useFormValue,
} from '@/hooks/editor/useEditorHints';
import { useOpenForm } from '@/hooks/editor/useOpenForm';
import { suggestedCalories } from '@/rules/editor/estimate';
import { kcalLabel } from '@/rules/labels';

export function CaloriesField() {
  const form = useOpenForm();
  const estimate = useCalorieEstimate();
  const filled = useFormValue('calories') !== '';

  // Renaming a dish clears its suggested calories. The new name may have a figure of its own.
  const lapsed = useFormValue('caloriesSource') === 'suggested' && !filled;
  useEffect(() => {
    if (lapsed && estimate !== null) {
      form.change({ calories: String(estimate) });
    }
  }, [form, lapsed, estimate]);

  return (
    <Column gap="xs">
      <FormTextField
        name="calories"
        label="Calories (estimate)"
        placeholder="kcal"
        inputMode="numeric"
        onChangeText={text =>
          form.change({ caloriesSource: text ? 'user' : 'none' })
        }
        end={
          filled && (
            <IconButton
              icon="x"
              look="quiet"
              label="Clear calories"
              onPress={() => form.change(suggestedCalories(null))}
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
            onPress={() => form.change(suggestedCalories(estimate))}
          />
        </ChipWrap>
      )}
    </Column>
  );
}
