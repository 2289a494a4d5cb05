import { BackupReview } from '@/components/archive/BackupReview';
import { ExportResult } from '@/components/archive/ExportResult';
import { JobSheet } from '@/components/feedback/JobSheet';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/ui/ListRow';
import { useExport } from '@/hooks/archive/useExport';
import { useRestore } from '@/hooks/archive/useRestore';

export function BackupSection() {
  return (
    <Group title="Backup">
      <ExportRow />
      <RestoreRow />
    </Group>
  );
}

function ExportRow() {
  const { job, start, share } = useExport();
  const title = 'Export journal';
  return (
    <>
      <ListRow
        icon="archive"
        title={title}
        subtitle="One zip with every entry, place and photo"
        onPress={start}
      />
      <JobSheet
        title={title}
        job={job}
        retry={{ text: 'Try again', onPress: start }}>
        {exported => (
          <ExportResult
            exported={exported}
            onShare={() => share(exported)}
            onDone={job.reset}
          />
        )}
      </JobSheet>
    </>
  );
}

function RestoreRow() {
  const { job, picking, choose, restore } = useRestore();
  const title = 'Restore from a backup';
  return (
    <>
      <ListRow
        icon="rotate-ccw"
        title={title}
        subtitle={
          picking
            ? 'Waiting for the file…'
            : 'Merge in an export from any device'
        }
        onPress={choose}
      />
      <JobSheet
        title={title}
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
    </>
  );
}
