import { ExportResult } from '@/components/archive/ExportResult';
import { JobSheet } from '@/components/feedback/JobSheet';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/ui/ListRow';
import { useExport } from '@/hooks/archive/useExport';
import { useRestore } from '@/hooks/archive/useRestore';
import { RestoreSheet } from './RestoreSheet';

export function BackupSection() {
  return (
    <Group title="Backup">
      <ExportRow />
      <RestoreRow />
    </Group>
  );
}

export function ExportRow() {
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

export function RestoreRow() {
  const restore = useRestore();
  return (
    <>
      <ListRow
        icon="rotate-ccw"
        title="Restore from a backup"
        subtitle={
          restore.picking
            ? 'Waiting for the file…'
            : 'Merge in an export from any device'
        }
        onPress={restore.choose}
      />
      <RestoreSheet restore={restore} />
    </>
  );
}
