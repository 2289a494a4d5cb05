import { useNavigation } from '@react-navigation/native';
import { Group } from '@/components/layout/Group';
import { Page } from '@/components/layout/Page';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { deletedReading } from '@/hooks/entries/useRecentlyDeleted';
import { useGo } from '@/hooks/useGo';
import { useReadAhead } from '@/hooks/useReadAhead';
import { version } from '../../../package.json';
import { BackupSection } from '../archive/BackupSection';
import { EraseSection } from '../archive/EraseSection';
import { ImportSection } from '../import/ImportSection';
import { LockRow } from './LockRow';
import { LoggingSection } from './LoggingSection';
import { OlderPhotosRow } from './OlderPhotosRow';
import { PreferencesSection } from './PreferencesSection';
import { ProblemLogRow } from './ProblemLogRow';
import { RecoveryRow } from '../recovery/RecoveryRow';
import { SyncSection } from '../sync/SyncSection';

export function SettingsScreen() {
  const navigation = useNavigation();
  const go = useGo();
  useReadAhead(deletedReading());
  return (
    <Page title="Settings">
      <SyncSection />
      <PreferencesSection />
      <LoggingSection />
      <Group title="Your journal">
        <LockRow />
        <ListRow
          icon="trash-2"
          title="Recently deleted"
          subtitle="Bring an entry back within 30 days"
          onPress={() => go('RecentlyDeleted')}
        />
        <OlderPhotosRow />
        <RecoveryRow />
      </Group>
      <ImportSection />
      <BackupSection />
      <Group title="About">
        <ListRow
          icon="shield"
          title="Privacy"
          subtitle="We receive nothing"
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <ListRow
          icon="award"
          title="Credits"
          subtitle="The data and libraries inside Spoonmark"
          onPress={() => navigation.navigate('Credits')}
        />
        <ProblemLogRow />
      </Group>
      <EraseSection />
      <AppText kind="small" ink="muted" centred>
        Spoonmark {version}
      </AppText>
    </Page>
  );
}
