import { useAtomValue } from 'jotai';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { ActionButton } from '@/components/forms/ActionButton';
import { Column } from '@/components/layout/Stack';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Meter } from '@/components/ui/Meter';
import { useClouds } from '@/hooks/sync/useClouds';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import type { SyncStanding } from '@/rules/sync/statusText';
import { syncQuestionAtom, waitingForWifiAtom } from '@/store/atoms/sync';
import { counted, dotted } from '@/utils/text';
import { LeftoverCopies } from './LeftoverCopies';

const LOOKS: Record<SyncStanding, Pick<ListRowProps, 'icon' | 'tone'>> = {
  off: { icon: 'cloud-off' },
  busy: { icon: 'refresh-cw' },
  stopped: { icon: 'cloud-off', tone: 'warning' },
  synced: { icon: 'check', tone: 'success' },
};

/** Where sync stands, and the one thing to do about it. */
export function SyncStatusPanel() {
  const status = useSyncStatus();
  const { removeDamaged } = useSyncActions();
  const waitingForWifi = useAtomValue(waitingForWifiAtom);
  if (!status) {
    return <Column style={styles.unread} />;
  }
  const { changes, photos, missingPhotos, damagedFiles, advice } = status;
  const look = LOOKS[status.standing];
  const progress = status.running && (status.photoProgress ?? status.progress);
  const photoNote =
    status.enabled && waitingForWifi ? 'Waiting for Wi-Fi' : null;
  const nextTry =
    (status.problem === 'unavailable' || status.problem === 'fault') &&
    !status.running &&
    status.nextTry;
  return (
    <Column gap="sm">
      <Column aria-live="polite">
        <ListRow
          {...look}
          title={status.title}
          subtitle={dotted(
            changes > 0 && counted(changes, 'pending', 'pending'),
            status.lastSynced,
          )}
        />
      </Column>
      {progress && (
        <Meter
          fraction={progress.done / progress.total}
          label="Sync progress"
        />
      )}
      {advice && (
        <Notice
          tone={look.tone}
          icon="info"
          text={nextTry ? `${advice} The next try is ${nextTry}.` : advice}
        />
      )}
      {photos > 0 && (
        <ListRow
          icon="upload-cloud"
          title={`${counted(photos, 'photo')} only on this device`}
          subtitle={photoNote}
        />
      )}
      {missingPhotos > 0 && (
        <ListRow
          icon="download-cloud"
          title={status.missing.title}
          subtitle={photoNote ?? status.missing.subtitle}
        />
      )}
      {damagedFiles > 0 && (
        <Notice
          tone="warning"
          text={`Sync has set aside ${counted(damagedFiles, 'damaged file')} in the cloud. Nothing on this device was harmed.`}
          action={{ text: 'Remove', onPress: removeDamaged }}
        />
      )}
      <LeftoverCopies
        allSent={
          status.lastSyncAt !== null && !status.problem && !changes && !photos
        }
      />
      <NextStep
        enabled={status.enabled}
        busy={status.running && !status.photoProgress}
      />
    </Column>
  );
}

function NextStep({ enabled, busy }: { enabled: boolean; busy: boolean }) {
  const actions = useSyncActions();
  const question = useAtomValue(syncQuestionAtom);
  const { needsSignIn } = useClouds();
  if (!enabled) {
    return (
      <ActionButton
        kind="outlined"
        text="Turn sync on"
        onPress={() => actions.setEnabled(true)}
      />
    );
  }
  if (question) {
    return (
      <ActionButton
        text="Choose what to do"
        onPress={() => actions.askAbout(question)}
      />
    );
  }
  return needsSignIn ? (
    <ActionButton text="Sign in" onPress={actions.signIn} />
  ) : (
    <ActionButton
      kind="outlined"
      icon="refresh-cw"
      text="Sync now"
      busy={busy}
      onPress={actions.sync}
    />
  );
}

// As tall as its usual row and button, so that Settings does not jump.
const styles = StyleSheet.create({ unread: { height: 112 } });
