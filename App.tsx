import { Provider } from 'jotai';
import { useMemo } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { LockScreen } from '@/components/feedback/LockScreen';
import {
  LaunchScreen,
  TroubleScreen,
} from '@/components/feedback/TroubleScreen';
import { Inert } from '@/components/layout/Inert';
import { HapticTapContext } from '@/components/ui/haptics';
import { HostContext } from '@/hooks/useCore';
import { useAppPalette, useLaunch } from '@/hooks/useLaunch';
import { useLock } from '@/hooks/useLock';
import { RootNavigation } from '@/navigation/RootNavigation';
import { launcherOf } from '@/services/launch';
import {
  LARGE_TEXT_SCALE,
  LargeTextContext,
  PaletteContext,
  StillContext,
  useSystemStillness,
} from '@/theme';
import type { Platform } from '@/types/platform';
import { logged } from '@/utils/log';

interface AppProps {
  platform: Platform;
}

// Made once, so that a repair's progress does not draw them all again.
const SCREENS = <RootNavigation />;

export default function App({ platform }: AppProps) {
  return (
    <Provider store={launcherOf(platform.device).store}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Spoonmark platform={platform} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

function Spoonmark({ platform: { device, views } }: AppProps) {
  const { fontScale } = useWindowDimensions();
  const still = useSystemStillness();
  const palette = useAppPalette(device);
  const { core, progress, trouble, exportLog } = useLaunch(device);
  const host = useMemo(() => (core ? { core, views } : null), [core, views]);
  const { locked, unlock } = useLock(device);
  const isWaiting = !host || !!progress;
  const crashed = ({ resetErrorBoundary }: FallbackProps) => (
    <TroubleScreen
      title="Something went wrong"
      message="Your journal and your drafts are safe."
      onRetry={resetErrorBoundary}
      onExportLog={exportLog}
    />
  );
  return (
    <PaletteContext value={palette}>
      <StatusBar barStyle={palette.dark ? 'light-content' : 'dark-content'} />
      <HostContext value={host}>
        <Inert when={isWaiting || locked}>
          <ErrorBoundary
            fallbackRender={crashed}
            onError={logged('screen.render')}>
            <HapticTapContext value={device.hapticTap}>
              <LargeTextContext value={fontScale > LARGE_TEXT_SCALE}>
                <StillContext value={still}>{SCREENS}</StillContext>
              </LargeTextContext>
            </HapticTapContext>
          </ErrorBoundary>
        </Inert>
      </HostContext>
      {trouble && <TroubleScreen {...trouble} onExportLog={exportLog} />}
      {isWaiting && !trouble && <LaunchScreen progress={progress} />}
      {locked && <LockScreen onUnlock={unlock} />}
    </PaletteContext>
  );
}
