import { JobSheet } from '@/components/feedback/JobSheet';
import { Notice } from '@/components/feedback/Notice';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { Group } from '@/components/layout/Group';
import { Page } from '@/components/layout/Page';
import { Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { GlyphCircle } from '@/components/ui/GlyphCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useRecovery, useRecoveryStanding } from '@/hooks/recovery/useRecovery';
import { useGo } from '@/hooks/useGo';
import { sizeLabel } from '@/rules/archive/refusals';
import { lossText, recoveryWords } from '@/rules/recovery/wording';
import type { RecoveryStanding } from '@/types/recovery';
import type { ScreenProps } from '@/types/routes';
import { mealDateLabel } from '@/rules/labels';
import { counted } from '@/utils/text';
import { ExportRow, RestoreRow } from '../archive/BackupSection';
import { SyncSection } from '../sync/SyncSection';

export function RecoveryScreen({ navigation }: ScreenProps<'Recovery'>) {
  const query = useRecoveryStanding();
  const { data: standing } = query;
  return (
    <Page
      title="Recovery"
      onBack={navigation.goBack}
      footer={
        <ActionButton
          kind={standing?.entries ? 'filled' : 'outlined'}
          text="Continue"
          onPress={navigation.goBack}
        />
      }>
      {standing ? <Standing {...standing} /> : <Pending query={query} />}
    </Page>
  );
}

function Standing(standing: RecoveryStanding) {
  const { report, toCheck, strayPhotos, damagedBytes } = standing;
  const { job, savePhotos, deletePhotos, deleteFile } = useRecovery();
  const go = useGo();
  const { title, message } = recoveryWords(standing);
  const loss = report.cause === 'damaged' && lossText(report);
  return (
    <>
      <Column gap="sm">
        <GlyphCircle name="life-buoy" size={48} />
        <AppText kind="title" role="heading">
          {title}
        </AppText>
        <AppText ink="muted" aria-live="polite">
          {message}
        </AppText>
        {loss ? <Notice tone="warning" text={loss} /> : null}
      </Column>
      {loss === '' ? (
        <Group title="In case it happens again">
          <ExportRow />
        </Group>
      ) : (
        <>
          <Group title="Backup">
            <RestoreRow />
            {standing.entries > 0 && <ExportRow />}
          </Group>
          <SyncSection />
        </>
      )}
      {toCheck.length > 0 && (
        <Group title="Entries to check">
          {toCheck.map(entry => (
            <ListRow
              key={entry.id}
              icon="edit-3"
              title={entry.dishName}
              subtitle={mealDateLabel(entry)}
              onPress={() => go('EntryDetail', { entryId: entry.id })}
            />
          ))}
        </Group>
      )}
      {strayPhotos > 0 && (
        <Group title={`${counted(strayPhotos, 'photo')} without an entry`}>
          <AppText kind="detail" ink="muted">
            Each is kept on this device, and rejoins its entry when that comes
            back.
          </AppText>
          <ListRow icon="share" title="Save as a zip" onPress={savePhotos} />
          <ListRow
            icon="trash-2"
            tone="danger"
            title="Delete from this device"
            onPress={() => deletePhotos(strayPhotos)}
          />
        </Group>
      )}
      {damagedBytes > 0 && (
        <Group title="Set aside">
          <ListRow
            icon="trash-2"
            tone="danger"
            title="Delete the damaged file"
            subtitle={`Frees ${sizeLabel(damagedBytes)}`}
            onPress={deleteFile}
          />
        </Group>
      )}
      <JobSheet title="Save photos" job={job} />
    </>
  );
}
