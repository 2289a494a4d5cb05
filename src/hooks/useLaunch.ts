import { useCallback, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import type { Core } from '@/services/core';
import { launcherOf } from '@/services/launch';
import { DARK, LIGHT, type Palette } from '@/theme';
import type { Device } from '@/types/platform';
import { explainError } from '@/utils/errors';
import { usePreference } from './usePreferences';

const UNOPENED =
  'Nothing has been changed or lost. If trying again does not help, restart this device.';

export function useLaunch(device: Device) {
  const [{ core, problem }, setLaunch] = useState<{
    core?: Core;
    problem?: string;
  }>({});

  const open = useCallback(() => {
    setLaunch({});
    launcherOf(device)
      .open()
      .then(
        opened => setLaunch({ core: opened }),
        error => setLaunch({ problem: explainError(error, UNOPENED) }),
      );
  }, [device]);

  useEffect(open, [open]);

  return { core, problem, retry: open };
}

export function useAppPalette(device: Device): Palette {
  const appearance = usePreference('appearance');
  const system = useColorScheme();
  useEffect(() => device.applyAppearance(appearance), [device, appearance]);
  return (appearance === 'system' ? system : appearance) === 'dark'
    ? DARK
    : LIGHT;
}
