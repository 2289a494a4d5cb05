import { useAtomValue, useStore } from 'jotai';
import { useCallback, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import type { Core } from '@/services/core';
import { launcherOf } from '@/services/launch';
import { shareProblemLog } from '@/services/problemLog';
import { launchProgressAtom, repairFailureAtom } from '@/store/atoms/launch';
import { DARK, LIGHT, type Palette } from '@/theme';
import type { Device } from '@/types/platform';
import { explainError } from '@/utils/errors';
import { logged } from '@/utils/log';
import { usePreference } from './usePreferences';

const UNOPENED =
  'Nothing has been erased. If trying again does not help, restart this device.';

export function useLaunch(device: Device) {
  const store = useStore();
  const [{ core, problem }, setLaunch] = useState<{
    core?: Core;
    problem?: string;
  }>({});

  const open = useCallback(() => {
    setLaunch(now => (now.problem ? {} : now));
    launcherOf(device)
      .open()
      .then(
        opened => setLaunch({ core: opened }),
        error => setLaunch({ problem: explainError(error, UNOPENED) }),
      );
  }, [device]);

  useEffect(open, [open]);

  const progress = useAtomValue(launchProgressAtom);
  const failure = useAtomValue(repairFailureAtom);
  const trouble = failure
    ? {
        title: 'Your journal could not be repaired yet',
        message: explainError(failure.error, UNOPENED),
        onRetry: failure.retry,
      }
    : !!problem && {
        title: 'Your journal could not be opened',
        message: problem,
        onRetry: open,
      };
  const exportLog = () =>
    shareProblemLog({ device, store }).catch(logged('log.share'));

  return { core, progress, trouble, exportLog };
}

export function useAppPalette(device: Device): Palette {
  const appearance = usePreference('appearance');
  const system = useColorScheme();
  useEffect(() => device.applyAppearance(appearance), [device, appearance]);
  return (appearance === 'system' ? system : appearance) === 'dark'
    ? DARK
    : LIGHT;
}
