import { BackupReview } from '@/components/archive/BackupReview';
import { JobSheet } from '@/components/feedback/JobSheet';
import type { useRestore } from '@/hooks/archive/useRestore';
import { useCore } from '@/hooks/useCore';
import { mealTimeAt } from '@/rules/meals/mealTime';

export function RestoreSheet({
  restore: { job, choose, restore },
}: {
  restore: ReturnType<typeof useRestore>;
}) {
  const { utcOffsetAt } = useCore().device.clock;
  return (
    <JobSheet
      title="Restore from a backup"
      job={job}
      retry={{ text: 'Choose a file', onPress: choose }}>
      {reviewed => (
        <BackupReview
          summary={reviewed.summary}
          exported={mealTimeAt(reviewed.summary.exportedAt, utcOffsetAt)}
          onRestore={bringBack => restore(reviewed, bringBack)}
          onCancel={job.reset}
        />
      )}
    </JobSheet>
  );
}
