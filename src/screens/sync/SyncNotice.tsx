import { useNavigation } from '@react-navigation/native';
import { Notice } from '@/components/feedback/Notice';
import { useSyncWarning } from '@/hooks/sync/useSyncStatus';

/** Shows nothing while sync is well, or off. */
export function SyncNotice() {
  const navigation = useNavigation();
  const warning = useSyncWarning();
  return warning ? (
    <Notice
      tone="warning"
      icon="cloud-off"
      text={warning}
      action={{
        text: 'Check sync',
        onPress: () => navigation.navigate('Sync'),
      }}
    />
  ) : null;
}
