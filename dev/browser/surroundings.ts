import type { Links, LocationSource, Network } from '@/types/platform';
import { createFakeNetwork } from '../fakes/network';
import { DEVICE_NAME, onSettingsChange, readSettings } from '../settings';
import { showHostNotice } from './notices';

/** The settings as this device meets them. */
export function deviceSettings() {
  const settings = readSettings();
  return {
    ...settings,
    airplane: settings.airplane && DEVICE_NAME === 'first',
    mobileData: settings.mobileData && DEVICE_NAME === 'first',
    iphone: settings.iphone && DEVICE_NAME === 'first',
  };
}

function whenChanged(read: () => unknown, listener: () => void) {
  let last = JSON.stringify(read());
  return onSettingsChange(() => {
    const next = JSON.stringify(read());
    if (next !== last) {
      last = next;
      listener();
    }
  });
}

const access = async () =>
  readSettings().location === 'denied' ? 'denied' : 'granted';

async function lastKnown() {
  const { location, position, accuracy } = readSettings();
  return location === 'allowed'
    ? { ...position, accuracy, takenAt: Date.now() }
    : null;
}

export const browserLocation: LocationSource = {
  access,
  requestAccess: access,
  lastKnown,
  current: async () => (await lastKnown()) ?? new Promise(() => {}),
};

function whenPageIs(state: DocumentVisibilityState, listener: () => void) {
  const check = () => document.visibilityState === state && listener();
  document.addEventListener('visibilitychange', check);
  return () => document.removeEventListener('visibilitychange', check);
}

export const onBackground = (listener: () => void) =>
  whenPageIs('hidden', listener);

/** Moving the device or changing its permissions also counts as coming back to the app. */
export function onForeground(listener: () => void) {
  const stops = [
    whenPageIs('visible', listener),
    whenChanged(() => {
      const { position, location, cameraAllowed, photosAllowed } =
        readSettings();
      return [position, location, cameraAllowed, photosAllowed];
    }, listener),
  ];
  return () => stops.forEach(stop => stop());
}

export function createBrowserNetwork(): Network {
  const state = () => {
    const { airplane, mobileData } = deviceSettings();
    return { online: !airplane, wifi: !airplane && !mobileData };
  };
  const network = createFakeNetwork(state());
  whenChanged(state, () => network.set(state()));
  return network;
}

export const browserLinks: Links = {
  mapsScheme: 'geo',
  async open(url) {
    if (!readSettings().mapsApp) {
      throw new Error('No app answers this link');
    }
    showHostNotice(`The maps app opens ${url}`);
  },
  async openSettings() {
    showHostNotice('The system settings open');
  },
};
