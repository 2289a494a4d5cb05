import { useState } from 'react';
import { SelectField } from '@/components/forms/SelectField';
import { useHostViews } from '@/hooks/useCore';
import { useToday } from '@/hooks/useToday';
import { usePalette } from '@/theme';
import type { DatePickerProps } from '@/types/platform';
import { shortDayLabel } from '@/rules/labels';

interface PickedFieldProps extends Pick<
  DatePickerProps,
  'title' | 'mode' | 'value' | 'onConfirm'
> {
  text: string | null;
  onClear?(): void;
}

function PickedField({
  text,
  onClear,
  onConfirm,
  ...picker
}: PickedFieldProps) {
  const { DatePicker } = useHostViews();
  const [visible, setVisible] = useState(false);
  return (
    <>
      <SelectField
        label={picker.title}
        value={text}
        placeholder="Any date"
        onPress={() => setVisible(true)}
        onClear={onClear}
      />
      <DatePicker
        {...picker}
        visible={visible}
        dark={usePalette().dark}
        onCancel={() => setVisible(false)}
        onConfirm={reading => {
          setVisible(false);
          onConfirm(reading);
        }}
      />
    </>
  );
}

interface DayFieldProps {
  label: string;
  value: string | null;
  onChange(day: string): void;
  onClear?(): void;
}

export function DayField({ label, value, onChange, onClear }: DayFieldProps) {
  const today = useToday();
  return (
    <PickedField
      title={label}
      mode="date"
      text={value && shortDayLabel(value)}
      value={`${value ?? today}T12:00`}
      onClear={onClear}
      onConfirm={reading => onChange(reading.slice(0, today.length))}
    />
  );
}
