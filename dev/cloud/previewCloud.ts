import { createDriveFiles } from '@/services/sync/drive/driveFiles';
import type { Cloud } from '@/types/cloud';
import type { FileSystem } from '@/types/files';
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
}

/** The real Drive client, aimed at the stand-in. `onSignIn` should end the `signedOut` condition. */
export function createPreviewCloud(
  getSettings: () => CloudSettings,
  files: FileSystem,
  onSignIn: () => void,
): Cloud {
  async function send(url: string, init: RequestInit) {
    const { airplane, cloud } = getSettings();
    if (airplane) {
      throw new TypeError('Failed to fetch');
    }
    const headers = { ...init.headers, [CONDITION_HEADER]: cloud };
    return fetch(url, { ...init, headers });
  }

  const connection = {
    baseUrl: STAND_IN_PATH,
    fetch: send,
    token: async () => tokenFor(getSettings().account),
    async dropToken() {},
  };
  return {
    name: 'Google Drive',
    async account() {
      const { account, cloud } = getSettings();
      return cloud === 'signedOut' ? null : { id: account, label: account };
    },
    signIn: async () => onSignIn(),
    ...createDriveFiles(connection, files),
  };
}

/** As when the user deletes the app's hidden data in Drive's settings. */
export async function wipeAccount(account: string): Promise<void> {
  await fetch(STAND_IN_PATH + WIPE_PATH, {
    method: 'POST',
    headers: { Authorization: `Bearer ${tokenFor(account)}` },
  });
}
