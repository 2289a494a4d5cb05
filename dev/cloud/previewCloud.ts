import { createDriveFiles } from '@/services/sync/drive/driveFiles';
import { createICloud } from '@/services/sync/icloud';
import type { Cloud } from '@/types/cloud';
import type { Device } from '@/types/platform';
import { createICloudStandIn } from './icloudStandIn';
import {
  type CloudCondition,
  CONDITION_HEADER,
  STAND_IN_PATH,
  tokenFor,
  WIPE_PATH,
} from './standIn';

interface CloudSettings {
  account: string;
  cloud: CloudCondition;
  airplane: boolean;
  iphone: boolean;
}

const SESSION_KEY = 'googleSession';

/** The pretend iCloud keeps its files in the Drive stand-in, under an account of its own. */
const appleAccount = (account: string) => `icloud/${account}`;

/** The real clients, aimed at the stand-ins. `onSignIn` should end the `signedOut` condition. */
export function createPreviewClouds(
  getSettings: () => CloudSettings,
  { files, settings }: Pick<Device, 'files' | 'settings'>,
  onSignIn: () => void,
): Pick<Device, 'cloud' | 'secondCloud'> {
  const { iphone } = getSettings();

  async function send(url: string, init: RequestInit) {
    const { airplane, cloud } = getSettings();
    if (airplane) {
      throw new TypeError('Failed to fetch');
    }
    const headers = { ...init.headers, [CONDITION_HEADER]: cloud };
    // Chromium holds a request back while another for the same address hangs in its cache.
    return fetch(url, { ...init, headers, cache: 'no-store' });
  }

  const filesOf = (account: () => string) =>
    createDriveFiles(
      {
        baseUrl: STAND_IN_PATH,
        fetch: send,
        token: async () => tokenFor(account()),
        async dropToken() {},
      },
      files,
    );

  function signedInAs() {
    const { account, cloud } = getSettings();
    return cloud === 'signedOut' ? null : account;
  }

  const drive: Cloud = {
    kind: 'drive',
    async account() {
      const id = signedInAs();
      const session = await settings.getItem(SESSION_KEY);
      const isIn = session ? session === 'in' : !iphone;
      return id && isIn ? { id, label: id } : null;
    },
    async signIn() {
      await settings.setItem(SESSION_KEY, 'in');
      if (!signedInAs()) {
        onSignIn();
      }
    },
    signOut: () => settings.setItem(SESSION_KEY, 'out'),
    ...filesOf(() => getSettings().account),
  };
  if (!iphone) {
    return { cloud: drive };
  }
  const server = filesOf(() => appleAccount(getSettings().account));
  const icloud = createICloud(createICloudStandIn(server, files, signedInAs));
  return { cloud: icloud, secondCloud: drive };
}

/** As when the user deletes the app's hidden data in the cloud's own settings. */
export async function wipeAccount(account: string): Promise<void> {
  for (const name of [account, appleAccount(account)]) {
    await fetch(STAND_IN_PATH + WIPE_PATH, {
      method: 'POST',
      headers: { Authorization: `Bearer ${tokenFor(name)}` },
    });
  }
}
