import { useEffect } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { themedStyles } from '@/theme';
import { BlankState } from './BlankState';

/** Covers the whole app, which stays as it was underneath. */
export function LockScreen({ onUnlock }: { onUnlock(): void }) {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      // Or Back would work on the hidden screens.
      return BackHandler.addEventListener('hardwareBackPress', () => {
        BackHandler.exitApp();
        return true;
      }).remove;
    }
  }, []);
  return (
    <View accessibilityViewIsModal style={useStyles().cover}>
      <BlankState
        icon="lock"
        title="Your journal is locked"
        message="Use your face, fingerprint or passcode to open it."
        action={{ text: 'Unlock', onPress: onUnlock }}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.page },
}));
