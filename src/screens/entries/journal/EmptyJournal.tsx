import { useNavigation } from '@react-navigation/native';
import { BlankState } from '@/components/feedback/BlankState';
import { ActionButton } from '@/components/forms/ActionButton';
import { useRestore } from '@/hooks/archive/useRestore';
import { useFirstSync } from '@/hooks/sync/useSyncStatus';
import { useGo } from '@/hooks/useGo';
import { BringJournal } from './BringJournal';
import { RestoreSheet } from '../../archive/RestoreSheet';
import { FirstSync, SyncOffer } from '../../sync/FirstSync';

export function EmptyJournal({ title }: { title: string }) {
  const navigation = useNavigation();
  const go = useGo();
  const firstSync = useFirstSync();
  // Held here, so that a sync that starts behind the file picker does not drop the restore.
  const restore = useRestore();
  const holdUp = firstSync?.holdUp;
  const state =
    firstSync && !holdUp ? (
      <FirstSync {...firstSync} />
    ) : (
      <BlankState
        icon={holdUp ? 'cloud-off' : 'map-pin'}
        title={holdUp ? 'Not synced yet' : title}
        message={holdUp ?? 'Log a dish, and always find your way back.'}
        action={{
          text: 'Add your first dish',
          onPress: () => go('EntryEditor'),
        }}>
        <SyncOffer />
        <ActionButton
          kind="text"
          text="Add from photos"
          onPress={() => navigation.navigate('RollReview')}
        />
        <BringJournal onRestore={restore.choose} />
      </BlankState>
    );
  return (
    <>
      {state}
      <RestoreSheet restore={restore} />
    </>
  );
}
