import { SwitchRow } from '@/components/forms/SwitchRow';
import { useLockSetting } from '@/hooks/useLock';

export function LockRow() {
  return (
    <SwitchRow
      icon="lock"
      title="Lock the journal"
      subtitle="Open it with your face, fingerprint or passcode"
      {...useLockSetting()}
    />
  );
}
