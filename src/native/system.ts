import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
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
  const [{ currencyCode, measurementSystem, ...locale }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  const inMiles = measurementSystem === 'us' || measurementSystem === 'uk';
  return {
    currency: currencyCode,
    distanceUnit: inMiles ? 'mi' : 'km',
    formats: {
      // On iOS the language's own tag may name another region than the phone is set to.
      locale: [locale.languageCode ?? 'en', locale.regionCode]
        .filter(Boolean)
        .join('-'),
      hour12: uses24hourClock === false,
      decimalMark: locale.decimalSeparator ?? '.',
      groupMark: locale.digitGroupingSeparator ?? ',',
    },
  };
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
