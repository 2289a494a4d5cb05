import { JobSheet } from '@/components/feedback/JobSheet';
import { Notice } from '@/components/feedback/Notice';
import { ActionButton } from '@/components/forms/ActionButton';
import { ButtonRow } from '@/components/layout/Stack';
import { useCloudSwitch } from '@/hooks/sync/useCloudSwitch';
import { useSyncQuestion } from '@/hooks/sync/useSyncQuestion';

/** What sync may put over any tab: its questions, and a switch of cloud. */
export function SyncSheets() {
  useSyncQuestion();
  const job = useCloudSwitch();
  return (
    <JobSheet title="Switch cloud" job={job}>
      {({ obstacle, goAnyway }) => (
        <>
          <Notice tone="warning" text={obstacle} />
          <ButtonRow>
            <ActionButton
              kind="quiet"
              text="Not now"
              grow={1}
              onPress={job.reset}
            />
            <ActionButton
              kind="outlined"
              text="Switch anyway"
              grow={1}
              onPress={goAnyway}
            />
          </ButtonRow>
        </>
      )}
    </JobSheet>
  );
}
