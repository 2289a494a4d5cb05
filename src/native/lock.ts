import { requireNativeModule } from 'expo';
import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { DeviceLock } from '@/types/platform';

/** The module in `modules/switcher-cover`. */
interface SwitcherCover {
  setCovered(covered: boolean): Promise<void>;
}

export const lock: DeviceLock = {
  promptsLeaveApp: Platform.OS === 'android',
  // `isEnrolledAsync` would leave out a phone with a passcode and no biometrics.
  hasPasscode: async () =>
    (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  verify: async promptMessage =>
    (await authenticateAsync({ promptMessage, requireConfirmation: false }))
      .success,
  hideInSwitcher: async hidden =>
    requireNativeModule<SwitcherCover>('SwitcherCover').setCovered(hidden),
};
