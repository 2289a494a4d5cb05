import { fileURLToPath } from 'node:url';
import { createDriveStandIn } from '../../../dev/cloud/driveStandIn';
import { createICloudStandIn } from '../../../dev/cloud/icloudStandIn';
import { STAND_IN_PATH } from '../../../dev/cloud/standIn';
import { createFakeCloud } from '../../../dev/fakes/cloud';
import { expoModules, nitroObjects, slow } from './bridge';
import { disk } from './storage';

const iCloud = createICloudStandIn(createFakeCloud(disk), disk, () => 'owner');
expoModules.ICloudFiles = {
  ...iCloud,
  list: slow(iCloud.list),
  copyIn: slow((path, uri) => iCloud.copyIn(path, fileURLToPath(uri))),
  copyOut: slow((path, uri) => iCloud.copyOut(path, fileURLToPath(uri))),
};

expoModules.GoogleClient = {
  ids: () => ({ webClientId: 'web', iosClientId: 'ios' }),
};
nitroObjects.NitroGoogleSignin = {
  configure() {},
  getCurrentUser: () => ({ user: { id: 'owner', email: null } }),
  getTokens: async () => ({ accessToken: 'owner' }),
  async signOut() {},
};

// The stand-in is called directly, so no socket is opened.
const drive = createDriveStandIn();
globalThis.fetch = slow((url, init) =>
  drive(
    new Request(
      url.replace(
        'https://www.googleapis.com',
        `http://localhost${STAND_IN_PATH}`,
      ),
      { ...init, signal: null },
    ),
  ),
);
