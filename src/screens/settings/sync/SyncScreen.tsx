import { SwitchRow } from '@/components/forms/SwitchRow';
import { Group } from '@/components/layout/Group';
import { Page } from '@/components/layout/Page';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { useSyncAccount } from '@/hooks/sync/useSyncStatus';
import { usePreference } from '@/hooks/usePreferences';
import type { ScreenProps } from '@/types/routes';
import { ReplacedTexts } from './ReplacedTexts';
import { SyncStatusPanel } from './SyncStatusPanel';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>) {
  const { cloudName, label, canChoose } = useSyncAccount();
  const { setEnabled, setWifiOnly, signIn } = useSyncActions();
  const enabled = usePreference('syncEnabled');
  const wifiOnly = usePreference('photosOnWifiOnly');
  return (
    <Page title="Sync" onBack={navigation.goBack}>
      <SyncStatusPanel />
      <ReplacedTexts />
      <Group title="Options">
        <SwitchRow
          icon="cloud"
          title={`Sync with ${cloudName}`}
          subtitle="Everything else works with this off"
          value={enabled}
          onChange={setEnabled}
        />
        <SwitchRow
          icon="wifi"
          title="Photos on Wi-Fi only"
          subtitle="Entries still sync on mobile data"
          value={wifiOnly}
          onChange={setWifiOnly}
        />
        {canChoose && label ? (
          <ListRow
            icon="user"
            title="Change account"
            subtitle={label}
            onPress={signIn}
          />
        ) : null}
      </Group>
      <AppText kind="detail" ink="muted">
        Your journal goes to a private folder in your own {cloudName}, and the
        developer cannot see it. iPhone and Android use different clouds, so to
        move between them, export your journal and restore it.
      </AppText>
    </Page>
  );
}
