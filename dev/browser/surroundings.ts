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

/** Moving the device or changing its permissions counts as leaving the app and coming back. */
export function onForeground(listener: () => void) {
  return whenChanged(() => {
    const { position, accuracy, location, cameraAllowed, photosAllowed } =
      readSettings();
    return [position, accuracy, location, cameraAllowed, photosAllowed];
  }, listener);
}

export function createBrowserNetwork(): Network {
  const state = () => {
    const online = !deviceSettings().airplane;
    return { online, wifi: online };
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
