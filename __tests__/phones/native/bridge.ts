import { version } from 'react-native-nitro-modules/package.json';

/** Native halves by name, for libraries that do not use React Native's `NativeModules`. */
export const expoModules = {};
export const nitroObjects = {};

globalThis.NitroModulesProxy = {
  version,
  createHybridObject: name => nitroObjects[name],
};

const expo = jest.requireMock('expo-modules-core');
for (const verb of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const fromPreset = expo[verb];
  expo[verb] = name =>
    expoModules[name]
      ? Object.assign(new expo.NativeModule(), expoModules[name])
      : fromPreset(name);
}

export const SILENT = { addListener() {}, removeListeners() {} };

export const bridge = {
  calls: 0,
  pending: 0,
  /** Runs before each slow call is answered. */
  async meanwhile() {},
};

/** A call that takes a phone long enough for a screen to be drawn. */
export const slow =
  work =>
  async (...args) => {
    bridge.pending += 1;
    try {
      await bridge.meanwhile();
      return await work(...args);
    } finally {
      bridge.pending -= 1;
      bridge.calls += 1;
    }
  };
