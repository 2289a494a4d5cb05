import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GAP, usePalette } from '@/theme';
import { BlankState } from './BlankState';

const SPINNER_DELAY = 250;

/** Stays blank at first, so that a quick answer causes no flicker. */
export function Spinner() {
  const { coral } = usePalette();
  const [late, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), SPINNER_DELAY);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.spinner}>
      {late && (
        <ActivityIndicator aria-label="Loading" size="large" color={coral} />
      )}
    </View>
  );
}

/** What stands in for a query that has no data yet. */
export function Pending({
  query,
}: {
  query: { failed: boolean; retry(): void };
}) {
  return query.failed ? (
    <BlankState
      icon="alert-circle"
      title="This could not be loaded"
      message="Nothing has been lost."
      action={{ text: 'Try again', onPress: query.retry }}
    />
  ) : (
    <Spinner />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center', padding: GAP.lg },
});
