import { SwitchRow } from '@/components/forms/SwitchRow';
import { Group } from '@/components/layout/Group';
import { Page } from '@/components/layout/Page';
import { Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useClouds } from '@/hooks/sync/useClouds';
import { useAskToSwitch } from '@/hooks/sync/useCloudSwitch';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { usePreference } from '@/hooks/usePreferences';
import { CLOUD_NAMES } from '@/rules/sync/clouds';
import type { CloudKind } from '@/types/cloud';
import type { ScreenProps } from '@/types/routes';
import { ReplacedTexts } from './ReplacedTexts';
import { SyncStatusPanel } from './SyncStatusPanel';

const CLOUDS: ({ kind: CloudKind } & Pick<
  ListRowProps,
  'icon' | 'subtitle'
>)[] = [
  { kind: 'icloud', icon: 'cloud', subtitle: 'For iPhone and iPad' },
  {
    kind: 'drive',
    icon: 'hard-drive',
    subtitle: 'For iPhone, iPad and Android',
  },
];

export function SyncScreen({ navigation }: ScreenProps<'Sync'>) {
  const { cloud, otherCloud, cloudName, account } = useClouds();
  const { setEnabled, setWifiOnly, signIn, signOut } = useSyncActions();
  const askToSwitch = useAskToSwitch();
  const enabled = usePreference('syncEnabled');
  const wifiOnly = usePreference('photosOnWifiOnly');
  return (
    <Page title="Sync" onBack={navigation.goBack}>
      <SyncStatusPanel />
      <ReplacedTexts />
      <Group title="Options">
        <SwitchRow
          icon="refresh-cw"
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
      </Group>
      {otherCloud && (
        <Group title="Cloud">
          <Column role="radiogroup" aria-label="Cloud">
            {CLOUDS.map(({ kind, ...look }) => (
              <ListRow
                key={kind}
                {...look}
                title={CLOUD_NAMES[kind]}
                choice={{ role: 'radio', checked: kind === cloud.kind }}
                onPress={() => kind !== cloud.kind && askToSwitch(kind)}
              />
            ))}
          </Column>
        </Group>
      )}
      {cloud.signIn && account && (
        <Group title="Account">
          <ListRow
            icon="user"
            title="Change account"
            subtitle={account.label}
            onPress={signIn}
          />
          <ListRow icon="log-out" title="Sign out" onPress={signOut} />
        </Group>
      )}
      <AppText kind="detail" ink="muted">
        Your journal goes to a private folder in your own {cloudName}, and the
        developer cannot see it.
        {cloud.kind === 'drive' && !otherCloud
          ? ' To sync with an iPhone or iPad, choose Google Drive there too.'
          : ''}
      </AppText>
    </Page>
  );
}
