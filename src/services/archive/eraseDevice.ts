import { saveDeviceState } from '@/db/deviceState';
import { emptyEveryTable, shrinkDatabase } from '@/db/archive/erase';
import { forgetSyncState } from '@/db/sync/state';
import { isUnreadable } from '@/utils/errors';
import type { Core } from '../core';
import { updatePreferences } from '../preferences';
import { forgetLastLaunch } from '../recovery/photoFolder';
import { signOut, turnSyncOff } from '../sync/controls';

async function emptyJournal(core: Core) {
  const { journal, device } = core;
  try {
    await journal.write(async writer => {
      await emptyEveryTable(writer);
      await forgetSyncState(writer);
      await saveDeviceState(writer, 'recovery', null);
    });
  } catch (error) {
    if (!isUnreadable(error)) {
      throw error;
    }
    await forgetLastLaunch(core);
    await journal.reopen(() =>
      device.moveDatabase(`${device.files.damagedFolder}/erased`),
    );
  }
}

/**
 * Leaves no deletion markers, so the cloud copy and other devices keep everything.
 * Photos go after the records, so that an interruption cannot leave entries without their photos.
 */
export async function eraseDevice(core: Core): Promise<void> {
  const { files } = core.device;
  await turnSyncOff(core);
  await core.device.photoInput.abandonedShot?.();
  // First, because a full disk has no room for the transaction.
  await files.remove(files.cacheFolder);
  await emptyJournal(core);
  await files.remove(files.damagedFolder);
  await files.remove(files.photoFolder);
  await updatePreferences(core, { lastCurrency: null, lastSyncAt: null });
  await shrinkDatabase(core.journal);
  await signOut(core);
}
