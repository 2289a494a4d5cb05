import { addPicks, forgetPicks, settlePicks, waitingPicks } from '@/db/trip';
import type { PickFate } from '@/types/trip';
import type { Core } from '../core';
import { discardSkipped } from './finish';

export const pickUri = ({ device }: Core, file: string): string =>
  `${device.files.cacheFolder}/${file}`;

/** Removes the picker's copies. The system clears any that are missed. */
export async function removePicked(core: Core, files: readonly string[]) {
  for (const file of files) {
    await core.device.files.remove(pickUri(core, file)).catch(() => undefined);
  }
}

/** Notes what was picked before any of it is read, so that the work outlives the app. */
export async function queuePicks(core: Core, uris: readonly string[]) {
  const files = uris.map(uri => uri.replace(pickUri(core, ''), ''));
  try {
    // Otherwise a skipped photo that is picked again would count as known.
    await discardSkipped(core);
    await core.journal.write(async writer => {
      await forgetPicks(writer);
      await addPicks(writer, files);
    });
  } catch (error) {
    await removePicked(core, files);
    throw error;
  }
}

/** The copies go even when the write fails, since they may be what has filled the disk. */
export async function leaveOut(
  core: Core,
  files: readonly string[],
  fate: PickFate,
): Promise<void> {
  if (files.length) {
    await core.journal
      .write(writer => settlePicks(writer, files, fate))
      .finally(() => removePicked(core, files));
  }
}

/** The meals that are already made stay. */
export const cancelPicks = async (core: Core) =>
  leaveOut(core, await waitingPicks(core.journal), 'cancelled');
