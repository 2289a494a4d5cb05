import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { BlankState } from '@/components/feedback/BlankState';
import { ActionButton } from '@/components/forms/ActionButton';
import { Meter } from '@/components/ui/Meter';
import { useClouds } from '@/hooks/sync/useClouds';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { syncProblemAtom } from '@/store/atoms/sync';

interface FirstSyncProps {
  cloudName: string;
  /** Null until the cloud is known to have a journal. */
  fraction: number | null;
}

/** Stands in for an empty state while the journal may still be on its way from the cloud. */
export function FirstSync({ cloudName, fraction }: FirstSyncProps) {
  if (fraction === null) {
    return (
      <BlankState
        icon="cloud"
        title="Looking for your journal…"
        message={`Anything that you have in ${cloudName} will show here.`}
      />
    );
  }
  return (
    <BlankState
      icon="download-cloud"
      title="Fetching your journal…"
      message="Entries come first, and photos follow.">
      <View style={styles.meter}>
        <Meter fraction={fraction} label="Journal fetched" />
      </View>
    </BlankState>
  );
}

/** On a new phone, the way to a journal that waits behind a sign-in or a failure. */
export function SyncOffer() {
  const navigation = useNavigation();
  const problem = useAtomValue(syncProblemAtom);
  const { needsSignIn } = useClouds();
  const { signIn } = useSyncActions();
  return problem ? (
    <ActionButton
      kind="text"
      text={
        problem === 'signedOut' ? 'Sign in to get your journal' : 'Check sync'
      }
      onPress={needsSignIn ? signIn : () => navigation.navigate('Sync')}
    />
  ) : null;
}

const styles = StyleSheet.create({
  meter: { width: '100%', maxWidth: 280 },
});
