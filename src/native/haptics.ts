import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { logged } from '@/utils/log';

/** On Android `impactAsync` drives the vibrator, which needs a permission and ignores the user's setting. */
export function hapticTap(): void {
  const tap =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  tap.catch(logged('haptics.tap'));
}
