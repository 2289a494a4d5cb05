import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { NativeModules } from 'react-native';

/** Stands in for native code. Nothing of the app's own is replaced. */

jest.mock('react-native-nitro-modules', () => {
  const sqlite = require('../../dev/node/sqlite').createNodeDriver();
  const objects = {
    NitroSQLite: {
      statements: 0,
      open() {},
      close() {},
      async executeAsync(_name, sql, params) {
        objects.NitroSQLite.statements += 1;
        return { results: await sqlite.execute(sql, params) };
      },
    },
    NitroSQLiteOnLoad: { init() {} },
    NitroGoogleSignin: {
      configure() {},
      getCurrentUser: () => null,
      async checkPlayServices() {},
      presentExplicitSignIn: async () => ({ type: 'cancelled' }),
      signIn: async () => ({ type: 'noSavedCredentialFound' }),
    },
  };
  return {
    NitroModules: { createHybridObject: name => objects[name] },
    getHostComponent: name => name,
  };
});

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const modules = {
    SpoonmarkTimeZone: {
      utcOffsetAt: () => 0,
      uptime: () => Math.round(performance.now()),
    },
    GoogleClient: { ids: () => ({ webClientId: 'web', iosClientId: 'ios' }) },
    ICloudFiles: {
      identity: async () => null,
      addListener: () => ({ remove() {} }),
    },
    SwitcherCover: { async setCovered() {} },
    WearLink: { async publish() {} },
  };
  return {
    ...expo,
    requireNativeModule: name =>
      modules[name] ?? expo.requireNativeModule(name),
  };
});

jest.mock('@dr.pogodin/react-native-fs', () => ({
  ...require('../native/phoneFiles').reactNativeFs,
  MainBundlePath: require('node:path').resolve('assets'),
}));
jest.mock('expo-file-system', () => {
  const { expoFileSystem } = require('../native/phoneFiles');
  const bundle = require('node:url').pathToFileURL('assets').href;
  return {
    ...expoFileSystem,
    File: function (uri) {
      return new expoFileSystem.File(uri.replace('asset://', bundle));
    },
  };
});
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    {
      languageCode: 'en',
      regionCode: 'US',
      currencyCode: 'USD',
      measurementSystem: 'us',
    },
  ],
  getCalendars: () => [{ uses24hourClock: false }],
}));
jest.mock('expo-location', () => {
  const granted = async () => ({ status: 'granted' });
  const position = async () => ({
    coords: { latitude: 38.7107, longitude: -9.1395, accuracy: 10 },
    timestamp: Date.now(),
  });
  return {
    Accuracy: {},
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: granted,
    requestForegroundPermissionsAsync: granted,
    getLastKnownPositionAsync: position,
    getCurrentPositionAsync: position,
  };
});
jest.mock('expo-haptics/src/ExpoHaptics', () => {
  const tap = jest.fn(async () => {});
  return { impactAsync: tap, performHapticsAsync: tap };
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  Marker: 'Marker',
  Circle: 'Circle',
  default: class extends require('react').Component {
    setCamera() {}
    animateCamera() {}
    getCamera = async () => this.props.initialCamera;
    componentDidMount = () => this.props.onMapReady?.();
    render = () => this.props.children;
  },
}));
jest.mock('react-native-image-picker', () => {
  const cancel = async () => ({ didCancel: true });
  return { launchCamera: cancel, launchImageLibrary: cancel };
});
jest.mock('@react-native-documents/picker', () => ({ pick: async () => [] }));
jest.mock('react-native-share', () => ({ async open() {} }));
jest.mock('react-native-zip-archive', () => ({}));
jest.mock('react-native-watch-connectivity', () => ({
  getIsWatchAppInstalled: async () => true,
  updateApplicationContext() {},
  watchEvents: { on() {} },
}));

// Metro takes these from their source. In the compiled copies, worklets capture whole modules.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
jest.mock('react-native-zoom-toolkit', () =>
  require('../../node_modules/react-native-zoom-toolkit/src'),
);

for (const name of [
  'DatePicker',
  'TimePicker',
  'MaterialDatePicker',
  'MaterialTimePicker',
]) {
  NativeModules[`RNC${name}`] = {
    open: async () => ({ action: 'dismissedAction' }),
    async dismiss() {},
  };
}
