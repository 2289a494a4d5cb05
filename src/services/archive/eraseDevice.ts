import { emptyEveryTable, shrinkDatabase } from '@/db/erase';
import { forgetSyncState } from '@/db/sync/state';
import type { Core } from '../core';
import { updatePreferences } from '../preferences';
import { signOut, turnSyncOff } from '../sync/controls';

/**
 * Leaves no deletion markers, so the cloud copy and other devices keep everything.
 * Photos go after the records, so that an interruption cannot leave entries without their photos.
 */
export async function eraseDevice(core: Core): Promise<void> {
  const { files } = core.device;
  await turnSyncOff(core);
  // First, because a full disk has no room for the transaction.
  await files.remove(files.cacheFolder);
  await core.journal.write(async writer => {
    await emptyEveryTable(writer);
    await forgetSyncState(writer);
  });
  await files.remove(files.photoFolder);
  await updatePreferences(core, { lastCurrency: null, lastSyncAt: null });
  await shrinkDatabase(core.journal);
  await signOut(core);
}
