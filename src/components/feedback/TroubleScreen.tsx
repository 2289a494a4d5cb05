import { View } from 'react-native';
import { themedStyles } from '@/theme';
import { BlankState } from './BlankState';
import { Spinner } from './Pending';

interface TroubleScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function TroubleScreen({ onRetry, ...words }: TroubleScreenProps) {
  return (
    <View style={useStyles().screen}>
      <BlankState
        icon="life-buoy"
        {...words}
        action={{ text: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

export function LaunchScreen() {
  return (
    <View style={useStyles().screen}>
      <Spinner />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.page },
}));
