import type { JobProgress } from '@/types/job';
import { ActionButton } from '../forms/ActionButton';
import { Column } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { Meter } from '../ui/Meter';

interface ProgressPanelProps {
  progress: JobProgress;
  /** Left out for work that cannot stop. */
  onCancel?(): void;
}

export function ProgressPanel({
  progress: { doing, fraction },
  onCancel,
}: ProgressPanelProps) {
  return (
    <>
      <Column gap="sm">
        <AppText aria-live="polite">{doing}…</AppText>
        <Meter label={doing} fraction={fraction} />
        <AppText kind="small" ink="muted">
          Keep Spoonmark open until this finishes.
        </AppText>
      </Column>
      {onCancel && (
        <ActionButton kind="quiet" text="Cancel" onPress={onCancel} />
      )}
    </>
  );
}
