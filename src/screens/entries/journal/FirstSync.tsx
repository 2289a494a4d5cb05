import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlankState } from '@/components/feedback/BlankState';
import { ActionButton } from '@/components/forms/ActionButton';
import { Meter } from '@/components/ui/Meter';
import { useClouds } from '@/hooks/sync/useClouds';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { useFirstSync } from '@/hooks/sync/useSyncStatus';
import { syncProblemAtom } from '@/store/atoms/sync';

/** Stands in for an empty state while the journal may still be on its way from the cloud. */
export function FirstSync({ children }: { children: ReactNode }) {
  const firstSync = useFirstSync();
  if (!firstSync) {
    return children;
  }
  const { cloudName, running, fraction, holdUp } = firstSync;
  if (holdUp) {
    return <HeldUp message={holdUp} trying={running} />;
  }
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

function HeldUp({ message, trying }: { message: string; trying: boolean }) {
  const navigation = useNavigation();
  const { sync } = useSyncActions();
  return (
    <BlankState
      icon="cloud-off"
      title="Not synced yet"
      message={`${message} Anything that you add now is kept.`}
      action={{
        text: 'Add a dish',
        onPress: () => navigation.navigate('EntryEditor'),
      }}>
      <ActionButton kind="text" text="Try again" busy={trying} onPress={sync} />
    </BlankState>
  );
}

/** On a new phone, the way to a journal that waits behind a sign-in. */
export function SignInOffer() {
  const navigation = useNavigation();
  const { needsSignIn } = useClouds();
  const { signIn } = useSyncActions();
  return useAtomValue(syncProblemAtom) === 'signedOut' ? (
    <ActionButton
      kind="text"
      text="Sign in to get your journal"
      onPress={needsSignIn ? signIn : () => navigation.navigate('Sync')}
    />
  ) : null;
}

const styles = StyleSheet.create({
  meter: { width: '100%', maxWidth: 280 },
});
