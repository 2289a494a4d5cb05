import { readSyncState, updateSyncState } from '@/db/sync/state';
import { networkAtom } from '@/store/atoms/network';
import type { Cloud } from '@/types/cloud';
import type { Core } from '../core';
import { callCloud, chosenCloud, reportStatus } from './runner';
import { SyncError } from './syncError';

/** For work that the user has asked for, and so expects a prompt from. */
export async function signInIfNeeded(core: Core, cloud: Cloud): Promise<void> {
  if (!(await callCloud(core, () => cloud.account(null)))) {
    await callCloud(core, async () => cloud.signIn?.());
  }
}

/** Gives the account's id, once it is signed in, in reach, and the known one if there is one. */
export async function reachAccount(
  core: Core,
  cloud: Cloud,
  known: string | null,
): Promise<string> {
  const account = await callCloud(core, () => cloud.account(known));
  if (cloud === chosenCloud(core)) {
    reportStatus(core, { account });
  }
  if (!account) {
    throw new SyncError('signedOut');
  }
  if (known !== null && known !== account.id) {
    throw new SyncError('accountChanged');
  }
  if (!core.store.get(networkAtom).online) {
    throw new SyncError('offline');
  }
  return account.id;
}

/** Nothing is read from another account either, since that would mix two journals. */
export async function checkAccount(core: Core): Promise<string> {
  const known = (await readSyncState(core.journal)).account;
  const account = await reachAccount(core, chosenCloud(core), known);
  if (known === null) {
    await updateSyncState(core.journal, { account });
  }
  return account;
}
