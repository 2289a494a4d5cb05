import { BackupReview } from '@/components/archive/BackupReview';
import { JobSheet } from '@/components/feedback/JobSheet';
import type { useRestore } from '@/hooks/archive/useRestore';

export function RestoreSheet({
  restore: { job, choose, restore },
}: {
  restore: ReturnType<typeof useRestore>;
}) {
  return (
    <JobSheet
      title="Restore from a backup"
      job={job}
      retry={{ text: 'Choose a file', onPress: choose }}>
      {reviewed => (
        <BackupReview
          summary={reviewed.summary}
          onRestore={bringBack => restore(reviewed, bringBack)}
          onCancel={job.reset}
        />
      )}
    </JobSheet>
  );
}
