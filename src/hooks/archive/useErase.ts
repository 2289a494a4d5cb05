import { useState } from 'react';
import { syncStanding } from '@/db/erase';
import { cloudWarning, deviceWarning } from '@/rules/archive/eraseWarnings';
import { eraseDevice } from '@/services/archive/eraseDevice';
import { eraseCloudCopy } from '@/services/sync/controls';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';

const TARGETS = {
  device: {
    title: 'Erase this device’s journal?',
    warning: deviceWarning,
    work: eraseDevice,
    success: 'Erased from this device. Sync is off.',
    failure: 'This device is not fully erased. Try again.',
  },
  cloud: {
    title: 'Erase the cloud copy?',
    warning: cloudWarning,
    work: eraseCloudCopy,
    success: 'Cloud copy erased. Sync is off.',
    failure: 'The cloud copy is not fully erased. Try again.',
  },
};

export function useErase() {
  const core = useCore();
  const { attempt, confirm, toast } = useFeedback();
  const [fraction, setFraction] = useState<number | null>(null);
  const cloudName = core.device.cloud.name;

  async function erase(target: keyof typeof TARGETS) {
    const { title, warning, work, success, failure } = TARGETS[target];
    await attempt(failure, async () => {
      const message = warning(await syncStanding(core.journal), cloudName);
      if (await confirm({ title, message, verb: 'Erase', danger: true })) {
        setFraction(0);
        await work(core, ({ done, total }) => setFraction(done / total));
        toast({ tone: 'success', text: success });
      }
    });
    setFraction(null);
  }

  return { cloudName, fraction, erase };
}
