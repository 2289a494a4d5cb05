import type { ArchiveProgress } from '@/types/archive';
import { ActionButton } from '../forms/ActionButton';
import { Column } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { Meter } from '../ui/Meter';

interface ProgressPanelProps {
  progress: ArchiveProgress;
  /** Left out for work that cannot stop. */
  onCancel?(): void;
}

const STAGES: Record<ArchiveProgress['stage'], string> = {
  fetching: 'Fetching photos from the cloud',
  writing: 'Writing entries and places',
  packing: 'Making the zip',
  reading: 'Checking the backup',
  unpacking: 'Unpacking photos',
  preparing: 'Preparing photos',
  saving: 'Adding to your journal',
  erasing: 'Removing entries and photos',
  stopping: 'Stopping',
};

export function ProgressPanel({ progress, onCancel }: ProgressPanelProps) {
  const stage = STAGES[progress.stage];
  return (
    <>
      <Column gap="sm">
        <AppText aria-live="polite">{stage}…</AppText>
        <Meter label={stage} fraction={progress.fraction} />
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
