import { randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';
import { expoModules, SILENT } from './bridge';

/** At the door of a venue that even the starter list has. */
export const HERE = { name: 'Cervejaria Ramiro', lat: 38.7202, lng: -9.1357 };

export const dismissPicker = jest.fn(async () => {});
export const hapticTap = jest.fn(async () => {});
export const setCovered = jest.fn(async () => {});
export const sendToWatch = jest.fn(async () => {});

const granted = async () => ({ status: 'granted' });
const position = async () => ({
  coords: { latitude: HERE.lat, longitude: HERE.lng, accuracy: 10 },
  timestamp: Date.now(),
});

Object.assign(expoModules, {
  ExpoCrypto: { randomUUID },
  ExpoHaptics: { impactAsync: hapticTap, performHapticsAsync: hapticTap },
  ExpoLocalAuthentication: {
    getEnrolledLevelAsync: async () => 1,
    authenticateAsync: async () => ({ success: true }),
  },
  ExpoLocalization: {
    getLocales: () => [
      {
        languageCode: 'en',
        regionCode: 'US',
        currencyCode: 'USD',
        measurementSystem: 'us',
      },
    ],
    getCalendars: () => [{ uses24hourClock: false }],
  },
  ExpoLocation: {
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: granted,
    requestForegroundPermissionsAsync: granted,
    getLastKnownPositionAsync: position,
    getCurrentPositionAsync: position,
  },
  SpoonmarkTimeZone: {
    utcOffsetAt: () => 0,
    uptime: () => Math.round(performance.now()),
  },
  SwitcherCover: { setCovered },
  WearLink: { publish: sendToWatch },
});

const picker = {
  open: () => new Promise(() => {}),
  dismiss: dismissPicker,
};

const modules = {
  RNCDatePicker: picker,
  RNCTimePicker: picker,
  RNCMaterialDatePicker: picker,
  RNCMaterialTimePicker: picker,
  RNCNetInfo: {
    ...SILENT,
    configure() {},
    getCurrentState: async () => ({
      type: 'wifi',
      isConnected: true,
      details: { isConnectionExpensive: false },
    }),
  },
  RNCSafeAreaContext: { getConstants: () => ({}) },
  RNPermissions: {
    check: async () => 'granted',
    request: async () => 'granted',
  },
  RNWatch: {
    ...SILENT,
    getIsWatchAppInstalled: async () => true,
    updateApplicationContext: ({ list }) => sendToWatch(list),
  },
};
// Expo's preset has put getters in the place of some.
Object.defineProperties(
  NativeModules,
  Object.getOwnPropertyDescriptors(modules),
);

// React Native's idle callbacks are C++.
globalThis.requestIdleCallback = work => setTimeout(work);
globalThis.cancelIdleCallback = clearTimeout;
