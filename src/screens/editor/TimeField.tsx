import { useState } from 'react';
import { useController } from 'react-hook-form';
import { RowField } from '@/components/forms/RowField';
import { ChipWrap, Column } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { useFormValue } from '@/hooks/editor/useEditorHints';
import { useOpenForm } from '@/hooks/editor/useOpenForm';
import { useCore, useHostViews } from '@/hooks/useCore';
import { useNow, useToday } from '@/hooks/useToday';
import { clueOfPhotos } from '@/rules/editor/preselect';
import { timeSource } from '@/rules/editor/sources';
import { withinOneMeal } from '@/rules/meals/grouping';
import { movedTo, wallClock } from '@/rules/meals/mealTime';
import type { EditorStart } from '@/services/editor/drafts';
import { usePalette } from '@/theme';
import type { EntryForm } from '@/types/drafts';
import { mealDateLabel, mealTimeLabel } from '@/rules/labels';

export interface TimeFieldProps {
  start: EditorStart;
  onFollowPhoto(): void;
}

export function TimeField({ start, onFollowPhoto }: TimeFieldProps) {
  const { clock } = useCore().device;
  const { DatePicker } = useHostViews();
  const form = useOpenForm();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const { fieldState } = useController<EntryForm, 'time'>({
    name: 'time',
  });
  const time = useFormValue('time');
  const timeSetBy = useFormValue('timeSetBy');
  const { earlierVisit, resumed } = start;
  const { original } = start.form;
  const taken = clueOfPhotos(
    { clues: useFormValue('clues'), photos: useFormValue('photos') },
    useNow(),
  ).time;

  return (
    <Column>
      <RowField
        label="Date and time"
        icon="clock"
        value={mealTimeLabel(time, today)}
        detail={timeSource({ time, timeSetBy, original, today, resumed })}
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
      />
      {timeSetBy === 'table' && taken && !withinOneMeal(taken, time) && (
        <ChipWrap>
          <Chip
            look="tinted"
            icon="image"
            text="Use the photo’s date and place"
            onPress={onFollowPhoto}
          />
        </ChipWrap>
      )}
      {timeSetBy === 'default' &&
        earlierVisit &&
        !withinOneMeal(earlierVisit, time) && (
          <ChipWrap>
            <Chip
              look="tinted"
              icon="rotate-ccw"
              text={`Add to the meal of ${mealDateLabel(earlierVisit)}`}
              onPress={() =>
                form.change({ time: earlierVisit, timeSetBy: 'table' })
              }
            />
          </ChipWrap>
        )}
      <DatePicker
        title="Date and time"
        mode="datetime"
        visible={picking}
        value={wallClock(time)}
        dark={usePalette().dark}
        onCancel={() => setPicking(false)}
        onConfirm={reading => {
          setPicking(false);
          form.change({
            timeSetBy: 'user',
            time: movedTo(time, reading, clock.utcOffsetAt),
          });
        }}
      />
    </Column>
  );
}
