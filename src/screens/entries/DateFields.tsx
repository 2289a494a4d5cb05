import { useState } from 'react';
import { SelectField } from '@/components/forms/SelectField';
import { useCore, useHostViews } from '@/hooks/useCore';
import { localDay, mealTimeAt, movedTo, wallClock } from '@/rules/mealTime';
import { usePalette } from '@/theme';
import type { DatePickerProps } from '@/types/platform';
import type { MealTime } from '@/types/records';
import { dayLabel, mealClockLabel, shortDayLabel } from '@/utils/format';

interface PickedFieldProps extends Pick<
  DatePickerProps,
  'title' | 'mode' | 'value' | 'onConfirm'
> {
  text: string | null;
  hint?: string | null;
  error?: string;
  onClear?(): void;
}

function PickedField({
  text,
  hint,
  error,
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
        hint={hint}
        error={error}
        placeholder="Any date"
        icon={picker.mode === 'datetime' ? 'calendar' : undefined}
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
  const { clock } = useCore().device;
  const today = localDay(mealTimeAt(clock.now(), clock.utcOffsetAt));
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

interface MealTimeFieldProps {
  value: MealTime;
  hint?: string | null;
  error?: string;
  onChange(time: MealTime): void;
}

export function MealTimeField({
  value,
  hint,
  error,
  onChange,
}: MealTimeFieldProps) {
  const { clock } = useCore().device;
  return (
    <PickedField
      title="Date and time"
      mode="datetime"
      text={`${dayLabel(localDay(value))}, ${mealClockLabel(value)}`}
      hint={hint}
      error={error}
      value={wallClock(value)}
      onConfirm={reading =>
        onChange(movedTo(value, reading, clock.utcOffsetAt))
      }
    />
  );
}
