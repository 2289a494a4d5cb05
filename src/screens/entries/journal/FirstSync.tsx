import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlankState } from '@/components/feedback/BlankState';
import { ActionButton } from '@/components/forms/ActionButton';
import { Meter } from '@/components/ui/Meter';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { useFirstSync, useSyncAccount } from '@/hooks/sync/useSyncStatus';

/** Stands in for an empty state while the journal may still be on its way from the cloud. */
export function FirstSync({ children }: { children: ReactNode }) {
  const firstSync = useFirstSync();
  if (!firstSync) {
    return children;
  }
  const { cloudName, fraction, holdUp } = firstSync;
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
      message={
        holdUp
          ? `${holdUp.title}. ${holdUp.advice}`
          : 'Entries come first, and photos follow.'
      }>
      <View style={styles.meter}>
        <Meter fraction={fraction} label="Journal fetched" />
      </View>
    </BlankState>
  );
}

/** On a new phone, the way to a journal that waits behind a sign-in. */
export function SignInOffer() {
  const { needsSignIn } = useSyncAccount();
  const { signIn } = useSyncActions();
  return needsSignIn ? (
    <ActionButton
      kind="text"
      text="Sign in to get your journal"
      onPress={signIn}
    />
  ) : null;
}

const styles = StyleSheet.create({
  meter: { width: '100%', maxWidth: 280 },
});
