import { useEffect, useState } from 'react';
import { countUnsynced } from '@/db/sync/counts';
import { deviceWarning } from '@/rules/archive/eraseWarnings';
import { eraseDevice } from '@/services/archive/eraseDevice';
import { checkCloudCopy } from '@/services/sync/checkCloudCopy';
import { currentToastAtom } from '@/store/atoms/feedback';
import { logError } from '@/utils/log';
import { useClouds } from '../sync/useClouds';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJob } from '../useJob';

const UNCOUNTED = { changes: 0, photos: 0 };

/** Fears the worst until the cloud has answered, so that nobody has to wait for it. */
export function useDeviceWarning() {
  const core = useCore();
  const { cloudName } = useClouds();
  const [warning, setWarning] = useState(
    deviceWarning(null, UNCOUNTED, cloudName),
  );
  useEffect(() => {
    const check = new AbortController();
    checkCloudCopy(core, check.signal)
      .then(async verdict =>
        deviceWarning(verdict, await countUnsynced(core.journal), cloudName),
      )
      .then(setWarning, error => {
        if (!check.signal.aborted) {
          logError('erase.check', error);
          setWarning(deviceWarning('unchecked', UNCOUNTED, cloudName));
        }
      });
    return () => check.abort();
  }, [core, cloudName]);
  return warning;
}

export function useEraseDevice() {
  const core = useCore();
  const { toast } = useFeedback();
  const job = useJob();
  const [asking, setAsking] = useState(false);

  function ask() {
    // An earlier toast would cover the warning.
    core.store.set(currentToastAtom, null);
    setAsking(true);
  }

  function erase() {
    setAsking(false);
    return job.run(
      {
        doing: 'Removing entries and photos',
        failure: 'This device is not fully erased.',
        aftermath: 'Sync is off.',
      },
      async () => {
        await eraseDevice(core);
        toast({
          tone: 'success',
          text: 'Erased from this device. Sync is off.',
        });
      },
    );
  }

  return { job, asking, ask, erase, close: () => setAsking(false) };
}
