import { useNavigation } from '@react-navigation/native';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/ui/ListRow';
import { useClouds } from '@/hooks/sync/useClouds';
import { dotted } from '@/utils/text';
import { SyncStatusPanel } from './SyncStatusPanel';

export function SyncSection() {
  const navigation = useNavigation();
  const { cloudName, account } = useClouds();
  return (
    <Group title="Sync" gap="sm">
      <SyncStatusPanel />
      <ListRow
        icon="cloud"
        title="Sync options"
        subtitle={dotted(cloudName, account?.label)}
        onPress={() => navigation.navigate('Sync')}
      />
    </Group>
  );
}
