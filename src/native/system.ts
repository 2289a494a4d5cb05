import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import {
  Appearance,
  AppState,
  type AppStateStatus,
  Linking,
  Platform,
} from 'react-native';
import type { Device } from '@/types/platform';
import timeZone from '../../modules/time-zone';

function readRegion(): Device['region'] {
  const [{ currencyCode, measurementSystem }] = getLocales();
  const inMiles = measurementSystem === 'us' || measurementSystem === 'uk';
  return { currency: currencyCode, distanceUnit: inMiles ? 'mi' : 'km' };
}

const onAppState = (wanted: AppStateStatus) => (listener: () => void) => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === wanted) {
      listener();
    }
  });
  return () => subscription.remove();
};

/** The parts of the device that take one call each. */
export const system = {
  settings: AsyncStorage,
  clock: {
    now: Date.now,
    uptime: () => timeZone.uptime(),
    utcOffsetAt: (instant, zone) => timeZone.utcOffsetAt(instant, zone ?? null),
  },
  newId: randomUUID,
  region: readRegion(),
  applyAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
  onForeground: onAppState('active'),
  onBackground: onAppState('background'),
  links: {
    mapsScheme: Platform.OS === 'ios' ? 'maps' : 'geo',
    open: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
  },
} satisfies Partial<Device>;
