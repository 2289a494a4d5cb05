import { ProgressPanel } from '@/components/feedback/ProgressPanel';
import { Group } from '@/components/layout/Group';
import { Sheet } from '@/components/modals/Sheet';
import { ListRow } from '@/components/ui/ListRow';
import { useErase } from '@/hooks/archive/useErase';

export function EraseSection() {
  const { cloudName, fraction, erase } = useErase();
  return (
    <Group title="Erase">
      <ListRow
        icon="trash-2"
        tone="danger"
        title="Erase this device’s journal"
        subtitle="The cloud copy and your other devices keep theirs"
        onPress={() => erase('device')}
      />
      <ListRow
        icon="cloud-off"
        tone="danger"
        title="Erase the cloud copy"
        subtitle={`Removes your journal from ${cloudName}`}
        onPress={() => erase('cloud')}
      />
      {fraction !== null && (
        <Sheet title="Erasing">
          <ProgressPanel
            progress={{ doing: 'Removing entries and photos', fraction }}
          />
        </Sheet>
      )}
    </Group>
  );
}
