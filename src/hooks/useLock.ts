import { useAtomValue } from 'jotai';
import { launcherOf } from '@/services/launch';
import { setLock } from '@/services/lock/lock';
import { lockedAtom } from '@/store/atoms/lock';
import type { Device } from '@/types/platform';
import { useCore } from './useCore';
import { useFeedback } from './useFeedback';
import { usePreference } from './usePreferences';

/** It works before the journal is open. */
export const useLock = (device: Device) => ({
  locked: useAtomValue(lockedAtom),
  unlock: launcherOf(device).unlock,
});

export function useLockSetting() {
  const core = useCore();
  const { attempt } = useFeedback();
  return {
    value: usePreference('lockJournal'),
    onChange: (on: boolean) =>
      attempt('The lock could not be changed.', () => setLock(core, on)),
  };
}
