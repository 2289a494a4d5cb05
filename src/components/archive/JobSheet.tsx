import type { ReactNode } from 'react';
import type { JobState } from '@/types/archive';
import { Notice } from '../feedback/Notice';
import { ActionButton } from '../forms/ActionButton';
import { Sheet } from '../modals/Sheet';
import { AppText } from '../ui/AppText';
import { ProgressPanel } from './ProgressPanel';

interface JobSheetProps<Result> {
  title: string;
  state: JobState<Result>;
  retry: { text: string; onPress(): void };
  onCancel(): void;
  onClose(): void;
  children(result: Result): ReactNode;
}

/** One sheet from start to finish. While it works, a stray tap outside does not cancel it. */
export function JobSheet<Result>({
  title,
  state,
  retry,
  onCancel,
  onClose,
  children,
}: JobSheetProps<Result>) {
  if (state.status === 'idle') {
    return null;
  }
  return (
    <Sheet
      title={title}
      onClose={state.status === 'working' ? undefined : onClose}>
      {state.status === 'working' && (
        <ProgressPanel progress={state} onCancel={onCancel} />
      )}
      {state.status === 'done' && children(state.result)}
      {state.status === 'failed' && (
        <>
          <Notice tone="danger" text={state.message} />
          <AppText ink="muted">Your journal has not been changed.</AppText>
          <ActionButton kind="outlined" {...retry} />
        </>
      )}
    </Sheet>
  );
}
