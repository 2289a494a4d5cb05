import { StyleSheet, View } from 'react-native';
import { themedStyles } from '@/theme';
import type { JobProgress } from '@/types/job';
import { ActionButton } from '../forms/ActionButton';
import { Meter } from '../ui/Meter';
import { BlankState } from './BlankState';
import { Spinner } from './Pending';

interface TroubleScreenProps {
  title: string;
  message: string;
  onRetry(): void;
  onExportLog(): void;
}

export function TroubleScreen({
  onRetry,
  onExportLog,
  ...words
}: TroubleScreenProps) {
  return (
    <View style={useStyles().screen}>
      <BlankState
        icon="life-buoy"
        {...words}
        action={{ text: 'Try again', onPress: onRetry }}>
        <ActionButton
          kind="text"
          text="Export the problem log"
          onPress={onExportLog}
        />
      </BlankState>
    </View>
  );
}

export function LaunchScreen({ progress }: { progress: JobProgress | null }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {progress ? (
        <BlankState
          icon="book-open"
          title={`${progress.doing}…`}
          message="Keep Spoonmark open until this finishes.">
          <View style={styles.meter}>
            <Meter label={progress.doing} fraction={progress.fraction} />
          </View>
        </BlankState>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  screen: { ...StyleSheet.absoluteFill, backgroundColor: palette.page },
  meter: { width: '100%', maxWidth: 280 },
}));
