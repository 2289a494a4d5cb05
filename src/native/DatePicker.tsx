import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { Platform } from 'react-native';
import PickerDialog from 'react-native-modal-datetime-picker';
import { wallClock } from '@/rules/meals/mealTime';
import { lockedAtom } from '@/store/atoms/lock';
import { DARK, LIGHT } from '@/theme/palettes';
import type { DatePickerProps } from '@/types/platform';

/** The picker runs in UTC, where every wall-clock reading exists and none shifts. */
export function DatePicker({
  visible,
  title,
  mode,
  value,
  dark,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  // Android asks for the day, then the time. The library would join them in the local zone.
  const inTwoSteps = Platform.OS === 'android' && mode === 'datetime';
  const [chosenDay, setChosenDay] = useState<Date | null>(null);
  // It is a window of the system's, which the lock screen cannot cover.
  const locked = useAtomValue(lockedAtom);
  const step = chosenDay ? 'time' : 'date';

  function confirm(date: Date) {
    if (inTwoSteps && !chosenDay) {
      setChosenDay(date);
    } else {
      setChosenDay(null);
      onConfirm(wallClock({ eatenAt: date.getTime(), utcOffset: 0 }));
    }
  }

  function cancel() {
    setChosenDay(null);
    onCancel();
  }

  return (
    <PickerDialog
      key={step}
      accessibilityLabel={title}
      isVisible={visible && !locked}
      mode={inTwoSteps ? step : mode}
      date={chosenDay ?? new Date(`${value}:00Z`)}
      timeZoneName="UTC"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      isDarkModeEnabled={dark}
      accentColor={(dark ? DARK : LIGHT).accent}
      buttonTextColorIOS={(dark ? DARK : LIGHT).accent}
      modalPropsIOS={{
        supportedOrientations: [
          'portrait',
          'portrait-upside-down',
          'landscape',
        ],
      }}
      onConfirm={confirm}
      onCancel={cancel}
    />
  );
}
