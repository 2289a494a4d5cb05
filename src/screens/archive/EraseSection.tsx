import { JobSheet } from '@/components/feedback/JobSheet';
import { Notice } from '@/components/feedback/Notice';
import { ActionButton } from '@/components/forms/ActionButton';
import { Group } from '@/components/layout/Group';
import { ButtonRow, Column } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import {
  useDeviceWarning,
  useEraseDevice,
} from '@/hooks/archive/useEraseDevice';
import { useClouds } from '@/hooks/sync/useClouds';
import { useEraseCloud } from '@/hooks/sync/useEraseCloud';

export function EraseSection() {
  const { cloud, cloudName } = useClouds();
  const here = useEraseDevice();
  const there = useEraseCloud();
  const eraseCloud = () => there.erase(cloud.kind);
  return (
    <Group title="Erase">
      <ListRow
        icon="trash-2"
        tone="danger"
        title="Erase this device’s journal"
        subtitle="Leaves the cloud and your other devices alone"
        onPress={here.ask}
      />
      <ListRow
        icon="cloud-off"
        tone="danger"
        title="Erase the cloud copy"
        subtitle={`Removes your journal from ${cloudName}`}
        onPress={eraseCloud}
      />
      {here.asking && (
        <EraseDeviceSheet onClose={here.close} onErase={here.erase} />
      )}
      <JobSheet
        title="Erase this device’s journal"
        job={{ ...here.job, cancel: undefined }}
        retry={{ text: 'Try again', onPress: here.erase }}
      />
      <JobSheet
        title="Erase the cloud copy"
        job={there.job}
        retry={{ text: 'Try again', onPress: eraseCloud }}
      />
    </Group>
  );
}

function EraseDeviceSheet({
  onClose,
  onErase,
}: Record<'onClose' | 'onErase', () => void>) {
  const { cloud, cloudName } = useClouds();
  const warning = useDeviceWarning();
  return (
    <Sheet title="Erase this device’s journal?" onClose={onClose}>
      <Column aria-live="polite">
        <Notice {...warning} />
      </Column>
      <AppText ink="muted">
        This removes every entry, place, tag and photo from this device, and{' '}
        {cloud.signOut ? `signs out of ${cloudName}` : 'turns sync off'}.
      </AppText>
      <AppText ink="muted">
        Drafts, replaced text and whatever is in Recently deleted never sync, so
        they will be lost for good.
      </AppText>
      <ButtonRow>
        <ActionButton kind="quiet" text="Cancel" grow={1} onPress={onClose} />
        <ActionButton kind="danger" text="Erase" grow={1} onPress={onErase} />
      </ButtonRow>
    </Sheet>
  );
}
